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

// Filter selects a page of one municipality's notices, including the program-wide ones.
type Filter struct {
	Municipality string
	// Status is empty for every status.
	Status string
	// Search is a part of the title or the body.
	Search        string
	Limit, Offset int
}

// ListForStaff returns drafts first, then the other notices from the latest publication.
func (s *Service) ListForStaff(ctx context.Context, actor audit.Actor, filter Filter) ([]Counted, error) {
	if err := actor.Authorize(filter.Municipality); err != nil {
		return nil, err
	}
	notices, err := s.database.ListNoticesForStaff(ctx, db.ListNoticesForStaffParams{
		Municipality: filter.Municipality, IsAdmin: actor.Role == audit.Admin, Status: filter.Status,
		Search: filter.Search, RowLimit: filter.Limit, RowOffset: filter.Offset,
	})
	if err != nil {
		return nil, fmt.Errorf("list notices: %w", err)
	}
	return notices, nil
}

// GetForStaff returns one notice that actor can see.
func (s *Service) GetForStaff(ctx context.Context, actor audit.Actor, id uuid.UUID) (Counted, error) {
	notices, err := s.database.ListNoticesForStaff(ctx, db.ListNoticesForStaffParams{
		Municipality: actor.Municipality, IsAdmin: actor.Role == audit.Admin, ID: &id, RowLimit: 1,
	})
	if err != nil {
		return Counted{}, fmt.Errorf("get notice: %w", err)
	}
	if len(notices) == 0 {
		return Counted{}, errNotFound
	}
	return notices[0], nil
}
