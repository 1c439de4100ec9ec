package exchange

import (
	"context"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"io"
	"time"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/csvimport"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// MaxBatchNameLength is the limit of a batch's name, in characters.
const MaxBatchNameLength = 60

// previewPurpose keeps a preview token apart from every other ciphertext.
const previewPurpose = "gift-code-preview"

// Upload is a file of codes for one reward option.
type Upload struct {
	OptionID  string
	BatchName string
	// ExpiresOn applies to the rows that have no expiry date.
	ExpiresOn *time.Time
	File      io.Reader
	Encoding  csvimport.Encoding
}

// Batch is a validated Upload.
type Batch struct {
	Option db.RewardOption
	Name   string
	Codes  []FileCode
}

// PreviewImport validates upload and stores nothing. The token is the encrypted
// batch, to pass to Import. A fault in the file is a csvimport.Errors.
func (s *Service) PreviewImport(ctx context.Context, actor audit.Actor, upload Upload) (batch Batch, token string, err error) {
	batch.Option, err = s.database.GetRewardOption(ctx, upload.OptionID)
	if postgres.IsNoRows(err) {
		return Batch{}, "", problem.InvalidField("optionId", problem.Required, "optionId must be a reward option")
	}
	if err != nil {
		return Batch{}, "", fmt.Errorf("get reward option: %w", err)
	}
	if err := actor.Authorize(batch.Option.Municipality); err != nil {
		return Batch{}, "", err
	}

	var invalid problem.FieldErrors
	batch.Name = invalid.RequireLine("batchName", upload.BatchName, MaxBatchNameLength)
	minExpiresOn := computeMinExpiry(s.clock.Now())
	if (Code{ExpiresOn: upload.ExpiresOn}).expiresBefore(minExpiresOn) {
		invalid.Add("expiresOn", ExpiryTooSoon, "expiresOn must be at least %d days ahead", MinValidityDays)
	}
	if err := invalid.Err(); err != nil {
		return Batch{}, "", err
	}

	if batch.Codes, err = readCodeFile(upload.File, upload.Encoding, upload.ExpiresOn, minExpiresOn); err != nil {
		return Batch{}, "", err
	}
	if err := s.requireUnknownCodes(ctx, batch.Codes); err != nil {
		return Batch{}, "", err
	}
	encoded, err := json.Marshal(batch)
	if err != nil {
		return Batch{}, "", fmt.Errorf("encode batch: %w", err)
	}
	return batch, base64.RawURLEncoding.EncodeToString(s.keyring.Encrypt(encoded, []byte(previewPurpose))), nil
}

func (s *Service) decodeBatch(token string) (batch Batch, err error) {
	ciphertext, err := base64.RawURLEncoding.DecodeString(token)
	if err != nil {
		return Batch{}, ErrPreviewInvalid
	}
	encoded, err := s.keyring.Decrypt(ciphertext, []byte(previewPurpose))
	if err != nil {
		return Batch{}, ErrPreviewInvalid
	}
	err = json.Unmarshal(encoded, &batch)
	return batch, err
}

func (s *Service) requireUnknownCodes(ctx context.Context, codes []FileCode) error {
	hashes := make([][]byte, len(codes))
	for index, code := range codes {
		hashes[index] = s.hashCode(code.Value)
	}
	knownIndexes, err := s.database.ListKnownCodeIndexes(ctx, hashes)
	if err != nil {
		return fmt.Errorf("look up %d code hashes: %w", len(hashes), err)
	}
	var faults csvimport.Errors
	for _, index := range knownIndexes {
		faults = append(faults, csvimport.Error{Row: codes[index].Row, Column: codeColumn, Cause: KnownCode})
	}
	return faults.Err()
}
