package app_test

import (
	"context"
	"errors"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sanpoint.app/server/internal/app"
	"sanpoint.app/server/internal/testkit"
)

func newApp(t *testing.T) *app.App {
	server, err := app.New(testkit.New(t).Dependencies)
	require.NoError(t, err)
	return server
}

func sendGet(handler http.Handler, path string) *httptest.ResponseRecorder {
	response := httptest.NewRecorder()
	handler.ServeHTTP(response, httptest.NewRequest("GET", path, nil))
	return response
}

func scrapeMetrics(server *app.App) string {
	return sendGet(server.Metrics.NewHandler(), "/metrics").Body.String()
}

func TestReadinessFollowsDatabase(t *testing.T) {
	t.Parallel()
	server := newApp(t)
	assert.Equal(t, http.StatusOK, sendGet(server.Handler, "/readyz").Code)
	server.Services.Database.Pool.Close()
	assert.Equal(t, http.StatusServiceUnavailable, sendGet(server.Handler, "/readyz").Code)
}

func TestLivenessIgnoresDatabase(t *testing.T) {
	t.Parallel()
	server := newApp(t)
	server.Services.Database.Pool.Close()
	assert.Equal(t, http.StatusOK, sendGet(server.Handler, "/healthz").Code)
}

func TestMetricsAreNotOnPublicAddress(t *testing.T) {
	t.Parallel()
	assert.Equal(t, http.StatusNotFound, sendGet(newApp(t).Handler, "/metrics").Code)
}

func TestMetricsCountRequestsByRoutePattern(t *testing.T) {
	t.Parallel()
	server := newApp(t)
	sendGet(server.Handler, "/walks/1")
	sendGet(server.Handler, "/walks/2")
	assert.Contains(t, scrapeMetrics(server), `sanpoint_http_request_duration_seconds_count{route="GET /walks/{id}",status="401"} 2`)
}

func TestMetricsShowConnectionsInUse(t *testing.T) {
	t.Parallel()
	server := newApp(t)
	connection, err := server.Services.Database.Pool.Acquire(t.Context())
	require.NoError(t, err)
	defer connection.Release()
	assert.Contains(t, scrapeMetrics(server), "sanpoint_db_connections_in_use 1")
}

func TestFailedJobIsCountedAndIsNoSuccess(t *testing.T) {
	t.Parallel()
	server := newApp(t)
	run := server.Metrics.InstrumentJob("award", func(context.Context) error { return errors.New("failed") })
	require.Error(t, run(t.Context()))
	assert.Contains(t, scrapeMetrics(server), `sanpoint_job_duration_seconds_count{name="award",result="failure"} 1`)
	assert.Contains(t, scrapeMetrics(server), `sanpoint_job_last_success_timestamp_seconds{name="award"} 0`)
}

func TestShutdownLetsRunningRequestFinish(t *testing.T) {
	t.Parallel()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, startShutdown := context.WithCancel(t.Context())
	defer startShutdown()
	isListenerClosed := func() bool {
		return listener.(*net.TCPListener).SetDeadline(time.Time{}) != nil
	}
	handler := http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startShutdown()
		assert.Eventually(t, isListenerClosed, time.Minute, time.Millisecond)
		assert.NoError(t, r.Context().Err())
		w.WriteHeader(http.StatusCreated)
	})
	var group errgroup.Group
	group.Go(func() error { return app.Serve(ctx, listener, handler) })

	response, err := http.Get("http://" + listener.Addr().String())
	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusCreated, response.StatusCode)
	assert.NoError(t, group.Wait())
}

func TestConsoleRequestIsCountedUnderItsOwnRoute(t *testing.T) {
	t.Parallel()
	server := newApp(t)
	sendGet(server.Handler, "/console/static/missing.css")
	assert.Contains(t, scrapeMetrics(server), `route="GET /console/static/"`)
}
