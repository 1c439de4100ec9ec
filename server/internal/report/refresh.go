package report

import (
	"context"
	"fmt"
	"slices"
	"time"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
)

const (
	// lateUploadDays is how long after its end a month's steps are still recomputed.
	lateUploadDays = 30
	// lateCommitDays covers an entry that committed after a refresh later than its own time.
	lateCommitDays = 1
)

// Refresh recomputes whatever can have changed since the last refresh, so it
// catches up after downtime. It does nothing while another refresh runs.
func (s *Service) Refresh(ctx context.Context) error {
	return s.database.InBulkTx(ctx, "reports", func(tx postgres.Tx) error {
		now := s.clock.Now()
		refreshedAt, err := getRefreshTime(ctx, tx.Queries)
		if err != nil {
			return err
		}
		var activitySince, pointsSince time.Time
		if refreshedAt == nil {
			if activitySince, err = tx.GetFirstRegistrationTime(ctx, now); err != nil {
				return fmt.Errorf("get first registration time: %w", err)
			}
		} else {
			// The earlier of the two, in case the clock has been set back.
			since := slices.MinFunc([]time.Time{*refreshedAt, now}, time.Time.Compare)
			activitySince, pointsSince = since.AddDate(0, 0, -lateUploadDays), since.AddDate(0, 0, -lateCommitDays)
		}

		if err := refreshActivity(ctx, tx, getMonthStart(activitySince.In(now.Location())), now); err != nil {
			return fmt.Errorf("refresh activity rollup: %w", err)
		}
		if err := refreshPoints(ctx, tx, calendar.Date(pointsSince.In(now.Location())), now.Location()); err != nil {
			return fmt.Errorf("refresh point rollup: %w", err)
		}
		if err := refreshRewards(ctx, tx, now.Location()); err != nil {
			return fmt.Errorf("refresh reward rollup: %w", err)
		}
		return tx.SetReportRefreshTime(ctx, now)
	})
}

func getRefreshTime(ctx context.Context, queries *db.Queries) (*time.Time, error) {
	refreshedAt, err := queries.GetReportRefreshTime(ctx)
	if postgres.IsNoRows(err) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("get report refresh time: %w", err)
	}
	return &refreshedAt, nil
}

// refreshActivity leaves out today, whose partial counts would lower the averages.
func refreshActivity(ctx context.Context, tx postgres.Tx, fromMonth, now time.Time) error {
	if err := tx.DeleteActivityRollup(ctx, fromMonth); err != nil {
		return err
	}
	today := calendar.Date(now)
	for month := fromMonth; !month.After(today); month = month.AddDate(0, 1, 0) {
		nextMonth, fiscalYear := month.AddDate(0, 1, 0), calendar.FiscalYear(month)
		params := db.CreateActivityRollupParams{
			Month: month, NextMonth: nextMonth, BeforeDate: nextMonth,
			MonthStartedAt: calendar.StartOfDay(month, now.Location()), MonthEndedAt: calendar.StartOfDay(nextMonth, now.Location()),
			FiscalYear: fiscalYear, FiscalYearStart: NewFiscalYear(fiscalYear).FirstMonth,
		}
		if today.Before(nextMonth) {
			params.BeforeDate = today
		}
		if err := tx.CreateActivityRollup(ctx, params); err != nil {
			return err
		}
	}
	return nil
}

func refreshPoints(ctx context.Context, tx postgres.Tx, fromDate time.Time, location *time.Location) error {
	if err := tx.DeletePointRollup(ctx, fromDate); err != nil {
		return err
	}
	if err := tx.CreateEntryRollup(ctx, db.CreateEntryRollupParams{FromTime: calendar.StartOfDay(fromDate, location), TimeZone: location.String()}); err != nil {
		return err
	}
	return tx.CreateMoveRollup(ctx, fromDate)
}

func refreshRewards(ctx context.Context, tx postgres.Tx, location *time.Location) error {
	if err := tx.DeleteRewardRollup(ctx); err != nil {
		return err
	}
	return tx.CreateRewardRollup(ctx, location.String())
}
