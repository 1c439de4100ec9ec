package postgres

import (
	"context"
	"fmt"
	"io/fs"

	"github.com/golang-migrate/migrate/v4/source"
	"github.com/jackc/pgerrcode"

	"sanpoint.app/server/migrations"
)

// CheckSchema refuses a database that lacks a migration of this binary. A newer
// schema is accepted, so that old replicas can restart during a rolling upgrade.
func (d *Database) CheckSchema(ctx context.Context) error {
	expectedVersion, err := findLatestVersion()
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	var version uint
	var isDirty bool
	err = d.Pool.QueryRow(ctx, "SELECT version, dirty FROM schema_migrations").Scan(&version, &isDirty)
	switch {
	case err != nil && !IsNoRows(err) && !hasCode(err, pgerrcode.UndefinedTable):
		return fmt.Errorf("read the schema version from DATABASE_URL: %w", err)
	case isDirty:
		return fmt.Errorf("migration %d failed or is still running: see docs/operation/deployment.md", version)
	case version < expectedVersion:
		return fmt.Errorf("the database has schema version %d and this server needs %d: run `sanpoint migrate`", version, expectedVersion)
	default:
		return nil
	}
}

func findLatestVersion() (uint, error) {
	names, err := fs.Glob(migrations.Files, "*.up.sql")
	if err != nil {
		return 0, err
	}
	// The names are sorted, and their numbers are zero-padded.
	latest, err := source.Parse(names[len(names)-1])
	if err != nil {
		return 0, err
	}
	return latest.Version, nil
}
