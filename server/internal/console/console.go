// Package console serves the staff console under /console. Each area has a Go
// file with its routes and handlers, a directory in templates/, and one file per
// language in messages/.
package console

import (
	"net/http"
	"strings"

	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/services"
)

const rootPath = "/console"

var responseHeaders = map[string]string{
	"Content-Security-Policy": "default-src 'none'; style-src 'self'; script-src 'self'; font-src 'self'; " +
		"img-src 'self' data: blob:; connect-src 'self'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'",
	"Cache-Control":          "no-store",
	"Referrer-Policy":        "same-origin",
	"X-Content-Type-Options": "nosniff",
}

type console struct {
	services  *services.Services
	locales   map[string]*locale
	templates map[templateKey]templateLoader
	isHTTPS   bool
}

// NewHandler returns the handler of /console and everything below it.
func NewHandler(services *services.Services) (http.Handler, error) {
	locales, err := newLocales(services.Clock.Location())
	if err != nil {
		return nil, err
	}
	c := &console{
		services:  services,
		locales:   locales,
		templates: indexTemplates(locales),
		isHTTPS:   strings.HasPrefix(services.Config.PublicURL, "https://"),
	}

	mux := http.NewServeMux()
	for _, route := range c.listRoutes() {
		mux.Handle(route.pattern, c.newRouteHandler(route))
	}
	mux.Handle("GET /console/{$}", http.RedirectHandler(rootPath, http.StatusMovedPermanently))
	mux.HandleFunc("GET /console/static/", serveStaticFile)
	notFound := c.newRefusalHandler(problem.New(problem.NotFound, "no console route matches the request"))
	mux.Handle(rootPath, notFound)
	mux.Handle("/", notFound)

	protection := http.NewCrossOriginProtection()
	protection.SetDenyHandler(c.newRefusalHandler(problem.New(problem.Forbidden, "cross-origin request")))
	return c.withResponseHeaders(protection.Handler(mux)), nil
}

func (c *console) newRefusalHandler(refusal error) http.Handler {
	return c.newRouteHandler(route{role: anyone, handle: func(*request) error { return refusal }})
}

func (c *console) withResponseHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		for name, value := range responseHeaders {
			w.Header().Set(name, value)
		}
		if c.isHTTPS {
			w.Header().Set("Strict-Transport-Security", "max-age=31536000")
		}
		next.ServeHTTP(w, r)
	})
}
