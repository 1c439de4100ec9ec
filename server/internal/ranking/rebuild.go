package ranking

import (
	"context"
	"fmt"
	"slices"

	"sanpoint.app/server/internal/postgres"
)

const bucketsPerWrite = 1024

// Rebuild replaces the snapshot in one transaction, so a reader sees the old one
// or the new one. It does nothing while another rebuild runs.
func (s *Service) Rebuild(ctx context.Context) error {
	return s.database.InBulkTx(ctx, "ranking", func(tx postgres.Tx) error {
		now := s.clock.Now()
		pacer := s.database.NewTxPacer()
		cohorts, err := tx.ListRankingCohorts(ctx)
		if err != nil {
			return fmt.Errorf("list ranking cohorts: %w", err)
		}
		residents := newPopulation(cohorts, now)
		if err := residents.sumSteps(ctx, tx, pacer, now); err != nil {
			return err
		}
		if err := tx.LockRankingSnapshot(ctx); err != nil {
			return fmt.Errorf("lock ranking snapshot: %w", err)
		}
		if err := replaceTotals(ctx, tx, pacer, residents); err != nil {
			return err
		}
		if err := replaceGroups(ctx, tx, pacer, residents); err != nil {
			return err
		}
		if err := tx.SetRankingSnapshotTime(ctx, now); err != nil {
			return fmt.Errorf("set ranking snapshot time: %w", err)
		}
		return nil
	})
}

func replaceTotals(ctx context.Context, tx postgres.Tx, pacer *postgres.Pacer, residents population) error {
	if err := tx.DeleteRankingTotals(ctx); err != nil {
		return fmt.Errorf("delete ranking totals: %w", err)
	}
	for buckets := range slices.Chunk(splitIntoBuckets(residents.walkers), bucketsPerWrite) {
		if _, err := tx.CreateRankingTotals(ctx, buildTotals(buckets)); err != nil {
			return fmt.Errorf("create ranking totals: %w", err)
		}
		if err := pacer.Pause(ctx); err != nil {
			return err
		}
	}
	return nil
}

func replaceGroups(ctx context.Context, tx postgres.Tx, pacer *postgres.Pacer, residents population) error {
	if err := tx.DeleteRankingGroups(ctx); err != nil {
		return fmt.Errorf("delete ranking groups: %w", err)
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
			if err := pacer.Pause(ctx); err != nil {
				return err
			}
		}
	}
	return nil
}
