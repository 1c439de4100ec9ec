package exchange

import (
	"context"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/notify"
	"sanpoint.app/server/internal/problem"
)

// MaxReasonLength is the limit of a rejection's reason, in characters.
const MaxReasonLength = 300

// Rejection is the input of Reject.
type Rejection struct {
	// Reason is shown to the resident.
	Reason string
	// AcceptsExpiredRefund confirms that staff saw the warning about an ended fiscal year.
	AcceptsExpiredRefund bool
}

// Reject returns the exchange's points to the fiscal year in which they were spent.
func (s *Service) Reject(ctx context.Context, actor audit.Actor, exchangeID uuid.UUID, rejection Rejection) error {
	return s.runStaffActions(ctx, actor, []uuid.UUID{exchangeID}, func(action staffAction) error {
		var invalid problem.FieldErrors
		reason := invalid.RequireText("reason", rejection.Reason, MaxReasonLength)
		if err := invalid.Err(); err != nil {
			return err
		}
		if err := action.resolve(ctx, StatusRejected, &reason); err != nil {
			return err
		}
		if action.exchange.FiscalYear < calendar.FiscalYear(action.now) && !rejection.AcceptsExpiredRefund {
			return ErrRefundExpired
		}
		if err := refundExchange(ctx, action.account, action.exchange); err != nil {
			return err
		}
		return action.publish(ctx, "exchange.reject", notify.ExchangeRejected)
	})
}
