package ranking

import (
	"cmp"
	"context"
	"fmt"
	"hash/crc32"
	"slices"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
)

// bucketCount keeps a bucket within one 8 kB page up to about 2,000,000 residents.
const bucketCount = 8192

func computeBucket(profileID uuid.UUID) int {
	return int(crc32.ChecksumIEEE(profileID[:]) % bucketCount)
}

// splitIntoBuckets sorts walkers by bucket, and returns the part of walkers that each bucket has.
func splitIntoBuckets(walkers []walker) [][]walker {
	slices.SortFunc(walkers, func(a, b walker) int { return cmp.Compare(a.bucket, b.bucket) })
	buckets := make([][]walker, bucketCount)
	for index, next := range walkers {
		startIndex := index - len(buckets[next.bucket])
		buckets[next.bucket] = walkers[startIndex : index+1]
	}
	return buckets
}

func buildTotals(buckets [][]walker) []db.CreateRankingTotalsParams {
	rows := make([]db.CreateRankingTotalsParams, len(buckets))
	for index, bucket := range buckets {
		row := &rows[index]
		for _, next := range bucket {
			row.Bucket = int(next.bucket)
			row.ProfileIds = append(row.ProfileIds, next.profileID)
			today, week, month := next.steps[0], next.steps[1], next.steps[2]
			row.TodaySteps = append(row.TodaySteps, int(today))
			row.WeekSteps = append(row.WeekSteps, int(week))
			row.MonthSteps = append(row.MonthSteps, int(month))
		}
	}
	return slices.DeleteFunc(rows, func(row db.CreateRankingTotalsParams) bool { return len(row.ProfileIds) == 0 })
}

// RemoveResident erases the ID of an account that tx deletes from the snapshot.
// It does not wait for a rebuild that is replacing the snapshot. A rebuild that is
// already running can store the ID once more, but no read finds its profile.
func RemoveResident(ctx context.Context, tx postgres.Tx, profileID uuid.UUID) error {
	isLocked, err := tx.TryShareRankingSnapshot(ctx)
	if err != nil {
		return fmt.Errorf("lock ranking snapshot: %w", err)
	}
	if !isLocked {
		return nil
	}
	if err := tx.ClearRankingTotal(ctx, db.ClearRankingTotalParams{Bucket: computeBucket(profileID), ProfileID: profileID}); err != nil {
		return fmt.Errorf("clear ranking total: %w", err)
	}
	if err := tx.ClearRankingLeader(ctx, profileID); err != nil {
		return fmt.Errorf("clear ranking leader: %w", err)
	}
	return nil
}
