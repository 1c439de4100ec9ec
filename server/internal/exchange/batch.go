package exchange

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// Import adds all codes of a previewed batch to the stock, or none, and returns their number.
func (s *Service) Import(ctx context.Context, actor audit.Actor, token string) (int, error) {
	batch, err := s.decodeBatch(token)
	if err != nil {
		return 0, err
	}
	if err := actor.Authorize(batch.Option.Municipality); err != nil {
		return 0, err
	}
	err = s.database.InTx(ctx, func(tx postgres.Tx) error { return s.storeBatch(ctx, tx, actor, batch) })
	if postgres.IsUniqueViolation(err) {
		// A code became known after the preview. Name its row.
		return 0, cmp.Or(s.requireUnknownCodes(ctx, batch.Codes), err)
	}
	return len(batch.Codes), err
}

func (s *Service) storeBatch(ctx context.Context, tx postgres.Tx, actor audit.Actor, batch Batch) error {
	batchID, now := postgres.NewID(), s.clock.Now()
	err := tx.CreateGiftCodeBatch(ctx, db.CreateGiftCodeBatchParams{
		ID: batchID, OptionID: batch.Option.ID, Name: batch.Name, CodeCount: len(batch.Codes), Now: now,
	})
	if err != nil {
		return fmt.Errorf("create batch: %w", err)
	}
	rows := make([]db.CreateStockCodesParams, len(batch.Codes))
	for index, code := range batch.Codes {
		rows[index] = db.CreateStockCodesParams{ID: postgres.NewID(), OptionID: batch.Option.ID, BatchID: &batchID, ExpiresOn: code.ExpiresOn}
		rows[index].Ciphertext, rows[index].CodeHash = s.encryptCode(code.Value)
	}
	if _, err := tx.CreateStockCodes(ctx, rows); err != nil {
		return fmt.Errorf("store %d codes: %w", len(rows), err)
	}
	return audit.Record(ctx, tx, actor, now, audit.Entry{
		Action: "gift_code.import", Municipality: batch.Option.Municipality, TargetID: batchID.String(),
		Detail: fmt.Sprintf("%s × %d", batch.Name, len(rows)),
	})
}

// ListBatches returns a page of the batches of municipality, newest first.
func (s *Service) ListBatches(ctx context.Context, municipality string, limit, offset int) ([]db.ListGiftCodeBatchesRow, error) {
	batches, err := s.database.ListGiftCodeBatches(ctx, db.ListGiftCodeBatchesParams{
		Municipality: municipality, MinExpiresOn: computeMinExpiry(s.clock.Now()), RowCount: limit, RowOffset: offset,
	})
	if err != nil {
		return nil, fmt.Errorf("list batches: %w", err)
	}
	return batches, nil
}

// WithdrawBatch permanently takes a batch's unissued codes out of stock.
func (s *Service) WithdrawBatch(ctx context.Context, actor audit.Actor, batchID uuid.UUID) error {
	now := s.clock.Now()
	return s.database.InTx(ctx, func(tx postgres.Tx) error {
		batch, err := tx.GetGiftCodeBatch(ctx, batchID)
		if postgres.IsNoRows(err) {
			return problem.New(problem.NotFound, "batch %s does not exist", batchID)
		}
		if err != nil {
			return fmt.Errorf("get batch %s: %w", batchID, err)
		}
		if err := actor.Authorize(batch.Municipality); err != nil {
			return err
		}
		codeCount, err := tx.WithdrawBatchStock(ctx, db.WithdrawBatchStockParams{BatchID: batchID, Now: now})
		if err != nil {
			return fmt.Errorf("withdraw batch %s: %w", batchID, err)
		}
		return audit.Record(ctx, tx, actor, now, audit.Entry{
			Action: "gift_code.withdraw", Municipality: batch.Municipality, TargetID: batchID.String(),
			Detail: fmt.Sprintf("%s × %d", batch.Name, codeCount),
		})
	})
}
