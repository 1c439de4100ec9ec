package ledger

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
)

// Batch is many locked accounts, for the set-based step award.
type Batch struct {
	municipalityByProfile map[uuid.UUID]string
	tx                    postgres.Tx
	now                   time.Time
}

// LockBatch locks the profiles among profileIDs that are not suspended.
func LockBatch(ctx context.Context, tx postgres.Tx, profileIDs []uuid.UUID, now time.Time) (Batch, error) {
	profiles, err := tx.LockEarningProfiles(ctx, profileIDs)
	if err != nil {
		return Batch{}, fmt.Errorf("lock %d profiles: %w", len(profileIDs), err)
	}
	batch := Batch{municipalityByProfile: make(map[uuid.UUID]string, len(profiles)), tx: tx, now: now}
	for _, profile := range profiles {
		batch.municipalityByProfile[profile.ID] = profile.Municipality
	}
	return batch, nil
}

// ProfileIDs returns the locked profiles.
func (b Batch) ProfileIDs() []uuid.UUID {
	return slices.Collect(maps.Keys(b.municipalityByProfile))
}

// AppendStepPoints writes one confirmed entry per award, in the fiscal year of the date walked.
func (b Batch) AppendStepPoints(ctx context.Context, date time.Time, awards []db.MarkStepPointsAwardedRow) error {
	params := db.CreateStepEntriesParams{Now: b.now, OccurredOn: date, FiscalYear: calendar.FiscalYear(date)}
	for _, award := range awards {
		params.Ids = append(params.Ids, postgres.NewID())
		params.ProfileIds = append(params.ProfileIds, award.ProfileID)
		params.Amounts = append(params.Amounts, award.Amount)
		params.Municipalities = append(params.Municipalities, b.municipalityByProfile[award.ProfileID])
	}
	if err := b.tx.CreateStepEntries(ctx, params); err != nil {
		return fmt.Errorf("create %d step entries: %w", len(awards), err)
	}
	return nil
}
