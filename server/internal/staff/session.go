package staff

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"sync"
	"time"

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
	row, err := s.checkCredentials(ctx, normalizeEmail(email), password, clientAddress)
	if err != nil {
		return "", err
	}
	token := rand.Text()
	rowCount, err := s.database.CreateStaffSession(ctx, db.CreateStaffSessionParams{
		TokenHash: s.hashSessionToken(token), StaffID: row.ID, PasswordHash: row.PasswordHash, Now: s.clock.Now(),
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

func (s *Service) hashSessionToken(token string) []byte {
	return s.hashKey.Hash("staff-session", token)
}
