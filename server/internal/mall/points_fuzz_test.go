package mall

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"

	"sanpoint.app/server/internal/problem"
)

func FuzzParsePoints(f *testing.F) {
	for _, seed := range []string{"35.6812, 139.7671\r\n(35.7, 139.8),", "３５．６、１３９．７", "139.7 35.6", "\x00"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		var invalid problem.FieldErrors
		points, isReadable := parsePoints(&invalid, text)
		assert.Equal(t, isReadable, len(invalid) == 0)
		for _, point := range points {
			assert.LessOrEqual(t, math.Abs(point.Lat()), 90.0)
			assert.LessOrEqual(t, math.Abs(point.Lon()), 180.0)
		}
	})
}
