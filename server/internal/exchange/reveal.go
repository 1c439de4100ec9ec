package exchange

import (
	"context"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/postgres"
)

// RevealCodes returns an exchange's codes to staff, and records that in the audit log.
func (s *Service) RevealCodes(ctx context.Context, actor audit.Actor, exchangeID uuid.UUID) (codes []IssuedCode, err error) {
	err = s.database.InTx(ctx, func(tx postgres.Tx) error {
		found, err := getAuthorized(ctx, tx.Queries, actor, exchangeID)
		if err != nil {
			return err
		}
		if codes, err = s.listIssuedCodes(ctx, tx.Queries, exchangeID); err != nil {
			return err
		}
		return audit.Record(ctx, tx, actor, s.clock.Now(), newAuditEntry("gift_code.view", found.Exchange, found.RewardOption))
	})
	return codes, err
}
