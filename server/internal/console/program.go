package console

import (
	"slices"
	"strconv"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/program"
)

const (
	programPath = "/console/program"
	termsPath   = "/console/program/terms"
)

func (c *console) listProgramRoutes() []route {
	return slices.Concat([]route{
		{pattern: "GET /console/program", role: audit.Manager, handle: c.showProgramDetails},
		{pattern: "POST /console/program", role: audit.Manager, handle: c.updateProgramDetails, formPage: c.showProgramDetails},
		{pattern: "GET /console/program/terms", role: audit.Manager, handle: c.showTerms},
		{pattern: "POST /console/program/terms", role: audit.Manager, handle: c.publishTerms, formPage: c.showTerms},
	}, c.listDistrictRoutes(), c.listRewardOptionRoutes())
}

func (c *console) showProgramDetails(r *request) error {
	status, err := c.services.Program.GetStatus(r.ctx, r.municipality)
	if err != nil {
		return err
	}
	r.form.setDefaultLocalized("name", status.Name)
	r.form.setDefault("contactPhone", status.ContactPhone)
	r.form.setDefault("contactEmail", status.ContactEmail)
	r.form.setDefaultLocalized("contactHours", status.ContactHours)
	return r.render("program/details", nil)
}

func (c *console) updateProgramDetails(r *request) error {
	err := c.services.Settings.UpdateDetails(r.ctx, r.actor, r.municipality, program.Details{
		Name:         r.form.getLocalized("name"),
		ContactPhone: r.form.getText("contactPhone"),
		ContactEmail: r.form.getText("contactEmail"),
		ContactHours: r.form.getLocalized("contactHours"),
	})
	if err != nil {
		return err
	}
	return r.redirect(programPath, "common.saved")
}

func (c *console) showTerms(r *request) error {
	versions, err := c.services.Settings.ListTerms(r.ctx, r.municipality)
	if err != nil {
		return err
	}
	// After a conflict the page shows the newer version, so the next submit is based on it.
	r.form.values.Set("baseVersion", strconv.Itoa(len(versions)))
	if len(versions) > 0 {
		r.form.setDefaultLocalized("body", versions[0].Body)
	}
	return r.render("program/terms", versions)
}

func (c *console) publishTerms(r *request) error {
	baseVersion := r.form.getInt("baseVersion")
	if err := r.form.getError(); err != nil {
		return err
	}
	if err := c.services.Settings.PublishTerms(r.ctx, r.actor, r.municipality, baseVersion, r.form.getLocalized("body")); err != nil {
		return err
	}
	return r.redirect(termsPath, "program.termsPublished", "Version", baseVersion+1)
}
