package console

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/notice"
)

const noticesPath = "/console/notices"

var noticeStatuses = []string{notice.StatusDraft, notice.StatusScheduled, notice.StatusPublished, notice.StatusWithdrawn}

func (c *console) listNoticeRoutes() []route {
	return []route{
		{pattern: "GET /console/notices", role: audit.Operator, handle: c.listNotices},
		{pattern: "GET /console/notices/new", role: audit.Operator, handle: c.showNewNoticeForm},
		{pattern: "POST /console/notices/new", role: audit.Operator, handle: c.createNotice, formPage: c.showNewNoticeForm, maxBodyBytes: maxImageFormBytes},
		{pattern: "GET /console/notices/{id}", role: audit.Operator, handle: c.showNotice},
		{pattern: "GET /console/notices/{id}/edit", role: audit.Operator, handle: c.showNoticeForm},
		{pattern: "POST /console/notices/{id}/edit", role: audit.Operator, handle: c.editNotice, formPage: c.showNoticeForm, maxBodyBytes: maxImageFormBytes},
		{pattern: "POST /console/notices/{id}/schedule", role: audit.Operator, handle: c.scheduleNotice, formPage: c.showNotice},
		{pattern: "POST /console/notices/{id}/unschedule", role: audit.Operator, handle: c.newNoticeAction((*notice.Service).Unschedule, "notices.unscheduled"), formPage: c.showNotice},
		{pattern: "POST /console/notices/{id}/publish", role: audit.Operator, handle: c.newNoticeAction((*notice.Service).Publish, "notices.published"), formPage: c.showNotice},
		{pattern: "POST /console/notices/{id}/withdraw", role: audit.Operator, handle: c.newNoticeAction((*notice.Service).Withdraw, "notices.withdrawn"), formPage: c.showNotice},
		{pattern: "POST /console/notices/{id}/delete", role: audit.Operator, handle: c.deleteNotice, formPage: c.showNotice},
	}
}

// noticeView is a notice as the templates see it.
type noticeView struct {
	notice.Counted
	// Audience is empty for both municipalities.
	Audience string
	Excerpt  string
	Body     []notice.Segment
	// CanChange is false for a program-wide notice, unless the member is an admin.
	CanChange bool
}

func newNoticeView(actor audit.Actor, counted notice.Counted) noticeView {
	audience := notice.GetAudience(counted.Notice)
	return noticeView{
		Counted: counted, Audience: audience, CanChange: actor.CanAccess(audience),
		Excerpt: notice.FormatExcerpt(counted.Notice.Body), Body: notice.SplitBody(counted.Notice.Body),
	}
}

type noticeList struct {
	Page     page[noticeView]
	Status   string
	Statuses []string
}

func (c *console) listNotices(r *request) error {
	status := r.form.getText("status")
	if !slices.Contains(noticeStatuses, status) {
		status = ""
	}
	pageRange := r.getPageRange()
	notices, err := c.services.Notice.ListForStaff(r.ctx, r.actor, notice.Filter{
		Municipality: r.municipality, Status: status, Search: r.form.getText("q"), Limit: pageRange.limit, Offset: pageRange.offset,
	})
	if err != nil {
		return err
	}
	views := make([]noticeView, len(notices))
	for index, counted := range notices {
		views[index] = newNoticeView(r.actor, counted)
	}
	return r.render("notices/list", noticeList{Page: newPage(r, views), Status: status, Statuses: noticeStatuses})
}

func (c *console) loadNotice(r *request) (noticeView, error) {
	id, err := r.getPathID("id")
	if err != nil {
		return noticeView{}, err
	}
	counted, err := c.services.Notice.GetForStaff(r.ctx, r.actor, id)
	return newNoticeView(r.actor, counted), err
}

func (c *console) showNotice(r *request) error {
	view, err := c.loadNotice(r)
	if err != nil {
		return err
	}
	if view.Notice.Status == notice.StatusScheduled {
		r.form.setDefault("publishAt", view.Notice.PublishedAt.In(c.services.Clock.Location()).Format(dateTimeLayout))
	}
	return r.render("notices/detail", view)
}

// newNoticeAction returns a handler that applies act to the notice in the path and shows it again.
func (c *console) newNoticeAction(act func(*notice.Service, context.Context, audit.Actor, uuid.UUID) error, flashID string) func(*request) error {
	return func(r *request) error {
		id, err := r.getPathID("id")
		if err != nil {
			return err
		}
		if err := act(c.services.Notice, r.ctx, r.actor, id); err != nil {
			return err
		}
		return r.redirect(formatNoticePath(id), flashID)
	}
}

func (c *console) scheduleNotice(r *request) error {
	id, err := r.getPathID("id")
	if err != nil {
		return err
	}
	publishAt := r.form.getDateTime("publishAt")
	if err := r.form.getError(); err != nil {
		return err
	}
	if err := c.services.Notice.Schedule(r.ctx, r.actor, id, publishAt); err != nil {
		return err
	}
	return r.redirect(formatNoticePath(id), "notices.scheduled")
}

func (c *console) deleteNotice(r *request) error {
	id, err := r.getPathID("id")
	if err != nil {
		return err
	}
	if err := c.services.Notice.DeleteDraft(r.ctx, r.actor, id); err != nil {
		return err
	}
	return r.redirect(noticesPath, "notices.deleted")
}

func formatNoticePath(id uuid.UUID) string {
	return noticesPath + "/" + id.String()
}
