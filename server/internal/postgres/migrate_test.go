package postgres_test

import (
	"io/fs"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/testkit"
	"sanpoint.app/server/migrations"
)

const firstReleasedVersion = 16

// firstReleaseData is a resident with steps and points, as schema version 16 stores them.
const firstReleaseData = `
UPDATE municipalities SET name = '{"ja": "青葉市", "en": "Aoba City"}' WHERE code = 'A';
INSERT INTO districts (id, municipality, name, position) VALUES ('a-central', 'A', '{"ja": "中央", "en": "Central"}', 1);
INSERT INTO terms VALUES ('A', 1, '{"ja": "規約", "en": "Terms"}', now());
INSERT INTO profiles (session_key_hash, participant_number, nickname, birth_year, gender, municipality, district_id,
	height_cm, terms_municipality, terms_version, terms_accepted_at, created_at)
VALUES ('key', '12345674', 'Walker', 1958, 'other', 'A', 'a-central', 160, 'A', 1, now(), now());
INSERT INTO daily_activity SELECT id, now(), 140, '2027-01-14', 6500, 4680, 3, 3, 'health' FROM profiles;
INSERT INTO point_entries SELECT gen_random_uuid(), id, now(), now(), '2027-01-14', 2026, 3, 'A', 'steps', 'confirmed' FROM profiles`

// resetToFirstRelease replaces the fixture's database with one that the first release wrote.
func resetToFirstRelease(t *testing.T, fixture *testkit.Fixture) {
	fixture.Exec("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
	names, err := fs.Glob(migrations.Files, "*.up.sql")
	require.NoError(t, err)
	for _, name := range names[:firstReleasedVersion] {
		script, err := fs.ReadFile(migrations.Files, name)
		require.NoError(t, err)
		fixture.Exec(string(script))
	}
	fixture.Exec("CREATE TABLE schema_migrations (version bigint PRIMARY KEY, dirty boolean NOT NULL)")
	fixture.Exec("INSERT INTO schema_migrations VALUES ($1, false)", firstReleasedVersion)
	fixture.Exec(firstReleaseData)
}

func TestDataOfFirstReleaseIsServedAfterMigration(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	resetToFirstRelease(t, fixture)

	require.NoError(t, postgres.Migrate(fixture.Config.DatabaseURL))

	resident, err := fixture.Database.GetProfileByParticipantNumber(t.Context(), "12345674")
	require.NoError(t, err)
	session, err := fixture.Account.IssueSession(resident)
	require.NoError(t, err)
	home := fixture.Send(testkit.Request{Method: "GET", Path: "/home?from=2027-01-11&to=2027-01-17", Token: session.Token}).Body.String()
	for _, expected := range []string{`"en":"Aoba City"`, `"nickname":"Walker"`, `"steps":6500`, `"balance":3`} {
		assert.Contains(t, home, expected)
	}
}
