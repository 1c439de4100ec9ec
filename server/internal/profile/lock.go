package profile

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// ErrDeleted refuses a resident's write whose account was deleted after the request was authenticated.
var ErrDeleted = problem.New(problem.SessionRevoked, "account was deleted during the request")

// Lock serializes a resident's own writes that do not touch points. It is the row lock of ledger.Lock.
func Lock(ctx context.Context, tx postgres.Tx, profileID uuid.UUID) (db.Profile, error) {
	locked, err := tx.LockProfile(ctx, profileID)
	if postgres.IsNoRows(err) {
		return db.Profile{}, ErrDeleted
	}
	if err != nil {
		return db.Profile{}, fmt.Errorf("lock profile: %w", err)
	}
	return locked, nil
}
