package console

import (
	"net/http"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/web"
)

const accountPath = "/console/account"

func (c *console) listPasswordRoutes() []route {
	return []route{
		{pattern: "GET /console/forgot-password", role: anyone, handle: c.showForgotPassword},
		{pattern: "POST /console/forgot-password", role: anyone, handle: c.requestPasswordReset, formPage: c.showForgotPassword},
		{pattern: "GET /console/set-password", role: anyone, handle: c.showSetPassword},
		{pattern: "POST /console/set-password", role: anyone, handle: c.setPassword, formPage: c.showSetPassword},
		{pattern: "GET /console/account", role: audit.Operator, handle: c.showOwnAccount},
		{pattern: "POST /console/account", role: audit.Operator, handle: c.changePassword, formPage: c.showOwnAccount},
		{pattern: "POST /console/account/digest", role: audit.Operator, handle: c.chooseDigest},
	}
}

func (c *console) showForgotPassword(r *request) error {
	return r.render("password/forgot", nil)
}

func (c *console) requestPasswordReset(r *request) error {
	if err := c.services.Staff.RequestPasswordReset(r.ctx, r.form.getText("email"), web.ClientAddress(r.ctx)); err != nil {
		return err
	}
	return r.redirect(signInPath, "password.resetRequested")
}

// showSetPassword does not use up the link: mail scanners open links too.
func (c *console) showSetPassword(r *request) error {
	member, err := c.services.Staff.GetMemberByLink(r.ctx, r.form.getText("token"))
	if problem.CodeOf(err) == problem.InvalidCode {
		r.status, r.form.refusal = http.StatusGone, nil
		return r.render("password/expired", nil)
	}
	if err != nil {
		return err
	}
	return r.render("password/set", member)
}

func (c *console) setPassword(r *request) error {
	password, err := readNewPassword(r.form)
	if err != nil {
		return err
	}
	sessionToken, err := c.services.Staff.SetPassword(r.ctx, r.form.getText("token"), password)
	if err != nil {
		return err
	}
	r.setCookie(sessionCookie, sessionToken, untilBrowserCloses)
	return r.redirect(rootPath, "password.saved")
}

func (c *console) showOwnAccount(r *request) error {
	isEnabled, err := c.services.Staff.IsDigestEnabled(r.ctx, *r.member)
	if err != nil {
		return err
	}
	r.form.setDefault("digest", isEnabled)
	return r.render("password/account", nil)
}

func (c *console) changePassword(r *request) error {
	password, err := readNewPassword(r.form)
	if err != nil {
		return err
	}
	sessionToken, err := c.services.Staff.ChangePassword(r.ctx, *r.member, r.form.values.Get("currentPassword"), password, web.ClientAddress(r.ctx))
	if err != nil {
		return err
	}
	r.setCookie(sessionCookie, sessionToken, untilBrowserCloses)
	return r.redirect(accountPath, "password.changed")
}

func (c *console) chooseDigest(r *request) error {
	if err := c.services.Staff.SetDigestEnabled(r.ctx, *r.member, r.form.getBool("digest")); err != nil {
		return err
	}
	return r.redirect(accountPath, "common.saved")
}

func readNewPassword(f *form) (string, error) {
	password := f.values.Get("password")
	if password != f.values.Get("confirmation") {
		return "", problem.InvalidField("confirmation", problem.Invalid, "confirmation must equal password")
	}
	return password, nil
}
