package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sanpoint.app/server/internal/calendar"
)

func TestFiscalYearStartsAtMidnightOnFirstOfAprilInProgramZone(t *testing.T) {
	tokyo := time.FixedZone("JST", 9*60*60)
	for instant, expected := range map[time.Time]int{
		time.Date(2027, 3, 31, 14, 59, 59, 0, time.UTC): 2026,
		time.Date(2027, 3, 31, 15, 0, 0, 0, time.UTC):   2027,
	} {
		clock := calendar.NewClock(func() time.Time { return instant }, tokyo)
		assert.Equal(t, expected, calendar.FiscalYear(clock.Now()), instant)
	}
}

func TestValidateRangeRefusesReversedRange(t *testing.T) {
	from := time.Date(2027, 1, 10, 0, 0, 0, 0, time.UTC)
	assert.Error(t, calendar.ValidateRange(from, from.AddDate(0, 0, -1)))
}
