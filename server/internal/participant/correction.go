package participant

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/idempotency"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/notify"
	"sanpoint.app/server/internal/problem"
)

// The limits of one correction.
const (
	MaxCorrectionPoints = 10_000
	MaxReasonLength     = 200
)

// Correction is a manual change to the current fiscal year's balance.
type Correction struct {
	// Amount is negative for a deduction.
	Amount int
	// Reason is shown in the resident's history.
	Reason string
	// IdempotencyKey identifies the form, so that sending it twice corrects once.
	IdempotencyKey uuid.UUID
}

// Correct appends a correction entry. It works on a suspended account too, so
// that the points of a lost phone can be moved.
func (s *Service) Correct(ctx context.Context, actor audit.Actor, profileID uuid.UUID, correction Correction) error {
	return s.runStaffAction(ctx, actor, profileID, func(action staffAction) error {
		var invalid problem.FieldErrors
		if correction.Amount == 0 || correction.Amount > MaxCorrectionPoints || correction.Amount < -MaxCorrectionPoints {
			invalid.Add("amount", problem.OutOfRange, "amount must be 1 to %d points in either direction", MaxCorrectionPoints)
		}
		reason := invalid.RequireText("reason", correction.Reason, MaxReasonLength)
		if err := invalid.Err(); err != nil {
			return err
		}
		request := idempotency.Request{
			ProfileID: profileID, Key: correction.IdempotencyKey, Fingerprint: fmt.Sprintf("correction %d %s", correction.Amount, reason),
		}
		_, err := idempotency.Run(ctx, action.tx, request, func() (uuid.UUID, error) {
			entryID, err := action.account.Append(ctx, ledger.Entry{Kind: ledger.KindCorrection, Amount: correction.Amount, Note: reason})
			if err != nil {
				return uuid.Nil, err
			}
			return entryID, action.publish(ctx, "participant.correct", fmt.Sprintf("%+d", correction.Amount), notify.PointsChanged)
		})
		return err
	})
}
