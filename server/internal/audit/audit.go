// Package audit identifies the acting staff member and keeps the append-only log of their actions.
package audit

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
)

// Entry describes one staff action.
type Entry struct {
	// Action has the form "subject.verb", such as "exchange.fulfil".
	Action string
	// Municipality is empty for a program-wide action.
	Municipality string
	// TargetID and Detail outlive account deletion, so they must not identify a
	// resident or contain a gift code. Use ProfileID for the resident.
	TargetID  string
	Detail    string
	ProfileID *uuid.UUID
}

// Record appends entry in the transaction of the action itself.
func Record(ctx context.Context, tx postgres.Tx, actor Actor, now time.Time, entry Entry) error {
	params := db.CreateAuditEntryParams{
		CreatedAt: now,
		StaffID:   actor.StaffID,
		Action:    entry.Action,
		TargetID:  entry.TargetID,
		ProfileID: entry.ProfileID,
		Detail:    entry.Detail,
	}
	if entry.Municipality != "" {
		params.Municipality = &entry.Municipality
	}
	if err := tx.CreateAuditEntry(ctx, params); err != nil {
		return fmt.Errorf("record audit entry %s: %w", entry.Action, err)
	}
	return nil
}
