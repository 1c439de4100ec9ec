package exchange

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/postgres/db"
)

const historyPageSize = 30

// HistoryPage is a part of one resident's exchanges, newest first.
type HistoryPage struct {
	Exchanges []Exchange
	// NextBeforeID is nil on the last page.
	NextBeforeID *uuid.UUID
}

// ListHistory returns the page that follows the exchange beforeID, or the first page when it is nil.
func (s *Service) ListHistory(ctx context.Context, profileID uuid.UUID, beforeID *uuid.UUID) (HistoryPage, error) {
	rows, err := s.database.ListProfileExchanges(ctx, db.ListProfileExchangesParams{
		ProfileID: profileID, BeforeID: beforeID, RowCount: historyPageSize + 1,
	})
	if err != nil {
		return HistoryPage{}, fmt.Errorf("list exchanges: %w", err)
	}
	var page HistoryPage
	if len(rows) > historyPageSize {
		rows = rows[:historyPageSize]
		page.NextBeforeID = &rows[historyPageSize-1].Exchange.ID
	}
	for _, row := range rows {
		page.Exchanges = append(page.Exchanges, Exchange(row))
	}
	return page, nil
}

// GetOwn returns one of the resident's exchanges with its codes.
func (s *Service) GetOwn(ctx context.Context, profileID, exchangeID uuid.UUID) (Exchange, []IssuedCode, error) {
	found, err := getExchange(ctx, s.database.Queries, exchangeID)
	if err != nil {
		return Exchange{}, nil, err
	}
	if owner := found.Exchange.ProfileID; owner == nil || *owner != profileID {
		return Exchange{}, nil, newNotFound(exchangeID)
	}
	if found.Exchange.Status != StatusFulfilled {
		return found, nil, nil
	}
	codes, err := s.listIssuedCodes(ctx, s.database.Queries, exchangeID)
	return found, codes, err
}
