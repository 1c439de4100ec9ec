package audit

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
)

// Log reads the audit log. A manager sees their municipality's entries; an admin also sees the program-wide ones.
type Log struct {
	database *postgres.Database
}

// NewLog returns a Log.
func NewLog(database *postgres.Database) *Log {
	return &Log{database: database}
}

// Filter selects entries of Municipality. Any other zero field selects all.
type Filter struct {
	Municipality      string
	StaffID           *uuid.UUID
	Action            string
	ParticipantNumber string
	// StartTime is inclusive and EndTime is exclusive.
	StartTime, EndTime *time.Time
	Limit, Offset      int
}

// List returns entries, newest first.
func (l *Log) List(ctx context.Context, actor Actor, filter Filter) ([]db.ListAuditEntriesRow, error) {
	if err := actor.AuthorizeManager(filter.Municipality); err != nil {
		return nil, err
	}
	entries, err := l.database.ListAuditEntries(ctx, db.ListAuditEntriesParams{
		Municipality: filter.Municipality, IsAdmin: actor.Role == Admin,
		StaffID: filter.StaffID, Action: filter.Action, ParticipantNumber: filter.ParticipantNumber,
		StartTime: filter.StartTime, EndTime: filter.EndTime, RowCount: filter.Limit, RowOffset: filter.Offset,
	})
	if err != nil {
		return nil, fmt.Errorf("list audit entries: %w", err)
	}
	return entries, nil
}

// ListStaff returns the staff who can act in municipality: its own, and the admins.
func (l *Log) ListStaff(ctx context.Context, actor Actor, municipality string) ([]db.ListAuditedStaffRow, error) {
	if err := actor.AuthorizeManager(municipality); err != nil {
		return nil, err
	}
	staff, err := l.database.ListAuditedStaff(ctx, municipality)
	if err != nil {
		return nil, fmt.Errorf("list audited staff: %w", err)
	}
	return staff, nil
}
