package seed

import (
	"context"
	"time"

	"sanpoint.app/server/internal/activity"
	"sanpoint.app/server/internal/calendar"
)

const daysPerUpload = 15

// loadActivity replays the history in uploads, each followed by the step award.
func (d *demo) loadActivity(ctx context.Context) error {
	for daysAgo := historyDays; daysAgo >= 0; daysAgo -= daysPerUpload {
		uploadTime := d.now.AddDate(0, 0, -daysAgo)
		d.clock.Set(uploadTime)
		for index, resident := range d.residents {
			if resident.CreatedAt.After(uploadTime) {
				continue
			}
			typicalSteps := 3000 + (index*2377+4400)%7500
			if _, err := d.services.Activity.Upload(ctx, resident, d.generateDays(calendar.Date(uploadTime), typicalSteps)); err != nil {
				return err
			}
		}
		if err := d.services.Activity.AwardStepPoints(ctx); err != nil {
			return err
		}
	}
	return nil
}

func (d *demo) generateDays(lastDate time.Time, typicalSteps int) []activity.StepCount {
	days := make([]activity.StepCount, daysPerUpload)
	for offset := range days {
		steps := max(int(float64(typicalSteps)*(1+0.3*d.random.NormFloat64())), 200)
		days[offset] = activity.StepCount{Date: lastDate.AddDate(0, 0, -offset), Steps: steps, Source: "health"}
	}
	return days
}
