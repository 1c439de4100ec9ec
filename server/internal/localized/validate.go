package localized

import (
	"unicode/utf8"

	"sanpoint.app/server/internal/problem"
)

// Require records field as invalid when text is empty in both languages or too long in one.
func Require(invalid *problem.FieldErrors, field string, text Text, maxLength int) {
	if text.IsEmpty() {
		invalid.Add(field, problem.Required, "%s is required in Japanese or English", field)
	}
	LimitLength(invalid, field, text, maxLength)
}

// LimitLength records field as invalid when a language of text exceeds maxLength characters.
func LimitLength(invalid *problem.FieldErrors, field string, text Text, maxLength int) {
	if max(utf8.RuneCountInString(text.JA), utf8.RuneCountInString(text.EN)) > maxLength {
		invalid.Add(field, problem.TooLong, "%s must be at most %d characters in each language", field, maxLength)
	}
}
