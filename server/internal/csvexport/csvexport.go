// Package csvexport writes CSV that Japanese Excel opens correctly and in which no cell runs as a formula.
package csvexport

import (
	"encoding/csv"
	"io"
	"regexp"
	"strconv"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/unicode/norm"
)

// interpretedText matches what a spreadsheet would run as a formula, or turn into a number or a date.
var interpretedText = regexp.MustCompile(`^\s*[=+\-@]|^[\t\r]|^\s*\d[\d\s.,:/%eE+-]*$`)

// Cell is a field that is safe to open in a spreadsheet.
type Cell struct{ field string }

// NewText returns a cell that stays text.
func NewText(text string) Cell {
	// Japanese Excel treats the full-width forms of these characters alike.
	if interpretedText.MatchString(norm.NFKC.String(text)) {
		return Cell{"'" + text}
	}
	return Cell{text}
}

// NewNumber returns a cell that a spreadsheet can calculate with.
func NewNumber(value int64) Cell {
	return Cell{strconv.FormatInt(value, 10)}
}

// Writer streams rows. Its first write error is kept for Flush.
type Writer struct{ rows *csv.Writer }

// NewWriter starts the output with a byte order mark, without which Japanese Excel assumes Shift_JIS.
func NewWriter(output io.Writer) Writer {
	rows := csv.NewWriter(unicode.UTF8BOM.NewEncoder().Writer(output))
	rows.UseCRLF = true
	return Writer{rows}
}

// WriteRow writes one row, which is blank when there are no cells.
func (w Writer) WriteRow(cells ...Cell) {
	fields := make([]string, len(cells))
	for index, cell := range cells {
		fields[index] = cell.field
	}
	_ = w.rows.Write(fields)
}

// Flush writes the buffered rows and returns the first write error.
func (w Writer) Flush() error {
	w.rows.Flush()
	return w.rows.Error()
}
