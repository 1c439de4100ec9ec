// Package event manages municipal events and awards points for checking in to them.
package event

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/ratelimit"
	"sanpoint.app/server/internal/secret"
)

const maxUpcomingEvents = 200

// Status is where an event stands at one time.
type Status string

// The statuses. Check-in is possible only while an event is Open.
const (
	Upcoming  Status = "upcoming"
	Open      Status = "open"
	Ended     Status = "ended"
	Cancelled Status = "cancelled"
)

// StatusAt returns the status of event at now. Both ends of its period are inclusive.
func StatusAt(event db.Event, now time.Time) Status {
	switch {
	case event.CancelledAt != nil:
		return Cancelled
	case now.Before(event.StartsAt):
		return Upcoming
	case now.After(event.EndsAt):
		return Ended
	default:
		return Open
	}
}

// ResidentEvent is an event with one resident's attendance.
type ResidentEvent = db.ListUpcomingEventsRow

// Service manages events and check-ins.
type Service struct {
	database *postgres.Database
	clock    calendar.Clock
	limiter  *ratelimit.Limiter
	hashKey  secret.Key
}

// NewService returns a Service.
func NewService(database *postgres.Database, clock calendar.Clock, limiter *ratelimit.Limiter, hashKey secret.Key) *Service {
	return &Service{database: database, clock: clock, limiter: limiter, hashKey: hashKey}
}

// ListUpcoming returns the events of the resident's municipality that have not
// ended, soonest first. Cancelled events are included, so that nobody goes in vain.
func (s *Service) ListUpcoming(ctx context.Context, resident db.Profile) ([]ResidentEvent, error) {
	events, err := s.database.ListUpcomingEvents(ctx, db.ListUpcomingEventsParams{
		ProfileID: resident.ID, Municipality: resident.Municipality, Now: s.clock.Now(), RowLimit: maxUpcomingEvents,
	})
	if err != nil {
		return nil, fmt.Errorf("list upcoming events: %w", err)
	}
	return events, nil
}

// GetForResident returns an event of the resident's municipality.
func (s *Service) GetForResident(ctx context.Context, resident db.Profile, eventID uuid.UUID) (ResidentEvent, error) {
	event, err := s.database.GetEvent(ctx, eventID)
	if err != nil {
		return ResidentEvent{}, wrapReadError(eventID, err)
	}
	if event.Municipality != resident.Municipality {
		return ResidentEvent{}, problem.New(problem.NotFound, "event is not in municipality %s", resident.Municipality)
	}
	checkedIn, err := hasCheckedIn(ctx, s.database.Queries, eventID, resident.ID)
	return ResidentEvent{Event: event, CheckedIn: checkedIn}, err
}

func wrapReadError(eventID uuid.UUID, err error) error {
	if postgres.IsNoRows(err) {
		return problem.New(problem.NotFound, "event does not exist")
	}
	return fmt.Errorf("get event %s: %w", eventID, err)
}
