package staff

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// Filter selects the members to list.
type Filter struct {
	Municipality string
	// Search is a part of a name or an email address.
	Search        string
	Limit, Offset int
}

// List returns a municipality's members, active ones first. An admin also gets the admins.
func (s *Service) List(ctx context.Context, actor audit.Actor, filter Filter) ([]Member, error) {
	if err := actor.AuthorizeManager(filter.Municipality); err != nil {
		return nil, err
	}
	rows, err := s.database.ListStaff(ctx, db.ListStaffParams{
		Municipality: filter.Municipality, IncludesAdmins: actor.Role == audit.Admin,
		Search: foldText(filter.Search), RowCount: filter.Limit, RowOffset: filter.Offset,
	})
	if err != nil {
		return nil, fmt.Errorf("list staff: %w", err)
	}
	members := make([]Member, len(rows))
	for index, row := range rows {
		members[index] = toMember(row)
	}
	return members, nil
}

// Get returns a member whom actor may manage.
func (s *Service) Get(ctx context.Context, actor audit.Actor, staffID uuid.UUID) (Member, error) {
	return readManagedMember(ctx, s.database.GetStaff, actor, staffID)
}

func readManagedMember(ctx context.Context, read func(context.Context, uuid.UUID) (db.Staff, error), actor audit.Actor, staffID uuid.UUID) (Member, error) {
	row, err := read(ctx, staffID)
	if postgres.IsNoRows(err) {
		return Member{}, problem.New(problem.NotFound, "no staff member has ID %s", staffID)
	}
	if err != nil {
		return Member{}, fmt.Errorf("get staff member: %w", err)
	}
	member := toMember(row)
	return member, actor.AuthorizeManager(member.Municipality)
}
