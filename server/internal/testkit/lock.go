package testkit

import (
	"context"
	"time"

	"github.com/stretchr/testify/require"
)

// HoldLock runs statement in a transaction that stays open until release is called or the test ends.
func (f *Fixture) HoldLock(statement string) (release func()) {
	f.t.Helper()
	tx, err := f.Database.Pool.Begin(f.t.Context())
	require.NoError(f.t, err)
	release = func() { _ = tx.Rollback(context.Background()) } // A second call finds the transaction closed.
	f.t.Cleanup(release)
	_, err = tx.Exec(f.t.Context(), statement)
	require.NoError(f.t, err)
	return release
}

// WaitUntilBlocked returns once connectionCount connections to the test's database wait for a lock.
func (f *Fixture) WaitUntilBlocked(connectionCount int) {
	f.t.Helper()
	const query = "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
	require.Eventually(f.t, func() bool { return f.QueryInt(query) == connectionCount }, time.Minute, 5*time.Millisecond)
}
