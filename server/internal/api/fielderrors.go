package api

import (
	"cmp"
	"errors"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"sanpoint.app/server/internal/problem"
)

const maxFieldErrorCount = 20

// addSchemaErrors converts a validation error. It never uses the library's
// messages, because they quote the submitted value.
func addSchemaErrors(invalid *problem.FieldErrors, err error) {
	if len(*invalid) >= maxFieldErrorCount {
		return
	}
	switch typed := err.(type) { //nolint:errorlint // Walks the error tree one level at a time.
	case openapi3.MultiError:
		for _, cause := range typed {
			addSchemaErrors(invalid, cause)
		}
	case *openapi3.SchemaError:
		if typed.SchemaField == "allOf" {
			addSchemaErrors(invalid, typed.Origin)
		} else {
			addSchemaError(invalid, typed)
		}
	case interface{ Unwrap() []error }:
		addSchemaErrors(invalid, openapi3.MultiError(typed.Unwrap()))
	case error:
		addSchemaErrors(invalid, errors.Unwrap(typed))
	}
}

func addSchemaError(invalid *problem.FieldErrors, err *openapi3.SchemaError) {
	field := cmp.Or(strings.Join(err.JSONPointer(), "."), "body")
	switch err.SchemaField {
	case "required", "minLength":
		invalid.Add(field, problem.Required, "%s is required", field)
	case "minimum", "maximum":
		invalid.Add(field, problem.OutOfRange, "%s must be %v to %v", field, *err.Schema.Min, *err.Schema.Max)
	case "maxLength":
		invalid.Add(field, problem.TooLong, "%s must be at most %d characters", field, *err.Schema.MaxLength)
	case "maxItems":
		invalid.Add(field, problem.TooLong, "%s must have at most %d items", field, *err.Schema.MaxItems)
	default:
		invalid.Add(field, problem.Invalid, "%s does not match the %s of its schema", field, err.SchemaField)
	}
}

// addUnknownFields refuses a property that the schema does not declare.
// encoding/json matches names case-insensitively, so "HEIGHTCM" would
// otherwise set heightCm without its range check.
func addUnknownFields(invalid *problem.FieldErrors, schema *openapi3.Schema, value any) {
	switch typed := value.(type) {
	case []any:
		for _, item := range typed {
			addUnknownFields(invalid, schema.Items.Value, item)
		}
	case map[string]any:
		for name, propertyValue := range typed {
			if property := findProperty(schema, name); property != nil {
				addUnknownFields(invalid, property, propertyValue)
			} else if len(*invalid) < maxFieldErrorCount {
				invalid.Add(name, problem.Invalid, "the field is not in the schema")
			}
		}
	}
}

func findProperty(schema *openapi3.Schema, name string) *openapi3.Schema {
	if property, found := schema.Properties[name]; found {
		return property.Value
	}
	for _, part := range schema.AllOf {
		if property := findProperty(part.Value, name); property != nil {
			return property
		}
	}
	return nil
}
