package console_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/config"
	"sanpoint.app/server/internal/console"
	"sanpoint.app/server/internal/testkit"
)

func init() {
	registerAccessCases(
		accessCase{pattern: "GET /console/sign-in", role: console.Anyone},
		accessCase{pattern: "POST /console/sign-in", role: console.Anyone},
		accessCase{pattern: "POST /console/sign-out", role: console.Anyone},
		accessCase{pattern: "POST /console/language", role: console.Anyone},
		accessCase{pattern: "POST /console/municipality", role: audit.Admin},
		accessCase{pattern: "POST /console/keep-alive", role: audit.Operator},
	)
}

func (c *client) isSignedIn() bool {
	return c.post("/console/keep-alive", nil).Code == http.StatusNoContent
}

func TestSignInIgnoresLetterCaseAndSpacesInTheEmail(t *testing.T) {
	t.Parallel()
	browser := newStaffClient(t, testkit.New(t), audit.Operator, "A")

	browser.submitSignIn(" "+strings.ToUpper(browser.email)+"　", staffPassword)

	assert.True(t, browser.isSignedIn())
}

func TestUnknownEmailAndWrongPasswordGetTheSameMessage(t *testing.T) {
	t.Parallel()
	browser := newStaffClient(t, testkit.New(t), audit.Operator, "A")

	for _, email := range []string{browser.email, "unknown@staff.example"} {
		page := browser.submitSignIn(email, "wrong").requireStatus(http.StatusUnprocessableEntity)
		assert.Equal(t, "The email address or the password is wrong.", page.getText("[role=alert]"))
	}
}

func TestRefusedSignInKeepsTheEmailButNotThePassword(t *testing.T) {
	t.Parallel()

	page := newClient(t, testkit.New(t)).submitSignIn("someone@staff.example", "mistyped-password")

	assert.Equal(t, "someone@staff.example", page.getFieldValue("email"))
	assert.NotContains(t, page.Body.String(), "mistyped-password")
}

func TestTenWrongPasswordsBlockSignInForFifteenMinutes(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	browser := newStaffClient(t, fixture, audit.Operator, "A")
	for range 10 {
		browser.submitSignIn(browser.email, "wrong")
	}

	page := browser.submitSignIn(browser.email, staffPassword).requireStatus(http.StatusTooManyRequests)
	assert.Equal(t, "Too many attempts. Try again in 15 minutes.", page.getText("[role=alert]"))

	fixture.Time.Advance(15 * time.Minute)
	browser.submitSignIn(browser.email, staffPassword).requireStatus(http.StatusSeeOther)
}

func TestSignInReturnsOnlyToAConsolePage(t *testing.T) {
	t.Parallel()
	browser := newStaffClient(t, testkit.New(t), audit.Operator, "A")

	for next, expectedLocation := range map[string]string{
		"/console/events?page=2":          "/console/events?page=2",
		"https://other.example/":          "/console",
		"//other.example/console/notices": "/console/notices",
		"/console/../points":              "/console",
	} {
		result := browser.post("/console/sign-in", url.Values{"email": {browser.email}, "password": {staffPassword}, "next": {next}})
		assert.Equal(t, expectedLocation, result.Header().Get("Location"))
	}
}

func TestSessionEndsAfterThirtyIdleMinutes(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	browser := signIn(t, fixture, audit.Operator, "A")

	fixture.Time.Advance(30 * time.Minute)

	assert.Contains(t, browser.post("/console/keep-alive", nil).followRedirect().getText(".alert"), "Your session has ended.")
}

func TestActiveSessionLastsTwelveHours(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	browser := signIn(t, fixture, audit.Operator, "A")

	const interval = 20 * time.Minute
	for elapsed := interval; elapsed <= 12*time.Hour; elapsed += interval {
		fixture.Time.Advance(interval)
		assert.Equal(t, elapsed < 12*time.Hour, browser.isSignedIn(), elapsed)
	}
}

func TestSignOutEndsTheSessionOnTheServer(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)

	signIn(t, fixture, audit.Operator, "A").post("/console/sign-out", nil).followRedirect()

	assert.Zero(t, fixture.QueryInt("SELECT count(*) FROM staff_sessions"))
}

func TestSessionCookieIsLockedToTheHTTPSHost(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t).NewReplica(func(settings *config.Config) { settings.PublicURL = "https://points.example" })
	browser := newStaffClient(t, fixture, audit.Operator, "A")

	cookie := browser.submitSignIn(browser.email, staffPassword).Header().Get("Set-Cookie")

	assert.Regexp(t, `^__Host-sanpoint_session=\w+; Path=/; HttpOnly; Secure; SameSite=Lax$`, cookie)
}

func TestCrossSiteFormIsRefused(t *testing.T) {
	t.Parallel()
	browser := signIn(t, testkit.New(t), audit.Operator, "A")
	browser.header.Set("Sec-Fetch-Site", "cross-site")

	browser.post("/console/sign-out", nil).requireStatus(http.StatusForbidden)
}

func TestChosenLanguageOverridesTheBrowsers(t *testing.T) {
	t.Parallel()
	browser := newClient(t, testkit.New(t))

	page := browser.post("/console/language", url.Values{"language": {"ja"}, "next": {"/console/sign-in"}}).followRedirect()

	assert.Equal(t, "ログイン", page.getText("h1"))
}

func TestAdminChoosesTheMunicipality(t *testing.T) {
	t.Parallel()
	admin := signIn(t, testkit.New(t), audit.Admin, "")

	admin.post("/console/municipality", url.Values{"municipality": {"B"}})

	assert.Equal(t, "Minato Town", admin.get("/console/missing").getText(".brand span"))
}
