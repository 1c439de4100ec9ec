package event

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/notify"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/profile"
)

// The values of event_checkins.method.
const (
	methodApp  = "app"
	methodDesk = "desk"
)

var refusalByStatus = map[Status]problem.Code{
	Upcoming:  problem.EventNotStarted,
	Ended:     problem.EventEnded,
	Cancelled: problem.EventCancelled,
}

func newClosedError(status Status) error {
	return problem.New(refusalByStatus[status], "event status is %s", status)
}

// CheckInAtDesk checks in the resident with participantNumber, without a code, and returns their profile.
func (s *Service) CheckInAtDesk(ctx context.Context, actor audit.Actor, eventID uuid.UUID, participantNumber string) (db.Profile, error) {
	event, err := s.Get(ctx, actor, eventID)
	if err != nil {
		return db.Profile{}, err
	}
	resident, err := profile.FindByParticipantNumber(ctx, s.database.Queries, event.Municipality, participantNumber)
	if err != nil {
		return db.Profile{}, err
	}

	now := s.clock.Now()
	return resident, s.database.InTx(ctx, func(tx postgres.Tx) error {
		account, err := ledger.Lock(ctx, tx, resident.ID, now)
		if err != nil {
			return err
		}
		event, err := lockEligibleEvent(ctx, tx, account, eventID, now)
		if err != nil {
			return err
		}
		if err := recordAttendance(ctx, tx, account, event, methodDesk, now); err != nil {
			return err
		}
		for _, messageType := range []notify.Type{notify.PointsChanged, notify.EventsChanged} {
			if err := notify.Publish(ctx, tx, notify.Message{Type: messageType, ProfileID: resident.ID}); err != nil {
				return err
			}
		}
		entry := newAuditEntry("event.check_in", event)
		entry.ProfileID = &resident.ID
		return audit.Record(ctx, tx, actor, now, entry)
	})
}

// lockEligibleEvent returns the event when the account may check in to it. The
// shared lock orders the check-in with a concurrent edit, reissue or cancellation.
func lockEligibleEvent(ctx context.Context, tx postgres.Tx, account ledger.Account, eventID uuid.UUID, now time.Time) (db.Event, error) {
	event, err := tx.LockEventForShare(ctx, eventID)
	if err != nil {
		return db.Event{}, wrapReadError(eventID, err)
	}
	checkedIn, err := hasCheckedIn(ctx, tx.Queries, eventID, account.Profile.ID)
	if err != nil {
		return db.Event{}, err
	}

	switch status := StatusAt(event, now); {
	case checkedIn:
		return db.Event{}, problem.New(problem.AlreadyCheckedIn, "profile has already checked in to this event")
	case event.Municipality != account.Profile.Municipality:
		return db.Event{}, problem.New(problem.OtherMunicipality, "event is for residents of municipality %s", event.Municipality)
	case status != Open:
		return db.Event{}, newClosedError(status)
	}
	return event, account.RequireActive()
}

func recordAttendance(ctx context.Context, tx postgres.Tx, account ledger.Account, event db.Event, method string, now time.Time) error {
	err := tx.CreateEventCheckin(ctx, db.CreateEventCheckinParams{
		ID: postgres.NewID(), EventID: event.ID, ProfileID: account.Profile.ID, Method: method, CreatedAt: now,
	})
	if err != nil {
		return fmt.Errorf("create check-in to event %s: %w", event.ID, err)
	}
	_, err = account.Append(ctx, ledger.Entry{Kind: ledger.KindEvent, Amount: event.Points, RefID: &event.ID, Note: event.Title})
	return err
}
