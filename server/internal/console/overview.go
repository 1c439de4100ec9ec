package console

import (
	"slices"
	"time"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/report"
)

const overviewExchangeCount = 3

type overviewPage struct {
	report.Overview
	Periods                           []report.Period
	Chart                             stepChart
	WaitingExchanges, PendingCheckups overviewQueue
	LowStock                          []exchange.Stock
	OldestExchanges                   []exchange.QueueRow
}

// overviewQueue is work that waits for staff.
type overviewQueue struct{ Count, OldestAgeDays int }

func (c *console) newOverviewQueue(count int, oldestCreatedAt time.Time) overviewQueue {
	now := c.services.Clock.Now()
	age := calendar.Date(now).Sub(calendar.Date(oldestCreatedAt.In(now.Location())))
	return overviewQueue{Count: count, OldestAgeDays: int(age.Hours() / 24)}
}

func (c *console) showOverview(r *request) error {
	period, err := c.getReportPeriod(r)
	if err != nil {
		return err
	}
	var page overviewPage
	if page.Overview, err = c.services.Report.GetOverview(r.ctx, r.actor, r.municipality, period.FiscalYear()); err != nil {
		return err
	}
	page.Chart = newStepChart(page.Months)
	if page.Periods, err = c.services.Report.ListPeriods(r.ctx); err != nil {
		return err
	}
	page.Periods = slices.DeleteFunc(page.Periods, func(period report.Period) bool { return !period.IsFiscalYear() })
	if err := c.loadOverviewQueues(r, &page); err != nil {
		return err
	}
	return r.render("reports/overview", page)
}

// loadOverviewQueues reads the live tables, not the rollups.
func (c *console) loadOverviewQueues(r *request, page *overviewPage) error {
	waiting, err := c.services.Exchange.CountWaiting(r.ctx, r.municipality)
	if err != nil {
		return err
	}
	page.WaitingExchanges = c.newOverviewQueue(waiting.ExchangeCount, waiting.OldestCreatedAt)
	pending, err := c.services.Checkup.GetPendingSummary(r.ctx, r.municipality)
	if err != nil {
		return err
	}
	page.PendingCheckups = c.newOverviewQueue(pending.Count, pending.OldestCreatedAt)
	if page.LowStock, err = c.services.Exchange.ListLowStock(r.ctx, r.municipality); err != nil {
		return err
	}
	page.OldestExchanges, err = c.services.Exchange.ListQueue(r.ctx, r.actor, exchange.QueueFilter{
		Municipality: r.municipality, Status: exchange.StatusRequested, Limit: overviewExchangeCount,
	})
	return err
}
