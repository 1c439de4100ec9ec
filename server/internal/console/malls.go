package console

import (
	"cmp"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/mall"
	"sanpoint.app/server/internal/postgres/db"
)

const (
	mallsPath          = "/console/malls"
	defaultMallRadiusM = 150
)

type mallCard struct {
	db.ListMallUsageRow
	Outline mallOutline
}

func (c *console) listMallRoutes() []route {
	return []route{
		{pattern: "GET /console/malls", role: audit.Manager, handle: c.showMalls},
		{pattern: "GET /console/malls/new", role: audit.Manager, handle: c.showNewMallForm},
		{pattern: "POST /console/malls/new", role: audit.Manager, handle: c.createMall, formPage: c.showNewMallForm},
		{pattern: "GET /console/malls/{id}", role: audit.Manager, handle: c.showMallForm},
		{pattern: "POST /console/malls/{id}", role: audit.Manager, handle: c.updateMall, formPage: c.showMallForm},
	}
}

func (c *console) showMalls(r *request) error {
	rows, err := c.services.Mall.ListUsage(r.ctx, r.actor, r.municipality)
	if err != nil {
		return err
	}
	cards := make([]mallCard, len(rows))
	for index, row := range rows {
		cards[index] = mallCard{row, drawMallOutline(row.Mall)}
	}
	return r.render("malls/list", cards)
}

func (c *console) showNewMallForm(r *request) error {
	fillMallForm(r.form, db.Mall{OpensAt: "10:00", ClosesAt: "21:00", Active: true})
	return r.render("malls/form", nil)
}

func (c *console) showMallForm(r *request) error {
	mallID, err := r.getPathID("id")
	if err != nil {
		return err
	}
	stored, err := c.services.Mall.Get(r.ctx, r.actor, mallID)
	if err != nil {
		return err
	}
	fillMallForm(r.form, stored)
	return r.render("malls/form", new(drawMallOutline(stored)))
}

func (c *console) createMall(r *request) error {
	fields, err := readMallForm(r.form)
	if err != nil {
		return err
	}
	if _, err := c.services.Mall.Create(r.ctx, r.actor, r.municipality, fields); err != nil {
		return err
	}
	return r.redirect(mallsPath, "malls.saved")
}

func (c *console) updateMall(r *request) error {
	mallID, err := r.getPathID("id")
	if err != nil {
		return err
	}
	fields, err := readMallForm(r.form)
	if err != nil {
		return err
	}
	if err := c.services.Mall.Update(r.ctx, r.actor, mallID, fields); err != nil {
		return err
	}
	return r.redirect(mallsPath, "malls.saved")
}

func fillMallForm(form *form, stored db.Mall) {
	form.setDefaultLocalized("name", stored.Name)
	form.setDefaultLocalized("address", stored.Address)
	form.setDefaultLocalized("description", stored.Description)
	form.setDefault("opensAt", stored.OpensAt)
	form.setDefault("closesAt", stored.ClosesAt)
	form.setDefault("points", mall.FormatPoints(stored.Points))
	form.setDefault("radiusM", cmp.Or(stored.RadiusM, defaultMallRadiusM))
	form.setDefault("active", stored.Active)
}

func readMallForm(form *form) (mall.Fields, error) {
	fields := mall.Fields{
		Name:        form.getLocalized("name"),
		Address:     form.getLocalized("address"),
		Description: form.getLocalized("description"),
		OpensAt:     form.getText("opensAt"),
		ClosesAt:    form.getText("closesAt"),
		Points:      form.getText("points"),
		Active:      form.getBool("active"),
	}
	if form.getText("radiusM") != "" {
		fields.RadiusM = form.getInt("radiusM")
	}
	return fields, form.getError()
}
