package typedcode_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sanpoint.app/server/internal/typedcode"
)

func TestGeneratedCodeHasTheLengthAndAlphabet(t *testing.T) {
	assert.Regexp(t, "^["+typedcode.Alphabet+"]{500}$", typedcode.Generate(500))
}

func TestCodeIsReadAsPeopleTypeIt(t *testing.T) {
	for _, input := range []string{"AC34XY79", "ac34-xy79", " AC34 XY79\r\n", "ＡＣ３４　ｘｙ７９", "AC34ーXY79", "AC34ｰXY79", "AC34−XY79"} {
		assert.Equal(t, "AC34XY79", typedcode.Normalize(input), input)
	}
}

func FuzzNormalize(f *testing.F) {
	for _, seed := range []string{"", "ac34-xy79", "ＡＣ３４　ｘｙ７９", "\x00\xff"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		normalized := typedcode.Normalize(input)
		assert.False(t, strings.ContainsAny(normalized, " \t\r\n-abcxyzＡ０"))
		assert.Equal(t, normalized, typedcode.Normalize(" "+input+"-"))
	})
}
