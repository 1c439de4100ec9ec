package console

import (
	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/event"
	"sanpoint.app/server/internal/postgres/db"
)

func (c *console) listEventRoutes() []route {
	return []route{
		{pattern: "GET /console/events", role: audit.Operator, handle: c.showEvents},
		{pattern: "GET /console/events/new", role: audit.Operator, handle: c.showNewEventForm},
		{pattern: "POST /console/events/new", role: audit.Operator, handle: c.createEvent, formPage: c.showNewEventForm, maxBodyBytes: maxImageFormBytes},
		{pattern: "GET /console/events/{id}", role: audit.Operator, handle: c.showEvent},
		{pattern: "GET /console/events/{id}/edit", role: audit.Operator, handle: c.showEditEventForm},
		{pattern: "POST /console/events/{id}/edit", role: audit.Operator, handle: c.updateEvent, formPage: c.showEditEventForm, maxBodyBytes: maxImageFormBytes},
		{pattern: "POST /console/events/{id}/cancel", role: audit.Operator, handle: c.cancelEvent, formPage: c.showEvent},
		{pattern: "POST /console/events/{id}/reissue", role: audit.Operator, handle: c.reissueEventCode, formPage: c.showEvent},
		{pattern: "POST /console/events/{id}/check-in", role: audit.Operator, handle: c.checkInAtDesk, formPage: c.showEvent},
		{pattern: "GET /console/events/{id}/code", role: audit.Operator, handle: c.showEventCode},
		{pattern: "POST /console/events/{id}/display-code", role: anyone, handle: c.sendDisplayCode},
	}
}

// eventSummary is an event as the list and the detail page show it.
type eventSummary struct {
	db.Event
	Status        event.Status
	AttendeeCount int
}

type eventListPage struct {
	Page    page[eventSummary]
	IsEnded bool
}

type eventPage struct {
	Event     eventSummary
	Attendees page[db.ListEventAttendeesRow]
}

func (c *console) showEvents(r *request) error {
	isEnded := r.form.getBool("ended")
	rows, err := c.services.Event.Search(r.ctx, r.actor, r.municipality, isEnded, readEventQuery(r))
	if err != nil {
		return err
	}
	summaries := make([]eventSummary, len(rows))
	for index, row := range rows {
		summaries[index] = c.summarizeEvent(row.Event, row.AttendeeCount)
	}
	return r.render("events/list", eventListPage{Page: newPage(r, summaries), IsEnded: isEnded})
}

func (c *console) showEvent(r *request) error {
	found, err := c.getPathEvent(r)
	if err != nil {
		return err
	}
	attendeeCount, err := c.services.Event.CountAttendees(r.ctx, found)
	if err != nil {
		return err
	}
	attendees, err := c.services.Event.ListAttendees(r.ctx, found, readEventQuery(r))
	if err != nil {
		return err
	}
	return r.render("events/detail", eventPage{Event: c.summarizeEvent(found, attendeeCount), Attendees: newPage(r, attendees)})
}

func (c *console) cancelEvent(r *request) error {
	eventID, err := r.getPathID("id")
	if err != nil {
		return err
	}
	if err := c.services.Event.Cancel(r.ctx, r.actor, eventID); err != nil {
		return err
	}
	return r.redirect(formatEventPath(eventID), "events.cancelled")
}

func (c *console) checkInAtDesk(r *request) error {
	eventID, err := r.getPathID("id")
	if err != nil {
		return err
	}
	resident, err := c.services.Event.CheckInAtDesk(r.ctx, r.actor, eventID, r.form.getText("participantNumber"))
	if err != nil {
		return err
	}
	return r.redirect(formatEventPath(eventID), "events.checkedIn",
		"Nickname", resident.Nickname, "Number", formatParticipantNumber(resident.ParticipantNumber))
}

func (c *console) getPathEvent(r *request) (db.Event, error) {
	eventID, err := r.getPathID("id")
	if err != nil {
		return db.Event{}, err
	}
	return c.services.Event.Get(r.ctx, r.actor, eventID)
}

func (c *console) summarizeEvent(found db.Event, attendeeCount int) eventSummary {
	return eventSummary{Event: found, Status: event.StatusAt(found, c.services.Clock.Now()), AttendeeCount: attendeeCount}
}

func readEventQuery(r *request) event.Query {
	pageRange := r.getPageRange()
	return event.Query{Search: r.form.getText("q"), Limit: pageRange.limit, Offset: pageRange.offset}
}

func formatEventPath(eventID uuid.UUID) string {
	return "/console/events/" + eventID.String()
}
