// Package api serves the resident API of openapi.yaml. A handler converts the
// request, calls a service and converts the result; it holds no rule and no SQL.
package api

import (
	"fmt"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"

	"sanpoint.app/server"
	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/services"
)

type handlers struct {
	services *services.Services
}

// NewHandler returns the API's routes.
func NewHandler(services *services.Services) (http.Handler, error) {
	contract, err := openapi3.NewLoader().LoadFromData(server.OpenAPI)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	h := &handlers{services: services}
	router := &router{ServeMux: http.NewServeMux(), contract: contract, handlers: h}
	router.ServeMux.HandleFunc("/", func(w http.ResponseWriter, r *http.Request) {
		h.writeProblem(w, r, problem.New(problem.NotFound, "no operation has this method and path"))
	})

	strict := oapi.NewStrictHandlerWithOptions(h, nil, oapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  h.writeDecodeProblem,
		ResponseErrorHandlerFunc: h.writeProblem,
	})
	return oapi.HandlerWithOptions(strict, oapi.StdHTTPServerOptions{
		BaseRouter:       router,
		ErrorHandlerFunc: h.writeDecodeProblem,
	}), nil
}
