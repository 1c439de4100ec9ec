package ranking_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/activity"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/ranking"
	"sanpoint.app/server/internal/testkit"
)

type fixture struct {
	*testkit.Fixture
	t *testing.T
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	return fixture{Fixture: testkit.New(t), t: t}
}

// addWalkers registers one resident per value, with that many steps today.
func (f fixture) addWalkers(stepCounts ...int) []db.Profile {
	var walkers []db.Profile
	for _, steps := range stepCounts {
		walker := f.RegisterResident("A").Profile
		f.uploadSteps(walker, steps)
		walkers = append(walkers, walker)
	}
	return walkers
}

func (f fixture) uploadSteps(walker db.Profile, steps int) {
	_, err := f.Activity.Upload(f.t.Context(), walker, []activity.StepCount{{Date: calendar.Date(f.Clock.Now()), Steps: steps, Source: "health"}})
	require.NoError(f.t, err)
}

// insertResidents stores residents with pseudo-random attributes and no steps.
func (f fixture) insertResidents(residentCount int) {
	f.Exec(`
		INSERT INTO profiles (id, session_key_hash, participant_number, nickname, birth_year, gender, municipality, district_id,
			height_cm, terms_municipality, terms_version, terms_accepted_at, created_at)
		SELECT md5(n::text)::uuid, n::text::bytea, n, 'Walker ' || n, 1945 + abs(hashtext('year' || n) % 35),
			(ARRAY['female', 'male', 'other', 'unanswered'])[1 + abs(hashtext('gender' || n) % 4)],
			district.municipality, district.id, 170, 'A', 1, $2, $2
		FROM generate_series(1, $1) AS n,
			LATERAL (SELECT * FROM districts ORDER BY md5(id || n) LIMIT 1) AS district`, residentCount, f.Clock.Now())
}

func (f fixture) rebuild() {
	require.NoError(f.t, f.Ranking.Rebuild(f.t.Context()))
}

// get reads the ranking as the resident's next request would.
func (f fixture) get(resident db.Profile, scope ranking.Scope, period ranking.Period) ranking.Ranking {
	current, err := f.Database.GetProfile(f.t.Context(), resident.ID)
	require.NoError(f.t, err)
	result, err := f.Ranking.Get(f.t.Context(), current, scope, period)
	require.NoError(f.t, err)
	return result
}

func (f fixture) getToday(resident db.Profile) ranking.Ranking {
	return f.get(resident, ranking.Overall, ranking.Today)
}

func listRanks(result ranking.Ranking) []int {
	var ranks []int
	for _, row := range result.Rows {
		ranks = append(ranks, row.Rank)
	}
	return ranks
}
