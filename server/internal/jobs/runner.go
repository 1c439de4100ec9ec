package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
)

const (
	workerCount = 4
	jobTimeout  = 15 * time.Minute
)

// Runner schedules and executes jobs.
type Runner struct {
	Jobs     []Job
	RedisURL string
	// Queue keeps apart the deployments that share one Redis database.
	Queue    string
	Location *time.Location
	Logger   *slog.Logger
}

// Run works until ctx is cancelled. While Redis is down, jobs pause.
func (r Runner) Run(ctx context.Context) error {
	redis, err := asynq.ParseRedisURI(r.RedisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	logger := asynqLogger{r.Logger}
	scheduler := asynq.NewScheduler(redis, &asynq.SchedulerOpts{Location: r.Location, Logger: logger, LogLevel: asynq.WarnLevel})
	handlers := asynq.NewServeMux()
	for _, job := range r.Jobs {
		handlers.HandleFunc(job.Name, func(ctx context.Context, _ *asynq.Task) error {
			r.execute(ctx, job)
			return nil
		})
		// Unique drops a run while the previous one is queued or active, for up to 2 minutes.
		_, err := scheduler.Register(job.Schedule, asynq.NewTask(job.Name, nil),
			asynq.Queue(r.Queue), asynq.MaxRetry(0), asynq.Timeout(jobTimeout), asynq.Unique(2*time.Minute))
		if err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}

	worker := asynq.NewServer(redis, asynq.Config{
		Concurrency: workerCount, Queues: map[string]int{r.Queue: 1}, Logger: logger, LogLevel: asynq.WarnLevel,
	})
	if err := worker.Start(handlers); err != nil {
		return fmt.Errorf("start job worker: %w", err)
	}
	defer worker.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	<-ctx.Done()
	return nil
}

// execute only logs a failure: the next scheduled run is the retry.
func (r Runner) execute(ctx context.Context, job Job) {
	if err := job.Run(ctx); err != nil {
		r.Logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
	}
}
