package exchange

import (
	"bytes"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/notify"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
)

// staffAction is one authorized change to an exchange, under its resident's row lock.
type staffAction struct {
	tx       postgres.Tx
	actor    audit.Actor
	now      time.Time
	exchange db.Exchange
	option   db.RewardOption
	account  ledger.Account
}

// runStaffActions calls run for each exchange, all in one transaction.
func (s *Service) runStaffActions(ctx context.Context, actor audit.Actor, exchangeIDs []uuid.UUID, run func(staffAction) error) error {
	now := s.clock.Now()
	return s.database.InTx(ctx, func(tx postgres.Tx) error {
		actions := make([]staffAction, len(exchangeIDs))
		for index, exchangeID := range exchangeIDs {
			found, err := getAuthorized(ctx, tx.Queries, actor, exchangeID)
			if err != nil {
				return err
			}
			if found.Exchange.ProfileID == nil {
				return ErrAlreadyResolved
			}
			actions[index] = staffAction{tx: tx, actor: actor, now: now, exchange: found.Exchange, option: found.RewardOption}
		}
		// All profiles are locked first and in ID order, as ledger.Lock requires.
		slices.SortStableFunc(actions, func(a, b staffAction) int { return bytes.Compare(a.exchange.ProfileID[:], b.exchange.ProfileID[:]) })
		for index, action := range actions {
			var err error
			if actions[index].account, err = ledger.Lock(ctx, tx, *action.exchange.ProfileID, now); err != nil {
				return err
			}
		}
		for _, action := range actions {
			if err := run(action); err != nil {
				return err
			}
		}
		return nil
	})
}

func getAuthorized(ctx context.Context, queries *db.Queries, actor audit.Actor, exchangeID uuid.UUID) (Exchange, error) {
	found, err := getExchange(ctx, queries, exchangeID)
	if err != nil {
		return Exchange{}, err
	}
	return found, actor.Authorize(found.Exchange.Municipality)
}

// resolve is the only change of status by staff. Its condition is evaluated
// after the lock, so of two concurrent actions exactly one passes.
func (a staffAction) resolve(ctx context.Context, status string, rejectionReason *string) error {
	rowCount, err := a.tx.ResolveExchange(ctx, db.ResolveExchangeParams{
		ID: a.exchange.ID, Status: status, RejectionReason: rejectionReason, Now: a.now,
	})
	if err != nil {
		return fmt.Errorf("set status of exchange %s to %s: %w", a.exchange.ID, status, err)
	}
	if rowCount == 0 {
		return ErrAlreadyResolved
	}
	return nil
}

// publish writes the audit entry and tells the resident's phone.
func (a staffAction) publish(ctx context.Context, auditAction string, messageType notify.Type) error {
	if err := audit.Record(ctx, a.tx, a.actor, a.now, newAuditEntry(auditAction, a.exchange, a.option)); err != nil {
		return err
	}
	return notify.Publish(ctx, a.tx, notify.Message{Type: messageType, ProfileID: a.account.Profile.ID, ID: a.exchange.ID})
}

func newAuditEntry(action string, exchange db.Exchange, option db.RewardOption) audit.Entry {
	return audit.Entry{
		Action: action, Municipality: exchange.Municipality, TargetID: exchange.ID.String(), ProfileID: exchange.ProfileID,
		Detail: fmt.Sprintf("%s × %d", option.Name.In("ja"), exchange.Units),
	}
}
