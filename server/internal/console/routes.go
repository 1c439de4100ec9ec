package console

import "slices"

func (c *console) listRoutes() []route {
	return slices.Concat(
		c.listSessionRoutes(),
		c.listPasswordRoutes(),
		c.listAuditRoutes(),
		c.listCheckupRoutes(),
		c.listEventRoutes(),
		c.listExchangeRoutes(),
		c.listGiftCodeRoutes(),
		c.listParticipantRoutes(),
		c.listMallRoutes(),
		c.listNoticeRoutes(),
		c.listProgramRoutes(),
		c.listReportRoutes(),
		c.listStaffRoutes(),
	)
}
