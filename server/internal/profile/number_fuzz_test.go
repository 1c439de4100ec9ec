package profile_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sanpoint.app/server/internal/profile"
)

func FuzzParseParticipantNumber(f *testing.F) {
	for _, seed := range []string{"12345674", "１２３４ー５６７４", "123a5674", "1\x00\xff45674", ""} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		if number, isValid := profile.ParseParticipantNumber(input); isValid {
			assert.Regexp(t, `^[0-9]{8}$`, number)
		}
	})
}
