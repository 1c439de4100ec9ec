package participant

import (
	"context"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/notify"
	"sanpoint.app/server/internal/postgres"
)

// staffAction is one authorized change to a participant, under the profile's row lock.
type staffAction struct {
	tx      postgres.Tx
	actor   audit.Actor
	now     time.Time
	account ledger.Account
}

func (s *Service) runStaffAction(ctx context.Context, actor audit.Actor, profileID uuid.UUID, run func(staffAction) error) error {
	now := s.clock.Now()
	return s.database.InTx(ctx, func(tx postgres.Tx) error {
		account, err := ledger.Lock(ctx, tx, profileID, now)
		if err != nil {
			return err
		}
		if err := actor.Authorize(account.Profile.Municipality); err != nil {
			return err
		}
		return run(staffAction{tx: tx, actor: actor, now: now, account: account})
	})
}

// publish writes the audit entry and tells the resident's phone.
func (a staffAction) publish(ctx context.Context, auditAction, detail string, messageType notify.Type) error {
	profile := a.account.Profile
	entry := audit.Entry{Action: auditAction, Municipality: profile.Municipality, ProfileID: &profile.ID, Detail: detail}
	if err := audit.Record(ctx, a.tx, a.actor, a.now, entry); err != nil {
		return err
	}
	return notify.Publish(ctx, a.tx, notify.Message{Type: messageType, ProfileID: profile.ID})
}
