package report

import (
	"context"
	"fmt"
	"time"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/ranking"
)

// MonthlySteps is the average daily steps of one month. Average is 0 when too few people have steps.
type MonthlySteps struct {
	Month   time.Time
	Average int
}

// Overview is the headline figures of one fiscal year, as of its latest month.
type Overview struct {
	Period      Period
	IsEnded     bool
	RefreshedAt *time.Time

	ParticipantCount int
	// NewCount is the registrations of the latest month.
	NewCount int
	// ActiveCount is for this week, or for the whole of an ended year.
	ActiveCount int
	Months      []MonthlySteps
	Points      PointFigures
}

// GetActivePercent returns the share of participants who are active.
func (o Overview) GetActivePercent() int {
	// The week's count is newer than the rollups, so it can exceed ParticipantCount.
	return 100 * o.ActiveCount / max(o.ParticipantCount, o.ActiveCount, 1)
}

// GetAverageSteps returns the average of the month that is monthsBack before the latest, or 0.
func (o Overview) GetAverageSteps(monthsBack int) int {
	if monthsBack >= len(o.Months) {
		return 0
	}
	return o.Months[len(o.Months)-1-monthsBack].Average
}

// GetAverageStepsChange returns the latest month's difference from the month before.
func (o Overview) GetAverageStepsChange() int {
	return o.GetAverageSteps(0) - o.GetAverageSteps(1)
}

// GetOverview returns the overview of municipality for fiscalYear.
func (s *Service) GetOverview(ctx context.Context, actor audit.Actor, municipality string, fiscalYear int) (Overview, error) {
	if err := actor.Authorize(municipality); err != nil {
		return Overview{}, err
	}
	period := NewFiscalYear(fiscalYear)
	points, err := s.getPoints(ctx, municipality, period)
	if err != nil {
		return Overview{}, err
	}
	months, err := s.database.ListActivityMonths(ctx, db.ListActivityMonthsParams{
		Municipality: municipality, FirstMonth: period.FirstMonth, LastMonth: period.LastMonth,
	})
	if err != nil {
		return Overview{}, fmt.Errorf("list activity months: %w", err)
	}

	overview := Overview{Period: period, IsEnded: fiscalYear < calendar.FiscalYear(s.clock.Now()), Points: points.Total}
	for _, month := range months {
		figures := Group{ActiveCount: month.ActiveCount, dayCount: month.DayCount, stepTotal: month.StepTotal}
		overview.Months = append(overview.Months, MonthlySteps{Month: month.Month, Average: figures.GetAverageSteps()})
		overview.ParticipantCount, overview.NewCount, overview.ActiveCount = month.ParticipantCount, month.NewCount, month.YearActiveCount
	}
	if !overview.IsEnded {
		if overview.ActiveCount, err = s.ranking.CountWalkers(ctx, municipality, ranking.Week); err != nil {
			return Overview{}, err
		}
	}
	overview.RefreshedAt, err = getRefreshTime(ctx, s.database.Queries)
	return overview, err
}
