package console_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/console"
	"sanpoint.app/server/internal/testkit"
)

var newPasswordForm = url.Values{
	"currentPassword": {staffPassword}, "password": {"another long password"}, "confirmation": {"another long password"},
}

func init() {
	registerAccessCases(
		accessCase{pattern: "GET /console/forgot-password", role: console.Anyone},
		accessCase{pattern: "POST /console/forgot-password", role: console.Anyone},
		accessCase{pattern: "GET /console/set-password", role: console.Anyone},
		accessCase{pattern: "POST /console/set-password", role: console.Anyone},
		accessCase{pattern: "GET /console/account", role: audit.Operator},
		accessCase{pattern: "POST /console/account", role: audit.Operator, arrange: func(*testing.T, *testkit.Fixture) accessRequest {
			return accessRequest{form: newPasswordForm}
		}},
		accessCase{pattern: "POST /console/account/digest", role: audit.Operator},
	)
}

// createPasswordLink returns a signed-out client and the path of a link for it.
func createPasswordLink(t *testing.T) (*client, string) {
	fixture := testkit.New(t)
	link, err := fixture.Staff.CreateAdmin(t.Context(), "admin@aoba.example", "Admin")
	require.NoError(t, err)
	return newClient(t, fixture), strings.TrimPrefix(link.URL, fixture.Config.PublicURL)
}

func TestOpenedLinkStillSetsThePasswordAndSignsIn(t *testing.T) {
	t.Parallel()
	browser, path := createPasswordLink(t)
	browser.get(path).requireStatus(http.StatusOK)

	browser.post(path, newPasswordForm).requireStatus(http.StatusSeeOther)

	assert.True(t, browser.isSignedIn())
}

func TestUsedLinkSaysSo(t *testing.T) {
	t.Parallel()
	browser, path := createPasswordLink(t)
	browser.post(path, newPasswordForm)

	page := browser.post(path, newPasswordForm).requireStatus(http.StatusGone)

	assert.Equal(t, "This link no longer works", page.getText("h1"))
}

func TestMistypedConfirmationIsRefused(t *testing.T) {
	t.Parallel()
	browser, path := createPasswordLink(t)

	page := browser.post(path, url.Values{"password": {"another long password"}, "confirmation": {"another long passwort"}})

	assert.Equal(t, "The two passwords differ.", page.getFieldError("confirmation"))
}

func TestForgotPasswordMailsTheAccount(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	browser := newStaffClient(t, fixture, audit.Operator, "A")

	browser.post("/console/forgot-password", url.Values{"email": {browser.email}}).followRedirect()

	require.NoError(t, fixture.Staff.SendLinks(t.Context()))
	require.Len(t, fixture.Inbox.Messages(), 1)
	assert.Contains(t, fixture.Inbox.Messages()[0].Subject, "Reset your Sanpoint password")
}

func TestChangingThePasswordKeepsThisBrowserSignedIn(t *testing.T) {
	t.Parallel()
	browser := signIn(t, testkit.New(t), audit.Operator, "A")

	page := browser.post("/console/account", newPasswordForm).followRedirect()

	assert.Contains(t, page.getText("[role=status]"), "Your password is changed.")
}

func TestDigestChoiceIsShownAfterSaving(t *testing.T) {
	t.Parallel()
	browser := signIn(t, testkit.New(t), audit.Operator, "A")
	require.Equal(t, 1, browser.get("/console/account").find("[name=digest][checked]").Length())

	page := browser.post("/console/account/digest", url.Values{"digest": {"false"}}).followRedirect()

	assert.Zero(t, page.find("[name=digest][checked]").Length())
}
