package activity

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
)

const (
	// awardBatchSize bounds how long a resident's upload or exchange can wait for the award's row locks.
	awardBatchSize = 500
	// maxAwardRunTime ends a run before the scheduler starts another beside it. Overlapping
	// runs would work through each other's pauses and occupy every job worker.
	maxAwardRunTime = 100 * time.Second
)

// AwardStepPoints moves the unawarded points of dates before today into the ledger,
// for at most maxAwardRunTime. It derives its work from the stored days, so the next
// run continues, it catches up after downtime, and it is safe to run concurrently.
func (s *Service) AwardStepPoints(ctx context.Context) error {
	now := s.clock.Now()
	dates, err := s.database.ListUnawardedDates(ctx, calendar.Date(now))
	if err != nil {
		return fmt.Errorf("list unawarded dates: %w", err)
	}
	// A transaction covers one date, so it holds one row per resident and cannot
	// deadlock with that resident's multi-day upload.
	for _, date := range dates {
		if err := s.awardDate(ctx, date, now); err != nil {
			return fmt.Errorf("award step points for %s: %w", date.Format(time.DateOnly), err)
		}
	}
	return nil
}

func (s *Service) awardDate(ctx context.Context, date, now time.Time) error {
	pacer := s.database.NewPacer()
	afterProfileID := uuid.Nil
	for s.clock.Now().Sub(now) < maxAwardRunTime {
		profileIDs, err := s.database.ListUnawardedProfiles(ctx, db.ListUnawardedProfilesParams{
			Date: date, AfterProfileID: afterProfileID, BatchSize: awardBatchSize,
		})
		if err != nil || len(profileIDs) == 0 {
			return err
		}
		if err := s.awardBatch(ctx, date, profileIDs, now); err != nil || len(profileIDs) < awardBatchSize {
			return err
		}
		if err := pacer.Pause(ctx); err != nil {
			return err
		}
		afterProfileID = profileIDs[len(profileIDs)-1]
	}
	return nil
}

func (s *Service) awardBatch(ctx context.Context, date time.Time, profileIDs []uuid.UUID, now time.Time) error {
	return s.database.InTx(ctx, func(tx postgres.Tx) error {
		batch, err := ledger.LockBatch(ctx, tx, profileIDs, now)
		if err != nil {
			return err
		}
		awards, err := tx.MarkStepPointsAwarded(ctx, db.MarkStepPointsAwardedParams{Date: date, ProfileIds: batch.ProfileIDs()})
		if err != nil {
			return fmt.Errorf("mark points awarded: %w", err)
		}
		return batch.AppendStepPoints(ctx, date, awards)
	})
}
