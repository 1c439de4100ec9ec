// Package jobs runs the recurring work on asynq. Every replica's scheduler
// enqueues and a missed run is not replayed, so each job runs often, derives its
// work from PostgreSQL, and is safe to run twice at once.
package jobs

import (
	"context"

	"sanpoint.app/server/internal/services"
)

// Job is one piece of recurring work.
type Job struct {
	Name string
	// Schedule is a cron expression in the program time zone.
	Schedule string
	Run      func(ctx context.Context) error
}

// List returns every job.
func List(services *services.Services) []Job {
	return []Job{
		{Name: "award-step-points", Schedule: "* * * * *", Run: services.Activity.AwardStepPoints},
		{Name: "publish-due-notices", Schedule: "* * * * *", Run: services.Notice.PublishDue},
		{Name: "rebuild-ranking", Schedule: "*/15 * * * *", Run: services.Ranking.Rebuild},
		{Name: "refresh-reports", Schedule: "7 * * * *", Run: services.Report.Refresh},
		{Name: "send-staff-links", Schedule: "@every 10s", Run: services.Staff.SendLinks},
		{Name: "send-staff-digests", Schedule: "*/10 * * * *", Run: services.Staff.SendDigests},
		{Name: "delete-expired-staff-sessions", Schedule: "35 * * * *", Run: services.Staff.DeleteExpired},
		{Name: "delete-expired-rate-limits", Schedule: "40 * * * *", Run: services.Limiter.DeleteExpired},
	}
}
