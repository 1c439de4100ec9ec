package console_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/testkit"
)

// setUpReportData gives municipality A six participants and 4,321 issued points, 500 of them in an open exchange.
func setUpReportData(t *testing.T, fixture *testkit.Fixture) accessRequest {
	resident := fixture.RegisterResident("A").Profile
	for range 5 {
		fixture.RegisterResident("A")
	}
	fixture.GrantPoints(resident.ID, 4321)
	_, err := fixture.Exchange.Create(t.Context(), exchange.Request{ProfileID: resident.ID, OptionID: "a-cashless", Units: 1, IdempotencyKey: uuid.New()})
	require.NoError(t, err)
	require.NoError(t, fixture.Report.Refresh(t.Context()))
	return accessRequest{privateText: "Cashless gift code"}
}

func init() {
	registerAccessCases(
		accessCase{pattern: "GET /console", role: audit.Operator, arrange: setUpReportData},
		accessCase{pattern: "GET /console/reports", role: audit.Operator, arrange: setUpReportData},
		accessCase{pattern: "GET /console/reports/export", role: audit.Operator, arrange: setUpReportData},
	)
}

func newReportFixture(t *testing.T) *testkit.Fixture {
	t.Parallel()
	fixture := testkit.New(t)
	setUpReportData(t, fixture)
	return fixture
}

func TestOverviewShowsUnspentPoints(t *testing.T) {
	page := signIn(t, newReportFixture(t), audit.Operator, "A").get("/console")
	assert.Equal(t, "3,821", page.getText(".stat:contains('Unspent points') strong"))
}

func TestOverviewShowsHowLongAnExchangeHasWaited(t *testing.T) {
	fixture := newReportFixture(t)
	fixture.Time.Advance(48 * time.Hour)
	row := signIn(t, fixture, audit.Operator, "A").get("/console").getText(".list-row[href='/console/exchanges']")
	assert.Regexp(t, `1 exchange to fulfil\s*Oldest: 2 days`, row)
}

func TestReportPagesExplainThatNoFiguresExistYet(t *testing.T) {
	browser := signIn(t, testkit.New(t), audit.Operator, "A")
	for _, path := range []string{"/console", "/console/reports"} {
		assert.Contains(t, browser.get(path).requireStatus(http.StatusOK).getText("main"), "Figures have not been calculated yet")
	}
}

func TestReportRefusesAMalformedPeriod(t *testing.T) {
	signIn(t, testkit.New(t), audit.Operator, "A").get("/console/reports?period=2027-13").requireStatus(http.StatusUnprocessableEntity)
}

func TestReportExportHasPlainNumbersAndNoFormula(t *testing.T) {
	fixture := newReportFixture(t)
	fixture.Exec(`UPDATE districts SET name = '{"en": "=1+1"}' WHERE id = 'a-central'`)
	body := signIn(t, fixture, audit.Operator, "A").get("/console/reports/export?period=2027-01").Body.String()
	assert.Contains(t, body, "\r\nIssued,4321\r\nSpent on exchanges,-500\r\n")
	assert.Contains(t, body, "\r\n'=1+1,6,0,\r\n")
}

func TestReportExportSuppressesSmallGroups(t *testing.T) {
	fixture := newReportFixture(t)
	fixture.Exec("UPDATE profiles SET gender = 'male' WHERE id IN (SELECT profile_id FROM exchanges)")
	require.NoError(t, fixture.Report.Refresh(t.Context()))
	body := signIn(t, fixture, audit.Operator, "A").get("/console/reports/export").Body.String()
	assert.Contains(t, body, "\r\nFemale,*,*,*\r\nMale,*,*,*\r\nTotal,6,0,\r\n")
}

func TestReportExportIsAudited(t *testing.T) {
	fixture := newReportFixture(t)
	signIn(t, fixture, audit.Operator, "A").get("/console/reports/export?period=2026").requireStatus(http.StatusOK)
	assert.Equal(t, 1, fixture.QueryInt("SELECT count(*) FROM audit_entries WHERE action = 'report.export' AND detail = '2026'"))
}
