package ranking

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
)

// rowsPerPause is about 10 ms of work.
const rowsPerPause = 20_000

// sumSteps gives each walker their steps in every period, and drops the walkers who have none.
// It sums here, because an aggregate query cannot pause for requests.
func (p *population) sumSteps(ctx context.Context, tx postgres.Tx, pacer *postgres.Pacer, now time.Time) error {
	buckets := splitIntoBuckets(p.walkers)
	rowCount := 0
	for date := calendar.Date(now); ; date = date.AddDate(0, 0, -1) {
		periodIndexes := listPeriodIndexes(date, now)
		if len(periodIndexes) == 0 {
			break
		}
		err := tx.ForEachStepCount(ctx, date, func(profileID uuid.UUID, steps int32) error {
			addSteps(buckets[computeBucket(profileID)], profileID, periodIndexes, steps)
			if rowCount++; rowCount%rowsPerPause == 0 {
				return pacer.Pause(ctx)
			}
			return nil
		})
		if err != nil {
			return fmt.Errorf("sum steps of %s: %w", date.Format(time.DateOnly), err)
		}
	}
	p.walkers = slices.DeleteFunc(p.walkers, func(w walker) bool { return w.steps == [3]int32{} })
	return nil
}

// listPeriodIndexes returns the indexes in periods of the current periods that have started by date.
func listPeriodIndexes(date, now time.Time) []int {
	var indexes []int
	for index, period := range periods {
		if !date.Before(calendar.Date(period.getStart(now))) {
			indexes = append(indexes, index)
		}
	}
	return indexes
}

// addSteps ignores a profile that is not in bucket: it is suspended, or has just registered.
func addSteps(bucket []walker, profileID uuid.UUID, periodIndexes []int, steps int32) {
	for index := range bucket {
		if bucket[index].profileID == profileID {
			for _, periodIndex := range periodIndexes {
				bucket[index].steps[periodIndex] += steps
			}
			return
		}
	}
}
