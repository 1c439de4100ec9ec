package console

import (
	"cmp"

	"sanpoint.app/server/internal/notice"
)

// bothMunicipalities is the form's value for a program-wide notice, so that a missing field never means everyone.
const bothMunicipalities = "both"

type noticeForm struct {
	ActionURL   string
	BackURL     string
	IsNew       bool
	IsPublished bool
}

func (c *console) showNewNoticeForm(r *request) error {
	r.form.setDefault("municipality", r.municipality)
	return r.render("notices/form", noticeForm{ActionURL: noticesPath + "/new", BackURL: noticesPath, IsNew: true})
}

func (c *console) showNoticeForm(r *request) error {
	view, err := c.loadNotice(r)
	if err != nil {
		return err
	}
	if err := r.actor.Authorize(view.Audience); err != nil {
		return err
	}
	r.form.setDefault("municipality", cmp.Or(view.Audience, bothMunicipalities))
	r.form.setDefault("title", view.Notice.Title)
	r.form.setDefault("body", view.Notice.Body)
	r.form.setDefaultImage(view.Notice.ImageID)
	path := formatNoticePath(view.Notice.ID)
	return r.render("notices/form", noticeForm{ActionURL: path + "/edit", BackURL: path, IsPublished: view.Notice.Status == notice.StatusPublished})
}

func (c *console) createNotice(r *request) error {
	content, err := readNoticeContent(r)
	if err != nil {
		return err
	}
	id, err := c.services.Notice.CreateDraft(r.ctx, r.actor, content)
	if err != nil {
		return err
	}
	return r.redirect(formatNoticePath(id), "notices.drafted")
}

func (c *console) editNotice(r *request) error {
	id, err := r.getPathID("id")
	if err != nil {
		return err
	}
	content, err := readNoticeContent(r)
	if err != nil {
		return err
	}
	if err := c.services.Notice.Edit(r.ctx, r.actor, id, content); err != nil {
		return err
	}
	return r.redirect(formatNoticePath(id), "common.saved")
}

func readNoticeContent(r *request) (notice.Content, error) {
	municipality := cmp.Or(r.form.getText("municipality"), r.municipality)
	if municipality == bothMunicipalities {
		municipality = ""
	}
	imageID, err := r.saveFormImage()
	return notice.Content{Municipality: municipality, Title: r.form.getText("title"), Body: r.form.getText("body"), ImageID: imageID}, err
}
