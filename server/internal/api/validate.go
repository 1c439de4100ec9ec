package api

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"

	"sanpoint.app/server/internal/problem"
)

const defaultMaxBodyBytes = 16 << 10

var schemaOptions = []openapi3.SchemaValidationOption{
	openapi3.MultiErrors(),
	openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate)),
	openapi3.WithStringFormatValidator("date", newTimeValidator(time.DateOnly)),
	openapi3.WithStringFormatValidator("date-time", newTimeValidator(time.RFC3339)),
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(value string) error {
		_, err := time.Parse(layout, value)
		return err
	})
}

// validateRequest checks the query parameters and the body against operation.
// The generated code parses path and header parameters.
func validateRequest(w http.ResponseWriter, r *http.Request, operation *openapi3.Operation) error {
	input := &openapi3filter.RequestValidationInput{Request: r}
	for _, reference := range operation.Parameters {
		parameter := reference.Value
		if parameter.In != openapi3.ParameterInQuery {
			continue
		}
		if err := openapi3filter.ValidateParameter(r.Context(), input, parameter); err != nil {
			return problem.InvalidField(parameter.Name, problem.Invalid, "%s is missing or does not match its schema", parameter.Name)
		}
	}
	if operation.RequestBody == nil {
		return nil
	}
	return validateBody(w, r, operation)
}

func validateBody(w http.ResponseWriter, r *http.Request, operation *openapi3.Operation) error {
	maxBodyBytes := int64(defaultMaxBodyBytes)
	if limit, found := operation.Extensions["x-max-body-bytes"].(float64); found {
		maxBodyBytes = int64(limit)
	}
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxBodyBytes))
	if err != nil {
		return err
	}
	r.Body = io.NopCloser(bytes.NewReader(body))

	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		return problem.InvalidField("body", problem.Invalid, "body must be JSON with numbers in the float64 range")
	}
	schema := operation.RequestBody.Value.Content.Get("application/json").Schema.Value
	var invalid problem.FieldErrors
	if err := schema.VisitJSON(value, schemaOptions...); err != nil {
		if addSchemaErrors(&invalid, err); len(invalid) == 0 {
			return errors.New("schema validation failed without naming a field")
		}
		return invalid.Err()
	}
	addUnknownFields(&invalid, schema, value)
	return invalid.Err()
}
