package console

import "slices"

func (c *console) listRoutes() []route {
	return slices.Concat(
		c.listSessionRoutes(),
		c.listCheckupRoutes(),
		c.listEventRoutes(),
		c.listMallRoutes(),
		c.listNoticeRoutes(),
	)
}
