package exchange

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/csvimport"
	"sanpoint.app/server/internal/notify"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// Fulfil issues one code per unit: typedCodes, or codes from stock when typedCodes is nil.
func (s *Service) Fulfil(ctx context.Context, actor audit.Actor, exchangeID uuid.UUID, typedCodes []Code) error {
	return s.FulfilAll(ctx, actor, map[uuid.UUID][]Code{exchangeID: typedCodes})
}

// FulfilAll fulfils every exchange as Fulfil does, or none.
func (s *Service) FulfilAll(ctx context.Context, actor audit.Actor, typedCodesByExchange map[uuid.UUID][]Code) error {
	return s.runStaffActions(ctx, actor, slices.Collect(maps.Keys(typedCodesByExchange)), func(action staffAction) error {
		if err := action.resolve(ctx, StatusFulfilled, nil); err != nil {
			return err
		}
		if err := s.issueCodes(ctx, action, action.exchange.Units, typedCodesByExchange[action.exchange.ID]); err != nil {
			return err
		}
		return action.publish(ctx, "exchange.fulfil", notify.ExchangeFulfilled)
	})
}

// ReplaceCode withdraws a faulty code and issues a replacement, as Fulfil does.
func (s *Service) ReplaceCode(ctx context.Context, actor audit.Actor, exchangeID, codeID uuid.UUID, typedCodes []Code) error {
	return s.runStaffActions(ctx, actor, []uuid.UUID{exchangeID}, func(action staffAction) error {
		rowCount, err := action.tx.WithdrawIssuedCode(ctx, db.WithdrawIssuedCodeParams{ID: codeID, ExchangeID: exchangeID, Now: action.now})
		if err != nil {
			return fmt.Errorf("withdraw gift code %s: %w", codeID, err)
		}
		if rowCount == 0 {
			return ErrCodeReplaced
		}
		if err := s.issueCodes(ctx, action, 1, typedCodes); err != nil {
			return err
		}
		return action.publish(ctx, "gift_code.replace", notify.ExchangeChanged)
	})
}

func (s *Service) issueCodes(ctx context.Context, action staffAction, codeCount int, typedCodes []Code) error {
	if err := action.account.RequireActive(); err != nil {
		return err
	}
	if typedCodes == nil {
		return issueFromStock(ctx, action, codeCount)
	}
	if len(typedCodes) != codeCount {
		return problem.InvalidField("codes", CodeCountWrong, "codes must have %d items, not %d", codeCount, len(typedCodes))
	}
	for index, code := range typedCodes {
		if err := s.issueTypedCode(ctx, action, code, FormatCodeField(action.exchange.ID, index)); err != nil {
			return err
		}
	}
	return nil
}

// issueFromStock takes the codes that expire first.
func issueFromStock(ctx context.Context, action staffAction, codeCount int) error {
	rowCount, err := action.tx.IssueStockCodes(ctx, db.IssueStockCodesParams{
		ExchangeID: action.exchange.ID, OptionID: action.exchange.OptionID, CodeCount: codeCount,
		MinExpiresOn: computeMinExpiry(action.now), Now: action.now,
	})
	if err != nil {
		return fmt.Errorf("issue %d codes from stock: %w", codeCount, err)
	}
	if int(rowCount) < codeCount {
		return ErrOutOfStock
	}
	return nil
}

func (s *Service) issueTypedCode(ctx context.Context, action staffAction, code Code, field string) error {
	value, minExpiresOn := csvimport.CleanCell(code.Value), computeMinExpiry(action.now)
	switch {
	case value == "":
		return problem.InvalidField(field, problem.Required, "%s must not be empty", field)
	case csvimport.IsConvertedNumber(value):
		return problem.InvalidField(field, CodeConverted, "%s must not be a number that a spreadsheet has rewritten", field)
	case !isValidCode(value):
		return problem.InvalidField(field, CodeInvalid, "%s must be at most %d ASCII letters, digits and URL characters", field, MaxCodeLength)
	case code.expiresBefore(minExpiresOn):
		return problem.InvalidField("expiresOn", ExpiryTooSoon, "expiresOn must be at least %d days ahead", MinValidityDays)
	}
	ciphertext, hash := s.encryptCode(value)
	rowCount, err := action.tx.IssueTypedCode(ctx, db.IssueTypedCodeParams{
		ID: postgres.NewID(), OptionID: action.exchange.OptionID, ExchangeID: action.exchange.ID,
		Ciphertext: ciphertext, CodeHash: hash, ExpiresOn: code.ExpiresOn, MinExpiresOn: minExpiresOn, Now: action.now,
	})
	if err != nil {
		return fmt.Errorf("issue typed code: %w", err)
	}
	if rowCount == 0 {
		return problem.InvalidField(field, CodeKnown, "%s is already issued, withdrawn, expired or stock of another option", field)
	}
	return nil
}
