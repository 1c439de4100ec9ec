package api

import (
	"encoding/json"
	"errors"
	"math"
	"net/http"
	"strconv"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/web"
)

// writeProblem is the API's only mapping from an error to a response.
func (h *handlers) writeProblem(w http.ResponseWriter, r *http.Request, err error) {
	failure := web.ToProblem(r.Context(), h.services.Logger, err)
	status := web.StatusOf(failure.Code)
	document := oapi.Problem{
		Title: http.StatusText(status), Status: status, Code: oapi.ProblemCode(failure.Code), Detail: failure.Detail,
	}
	if len(failure.Fields) > 0 {
		document.Errors = new(mapSlice(failure.Fields, toFieldError))
	}
	if failure.RetryAfter > 0 {
		seconds := int(math.Ceil(failure.RetryAfter.Seconds()))
		document.RetryAfterSeconds = &seconds
		w.Header().Set("Retry-After", strconv.Itoa(seconds))
	}
	if status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(status)
	if err := json.NewEncoder(w).Encode(document); err != nil {
		h.services.Logger.DebugContext(r.Context(), "problem response not delivered", "error", err)
	}
}

// writeDecodeProblem reports a value that the generated code cannot convert to its Go type.
func (h *handlers) writeDecodeProblem(w http.ResponseWriter, r *http.Request, err error) {
	field := findUndecodableField(err)
	h.writeProblem(w, r, problem.InvalidField(field, problem.Invalid, "%s is missing or is not of its declared type", field))
}

func findUndecodableField(err error) string {
	if cause, ok := errors.AsType[*oapi.InvalidParamFormatError](err); ok {
		return cause.ParamName
	}
	if cause, ok := errors.AsType[*oapi.RequiredHeaderError](err); ok {
		return cause.ParamName
	}
	if cause, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return cause.Field
	}
	return "body"
}

func toFieldError(field problem.FieldError) oapi.FieldError {
	return oapi.FieldError{Field: field.Field, Code: oapi.FieldErrorCode(field.Code), Detail: field.Detail}
}
