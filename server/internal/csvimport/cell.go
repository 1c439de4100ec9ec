package csvimport

import (
	"regexp"
	"strconv"
	"strings"
	"time"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// convertedNumberPattern matches 1.23E+15, 1E+15 and 1234.0, but not a hexadecimal code such as 12E45.
var convertedNumberPattern = regexp.MustCompile(`^\d+([.,]\d+[eE]\+?\d+|[eE]\+\d+|\.0+)$`)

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

// IsConvertedNumber reports whether a spreadsheet has rewritten cell as a number, such as 1.23E+15.
func IsConvertedNumber(cell string) bool {
	return convertedNumberPattern.MatchString(cell)
}

// CleanCell folds full-width forms, and removes invisible characters and surrounding spaces.
func CleanCell(cell string) string {
	return strings.TrimSpace(strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Cf, character) {
			return -1
		}
		return character
	}, norm.NFKC.String(cell)))
}

// cleanCells cleans each cell and drops the empty ones at the end.
func cleanCells(record []string) []string {
	length := 0
	for index, cell := range record {
		if record[index] = CleanCell(cell); record[index] != "" {
			length = index + 1
		}
	}
	return record[:length]
}

// indexColumnNames maps each accepted header, as toHeaderKey gives it, to its Column.Name.
func indexColumnNames(columns []Column) map[string]string {
	namesByKey := map[string]string{}
	for _, column := range columns {
		namesByKey[toHeaderKey(column.Name)] = column.Name
		for _, alias := range column.Aliases {
			namesByKey[toHeaderKey(alias)] = column.Name
		}
	}
	return namesByKey
}

var headerPunctuationReplacer = strings.NewReplacer(" ", "", "\n", "", "_", "", "-", "", ".", "", ":", "", "*", "")

func toHeaderKey(header string) string {
	return headerPunctuationReplacer.Replace(strings.ToLower(header))
}
