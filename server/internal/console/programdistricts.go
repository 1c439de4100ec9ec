package console

import (
	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/postgres/db"
)

const districtsPath = "/console/program/districts"

func (c *console) listDistrictRoutes() []route {
	return []route{
		{pattern: "GET /console/program/districts", role: audit.Manager, handle: c.showDistricts},
		{pattern: "POST /console/program/districts", role: audit.Manager, handle: c.addDistrict, formPage: c.showDistricts},
		{pattern: "GET /console/program/districts/{id}", role: audit.Manager, handle: c.withDistrict(c.showDistrict)},
		{pattern: "POST /console/program/districts/{id}", role: audit.Manager, handle: c.withDistrict(c.renameDistrict), formPage: c.withDistrict(c.showDistrict)},
		{pattern: "POST /console/program/districts/{id}/active", role: audit.Manager, handle: c.withDistrict(c.setDistrictActive), formPage: c.showDistricts},
		{pattern: "POST /console/program/districts/{id}/move-up", role: audit.Manager, handle: c.withDistrict(c.moveDistrictUp), formPage: c.showDistricts},
	}
}

// withDistrict passes handle the district that the path names.
func (c *console) withDistrict(handle func(*request, db.District) error) func(*request) error {
	return func(r *request) error {
		district, err := c.services.Settings.GetDistrict(r.ctx, r.actor, r.PathValue("id"))
		if err != nil {
			return err
		}
		return handle(r, district)
	}
}

func (c *console) showDistricts(r *request) error {
	districts, err := c.services.Settings.ListDistricts(r.ctx, r.municipality)
	if err != nil {
		return err
	}
	return r.render("program/districts", districts)
}

func (c *console) addDistrict(r *request) error {
	name := r.form.getLocalized("name")
	if err := c.services.Settings.AddDistrict(r.ctx, r.actor, r.municipality, name); err != nil {
		return err
	}
	return r.redirect(districtsPath, "program.added", "Name", name.In(r.locale.language))
}

func (c *console) showDistrict(r *request, district db.District) error {
	r.form.setDefaultLocalized("name", district.Name)
	return r.render("program/district", district)
}

func (c *console) renameDistrict(r *request, district db.District) error {
	if err := c.services.Settings.RenameDistrict(r.ctx, r.actor, district, r.form.getLocalized("name")); err != nil {
		return err
	}
	return r.redirect(districtsPath, "common.saved")
}

func (c *console) setDistrictActive(r *request, district db.District) error {
	if err := c.services.Settings.SetDistrictActive(r.ctx, r.actor, district, r.form.getBool("active")); err != nil {
		return err
	}
	return r.redirect(districtsPath, "common.saved")
}

func (c *console) moveDistrictUp(r *request, district db.District) error {
	if err := c.services.Settings.MoveDistrictUp(r.ctx, r.actor, district); err != nil {
		return err
	}
	return r.redirect(districtsPath+"#district-"+district.ID, "")
}
