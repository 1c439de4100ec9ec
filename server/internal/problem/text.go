package problem

import (
	"strings"
	"unicode"
	"unicode/utf8"
)

// Browsers submit CRLF, and word processors copy a manual line break as a vertical tab.
var lineBreakReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\v", "\n")

// RequireText returns value trimmed and with LF line endings. It records field
// as invalid when the text is empty, exceeds maxLength characters or has a
// control character other than a line break or tab.
func (f *FieldErrors) RequireText(field, value string, maxLength int) string {
	return f.requireText(field, lineBreakReplacer.Replace(value), maxLength, "\t\n")
}

// RequireLine is RequireText for a value without line breaks.
func (f *FieldErrors) RequireLine(field, value string, maxLength int) string {
	return f.requireText(field, value, maxLength, "\t")
}

func (f *FieldErrors) requireText(field, value string, maxLength int, allowedControls string) string {
	text := strings.TrimSpace(value)
	isRefused := func(character rune) bool {
		return unicode.IsControl(character) && !strings.ContainsRune(allowedControls, character)
	}
	switch {
	case text == "":
		f.Add(field, Required, "%s must not be empty", field)
	case utf8.RuneCountInString(text) > maxLength:
		f.Add(field, TooLong, "%s must be at most %d characters", field, maxLength)
	case !utf8.ValidString(text) || strings.ContainsFunc(text, isRefused):
		f.Add(field, Invalid, "%s must be UTF-8 text without control characters", field)
	}
	return text
}
