package problem

import (
	"strings"
	"unicode"
	"unicode/utf8"
)

// RequireText returns value trimmed and with LF line endings. It records field
// as invalid when the text is empty, exceeds maxLength characters or has a
// control character other than a line break or tab.
func (f *FieldErrors) RequireText(field, value string, maxLength int) string {
	text := strings.TrimSpace(strings.ReplaceAll(value, "\r\n", "\n"))
	isControl := func(character rune) bool { return unicode.IsControl(character) && !unicode.IsSpace(character) }
	switch {
	case text == "":
		f.Add(field, Required, "%s must not be empty", field)
	case utf8.RuneCountInString(text) > maxLength:
		f.Add(field, TooLong, "%s must be at most %d characters", field, maxLength)
	case !utf8.ValidString(text) || strings.ContainsFunc(text, isControl):
		f.Add(field, Invalid, "%s must be UTF-8 text without control characters", field)
	}
	return text
}
