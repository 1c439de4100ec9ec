package healthrecord

import (
	"math"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/problem"
)

// FirstRevision is the revision of a record that has never been edited.
const FirstRevision = 1

const firstYear = 2000

// Record is one version of a health record. A nil measurement was not taken.
// The measurements' ranges are declared in openapi.yaml and checked by the API layer.
type Record struct {
	ID         uuid.UUID
	Revision   int64
	Date       time.Time
	WeightKg   *float64
	BodyFatPct *float64
	MuscleKg   *float64
	Systolic   *int
	Diastolic  *int
	Pulse      *int
}

func (r Record) validate(today time.Time) error {
	var invalid problem.FieldErrors
	if r.Date.After(today) {
		invalid.Add("date", problem.InFuture, "date must not be after %s", today.Format(time.DateOnly))
	}
	if r.Date.Year() < firstYear {
		invalid.Add("date", problem.OutOfRange, "date must be in %d or later", firstYear)
	}
	if r.WeightKg == nil && r.BodyFatPct == nil && r.MuscleKg == nil && r.Systolic == nil && r.Diastolic == nil && r.Pulse == nil {
		invalid.Add("body", problem.Required, "at least one measurement is required")
	}
	if r.Systolic != nil && r.Diastolic != nil && *r.Systolic <= *r.Diastolic {
		invalid.Add("systolic", problem.Invalid, "systolic must be greater than diastolic")
	}
	return invalid.Err()
}

// computeBMI rounds to one decimal. It returns nil for a record without a weight.
func (r Record) computeBMI(heightCm float64) *float64 {
	if r.WeightKg == nil {
		return nil
	}
	// Scaling before the division keeps an exact half, such as 22.45, from being rounded down.
	const tenthsPerKgPerSquareCm = 100_000
	return new(math.Round(*r.WeightKg*tenthsPerKgPerSquareCm/(heightCm*heightCm)) / 10)
}
