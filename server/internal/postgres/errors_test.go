package postgres_test

import (
	"fmt"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"

	"sanpoint.app/server/internal/postgres"
)

func TestClosedConnectionIsUnavailable(t *testing.T) {
	assert.True(t, postgres.IsUnavailable(fmt.Errorf("write walk: %w", pgconn.ErrConnClosed)))
}
