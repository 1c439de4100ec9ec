package csvimport

import (
	"fmt"
	"strings"
)

// Cause identifies why a file, a row or a cell is refused. An importer adds its own causes.
type Cause string

// The causes that concern the whole file.
const (
	FileTooLarge Cause = "file_too_large"
	TooManyRows  Cause = "too_many_rows"
	NotCSV       Cause = "not_csv"
	NoRows       Cause = "no_rows"
	// MissingColumn has a Column but no Row.
	MissingColumn Cause = "missing_column"
)

// The causes that concern one row or cell.
const (
	WrongEncoding   Cause = "wrong_encoding"
	MalformedQuote  Cause = "malformed_quote"
	DuplicateColumn Cause = "duplicate_column"
	ExtraCell       Cause = "extra_cell"
	EmptyCell       Cause = "empty_cell"
	InvalidDate     Cause = "invalid_date"
	// ConvertedNumber is a value that a spreadsheet has rewritten, such as 1.23E+15.
	ConvertedNumber Cause = "converted_number"
)

// Error locates one fault. It never holds a cell's value, which may be a gift code.
type Error struct {
	// Row is the line number in the file, or 0 for the whole file.
	Row int
	// Column is a Column.Name, or "" for the whole row.
	Column string
	Cause  Cause
}

// Errors is every fault found in a file.
type Errors []Error

// Add records a fault in one cell of row.
func (e *Errors) Add(row Row, column string, cause Cause) {
	*e = append(*e, Error{Row: row.Number, Column: column, Cause: cause})
}

// Err returns e as an error, or nil when it is empty.
func (e Errors) Err() error {
	if len(e) == 0 {
		return nil
	}
	return e
}

func (e Errors) Error() string {
	lines := make([]string, len(e))
	for index, fault := range e {
		lines[index] = fmt.Sprintf("row %d, column %q: %s", fault.Row, fault.Column, fault.Cause)
	}
	return strings.Join(lines, "; ")
}
