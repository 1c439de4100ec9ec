package exchange

import (
	"cmp"
	"context"
	"fmt"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/postgres/db"
)

// QueueRow is an exchange with its resident, whose fields are nil after account deletion.
type QueueRow = db.ListWaitingExchangesRow

// QueueFilter selects a page of the exchanges of one municipality.
type QueueFilter struct {
	// Municipality defaults to the actor's, which is both for an admin.
	Municipality string
	Status       string
	// OptionID is "" for every option.
	OptionID string
	// ParticipantNumber, when set, selects all of one resident's exchanges instead.
	ParticipantNumber string
	Limit, Offset     int
}

// CountWaiting returns the number of requested exchanges of municipality, or of
// both when it is "", and the time of the oldest.
func (s *Service) CountWaiting(ctx context.Context, municipality string) (db.CountWaitingExchangesRow, error) {
	waiting, err := s.database.CountWaitingExchanges(ctx, db.CountWaitingExchangesParams{Municipality: municipality, Now: s.clock.Now()})
	if err != nil {
		return waiting, fmt.Errorf("count waiting exchanges: %w", err)
	}
	return waiting, nil
}

// ListQueue returns requested exchanges oldest first, and any others newest first.
func (s *Service) ListQueue(ctx context.Context, actor audit.Actor, filter QueueFilter) ([]QueueRow, error) {
	municipality := cmp.Or(filter.Municipality, actor.Municipality)
	if err := actor.Authorize(municipality); err != nil {
		return nil, err
	}
	switch {
	case filter.ParticipantNumber != "":
		return toQueueRows(s.database.ListExchangesByParticipantNumber(ctx, db.ListExchangesByParticipantNumberParams{
			Municipality: municipality, ParticipantNumber: filter.ParticipantNumber, RowCount: filter.Limit, RowOffset: filter.Offset,
		}))
	case filter.Status == StatusRequested:
		return toQueueRows(s.database.ListWaitingExchanges(ctx, db.ListWaitingExchangesParams{
			Municipality: municipality, OptionID: filter.OptionID, RowCount: filter.Limit, RowOffset: filter.Offset,
		}))
	default:
		return toQueueRows(s.database.ListResolvedExchanges(ctx, db.ListResolvedExchangesParams{
			Municipality: municipality, Status: filter.Status, OptionID: filter.OptionID, RowCount: filter.Limit, RowOffset: filter.Offset,
		}))
	}
}

func toQueueRows[Row QueueRow | db.ListResolvedExchangesRow | db.ListExchangesByParticipantNumberRow](rows []Row, err error) ([]QueueRow, error) {
	if err != nil {
		return nil, fmt.Errorf("list exchanges: %w", err)
	}
	converted := make([]QueueRow, len(rows))
	for index, row := range rows {
		converted[index] = QueueRow(row)
	}
	return converted, nil
}
