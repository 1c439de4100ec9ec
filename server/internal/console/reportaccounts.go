package console

import (
	"time"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/report"
)

var reportExchangeLines = []reportLine[report.Reward]{
	{"exchanges.openAtStart", false, func(r report.Reward) int64 { return r.Exchanges.OpenAtStart }},
	{"exchanges.requested", false, func(r report.Reward) int64 { return r.Exchanges.Requested }},
	{"exchanges.fulfilled", false, func(r report.Reward) int64 { return r.Exchanges.Fulfilled }},
	{"exchanges.rejected", false, func(r report.Reward) int64 { return r.Exchanges.Rejected }},
	{"exchanges.cancelled", false, func(r report.Reward) int64 { return r.Exchanges.Cancelled }},
	{"exchanges.openAtEnd", true, func(r report.Reward) int64 { return r.Exchanges.GetOpenAtEnd() }},
	{"exchanges.fulfilledPoints", false, func(r report.Reward) int64 { return r.Exchanges.FulfilledPoints }},
}

var reportCodeLines = []reportLine[report.Reward]{
	{"codes.stockAtStart", false, func(r report.Reward) int64 { return r.Codes.StockAtStart }},
	{"codes.imported", false, func(r report.Reward) int64 { return r.Codes.Imported }},
	{"codes.typed", false, func(r report.Reward) int64 { return r.Codes.Typed }},
	{"codes.issued", false, func(r report.Reward) int64 { return r.Codes.Issued }},
	{"codes.withdrawn", false, func(r report.Reward) int64 { return r.Codes.Withdrawn }},
	{"codes.stockAtEnd", true, func(r report.Reward) int64 { return r.Codes.GetStockAtEnd() }},
	{"codes.replaced", false, func(r report.Reward) int64 { return r.Codes.Replaced }},
	{"codes.fulfilledUnits", false, func(r report.Reward) int64 { return r.Codes.FulfilledUnits }},
	{"codes.discrepancy", true, func(r report.Reward) int64 { return r.Codes.GetDiscrepancy() }},
}

func listReportPointLines(netLabelID string) []reportLine[report.PointFigures] {
	var lines []reportLine[report.PointFigures]
	for _, kind := range report.IssuingKinds {
		lines = append(lines, reportLine[report.PointFigures]{"points." + kind, false, func(f report.PointFigures) int64 { return f.IssuedByKind[kind] }})
	}
	return append(lines, []reportLine[report.PointFigures]{
		{"points.issued", true, func(f report.PointFigures) int64 { return f.Issued }},
		{"points.spent", false, func(f report.PointFigures) int64 { return -f.Spent }},
		{"points.refunded", false, func(f report.PointFigures) int64 { return f.Refunded }},
		{"points.voided", false, func(f report.PointFigures) int64 { return -f.Voided }},
		{"points.movedIn", false, func(f report.PointFigures) int64 { return f.MovedIn }},
		{"points.movedOut", false, func(f report.PointFigures) int64 { return -f.MovedOut }},
		{netLabelID, true, report.PointFigures.GetNet},
	}...)
}

func (b *reportTableBuilder) buildPointTable(period report.Period, points report.Points, now time.Time) reportTable {
	netLabelID := "points.unspent"
	if !period.IsFiscalYear() {
		netLabelID = "points.netChange"
	} else if period.FiscalYear() < calendar.FiscalYear(now) {
		netLabelID = "points.expired"
	}
	table := reportTable{Title: b.translate("points.title"), Headers: []string{b.translate("item"), b.translate("points.title")}}
	columns := []report.PointFigures{points.Total}
	if points.HasLateEntries {
		columns = []report.PointFigures{points.ByYearEnd, points.AfterYearEnd, points.Total}
		table.Headers = []string{b.translate("item"), b.translate("points.byYearEnd"), b.translate("points.afterYearEnd"), b.translate("total")}
		table.Note = b.translate("points.lateNote")
	}
	table.Rows = buildReportRows(b, listReportPointLines(netLabelID), columns)
	return table
}

func (b *reportTableBuilder) buildRewardTable(name string, lines []reportLine[report.Reward], rewards []report.Reward) reportTable {
	table := reportTable{
		Title: b.translate(name + ".title"), Note: b.translate(name + ".note"),
		Headers: []string{b.translate("item")}, Rows: buildReportRows(b, lines, rewards),
	}
	for _, reward := range rewards {
		table.Headers = append(table.Headers, reward.Option.Name.In(b.locale.language))
	}
	return table
}
