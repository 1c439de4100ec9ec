package console

import (
	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/staff"
)

const staffPath = "/console/staff"

func (c *console) listStaffRoutes() []route {
	return []route{
		{pattern: "GET /console/staff", role: audit.Manager, handle: c.showStaffList},
		{pattern: "GET /console/staff/new", role: audit.Manager, handle: c.showStaffInvitation},
		{pattern: "POST /console/staff/new", role: audit.Manager, handle: c.inviteStaff, formPage: c.showStaffInvitation},
		{pattern: "GET /console/staff/{id}", role: audit.Manager, handle: c.showStaffMember},
		{pattern: "POST /console/staff/{id}", role: audit.Manager, handle: c.updateStaffMember, formPage: c.showStaffMember},
		{pattern: "POST /console/staff/{id}/active", role: audit.Manager, handle: c.setStaffActive, formPage: c.showStaffMember},
		{pattern: "POST /console/staff/{id}/link", role: audit.Manager, handle: c.resendStaffLink, formPage: c.showStaffMember},
	}
}

func (c *console) showStaffList(r *request) error {
	rows := r.getPageRange()
	members, err := c.services.Staff.List(r.ctx, r.actor, staff.Filter{
		Municipality: r.municipality, Search: r.form.getText("q"), Limit: rows.limit, Offset: rows.offset,
	})
	if err != nil {
		return err
	}
	return r.render("staff/list", newPage(r, members))
}

func (c *console) showStaffInvitation(r *request) error {
	r.form.setDefault("role", audit.Operator)
	r.form.setDefault("municipality", r.municipality)
	return r.render("staff/new", nil)
}

func (c *console) inviteStaff(r *request) error {
	member, err := c.services.Staff.Invite(r.ctx, r.actor, r.form.getText("email"), readStaffDetails(r))
	if err != nil {
		return err
	}
	return r.redirect(staffPath+"/"+member.ID.String(), "staff.invited", "Email", member.Email)
}

type staffMemberPage struct {
	staff.Member
	Link staff.LinkStatus
}

func (c *console) showStaffMember(r *request) error {
	staffID, err := r.getPathID("id")
	if err != nil {
		return err
	}
	member, err := c.services.Staff.Get(r.ctx, r.actor, staffID)
	if err != nil {
		return err
	}
	link, err := c.services.Staff.FindLinkStatus(r.ctx, member)
	if err != nil {
		return err
	}
	r.form.setDefault("name", member.Name)
	r.form.setDefault("role", member.Role)
	r.form.setDefault("municipality", member.Municipality)
	return r.render("staff/member", staffMemberPage{Member: member, Link: link})
}

func (c *console) updateStaffMember(r *request) error {
	staffID, err := r.getPathID("id")
	if err != nil {
		return err
	}
	if err := c.services.Staff.Update(r.ctx, r.actor, staffID, readStaffDetails(r)); err != nil {
		return err
	}
	return r.redirect(staffPath, "common.saved")
}

func (c *console) setStaffActive(r *request) error {
	staffID, err := r.getPathID("id")
	if err != nil {
		return err
	}
	if err := c.services.Staff.SetActive(r.ctx, r.actor, staffID, r.form.getBool("active")); err != nil {
		return err
	}
	return r.redirect(staffPath+"/"+staffID.String(), "common.saved")
}

func (c *console) resendStaffLink(r *request) error {
	staffID, err := r.getPathID("id")
	if err != nil {
		return err
	}
	if err := c.services.Staff.ResendLink(r.ctx, r.actor, staffID); err != nil {
		return err
	}
	return r.redirect(staffPath+"/"+staffID.String(), "staff.linkResent")
}

// readStaffDetails reads the staff form, which has a municipality field only for an admin.
func readStaffDetails(r *request) staff.Details {
	r.form.setDefault("municipality", r.municipality)
	return staff.Details{Name: r.form.getText("name"), Role: audit.Role(r.form.getText("role")), Municipality: r.form.getText("municipality")}
}
