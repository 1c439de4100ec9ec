package exchange

import (
	"io"
	"regexp"
	"time"

	"sanpoint.app/server/internal/csvimport"
	"sanpoint.app/server/internal/typedcode"
)

// The causes for which a row of a gift code file is refused.
const (
	InvalidCode  csvimport.Cause = "invalid_gift_code"
	RepeatedCode csvimport.Cause = "repeated_gift_code"
	KnownCode    csvimport.Cause = "known_gift_code"
	TotalRow     csvimport.Cause = "total_row"
	ExpiredCode  csvimport.Cause = "expired_gift_code"
)

const (
	codeColumn   = "code"
	expiryColumn = "expires_on"
)

var codeFileColumns = []csvimport.Column{
	{Name: codeColumn, Aliases: []string{
		"codes", "gift code", "serial", "serial number", "serial no", "url", "gift url",
		"コード", "ギフトコード", "ギフトコード番号", "ギフトURL", "シリアル番号", "シリアルコード", "通し番号", "券番号",
	}},
	{Name: expiryColumn, Optional: true, Aliases: []string{
		"expires", "expires at", "expiry", "expiry date", "expiration", "expiration date", "valid until", "use by",
		"有効期限", "有効期限日", "期限", "利用期限", "使用期限",
	}},
}

// totalLabelPattern matches the label of a sum below the codes, which would otherwise pass for a code.
var totalLabelPattern = regexp.MustCompile(`(?i)^(grand total|subtotal|total|sum|合計|小計)($|[ :])`)

// FileCode is a code with its line number in the imported file.
type FileCode struct {
	Code
	Row int
}

// readCodeFile gives defaultExpiresOn to each code that has no expiry date of its own.
func readCodeFile(file io.Reader, encoding csvimport.Encoding, defaultExpiresOn *time.Time, minExpiresOn time.Time) ([]FileCode, error) {
	rows, err := csvimport.Read(file, encoding, codeFileColumns)
	if err != nil {
		return nil, err
	}
	var faults csvimport.Errors
	codes := make([]FileCode, len(rows))
	isSeen := make(map[string]bool, len(rows))
	for index, row := range rows {
		code := Code{Value: row.Cells[codeColumn], ExpiresOn: defaultExpiresOn}
		normalized := typedcode.Normalize(code.Value)
		switch {
		case totalLabelPattern.MatchString(code.Value):
			faults.Add(row, codeColumn, TotalRow)
		case !isValidCode(code.Value):
			faults.Add(row, codeColumn, InvalidCode)
		case isSeen[normalized]:
			faults.Add(row, codeColumn, RepeatedCode)
		}
		isSeen[normalized] = true

		if cell := row.Cells[expiryColumn]; cell != "" {
			if date, ok := csvimport.ParseDate(cell); ok {
				code.ExpiresOn = &date
			} else {
				faults.Add(row, expiryColumn, csvimport.InvalidDate)
			}
		}
		if code.expiresBefore(minExpiresOn) {
			faults.Add(row, expiryColumn, ExpiredCode)
		}
		codes[index] = FileCode{Code: code, Row: row.Number}
	}
	return codes, faults.Err()
}
