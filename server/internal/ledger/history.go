package ledger

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres/db"
)

// A page ends on a date boundary, so the step entries of a date are never split.
const datesPerPage = 30

// HistoryLine is one entry, or all step entries of one date.
type HistoryLine struct {
	db.ListPointHistoryEntriesRow
	Expired bool
}

// HistoryPage is a part of one fiscal year's history, newest first.
type HistoryPage struct {
	Lines []HistoryLine
	// NextBefore is nil on the last page.
	NextBefore *time.Time
}

// ListHistory returns the page of fiscalYear that precedes the date before, or
// the first page when before is nil.
func (s *Service) ListHistory(ctx context.Context, profileID uuid.UUID, fiscalYear int, before *time.Time) (HistoryPage, error) {
	if before == nil {
		before = new(time.Date(9999, time.December, 31, 0, 0, 0, 0, time.UTC))
	}
	dates, err := s.database.ListPointHistoryDates(ctx, db.ListPointHistoryDatesParams{
		ProfileID: profileID, FiscalYear: fiscalYear, Before: *before, DateCount: datesPerPage + 1,
	})
	if err != nil {
		return HistoryPage{}, fmt.Errorf("list history dates: %w", err)
	}
	var page HistoryPage
	if len(dates) == 0 {
		return page, nil
	}
	if len(dates) > datesPerPage {
		dates = dates[:datesPerPage]
		page.NextBefore = &dates[datesPerPage-1]
	}

	entries, err := s.database.ListPointHistoryEntries(ctx, db.ListPointHistoryEntriesParams{
		ProfileID: profileID, FiscalYear: fiscalYear, FromDate: dates[len(dates)-1], ToDate: dates[0],
	})
	if err != nil {
		return HistoryPage{}, fmt.Errorf("list history entries: %w", err)
	}
	page.Lines = mergeStepEntries(entries, fiscalYear < calendar.FiscalYear(s.clock.Now()))
	return page, nil
}

func mergeStepEntries(entries []db.ListPointHistoryEntriesRow, isEarlierYear bool) []HistoryLine {
	lines := make([]HistoryLine, 0, len(entries))
	stepLineIndexByDate := map[time.Time]int{}
	for _, entry := range entries {
		if entry.Kind == KindSteps {
			if index, found := stepLineIndexByDate[entry.OccurredOn]; found {
				lines[index].Amount += entry.Amount
				continue
			}
			stepLineIndexByDate[entry.OccurredOn] = len(lines)
		}
		expired := isEarlierYear && entry.Status == StatusConfirmed && entry.Amount > 0
		lines = append(lines, HistoryLine{ListPointHistoryEntriesRow: entry, Expired: expired})
	}
	return lines
}
