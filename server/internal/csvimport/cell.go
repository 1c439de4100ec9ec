package csvimport

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// convertedNumberPattern matches 1.23E+15, 1E+15 and 1234.0, but not a hexadecimal code such as 12E45.
var convertedNumberPattern = regexp.MustCompile(`^\d+([.,]\d+[eE]\+?\d+|[eE]\+\d+|\.0+)$`)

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
