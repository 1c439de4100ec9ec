package mall_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/localized"
	"sanpoint.app/server/internal/mall"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/testkit"
)

var validFields = mall.Fields{
	Name: localized.Text{EN: "Central Mall"}, OpensAt: "10:00", ClosesAt: "21:00",
	Points: "35.7, 139.48", RadiusM: 100, Active: true,
}

type mallFixture struct {
	*testkit.Fixture
	manager audit.Actor
	mallID  uuid.UUID
	// token belongs to a resident of the other municipality.
	token string
}

func newMallFixture(t *testing.T) mallFixture {
	fixture := testkit.New(t)
	manager := fixture.CreateActor(audit.Manager, "A")
	mallID, err := fixture.Mall.Create(t.Context(), manager, "A", validFields)
	require.NoError(t, err)
	return mallFixture{fixture, manager, mallID, fixture.RegisterResident("B").Token}
}

func (f mallFixture) sendMembership(method string) int {
	return f.Send(testkit.Request{Method: method, Path: "/malls/" + f.mallID.String() + "/membership", Token: f.token}).Code
}

func (f mallFixture) listMalls() []oapi.Mall {
	return testkit.Decode[oapi.MallList](f.Send(testkit.Request{Method: "GET", Path: "/malls", Token: f.token}), 200).Malls
}

func TestJoiningTwiceCountsOneMember(t *testing.T) {
	t.Parallel()
	fixture := newMallFixture(t)
	fixture.sendMembership("PUT")
	require.Equal(t, 204, fixture.sendMembership("PUT"))

	usage, err := fixture.Mall.ListUsage(t.Context(), fixture.manager, "A")
	require.NoError(t, err)
	assert.Equal(t, 1, usage[0].MemberCount)
}

func TestListShowsMembershipUntilTheResidentLeaves(t *testing.T) {
	t.Parallel()
	fixture := newMallFixture(t)
	fixture.sendMembership("PUT")
	assert.True(t, fixture.listMalls()[0].Joined)
	fixture.sendMembership("DELETE")
	assert.False(t, fixture.listMalls()[0].Joined)
}

func TestInactiveMallIsUnavailableToResidents(t *testing.T) {
	t.Parallel()
	fixture := newMallFixture(t)
	fields := validFields
	fields.Active = false
	require.NoError(t, fixture.Mall.Update(t.Context(), fixture.manager, fixture.mallID, fields))

	assert.Empty(t, fixture.listMalls())
	assert.Equal(t, 404, fixture.sendMembership("PUT"))
}

func TestStaffCannotEditAnotherMunicipalitysMall(t *testing.T) {
	t.Parallel()
	fixture := newMallFixture(t)
	err := fixture.Mall.Update(t.Context(), fixture.CreateActor(audit.Manager, "B"), fixture.mallID, validFields)
	assert.Equal(t, problem.Forbidden, problem.CodeOf(err))
}

func TestCreatingAMallIsAudited(t *testing.T) {
	t.Parallel()
	fixture := newMallFixture(t)
	assert.Equal(t, 1, fixture.QueryInt(`SELECT count(*) FROM audit_entries WHERE action = 'mall.create' AND target_id = $1`, fixture.mallID.String()))
}
