// Package problem defines the errors that a client or a staff member can act on.
// Any other error is a server fault and its text is never sent.
package problem

import (
	"errors"
	"fmt"
	"time"
)

// Code identifies a kind of failure. The API's codes are listed in openapi.yaml.
type Code string

// The failure codes.
const (
	InvalidInput         Code = "invalid_input"
	BodyTooLarge         Code = "body_too_large"
	NotFound             Code = "not_found"
	Forbidden            Code = "forbidden"
	Conflict             Code = "conflict"
	RateLimited          Code = "rate_limited"
	Unavailable          Code = "unavailable"
	Internal             Code = "internal"
	SessionInvalid       Code = "session_invalid"
	SessionRevoked       Code = "session_revoked"
	IdempotencyKeyReused Code = "idempotency_key_reused"
	AccountSuspended     Code = "account_suspended"
	NotEnoughPoints      Code = "not_enough_points"
	AlreadyCheckedIn     Code = "already_checked_in"
	EventNotStarted      Code = "event_not_started"
	EventEnded           Code = "event_ended"
	EventCancelled       Code = "event_cancelled"
	OtherMunicipality    Code = "other_municipality"
	InvalidCode          Code = "invalid_code"
	TransferLocked       Code = "transfer_locked"
)

// Error is a failure with a stable code. Detail never contains a submitted value.
type Error struct {
	Code       Code
	Detail     string
	Fields     []FieldError
	RetryAfter time.Duration
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

// New returns an Error with a formatted detail.
func New(code Code, format string, arguments ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// CodeOf returns the code of err, or "" when err is not an Error.
func CodeOf(err error) Code {
	if problem, ok := errors.AsType[*Error](err); ok {
		return problem.Code
	}
	return ""
}
