package profile

import (
	"context"
	"fmt"
	"strings"
	"time"
	"unicode"

	"github.com/rivo/uniseg"
	"golang.org/x/text/unicode/norm"

	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

const maxNicknameLength = 20

// Fields are the values that a resident enters. Their numeric ranges and
// enumerations are declared in openapi.yaml and checked by the API layer.
type Fields struct {
	Nickname   string
	BirthYear  int
	Gender     string
	DistrictID string
	HeightCm   float64
}

// Normalize returns f with its nickname trimmed and in Unicode form NFC.
func (f Fields) Normalize() Fields {
	f.Nickname = norm.NFC.String(strings.TrimSpace(f.Nickname))
	return f
}

// Validate checks f for a resident of municipality. A retired district is
// accepted only when it is currentDistrictID.
func (f Fields) Validate(ctx context.Context, queries *db.Queries, municipality, currentDistrictID string, now time.Time) error {
	var invalid problem.FieldErrors
	switch {
	case strings.ContainsFunc(f.Nickname, isControlCharacter):
		invalid.Add("nickname", problem.Invalid, "nickname must not contain control characters")
	case uniseg.StringWidth(f.Nickname) == 0:
		invalid.Add("nickname", problem.Required, "nickname must contain a visible character")
	case uniseg.GraphemeClusterCount(f.Nickname) > maxNicknameLength:
		invalid.Add("nickname", problem.TooLong, "nickname must be at most %d characters", maxNicknameLength)
	}
	if f.BirthYear > now.Year() {
		invalid.Add("birthYear", problem.InFuture, "birthYear must be at most %d", now.Year())
	}

	district, err := queries.GetDistrict(ctx, f.DistrictID)
	if err != nil && !postgres.IsNoRows(err) {
		return fmt.Errorf("get district: %w", err)
	}
	if district.Municipality != municipality || (!district.Active && district.ID != currentDistrictID) {
		invalid.Add("districtId", problem.Invalid, "districtId must be an active district of municipality %s", municipality)
	}
	return invalid.Err()
}

func isControlCharacter(character rune) bool {
	return unicode.In(character, unicode.Cc, unicode.Bidi_Control, unicode.Zl, unicode.Zp)
}
