package exchange

import (
	"context"
	"fmt"
	"regexp"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/typedcode"
)

// MaxCodeLength leaves room for a gift that is delivered as a URL.
const MaxCodeLength = 200

// codePattern starts with a letter or digit, which rules out a spreadsheet's formulas and text markers.
var codePattern = regexp.MustCompile(`^[A-Za-z0-9][A-Za-z0-9 _./:?=&%#+~-]*$`)

// Code is a gift code, or the serial number of a paper voucher.
type Code struct {
	Value     string
	ExpiresOn *time.Time
}

// IssuedCode is a code that belongs to an exchange.
type IssuedCode struct {
	Code
	ID uuid.UUID
}

func isValidCode(value string) bool {
	return len(value) <= MaxCodeLength && codePattern.MatchString(value)
}

func (c Code) expiresBefore(date time.Time) bool {
	return c.ExpiresOn != nil && c.ExpiresOn.Before(date)
}

// hashCode ignores case, spaces and hyphens, so that another spelling of a known code is a duplicate.
func (s *Service) hashCode(value string) []byte {
	return s.hashKey.Hash("gift-code", typedcode.Normalize(value))
}

// encryptCode binds the ciphertext to the hash, so that it cannot be moved to another row.
func (s *Service) encryptCode(value string) (ciphertext, hash []byte) {
	hash = s.hashCode(value)
	return s.keyring.Encrypt([]byte(value), hash), hash
}

func (s *Service) listIssuedCodes(ctx context.Context, queries *db.Queries, exchangeID uuid.UUID) ([]IssuedCode, error) {
	rows, err := queries.ListIssuedCodes(ctx, exchangeID)
	if err != nil {
		return nil, fmt.Errorf("list codes of exchange %s: %w", exchangeID, err)
	}
	codes := make([]IssuedCode, len(rows))
	for index, row := range rows {
		value, err := s.keyring.Decrypt(row.Ciphertext, row.CodeHash)
		if err != nil {
			return nil, fmt.Errorf("gift code %s: %w", row.ID, err)
		}
		codes[index] = IssuedCode{ID: row.ID, Code: Code{Value: string(value), ExpiresOn: row.ExpiresOn}}
	}
	return codes, nil
}
