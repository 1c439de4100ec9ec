package staff

import (
	"context"
	"fmt"
	"time"
	"unicode/utf8"

	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/ratelimit"
)

const (
	minPasswordLength = 12
	maxPasswordLength = 128
)

var (
	resetsPerAccount = ratelimit.Rule{Name: "staff-reset-account", MaxAttempts: 3, Window: time.Hour}
	resetsPerAddress = ratelimit.Rule{Name: "staff-reset-address", MaxAttempts: 20, Window: time.Hour}
)

// RequestPasswordReset queues a link. Its result is the same whether or not email has an account.
func (s *Service) RequestPasswordReset(ctx context.Context, email, clientAddress string) error {
	email = foldText(email)
	if err := s.limiter.Consume(ctx, resetsPerAddress, clientAddress); err != nil {
		return err
	}
	if err := s.limiter.Consume(ctx, resetsPerAccount, email); err != nil {
		return err
	}
	row, err := s.database.GetStaffByEmail(ctx, email)
	if err != nil && !postgres.IsNoRows(err) {
		return fmt.Errorf("get staff by email: %w", err)
	}
	// An invitation that has expired is renewed only by a manager.
	if !row.Active || row.PasswordHash == nil {
		return nil
	}
	return s.queueLink(ctx, s.database.Queries, toMember(row))
}

// GetMemberByLink returns an InvalidCode error for a link that is unknown, used or expired.
func (s *Service) GetMemberByLink(ctx context.Context, linkToken string) (Member, error) {
	return s.getMemberByLink(ctx, s.database.Queries, linkToken)
}

func (s *Service) getMemberByLink(ctx context.Context, queries *db.Queries, linkToken string) (Member, error) {
	row, err := queries.GetStaffByLink(ctx, db.GetStaffByLinkParams{TokenHash: s.hashLinkToken(linkToken), Now: s.clock.Now()})
	if postgres.IsNoRows(err) {
		return Member{}, problem.New(problem.InvalidCode, "link is unknown, used or expired")
	}
	if err != nil {
		return Member{}, fmt.Errorf("get staff by link: %w", err)
	}
	return toMember(row), nil
}

// SetPassword uses up a link, and returns the token of the member's only session.
func (s *Service) SetPassword(ctx context.Context, linkToken, password string) (string, error) {
	member, err := s.GetMemberByLink(ctx, linkToken)
	if err != nil {
		return "", err
	}
	return s.replacePassword(ctx, member, password, func(tx postgres.Tx, _ db.Staff) error {
		_, err := s.getMemberByLink(ctx, tx.Queries, linkToken)
		return err
	})
}

// ChangePassword returns the token of the member's only session.
func (s *Service) ChangePassword(ctx context.Context, member Member, currentPassword, password, clientAddress string) (string, error) {
	verified, err := s.checkCredentials(ctx, member.Email, currentPassword, clientAddress)
	if problem.CodeOf(err) == problem.InvalidCode {
		return "", problem.InvalidField("currentPassword", problem.Invalid, "currentPassword is wrong")
	}
	if err != nil {
		return "", err
	}
	return s.replacePassword(ctx, member, password, func(_ postgres.Tx, locked db.Staff) error {
		if *locked.PasswordHash != *verified.PasswordHash {
			return problem.New(problem.Conflict, "password was changed by another request")
		}
		return nil
	})
}

// replacePassword calls recheck under the member's row lock, so that a link or an old password works only once.
func (s *Service) replacePassword(ctx context.Context, member Member, password string, recheck func(postgres.Tx, db.Staff) error) (sessionToken string, err error) {
	if length := utf8.RuneCountInString(password); length < minPasswordLength || length > maxPasswordLength {
		return "", problem.InvalidField("password", problem.OutOfRange, "password must be %d to %d characters", minPasswordLength, maxPasswordLength)
	}
	passwordHash := HashPassword(password)
	err = s.database.InTx(ctx, func(tx postgres.Tx) error {
		locked, err := tx.LockStaff(ctx, member.ID)
		if err != nil {
			return fmt.Errorf("lock staff member: %w", err)
		}
		if err := recheck(tx, locked); err != nil {
			return err
		}
		if err := tx.SetStaffPassword(ctx, db.SetStaffPasswordParams{ID: member.ID, PasswordHash: passwordHash}); err != nil {
			return fmt.Errorf("set staff password: %w", err)
		}
		if err := revokeAccess(ctx, tx, member.ID); err != nil {
			return err
		}
		if sessionToken, err = s.createSession(ctx, tx.Queries, member.ID, passwordHash); err != nil {
			return err
		}
		return s.recordAction(ctx, tx, member.Actor(), "staff.set_password", member)
	})
	return sessionToken, err
}
