package csvimport_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/japanese"

	"sanpoint.app/server/internal/csvimport"
)

var columns = []csvimport.Column{
	{Name: "code", Aliases: []string{"コード"}},
	{Name: "expires_on", Aliases: []string{"有効期限"}, Optional: true},
}

func readText(text string) ([]csvimport.Row, error) {
	return csvimport.Read(strings.NewReader(text), csvimport.UTF8, columns)
}

func encodeShiftJIS(t *testing.T, text string) string {
	encoded, err := japanese.ShiftJIS.NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func TestSpreadsheetFormsReadLikeCleanFile(t *testing.T) {
	for name, text := range map[string]string{
		"clean":                 "code,expires_on\n00123,2027-03-31\n",
		"BOM and CRLF":          "\ufeffcode,expires_on\r\n00123,2027-03-31\r\n",
		"CR":                    "code,expires_on\r00123,2027-03-31",
		"blank rows":            "\ncode,expires_on\n,\n\n00123,2027-03-31\n , \n",
		"title":                 "5\" cards, January\nCode\n\ncode,expires_on\n00123,2027-03-31\n",
		"header spelling":       " CODE , Expires On \n00123,2027-03-31\n",
		"Japanese header":       "コード,有効期限\n00123,2027-03-31\n",
		"spaces":                "code, expires_on\n\u300000123\u200b , \"2027-03-31\"\n",
		"full width":            "ｃｏｄｅ,expires_on\n００１２３,２０２７－０３－３１\n",
		"semicolon":             "sep=;\ncode;expires_on\n00123;2027-03-31\n",
		"tab and empty cell":    "memo\tcode\texpires_on\n\t00123\t2027-03-31\n",
		"other columns":         "No,expires_on,code,memo,,\n1,2027-03-31,00123,\"a, b\",,\n",
		"header on second page": "code,expires_on\n00123,2027-03-31\ncode,expires_on\n",
	} {
		rows, err := readText(text)
		require.NoError(t, err, name)
		require.Len(t, rows, 1, name)
		assert.Equal(t, map[string]string{"code": "00123", "expires_on": "2027-03-31"}, rows[0].Cells, name)
	}
}

func TestShiftJISIsReadWhenChosen(t *testing.T) {
	rows, err := csvimport.Read(strings.NewReader(encodeShiftJIS(t, "コード\r\nAB12\r\n")), csvimport.ShiftJIS, columns)
	require.NoError(t, err)
	assert.Equal(t, []csvimport.Row{{Number: 2, Cells: map[string]string{"code": "AB12"}}}, rows)
}

func TestBadFileNamesRowAndCause(t *testing.T) {
	for text, expected := range map[string]csvimport.Error{
		"":                                 {Column: "code", Cause: csvimport.MissingColumn},
		"AB12\nCD34\n":                     {Column: "code", Cause: csvimport.MissingColumn},
		"code\n\n":                         {Cause: csvimport.NoRows},
		"PK\x03\x04\x14\x00":               {Cause: csvimport.NotCSV},
		encodeShiftJIS(t, "\nコード\n"):       {Row: 2, Cause: csvimport.WrongEncoding},
		"code,コード\nA,B\n":                  {Row: 1, Column: "code", Cause: csvimport.DuplicateColumn},
		"code,memo\nA,\"open\nB,x\n":       {Row: 2, Cause: csvimport.MalformedQuote},
		"code\n1,234\n":                    {Row: 2, Cause: csvimport.ExtraCell},
		"code,expires_on\n\n,2027-03-31\n": {Row: 3, Column: "code", Cause: csvimport.EmptyCell},
		"Title\ncode\n12E45\n1.23E+15\n":   {Row: 4, Column: "code", Cause: csvimport.ConvertedNumber},
		"code;expires_on\n1,23457E+15;\n":  {Row: 2, Column: "code", Cause: csvimport.ConvertedNumber},
	} {
		_, err := readText(text)
		assert.Equal(t, csvimport.Errors{expected}, err, text)
	}
}

func TestFileAboveByteLimitIsRefused(t *testing.T) {
	_, err := readText("code\n" + strings.Repeat("A", csvimport.MaxFileBytes))
	assert.Equal(t, csvimport.Errors{{Cause: csvimport.FileTooLarge}}, err)
}

func TestFileAboveRowLimitIsRefused(t *testing.T) {
	_, err := readText("code\n" + strings.Repeat("A\n", csvimport.MaxRowCount+1))
	assert.Equal(t, csvimport.Errors{{Cause: csvimport.TooManyRows}}, err)
}

func TestUnambiguousDatesAreParsed(t *testing.T) {
	for _, cell := range []string{"2027-03-01", "2027/3/1", "2027.3.1", "2027年3月1日", "20270301", "1 Mar 2027", "March 1, 2027", "2027/03/01 0:00", "2027-03-01T23:59:59"} {
		date, _ := csvimport.ParseDate(cell)
		assert.Equal(t, "2027-03-01", date.Format(time.DateOnly), cell)
	}
}

func TestAmbiguousOrImpossibleDateIsRefused(t *testing.T) {
	for _, cell := range []string{"01/02/2027", "27/3/1", "2027-02-30", "46447", ""} {
		_, ok := csvimport.ParseDate(cell)
		assert.False(t, ok, cell)
	}
}
