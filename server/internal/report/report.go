// Package report gives staff the figures of one municipality. Every page reads
// rollups that Refresh maintains, never the activity or ledger tables.
package report

import (
	"context"
	"fmt"
	"time"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/ranking"
)

// Service maintains and reads the rollups.
type Service struct {
	database *postgres.Database
	clock    calendar.Clock
	ranking  *ranking.Service
}

// NewService returns a Service.
func NewService(database *postgres.Database, clock calendar.Clock, ranking *ranking.Service) *Service {
	return &Service{database: database, clock: clock, ranking: ranking}
}

// Report is one municipality's figures for one period.
type Report struct {
	Period Period
	// RefreshedAt is nil until the first refresh.
	RefreshedAt   *time.Time
	Participation Participation
	Points        Points
	Rewards       []Reward
}

// Get returns the report of municipality for period.
func (s *Service) Get(ctx context.Context, actor audit.Actor, municipality string, period Period) (report Report, err error) {
	if err := actor.Authorize(municipality); err != nil {
		return report, err
	}
	report.Period = period
	if report.RefreshedAt, err = getRefreshTime(ctx, s.database.Queries); err != nil {
		return report, err
	}
	if report.Participation, err = s.getParticipation(ctx, municipality, period); err != nil {
		return report, err
	}
	if report.Points, err = s.getPoints(ctx, municipality, period); err != nil {
		return report, err
	}
	report.Rewards, err = s.listRewards(ctx, municipality, period)
	return report, err
}

// Export is Get for a download, which the audit log records.
func (s *Service) Export(ctx context.Context, actor audit.Actor, municipality string, period Period) (Report, error) {
	report, err := s.Get(ctx, actor, municipality, period)
	if err != nil {
		return Report{}, err
	}
	return report, s.database.InTx(ctx, func(tx postgres.Tx) error {
		return audit.Record(ctx, tx, actor, s.clock.Now(), audit.Entry{Action: "report.export", Municipality: municipality, Detail: period.String()})
	})
}

// ListPeriods returns every fiscal year since the first registration, each followed by its months, newest first.
func (s *Service) ListPeriods(ctx context.Context) ([]Period, error) {
	today := calendar.Date(s.clock.Now())
	firstDate, err := s.database.GetFirstReportMonth(ctx, today)
	if err != nil {
		return nil, fmt.Errorf("get first report month: %w", err)
	}
	periods := []Period{NewFiscalYear(calendar.FiscalYear(today))}
	for month := getMonthStart(today); !month.Before(getMonthStart(firstDate)); month = month.AddDate(0, -1, 0) {
		if month.Month() == time.March && len(periods) > 1 {
			periods = append(periods, NewFiscalYear(calendar.FiscalYear(month)))
		}
		periods = append(periods, Period{FirstMonth: month, LastMonth: month})
	}
	return periods, nil
}
