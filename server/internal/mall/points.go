package mall

import (
	"fmt"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/paulmach/orb"
	"golang.org/x/text/unicode/norm"

	"sanpoint.app/server/internal/problem"
)

// pointPattern matches a point as map sites and spreadsheets copy it, such as "(35.6812, 139.7671)".
var pointPattern = regexp.MustCompile(`^\(?\s*(-?\d{1,3}\.\d+)[\s,、]+(-?\d{1,3}\.\d+)\s*\)?,?$`)

// FormatPoints returns points in the form of Fields.Points.
func FormatPoints(points orb.MultiPoint) string {
	lines := make([]string, len(points))
	for index, point := range points {
		lines[index] = fmt.Sprintf("%.6f, %.6f", point.Lat(), point.Lon())
	}
	return strings.Join(lines, "\n")
}

// parsePoints reads one "latitude, longitude" per line. It skips blank lines
// and repeated points, such as a last corner that closes the outline.
func parsePoints(invalid *problem.FieldErrors, text string) (points orb.MultiPoint, isReadable bool) {
	for index, line := range strings.Split(norm.NFKC.String(text), "\n") {
		line = strings.TrimSpace(line)
		if line == "" {
			continue
		}
		match := pointPattern.FindStringSubmatch(line)
		if match == nil {
			invalid.Add("points", UnreadablePoint, "line %d of points must be a decimal latitude and longitude", index+1)
			return nil, false
		}
		// The pattern admits only valid numbers.
		latitude, _ := strconv.ParseFloat(match[1], 64)
		longitude, _ := strconv.ParseFloat(match[2], 64)
		if math.Abs(latitude) > 90 || math.Abs(longitude) > 180 {
			invalid.Add("points", SwappedPoint, "line %d of points must have a latitude within 90, then a longitude within 180", index+1)
			return nil, false
		}
		if point := orb.Round(orb.Point{longitude, latitude}).(orb.Point); !slices.Contains(points, point) {
			points = append(points, point)
		}
		if len(points) > maxCornerCount {
			break
		}
	}
	return points, true
}
