package account

import (
	"context"
	"fmt"
	"time"

	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

const (
	maxFailureCount = 5
	lockDuration    = time.Hour
)

// checkBirthYear counts a wrong birth year against code. refusal is nil when the code may be redeemed.
func checkBirthYear(ctx context.Context, tx postgres.Tx, code db.AccountCode, isCorrect bool, now time.Time) (refusal *problem.Error, err error) {
	if code.LockedUntil != nil && now.Before(*code.LockedUntil) {
		return newLockedError(code.LockedUntil.Sub(now)), nil
	}
	if isCorrect {
		return nil, nil
	}

	failures := db.SetAccountCodeFailuresParams{CodeHash: code.CodeHash, FailureCount: code.FailureCount + 1}
	refusal = newInvalidCodeError()
	if failures.FailureCount == maxFailureCount {
		failures.FailureCount, failures.LockedUntil = 0, new(now.Add(lockDuration))
		refusal = newLockedError(lockDuration)
	}
	if err := tx.SetAccountCodeFailures(ctx, failures); err != nil {
		return nil, fmt.Errorf("count failed redemption: %w", err)
	}
	return refusal, nil
}

// newInvalidCodeError does not reveal which of the two values was wrong.
func newInvalidCodeError() *problem.Error {
	return problem.New(problem.InvalidCode, "code and birthYear do not match a valid code")
}

func newLockedError(remaining time.Duration) *problem.Error {
	refusal := problem.New(problem.TransferLocked, "code is locked after %d wrong values of birthYear", maxFailureCount)
	refusal.RetryAfter = remaining
	return refusal
}
