package report

import (
	"strconv"
	"time"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/problem"
)

const monthLayout = "2006-01"

// Period is a fiscal year or one month. A month is the date of its first day.
type Period struct {
	FirstMonth, LastMonth time.Time
}

// NewFiscalYear returns the period from April of fiscalYear to the next March.
func NewFiscalYear(fiscalYear int) Period {
	lastMonth := getMonthStart(calendar.FiscalYearEnd(fiscalYear))
	return Period{FirstMonth: lastMonth.AddDate(0, -11, 0), LastMonth: lastMonth}
}

// ParsePeriod reads a fiscal year such as "2026" or a month such as "2026-12".
func ParsePeriod(text string) (Period, error) {
	if year, err := time.Parse("2006", text); err == nil {
		return NewFiscalYear(year.Year()), nil
	}
	month, err := time.Parse(monthLayout, text)
	if err != nil {
		return Period{}, problem.InvalidField("period", problem.Invalid, "period must have the form YYYY or YYYY-MM")
	}
	return Period{FirstMonth: month, LastMonth: month}, nil
}

// String is the inverse of ParsePeriod.
func (p Period) String() string {
	if p.IsFiscalYear() {
		return strconv.Itoa(p.FiscalYear())
	}
	return p.FirstMonth.Format(monthLayout)
}

// IsFiscalYear reports whether p is a whole fiscal year.
func (p Period) IsFiscalYear() bool {
	return !p.FirstMonth.Equal(p.LastMonth)
}

// FiscalYear returns the fiscal year that contains p.
func (p Period) FiscalYear() int {
	return calendar.FiscalYear(p.FirstMonth)
}

func getMonthStart(instant time.Time) time.Time {
	return time.Date(instant.Year(), instant.Month(), 1, 0, 0, 0, 0, time.UTC)
}
