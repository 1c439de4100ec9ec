package problem

import "fmt"

// FieldCode identifies what is wrong with one input field.
type FieldCode string

// The field codes.
const (
	Required   FieldCode = "required"
	Invalid    FieldCode = "invalid"
	OutOfRange FieldCode = "out_of_range"
	TooLong    FieldCode = "too_long"
	InFuture   FieldCode = "in_future"
	Outdated   FieldCode = "outdated"
)

// FieldError names an invalid input field.
type FieldError struct {
	Field  string
	Code   FieldCode
	Detail string
}

// FieldErrors collects the invalid fields of one input.
type FieldErrors []FieldError

// Add records an invalid field.
func (f *FieldErrors) Add(field string, code FieldCode, format string, arguments ...any) {
	*f = append(*f, FieldError{Field: field, Code: code, Detail: fmt.Sprintf(format, arguments...)})
}

// Err returns an InvalidInput error, or nil when no field was added.
func (f *FieldErrors) Err() error {
	if len(*f) == 0 {
		return nil
	}
	return &Error{Code: InvalidInput, Detail: (*f)[0].Detail, Fields: *f}
}

// InvalidField returns an InvalidInput error for one field.
func InvalidField(field string, code FieldCode, format string, arguments ...any) error {
	var fields FieldErrors
	fields.Add(field, code, format, arguments...)
	return fields.Err()
}
