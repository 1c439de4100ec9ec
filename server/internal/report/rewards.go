package report

import (
	"context"
	"fmt"

	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/postgres/db"
)

// Reward is the exchanges and codes of one reward option. Each event counts in
// the period in which it happened, so an ended period never changes.
type Reward struct {
	Option    db.RewardOption
	Exchanges ExchangeFigures
	Codes     CodeFigures
}

// ExchangeFigures counts exchanges, except for FulfilledPoints.
type ExchangeFigures struct {
	OpenAtStart, Requested, Fulfilled, Rejected, Cancelled int64
	FulfilledPoints                                        int64
}

// GetOpenAtEnd returns the exchanges that still waited at the end of the period.
func (f ExchangeFigures) GetOpenAtEnd() int64 {
	return f.OpenAtStart + f.Requested - f.Fulfilled - f.Rejected - f.Cancelled
}

// CodeFigures counts gift codes and voucher serial numbers.
type CodeFigures struct {
	StockAtStart, Imported, Typed, Issued, Withdrawn int64
	// Replaced is the issued codes that were withdrawn as faulty.
	Replaced       int64
	FulfilledUnits int64
}

// GetStockAtEnd includes expired codes that staff have not withdrawn.
func (f CodeFigures) GetStockAtEnd() int64 {
	return f.StockAtStart + f.Imported + f.Typed - f.Issued - f.Withdrawn
}

// GetDiscrepancy is zero when every fulfilled unit has exactly one valid code.
func (f CodeFigures) GetDiscrepancy() int64 {
	return f.Issued - f.Replaced - f.FulfilledUnits
}

func (s *Service) listRewards(ctx context.Context, municipality string, period Period) ([]Reward, error) {
	options, err := s.database.ListRewardOptions(ctx, municipality)
	if err != nil {
		return nil, fmt.Errorf("list reward options: %w", err)
	}
	events, err := s.database.ListRewardEvents(ctx, db.ListRewardEventsParams{FirstMonth: period.FirstMonth, LastMonth: period.LastMonth})
	if err != nil {
		return nil, fmt.Errorf("list reward events: %w", err)
	}
	rewards := make([]Reward, len(options))
	for index, option := range options {
		earlier := sumEvents(option, events, true)
		rewards[index] = sumEvents(option, events, false)
		rewards[index].Exchanges.OpenAtStart = earlier.Exchanges.GetOpenAtEnd()
		rewards[index].Codes.StockAtStart = earlier.Codes.GetStockAtEnd()
	}
	return rewards, nil
}

func sumEvents(option db.RewardOption, events []db.ListRewardEventsRow, isEarlier bool) Reward {
	byName := map[string]db.ListRewardEventsRow{}
	for _, event := range events {
		if event.OptionID == option.ID && event.IsEarlier == isEarlier {
			byName[event.Event] = event
		}
	}
	fulfilled := byName[exchange.StatusFulfilled]
	return Reward{
		Option: option,
		Exchanges: ExchangeFigures{
			Requested: byName[exchange.StatusRequested].ItemCount, Fulfilled: fulfilled.ItemCount, FulfilledPoints: fulfilled.Points,
			Rejected: byName[exchange.StatusRejected].ItemCount, Cancelled: byName[exchange.StatusCancelled].ItemCount,
		},
		Codes: CodeFigures{
			Imported: byName["imported"].Units, Typed: byName["typed"].Units, Issued: byName["issued"].Units,
			Withdrawn: byName["withdrawn"].Units, Replaced: byName["replaced"].Units, FulfilledUnits: fulfilled.Units,
		},
	}
}
