package event

import (
	"context"
	"crypto/rand"
	"fmt"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/notify"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// Create publishes an event to the residents of municipality.
func (s *Service) Create(ctx context.Context, actor audit.Actor, municipality string, fields Fields) (event db.Event, err error) {
	if err := actor.Authorize(municipality); err != nil {
		return event, err
	}
	if fields, err = fields.normalize(); err != nil {
		return event, err
	}
	err = s.database.InTx(ctx, func(tx postgres.Tx) error {
		event, err = tx.CreateEvent(ctx, db.CreateEventParams{
			ID: postgres.NewID(), Municipality: municipality, CheckinSecret: rand.Text(), CreatedAt: s.clock.Now(),
			Title: fields.Title, Description: fields.Description, Venue: fields.Venue, ImageID: fields.ImageID,
			StartsAt: fields.StartsAt, EndsAt: fields.EndsAt, Points: fields.Points, CodeMode: fields.CodeMode,
		})
		if err != nil {
			return fmt.Errorf("create event: %w", err)
		}
		return s.recordChange(ctx, tx, actor, "event.create", event)
	})
	return event, err
}

// Update replaces the event's fields. Points that are already awarded do not change.
func (s *Service) Update(ctx context.Context, actor audit.Actor, eventID uuid.UUID, fields Fields) error {
	return s.change(ctx, actor, eventID, "event.update", func(tx postgres.Tx) (db.Event, error) {
		fields, err := fields.normalize()
		if err != nil {
			return db.Event{}, err
		}
		return tx.UpdateEvent(ctx, db.UpdateEventParams{
			ID: eventID, Title: fields.Title, Description: fields.Description, Venue: fields.Venue, ImageID: fields.ImageID,
			StartsAt: fields.StartsAt, EndsAt: fields.EndsAt, Points: fields.Points, CodeMode: fields.CodeMode,
		})
	})
}

// Cancel closes check-in for good. Residents who have checked in keep their points.
func (s *Service) Cancel(ctx context.Context, actor audit.Actor, eventID uuid.UUID) error {
	return s.change(ctx, actor, eventID, "event.cancel", func(tx postgres.Tx) (db.Event, error) {
		return tx.CancelEvent(ctx, db.CancelEventParams{ID: eventID, Now: s.clock.Now()})
	})
}

// ReissueCode invalidates every code that the event has shown so far.
func (s *Service) ReissueCode(ctx context.Context, actor audit.Actor, eventID uuid.UUID) error {
	return s.change(ctx, actor, eventID, "event.reissue", func(tx postgres.Tx) (db.Event, error) {
		return tx.SetEventCheckinSecret(ctx, db.SetEventCheckinSecretParams{ID: eventID, CheckinSecret: rand.Text()})
	})
}

// change calls write with the event locked, unless it is cancelled or outside the actor's municipality.
func (s *Service) change(ctx context.Context, actor audit.Actor, eventID uuid.UUID, action string, write func(postgres.Tx) (db.Event, error)) error {
	return s.database.InTx(ctx, func(tx postgres.Tx) error {
		event, err := tx.LockEventForUpdate(ctx, eventID)
		if err != nil {
			return wrapReadError(eventID, err)
		}
		if err := actor.Authorize(event.Municipality); err != nil {
			return err
		}
		if event.CancelledAt != nil {
			return problem.New(problem.EventCancelled, "a cancelled event cannot be changed")
		}
		if event, err = write(tx); err != nil {
			return fmt.Errorf("%s %s: %w", action, eventID, err)
		}
		return s.recordChange(ctx, tx, actor, action, event)
	})
}

func (s *Service) recordChange(ctx context.Context, tx postgres.Tx, actor audit.Actor, action string, event db.Event) error {
	if err := audit.Record(ctx, tx, actor, s.clock.Now(), newAuditEntry(action, event)); err != nil {
		return err
	}
	return notify.Publish(ctx, tx, notify.Message{Type: notify.EventsChanged, Municipality: event.Municipality})
}

func newAuditEntry(action string, event db.Event) audit.Entry {
	return audit.Entry{
		Action: action, Municipality: event.Municipality, TargetID: event.ID.String(),
		Detail: fmt.Sprintf("%s (+%d)", event.Title, event.Points),
	}
}
