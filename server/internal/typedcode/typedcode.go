// Package typedcode handles the codes that people read, write down and type.
package typedcode

import (
	"crypto/rand"
	"strings"
	"unicode"

	"golang.org/x/text/width"
)

// Alphabet omits the characters that look alike in print or handwriting:
// 0 O Q, 1 I L, 2 Z, 5 S, 8 B, G (6) and U V.
const Alphabet = "34679ACDEFHJKMNPRTWXY"

// Generate returns length uniformly random characters of Alphabet.
func Generate(length int) string {
	code := make([]byte, 0, length)
	var sample [1]byte
	for len(code) < length {
		_, _ = rand.Read(sample[:]) // Read never returns an error.
		// Rejection sampling avoids modulo bias.
		if index := int(sample[0] % 32); index < len(Alphabet) {
			code = append(code, Alphabet[index])
		}
	}
	return string(code)
}

// FoldWidth returns input in half-width characters, with every kind of dash as a hyphen.
func FoldWidth(input string) string {
	return strings.Map(func(character rune) rune {
		// A Japanese input method types the hyphen key as a prolonged sound mark or a minus sign.
		if unicode.Is(unicode.Dash, character) || character == 'ー' {
			return '-'
		}
		return character
	}, width.Fold.String(input))
}

// Normalize returns input in half-width upper case, without spaces and hyphens.
func Normalize(input string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || character == '-' {
			return -1
		}
		return unicode.ToUpper(character)
	}, FoldWidth(input))
}
