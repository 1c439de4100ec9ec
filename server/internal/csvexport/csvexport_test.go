package csvexport_test

import (
	"encoding/csv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/csvexport"
)

func formatRow(t *testing.T, cells ...csvexport.Cell) string {
	var output strings.Builder
	writer := csvexport.NewWriter(&output)
	writer.WriteRow(cells...)
	require.NoError(t, writer.Flush())
	return output.String()
}

func TestOutputHasByteOrderMarkAndCRLF(t *testing.T) {
	assert.Equal(t, "\ufeff中央地区,-500\r\n", formatRow(t, csvexport.NewText("中央地区"), csvexport.NewNumber(-500)))
}

func TestTextStaysText(t *testing.T) {
	for text, expected := range map[string]string{
		"=1+1": "'=1+1", "+81": "'+81", "-A1": "'-A1", "@SUM(A1)": "'@SUM(A1)", " =A1": "' =A1", "\tA": "'\tA", "＝A1": "'＝A1",
		"1-2": "'1-2", "007": "'007", "60代": "60代", `East, "old" town`: `East, "old" town`,
	} {
		fields, err := csv.NewReader(strings.NewReader(formatRow(t, csvexport.NewNumber(0), csvexport.NewText(text)))).Read()
		require.NoError(t, err)
		assert.Equal(t, expected, fields[1])
	}
}
