package console

import (
	"context"
	"net/url"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/checkup"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/postgres/db"
)

const checkupsPath = "/console/checkups"

func (c *console) listCheckupRoutes() []route {
	return []route{
		{pattern: "GET /console/checkups", role: audit.Operator, handle: c.showCheckups},
		{pattern: "POST /console/checkups/confirm", role: audit.Operator, handle: c.confirmCheckups, formPage: c.showCheckups},
		{pattern: "POST /console/checkups/confirm-all", role: audit.Operator, handle: c.confirmAllCheckups},
		{pattern: "POST /console/checkups/void", role: audit.Operator, handle: c.voidCheckups, formPage: c.showCheckups},
		{pattern: "GET /console/checkups/new", role: audit.Operator, handle: c.showCheckupForm},
		{pattern: "POST /console/checkups/new", role: audit.Operator, handle: c.createCheckup, formPage: c.showCheckupForm},
		{pattern: "GET /console/checkups/import", role: audit.Operator, handle: c.showCheckupImport},
		{pattern: "GET /console/checkups/template.csv", role: audit.Operator, handle: sendCheckupTemplate},
		{pattern: "POST /console/checkups/import", role: audit.Operator, handle: c.previewCheckupImport, formPage: c.showCheckupImport, maxBodyBytes: maxCSVBodyBytes},
		{pattern: "POST /console/checkups/import/save", role: audit.Operator, handle: c.saveCheckupImport, formPage: c.showCheckupImport},
	}
}

type checkupListPage struct {
	Page         page[db.ListCheckupsRow]
	Status       string
	Statuses     []string
	IsFiltered   bool
	PendingCount int
	// ListedAt bounds "confirm all" to what had been entered when the page was shown.
	ListedAt string
}

func (c *console) showCheckups(r *request) error {
	r.form.setDefault("status", ledger.StatusPending)
	listedAt, pageRange := c.services.Clock.Now(), r.getPageRange()
	query := checkup.Query{
		Municipality: r.municipality, Status: r.form.getText("status"), Kind: r.form.getText("kind"),
		ParticipantNumber: r.form.getText("q"), Limit: pageRange.limit, Offset: pageRange.offset,
	}
	rows, err := c.services.Checkup.List(r.ctx, r.actor, query)
	if err != nil {
		return err
	}
	pendingCount, err := c.countPendingCheckups(r)
	if err != nil {
		return err
	}
	return r.render("checkups/list", checkupListPage{
		Page: newPage(r, rows), PendingCount: pendingCount, ListedAt: listedAt.Format(time.RFC3339Nano),
		Status: query.Status, Statuses: []string{ledger.StatusPending, ledger.StatusConfirmed, ledger.StatusVoid},
		IsFiltered: query.Kind != "" || query.ParticipantNumber != "",
	})
}

func (c *console) countPendingCheckups(r *request) (int, error) {
	summary, err := c.services.Checkup.GetPendingSummary(r.ctx, r.municipality)
	return summary.Count, err
}

func (c *console) confirmCheckups(r *request) error {
	return settleCheckups(r, c.services.Checkup.Confirm, "checkups.confirmed")
}

func (c *console) voidCheckups(r *request) error {
	return settleCheckups(r, c.services.Checkup.Void, "checkups.voided")
}

// settleCheckups applies settle to the row whose button was pressed, or else to the ticked rows.
func settleCheckups(r *request, settle func(context.Context, audit.Actor, []uuid.UUID) (int, error), flashID string) error {
	field := "ids"
	if r.form.values.Has("id") {
		field = "id"
	}
	checkupIDs := r.form.getIDs(field)
	if err := r.form.getError(); err != nil {
		return err
	}
	settledCount, err := settle(r.ctx, r.actor, checkupIDs)
	if err != nil {
		return err
	}
	if settledCount < len(checkupIDs) {
		flashID += "Partly"
	}
	sameFilters := url.URL{Path: checkupsPath, RawQuery: r.getReferringURL().RawQuery}
	return r.redirect(sameFilters.String(), flashID, "Count", settledCount, "Total", len(checkupIDs))
}

func (c *console) confirmAllCheckups(r *request) error {
	listedAt := parseField(r.form, "listedAt", func(text string) (time.Time, error) { return time.Parse(time.RFC3339Nano, text) })
	if err := r.form.getError(); err != nil {
		return err
	}
	confirmedCount, err := c.services.Checkup.ConfirmAll(r.ctx, r.actor, r.municipality, listedAt)
	if err != nil {
		return err
	}
	return r.redirect(checkupsPath, "checkups.confirmed", "Count", confirmedCount)
}
