package api_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/testkit"
)

func TestUploadedStepsAppearInPointHistory(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	token := fixture.RegisterResident("A").Token
	fixture.Send(testkit.Request{Method: "PUT", Path: "/activity", Token: token,
		Body: []byte(`{"days": [{"date": "2027-01-14", "steps": 6500, "source": "health"}]}`)})
	require.NoError(t, fixture.Activity.AwardStepPoints(t.Context()))

	page := testkit.Decode[oapi.PointHistoryPage](fixture.Send(testkit.Request{Method: "GET", Path: "/points/history?fiscalYear=2026", Token: token}), 200)
	require.Len(t, page.Lines, 1)
	assert.Equal(t, []int{6500, 3}, []int{*page.Lines[0].Steps, page.Lines[0].Amount})
}

func TestMalformedUploadNamesTheField(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	token := fixture.RegisterResident("A").Token
	for body, expectedField := range map[string]string{
		`{"days": [{"date": "2027-02-30", "steps": 1, "source": "health"}]}`:   "days.0.date",
		`{"days": [{"date": "2027-01-14", "steps": "1", "source": "health"}]}`: "days.0.steps",
		`{"days": [{"date": "2027-01-14", "steps": 1, "source": "manual"}]}`:   "days.0.source",
		`{"days": []}`: "days",
		`{"days": `:    "body",
	} {
		response := fixture.Send(testkit.Request{Method: "PUT", Path: "/activity", Token: token, Body: []byte(body)})
		assert.Equal(t, expectedField, response.RequireInvalidField().Field, body)
	}
}

func TestOversizedBodyIsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	response := fixture.Send(testkit.Request{Method: "PUT", Path: "/activity", Token: fixture.RegisterResident("A").Token, Body: bytes.Repeat([]byte(" "), 17<<10)})
	assert.Equal(t, oapi.ProblemCodeBodyTooLarge, response.RequireProblem(413).Code)
}

func TestInvalidQueryParameterIsNamed(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	token := fixture.RegisterResident("A").Token
	for path, expectedField := range map[string]string{
		"/activity?to=2027-01-15":                 "from",
		"/activity?from=2027-02-30&to=2027-03-15": "from",
		"/activity?from=2026-01-01&to=2027-01-15": "to",
		"/points/history?fiscalYear=99999999999":  "fiscalYear",
	} {
		assert.Equal(t, expectedField, fixture.Send(testkit.Request{Method: "GET", Path: path, Token: token}).RequireInvalidField().Field, path)
	}
}
