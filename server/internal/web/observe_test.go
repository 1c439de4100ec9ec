package web_test

import (
	"bufio"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/logging"
	"sanpoint.app/server/internal/web"
)

func newObservedHandler(logOutput io.Writer, handle http.HandlerFunc) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /residents/{name}", handle)
	return web.WithObservation(logging.NewLogger(logOutput, slog.LevelInfo), func(string, int, time.Duration) {}, mux)
}

func serveObserved(handle http.HandlerFunc) (response *httptest.ResponseRecorder, log string) {
	var logOutput strings.Builder
	response = httptest.NewRecorder()
	newObservedHandler(&logOutput, handle).ServeHTTP(response, httptest.NewRequest("GET", "/residents/Hanako?q=Hanako", nil))
	return response, logOutput.String()
}

func startObservedServer(t *testing.T, handle http.HandlerFunc) string {
	server := httptest.NewServer(newObservedHandler(io.Discard, handle))
	t.Cleanup(server.Close)
	return server.URL + "/residents/Hanako"
}

func TestRequestLogHasRoutePatternInsteadOfURL(t *testing.T) {
	t.Parallel()
	_, log := serveObserved(http.NotFound)
	assert.Contains(t, log, `"route":"GET /residents/{name}","status":404`)
	assert.NotContains(t, log, "Hanako")
}

func TestResponseAndLogShareRequestID(t *testing.T) {
	t.Parallel()
	response, log := serveObserved(http.NotFound)
	assert.Contains(t, log, `"request_id":"`+response.Header().Get("X-Request-Id")+`"`)
}

func TestPanicIsAnsweredWithProblem(t *testing.T) {
	t.Parallel()
	response, _ := serveObserved(func(http.ResponseWriter, *http.Request) { panic("Hanako") })
	assert.Equal(t, http.StatusInternalServerError, response.Code)
	assert.Contains(t, response.Body.String(), `"code":"internal"`)
}

func TestPanicIsLoggedWithStackAndWithoutValue(t *testing.T) {
	t.Parallel()
	_, log := serveObserved(func(http.ResponseWriter, *http.Request) { panic("Hanako") })
	assert.Contains(t, log, "observe_test.go")
	assert.NotContains(t, log, "Hanako")
}

func TestPanicDuringDownloadBreaksTheConnection(t *testing.T) {
	t.Parallel()
	response, err := http.Get(startObservedServer(t, func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(http.StatusOK)
		assert.NoError(t, http.NewResponseController(w).Flush())
		panic("export failed")
	}))
	require.NoError(t, err)
	defer response.Body.Close()
	_, err = io.ReadAll(response.Body)
	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

func TestFlushedDataArrivesBeforeHandlerReturns(t *testing.T) {
	t.Parallel()
	response, err := http.Get(startObservedServer(t, func(w http.ResponseWriter, r *http.Request) {
		_, _ = io.WriteString(w, "first row\n")
		assert.NoError(t, http.NewResponseController(w).Flush())
		<-r.Context().Done()
	}))
	require.NoError(t, err)
	defer response.Body.Close()
	line, err := bufio.NewReader(response.Body).ReadString('\n')
	require.NoError(t, err)
	assert.Equal(t, "first row\n", line)
}

func TestWebSocketUpgradePassesThrough(t *testing.T) {
	t.Parallel()
	address := startObservedServer(t, func(w http.ResponseWriter, r *http.Request) {
		if connection, err := websocket.Accept(w, r, nil); assert.NoError(t, err) {
			_ = connection.Close(websocket.StatusGoingAway, "")
		}
	})
	connection, _, err := websocket.Dial(t.Context(), address, nil) //nolint:bodyclose // Dial closes the body.
	require.NoError(t, err)
	_, _, err = connection.Read(t.Context())
	assert.Equal(t, websocket.StatusGoingAway, websocket.CloseStatus(err))
}

func BenchmarkObservation(b *testing.B) {
	handler := newObservedHandler(io.Discard, func(http.ResponseWriter, *http.Request) {})
	request, response := httptest.NewRequest("GET", "/residents/Hanako", nil), httptest.NewRecorder()
	for b.Loop() {
		handler.ServeHTTP(response, request)
	}
}
