package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/profile"
	"sanpoint.app/server/internal/ratelimit"
)

// The limit leaves room for a sign-up event at which 200 residents share one network.
var registrationRule = ratelimit.Rule{Name: "registration", MaxAttempts: 300, Window: time.Hour}

const maxInsertAttempts = 20

// Registration is a request for a new account.
type Registration struct {
	Fields         profile.Fields
	Municipality   string
	TermsVersion   int
	IdempotencyKey uuid.UUID
	ClientAddress  string
}

// Register creates an account, or replays the session that the same key created.
func (s *Service) Register(ctx context.Context, registration Registration) (Session, error) {
	if session, found, err := s.replaySession(ctx, registration.IdempotencyKey); found || err != nil {
		return session, err
	}
	now := s.clock.Now()
	registration.Fields = registration.Fields.Normalize()
	if err := s.validateRegistration(ctx, registration, now); err != nil {
		return Session{}, err
	}
	if err := s.limiter.Consume(ctx, registrationRule, registration.ClientAddress); err != nil {
		return Session{}, err
	}

	for range maxInsertAttempts {
		created, err := s.insertProfile(ctx, registration, now)
		if err == nil {
			return s.IssueSession(created)
		}
		if !postgres.IsNoRows(err) {
			return Session{}, fmt.Errorf("create profile: %w", err)
		}
		// The conflict is a concurrent request with this key, or a taken participant number.
		if session, found, err := s.replaySession(ctx, registration.IdempotencyKey); found || err != nil {
			return session, err
		}
	}
	return Session{}, fmt.Errorf("no free participant number in %d attempts", maxInsertAttempts)
}

func (s *Service) validateRegistration(ctx context.Context, registration Registration, now time.Time) error {
	if err := registration.Fields.Validate(ctx, s.database.Queries, registration.Municipality, "", now); err != nil {
		return err
	}
	currentVersion, err := s.database.GetCurrentTermsVersion(ctx, registration.Municipality)
	if err != nil {
		return fmt.Errorf("get terms version: %w", err)
	}
	if registration.TermsVersion != currentVersion {
		return problem.InvalidField("termsVersion", problem.Outdated, "termsVersion must be the current version, %d", currentVersion)
	}
	return nil
}

func (s *Service) insertProfile(ctx context.Context, registration Registration, now time.Time) (db.Profile, error) {
	return s.database.CreateProfile(ctx, db.CreateProfileParams{
		SessionKeyHash:    s.hashSessionKey(registration.IdempotencyKey),
		ParticipantNumber: profile.NewParticipantNumber(),
		Nickname:          registration.Fields.Nickname,
		BirthYear:         registration.Fields.BirthYear,
		Gender:            registration.Fields.Gender,
		Municipality:      registration.Municipality,
		DistrictID:        registration.Fields.DistrictID,
		HeightCm:          registration.Fields.HeightCm,
		TermsVersion:      registration.TermsVersion,
		Now:               now,
	})
}
