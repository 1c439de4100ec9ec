package ledger

import (
	"context"
	"fmt"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres/db"
)

// Close prepares the ledger for the deletion of its profile: it voids pending
// entries, forfeits the current balance and clears the notes, which are free text.
func (a Account) Close(ctx context.Context) error {
	if err := a.tx.VoidPendingPointEntries(ctx, db.VoidPendingPointEntriesParams{ProfileID: a.Profile.ID, Now: a.now}); err != nil {
		return fmt.Errorf("void pending entries: %w", err)
	}
	if err := a.tx.ClearPointEntryNotes(ctx, a.Profile.ID); err != nil {
		return fmt.Errorf("clear entry notes: %w", err)
	}
	balance, err := a.GetBalance(ctx, calendar.FiscalYear(a.now))
	if err != nil || balance == 0 {
		return err
	}
	_, err = a.Append(ctx, Entry{Kind: KindForfeiture, Amount: -balance})
	return err
}
