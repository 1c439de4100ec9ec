package console

import (
	"slices"
	"strconv"

	"sanpoint.app/server/internal/report"
)

// buildHeading returns the lines above the tables of the CSV file.
func (b *reportTableBuilder) buildHeading(municipalityName string, figures report.Report) []string {
	layouts := timeLayoutsByLanguage[b.locale.language]
	periodName := figures.Period.FirstMonth.Format(layouts.month)
	if figures.Period.IsFiscalYear() {
		periodName = b.translate("fiscalYear", "Year", strconv.Itoa(figures.Period.FiscalYear()))
	}
	freshness := b.translate("notRefreshed")
	if figures.RefreshedAt != nil {
		freshness = b.translate("asOf", "Time", figures.RefreshedAt.In(b.locale.location).Format(layouts.dateTime))
	}
	return []string{b.translate("fileTitle", "Municipality", municipalityName, "Period", periodName), freshness, b.translate("groupsNote")}
}

func (b *reportTableBuilder) buildGroupTables(participation report.Participation) []reportTable {
	return []reportTable{
		b.buildGroupTable("ageBand", participation.ByAgeBand, participation.Total, func(group report.Group) string {
			if group.Key == "0" {
				return b.translate("ageBand.youngest")
			}
			return b.translate("ageBand.label", "Age", group.Key)
		}),
		b.buildGroupTable("gender", participation.ByGender, participation.Total, func(group report.Group) string {
			return b.translate("gender." + group.Key)
		}),
		b.buildGroupTable("district", participation.ByDistrict, participation.Total, func(group report.Group) string {
			return group.DistrictName.In(b.locale.language)
		}),
	}
}

func (b *reportTableBuilder) buildGroupTable(dimension string, groups []report.Group, total report.Group, getLabel func(report.Group) string) reportTable {
	table := reportTable{
		Title:   b.translate(dimension + ".title"),
		Headers: []string{b.translate(dimension + ".header"), b.translate("participants"), b.translate("active"), b.translate("averageSteps")},
	}
	for index, group := range slices.Concat(groups, []report.Group{total}) {
		row := reportRow{
			Label: b.translate("total"), IsTotal: index == len(groups), IsSuppressed: group.IsSuppressed,
			Values: []reportValue{newReportValue(group.ParticipantCount), newReportValue(group.ActiveCount), {}},
		}
		if !row.IsTotal {
			row.Label = getLabel(group)
		}
		if average := group.GetAverageSteps(); average > 0 {
			row.Values[2] = newReportValue(average)
		}
		table.Rows = append(table.Rows, row)
	}
	return table
}
