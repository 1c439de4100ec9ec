package walk

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

func FuzzParseCursor(f *testing.F) {
	for _, seed := range []string{"", "_", "2027-01-15T01:00:00.5Z_ffffffff-ffff-ffff-ffff-ffffffffffff", "2027-01-15T10:00:00+09:00_\x00"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, cursor string) {
		startedAt, id, err := parseCursor(cursor)
		if err != nil {
			assert.Equal(t, problem.InvalidInput, problem.CodeOf(err))
			return
		}
		// A UTC offset can move the year out of the four digits that a stored walk has.
		if year := startedAt.UTC().Year(); year < 0 || year > 9999 {
			return
		}
		reparsedStartedAt, reparsedID, err := parseCursor(formatCursor(db.ListWalksRow{StartedAt: startedAt, ID: id}))
		require.NoError(t, err)
		assert.True(t, startedAt.Equal(reparsedStartedAt))
		assert.Equal(t, id, reparsedID)
	})
}
