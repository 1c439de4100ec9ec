package api

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"sanpoint.app/server/internal/postgres/db"
)

// requestTimeout ends work for which the app, with its 15 s timeout, no longer waits.
const requestTimeout = 14 * time.Second

type residentKey struct{}

// router guards each generated route with its operation's authentication, body limit and schema.
type router struct {
	*http.ServeMux
	contract *openapi3.T
	handlers *handlers
}

// HandleFunc implements oapi.ServeMux.
func (rt *router) HandleFunc(pattern string, next func(http.ResponseWriter, *http.Request)) {
	method, path, _ := strings.Cut(pattern, " ")
	operation := rt.contract.Paths.Value(path).GetOperation(method)
	isPublic := operation.Security != nil && len(*operation.Security) == 0

	rt.ServeMux.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
		defer cancel()
		w.Header().Set("X-Server-Time", rt.handlers.services.Clock.Now().Format(time.RFC3339))
		w.Header().Set("Cache-Control", "no-store")

		if !isPublic {
			resident, err := rt.authenticate(ctx, w, r)
			if err != nil {
				rt.handlers.writeProblem(w, r, err)
				return
			}
			ctx = context.WithValue(ctx, residentKey{}, resident)
		}
		r = r.WithContext(ctx)
		if err := validateRequest(w, r, operation); err != nil {
			rt.handlers.writeProblem(w, r, err)
			return
		}
		next(w, r)
	})
}

func (rt *router) authenticate(ctx context.Context, w http.ResponseWriter, r *http.Request) (db.Profile, error) {
	token := strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer ")
	session, err := rt.handlers.services.Account.Authenticate(ctx, token)
	if err != nil {
		return db.Profile{}, err
	}
	if session.Token != token {
		w.Header().Set("X-Session-Token", session.Token)
	}
	return session.Profile, nil
}

// getResident returns the profile that the router authenticated.
func getResident(ctx context.Context) db.Profile {
	return ctx.Value(residentKey{}).(db.Profile)
}
