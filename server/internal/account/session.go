package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// Session is a signed-in resident.
type Session struct {
	Token   string
	Profile db.Profile
}

// Authenticate returns the session of token. The result's Token differs from
// token when token was signed with an older key.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	claims, err := s.signer.verify(token)
	if err != nil {
		return Session{}, problem.New(problem.SessionInvalid, "session token is missing or its signature is not valid")
	}
	profile, err := s.database.GetProfile(ctx, claims.profileID)
	if err != nil && !postgres.IsNoRows(err) {
		return Session{}, fmt.Errorf("get profile: %w", err)
	}
	if err != nil || profile.AuthUid != claims.sessionID {
		return Session{}, s.explainUnknownSession(ctx, claims.sessionID)
	}
	if !profile.SessionUsed {
		if err := s.database.MarkSessionUsed(ctx, db.MarkSessionUsedParams{ID: profile.ID, AuthUid: profile.AuthUid}); err != nil {
			return Session{}, fmt.Errorf("mark session used: %w", err)
		}
	}
	if claims.isKeyCurrent {
		return Session{Token: token, Profile: profile}, nil
	}
	return s.IssueSession(profile)
}

// IssueSession signs a token for the profile's current session.
func (s *Service) IssueSession(profile db.Profile) (Session, error) {
	token, err := s.signer.sign(profile.ID, profile.AuthUid)
	if err != nil {
		return Session{}, fmt.Errorf("sign token: %w", err)
	}
	return Session{Token: token, Profile: profile}, nil
}

func (s *Service) explainUnknownSession(ctx context.Context, sessionID uuid.UUID) error {
	isRevoked, err := s.database.IsSessionRevoked(ctx, sessionID)
	if err != nil {
		return fmt.Errorf("check session revocation: %w", err)
	}
	if isRevoked {
		return problem.New(problem.SessionRevoked, "session was revoked")
	}
	return problem.New(problem.SessionInvalid, "session is not in the database")
}

func (s *Service) hashSessionKey(idempotencyKey uuid.UUID) []byte {
	return s.hashKey.Hash("session-key", idempotencyKey.String())
}

// replaySession returns the session that idempotencyKey created, if there is one.
func (s *Service) replaySession(ctx context.Context, idempotencyKey uuid.UUID) (session Session, found bool, err error) {
	profile, err := s.database.GetProfileBySessionKey(ctx, s.hashSessionKey(idempotencyKey))
	if postgres.IsNoRows(err) {
		return Session{}, false, nil
	}
	if err != nil {
		return Session{}, false, fmt.Errorf("get profile by session key: %w", err)
	}
	if profile.SessionUsed {
		return Session{}, true, problem.New(problem.IdempotencyKeyReused, "the session of this Idempotency-Key is already in use")
	}
	session, err = s.IssueSession(profile)
	return session, true, err
}
