package testkit

import (
	"bytes"
	"encoding/json"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server"
	"sanpoint.app/server/internal/api/oapi"
)

// Request is a call to the resident API.
type Request struct {
	Method string
	Path   string
	Token  string
	// Body is encoded as JSON, unless it is a []byte.
	Body any
	// IdempotencyKey defaults to a new key.
	IdempotencyKey uuid.UUID
	// Header replaces the headers that Send sets.
	Header map[string]string
}

// Response is a response that matches openapi.yaml.
type Response struct {
	*httptest.ResponseRecorder
	t testing.TB
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := openapi3.NewLoader().LoadFromData(server.OpenAPI)
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(contract)
})

// Send serves request, and fails the test when a JSON response does not match openapi.yaml.
func (f *Fixture) Send(request Request) Response {
	f.t.Helper()
	body, isRaw := request.Body.([]byte)
	if !isRaw && request.Body != nil {
		var err error
		body, err = json.Marshal(request.Body)
		require.NoError(f.t, err)
	}
	if request.IdempotencyKey == uuid.Nil {
		request.IdempotencyKey = uuid.New()
	}
	httpRequest := httptest.NewRequestWithContext(f.t.Context(), request.Method, request.Path, bytes.NewReader(body))
	httpRequest.Header.Set("Content-Type", "application/json")
	httpRequest.Header.Set("Authorization", "Bearer "+request.Token)
	httpRequest.Header.Set("Idempotency-Key", request.IdempotencyKey.String())
	for name, value := range request.Header {
		httpRequest.Header.Set(name, value)
	}
	response := Response{ResponseRecorder: httptest.NewRecorder(), t: f.t}
	f.Handler.ServeHTTP(response.ResponseRecorder, httpRequest)

	router, err := loadContractRouter()
	require.NoError(f.t, err)
	route, _, err := router.FindRoute(httpRequest)
	require.NoError(f.t, err)
	response.requireMatch(route.Operation.Responses)
	return response
}

func (r Response) requireMatch(responses *openapi3.Responses) {
	r.t.Helper()
	declared := responses.Status(r.Code)
	if declared == nil {
		declared = responses.Default()
	}
	if len(declared.Value.Content) == 0 {
		return
	}
	mediaType := declared.Value.Content.Get(r.Header().Get("Content-Type"))
	require.NotNil(r.t, mediaType, "status %d has an undeclared Content-Type", r.Code)
	if mediaType.Schema.Value.Format != "binary" {
		require.NoError(r.t, mediaType.Schema.Value.VisitJSON(Decode[any](r, r.Code)))
	}
}

// Decode requires expectedStatus and returns the JSON body.
func Decode[T any](response Response, expectedStatus int) T {
	response.t.Helper()
	require.Equal(response.t, expectedStatus, response.Code, response.Body.String())
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body.Bytes(), &value))
	return value
}

// RequireProblem requires expectedStatus and returns the problem document.
func (r Response) RequireProblem(expectedStatus int) oapi.Problem {
	r.t.Helper()
	return Decode[oapi.Problem](r, expectedStatus)
}

// RequireInvalidField requires a 422 response and returns its first field error.
func (r Response) RequireInvalidField() oapi.FieldError {
	r.t.Helper()
	fields := r.RequireProblem(422).Errors
	require.NotNil(r.t, fields, r.Body.String())
	return (*fields)[0]
}
