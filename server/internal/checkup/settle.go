package checkup

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
)

// MaxBatchSize is the most checkups that one Import or ConfirmAll handles.
const MaxBatchSize = 2000

// Confirm adds the points of the pending checkups among checkupIDs and returns
// how many it confirmed. A suspended resident's checkup stays pending.
func (s *Service) Confirm(ctx context.Context, actor audit.Actor, checkupIDs []uuid.UUID) (int, error) {
	return s.settleAll(ctx, actor, checkupIDs, ledger.StatusConfirmed)
}

// ConfirmAll confirms the oldest MaxBatchSize pending checkups of municipality.
// enteredUntil leaves out those that were entered after the actor saw the list.
func (s *Service) ConfirmAll(ctx context.Context, actor audit.Actor, municipality string, enteredUntil time.Time) (int, error) {
	checkupIDs, err := s.database.ListPendingCheckupIDs(ctx, db.ListPendingCheckupIDsParams{
		Municipality: municipality, EnteredUntil: enteredUntil, RowLimit: MaxBatchSize,
	})
	if err != nil {
		return 0, fmt.Errorf("list pending checkups: %w", err)
	}
	return s.Confirm(ctx, actor, checkupIDs)
}

// Void cancels the pending checkups among checkupIDs and returns how many it voided.
func (s *Service) Void(ctx context.Context, actor audit.Actor, checkupIDs []uuid.UUID) (int, error) {
	return s.settleAll(ctx, actor, checkupIDs, ledger.StatusVoid)
}

func (s *Service) settleAll(ctx context.Context, actor audit.Actor, checkupIDs []uuid.UUID, status string) (int, error) {
	settledCount := 0
	err := s.database.InTx(ctx, func(tx postgres.Tx) error {
		checkups, err := tx.ListCheckupsByID(ctx, checkupIDs)
		if err != nil {
			return fmt.Errorf("list %d checkups: %w", len(checkupIDs), err)
		}
		for _, checkup := range checkups {
			isSettled, err := s.settle(ctx, tx, actor, checkup, status)
			if err != nil {
				return err
			}
			if isSettled {
				settledCount++
			}
		}
		return nil
	})
	if err != nil {
		return 0, err
	}
	return settledCount, nil
}

func (s *Service) settle(ctx context.Context, tx postgres.Tx, actor audit.Actor, checkup db.Checkup, status string) (bool, error) {
	if err := actor.Authorize(checkup.Municipality); err != nil {
		return false, err
	}
	account, err := ledger.Lock(ctx, tx, checkup.ProfileID, s.clock.Now())
	if err != nil {
		return false, err
	}
	action, settleEntry := "checkup.void", account.Void
	if status == ledger.StatusConfirmed {
		if account.Profile.SuspendedAt != nil {
			return false, nil
		}
		action, settleEntry = "checkup.confirm", account.Confirm
	}

	rowCount, err := tx.SettleCheckup(ctx, db.SettleCheckupParams{ID: checkup.ID, Status: status})
	if err != nil {
		return false, fmt.Errorf("set status of checkup %s: %w", checkup.ID, err)
	}
	if rowCount == 0 {
		return false, nil
	}
	if err := settleEntry(ctx, checkup.EntryID); err != nil {
		return false, err
	}
	return true, s.recordChange(ctx, tx, actor, action, checkup)
}
