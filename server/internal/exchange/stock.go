package exchange

import (
	"context"
	"fmt"
	"slices"
	"time"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/program"
)

const (
	// LowStockThreshold is the fewest codes that should remain after every waiting exchange is fulfilled.
	LowStockThreshold = 20
	// MinValidityDays is the least time that a resident gets to use a code.
	MinValidityDays = 7
)

// Stock is the supply of and the demand for one reward option.
type Stock struct {
	db.ListStockRow
}

// IsLow reports whether staff should import more codes. Paper vouchers whose
// serial numbers have only ever been typed have no stock to run out of.
func (s Stock) IsLow() bool {
	usesStock := s.HasBatch || s.RewardOption.Kind == program.KindGiftCode
	if !s.RewardOption.Active {
		return usesStock && s.AvailableCount < s.WaitingUnits
	}
	return usesStock && s.AvailableCount-s.WaitingUnits < LowStockThreshold
}

// ListStock returns the stock of each reward option of municipality, or of both when it is "".
func (s *Service) ListStock(ctx context.Context, municipality string) ([]Stock, error) {
	rows, err := s.database.ListStock(ctx, db.ListStockParams{Municipality: municipality, MinExpiresOn: computeMinExpiry(s.clock.Now())})
	if err != nil {
		return nil, fmt.Errorf("list stock: %w", err)
	}
	stocks := make([]Stock, len(rows))
	for index, row := range rows {
		stocks[index] = Stock{row}
	}
	return stocks, nil
}

// ListLowStock returns the part of ListStock that is low.
func (s *Service) ListLowStock(ctx context.Context, municipality string) ([]Stock, error) {
	stocks, err := s.ListStock(ctx, municipality)
	return slices.DeleteFunc(stocks, func(stock Stock) bool { return !stock.IsLow() }), err
}

// computeMinExpiry returns the earliest expiry date of a code that may be issued at now.
func computeMinExpiry(now time.Time) time.Time {
	return calendar.Date(now).AddDate(0, 0, MinValidityDays)
}
