package csvimport_test

import (
	"bytes"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/csvimport"
)

func FuzzRead(f *testing.F) {
	for _, seed := range []string{"code,note\nA1,x\n", "\ufeffTitle\r\n\r\n Code ;Note\r\n\"A\n1\";\r\n", "code\tnote\n1.23E+15\t\"", "\xff\xfec\x00"} {
		f.Add([]byte(seed), false)
		f.Add([]byte(seed), true)
	}
	f.Fuzz(func(t *testing.T, content []byte, isShiftJIS bool) {
		encoding := map[bool]csvimport.Encoding{false: csvimport.UTF8, true: csvimport.ShiftJIS}[isShiftJIS]
		rows, err := csvimport.Read(bytes.NewReader(content), encoding, []csvimport.Column{{Name: "code"}, {Name: "note", Optional: true}})
		if err != nil {
			require.ErrorAs(t, err, new(csvimport.Errors), "a fault in the content must name its cause")
			return
		}
		require.NotEmpty(t, rows)
		for _, row := range rows {
			code := row.Cells["code"]
			assert.NotEmpty(t, code)
			assert.True(t, utf8.ValidString(code))
			assert.NotContains(t, code, "\x00")
		}
	})
}

func FuzzParseDate(f *testing.F) {
	for _, seed := range []string{"2027-01-15", "2027/1/5 9:00", "2027年1月15日", "20270230", "0000.1.1"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, cell string) {
		if date, isValid := csvimport.ParseDate(cell); isValid {
			reparsed, _ := csvimport.ParseDate(date.Format(time.DateOnly))
			assert.Equal(t, date, reparsed)
		}
	})
}
