package harness

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/google/uuid"
)

// ConnectionCount is the number of connections to each server.
const ConnectionCount = 16

var client = &http.Client{
	Timeout:   15 * time.Second,
	Transport: &http.Transport{MaxConnsPerHost: ConnectionCount, MaxIdleConnsPerHost: ConnectionCount},
}

// Request is a call to the resident API.
type Request struct {
	Method string
	Path   string
	Token  string
	Body   any
	// IdempotencyKey defaults to a new key.
	IdempotencyKey uuid.UUID
	ClientAddress  string
	// Result receives the decoded response body, when it is set.
	Result any
}

// StatusError is a response with a status of 400 or above.
type StatusError struct {
	Status      int
	description string
}

func (e StatusError) Error() string {
	return e.description
}

// Send makes request to the server at baseURL.
func Send(ctx context.Context, baseURL string, request Request) error {
	var body io.Reader
	if request.Body != nil {
		encoded, err := json.Marshal(request.Body)
		if err != nil {
			return err
		}
		body = bytes.NewReader(encoded)
	}
	httpRequest, err := http.NewRequestWithContext(ctx, request.Method, baseURL+request.Path, body)
	if err != nil {
		return err
	}
	httpRequest.Header.Set("Authorization", "Bearer "+request.Token)
	httpRequest.Header.Set("X-Forwarded-For", request.ClientAddress)
	if request.Method == http.MethodPost {
		httpRequest.Header.Set("Idempotency-Key", cmp.Or(request.IdempotencyKey, uuid.New()).String())
	}
	response, err := client.Do(httpRequest)
	if err != nil {
		return err
	}
	defer response.Body.Close()

	if response.StatusCode >= http.StatusBadRequest {
		detail, _ := io.ReadAll(response.Body)
		return StatusError{response.StatusCode, fmt.Sprintf("%s %s answered %d: %s", request.Method, request.Path, response.StatusCode, detail)}
	}
	if request.Result != nil {
		return json.NewDecoder(response.Body).Decode(request.Result)
	}
	_, err = io.Copy(io.Discard, response.Body)
	return err
}
