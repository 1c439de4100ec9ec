// Package profile reads and edits a resident's profile.
package profile

import (
	"context"
	"fmt"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// Service reads and edits profiles.
type Service struct {
	database *postgres.Database
	clock    calendar.Clock
}

// NewService returns a Service.
func NewService(database *postgres.Database, clock calendar.Clock) *Service {
	return &Service{database: database, clock: clock}
}

// GetResidence returns what a profile shows of the resident's municipality and district.
func (s *Service) GetResidence(ctx context.Context, resident db.Profile) (db.GetResidenceRow, error) {
	residence, err := s.database.GetResidence(ctx, resident.DistrictID)
	if err != nil {
		return residence, fmt.Errorf("get residence of district %s: %w", resident.DistrictID, err)
	}
	return residence, nil
}

// Update replaces the resident's editable fields.
func (s *Service) Update(ctx context.Context, resident db.Profile, fields Fields) (db.Profile, error) {
	fields = fields.Normalize()
	if err := fields.Validate(ctx, s.database.Queries, resident.Municipality, resident.DistrictID, s.clock.Now()); err != nil {
		return db.Profile{}, err
	}
	updated, err := s.database.UpdateProfile(ctx, db.UpdateProfileParams{
		ID:         resident.ID,
		Nickname:   fields.Nickname,
		BirthYear:  fields.BirthYear,
		Gender:     fields.Gender,
		DistrictID: fields.DistrictID,
		HeightCm:   fields.HeightCm,
	})
	switch {
	case postgres.IsNoRows(err):
		return db.Profile{}, ErrDeleted
	case postgres.IsForeignKeyViolation(err):
		return db.Profile{}, problem.InvalidField("districtId", problem.Invalid, "municipality changed during the request")
	case err != nil:
		return db.Profile{}, fmt.Errorf("update profile: %w", err)
	}
	return updated, nil
}
