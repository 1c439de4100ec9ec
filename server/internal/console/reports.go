package console

import (
	"fmt"
	"mime"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/csvexport"
	"sanpoint.app/server/internal/report"
)

func (c *console) listReportRoutes() []route {
	return []route{
		{pattern: "GET /console", role: audit.Operator, handle: c.showOverview},
		{pattern: "GET /console/reports", role: audit.Operator, handle: c.showReport},
		{pattern: "GET /console/reports/export", role: audit.Operator, handle: c.exportReport},
	}
}

type reportPage struct {
	report.Report
	Periods []report.Period
	Tables  reportTables
}

// getReportPeriod defaults to the current fiscal year.
func (c *console) getReportPeriod(r *request) (report.Period, error) {
	if text := r.form.getText("period"); text != "" {
		return report.ParsePeriod(text)
	}
	return report.NewFiscalYear(calendar.FiscalYear(c.services.Clock.Now())), nil
}

func (c *console) showReport(r *request) error {
	period, err := c.getReportPeriod(r)
	if err != nil {
		return err
	}
	var page reportPage
	if page.Report, err = c.services.Report.Get(r.ctx, r.actor, r.municipality, period); err != nil {
		return err
	}
	if page.Periods, err = c.services.Report.ListPeriods(r.ctx); err != nil {
		return err
	}
	builder := reportTableBuilder{locale: r.locale}
	page.Tables = builder.buildTables(page.Report, c.services.Clock.Now())
	if builder.err != nil {
		return builder.err
	}
	return r.render("reports/report", page)
}

func (c *console) exportReport(r *request) error {
	period, err := c.getReportPeriod(r)
	if err != nil {
		return err
	}
	sidebar, err := r.loadSidebar()
	if err != nil {
		return err
	}
	figures, err := c.services.Report.Export(r.ctx, r.actor, r.municipality, period)
	if err != nil {
		return err
	}
	builder := reportTableBuilder{locale: r.locale}
	heading := builder.buildHeading(view{Sidebar: sidebar}.MunicipalityName(r.municipality), figures)
	tables := builder.buildTables(figures, c.services.Clock.Now())
	if builder.err != nil {
		return builder.err
	}

	fileName := fmt.Sprintf("sanpoint-report-%s-%s.csv", r.municipality, period)
	r.writer.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": fileName}))
	r.writer.Header().Set("Content-Type", "text/csv; charset=utf-8")
	output := csvexport.NewWriter(r.writer)
	for _, line := range heading {
		output.WriteRow(csvexport.NewText(line))
	}
	for _, table := range append(tables.Groups, tables.Points, tables.Exchanges, tables.Codes) {
		table.writeCSV(output)
	}
	// A write error means that the client is gone, and nothing else can be sent to it.
	_ = output.Flush()
	return nil
}
