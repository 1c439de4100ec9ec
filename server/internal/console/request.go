package console

import (
	"cmp"
	"context"
	"net/http"
	"net/url"
	"path"
	"slices"
	"strings"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/program"
	"sanpoint.app/server/internal/staff"
)

// request is what a handler reads from and responds through.
type request struct {
	*http.Request
	ctx     context.Context
	writer  http.ResponseWriter
	console *console
	locale  *locale
	form    *form
	// member is nil when nobody is signed in.
	member *staff.Member
	actor  audit.Actor
	// municipality is the one being worked on: the member's own, or an admin's choice.
	municipality string
	// pageURL is the address of the page being shown, which differs from URL after a refused form.
	pageURL *url.URL
	status  int
}

func (c *console) newRequest(w http.ResponseWriter, httpRequest *http.Request) *request {
	r := &request{
		Request: httpRequest, ctx: httpRequest.Context(), writer: w, console: c,
		form:    &form{values: url.Values{}, location: c.services.Clock.Location()},
		pageURL: httpRequest.URL, status: http.StatusOK,
	}
	r.locale = c.locales[matchLanguage(r.getCookie(languageCookie), r.Header.Get("Accept-Language"))]
	return r
}

// selectMunicipality prefers the municipality that the submitted page showed,
// because an admin may have chosen the other one in another tab since.
func (r *request) selectMunicipality() {
	chosen := cmp.Or(r.form.getText("pageMunicipality"), r.getCookie(municipalityCookie))
	if !slices.Contains(program.MunicipalityCodes, chosen) {
		chosen = program.MunicipalityCodes[0]
	}
	r.municipality = cmp.Or(r.actor.Municipality, chosen)
}

// getPathID returns a UUID path parameter, or a NotFound error.
//
//nolint:unparam // name ties each call to its route's pattern, as with PathValue.
func (r *request) getPathID(name string) (uuid.UUID, error) {
	id, err := uuid.Parse(r.PathValue(name))
	if err != nil {
		return uuid.Nil, problem.New(problem.NotFound, "path parameter %s must be a UUID", name)
	}
	return id, nil
}

// redirect ends a successful write. The next page shows the message flashID, unless it is empty.
func (r *request) redirect(target, flashID string, arguments ...any) error {
	if flashID != "" {
		text, err := r.locale.translate(flashID, arguments...)
		if err != nil {
			return err
		}
		r.setCookie(flashCookie, text, flashLifetime)
	}
	// The next page must show the municipality that was written to.
	if r.actor.Role == audit.Admin {
		r.setCookie(municipalityCookie, r.municipality, preferenceLifetime)
	}
	http.Redirect(r.writer, r.Request, target, http.StatusSeeOther)
	return nil
}

// getReferringURL returns the console page that the request came from. After a
// refused form, the Referer is that form's action, so the page sends its own address.
func (r *request) getReferringURL() *url.URL {
	return parseConsoleURL(cmp.Or(r.form.getText("pageURL"), r.Referer()))
}

// getReturnURL returns the page to come back to after signing in.
func (r *request) getReturnURL() *url.URL {
	if r.Method == http.MethodGet {
		return parseConsoleURL(r.URL.String())
	}
	return r.getReferringURL()
}

// parseConsoleURL keeps the path and query of rawURL. Anything outside the console becomes rootPath.
func parseConsoleURL(rawURL string) *url.URL {
	parsed, err := url.Parse(rawURL)
	if err != nil || !strings.HasPrefix(path.Clean(parsed.Path)+"/", rootPath+"/") {
		return &url.URL{Path: rootPath}
	}
	return &url.URL{Path: path.Clean(parsed.Path), RawQuery: parsed.RawQuery}
}
