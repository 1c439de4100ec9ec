package console

import (
	"cmp"
	"strings"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/program"
)

type navigationItem struct {
	Path    string
	LabelID string
	Icon    string
	role    audit.Role
	// countBadge, when set, returns the number of things that wait for staff.
	countBadge func(*request) (int, error)

	BadgeCount int
	IsCurrent  bool
}

func (c *console) listNavigationItems() []navigationItem {
	return []navigationItem{
		{Path: "/console", LabelID: "nav.overview", Icon: "layout-dashboard", role: audit.Operator},
		{Path: "/console/exchanges", LabelID: "nav.exchanges", Icon: "gift", role: audit.Operator, countBadge: c.countWaitingExchanges},
		{Path: "/console/gift-codes", LabelID: "nav.giftCodes", Icon: "ticket", role: audit.Operator},
		{Path: "/console/checkups", LabelID: "nav.checkups", Icon: "stethoscope", role: audit.Operator, countBadge: c.countPendingCheckups},
		{Path: "/console/events", LabelID: "nav.events", Icon: "calendar-check", role: audit.Operator},
		{Path: "/console/notices", LabelID: "nav.notices", Icon: "bell", role: audit.Operator},
		{Path: "/console/participants", LabelID: "nav.participants", Icon: "users", role: audit.Operator},
		{Path: "/console/reports", LabelID: "nav.reports", Icon: "chart-column", role: audit.Operator},
		{Path: "/console/malls", LabelID: "nav.malls", Icon: "store", role: audit.Manager},
		{Path: "/console/program", LabelID: "nav.program", Icon: "settings", role: audit.Manager},
		{Path: "/console/staff", LabelID: "nav.staff", Icon: "shield", role: audit.Manager},
		{Path: "/console/audit", LabelID: "nav.audit", Icon: "scroll-text", role: audit.Manager},
	}
}

type sidebar struct {
	Items []navigationItem
	// Municipality is the code of the one being worked on.
	Municipality   string
	Municipalities []option
	Setup          program.Status
}

func (r *request) loadSidebar() (*sidebar, error) {
	statuses, err := r.console.services.Program.ListStatuses(r.ctx)
	if err != nil {
		return nil, err
	}
	result := &sidebar{Municipality: r.municipality}
	for _, status := range statuses {
		unnamed, err := r.locale.translate("layout.unnamedMunicipality", "Code", status.Code)
		if err != nil {
			return nil, err
		}
		name := cmp.Or(status.Name.In(r.locale.language), unnamed)
		result.Municipalities = append(result.Municipalities, option{Value: status.Code, Label: name})
		if status.Code == r.municipality {
			result.Setup = status
		}
	}
	for _, item := range r.console.listNavigationItems() {
		if !r.actor.Role.Includes(item.role) {
			continue
		}
		item.IsCurrent = item.Path == getSectionPath(r.URL.Path)
		if item.countBadge != nil {
			if item.BadgeCount, err = item.countBadge(r); err != nil {
				return nil, err
			}
		}
		result.Items = append(result.Items, item)
	}
	return result, nil
}

// getSectionPath returns the first two segments of a console path, such as /console/events.
func getSectionPath(path string) string {
	segments := strings.Split(path, "/")
	return strings.Join(segments[:min(len(segments), 3)], "/")
}
