package event

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/profile"
)

// Query selects one page of a staff list.
type Query struct {
	Search string
	Limit  int
	Offset int
}

// Get returns an event to which actor has access.
func (s *Service) Get(ctx context.Context, actor audit.Actor, eventID uuid.UUID) (db.Event, error) {
	event, err := s.database.GetEvent(ctx, eventID)
	if err != nil {
		return db.Event{}, wrapReadError(eventID, err)
	}
	if err := actor.Authorize(event.Municipality); err != nil {
		return db.Event{}, err
	}
	return event, nil
}

// Search returns the ended events of municipality, or the others, whose title or venue contains query.Search.
func (s *Service) Search(ctx context.Context, actor audit.Actor, municipality string, ended bool, query Query) ([]db.SearchEventsRow, error) {
	if err := actor.Authorize(municipality); err != nil {
		return nil, err
	}
	events, err := s.database.SearchEvents(ctx, db.SearchEventsParams{
		Municipality: municipality, Now: s.clock.Now(), Ended: ended,
		Search: query.Search, RowLimit: query.Limit, RowOffset: query.Offset,
	})
	if err != nil {
		return nil, fmt.Errorf("search events: %w", err)
	}
	return events, nil
}

// ListAttendees returns the latest check-ins whose participant number or nickname
// matches query.Search. The caller must have obtained event through Get.
func (s *Service) ListAttendees(ctx context.Context, event db.Event, query Query) ([]db.ListEventAttendeesRow, error) {
	participantNumber, _ := profile.ParseParticipantNumber(query.Search)
	attendees, err := s.database.ListEventAttendees(ctx, db.ListEventAttendeesParams{
		EventID: event.ID, ParticipantNumber: participantNumber,
		Search: query.Search, RowLimit: query.Limit, RowOffset: query.Offset,
	})
	if err != nil {
		return nil, fmt.Errorf("list attendees of event %s: %w", event.ID, err)
	}
	return attendees, nil
}

// CountAttendees returns how many residents have checked in to event.
func (s *Service) CountAttendees(ctx context.Context, event db.Event) (int, error) {
	count, err := s.database.CountEventAttendees(ctx, event.ID)
	if err != nil {
		return 0, fmt.Errorf("count attendees of event %s: %w", event.ID, err)
	}
	return count, nil
}
