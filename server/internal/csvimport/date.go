package csvimport

import (
	"regexp"
	"strconv"
	"time"
)

// dateLayouts omits 01/02/2027, which is ambiguous.
var dateLayouts = []string{
	"2006-1-2", "2006/1/2", "2006.1.2", "2006年1月2日", "20060102",
	"2 Jan 2006", "2-Jan-2006", "2 January 2006", "Jan 2, 2006", "January 2, 2006",
}

var timeOfDayPattern = regexp.MustCompile(`[ T]\d{1,2}:\d{2}(:\d{2})?$`)

// reiwaDatePattern matches the Japanese era formats of spreadsheets, such as R9.1.5 and 令和9年1月5日.
var reiwaDatePattern = regexp.MustCompile(`^(?:R|令和)(\d{1,2})([年./-].+)$`)

const reiwaYearOffset = 2018

// ParseDate parses a cell that holds a year-first date, Gregorian or of the
// Reiwa era, or a date with the month's English name. It ignores a time of day after the date.
func ParseDate(cell string) (time.Time, bool) {
	cell = timeOfDayPattern.ReplaceAllString(cell, "")
	if match := reiwaDatePattern.FindStringSubmatch(cell); match != nil {
		eraYear, _ := strconv.Atoi(match[1]) // The pattern admits only digits.
		cell = strconv.Itoa(reiwaYearOffset+eraYear) + match[2]
	}
	for _, layout := range dateLayouts {
		if date, err := time.Parse(layout, cell); err == nil {
			return date, true
		}
	}
	return time.Time{}, false
}
