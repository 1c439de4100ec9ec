// Package mall keeps the partner malls and the members of their walking programs.
package mall

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/profile"
)

// Service lists malls for residents and lets staff manage them.
type Service struct {
	database *postgres.Database
	clock    calendar.Clock
}

// NewService returns a Service.
func NewService(database *postgres.Database, clock calendar.Clock) *Service {
	return &Service{database: database, clock: clock}
}

// ListActive returns every active mall: the joined ones first, then those of the resident's municipality.
func (s *Service) ListActive(ctx context.Context, resident db.Profile) ([]db.ListActiveMallsRow, error) {
	malls, err := s.database.ListActiveMalls(ctx, db.ListActiveMallsParams{ProfileID: resident.ID, Municipality: resident.Municipality})
	if err != nil {
		return nil, fmt.Errorf("list active malls: %w", err)
	}
	return malls, nil
}

// Join makes the profile a member of an active mall. Joining again changes nothing.
func (s *Service) Join(ctx context.Context, profileID, mallID uuid.UUID) error {
	mall, err := getMall(ctx, s.database.Queries, mallID)
	if err != nil {
		return err
	}
	if !mall.Active {
		return problem.New(problem.NotFound, "the mall is not active")
	}
	err = s.database.JoinMall(ctx, db.JoinMallParams{ProfileID: profileID, MallID: mallID, JoinedAt: s.clock.Now()})
	if postgres.IsForeignKeyViolation(err) {
		return profile.ErrDeleted
	}
	if err != nil {
		return fmt.Errorf("join mall: %w", err)
	}
	return nil
}

// Leave ends a membership, if there is one. The profile's walks stay.
func (s *Service) Leave(ctx context.Context, profileID, mallID uuid.UUID) error {
	if err := s.database.LeaveMall(ctx, db.LeaveMallParams{ProfileID: profileID, MallID: mallID}); err != nil {
		return fmt.Errorf("leave mall: %w", err)
	}
	return nil
}

func getMall(ctx context.Context, queries *db.Queries, mallID uuid.UUID) (db.Mall, error) {
	mall, err := queries.GetMall(ctx, mallID)
	if postgres.IsNoRows(err) {
		return mall, problem.New(problem.NotFound, "no mall has this id")
	}
	if err != nil {
		return mall, fmt.Errorf("get mall: %w", err)
	}
	return mall, nil
}
