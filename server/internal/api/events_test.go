package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/testkit"
)

func TestEventListOmitsEndedEventsAndOtherMunicipalities(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	open := fixture.CreateEvent("A", fixture.NewEventFields())
	fixture.CreateEvent("B", fixture.NewEventFields())
	ended := fixture.NewEventFields()
	ended.StartsAt, ended.EndsAt = ended.StartsAt.AddDate(0, 0, -1), ended.EndsAt.AddDate(0, 0, -1)
	fixture.CreateEvent("A", ended)

	response := fixture.Send(testkit.Request{Method: "GET", Path: "/events", Token: fixture.RegisterResident("A").Token})
	events := testkit.Decode[oapi.EventList](response, 200).Events
	require.Len(t, events, 1)
	assert.Equal(t, open.ID, events[0].ID)
}

func TestEventOfOtherMunicipalityIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	path := "/events/" + fixture.CreateEvent("B", fixture.NewEventFields()).ID.String()
	response := fixture.Send(testkit.Request{Method: "GET", Path: path, Token: fixture.RegisterResident("A").Token})
	assert.Equal(t, oapi.ProblemCodeNotFound, response.RequireProblem(404).Code)
}

func TestCheckInSucceedsOnceAndMarksTheEvent(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	open := fixture.CreateEvent("A", fixture.NewEventFields())
	path, token := "/events/"+open.ID.String(), fixture.RegisterResident("A").Token
	request := testkit.Request{Method: "POST", Path: path + "/checkin", Token: token, Body: oapi.CheckinRequest{Code: fixture.Event.GetCode(open).Digits}}

	assert.Equal(t, 30, testkit.Decode[oapi.Checkin](fixture.Send(request), 201).Balance)
	assert.Equal(t, oapi.ProblemCodeAlreadyCheckedIn, fixture.Send(request).RequireProblem(409).Code)
	assert.True(t, testkit.Decode[oapi.Event](fixture.Send(testkit.Request{Method: "GET", Path: path, Token: token}), 200).CheckedIn)
}
