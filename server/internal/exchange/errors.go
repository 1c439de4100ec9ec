package exchange

import (
	"fmt"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/problem"
)

// The refusals of a staff action on an exchange.
var (
	ErrAlreadyResolved = problem.New("already_resolved", "exchange is no longer requested")
	ErrOutOfStock      = problem.New("out_of_stock", "stock has fewer usable codes than required")
	ErrCodeReplaced    = problem.New("code_replaced", "code is not a current code of the exchange")
	ErrRefundExpired   = problem.New("refund_expired", "refund belongs to an ended fiscal year and was not acknowledged")
	ErrPreviewInvalid  = problem.New("preview_invalid", "import preview cannot be decrypted")
)

// The field codes of a typed gift code.
const (
	CodeInvalid    problem.FieldCode = "gift_code_invalid"
	CodeConverted  problem.FieldCode = "gift_code_converted"
	CodeKnown      problem.FieldCode = "gift_code_known"
	CodeCountWrong problem.FieldCode = "gift_code_count"
	ExpiryTooSoon  problem.FieldCode = "gift_code_expiry"
)

// FormatCodeField returns the field name under which a typed code is reported.
func FormatCodeField(exchangeID uuid.UUID, index int) string {
	return fmt.Sprintf("codes.%s.%d", exchangeID, index)
}
