package console

import (
	"cmp"
	"slices"
	"strings"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/profile"
)

// auditActionPrefix starts the message that names an audit action.
const auditActionPrefix = "audit.action."

// auditDetailPrefixes has, for each action whose detail contains codes, the start of the messages that name them.
var auditDetailPrefixes = map[string]string{
	"checkup.create":      "participants.kind.",
	"checkup.import":      "participants.kind.",
	"checkup.confirm":     "participants.kind.",
	"checkup.void":        "participants.kind.",
	"participant.suspend": "participants.suspensionReason.",
	"staff.change_role":   "role.",
}

func (c *console) listAuditRoutes() []route {
	return []route{
		{pattern: "GET /console/audit", role: audit.Manager, handle: c.showAuditLog, formPage: c.showAuditFilters},
	}
}

type auditPage struct {
	Page    page[db.ListAuditEntriesRow]
	Actions []option
	Staff   []option
}

// ActionLabel returns the translated name of action.
func (p auditPage) ActionLabel(action string) string {
	index := slices.IndexFunc(p.Actions, func(known option) bool { return known.Value == action })
	if index < 0 {
		return action
	}
	return p.Actions[index].Label
}

func (c *console) showAuditLog(r *request) error {
	filter, err := readAuditFilter(r)
	if err != nil {
		return err
	}
	entries, err := c.services.Audit.List(r.ctx, r.actor, filter)
	if err != nil {
		return err
	}
	for index, entry := range entries {
		entries[index].Detail = translateAuditDetail(r.locale, entry)
	}
	return c.renderAuditPage(r, entries)
}

// translateAuditDetail replaces each code in the detail of entry, such as "body_comp", with its name.
func translateAuditDetail(l *locale, entry db.ListAuditEntriesRow) string {
	prefix, hasCodes := auditDetailPrefixes[entry.Action]
	if !hasCodes {
		return entry.Detail
	}
	words := strings.Fields(entry.Detail)
	for index, word := range words {
		words[index] = cmp.Or(l.translateFirst([]string{prefix + word}), word)
	}
	return strings.Join(words, " ")
}

// showAuditFilters shows refused filters without any entries.
func (c *console) showAuditFilters(r *request) error {
	return c.renderAuditPage(r, nil)
}

func (c *console) renderAuditPage(r *request, entries []db.ListAuditEntriesRow) error {
	staff, err := c.services.Audit.ListStaff(r.ctx, r.actor, r.municipality)
	if err != nil {
		return err
	}
	data := auditPage{Page: newPage(r, entries)}
	for _, member := range staff {
		data.Staff = append(data.Staff, option{Value: member.ID.String(), Label: member.Name})
	}
	for _, id := range r.locale.messageIDs {
		if action, isAction := strings.CutPrefix(id, auditActionPrefix); isAction {
			data.Actions = append(data.Actions, option{Value: action, Label: r.locale.translateFirst([]string{id})})
		}
	}
	return r.render("audit/list", data)
}

func readAuditFilter(r *request) (audit.Filter, error) {
	rows := r.getPageRange()
	filter := audit.Filter{Municipality: r.municipality, Action: r.form.getText("action"), Limit: rows.limit, Offset: rows.offset}
	if r.form.getText("staff") != "" {
		filter.StaffID = new(r.form.getID("staff"))
	}
	if text := r.form.getText("participant"); text != "" {
		var isValid bool
		if filter.ParticipantNumber, isValid = profile.ParseParticipantNumber(text); !isValid {
			r.form.invalid.Add("participant", problem.Invalid, "participant must be a participant number")
		}
	}
	if from := r.form.getOptionalDate("from"); from != nil {
		filter.StartTime = new(calendar.StartOfDay(*from, r.form.location))
	}
	if to := r.form.getOptionalDate("to"); to != nil {
		filter.EndTime = new(calendar.StartOfDay(to.AddDate(0, 0, 1), r.form.location))
	}
	if filter.StartTime != nil && filter.EndTime != nil && !filter.EndTime.After(*filter.StartTime) {
		r.form.invalid.Add("to", problem.OutOfRange, "to must not be before from")
	}
	return filter, r.form.getError()
}
