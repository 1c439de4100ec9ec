package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/activity"
	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/testkit"
)

func TestRankingNamesTheAgeBandAndTheOwnRow(t *testing.T) {
	fixture := testkit.New(t)
	session := fixture.RegisterResident("A")
	_, err := fixture.Activity.Upload(t.Context(), session.Profile, []activity.StepCount{{Date: testkit.ParseDate("2027-01-11"), Steps: 4200, Source: "health"}})
	require.NoError(t, err)
	require.NoError(t, fixture.Ranking.Rebuild(t.Context()))

	ranking := testkit.Decode[oapi.Ranking](fixture.Send(testkit.Request{Method: "GET", Path: "/ranking?scope=age_band&period=week", Token: session.Token}), 200)
	assert.Equal(t, new(60), ranking.AgeBand)
	assert.Equal(t, &oapi.RankingRow{Rank: 1, Nickname: "Walker", Steps: 4200, IsOwn: true}, ranking.Own)
}

func TestRankingIsEmptyBeforeTheFirstSnapshot(t *testing.T) {
	fixture := testkit.New(t)
	response := fixture.Send(testkit.Request{Method: "GET", Path: "/ranking?scope=overall&period=month", Token: fixture.RegisterResident("A").Token})
	assert.JSONEq(t, `{"periodStart": "2027-01-01", "participantCount": 0, "rows": [], "unrankedReason": "no_steps"}`, response.Body.String())
}
