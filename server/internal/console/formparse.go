package console

import (
	"errors"
	"maps"
	"mime"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"unicode/utf8"

	"sanpoint.app/server/internal/problem"
)

// parseForm fills r.form from the query and the body, which has priority.
func (r *request) parseForm(maxBodyBytes int64) error {
	tooLarge := problem.New(problem.BodyTooLarge, "request body must be at most %d bytes", maxBodyBytes)
	if r.ContentLength > maxBodyBytes {
		return tooLarge
	}
	r.Body = http.MaxBytesReader(r.writer, r.Body, maxBodyBytes)

	err := r.ParseForm()
	if mediaType, _, _ := mime.ParseMediaType(r.Header.Get("Content-Type")); err == nil && mediaType == "multipart/form-data" {
		// The whole body fits in memory, so no upload is written to a temporary file.
		err = r.ParseMultipartForm(maxBodyBytes)
	}
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return tooLarge
	}
	if err != nil || isUnstorable(r.URL.Path) {
		return problem.New(problem.InvalidInput, "request path, query or body is malformed")
	}

	values := r.URL.Query()
	maps.Copy(values, r.PostForm)
	if r.MultipartForm != nil {
		r.form.files = r.MultipartForm.File
	}
	r.form.values = values
	return dropUnstorableValues(values)
}

func dropUnstorableValues(values url.Values) error {
	var invalid problem.FieldErrors
	for name, list := range values {
		if slices.ContainsFunc(list, isUnstorable) {
			delete(values, name)
			invalid.Add(name, problem.Invalid, "form values must be valid UTF-8 without NUL")
		}
	}
	return invalid.Err()
}

// isUnstorable reports whether PostgreSQL would refuse text.
func isUnstorable(text string) bool {
	return !utf8.ValidString(text) || strings.ContainsRune(text, 0)
}
