package console_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/testkit"
)

func newParticipantAccessCase(pattern string, role audit.Role, request accessRequest) accessCase {
	return accessCase{pattern: pattern, role: role, arrange: func(_ *testing.T, fixture *testkit.Fixture) accessRequest {
		request.path = strings.Replace(strings.Fields(pattern)[1], "{id}", fixture.RegisterResident("A").Profile.ID.String(), 1)
		return request
	}}
}

func newCorrectionForm(amount string) url.Values {
	return url.Values{"amount": {amount}, "reason": {"<b>Missed</b> event"}, "correctionKey": {uuid.NewString()}}
}

func init() {
	registerAccessCases(
		newParticipantAccessCase("GET /console/participants", audit.Operator, accessRequest{privateText: "Walker"}),
		newParticipantAccessCase("GET /console/participants/{id}", audit.Operator, accessRequest{privateText: "Walker"}),
		newParticipantAccessCase("POST /console/participants/{id}/reset-nickname", audit.Operator, accessRequest{}),
		newParticipantAccessCase("POST /console/participants/{id}/correct", audit.Manager, accessRequest{form: newCorrectionForm("5")}),
		newParticipantAccessCase("POST /console/participants/{id}/suspend", audit.Manager, accessRequest{form: url.Values{"suspensionReason": {"other"}}}),
		newParticipantAccessCase("POST /console/participants/{id}/reinstate", audit.Manager, accessRequest{}),
		newParticipantAccessCase("POST /console/participants/{id}/move", audit.Manager, accessRequest{form: url.Values{"districtId": {"b-north"}}}),
	)
}

func setUpParticipantPage(t *testing.T, role audit.Role) (browser *client, path string) {
	t.Parallel()
	fixture := testkit.New(t)
	profileID := fixture.RegisterResident("A").Profile.ID
	fixture.GrantPoints(profileID, 100)
	return signIn(t, fixture, role, "A"), "/console/participants/" + profileID.String()
}

func TestCorrectionAppearsInLedger(t *testing.T) {
	browser, path := setUpParticipantPage(t, audit.Manager)
	page := browser.post(path+"/correct", newCorrectionForm("－３０")).followRedirect()
	assert.Equal(t, "70", page.getText("#balance"))
	assert.Contains(t, page.getText("tbody tr:first-child"), "Correction <b>Missed</b> event")
}

func TestCorrectionBelowZeroIsExplained(t *testing.T) {
	browser, path := setUpParticipantPage(t, audit.Manager)
	page := browser.post(path+"/correct", newCorrectionForm("-101")).requireStatus(http.StatusConflict)
	assert.Contains(t, page.getText("[role=alert]"), "below zero")
	assert.Equal(t, "-101", page.getFieldValue("amount"))
}

func TestOperatorIsOfferedNoManagerControls(t *testing.T) {
	browser, path := setUpParticipantPage(t, audit.Operator)
	assert.Zero(t, browser.get(path).requireStatus(http.StatusOK).find("[name=amount], [name=suspensionReason], [name=districtId]").Length())
}
