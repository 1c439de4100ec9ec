// Package activity stores daily step counts and awards their points.
package activity

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
)

// Service stores, lists and awards daily activity.
type Service struct {
	database *postgres.Database
	clock    calendar.Clock
}

// NewService returns a Service.
func NewService(database *postgres.Database, clock calendar.Clock) *Service {
	return &Service{database: database, clock: clock}
}

// List returns the stored days in the inclusive range, oldest first.
func (s *Service) List(ctx context.Context, profileID uuid.UUID, from, to time.Time) ([]db.DailyActivity, error) {
	if err := calendar.ValidateRange(from, to); err != nil {
		return nil, err
	}
	days, err := s.database.ListDailyActivity(ctx, db.ListDailyActivityParams{ProfileID: profileID, FromDate: from, ToDate: to})
	if err != nil {
		return nil, fmt.Errorf("list daily activity: %w", err)
	}
	return days, nil
}
