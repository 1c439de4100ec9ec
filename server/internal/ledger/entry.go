package ledger

import (
	"cmp"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
)

// The values of point_entries.kind.
const (
	KindSteps           = "steps"
	KindEvent           = "event"
	KindCheckup         = "checkup"
	KindBodyComposition = "body_comp"
	KindExchange        = "exchange"
	KindCorrection      = "correction"
	KindForfeiture      = "forfeiture"
)

// The values of point_entries.status.
const (
	StatusPending   = "pending"
	StatusConfirmed = "confirmed"
	StatusVoid      = "void"
)

// Entry is a ledger entry to append.
type Entry struct {
	Kind string
	// Amount is negative for a deduction.
	Amount  int
	Pending bool
	// RefID is the event, checkup or exchange behind the entry.
	RefID *uuid.UUID
	// Note is shown in the resident's history.
	Note string
	// FiscalYear and Municipality default to the current ones. A refund sets
	// them to those of its exchange.
	FiscalYear   int
	Municipality string
}

func (e Entry) toParams(profile db.Profile, now time.Time) db.CreatePointEntryParams {
	params := db.CreatePointEntryParams{
		ID:           postgres.NewID(),
		ProfileID:    profile.ID,
		CreatedAt:    now,
		OccurredOn:   calendar.Date(now),
		FiscalYear:   cmp.Or(e.FiscalYear, calendar.FiscalYear(now)),
		Amount:       e.Amount,
		Municipality: cmp.Or(e.Municipality, profile.Municipality),
		Kind:         e.Kind,
		Status:       StatusPending,
		RefID:        e.RefID,
		Note:         e.Note,
	}
	if !e.Pending {
		params.Status, params.SettledAt = StatusConfirmed, &now
	}
	return params
}
