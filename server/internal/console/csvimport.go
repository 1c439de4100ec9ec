package console

import (
	"bytes"
	"errors"
	"io"

	"sanpoint.app/server/internal/csvimport"
	"sanpoint.app/server/internal/problem"
)

const (
	// maxCSVBodyBytes is the body limit of a route that takes a CSV file with a few text fields.
	maxCSVBodyBytes   = csvimport.MaxFileBytes + 64<<10
	maxShownCSVFaults = 50
)

// csvFaults is the argument of the "csvFaults" part.
type csvFaults struct {
	Shown       csvimport.Errors
	HiddenCount int
}

// getCSVFile returns the values of the "csvFields" part.
func (f *form) getCSVFile() (io.Reader, csvimport.Encoding) {
	content := f.getFile("file")
	if content == nil {
		f.invalid.Add("file", problem.Required, "file is required")
	}
	return bytes.NewReader(content), csvimport.Encoding(f.getText("encoding"))
}

// toCSVFaults returns nil unless err is a fault in an imported file.
func toCSVFaults(err error) *csvFaults {
	faults, ok := errors.AsType[csvimport.Errors](err)
	if !ok {
		return nil
	}
	shownCount := min(len(faults), maxShownCSVFaults)
	return &csvFaults{Shown: faults[:shownCount], HiddenCount: len(faults) - shownCount}
}
