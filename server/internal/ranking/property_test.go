package ranking_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/ranking"
)

var (
	partitionByScope = map[ranking.Scope]string{
		ranking.Overall:      "true",
		ranking.AgeBand:      "(extract(year FROM $1::date)::integer - birth_year) / 10",
		ranking.Gender:       "nullif(gender, 'unanswered')",
		ranking.Municipality: "municipality",
		ranking.District:     "district_id",
	}
	unitByPeriod = map[ranking.Period]string{ranking.Today: "day", ranking.Week: "week", ranking.Month: "month"}
)

// listExpectedRows ranks the resident's whole group with a plain rank().
func (f fixture) listExpectedRows(profileID uuid.UUID, scope ranking.Scope, period ranking.Period) []ranking.Row {
	rows, err := f.Database.Pool.Query(f.t.Context(), fmt.Sprintf(`
		SELECT rank() OVER (ORDER BY sum(steps) DESC), nickname, sum(steps), id = $3
		FROM profiles JOIN daily_activity ON profile_id = id
		WHERE date BETWEEN date_trunc($2, $1::date::timestamp) AND $1::date AND suspended_at IS NULL
			AND %[1]s = (SELECT %[1]s FROM profiles WHERE id = $3)
		GROUP BY id HAVING sum(steps) > 0
		ORDER BY sum(steps) DESC, id`, partitionByScope[scope]),
		calendar.Date(f.Clock.Now()), unitByPeriod[period], profileID)
	require.NoError(f.t, err)
	expected, err := pgx.CollectRows(rows, pgx.RowToStructByPos[ranking.Row])
	require.NoError(f.t, err)
	return expected
}

func (f fixture) requireAgreement(profileID uuid.UUID, scope ranking.Scope, period ranking.Period) {
	expected := f.listExpectedRows(profileID, scope, period)
	var expectedOwn *ranking.Row
	if index := slices.IndexFunc(expected, func(row ranking.Row) bool { return row.IsOwn }); index >= 0 {
		expectedOwn = &expected[index]
	}
	actual := f.get(db.Profile{ID: profileID}, scope, period)
	label := fmt.Sprint(profileID, " ", scope, " ", period)
	require.Equal(f.t, expected[:min(len(expected), 100)], actual.Rows, label)
	require.Equal(f.t, expectedOwn, actual.Own, label)
	require.Equal(f.t, len(expected), actual.ParticipantCount, label)
}

func TestRanksAgreeWithPlainSQLOnRandomData(t *testing.T) {
	for name, now := range map[string]string{
		"week that starts in the previous year": "2027-01-01T00:00:00+09:00",
		"middle of a month":                     "2027-01-15T12:00:00+09:00",
		"last minute of a week and a month":     "2027-01-31T23:58:00+09:00",
		"first minute of a week and a month":    "2027-02-01T00:00:00+09:00",
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.SetTime(now)
			f.insertResidents(1200)
			// Six step counts, zero included, make ties that span the stored chunks.
			f.Exec(`
				INSERT INTO daily_activity (profile_id, date, steps, updated_at, kcal, distance_m, earned_points, source)
				SELECT id, $1::date - days_ago, abs(hashtext(nickname || $1::date || days_ago) % 6) * 1000, created_at, 0, 0, 0, 'health'
				FROM profiles, generate_series(0, 32) AS days_ago
				WHERE days_ago = 0 OR hashtext(days_ago || nickname) % 3 = 0`, calendar.Date(f.Clock.Now()))
			f.Exec("UPDATE profiles SET suspended_at = created_at WHERE nickname LIKE '%77'; ANALYZE")
			f.rebuild()

			rows, err := f.Database.Pool.Query(t.Context(), "SELECT id FROM profiles ORDER BY md5(nickname || $1) LIMIT 20", now)
			require.NoError(t, err)
			sample, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
			require.NoError(t, err)
			for _, profileID := range sample {
				for scope := range partitionByScope {
					for period := range unitByPeriod {
						f.requireAgreement(profileID, scope, period)
					}
				}
			}
		})
	}
}
