package ranking

import (
	"context"
	"fmt"

	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
)

// Rebuild replaces the snapshot in one transaction, so a reader sees the old one
// or the new one. It does nothing while another rebuild runs.
func (s *Service) Rebuild(ctx context.Context) error {
	return s.database.InBulkTx(ctx, "ranking", func(tx postgres.Tx) error {
		now := s.clock.Now()
		cohorts, err := tx.ListRankingCohorts(ctx, db.ListRankingCohortsParams{
			Today: Today.getStart(now), WeekStart: Week.getStart(now), MonthStart: Month.getStart(now),
		})
		if err != nil {
			return fmt.Errorf("sum steps per resident: %w", err)
		}
		if err := writeSnapshot(ctx, tx, newPopulation(cohorts, now)); err != nil {
			return err
		}
		if err := tx.SetRankingSnapshotTime(ctx, now); err != nil {
			return fmt.Errorf("set ranking snapshot time: %w", err)
		}
		return nil
	})
}

func writeSnapshot(ctx context.Context, tx postgres.Tx, residents population) error {
	if err := tx.DeleteRankingTotals(ctx); err != nil {
		return fmt.Errorf("delete ranking totals: %w", err)
	}
	if err := tx.DeleteRankingGroups(ctx); err != nil {
		return fmt.Errorf("delete ranking groups: %w", err)
	}
	if _, err := tx.CreateRankingTotals(ctx, residents.buildTotals()); err != nil {
		return fmt.Errorf("create ranking totals: %w", err)
	}
	for _, period := range periods {
		residents.sortBySteps(period)
		for _, scope := range scopes {
			groups, positions := residents.buildGroups(scope, period)
			if _, err := tx.CreateRankingGroups(ctx, groups); err != nil {
				return fmt.Errorf("create %s groups of scope %s: %w", period, scope, err)
			}
			if _, err := tx.CreateRankingPositions(ctx, positions); err != nil {
				return fmt.Errorf("create %s positions of scope %s: %w", period, scope, err)
			}
		}
	}
	return nil
}
