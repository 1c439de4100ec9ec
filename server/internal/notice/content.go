package notice

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/problem"
)

// The limits of a notice's text, in Unicode code points.
const (
	MaxTitleLength = 100
	MaxBodyLength  = 5000
)

// Content is what staff write.
type Content struct {
	// Municipality is empty for both municipalities.
	Municipality string
	Title        string
	Body         string
	ImageID      *uuid.UUID
}

// Browsers submit CRLF, and word processors copy a manual line break as a vertical tab.
var lineBreakReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\v", "\n")

func (c Content) normalize() Content {
	c.Title = strings.TrimSpace(c.Title)
	c.Body = strings.TrimSpace(lineBreakReplacer.Replace(c.Body))
	return c
}

func (c Content) validate() error {
	var invalid problem.FieldErrors
	if !slices.Contains([]string{"", "A", "B"}, c.Municipality) {
		invalid.Add("municipality", problem.Invalid, "municipality must be A, B or empty")
	}
	validateText(&invalid, "title", c.Title, MaxTitleLength, "\t")
	validateText(&invalid, "body", c.Body, MaxBodyLength, "\t\n")
	return invalid.Err()
}

func validateText(invalid *problem.FieldErrors, field, text string, maxLength int, allowedControls string) {
	isRefused := func(character rune) bool {
		return unicode.IsControl(character) && !strings.ContainsRune(allowedControls, character)
	}
	switch {
	case text == "":
		invalid.Add(field, problem.Required, "%s is required", field)
	case utf8.RuneCountInString(text) > maxLength:
		invalid.Add(field, problem.TooLong, "%s must have at most %d characters", field, maxLength)
	case !utf8.ValidString(text) || strings.ContainsFunc(text, isRefused):
		invalid.Add(field, problem.Invalid, "%s must be UTF-8 without control characters", field)
	}
}

func (c Content) getMunicipalityColumn() *string {
	if c.Municipality == "" {
		return nil
	}
	return &c.Municipality
}
