package postgres_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sanpoint.app/server/internal/testkit"
)

func checkSchemaAfter(t *testing.T, statement string) error {
	fixture := testkit.New(t)
	fixture.Exec(statement)
	return fixture.Database.CheckSchema(t.Context())
}

func TestCheckSchemaAcceptsCurrentVersion(t *testing.T) {
	t.Parallel()
	assert.NoError(t, testkit.New(t).Database.CheckSchema(t.Context()))
}

func TestCheckSchemaAcceptsNewerVersion(t *testing.T) {
	t.Parallel()
	assert.NoError(t, checkSchemaAfter(t, "UPDATE schema_migrations SET version = version + 1"))
}

func TestCheckSchemaRefusesOlderVersion(t *testing.T) {
	t.Parallel()
	assert.ErrorContains(t, checkSchemaAfter(t, "UPDATE schema_migrations SET version = version - 1"), "run `sanpoint migrate`")
}

func TestCheckSchemaRefusesUnmigratedDatabase(t *testing.T) {
	t.Parallel()
	assert.ErrorContains(t, checkSchemaAfter(t, "DROP TABLE schema_migrations"), "run `sanpoint migrate`")
}

func TestCheckSchemaRefusesFailedMigration(t *testing.T) {
	t.Parallel()
	assert.ErrorContains(t, checkSchemaAfter(t, "UPDATE schema_migrations SET dirty = true"), "failed or is still running")
}
