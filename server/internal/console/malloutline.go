package console

import (
	"fmt"
	"math"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"sanpoint.app/server/internal/mall"
	"sanpoint.app/server/internal/postgres/db"
)

// mallOutline is a boundary drawn north up, for staff to compare with the real building.
type mallOutline struct {
	// PolygonPoints is an SVG points attribute within -50 to 50 on both axes.
	PolygonPoints string
	WidthM        int
	HeightM       int
}

func drawMallOutline(stored db.Mall) mallOutline {
	vertices := mall.ComputeOutline(stored)
	bound := orb.MultiPoint(vertices).Bound()
	widthM, heightM := geo.BoundWidth(bound), geo.BoundHeight(bound)
	unitsPerM := 100 / max(widthM, heightM)

	points := make([]string, len(vertices))
	for index, vertex := range vertices {
		eastM := widthM * (vertex.Lon() - bound.Center().Lon()) / (bound.Right() - bound.Left())
		northM := heightM * (vertex.Lat() - bound.Center().Lat()) / (bound.Top() - bound.Bottom())
		points[index] = fmt.Sprintf("%.1f,%.1f", eastM*unitsPerM, -northM*unitsPerM)
	}
	return mallOutline{PolygonPoints: strings.Join(points, " "), WidthM: int(math.Round(widthM)), HeightM: int(math.Round(heightM))}
}
