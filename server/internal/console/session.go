package console

import (
	"net/http"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/web"
)

const signInPath = "/console/sign-in"

func (c *console) listSessionRoutes() []route {
	return []route{
		{pattern: "GET /console/sign-in", role: anyone, handle: c.showSignIn},
		{pattern: "POST /console/sign-in", role: anyone, handle: c.signIn, formPage: c.showSignIn},
		{pattern: "POST /console/sign-out", role: anyone, handle: c.signOut},
		{pattern: "POST /console/language", role: anyone, handle: c.chooseLanguage},
		{pattern: "POST /console/municipality", role: audit.Admin, handle: c.chooseMunicipality},
		{pattern: "POST /console/keep-alive", role: audit.Operator, handle: c.keepSessionAlive},
	}
}

func (c *console) showSignIn(r *request) error {
	if r.member != nil && r.form.refusal == nil {
		return r.redirect(parseConsoleURL(r.form.getText("next")).String(), "")
	}
	return r.render("session/sign-in", nil)
}

func (c *console) signIn(r *request) error {
	token, err := c.services.Staff.SignIn(r.ctx, r.form.getText("email"), r.form.values.Get("password"), web.ClientAddress(r.ctx))
	if err != nil {
		return err
	}
	r.setCookie(sessionCookie, token, untilBrowserCloses)
	return r.redirect(parseConsoleURL(r.form.getText("next")).String(), "")
}

func (c *console) signOut(r *request) error {
	if err := c.services.Staff.SignOut(r.ctx, r.getCookie(sessionCookie)); err != nil {
		return err
	}
	r.deleteCookie(sessionCookie)
	return r.redirect(signInPath, "session.signedOut")
}

func (c *console) chooseLanguage(r *request) error {
	r.setCookie(languageCookie, matchLanguage(r.form.getText("language")), preferenceLifetime)
	return r.redirect(parseConsoleURL(r.form.getText("next")).String(), "")
}

// chooseMunicipality returns to the top of the section, because the page itself
// may show a record of the other municipality.
func (c *console) chooseMunicipality(r *request) error {
	r.municipality = r.form.getText("municipality")
	return r.redirect(getSectionPath(r.getReferringURL().Path), "")
}

// keepSessionAlive is called while a member types. Authentication has already restarted the idle timeout.
func (c *console) keepSessionAlive(r *request) error {
	r.writer.WriteHeader(http.StatusNoContent)
	return nil
}
