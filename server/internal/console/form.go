package console

import (
	"fmt"
	"io"
	"mime/multipart"
	"net/url"
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/localized"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/typedcode"
)

// dateTimeLayout is the value format of <input type="datetime-local">.
const dateTimeLayout = "2006-01-02T15:04"

var groupedInteger = regexp.MustCompile(`^[+-]?\d{1,3}(,\d{3})+$`)

// form holds the values of the query and the body. A typed getter records a
// field error and returns the zero value; getError reports them together.
type form struct {
	values   url.Values
	files    map[string][]*multipart.FileHeader
	location *time.Location
	invalid  problem.FieldErrors
	// refusal is set while a refused form is shown again.
	refusal *problem.Error
}

func (f *form) getError() error {
	return f.invalid.Err()
}

// setDefault fills a field that was not submitted.
func (f *form) setDefault(name string, value any) {
	if !f.values.Has(name) {
		f.values.Set(name, fmt.Sprint(value))
	}
}

func (f *form) setDefaultLocalized(name string, text localized.Text) {
	f.setDefault(name+".ja", text.JA)
	f.setDefault(name+".en", text.EN)
}

// getText returns the value without surrounding spaces and with LF line ends.
func (f *form) getText(name string) string {
	return strings.TrimSpace(strings.ReplaceAll(f.values.Get(name), "\r\n", "\n"))
}

func (f *form) getLocalized(name string) localized.Text {
	return localized.Text{JA: f.getText(name + ".ja"), EN: f.getText(name + ".en")}
}

func (f *form) getBool(name string) bool {
	return f.values.Get(name) == "true"
}

// getInt accepts full-width digits and thousands separators.
func (f *form) getInt(name string) int {
	return parseField(f, name, func(text string) (int, error) {
		if groupedInteger.MatchString(text) {
			text = strings.ReplaceAll(text, ",", "")
		}
		value, err := strconv.ParseInt(text, 10, 32)
		return int(value), err
	})
}

// getDate returns a calendar date: midnight UTC.
func (f *form) getDate(name string) time.Time {
	return parseField(f, name, func(text string) (time.Time, error) { return time.Parse(time.DateOnly, text) })
}

// getOptionalDate returns nil for an empty field.
func (f *form) getOptionalDate(name string) *time.Time {
	if f.getText(name) == "" {
		return nil
	}
	return new(f.getDate(name))
}

// getDateTime reads a time in the program time zone.
func (f *form) getDateTime(name string) time.Time {
	return parseField(f, name, func(text string) (time.Time, error) { return time.ParseInLocation(dateTimeLayout, text, f.location) })
}

func (f *form) getID(name string) uuid.UUID {
	return parseField(f, name, uuid.Parse)
}

// getIDs returns the rows ticked in a bulk selection, of which there must be 1 to pageSize.
func (f *form) getIDs(name string) []uuid.UUID {
	texts := f.values[name]
	if len(texts) == 0 || len(texts) > pageSize {
		f.invalid.Add(name, selectionRequired, "%s must have 1 to %d values", name, pageSize)
		return nil
	}
	ids := make([]uuid.UUID, len(texts))
	for index, text := range texts {
		var err error
		if ids[index], err = uuid.Parse(text); err != nil {
			f.invalid.Add(name, problem.Invalid, "%s must be UUIDs", name)
			return nil
		}
	}
	return ids
}

// getFile returns the content of an uploaded file, or nil when none was chosen.
func (f *form) getFile(name string) []byte {
	if len(f.files[name]) == 0 {
		return nil
	}
	var content []byte
	file, err := f.files[name][0].Open()
	if err == nil {
		defer file.Close()
		content, err = io.ReadAll(file)
	}
	if err != nil {
		f.invalid.Add(name, problem.Invalid, "%s is unreadable", name)
	}
	return content
}

func parseField[T any](f *form, name string, parse func(string) (T, error)) T {
	var zero T
	text := typedcode.FoldWidth(f.getText(name))
	if text == "" {
		f.invalid.Add(name, problem.Required, "%s is required", name)
		return zero
	}
	value, err := parse(text)
	if err != nil {
		f.invalid.Add(name, problem.Invalid, "%s is not a valid %T", name, zero)
		return zero
	}
	return value
}
