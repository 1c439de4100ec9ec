package console_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/testkit"
)

func init() {
	arrangeMember := func(pathSuffix string, form url.Values) func(*testing.T, *testkit.Fixture) accessRequest {
		return func(_ *testing.T, f *testkit.Fixture) accessRequest {
			return accessRequest{path: "/console/staff/" + f.CreateActor(audit.Operator, "A").StaffID.String() + pathSuffix, form: form}
		}
	}
	registerAccessCases(
		accessCase{pattern: "GET /console/staff", role: audit.Manager, arrange: func(_ *testing.T, f *testkit.Fixture) accessRequest {
			return accessRequest{privateText: f.CreateActor(audit.Operator, "A").StaffID.String()}
		}},
		accessCase{pattern: "GET /console/staff/new", role: audit.Manager},
		accessCase{pattern: "POST /console/staff/new", role: audit.Manager, arrange: func(*testing.T, *testkit.Fixture) accessRequest {
			return accessRequest{form: newInvitationForm("new@aoba.example"), namesRecord: true}
		}},
		accessCase{pattern: "GET /console/staff/{id}", role: audit.Manager, arrange: arrangeMember("", nil)},
		accessCase{pattern: "POST /console/staff/{id}", role: audit.Manager, arrange: arrangeMember("", url.Values{"name": {"Renamed"}, "role": {"manager"}})},
		accessCase{pattern: "POST /console/staff/{id}/active", role: audit.Manager, arrange: arrangeMember("/active", url.Values{"active": {"false"}})},
		accessCase{pattern: "POST /console/staff/{id}/link", role: audit.Manager, arrange: arrangeMember("/link", nil)},
	)
}

func newInvitationForm(email string) url.Values {
	return url.Values{"name": {"New <b>Member</b>"}, "email": {email}, "role": {"operator"}, "municipality": {"A"}}
}

func TestInvitedMemberIsShownWithTheMailStatus(t *testing.T) {
	t.Parallel()
	manager := signIn(t, testkit.New(t), audit.Manager, "A")

	page := manager.post("/console/staff/new", newInvitationForm("new@aoba.example")).followRedirect()

	assert.Equal(t, "New <b>Member</b>", page.getText("h1"))
	assert.Contains(t, page.getText("main"), "The email is waiting to be sent.")
}

func TestInvitingAKnownAddressKeepsTheTypedValues(t *testing.T) {
	t.Parallel()
	manager := signIn(t, testkit.New(t), audit.Manager, "A")
	manager.post("/console/staff/new", newInvitationForm("new@aoba.example"))

	page := manager.post("/console/staff/new", newInvitationForm("ＮＥＷ@aoba.example")).requireStatus(http.StatusUnprocessableEntity)

	assert.Contains(t, page.getFieldError("email"), "already has an account")
	assert.Equal(t, "New <b>Member</b>", page.getFieldValue("name"))
}

func TestStaffSearchMatchesAPartOfTheEmail(t *testing.T) {
	t.Parallel()
	manager := signIn(t, testkit.New(t), audit.Manager, "A")
	manager.post("/console/staff/new", newInvitationForm("new@aoba.example"))

	page := manager.get("/console/staff?q=NEW%40")

	assert.Equal(t, "New <b>Member</b>", page.getText("tbody th"))
}

func TestOnlyAnAdminSeesAdmins(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	admin := signIn(t, fixture, audit.Admin, "")

	assert.Contains(t, admin.get("/console/staff").getText("tbody"), admin.email)
	assert.NotContains(t, signIn(t, fixture, audit.Manager, "A").get("/console/staff").getText("tbody"), admin.email)
}
