// Package localized holds text that staff enter in both languages.
package localized

import "cmp"

// Text is a value in Japanese and English. One of them may be empty.
type Text struct {
	JA string `json:"ja"`
	EN string `json:"en"`
}

// In returns the text for language ("ja" or "en"), or the other language when that one is empty.
func (t Text) In(language string) string {
	if language == "ja" {
		return cmp.Or(t.JA, t.EN)
	}
	return cmp.Or(t.EN, t.JA)
}

// IsEmpty reports whether both languages are empty.
func (t Text) IsEmpty() bool {
	return t == Text{}
}
