package web

import (
	"cmp"
	"fmt"
	"log/slog"
	"math/rand/v2"
	"net/http"
	"time"

	"sanpoint.app/server/internal/logging"
)

// RequestObserver receives the outcome of each request.
type RequestObserver func(route string, status int, duration time.Duration)

// WithObservation gives each request an ID, logs it and reports it to observe.
// It records the route pattern and never the URL, which may hold an ID, a token or
// a search term. next must pass the request to its ServeMux uncopied, since the mux sets the pattern on it.
func WithObservation(logger *slog.Logger, observe RequestObserver, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		start := time.Now()
		requestID := fmt.Sprintf("%016x", rand.Uint64())
		w.Header().Set("X-Request-Id", requestID)
		r = r.WithContext(logging.WithRequestID(r.Context(), requestID))
		recorder := &statusRecorder{ResponseWriter: w}

		defer func() {
			status, duration := cmp.Or(recorder.status, http.StatusOK), time.Since(start)
			observe(r.Pattern, status, duration)
			logger.LogAttrs(r.Context(), slog.LevelInfo, "request",
				slog.String("route", r.Pattern), slog.Int("status", status), slog.Int64("duration_us", duration.Microseconds()))
		}()
		defer recoverPanic(logger, recorder, r)
		next.ServeHTTP(recorder, r)
	})
}

// statusRecorder remembers the response status, which is zero until the response starts.
type statusRecorder struct {
	http.ResponseWriter
	status int
}

func (s *statusRecorder) WriteHeader(status int) {
	s.status = cmp.Or(s.status, status)
	s.ResponseWriter.WriteHeader(status)
}

func (s *statusRecorder) Write(data []byte) (int, error) {
	s.status = cmp.Or(s.status, http.StatusOK)
	return s.ResponseWriter.Write(data)
}

// Unwrap lets http.ResponseController and the WebSocket library flush, hijack and set deadlines.
func (s *statusRecorder) Unwrap() http.ResponseWriter {
	return s.ResponseWriter
}
