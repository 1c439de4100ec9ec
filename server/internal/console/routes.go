package console

import "slices"

func (c *console) listRoutes() []route {
	return slices.Concat(
		c.listSessionRoutes(),
		c.listPasswordRoutes(),
		c.listAuditRoutes(),
		c.listCheckupRoutes(),
		c.listEventRoutes(),
		c.listMallRoutes(),
		c.listNoticeRoutes(),
		c.listProgramRoutes(),
		c.listStaffRoutes(),
	)
}
