package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/ranking"
)

// GetSummary returns whether the account has a recovery code, and what deletion would remove.
func (s *Service) GetSummary(ctx context.Context, profileID uuid.UUID) (db.GetAccountSummaryRow, error) {
	summary, err := s.database.GetAccountSummary(ctx, db.GetAccountSummaryParams{
		ProfileID: profileID, FiscalYear: calendar.FiscalYear(s.clock.Now()),
	})
	if err != nil {
		return summary, fmt.Errorf("get account summary: %w", err)
	}
	return summary, nil
}

// Delete settles the resident's points and removes their personal data. The
// foreign keys decide which rows go (CASCADE) and which stay in the
// municipality's accounts without a link to the resident (SET NULL).
func (s *Service) Delete(ctx context.Context, resident db.Profile) error {
	return s.inSessionTx(ctx, resident, func(tx postgres.Tx, locked ledger.Account) error {
		now := s.clock.Now()
		if err := exchange.CancelOpen(ctx, tx, locked, now); err != nil {
			return err
		}
		if err := tx.ClearRejectionReasons(ctx, resident.ID); err != nil {
			return fmt.Errorf("clear rejection reasons: %w", err)
		}
		if err := locked.Close(ctx); err != nil {
			return err
		}
		if err := revokeSession(ctx, tx, locked.Profile, now); err != nil {
			return err
		}
		if err := tx.LockDailyActivity(ctx, resident.ID); err != nil {
			return fmt.Errorf("lock daily activity: %w", err)
		}
		if err := tx.DeleteProfile(ctx, resident.ID); err != nil {
			return fmt.Errorf("delete profile: %w", err)
		}
		return ranking.RemoveResident(ctx, tx, resident.ID)
	})
}
