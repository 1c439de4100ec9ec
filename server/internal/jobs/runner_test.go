package jobs_test

import (
	"context"
	"log/slog"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/dev/standin"
	"sanpoint.app/server/internal/jobs"
)

func TestRunnerExecutesScheduledJobThroughRedis(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	stopRunner := func(context.Context) error {
		cancel()
		return nil
	}
	runner := jobs.Runner{
		Jobs:     []jobs.Job{{Name: "stop-runner", Schedule: "@every 1s", Run: stopRunner}},
		RedisURL: standin.NewConfig().RedisURL,
		Queue:    "test-" + uuid.NewString(),
		Location: time.UTC,
		Logger:   slog.New(slog.NewTextHandler(t.Output(), nil)),
	}

	require.NoError(t, runner.Run(ctx))
	assert.ErrorIs(t, ctx.Err(), context.Canceled)
}
