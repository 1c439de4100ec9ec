package postgres_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/testkit"
)

func openWithConnectionsInUse(t *testing.T, connectionCount int32) *postgres.Database {
	t.Parallel()
	database, err := postgres.Open(t.Context(), testkit.NewDatabaseURL(t), connectionCount)
	require.NoError(t, err)
	t.Cleanup(database.Pool.Close)
	for range connectionCount {
		connection, err := database.Pool.Acquire(t.Context())
		require.NoError(t, err)
		t.Cleanup(connection.Release)
	}
	return database
}

func TestJobDoesNotPauseForItsOwnConnection(t *testing.T) {
	assert.Zero(t, openWithConnectionsInUse(t, 1).NewTxPacer().ComputePause(time.Second))
}

func TestJobPausesForEachOtherConnection(t *testing.T) {
	assert.Equal(t, 3*time.Second, openWithConnectionsInUse(t, 4).NewTxPacer().ComputePause(time.Second))
}

func TestPauseIsAtMostTenTimesTheWork(t *testing.T) {
	assert.Equal(t, 10*time.Second, openWithConnectionsInUse(t, 11).NewPacer().ComputePause(time.Second))
}
