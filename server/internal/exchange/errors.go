package exchange

import "sanpoint.app/server/internal/problem"

// The refusals of a staff action on an exchange.
var (
	ErrAlreadyResolved = problem.New(problem.Conflict, "exchange is no longer requested")
	ErrOutOfStock      = problem.New(problem.Conflict, "stock has fewer usable codes than required")
	ErrCodeReplaced    = problem.New(problem.Conflict, "code is not a current code of the exchange")
	ErrRefundExpired   = problem.New(problem.Conflict, "refund belongs to an ended fiscal year and was not acknowledged")
	ErrPreviewInvalid  = problem.New(problem.Conflict, "import preview cannot be decrypted")
)

// The field codes of a typed gift code.
const (
	CodeInvalid    problem.FieldCode = "gift_code_invalid"
	CodeKnown      problem.FieldCode = "gift_code_known"
	CodeCountWrong problem.FieldCode = "gift_code_count"
	ExpiryTooSoon  problem.FieldCode = "gift_code_expiry"
)
