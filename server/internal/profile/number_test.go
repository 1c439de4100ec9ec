package profile_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sanpoint.app/server/internal/profile"
)

func TestGeneratedParticipantNumberIsValid(t *testing.T) {
	for range 1000 {
		number := profile.NewParticipantNumber()
		_, isValid := profile.ParseParticipantNumber(number)
		assert.True(t, isValid, number)
	}
}

func TestParticipantNumberIsReadAsPeopleTypeIt(t *testing.T) {
	for _, input := range []string{"12345674", " 1234-5674\r\n", "1234 5674", "１２３４ー５６７４", "１２３４−５６７４"} {
		number, isValid := profile.ParseParticipantNumber(input)
		assert.True(t, isValid, input)
		assert.Equal(t, "12345674", number)
	}
}

func TestMistypedParticipantNumberIsRefused(t *testing.T) {
	for _, input := range []string{"12345675", "21345674", "1234567", "123a5674", ""} {
		_, isValid := profile.ParseParticipantNumber(input)
		assert.False(t, isValid, input)
	}
}
