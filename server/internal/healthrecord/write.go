package healthrecord

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/profile"
	"sanpoint.app/server/internal/ratelimit"
)

// maxRecordsPerDate bounds the size of a List result.
const maxRecordsPerDate = 20

// deletionRule bounds the tombstones that one account can create. The app retries a refused deletion later.
var deletionRule = ratelimit.Rule{Name: "health record deletion", MaxAttempts: 300, Window: time.Hour}

// Save stores record, unless it was deleted or a revision at least as high is
// stored. An unknown ID is created at any revision, so an edit may overtake its creation.
func (s *Service) Save(ctx context.Context, profileID uuid.UUID, record Record) error {
	if err := record.validate(calendar.Date(s.clock.Now())); err != nil {
		return err
	}
	return s.changeRecords(ctx, profileID, func(tx postgres.Tx, heightCm float64) error {
		state, err := tx.GetHealthRecordWriteState(ctx, db.GetHealthRecordWriteStateParams{
			ProfileID: profileID, ID: record.ID, Revision: record.Revision, Date: record.Date,
		})
		if err != nil || state.IsSuperseded {
			return err
		}
		if state.SameDateCount >= maxRecordsPerDate {
			return problem.InvalidField("date", problem.TooLong, "a date can have at most %d records", maxRecordsPerDate)
		}
		return tx.UpsertHealthRecord(ctx, db.UpsertHealthRecordParams{
			ProfileID: profileID, ID: record.ID, Revision: record.Revision, Date: record.Date,
			WeightKg: record.WeightKg, BodyFatPct: record.BodyFatPct, MuscleKg: record.MuscleKg, Bmi: record.computeBMI(heightCm),
			Systolic: record.Systolic, Diastolic: record.Diastolic, Pulse: record.Pulse,
		})
	})
}

// Delete removes the record for good. An unknown ID also gets a tombstone,
// because its creation may still be in transit.
func (s *Service) Delete(ctx context.Context, profileID, recordID uuid.UUID) error {
	if err := s.limiter.Consume(ctx, deletionRule, profileID.String()); err != nil {
		return err
	}
	return s.changeRecords(ctx, profileID, func(tx postgres.Tx, _ float64) error {
		return tx.DeleteHealthRecord(ctx, db.DeleteHealthRecordParams{ProfileID: profileID, ID: recordID})
	})
}

// changeRecords calls change under the profile's row lock, then updates the profile's latest weight.
func (s *Service) changeRecords(ctx context.Context, profileID uuid.UUID, change func(tx postgres.Tx, heightCm float64) error) error {
	return s.database.InTx(ctx, func(tx postgres.Tx) error {
		resident, err := profile.Lock(ctx, tx, profileID)
		if err != nil {
			return err
		}
		if err := change(tx, resident.HeightCm); err != nil {
			return fmt.Errorf("change health record: %w", err)
		}
		if err := tx.RefreshLatestWeight(ctx, profileID); err != nil {
			return fmt.Errorf("refresh latest weight: %w", err)
		}
		return nil
	})
}
