package testkit

import (
	"context"
	"database/sql"
	"net/url"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/dev/standin"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/migrations"
)

// NewDatabaseURL returns the address of a new, migrated and otherwise empty
// database on the server of DATABASE_URL. It is dropped when the test passes.
func NewDatabaseURL(t testing.TB) string {
	t.Helper()
	serverURL := standin.NewConfig().DatabaseURL
	server, err := pgx.ParseConfig(serverURL)
	require.NoError(t, err)
	parsedURL, err := url.Parse(serverURL)
	require.NoError(t, err)

	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx/v5",
		Host:       server.Host,
		Port:       strconv.Itoa(int(server.Port)),
		User:       server.User,
		Password:   server.Password,
		Database:   "postgres",
		Options:    parsedURL.RawQuery,

		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(_ context.Context, _ *sql.DB, config pgtestdb.Config) error {
	return postgres.Migrate(config.URL())
}
