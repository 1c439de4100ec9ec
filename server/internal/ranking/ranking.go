// Package ranking ranks residents by steps. A job builds a snapshot, and a read
// is a fixed number of index lookups in it, whatever the number of residents.
package ranking

import (
	"context"
	"fmt"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
)

// Service builds and reads the ranking.
type Service struct {
	database *postgres.Database
	clock    calendar.Clock
}

// NewService returns a Service.
func NewService(database *postgres.Database, clock calendar.Clock) *Service {
	return &Service{database: database, clock: clock}
}

// CountWalkers returns how many residents of municipality have steps in the current period's snapshot.
func (s *Service) CountWalkers(ctx context.Context, municipality string, period Period) (int, error) {
	walkerCount, err := s.database.CountRankedResidents(ctx, db.CountRankedResidentsParams{
		Period:          string(period),
		GroupKey:        attributes{municipality: municipality}.getGroupKey(Municipality),
		PeriodStartedAt: period.getStart(s.clock.Now()),
	})
	if err != nil {
		return 0, fmt.Errorf("count ranked residents of municipality %s: %w", municipality, err)
	}
	return walkerCount, nil
}
