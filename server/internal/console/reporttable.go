package console

import (
	"time"

	"sanpoint.app/server/internal/csvexport"
	"sanpoint.app/server/internal/report"
)

// reportTable is one table of a report, already translated. The page and the CSV file show the same tables.
type reportTable struct {
	Title, Note string
	// Headers starts with the header of the rows' labels.
	Headers []string
	Rows    []reportRow
}

type reportRow struct {
	Label        string
	IsTotal      bool
	IsSuppressed bool
	Values       []reportValue
}

type reportValue struct {
	Value   int64
	IsKnown bool
}

func newReportValue[Number int | int64](value Number) reportValue {
	return reportValue{Value: int64(value), IsKnown: true}
}

func (t reportTable) writeCSV(output csvexport.Writer) {
	output.WriteRow()
	output.WriteRow(csvexport.NewText(t.Title))
	var headers []csvexport.Cell
	for _, header := range t.Headers {
		headers = append(headers, csvexport.NewText(header))
	}
	output.WriteRow(headers...)
	for _, row := range t.Rows {
		cells := []csvexport.Cell{csvexport.NewText(row.Label)}
		for _, value := range row.Values {
			switch {
			case row.IsSuppressed:
				cells = append(cells, csvexport.NewText("*"))
			case !value.IsKnown:
				cells = append(cells, csvexport.NewText(""))
			default:
				cells = append(cells, csvexport.NewNumber(value.Value))
			}
		}
		output.WriteRow(cells...)
	}
	if t.Note != "" {
		output.WriteRow(csvexport.NewText(t.Note))
	}
}

// reportTableBuilder keeps the first translation error for its caller to check once.
type reportTableBuilder struct {
	locale *locale
	err    error
}

type reportTables struct {
	Groups                   []reportTable
	Points, Exchanges, Codes reportTable
}

func (b *reportTableBuilder) buildTables(figures report.Report, now time.Time) reportTables {
	return reportTables{
		Groups:    b.buildGroupTables(figures.Participation),
		Points:    b.buildPointTable(figures.Period, figures.Points, now),
		Exchanges: b.buildRewardTable("exchanges", reportExchangeLines, figures.Rewards),
		Codes:     b.buildRewardTable("codes", reportCodeLines, figures.Rewards),
	}
}

// translate takes a message ID without its "reports." prefix.
func (b *reportTableBuilder) translate(id string, arguments ...any) string {
	text, err := b.locale.translate("reports."+id, arguments...)
	if b.err == nil {
		b.err = err
	}
	return text
}

// reportLine is a row of a table that has one column per item.
type reportLine[Item any] struct {
	labelID  string
	isTotal  bool
	getValue func(Item) int64
}

func buildReportRows[Item any](b *reportTableBuilder, lines []reportLine[Item], items []Item) []reportRow {
	rows := make([]reportRow, len(lines))
	for index, line := range lines {
		rows[index] = reportRow{Label: b.translate(line.labelID), IsTotal: line.isTotal}
		for _, item := range items {
			rows[index].Values = append(rows[index].Values, newReportValue(line.getValue(item)))
		}
	}
	return rows
}
