package postgres_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/testkit"
)

func TestUUIDsAndNullsAreScanned(t *testing.T) {
	t.Parallel()
	id := uuid.New()
	var scanned []uuid.UUID

	err := testkit.New(t).Database.Pool.QueryRow(t.Context(), "SELECT ARRAY[$1::uuid, NULL]", id).Scan(&scanned)

	require.NoError(t, err)
	assert.Equal(t, []uuid.UUID{id, uuid.Nil}, scanned)
}
