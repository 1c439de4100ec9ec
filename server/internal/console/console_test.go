package console_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/PuerkitoBio/goquery"
	"github.com/stretchr/testify/assert"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/testkit"
)

func TestEverySidebarLinkOpensForItsRoleInBothLanguages(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	for role, expectedLinkCount := range map[audit.Role]int{audit.Operator: 8, audit.Manager: 12} {
		for _, language := range []string{"en", "ja"} {
			browser := signIn(t, fixture, role, "A")
			browser.header.Set("Accept-Language", language)

			links := browser.get("/console/account").find(".menu nav a")

			assert.Equal(t, expectedLinkCount, links.Length())
			links.Each(func(_ int, link *goquery.Selection) {
				path := link.AttrOr("href", "")
				assert.Equal(t, http.StatusOK, browser.get(path).Code, "%s as %s in %s", path, role, language)
			})
		}
	}
}

func TestPagesAllowOnlyOwnScriptsAndAreNotCached(t *testing.T) {
	t.Parallel()

	header := newClient(t, testkit.New(t)).get("/console/sign-in").Header()

	assert.Contains(t, header.Get("Content-Security-Policy"), "script-src 'self';")
	assert.Equal(t, "no-store", header.Get("Cache-Control"))
}

func TestLinkedStylesheetIsServedForCaching(t *testing.T) {
	t.Parallel()
	browser := newClient(t, testkit.New(t))

	stylesheet := browser.get(browser.get("/console/sign-in").find("link[rel=stylesheet]").AttrOr("href", "")).requireStatus(http.StatusOK)

	assert.Contains(t, stylesheet.Header().Get("Cache-Control"), "immutable")
}

func TestUnknownAddressGetsTheNotFoundPage(t *testing.T) {
	t.Parallel()
	manager := signIn(t, testkit.New(t), audit.Manager, "A")

	for _, path := range []string{"/console/missing", "/console/staff/not-an-id", "/console/program/districts/missing"} {
		assert.Equal(t, "Page not found", manager.get(path).requireStatus(http.StatusNotFound).getText("h1"))
	}
}

func TestTextThatPostgreSQLCannotStoreIsRefused(t *testing.T) {
	t.Parallel()
	manager := signIn(t, testkit.New(t), audit.Manager, "A")

	for _, path := range []string{"/console/staff?q=%00", "/console/staff?q=%FF", "/console/program/districts/%00"} {
		manager.get(path).requireStatus(http.StatusUnprocessableEntity)
	}
	page := manager.post("/console/program/districts", url.Values{"name.ja": {"a\x00b"}})
	assert.Equal(t, "This entry is not valid.", page.getFieldError("name"))
}

func TestOversizedFormIsRefused(t *testing.T) {
	t.Parallel()
	manager := signIn(t, testkit.New(t), audit.Manager, "A")

	page := manager.post("/console/program/terms", url.Values{"body.en": {strings.Repeat("a", 512<<10)}})

	assert.Contains(t, page.requireStatus(http.StatusRequestEntityTooLarge).getText("[role=alert]"), "too large")
}

func TestFlashIsShownOnce(t *testing.T) {
	t.Parallel()
	manager := signIn(t, testkit.New(t), audit.Manager, "A")

	page := manager.post("/console/program/districts", url.Values{"name.ja": {"湖畔; \"<b>"}}).followRedirect()

	assert.Equal(t, "Added 湖畔; \"<b>.", page.getText("[role=status]"))
	assert.Empty(t, manager.get("/console/program/districts").getText("[role=status]"))
}

func TestDatabaseOutageGetsAnErrorPageAndNoSignOut(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	manager := signIn(t, fixture, audit.Manager, "A")
	fixture.Database.Pool.Close()

	page := manager.get("/console/staff")

	assert.GreaterOrEqual(t, page.Code, http.StatusInternalServerError)
	assert.Equal(t, "That didn't work", page.getText("h1"))
}
