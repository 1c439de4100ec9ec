package ledger

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
)

// Service reads balances and history.
type Service struct {
	database *postgres.Database
	clock    calendar.Clock
}

// NewService returns a Service.
func NewService(database *postgres.Database, clock calendar.Clock) *Service {
	return &Service{database: database, clock: clock}
}

// Summary is a resident's points on one date.
type Summary struct {
	Date       time.Time
	FiscalYear int
	Balance    int
	// EarnedToday is the event, checkup and body composition points confirmed on Date.
	EarnedToday int
	// EarlierYears is newest first. Its balances have expired.
	EarlierYears []db.ListFiscalYearBalancesRow
}

// GetSummary returns the current balance and what expired in each earlier fiscal year.
func (s *Service) GetSummary(ctx context.Context, profileID uuid.UUID) (Summary, error) {
	today := calendar.Date(s.clock.Now())
	years, err := s.database.ListFiscalYearBalances(ctx, db.ListFiscalYearBalancesParams{ProfileID: profileID, Today: today})
	if err != nil {
		return Summary{}, fmt.Errorf("list fiscal year balances: %w", err)
	}
	summary := Summary{Date: today, FiscalYear: calendar.FiscalYear(today)}
	for _, year := range years {
		if year.FiscalYear == summary.FiscalYear {
			summary.Balance, summary.EarnedToday = year.Balance, year.EarnedToday
		} else if year.FiscalYear < summary.FiscalYear {
			summary.EarlierYears = append(summary.EarlierYears, year)
		}
	}
	return summary, nil
}
