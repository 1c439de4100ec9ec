package event

import (
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/problem"
)

// MaxPoints is the most that one check-in can award.
const MaxPoints = 500

const (
	maxTitleLength       = 100
	maxVenueLength       = 100
	maxDescriptionLength = 2000
	// maxPeriodDays catches a mistyped year, which would keep check-in open.
	maxPeriodDays = 366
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

// normalize returns f as it is stored, or an error that names every invalid field.
func (f Fields) normalize() (Fields, error) {
	var invalid problem.FieldErrors
	f.Title = invalid.RequireLine("title", f.Title, maxTitleLength)
	f.Venue = invalid.RequireLine("venue", f.Venue, maxVenueLength)
	if f.Description != "" {
		f.Description = invalid.RequireText("description", f.Description, maxDescriptionLength)
	}

	if f.StartsAt.IsZero() {
		invalid.Add("startsAt", problem.Required, "startsAt is required")
	}
	if f.EndsAt.IsZero() {
		invalid.Add("endsAt", problem.Required, "endsAt is required")
	} else if !f.EndsAt.After(f.StartsAt) {
		invalid.Add("endsAt", EndNotAfterStart, "endsAt must be after startsAt")
	} else if !f.StartsAt.IsZero() && f.EndsAt.After(f.StartsAt.AddDate(0, 0, maxPeriodDays)) {
		invalid.Add("endsAt", problem.TooLong, "endsAt must be at most %d days after startsAt", maxPeriodDays)
	}
	if f.Points < 1 || f.Points > MaxPoints {
		invalid.Add("points", problem.OutOfRange, "points must be 1 to %d", MaxPoints)
	}
	if f.CodeMode != ModePoster && f.CodeMode != ModeRotating {
		invalid.Add("codeMode", problem.Invalid, "codeMode must be %q or %q", ModePoster, ModeRotating)
	}
	return f, invalid.Err()
}
