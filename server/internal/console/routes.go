package console

import "slices"

func (c *console) listRoutes() []route {
	return slices.Concat(
		c.listSessionRoutes(),
		c.listMallRoutes(),
		c.listNoticeRoutes(),
	)
}
