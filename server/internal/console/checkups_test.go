package console_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/checkup"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/testkit"
)

func init() {
	arrangeListed := func(t *testing.T, f *testkit.Fixture) accessRequest {
		createPendingCheckup(t, f)
		return accessRequest{privateText: "Walker"}
	}
	arrangeSelected := func(t *testing.T, f *testkit.Fixture) accessRequest {
		return accessRequest{form: url.Values{"ids": {createPendingCheckup(t, f)}}, namesRecord: true}
	}
	registerAccessCases(
		accessCase{pattern: "GET /console/checkups", role: audit.Operator, arrange: arrangeListed},
		accessCase{pattern: "GET /console/checkups/new", role: audit.Operator, arrange: arrangeListed},
		accessCase{pattern: "GET /console/checkups/import", role: audit.Operator},
		accessCase{pattern: "GET /console/checkups/template.csv", role: audit.Operator},
		accessCase{pattern: "POST /console/checkups/confirm", role: audit.Operator, arrange: arrangeSelected},
		accessCase{pattern: "POST /console/checkups/void", role: audit.Operator, arrange: arrangeSelected},
		accessCase{pattern: "POST /console/checkups/confirm-all", role: audit.Operator, arrange: func(t *testing.T, f *testkit.Fixture) accessRequest {
			createPendingCheckup(t, f)
			return accessRequest{form: url.Values{"listedAt": {"2027-01-15T13:00:00+09:00"}}}
		}},
		accessCase{pattern: "POST /console/checkups/new", role: audit.Operator, arrange: func(_ *testing.T, f *testkit.Fixture) accessRequest {
			return accessRequest{form: newCheckupForm(f)}
		}},
		accessCase{pattern: "POST /console/checkups/import", role: audit.Operator, arrange: func(_ *testing.T, f *testkit.Fixture) accessRequest {
			return accessRequest{files: map[string][]byte{"file": []byte(newCheckupCSV(f))}, privateText: "Walker"}
		}},
		accessCase{pattern: "POST /console/checkups/import/save", role: audit.Operator, arrange: func(_ *testing.T, f *testkit.Fixture) accessRequest {
			return accessRequest{form: url.Values{"csv": {newCheckupCSV(f)}}}
		}},
	)
}

// createPendingCheckup returns the ID of a new resident's checkup.
func createPendingCheckup(t *testing.T, f *testkit.Fixture) string {
	actor, participantNumber := f.CreateActor(audit.Operator, "A"), f.RegisterResident("A").Profile.ParticipantNumber
	_, err := f.Checkup.Create(t.Context(), actor, "A", checkup.Input{
		ParticipantNumber: participantNumber, Kind: ledger.KindCheckup, TakenOn: testkit.ParseDate("2027-01-14"),
	})
	require.NoError(t, err)
	rows, err := f.Checkup.List(t.Context(), actor, checkup.Query{
		Municipality: "A", Status: ledger.StatusPending, ParticipantNumber: participantNumber, Limit: 1,
	})
	require.NoError(t, err)
	return rows[0].Checkup.ID.String()
}

func newCheckupForm(f *testkit.Fixture) url.Values {
	form := newDeskForm(f)
	form.Set("kind", ledger.KindBodyComposition)
	form.Set("takenOn", "2027-01-12")
	return form
}

func newCheckupCSV(f *testkit.Fixture) string {
	return "participant_number,kind,date\n" + f.RegisterResident("A").Profile.ParticipantNumber + ",checkup,2027-01-12\n"
}

func TestCheckupFormKeepsKindAndDateForTheNextScan(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	next := signIn(t, fixture, audit.Operator, "A").post("/console/checkups/new", newCheckupForm(fixture)).followRedirect()

	assert.Equal(t, "body_comp", next.find("[name=kind][checked]").AttrOr("value", ""))
	assert.Equal(t, "2027-01-12", next.getFieldValue("takenOn"))
	assert.Empty(t, next.getFieldValue("participantNumber"))
}

func TestRowButtonConfirmsOnlyItsOwnCheckup(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	pressedID, tickedID := createPendingCheckup(t, fixture), createPendingCheckup(t, fixture)
	list := signIn(t, fixture, audit.Operator, "A").post("/console/checkups/confirm", url.Values{"id": {pressedID}, "ids": {tickedID}}).followRedirect()
	assert.Equal(t, tickedID, list.getFieldValue("ids"))
}

func TestBulkConfirmationReportsSkippedCheckups(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	browser := signIn(t, fixture, audit.Operator, "A")
	checkupIDs := []string{createPendingCheckup(t, fixture), createPendingCheckup(t, fixture)}
	browser.post("/console/checkups/void", url.Values{"id": checkupIDs[:1]}).followRedirect()

	list := browser.post("/console/checkups/confirm", url.Values{"ids": checkupIDs}).followRedirect()
	assert.Contains(t, list.getText("[role=status]"), "Confirmed 1 of 2.")
}

func TestCheckupImportNamesTheRowAndCause(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	files := map[string][]byte{"file": []byte(newCheckupCSV(fixture) + "00000000,checkup,2027-01-12\n")}
	result := signIn(t, fixture, audit.Operator, "A").upload("/console/checkups/import", nil, files).requireStatus(http.StatusUnprocessableEntity)
	assert.Equal(t, "3 participant_number No participant has this number.", result.getText("#csv-faults tbody"))
}

func TestSavingACheckupPreviewTwiceImportsOnce(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	browser := signIn(t, fixture, audit.Operator, "A")
	preview := browser.upload("/console/checkups/import", nil, map[string][]byte{"file": []byte(newCheckupCSV(fixture))})
	form := url.Values{"csv": {preview.getFieldValue("csv")}}

	browser.post("/console/checkups/import/save", form).followRedirect()
	browser.post("/console/checkups/import/save", form).requireStatus(http.StatusConflict)
	assert.Equal(t, 1, fixture.QueryInt("SELECT count(*) FROM checkups"))
}
