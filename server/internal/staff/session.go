package staff

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/ratelimit"
)

const (
	idleTimeout     = 30 * time.Minute
	sessionLifetime = 12 * time.Hour
)

var (
	failuresPerAccount = ratelimit.Rule{Name: "staff-password-account", MaxAttempts: 10, Window: 15 * time.Minute}
	failuresPerAddress = ratelimit.Rule{Name: "staff-password-address", MaxAttempts: 50, Window: 15 * time.Minute}

	errWrongCredentials = problem.New(problem.InvalidCode, "email and password match no active account")

	// getDummyHash gives an unknown email the same response time as a wrong password.
	getDummyHash = sync.OnceValue(func() string { return HashPassword(rand.Text()) })
)

// SignIn returns a new session token. Every mismatch is the same InvalidCode error.
func (s *Service) SignIn(ctx context.Context, email, password, clientAddress string) (string, error) {
	row, err := s.checkCredentials(ctx, foldText(email), password, clientAddress)
	if err != nil {
		return "", err
	}
	return s.createSession(ctx, s.database.Queries, row.ID, *row.PasswordHash)
}

// createSession fails when the member was deactivated or no longer has passwordHash.
func (s *Service) createSession(ctx context.Context, queries *db.Queries, staffID uuid.UUID, passwordHash string) (string, error) {
	token := rand.Text()
	rowCount, err := queries.CreateStaffSession(ctx, db.CreateStaffSessionParams{
		TokenHash: s.hashSessionToken(token), StaffID: staffID, PasswordHash: &passwordHash, Now: s.clock.Now(),
	})
	if err != nil {
		return "", fmt.Errorf("create staff session: %w", err)
	}
	if rowCount == 0 {
		return "", errWrongCredentials
	}
	return token, nil
}

func (s *Service) checkCredentials(ctx context.Context, email, password, clientAddress string) (db.Staff, error) {
	if err := s.limiter.Consume(ctx, failuresPerAddress, clientAddress); err != nil {
		return db.Staff{}, err
	}
	if err := s.limiter.Consume(ctx, failuresPerAccount, email); err != nil {
		return db.Staff{}, err
	}
	row, err := s.database.GetStaffByEmail(ctx, email)
	if err != nil && !postgres.IsNoRows(err) {
		return db.Staff{}, fmt.Errorf("get staff by email: %w", err)
	}
	storedHash := getDummyHash()
	if row.Active && row.PasswordHash != nil {
		storedHash = *row.PasswordHash
	}
	if !verifyPassword(password, storedHash) {
		return db.Staff{}, errWrongCredentials
	}
	return row, errors.Join(s.limiter.Refund(ctx, failuresPerAddress, clientAddress), s.limiter.Refund(ctx, failuresPerAccount, email))
}

// Authenticate returns the owner of a live session and restarts its idle timeout.
func (s *Service) Authenticate(ctx context.Context, token string) (Member, error) {
	now := s.clock.Now()
	row, err := s.database.TouchStaffSession(ctx, db.TouchStaffSessionParams{
		TokenHash: s.hashSessionToken(token), Now: now,
		IdleCutoff: now.Add(-idleTimeout), LifetimeCutoff: now.Add(-sessionLifetime),
	})
	if postgres.IsNoRows(err) {
		return Member{}, problem.New(problem.SessionInvalid, "staff session is unknown or has expired")
	}
	if err != nil {
		return Member{}, fmt.Errorf("touch staff session: %w", err)
	}
	return toMember(row.Staff), nil
}

// SignOut ends the session of token.
func (s *Service) SignOut(ctx context.Context, token string) error {
	if err := s.database.DeleteStaffSession(ctx, s.hashSessionToken(token)); err != nil {
		return fmt.Errorf("delete staff session: %w", err)
	}
	return nil
}

// DeleteExpired removes the sessions and links that no longer work.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.clock.Now()
	return errors.Join(s.database.DeleteExpiredStaffSessions(ctx, now.Add(-idleTimeout)), s.database.DeleteExpiredStaffLinks(ctx, now))
}

// revokeAccess ends a member's sessions and cancels their links.
func revokeAccess(ctx context.Context, tx postgres.Tx, staffID uuid.UUID) error {
	if err := errors.Join(tx.DeleteSessionsOfStaff(ctx, staffID), tx.DeleteLinksOfStaff(ctx, staffID)); err != nil {
		return fmt.Errorf("revoke staff access: %w", err)
	}
	return nil
}

func (s *Service) hashSessionToken(token string) []byte {
	return s.hashKey.Hash("staff-session", token)
}
