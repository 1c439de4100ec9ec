package web

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime"
	"runtime/debug"
)

const panicResponse = `{"title":"Internal Server Error","status":500,"code":"internal","detail":"the server failed to handle the request"}`

// recoverPanic answers a handler's panic with 500. It must be called by defer.
func recoverPanic(logger *slog.Logger, w *statusRecorder, r *http.Request) {
	value := recover()
	if value == nil {
		return
	}
	err, _ := value.(error)
	isAborted := errors.Is(err, http.ErrAbortHandler)
	if !isAborted {
		logger.ErrorContext(r.Context(), "handler panicked", "panic", describePanic(value), "stack", string(debug.Stack()))
	}
	if w.status != 0 || isAborted {
		// Dropping the connection keeps a truncated download from looking complete.
		w.status = http.StatusInternalServerError
		panic(http.ErrAbortHandler)
	}
	w.Header().Del("Content-Length")
	w.Header().Del("Content-Disposition")
	w.Header().Set("Cache-Control", "no-store")
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(http.StatusInternalServerError)
	fmt.Fprint(w, panicResponse)
}

// describePanic gives only the type of a value that may hold personal data.
func describePanic(value any) string {
	if err, ok := value.(runtime.Error); ok {
		return err.Error()
	}
	return fmt.Sprintf("%T", value)
}
