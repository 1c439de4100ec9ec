// Package csvimport reads CSV files as spreadsheets save them.
package csvimport

import (
	"errors"
	"fmt"
	"io"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/japanese"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// The limits of one file.
const (
	MaxFileBytes = 2 << 20
	MaxRowCount  = 10_000
)

// Encoding is the character encoding chosen in the upload form.
type Encoding string

// The encodings. The zero value reads UTF-8.
const (
	UTF8     Encoding = "utf-8"
	ShiftJIS Encoding = "shift_jis"
)

// Column describes one column to read. Columns may come in any order, and others are ignored.
type Column struct {
	Name string
	// Aliases are other accepted headers. Letter case, width, spaces, hyphens and underscores are ignored.
	Aliases []string
	// Optional allows the column to be missing and its cells to be empty.
	Optional bool
}

// Row is one non-blank row below the header.
type Row struct {
	// Number is the line number in the file.
	Number int
	// Cells holds each value by Column.Name, trimmed and with full-width forms folded.
	Cells map[string]string
}

// Read returns the data rows of file. A fault in the file's content is an Errors.
func Read(file io.Reader, fileEncoding Encoding, columns []Column) ([]Row, error) {
	text, err := decodeText(file, fileEncoding)
	if err != nil {
		return nil, err
	}
	table, err := findTable(text, columns)
	if err != nil {
		return nil, err
	}

	var rows []Row
	var faults Errors
	for {
		row, rowFaults, err := table.readRow()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return nil, err
		}
		rows, faults = append(rows, row), append(faults, rowFaults...)
		if len(rows) > MaxRowCount {
			return nil, Errors{{Cause: TooManyRows}}
		}
	}
	if len(rows) == 0 {
		return nil, Errors{{Cause: NoRows}}
	}
	return rows, faults.Err()
}

var lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

func decodeText(file io.Reader, fileEncoding Encoding) (string, error) {
	content, err := io.ReadAll(io.LimitReader(file, MaxFileBytes+1))
	if err != nil {
		return "", fmt.Errorf("read CSV file: %w", err)
	}
	if len(content) > MaxFileBytes {
		return "", Errors{{Cause: FileTooLarge}}
	}
	decoded, _, err := transform.Bytes(unicode.BOMOverride(fileEncoding.newDecoder()), content)
	if err != nil {
		return "", fmt.Errorf("decode CSV file as %s: %w", fileEncoding, err)
	}
	text := lineEndingReplacer.Replace(string(decoded))
	if strings.ContainsRune(text, 0) {
		return "", Errors{{Cause: NotCSV}}
	}
	if validText, _, found := strings.Cut(text, string(utf8.RuneError)); found {
		return "", Errors{{Row: strings.Count(validText, "\n") + 1, Cause: WrongEncoding}}
	}
	return text, nil
}

func (e Encoding) newDecoder() *encoding.Decoder {
	if e == ShiftJIS {
		return japanese.ShiftJIS.NewDecoder()
	}
	return unicode.UTF8.NewDecoder()
}
