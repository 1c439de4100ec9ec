// Package healthrecord stores a resident's body measurements and blood pressure.
// Phones write offline and retry, so every write may arrive late or twice.
package healthrecord

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/ratelimit"
)

// Service lists, saves and deletes health records.
type Service struct {
	database *postgres.Database
	clock    calendar.Clock
	limiter  *ratelimit.Limiter
}

// NewService returns a Service.
func NewService(database *postgres.Database, clock calendar.Clock, limiter *ratelimit.Limiter) *Service {
	return &Service{database: database, clock: clock, limiter: limiter}
}

// List returns the records in the inclusive range, by date and then in order of arrival.
func (s *Service) List(ctx context.Context, profileID uuid.UUID, from, to time.Time) ([]db.HealthRecord, error) {
	if err := calendar.ValidateRange(from, to); err != nil {
		return nil, err
	}
	records, err := s.database.ListHealthRecords(ctx, db.ListHealthRecordsParams{ProfileID: profileID, FromDate: from, ToDate: to})
	if err != nil {
		return nil, fmt.Errorf("list health records: %w", err)
	}
	return records, nil
}

// FindLatest returns the resident's newest record, if there is one.
func (s *Service) FindLatest(ctx context.Context, profileID uuid.UUID) (record db.HealthRecord, found bool, err error) {
	record, err = s.database.GetLatestHealthRecord(ctx, profileID)
	if postgres.IsNoRows(err) {
		return record, false, nil
	}
	if err != nil {
		return record, false, fmt.Errorf("get latest health record: %w", err)
	}
	return record, true, nil
}
