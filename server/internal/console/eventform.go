package console

import (
	"sanpoint.app/server/internal/event"
	"sanpoint.app/server/internal/postgres/db"
)

type eventFormPage struct {
	// Event is nil for a new event.
	Event     *db.Event
	MaxPoints int
}

func (c *console) showNewEventForm(r *request) error {
	r.form.setDefault("codeMode", event.ModePoster)
	return r.render("events/form", eventFormPage{MaxPoints: event.MaxPoints})
}

func (c *console) showEditEventForm(r *request) error {
	edited, err := c.getPathEvent(r)
	if err != nil {
		return err
	}
	location := c.services.Clock.Location()
	r.form.setDefault("title", edited.Title)
	r.form.setDefault("venue", edited.Venue)
	r.form.setDefault("description", edited.Description)
	r.form.setDefault("startsAt", edited.StartsAt.In(location).Format(dateTimeLayout))
	r.form.setDefault("endsAt", edited.EndsAt.In(location).Format(dateTimeLayout))
	r.form.setDefault("points", edited.Points)
	r.form.setDefault("codeMode", edited.CodeMode)
	r.form.setDefaultImage(edited.ImageID)
	return r.render("events/form", eventFormPage{Event: &edited, MaxPoints: event.MaxPoints})
}

func (c *console) createEvent(r *request) error {
	fields, err := readEventForm(r)
	if err != nil {
		return err
	}
	created, err := c.services.Event.Create(r.ctx, r.actor, r.municipality, fields)
	if err != nil {
		return err
	}
	return r.redirect(formatEventPath(created.ID), "events.created")
}

func (c *console) updateEvent(r *request) error {
	edited, err := c.getPathEvent(r)
	if err != nil {
		return err
	}
	fields, err := readEventForm(r)
	if err != nil {
		return err
	}
	if err := c.services.Event.Update(r.ctx, r.actor, edited.ID, fields); err != nil {
		return err
	}
	return r.redirect(formatEventPath(edited.ID), "common.saved")
}

func readEventForm(r *request) (event.Fields, error) {
	imageID, err := r.saveFormImage()
	if err != nil {
		return event.Fields{}, err
	}
	fields := event.Fields{
		Title:       r.form.getText("title"),
		Venue:       r.form.getText("venue"),
		Description: r.form.getText("description"),
		StartsAt:    r.form.getDateTime("startsAt"),
		EndsAt:      r.form.getDateTime("endsAt"),
		Points:      r.form.getInt("points"),
		CodeMode:    r.form.getText("codeMode"),
		ImageID:     imageID,
	}
	return fields, r.form.getError()
}
