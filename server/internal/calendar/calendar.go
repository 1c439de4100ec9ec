// Package calendar is the server's only source of time. A date is a time.Time at
// midnight UTC, which is how pgx reads and writes PostgreSQL's date type.
package calendar

import (
	"time"
	_ "time/tzdata" // The program time zone must load on hosts without a zone database.
)

// Clock reads the current time in the program time zone.
type Clock struct {
	now      func() time.Time
	location *time.Location
}

// NewClock returns a Clock that calls now and reports times in location.
func NewClock(now func() time.Time, location *time.Location) Clock {
	return Clock{now: now, location: location}
}

// Now returns the current time in the program time zone.
func (c Clock) Now() time.Time {
	return c.now().In(c.location)
}

// Location returns the program time zone.
func (c Clock) Location() *time.Location {
	return c.location
}

// Date returns the date of instant in instant's own time zone. Convert a time
// read from the database with In(clock.Location()) first.
func Date(instant time.Time) time.Time {
	year, month, day := instant.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// StartOfDay returns the instant at which date begins in location.
func StartOfDay(date time.Time, location *time.Location) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, location)
}

// FiscalYear returns the year of the last 1 April at or before date.
func FiscalYear(date time.Time) int {
	if date.Month() < time.April {
		return date.Year() - 1
	}
	return date.Year()
}

// FiscalYearEnd returns the date of the 31 March that ends fiscalYear.
func FiscalYearEnd(fiscalYear int) time.Time {
	return time.Date(fiscalYear+1, time.March, 31, 0, 0, 0, 0, time.UTC)
}
