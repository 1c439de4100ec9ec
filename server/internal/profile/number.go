package profile

import (
	"fmt"
	"math/rand/v2"
	"strings"

	"sanpoint.app/server/internal/typedcode"
)

const participantNumberLength = 8

// NewParticipantNumber returns seven random digits and a Luhn check digit. The
// first digit is never zero, because spreadsheets drop leading zeros.
func NewParticipantNumber() string {
	payload := fmt.Sprint(1_000_000 + rand.IntN(9_000_000))
	return payload + string(computeCheckDigit(payload))
}

// ParseParticipantNumber returns the digits of a typed or scanned number, and
// whether its check digit is right. It ignores spaces, hyphens and full-width forms.
func ParseParticipantNumber(input string) (string, bool) {
	number := typedcode.Normalize(input)
	if len(number) != participantNumberLength || strings.Trim(number, "0123456789") != "" {
		return "", false
	}
	payload, checkDigit := number[:participantNumberLength-1], number[participantNumberLength-1]
	return number, computeCheckDigit(payload) == checkDigit
}

func computeCheckDigit(payload string) byte {
	sum := 0
	for index, character := range payload {
		digit := int(character - '0')
		if (len(payload)-index)%2 == 1 {
			digit = digit*2/10 + digit*2%10
		}
		sum += digit
	}
	return byte('0' + (10-sum%10)%10)
}
