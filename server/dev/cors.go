package main

import (
	"net/http"
	"net/url"
)

// allowPreviewOrigin lets a page on localhost call the API. A phone needs no CORS, so production has none.
func allowPreviewOrigin(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		origin, err := url.Parse(r.Header.Get("Origin"))
		if err == nil && (origin.Hostname() == "localhost" || origin.Hostname() == "127.0.0.1") {
			w.Header().Set("Access-Control-Allow-Origin", origin.String())
			w.Header().Set("Access-Control-Allow-Methods", "GET, POST, PUT, DELETE")
			w.Header().Set("Access-Control-Allow-Headers", "Authorization, Content-Type, Idempotency-Key")
			w.Header().Set("Access-Control-Expose-Headers", "X-Server-Time, X-Session-Token")
			if r.Method == http.MethodOptions {
				return
			}
		}
		next.ServeHTTP(w, r)
	})
}
