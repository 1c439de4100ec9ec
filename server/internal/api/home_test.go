package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sanpoint.app/server/internal/testkit"
)

func TestHomeEqualsTheSeparateResponses(t *testing.T) {
	fixture := setUpPopulatedFixture(t, 520)
	fixture.requireSuccess(fixture.newRequest("uploadActivity"))
	getBody := func(path string) jsonObject {
		return testkit.Decode[jsonObject](fixture.Send(testkit.Request{Method: "GET", Path: path, Token: fixture.resident.Token}), 200)
	}
	const week = "?from=2027-01-11&to=2027-01-17"

	assert.Equal(t, jsonObject{
		"profile": getBody("/profile"), "points": getBody("/points"), "notices": getBody("/notices"), "activity": getBody("/activity" + week),
	}, getBody("/home"+week))
}
