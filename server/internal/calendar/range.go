package calendar

import (
	"time"

	"sanpoint.app/server/internal/problem"
)

const maxRangeDays = 62

// ValidateRange refuses an inclusive date range that is reversed or too long for one response.
func ValidateRange(from, to time.Time) error {
	if to.Before(from) || to.After(from.AddDate(0, 0, maxRangeDays)) {
		return problem.InvalidField("to", problem.OutOfRange, "to must be 0 to %d days after from", maxRangeDays)
	}
	return nil
}
