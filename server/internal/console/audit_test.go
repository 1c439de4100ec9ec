package console_test

import (
	"net/http"
	"testing"

	"github.com/PuerkitoBio/goquery"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/testkit"
)

func init() {
	registerAccessCases(accessCase{pattern: "GET /console/audit", role: audit.Manager, arrange: func(t *testing.T, f *testkit.Fixture) accessRequest {
		recordAuditEntry(t, f, f.CreateActor(audit.Operator, "A"), audit.Entry{Action: "district.create", Municipality: "A", Detail: "Hilltop"})
		return accessRequest{privateText: "Hilltop"}
	}})
}

func recordAuditEntry(t *testing.T, f *testkit.Fixture, actor audit.Actor, entry audit.Entry) {
	require.NoError(t, f.Database.InTx(t.Context(), func(tx postgres.Tx) error {
		return audit.Record(t.Context(), tx, actor, f.Clock.Now(), entry)
	}))
}

func listAuditDetails(page response) []string {
	return page.requireStatus(http.StatusOK).find("tbody .prose").Map(func(_ int, cell *goquery.Selection) string { return cell.Text() })
}

func TestAuditFilters(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	first, second := fixture.CreateActor(audit.Manager, "A"), fixture.CreateActor(audit.Manager, "A")
	resident := fixture.RegisterResident("A").Profile
	fixture.SetTime("2027-01-15T23:59:00+09:00")
	recordAuditEntry(t, fixture, first, audit.Entry{Action: "district.create", Municipality: "A", Detail: "older"})
	fixture.SetTime("2027-01-16T00:00:00+09:00")
	recordAuditEntry(t, fixture, second, audit.Entry{Action: "district.rename", Municipality: "A", Detail: "newer", ProfileID: &resident.ID})
	manager := signIn(t, fixture, audit.Manager, "A")

	for query, expectedDetails := range map[string][]string{
		"staff=&action=&from=&to=":                  {"newer", "older"},
		"staff=" + first.StaffID.String():           {"older"},
		"action=district.rename":                    {"newer"},
		"participant=" + resident.ParticipantNumber: {"newer"},
		"to=2027-01-15":                             {"older"},
		"from=2027-01-16&to=2027-01-16":             {"newer"},
	} {
		assert.Equal(t, expectedDetails, listAuditDetails(manager.get("/console/audit?"+query)), query)
	}
}

func TestCodesInAuditDetailsAreTranslated(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	manager := signIn(t, fixture, audit.Manager, "A")

	for _, test := range []struct{ action, detail, expected string }{
		{"checkup.confirm", "body_comp (+10)", "Body composition (+10)"},
		{"participant.suspend", "lost_phone", "Lost phone"},
		{"staff.change_role", "desk@city.example: operator A → manager A", "desk@city.example: Operator A → Manager A"},
		{"notice.create", "Free checkup", "Free checkup"},
	} {
		recordAuditEntry(t, fixture, manager.actor, audit.Entry{Action: test.action, Municipality: "A", Detail: test.detail})
		assert.Equal(t, []string{test.expected}, listAuditDetails(manager.get("/console/audit?action="+test.action)))
	}
}

func TestInvalidAuditFilterIsMarked(t *testing.T) {
	t.Parallel()
	manager := signIn(t, testkit.New(t), audit.Manager, "A")

	page := manager.get("/console/audit?participant=123&from=2027-01-16&to=2027-01-15").requireStatus(http.StatusUnprocessableEntity)

	assert.Equal(t, "Check the 8-digit number.", page.getFieldError("participant"))
	assert.Equal(t, "Choose a day on or after the first.", page.getFieldError("to"))
}

func TestOnlyAnAdminSeesProgramWideAuditEntries(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	admin := signIn(t, fixture, audit.Admin, "")
	recordAuditEntry(t, fixture, admin.actor, audit.Entry{Action: "staff.invite", Detail: "program-wide"})

	assert.Equal(t, []string{"program-wide"}, listAuditDetails(admin.get("/console/audit")))
	assert.Empty(t, listAuditDetails(signIn(t, fixture, audit.Manager, "A").get("/console/audit")))
}

func TestAuditPagesKeepTheFilter(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	manager := signIn(t, fixture, audit.Manager, "A")
	recordAuditEntry(t, fixture, manager.actor, audit.Entry{Action: "district.rename", Municipality: "A"})
	for range 51 {
		recordAuditEntry(t, fixture, manager.actor, audit.Entry{Action: "district.create", Municipality: "A"})
	}

	firstPage := manager.get("/console/audit?action=district.create")
	lastPage := manager.get(firstPage.find("a[rel=next]").AttrOr("href", ""))

	assert.Len(t, listAuditDetails(firstPage), 50)
	assert.Len(t, listAuditDetails(lastPage), 1)
	assert.Zero(t, lastPage.find("a[rel=next]").Length())
}

func TestDatabaseRefusesToRewriteAnAuditEntry(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	recordAuditEntry(t, fixture, fixture.CreateActor(audit.Manager, "A"), audit.Entry{Action: "district.create", Municipality: "A"})

	for _, statement := range []string{"UPDATE audit_entries SET detail = 'edited'", "DELETE FROM audit_entries"} {
		_, err := fixture.Database.Pool.Exec(t.Context(), statement)
		assert.ErrorContains(t, err, "immutable")
	}
}
