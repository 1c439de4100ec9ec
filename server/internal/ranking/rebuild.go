package ranking

import (
	"context"
	"fmt"
	"time"

	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
)

const maxRebuildAttempts = 3

// Rebuild replaces the snapshot in one transaction, so a reader sees the old one
// or the new one. It does nothing while another rebuild runs.
func (s *Service) Rebuild(ctx context.Context) (err error) {
	for range maxRebuildAttempts {
		err = s.database.InBulkTx(ctx, "ranking", func(tx postgres.Tx) error {
			return writeSnapshot(ctx, tx, s.clock.Now())
		})
		// An account that is deleted while its steps are summed fails the foreign key.
		if !postgres.IsForeignKeyViolation(err) {
			break
		}
	}
	return err
}

func writeSnapshot(ctx context.Context, tx postgres.Tx, now time.Time) error {
	err := tx.UpdateRankingTotals(ctx, db.UpdateRankingTotalsParams{
		Today: Today.getStart(now), WeekStart: Week.getStart(now), MonthStart: Month.getStart(now), Year: now.Year(),
	})
	if err != nil {
		return fmt.Errorf("update ranking totals: %w", err)
	}
	cohorts, err := tx.ListRankingCohorts(ctx)
	if err != nil {
		return fmt.Errorf("list ranking cohorts: %w", err)
	}
	if err := tx.DeleteRankingLists(ctx); err != nil {
		return fmt.Errorf("delete ranking lists: %w", err)
	}
	for _, period := range periods {
		walkers := sortWalkers(cohorts, period)
		for _, scope := range scopes {
			groups, chunks := buildLists(cohorts, walkers, scope, period)
			if _, err := tx.CreateRankingGroups(ctx, groups); err != nil {
				return fmt.Errorf("create %s groups of scope %s: %w", period, scope, err)
			}
			if _, err := tx.CreateRankingChunks(ctx, chunks); err != nil {
				return fmt.Errorf("create %s chunks of scope %s: %w", period, scope, err)
			}
		}
	}
	if err := tx.SetRankingSnapshotTime(ctx, now); err != nil {
		return fmt.Errorf("set ranking snapshot time: %w", err)
	}
	return nil
}
