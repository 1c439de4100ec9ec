// Package participant is the staff's view of residents: search, ledger,
// corrections and account controls. It never reads health records or routes.
package participant

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// Service finds and manages participants on behalf of staff.
type Service struct {
	database *postgres.Database
	clock    calendar.Clock
}

// NewService returns a Service.
func NewService(database *postgres.Database, clock calendar.Clock) *Service {
	return &Service{database: database, clock: clock}
}

// Get returns a participant of the actor's municipality.
func (s *Service) Get(ctx context.Context, actor audit.Actor, profileID uuid.UUID) (db.Profile, error) {
	profile, err := s.database.GetProfile(ctx, profileID)
	if postgres.IsNoRows(err) {
		return db.Profile{}, problem.New(problem.NotFound, "profile %s does not exist", profileID)
	}
	if err != nil {
		return db.Profile{}, fmt.Errorf("get profile: %w", err)
	}
	return profile, actor.Authorize(profile.Municipality)
}

// ListDistricts returns the districts of both municipalities, including retired ones.
func (s *Service) ListDistricts(ctx context.Context) ([]db.District, error) {
	districts, err := s.database.ListParticipantDistricts(ctx)
	if err != nil {
		return nil, fmt.Errorf("list districts: %w", err)
	}
	return districts, nil
}

// ListEntries returns a page of the ledger of a profile from Get, newest first.
func (s *Service) ListEntries(ctx context.Context, profile db.Profile, limit, offset int) ([]db.ListParticipantEntriesRow, error) {
	entries, err := s.database.ListParticipantEntries(ctx, db.ListParticipantEntriesParams{ProfileID: profile.ID, RowCount: limit, RowOffset: offset})
	if err != nil {
		return nil, fmt.Errorf("list point entries: %w", err)
	}
	return entries, nil
}
