package console

import (
	"cmp"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/event"
	"sanpoint.app/server/internal/images"
	"sanpoint.app/server/internal/postgres/db"
)

type eventFormPage struct {
	// Event is nil for a new event.
	Event         *db.Event
	MaxPoints     int
	MaxImageBytes int64
	// LostImage is true when a refused form had a file, which a browser does not select again.
	LostImage bool
}

func renderEventForm(r *request, edited *db.Event) error {
	return r.render("events/form", eventFormPage{
		Event: edited, MaxPoints: event.MaxPoints, MaxImageBytes: images.MaxBytes, LostImage: len(r.form.files[images.FieldName]) > 0,
	})
}

func (c *console) showNewEventForm(r *request) error {
	r.form.setDefault("codeMode", event.ModePoster)
	return renderEventForm(r, nil)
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
	return renderEventForm(r, &edited)
}

func (c *console) createEvent(r *request) error {
	fields, err := c.readEventForm(r, nil)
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
	fields, err := c.readEventForm(r, edited.ImageID)
	if err != nil {
		return err
	}
	if err := c.services.Event.Update(r.ctx, r.actor, edited.ID, fields); err != nil {
		return err
	}
	return r.redirect(formatEventPath(edited.ID), "common.saved")
}

// readEventForm stores an uploaded image only when the other fields are valid.
func (c *console) readEventForm(r *request, currentImageID *uuid.UUID) (event.Fields, error) {
	fields := event.Fields{
		Title:       r.form.getText("title"),
		Venue:       r.form.getText("venue"),
		Description: r.form.getText("description"),
		StartsAt:    r.form.getDateTime("startsAt"),
		EndsAt:      r.form.getDateTime("endsAt"),
		Points:      r.form.getInt("points"),
		CodeMode:    r.form.getText("codeMode"),
	}
	if err := cmp.Or(r.form.getError(), fields.Validate()); err != nil {
		return fields, err
	}
	if r.form.getBool("removeImage") {
		currentImageID = nil
	}
	uploadedImageID, err := c.services.Images.SaveFromForm(r.ctx, r.MultipartForm)
	fields.ImageID = cmp.Or(uploadedImageID, currentImageID)
	return fields, err
}
