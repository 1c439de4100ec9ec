package exchange

import (
	"context"
	"fmt"

	"sanpoint.app/server/internal/postgres/db"
)

const reencryptBatchSize = 1000

// Reencrypt moves every code to the first encryption key and returns how many
// it changed. It is safe while the server runs, and resumes after an interruption.
func (s *Service) Reencrypt(ctx context.Context) (codeCount int, err error) {
	params := db.ListCodesOfOtherKeysParams{KeyID: s.keyring.CurrentKeyID(), RowCount: reencryptBatchSize}
	for {
		rows, err := s.database.ListCodesOfOtherKeys(ctx, params)
		if err != nil {
			return codeCount, fmt.Errorf("list codes of older keys: %w", err)
		}
		if len(rows) == 0 {
			return codeCount, nil
		}
		for _, row := range rows {
			value, err := s.keyring.Decrypt(row.Ciphertext, row.CodeHash)
			if err != nil {
				return codeCount, fmt.Errorf("gift code %s: %w", row.ID, err)
			}
			err = s.database.UpdateCodeCiphertext(ctx, db.UpdateCodeCiphertextParams{ID: row.ID, Ciphertext: s.keyring.Encrypt(value, row.CodeHash)})
			if err != nil {
				return codeCount, fmt.Errorf("update gift code %s: %w", row.ID, err)
			}
			codeCount++
			params.AfterID = row.ID
		}
	}
}
