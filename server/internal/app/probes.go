package app

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"sanpoint.app/server/internal/services"
)

const readinessTimeout = 2 * time.Second

// withProbes answers the liveness and readiness probes ahead of next, which keeps them out of the request log.
// Readiness ignores Redis, mail and file storage: residents can earn and spend points without them.
func withProbes(dependencies services.Dependencies, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		switch r.URL.Path {
		case "/healthz":
			fmt.Fprintln(w, "ok")
		case "/readyz":
			ctx, cancel := context.WithTimeout(r.Context(), readinessTimeout)
			defer cancel()
			if err := dependencies.Database.Pool.Ping(ctx); err != nil {
				dependencies.Logger.WarnContext(ctx, "readiness check failed", "error", err)
				http.Error(w, "database unavailable", http.StatusServiceUnavailable)
				return
			}
			fmt.Fprintln(w, "ok")
		default:
			next.ServeHTTP(w, r)
		}
	})
}
