package api_test

import (
	"bytes"
	"net/url"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/testkit"
)

// Fixture.Send checks every response in this file against openapi.yaml.

const inexhaustibleBalance = 1_000_000

func (f *populatedFixture) assertNoServerError(request testkit.Request, description string) {
	f.t.Helper()
	// A rate limit would keep the input from reaching the operation.
	f.Exec("DELETE FROM rate_limits")
	response := f.Send(request)
	assert.Less(f.t, response.Code, 500, "%s %.80s with %s", request.Method, request.Path, description)
}

func TestMutatedBodyIsNotAServerError(t *testing.T) {
	t.Parallel()
	for operationID, operation := range getOperations() {
		if operation.RequestBody == nil {
			continue
		}
		t.Run(operationID, func(t *testing.T) {
			fixture := setUpPopulatedFixture(t, inexhaustibleBalance)
			example := fixture.newRequest(operationID)
			fixture.requireSuccess(example)
			for description, mutate := range listMutations("body", example.Body) {
				request := fixture.newRequest(operationID)
				request.Body = mutate(request.Body)
				fixture.assertNoServerError(request, description)
			}
			fixture.requireStoredValuesAreReadable()
		})
	}
}

func (f *populatedFixture) requireStoredValuesAreReadable() {
	for operationID, operation := range getOperations() {
		if operation.method == "GET" {
			f.requireSuccess(f.newRequest(operationID))
		}
	}
}

func TestMalformedBodyIsInvalidInput(t *testing.T) {
	fixture := setUpPopulatedFixture(t, 0)
	for operationID, operation := range getOperations() {
		for _, body := range malformedBodies {
			if operation.RequestBody != nil {
				request := fixture.newRequest(operationID)
				request.Body = []byte(body)
				assert.Equal(t, "body", fixture.Send(request).RequireInvalidField().Field, operationID)
			}
		}
	}
}

func TestEveryOperationRefusesAnOversizedBody(t *testing.T) {
	fixture := setUpPopulatedFixture(t, 0)
	for operationID, operation := range getOperations() {
		if operation.RequestBody != nil {
			request := fixture.newRequest(operationID)
			request.Body = bytes.Repeat([]byte(" "), 2<<20)
			assert.Equal(t, 413, fixture.Send(request).Code, operationID)
		}
	}
}

func TestBadParameterIsNotAServerError(t *testing.T) {
	fixture := setUpPopulatedFixture(t, inexhaustibleBalance)
	for operationID, operation := range getOperations() {
		for _, parameter := range operation.Parameters {
			for _, value := range append([]string{"\xff"}, badStrings...) {
				request := withParameter(t, fixture.newRequest(operationID), parameter.Value, value)
				fixture.assertNoServerError(request, "a bad "+parameter.Value.Name)
			}
		}
	}
}

func withParameter(t *testing.T, request testkit.Request, parameter *openapi3.Parameter, value string) testkit.Request {
	switch parameter.In {
	case openapi3.ParameterInHeader:
		request.Header = map[string]string{parameter.Name: value}
	case openapi3.ParameterInPath:
		// Every path parameter follows its collection, as in /events/{id}/checkin.
		segments := strings.Split(request.Path, "/")
		segments[2] = url.PathEscape(value)
		request.Path = strings.Join(segments, "/")
	case openapi3.ParameterInQuery:
		path, rawQuery, _ := strings.Cut(request.Path, "?")
		query, err := url.ParseQuery(rawQuery)
		require.NoError(t, err)
		query.Set(parameter.Name, value)
		request.Path = path + "?" + query.Encode()
	}
	return request
}

func TestMissingQueryParameterIsInvalidInput(t *testing.T) {
	fixture := setUpPopulatedFixture(t, 0)
	for operationID := range getOperations() {
		request := fixture.newRequest(operationID)
		if path, _, hasQuery := strings.Cut(request.Path, "?"); hasQuery {
			request.Path = path
			assert.Equal(t, 422, fixture.Send(request).Code, operationID)
		}
	}
}

func TestBadTokenIsUnauthorized(t *testing.T) {
	fixture := setUpPopulatedFixture(t, 0)
	for operationID, operation := range getOperations() {
		if isPublic := operation.Security != nil; isPublic {
			continue
		}
		request := fixture.newRequest(operationID)
		for _, request.Token = range append([]string{"", "..", "e30.e30.", request.Token + "A"}, badStrings...) {
			assert.Equal(t, 401, fixture.Send(request).Code, operationID)
		}
	}
}
