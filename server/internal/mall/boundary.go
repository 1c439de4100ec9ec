package mall

import (
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

const (
	minRadiusM        = 20
	maxRadiusM        = 1000
	maxCornerCount    = 50
	maxDiagonalM      = 3000
	minAreaM2         = 400
	circleVertexCount = 32
)

// The field codes of the points field.
const (
	UnreadablePoint problem.FieldCode = "unreadable_point"
	SwappedPoint    problem.FieldCode = "swapped_point"
	WrongPointCount problem.FieldCode = "wrong_point_count"
	EdgesCross      problem.FieldCode = "edges_cross"
	AreaTooLarge    problem.FieldCode = "area_too_large"
	AreaTooSmall    problem.FieldCode = "area_too_small"
)

// ComputeOutline returns the vertices of the mall's boundary. The first is not repeated at the end.
func ComputeOutline(mall db.Mall) []orb.Point {
	if mall.RadiusM == 0 {
		return mall.Points
	}
	vertices := make([]orb.Point, circleVertexCount)
	for index := range vertices {
		vertex := geo.PointAtBearingAndDistance(mall.Points[0], 360*float64(index)/circleVertexCount, float64(mall.RadiusM))
		vertices[index] = orb.Round(vertex).(orb.Point)
	}
	return vertices
}

// parseBoundary returns the points in text and the radius to store, which is 0 for corners.
func parseBoundary(invalid *problem.FieldErrors, text string, radiusM int) (orb.MultiPoint, int) {
	points, isReadable := parsePoints(invalid, text)
	switch {
	case !isReadable:
	case len(points) == 0:
		invalid.Add("points", problem.Required, "points is required")
	case len(points) == 1:
		if radiusM < minRadiusM || radiusM > maxRadiusM {
			invalid.Add("radiusM", problem.OutOfRange, "radiusM must be from %d to %d when points has one line", minRadiusM, maxRadiusM)
		}
		return points, radiusM
	default:
		validateCorners(invalid, points)
	}
	return points, 0
}

func validateCorners(invalid *problem.FieldErrors, corners orb.MultiPoint) {
	ring := append(orb.Ring(slices.Clone(corners)), corners[0])
	switch {
	case len(corners) < 3 || len(corners) > maxCornerCount:
		invalid.Add("points", WrongPointCount, "points must have 1 center or 3 to %d corners", maxCornerCount)
	case geo.Distance(ring.Bound().Min, ring.Bound().Max) > maxDiagonalM:
		invalid.Add("points", AreaTooLarge, "points must lie within %d m of each other", maxDiagonalM)
	case hasCrossingEdges(ring):
		invalid.Add("points", EdgesCross, "points must be in order around the boundary")
	case geo.Area(ring) < minAreaM2:
		invalid.Add("points", AreaTooSmall, "points must enclose at least %d square meters", minAreaM2)
	}
}

func hasCrossingEdges(ring orb.Ring) bool {
	for first := range len(ring) - 1 {
		for second := range first {
			a, b, c, d := ring[first], ring[first+1], ring[second], ring[second+1]
			if areOnOppositeSides(a, b, c, d) && areOnOppositeSides(c, d, a, b) {
				return true
			}
		}
	}
	return false
}

// areOnOppositeSides reports whether the line through from and to separates p and q.
// It is false for adjacent edges, which share a vertex.
func areOnOppositeSides(from, to, p, q orb.Point) bool {
	if p == from || p == to || q == from || q == to {
		return false
	}
	isLeft := func(point orb.Point) bool {
		return (to.X()-from.X())*(point.Y()-from.Y()) > (to.Y()-from.Y())*(point.X()-from.X())
	}
	return isLeft(p) != isLeft(q)
}
