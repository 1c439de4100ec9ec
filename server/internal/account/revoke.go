package account

import (
	"context"
	"fmt"
	"time"

	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/notify"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// inSessionTx calls run with the resident's profile locked. It refuses a session
// that was revoked after it was authenticated, so that a request in flight from
// the old phone cannot issue a code for, or delete, the transferred account.
func (s *Service) inSessionTx(ctx context.Context, resident db.Profile, run func(postgres.Tx, ledger.Account) error) error {
	return s.database.InTx(ctx, func(tx postgres.Tx) error {
		locked, err := ledger.Lock(ctx, tx, resident.ID, s.clock.Now())
		if err != nil && problem.CodeOf(err) != problem.NotFound {
			return err
		}
		if err != nil || locked.Profile.AuthUid != resident.AuthUid {
			return problem.New(problem.SessionRevoked, "session was revoked during the request")
		}
		return run(tx, locked)
	})
}

// revokeSession lists the profile's session as revoked and stops the pushes to its phone.
func revokeSession(ctx context.Context, tx postgres.Tx, profile db.Profile, now time.Time) error {
	if err := tx.CreateRevokedSession(ctx, db.CreateRevokedSessionParams{ID: profile.AuthUid, RevokedAt: now}); err != nil {
		return fmt.Errorf("revoke session: %w", err)
	}
	if err := tx.DeletePushToken(ctx, profile.ID); err != nil {
		return fmt.Errorf("delete push token: %w", err)
	}
	return notify.Publish(ctx, tx, notify.Message{Type: notify.SessionRevoked, ProfileID: profile.ID, ID: profile.AuthUid})
}
