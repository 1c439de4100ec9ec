package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/ratelimit"
)

// The limit leaves room for the typing errors of residents who share one network.
var unknownCodeRule = ratelimit.Rule{Name: "unknown-account-code", MaxAttempts: 60, Window: time.Hour}

// Redemption is a request to move an account to the calling phone.
type Redemption struct {
	// Code is a transfer or recovery code, as typed.
	Code           string
	BirthYear      int
	IdempotencyKey uuid.UUID
	ClientAddress  string
}

// Redeem replaces the session of the code's account, or replays the session that the same key created.
func (s *Service) Redeem(ctx context.Context, redemption Redemption) (Session, error) {
	if session, found, err := s.replaySession(ctx, redemption.IdempotencyKey); found || err != nil {
		return session, err
	}
	session, err := s.redeemCode(ctx, redemption)
	if problem.CodeOf(err) == problem.InvalidCode {
		// A concurrent request with this key may have consumed the code.
		if session, found, err := s.replaySession(ctx, redemption.IdempotencyKey); found || err != nil {
			return session, err
		}
	}
	return session, err
}

func (s *Service) redeemCode(ctx context.Context, redemption Redemption) (Session, error) {
	now := s.clock.Now()
	if err := s.limiter.Consume(ctx, unknownCodeRule, redemption.ClientAddress); err != nil {
		return Session{}, err
	}
	code, err := getValidCode(ctx, s.database.Queries, s.hashCode(redemption.Code), now)
	if err != nil {
		return Session{}, err
	}
	if err := s.limiter.Refund(ctx, unknownCodeRule, redemption.ClientAddress); err != nil {
		return Session{}, err
	}

	var moved db.Profile
	// A refusal is not the transaction's error, because its failure count must commit.
	var refusal *problem.Error
	err = s.database.InTx(ctx, func(tx postgres.Tx) error {
		owner, code, err := lockCode(ctx, tx, code, now)
		if err != nil {
			return err
		}
		if refusal, err = checkBirthYear(ctx, tx, code, redemption.BirthYear == owner.BirthYear, now); refusal != nil || err != nil {
			return err
		}
		moved, err = moveAccount(ctx, tx, owner, code.Kind, s.hashSessionKey(redemption.IdempotencyKey), now)
		return err
	})
	if err != nil {
		return Session{}, err
	}
	if refusal != nil {
		return Session{}, refusal
	}
	return s.IssueSession(moved)
}

func getValidCode(ctx context.Context, queries *db.Queries, codeHash []byte, now time.Time) (db.AccountCode, error) {
	code, err := queries.GetValidAccountCode(ctx, db.GetValidAccountCodeParams{CodeHash: codeHash, Now: now})
	if postgres.IsNoRows(err) {
		return code, newInvalidCodeError()
	}
	if err != nil {
		return code, fmt.Errorf("get account code: %w", err)
	}
	return code, nil
}

// lockCode locks the profile of code, which guards its codes, and reads code again.
func lockCode(ctx context.Context, tx postgres.Tx, code db.AccountCode, now time.Time) (db.Profile, db.AccountCode, error) {
	// A deleted profile has no code, which the second read reports.
	locked, err := ledger.Lock(ctx, tx, code.ProfileID, now)
	if err != nil && problem.CodeOf(err) != problem.NotFound {
		return db.Profile{}, code, err
	}
	code, err = getValidCode(ctx, tx.Queries, code.CodeHash, now)
	return locked.Profile, code, err
}

func moveAccount(ctx context.Context, tx postgres.Tx, owner db.Profile, kind string, sessionKeyHash []byte, now time.Time) (db.Profile, error) {
	if err := tx.DeleteRedeemedAccountCodes(ctx, db.DeleteRedeemedAccountCodesParams{ProfileID: owner.ID, Kind: kind}); err != nil {
		return db.Profile{}, fmt.Errorf("delete redeemed codes: %w", err)
	}
	transfer := db.CreateAccountTransferParams{ID: postgres.NewID(), ProfileID: owner.ID, Kind: kind, CreatedAt: now}
	if err := tx.CreateAccountTransfer(ctx, transfer); err != nil {
		return db.Profile{}, fmt.Errorf("record transfer: %w", err)
	}
	if err := revokeSession(ctx, tx, owner, now); err != nil {
		return db.Profile{}, err
	}
	moved, err := tx.ReplaceSession(ctx, db.ReplaceSessionParams{ID: owner.ID, SessionKeyHash: sessionKeyHash})
	if postgres.IsUniqueViolation(err) {
		return moved, problem.New(problem.IdempotencyKeyReused, "Idempotency-Key created the session of another account")
	}
	if err != nil {
		return moved, fmt.Errorf("replace session: %w", err)
	}
	return moved, nil
}
