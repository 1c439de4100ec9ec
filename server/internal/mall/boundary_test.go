package mall

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

func TestPointIsReadAsPeoplePasteIt(t *testing.T) {
	for _, text := range []string{
		"35.681236, 139.767125",
		"35.68123600000001,139.76712499999",
		"(35.681236, 139.767125)",
		"35.681236\t139.767125",
		"３５．６８１２３６，　１３９．７６７１２５",
		"\r\n 35.681236、139.767125 \r\n\r\n",
	} {
		var invalid problem.FieldErrors
		points, _ := parseBoundary(&invalid, text, 100)
		assert.Empty(t, invalid, text)
		assert.Equal(t, orb.MultiPoint{{139.767125, 35.681236}}, points, text)
	}
}

func TestConcaveOutlineWithAClosingCornerIsAccepted(t *testing.T) {
	var invalid problem.FieldErrors
	points, radiusM := parseBoundary(&invalid,
		"35.700, 139.480\n35.700, 139.482\n35.701, 139.482\n35.701, 139.481\n35.702, 139.481\n35.702, 139.480\n35.700, 139.480", 100)
	assert.Empty(t, invalid)
	assert.Len(t, points, 6)
	assert.Zero(t, radiusM)
}

func TestInvalidBoundaryNamesTheCause(t *testing.T) {
	for text, expectedCode := range map[string]problem.FieldCode{
		"":                            problem.Required,
		`35°40'52.4"N 139°46'01.6"E`:  UnreadablePoint,
		"139.48, 35.7":                SwappedPoint,
		"35.7, 139.48":                problem.OutOfRange,
		"35.7, 139.48\n35.7, 139.481": WrongPointCount,
		"35.7, 139.48\n35.701, 139.481\n35.7, 139.481\n35.701, 139.48": EdgesCross,
		"35.7, 139.48\n35.7, 139.481\n36.7, 139.481":                   AreaTooLarge,
		"35.7, 139.48\n35.7, 139.481\n35.7, 139.482":                   AreaTooSmall,
	} {
		var invalid problem.FieldErrors
		parseBoundary(&invalid, text, 0)
		require.Len(t, invalid, 1, text)
		assert.Equal(t, expectedCode, invalid[0].Code, text)
	}
}

func TestCircleOutlineLiesAtTheRadius(t *testing.T) {
	center := orb.Point{139.48, 35.7}
	outline := ComputeOutline(db.Mall{Points: orb.MultiPoint{center}, RadiusM: 120})
	require.Len(t, outline, circleVertexCount)
	for _, vertex := range outline {
		assert.InDelta(t, 120, geo.Distance(center, vertex), 0.5)
	}
}
