package event

import (
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/problem"
)

// The limits of Fields. Lengths are in characters.
const (
	MaxTitleLength       = 100
	MaxVenueLength       = 100
	MaxDescriptionLength = 2000
	MaxPoints            = 500
)

// EndNotAfterStart is the field code for an empty or reversed period.
const EndNotAfterStart problem.FieldCode = "end_not_after_start"

// Fields are the values that staff enter.
type Fields struct {
	Title       string
	Description string
	Venue       string
	StartsAt    time.Time
	EndsAt      time.Time
	Points      int
	CodeMode    string
	ImageID     *uuid.UUID
}

// Validate returns an InvalidInput error that names every invalid field.
func (f Fields) Validate() error {
	var invalid problem.FieldErrors
	checkText := func(field, value string, isRequired bool, maxLength int) {
		if isRequired && strings.TrimSpace(value) == "" {
			invalid.Add(field, problem.Required, "%s is required", field)
		}
		if utf8.RuneCountInString(value) > maxLength {
			invalid.Add(field, problem.TooLong, "%s must be at most %d characters", field, maxLength)
		}
	}
	checkText("title", f.Title, true, MaxTitleLength)
	checkText("venue", f.Venue, true, MaxVenueLength)
	checkText("description", f.Description, false, MaxDescriptionLength)

	if f.StartsAt.IsZero() {
		invalid.Add("startsAt", problem.Required, "startsAt is required")
	}
	if f.EndsAt.IsZero() {
		invalid.Add("endsAt", problem.Required, "endsAt is required")
	} else if !f.EndsAt.After(f.StartsAt) {
		invalid.Add("endsAt", EndNotAfterStart, "endsAt must be after startsAt")
	}
	if f.Points < 1 || f.Points > MaxPoints {
		invalid.Add("points", problem.OutOfRange, "points must be 1 to %d", MaxPoints)
	}
	if f.CodeMode != ModePoster && f.CodeMode != ModeRotating {
		invalid.Add("codeMode", problem.Invalid, "codeMode must be %q or %q", ModePoster, ModeRotating)
	}
	return invalid.Err()
}
