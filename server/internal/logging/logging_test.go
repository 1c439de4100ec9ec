package logging_test

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/netip"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/logging"
	"sanpoint.app/server/internal/testkit"
)

func logError(err error) string {
	var output strings.Builder
	logging.NewLogger(&output, slog.LevelInfo).Error("request failed", "error", fmt.Errorf("save profile: %w", err))
	return output.String()
}

func TestRecordCarriesRequestID(t *testing.T) {
	t.Parallel()
	var output strings.Builder
	logger := logging.NewLogger(&output, slog.LevelInfo).With("job", "award")
	logger.InfoContext(logging.WithRequestID(t.Context(), "5f2c"), "done")
	assert.Contains(t, output.String(), `"request_id":"5f2c"`)
}

func TestDatabaseErrorKeepsItsCauseWithoutTheValue(t *testing.T) {
	t.Parallel()
	pool := testkit.New(t).Database.Pool
	for _, query := range []struct {
		sql           string
		argument      any
		expectedCause string
	}{
		{"SELECT $1::text::integer", "Hanako", "SQLSTATE 22P02"},
		{"INSERT INTO profiles (nickname) VALUES ($1)", "Hanako", "violates not-null constraint"},
		{"SELECT $1::integer", []string{"Hanako"}, "failed to encode args[0]"},
	} {
		_, err := pool.Exec(t.Context(), query.sql, query.argument)
		require.Error(t, err)
		assert.Contains(t, logError(err), query.expectedCause)
		assert.NotContains(t, logError(err), "Hanako")
	}
}

func TestEmailAddressIsRedacted(t *testing.T) {
	t.Parallel()
	assert.Contains(t, logError(errors.New("550 hanako@city.example is unknown")), "550 [redacted] is unknown")
}

func TestPeerAddressIsRedacted(t *testing.T) {
	t.Parallel()
	peer := net.TCPAddrFromAddrPort(netip.MustParseAddrPort("203.0.113.9:51000"))
	assert.Contains(t, logError(&net.OpError{Op: "read", Net: "tcp", Addr: peer, Err: os.ErrDeadlineExceeded}), "read tcp [redacted]: i/o timeout")
}
