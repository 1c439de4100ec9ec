package notice

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/postgres/db"
)

// Counted is a notice with the number of residents who have read it.
type Counted = db.ListNoticesForStaffRow

// ListForStaff returns the notices that actor can see: drafts, then the latest
// first. An empty status matches all of them.
func (s *Service) ListForStaff(ctx context.Context, actor audit.Actor, status string, limit, offset int) ([]Counted, error) {
	notices, err := s.database.ListNoticesForStaff(ctx, db.ListNoticesForStaffParams{
		Municipality: actor.Municipality, Status: status, RowLimit: limit, RowOffset: offset,
	})
	if err != nil {
		return nil, fmt.Errorf("list notices: %w", err)
	}
	return notices, nil
}

// GetForStaff returns one notice that actor can see.
func (s *Service) GetForStaff(ctx context.Context, actor audit.Actor, id uuid.UUID) (Counted, error) {
	notices, err := s.database.ListNoticesForStaff(ctx, db.ListNoticesForStaffParams{Municipality: actor.Municipality, ID: &id, RowLimit: 1})
	if err != nil {
		return Counted{}, fmt.Errorf("get notice: %w", err)
	}
	if len(notices) == 0 {
		return Counted{}, errNotFound
	}
	return notices[0], nil
}
