package seed

import (
	"context"
	"math"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/healthrecord"
)

const healthHistoryDays = 150

// loadHealthRecords gives each test login a slow weight loss, measured every one to three days.
func (d *demo) loadHealthRecords(ctx context.Context) error {
	for _, resident := range d.residents[:len(LoginNicknames)] {
		heightM := resident.HeightCm / 100
		currentWeightKg := 22.4 * heightM * heightM
		for daysAgo := healthHistoryDays; daysAgo > 0; daysAgo -= 1 + d.random.IntN(3) {
			weightKg := currentWeightKg + 0.02*float64(daysAgo)
			record := healthrecord.Record{
				ID: uuid.New(), Revision: healthrecord.FirstRevision, Date: calendar.Date(d.now).AddDate(0, 0, -daysAgo),
				WeightKg:   d.measureDecimal(weightKg, 0.25),
				BodyFatPct: d.measureDecimal(27+0.012*float64(daysAgo), 0.3),
				MuscleKg:   d.measureDecimal(0.68*currentWeightKg, 0.2),
				Systolic:   new(int(*d.measureDecimal(122, 5))),
				Diastolic:  new(int(*d.measureDecimal(78, 3))),
				Pulse:      new(int(*d.measureDecimal(64, 3))),
			}
			if err := d.services.HealthRecord.Save(ctx, resident.ID, record); err != nil {
				return err
			}
		}
	}
	return nil
}

// measureDecimal returns a normally distributed reading with one decimal.
func (d *demo) measureDecimal(mean, deviation float64) *float64 {
	return new(math.Round((mean+deviation*d.random.NormFloat64())*10) / 10)
}
