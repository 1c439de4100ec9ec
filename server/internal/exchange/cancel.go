package exchange

import (
	"context"
	"fmt"
	"time"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
)

// CancelOpen cancels and refunds every requested exchange of an account that is
// being deleted. Call it before the balance is forfeited. An exchange of an ended
// fiscal year gets no refund, which would only change that year's reported points.
func CancelOpen(ctx context.Context, tx postgres.Tx, account ledger.Account, now time.Time) error {
	cancelled, err := tx.CancelOpenExchanges(ctx, db.CancelOpenExchangesParams{ProfileID: account.Profile.ID, Now: now})
	if err != nil {
		return fmt.Errorf("cancel open exchanges: %w", err)
	}
	for _, exchange := range cancelled {
		if exchange.FiscalYear < calendar.FiscalYear(now) {
			continue
		}
		if err := refundExchange(ctx, account, exchange); err != nil {
			return err
		}
	}
	return nil
}

// refundExchange reverses the deduction in the exchange's own fiscal year and municipality.
func refundExchange(ctx context.Context, account ledger.Account, exchange db.Exchange) error {
	_, err := account.Append(ctx, ledger.Entry{
		Kind: ledger.KindExchange, Amount: exchange.Points, RefID: &exchange.ID,
		FiscalYear: exchange.FiscalYear, Municipality: exchange.Municipality,
	})
	return err
}
