package staff_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/staff"
)

func TestRoleChangeEndsSessions(t *testing.T) {
	f := newFixture(t)
	member, session := f.onboard()

	require.NoError(t, f.Staff.Update(t.Context(), f.manager, member.ID, staff.Details{Name: "Member", Role: audit.Manager, Municipality: "A"}))

	assert.False(t, f.isSessionLive(session))
}

func TestNameChangeKeepsSessions(t *testing.T) {
	f := newFixture(t)
	member, session := f.onboard()

	require.NoError(t, f.Staff.Update(t.Context(), f.manager, member.ID, staff.Details{Name: "Renamed", Role: audit.Operator, Municipality: "A"}))

	assert.True(t, f.isSessionLive(session))
}

func TestDeactivatedMemberCannotSignIn(t *testing.T) {
	f := newFixture(t)
	member, _ := f.onboard()

	require.NoError(t, f.Staff.SetActive(t.Context(), f.manager, member.ID, false))

	assert.False(t, f.canSignIn(password))
}

func TestReactivationRestoresThePasswordButNoSessionOrLink(t *testing.T) {
	f := newFixture(t)
	member, session := f.onboard()
	require.NoError(t, f.Staff.RequestPasswordReset(t.Context(), email, clientAddress))
	link := f.receiveLinkToken()

	require.NoError(t, f.Staff.SetActive(t.Context(), f.manager, member.ID, false))
	require.NoError(t, f.Staff.SetActive(t.Context(), f.manager, member.ID, true))

	assert.False(t, f.isSessionLive(session))
	assert.False(t, f.isLinkLive(link))
	assert.True(t, f.canSignIn(password))
}

func TestManagerCannotGrantAccessBeyondTheirOwn(t *testing.T) {
	f := newFixture(t)
	member := f.invite()

	for _, details := range []staff.Details{
		{Name: "Member", Role: audit.Admin, Municipality: "A"},
		{Name: "Member", Role: audit.Operator, Municipality: "B"},
	} {
		_, err := f.Staff.Invite(t.Context(), f.manager, "new@aoba.example", details)
		assert.Equal(t, problem.Forbidden, problem.CodeOf(err))
		assert.Equal(t, problem.Forbidden, problem.CodeOf(f.Staff.Update(t.Context(), f.manager, member.ID, details)))
	}
}

func TestManagerCannotDeactivateAnAdmin(t *testing.T) {
	f := newFixture(t)

	err := f.Staff.SetActive(t.Context(), f.manager, f.CreateActor(audit.Admin, "").StaffID, false)

	assert.Equal(t, problem.Forbidden, problem.CodeOf(err))
}

func TestManagerCannotChangeTheirOwnAccess(t *testing.T) {
	f := newFixture(t)
	demotion := staff.Details{Name: "Manager", Role: audit.Operator, Municipality: "A"}

	assert.Equal(t, staff.OwnAccount, problem.CodeOf(f.Staff.Update(t.Context(), f.manager, f.manager.StaffID, demotion)))
	assert.Equal(t, staff.OwnAccount, problem.CodeOf(f.Staff.SetActive(t.Context(), f.manager, f.manager.StaffID, false)))
	assert.Equal(t, 1, f.QueryInt("SELECT count(*) FROM staff WHERE role = 'manager' AND active"))
}

func TestCreateAdminRestoresADeactivatedAdmin(t *testing.T) {
	f := newFixture(t)
	_, err := f.Staff.CreateAdmin(t.Context(), email, "Admin")
	require.NoError(t, err)
	f.Exec("UPDATE staff SET active = false")

	link, err := f.Staff.CreateAdmin(t.Context(), email, "Admin")

	require.NoError(t, err)
	assert.True(t, f.isLinkLive(linkTokenPattern.FindStringSubmatch(link.URL)[1]))
}

func TestCreateAdminDoesNotPromoteAnExistingMember(t *testing.T) {
	f := newFixture(t)
	f.invite()

	_, err := f.Staff.CreateAdmin(t.Context(), email, "Admin")

	assert.ErrorContains(t, err, "email belongs to an account with role operator")
}
