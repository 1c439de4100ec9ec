package event

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/idempotency"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/ratelimit"
)

var invalidCodeRule = ratelimit.Rule{Name: "check-in", MaxAttempts: 10, Window: 15 * time.Minute}

// CheckinRequest is a resident's scanned or typed code.
type CheckinRequest struct {
	ProfileID      uuid.UUID
	EventID        uuid.UUID
	Code           string
	IdempotencyKey uuid.UUID
}

// Checkin is the result of a check-in. It is stored as JSON for replays.
type Checkin struct {
	EventID    uuid.UUID `json:"eventId"`
	EventTitle string    `json:"eventTitle"`
	Points     int       `json:"points"`
	Balance    int       `json:"balance"`
}

// CheckIn awards the event's points to the resident. Only invalid codes count toward the rate limit.
func (s *Service) CheckIn(ctx context.Context, request CheckinRequest) (Checkin, error) {
	checkedIn, err := hasCheckedIn(ctx, s.database.Queries, request.EventID, request.ProfileID)
	if err != nil {
		return Checkin{}, err
	}
	if checkedIn {
		// No code is compared, and a replay must succeed while the limit is reached.
		return s.checkInIdempotently(ctx, request)
	}

	subject := request.ProfileID.String()
	if err := s.limiter.Consume(ctx, invalidCodeRule, subject); err != nil {
		return Checkin{}, err
	}
	checkin, err := s.checkInIdempotently(ctx, request)
	if problem.CodeOf(err) != problem.InvalidCode {
		if err := s.limiter.Refund(ctx, invalidCodeRule, subject); err != nil {
			return Checkin{}, err
		}
	}
	return checkin, err
}

func (s *Service) checkInIdempotently(ctx context.Context, request CheckinRequest) (checkin Checkin, err error) {
	now := s.clock.Now()
	submission := idempotency.Request{
		ProfileID:   request.ProfileID,
		Key:         request.IdempotencyKey,
		Fingerprint: fmt.Sprintf("check-in %s %s", request.EventID, request.Code),
	}
	err = s.database.InTx(ctx, func(tx postgres.Tx) error {
		account, err := ledger.Lock(ctx, tx, request.ProfileID, now)
		if err != nil {
			return err
		}
		checkin, err = idempotency.Run(ctx, tx, submission, func() (Checkin, error) {
			return s.checkInWithCode(ctx, tx, account, request, now)
		})
		return err
	})
	return checkin, err
}

func (s *Service) checkInWithCode(ctx context.Context, tx postgres.Tx, account ledger.Account, request CheckinRequest, now time.Time) (Checkin, error) {
	event, err := lockEligibleEvent(ctx, tx, account, request.EventID, now)
	if err != nil {
		return Checkin{}, err
	}
	if !s.matchesCode(event, request.Code, now) {
		return Checkin{}, problem.New(problem.InvalidCode, "code is not the event's current code")
	}
	if err := recordAttendance(ctx, tx, account, event, methodApp, now); err != nil {
		return Checkin{}, err
	}
	balance, err := account.GetBalance(ctx, calendar.FiscalYear(now))
	return Checkin{EventID: event.ID, EventTitle: event.Title, Points: event.Points, Balance: balance}, err
}

func hasCheckedIn(ctx context.Context, queries *db.Queries, eventID, profileID uuid.UUID) (bool, error) {
	checkedIn, err := queries.HasCheckedIn(ctx, db.HasCheckedInParams{EventID: eventID, ProfileID: profileID})
	if err != nil {
		return false, fmt.Errorf("get check-in to event %s: %w", eventID, err)
	}
	return checkedIn, nil
}
