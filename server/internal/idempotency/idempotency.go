// Package idempotency makes a resident's request safe to repeat.
package idempotency

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// Request identifies one submission.
type Request struct {
	ProfileID uuid.UUID
	Key       uuid.UUID
	// Fingerprint names the operation and its arguments.
	Fingerprint string
}

// Run returns the stored result of request, or calls execute and stores its
// result as JSON. A failure is not stored. The caller must hold the profile's
// row lock, which serializes concurrent replays.
func Run[T any](ctx context.Context, tx postgres.Tx, request Request, execute func() (T, error)) (T, error) {
	var result T
	requestHash := sha256.Sum256([]byte(request.Fingerprint))

	stored, err := tx.GetIdempotencyKey(ctx, db.GetIdempotencyKeyParams{ProfileID: request.ProfileID, Key: request.Key})
	switch {
	case err == nil && !bytes.Equal(stored.RequestHash, requestHash[:]):
		return result, problem.New(problem.IdempotencyKeyReused, "Idempotency-Key was used for a different request")
	case err == nil:
		err = json.Unmarshal(stored.Result, &result)
		return result, err
	case !postgres.IsNoRows(err):
		return result, fmt.Errorf("get idempotency key: %w", err)
	}

	if result, err = execute(); err != nil {
		return result, err
	}
	encoded, err := json.Marshal(result)
	if err != nil {
		return result, fmt.Errorf("encode result: %w", err)
	}
	err = tx.CreateIdempotencyKey(ctx, db.CreateIdempotencyKeyParams{
		ProfileID: request.ProfileID, Key: request.Key, RequestHash: requestHash[:], Result: encoded,
	})
	if err != nil {
		return result, fmt.Errorf("store idempotency key: %w", err)
	}
	return result, nil
}
