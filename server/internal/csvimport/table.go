package csvimport

import (
	"encoding/csv"
	"errors"
	"io"
	"slices"
	"strings"
)

// maxTitleRowCount bounds the search for the header.
const maxTitleRowCount = 20

// table is a reader positioned below a header.
type table struct {
	reader       *csv.Reader
	columns      []Column
	header       []string
	headerNumber int
	// indexesByName holds the positions in header at which each column was found.
	indexesByName map[string][]int
}

// findTable returns the delimiter and header row that match the most columns.
func findTable(text string, columns []Column) (table, error) {
	best := table{columns: columns}
	for _, delimiter := range []rune{',', ';', '\t'} {
		for titleRowCount := range maxTitleRowCount + 1 {
			candidate := openTable(text, delimiter, titleRowCount, columns)
			if len(candidate.indexesByName) > len(best.indexesByName) {
				best = candidate
			}
		}
	}
	var faults Errors
	for _, column := range columns {
		switch count := len(best.indexesByName[column.Name]); {
		case count == 0 && !column.Optional:
			faults.Add(Row{}, column.Name, MissingColumn)
		case count > 1:
			faults.Add(Row{Number: best.headerNumber}, column.Name, DuplicateColumn)
		}
	}
	return best, faults.Err()
}

func openTable(text string, delimiter rune, titleRowCount int, columns []Column) table {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.FieldsPerRecord = delimiter, -1
	// TrimLeadingSpace would also drop the tab that ends an empty cell.
	reader.TrimLeadingSpace = delimiter != '\t'
	for range titleRowCount {
		_, _ = reader.Read() // A title is free text and need not be valid CSV.
	}
	header, err := reader.Read()
	if err != nil {
		return table{}
	}
	opened := table{reader: reader, columns: columns, header: cleanCells(header), indexesByName: map[string][]int{}}
	opened.headerNumber, _ = reader.FieldPos(0)
	namesByKey := indexColumnNames(columns)
	for index, cell := range opened.header {
		if name, found := namesByKey[toHeaderKey(cell)]; found {
			opened.indexesByName[name] = append(opened.indexesByName[name], index)
		}
	}
	return opened
}

// readRow returns the next row that is neither blank nor a repeated header, or io.EOF.
func (t table) readRow() (Row, Errors, error) {
	for {
		record, err := t.reader.Read()
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
			return Row{}, nil, Errors{{Row: parseError.StartLine, Cause: MalformedQuote}}
		}
		if err != nil {
			return Row{}, nil, io.EOF
		}
		if cells := cleanCells(record); len(cells) > 0 && !slices.Equal(cells, t.header) {
			row, faults := t.toRow(cells)
			return row, faults, nil
		}
	}
}

func (t table) toRow(cells []string) (row Row, faults Errors) {
	row.Cells = make(map[string]string, len(t.columns))
	row.Number, _ = t.reader.FieldPos(0)
	if len(cells) > len(t.header) {
		faults.Add(row, "", ExtraCell)
	}
	for _, column := range t.columns {
		if indexes := t.indexesByName[column.Name]; len(indexes) > 0 && indexes[0] < len(cells) {
			row.Cells[column.Name] = cells[indexes[0]]
		}
		switch value := row.Cells[column.Name]; {
		case value == "" && !column.Optional:
			faults.Add(row, column.Name, EmptyCell)
		case IsConvertedNumber(value):
			faults.Add(row, column.Name, ConvertedNumber)
		}
	}
	return row, faults
}
