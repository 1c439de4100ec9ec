package ranking

import "time"

// Period is the span whose steps are summed.
type Period string

// The periods. A week starts on Monday.
const (
	Today Period = "today"
	Week  Period = "week"
	Month Period = "month"
)

var periods = []Period{Today, Week, Month}

// getStart returns the midnight, in instant's time zone, at which the period containing instant starts.
func (p Period) getStart(instant time.Time) time.Time {
	year, month, day := instant.Date()
	switch p {
	case Week:
		day -= (int(instant.Weekday()) + 6) % 7
	case Month:
		day = 1
	}
	return time.Date(year, month, day, 0, 0, 0, 0, instant.Location())
}
