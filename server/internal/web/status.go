package web

import (
	"context"
	"errors"
	"log/slog"
	"net/http"

	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/problem"
)

// ToProblem returns the client-visible form of err. It logs a server fault, whose text is never sent.
func ToProblem(ctx context.Context, logger *slog.Logger, err error) *problem.Error {
	if known, ok := errors.AsType[*problem.Error](err); ok {
		return known
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return problem.New(problem.BodyTooLarge, "request body must be at most %d bytes", tooLarge.Limit)
	}
	if postgres.IsUnavailable(err) {
		logger.WarnContext(ctx, "dependency unavailable", "error", err)
		return problem.New(problem.Unavailable, "the service is temporarily unavailable")
	}
	logger.ErrorContext(ctx, "request failed", "error", err)
	return problem.New(problem.Internal, "the server failed to handle the request")
}

// StatusOf returns the HTTP status of code. A refusal by a business rule is 409.
func StatusOf(code problem.Code) int {
	switch code {
	case problem.SessionInvalid, problem.SessionRevoked:
		return http.StatusUnauthorized
	case problem.Forbidden, problem.AccountSuspended:
		return http.StatusForbidden
	case problem.NotFound:
		return http.StatusNotFound
	case problem.BodyTooLarge:
		return http.StatusRequestEntityTooLarge
	case problem.InvalidInput, problem.InvalidCode:
		return http.StatusUnprocessableEntity
	case problem.RateLimited, problem.TransferLocked:
		return http.StatusTooManyRequests
	case problem.Internal:
		return http.StatusInternalServerError
	case problem.Unavailable:
		return http.StatusServiceUnavailable
	default:
		return http.StatusConflict
	}
}
