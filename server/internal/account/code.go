package account

import (
	"context"
	"fmt"
	"time"

	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/typedcode"
)

// The values of account_codes.kind.
const (
	kindTransfer = "transfer"
	kindRecovery = "recovery"
)

const (
	transferCodeLength   = 8
	transferCodeLifetime = 24 * time.Hour
	// A recovery code never expires, so it has 70 bits.
	recoveryCodeLength = 16
)

// TransferCode moves an account to the phone on which it is entered.
type TransferCode struct {
	Code      string
	ExpiresAt time.Time
}

// IssueTransferCode returns a new transfer code and cancels the previous one.
func (s *Service) IssueTransferCode(ctx context.Context, resident db.Profile) (TransferCode, error) {
	issued := TransferCode{Code: typedcode.Generate(transferCodeLength), ExpiresAt: s.clock.Now().Add(transferCodeLifetime)}
	return issued, s.replaceCode(ctx, resident, kindTransfer, issued.Code, &issued.ExpiresAt)
}

// IssueRecoveryCode returns a new recovery code and cancels the previous one.
func (s *Service) IssueRecoveryCode(ctx context.Context, resident db.Profile) (string, error) {
	code := typedcode.Generate(recoveryCodeLength)
	return code, s.replaceCode(ctx, resident, kindRecovery, code, nil)
}

func (s *Service) replaceCode(ctx context.Context, resident db.Profile, kind, code string, expiresAt *time.Time) error {
	return s.inSessionTx(ctx, resident, func(tx postgres.Tx, _ ledger.Account) error {
		err := tx.ReplaceAccountCode(ctx, db.ReplaceAccountCodeParams{
			ProfileID: resident.ID, Kind: kind, CodeHash: s.hashCode(code), ExpiresAt: expiresAt,
		})
		if err != nil {
			return fmt.Errorf("store %s code: %w", kind, err)
		}
		return nil
	})
}

func (s *Service) hashCode(code string) []byte {
	return s.hashKey.Hash("account-code", typedcode.Normalize(code))
}
