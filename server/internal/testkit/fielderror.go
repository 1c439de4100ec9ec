package testkit

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/problem"
)

// RequireFieldError requires that err names exactly one invalid field, and returns it.
func RequireFieldError(t testing.TB, err error) problem.FieldError {
	t.Helper()
	failure, ok := errors.AsType[*problem.Error](err)
	require.True(t, ok, "error %v is not a *problem.Error", err)
	require.Len(t, failure.Fields, 1)
	return failure.Fields[0]
}
