package testkit

import (
	"context"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/live"
)

// liveTimeout is how long the app waits for a frame before it reconnects.
const liveTimeout = 45 * time.Second

// LiveServer is a running hub, as another replica of the Fixture would have.
type LiveServer struct {
	*live.Hub
	URL string
	// Stop shuts the hub down and waits for it.
	Stop func()
	t    testing.TB
}

// StartLiveServer returns a LiveServer on loopback that is already listening.
func (f *Fixture) StartLiveServer() *LiveServer {
	f.t.Helper()
	hub := live.NewHub(f.Database, f.Account, f.Logger)
	httpServer := httptest.NewServer(hub)
	f.t.Cleanup(httpServer.Close)

	ctx, cancel := context.WithCancel(f.t.Context())
	stopped := make(chan struct{})
	go func() {
		defer close(stopped)
		_ = hub.Run(ctx)
	}()
	server := &LiveServer{Hub: hub, URL: httpServer.URL, Stop: func() { cancel(); <-stopped }, t: f.t}
	f.t.Cleanup(server.Stop)
	server.WaitUntilListening()
	return server
}

// WaitUntilListening returns once the hub accepts sockets.
func (s *LiveServer) WaitUntilListening() {
	s.t.Helper()
	require.Eventually(s.t, s.IsListening, liveTimeout, 5*time.Millisecond)
}

// Socket is a phone's end of a live connection.
type Socket struct {
	connection *websocket.Conn
	t          testing.TB
}

// Dial opens a socket and sends hello as its first message.
func (s *LiveServer) Dial(hello any) Socket {
	s.t.Helper()
	connection, _, err := websocket.Dial(s.t.Context(), s.URL, nil) //nolint:bodyclose // Dial owns the response body.
	require.NoError(s.t, err)
	s.t.Cleanup(func() { _ = connection.CloseNow() })
	require.NoError(s.t, wsjson.Write(s.t.Context(), connection, hello))
	return Socket{connection: connection, t: s.t}
}

// Connect returns an authenticated socket whose ready frame has been read.
func (s *LiveServer) Connect(token string) Socket {
	s.t.Helper()
	socket := s.Dial(oapi.LiveHello{Token: token})
	require.Equal(s.t, oapi.LiveMessageTypeReady, socket.Receive().Type)
	return socket
}

// Receive returns the next message.
func (s Socket) Receive() oapi.LiveMessage {
	s.t.Helper()
	message, err := s.readMessage()
	require.NoError(s.t, err)
	return message
}

// ReceiveAny is Receive without skipping heartbeats.
func (s Socket) ReceiveAny() oapi.LiveMessage {
	s.t.Helper()
	ctx, cancel := context.WithTimeout(s.t.Context(), liveTimeout)
	defer cancel()
	var message oapi.LiveMessage
	require.NoError(s.t, wsjson.Read(ctx, s.connection, &message))
	return message
}

// RequireClosed requires that the server closes the socket with no further message.
func (s Socket) RequireClosed() {
	s.t.Helper()
	message, err := s.readMessage()
	require.Error(s.t, err, "received %s", message.Type)
	require.NotErrorIs(s.t, err, context.DeadlineExceeded)
}

// readMessage skips heartbeats.
func (s Socket) readMessage() (oapi.LiveMessage, error) {
	ctx, cancel := context.WithTimeout(s.t.Context(), liveTimeout)
	defer cancel()
	for {
		var message oapi.LiveMessage
		if err := wsjson.Read(ctx, s.connection, &message); err != nil || message.Type != oapi.LiveMessageTypeHeartbeat {
			return message, err
		}
	}
}
