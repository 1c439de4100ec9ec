package live

import (
	"context"
	"errors"
	"math/rand/v2"
	"net/http"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/problem"
)

const (
	authenticationTimeout = 10 * time.Second
	maxHelloBytes         = 2 << 10
)

var (
	readyFrame   = newFrame(oapi.LiveMessage{Type: oapi.LiveMessageTypeReady})
	revokedFrame = newFrame(oapi.LiveMessage{Type: oapi.LiveMessageTypeSessionRevoked})
)

// ServeHTTP upgrades the request and authenticates the socket by its first message.
func (h *Hub) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	if !h.IsListening() {
		http.Error(w, "live updates are temporarily unavailable", http.StatusServiceUnavailable)
		return
	}
	// No cookie authenticates the socket, so a page of another origin gains nothing by opening one.
	connection, err := websocket.Accept(smallBufferHijacker{w}, r, &websocket.AcceptOptions{OriginPatterns: []string{"*"}})
	if err != nil {
		return // Accept has sent the refusal.
	}
	connection.SetReadLimit(maxHelloBytes)
	s := &socket{connection: connection, heartbeatSlot: rand.IntN(heartbeatSlotCount)}

	ctx, cancel := context.WithTimeout(context.Background(), authenticationTimeout)
	defer cancel()
	switch err := h.subscribe(ctx, s); {
	case err == nil:
		s.send(readyFrame)
		// Returning releases the request and this goroutine's large stack.
		go h.removeOnClose(s)
	case problem.CodeOf(err) == problem.SessionRevoked:
		s.write(revokedFrame)
	case problem.CodeOf(err) == problem.SessionInvalid:
		connection.Close(websocket.StatusPolicyViolation, "session token is not valid")
	default:
		h.logger.DebugContext(ctx, "socket not subscribed", "error", err)
		s.abort()
	}
}

func (h *Hub) subscribe(ctx context.Context, s *socket) error {
	var hello oapi.LiveHello
	if err := wsjson.Read(ctx, s.connection, &hello); err != nil {
		return err
	}
	changeCount := h.sessionChangeCount.Load()
	session, err := h.accounts.Authenticate(ctx, hello.Token)
	if err != nil {
		return err
	}
	s.profileID, s.sessionID, s.municipality = session.Profile.ID, session.Profile.AuthUid, session.Profile.Municipality
	if !h.add(s) {
		return errors.New("hub stopped listening")
	}
	if h.sessionChangeCount.Load() == changeCount {
		return nil
	}

	// A revocation or a move that was announced just before add did not reach the socket.
	current, err := h.accounts.Authenticate(ctx, hello.Token)
	if err == nil && current.Profile.Municipality != session.Profile.Municipality {
		err = errors.New("municipality changed during authentication")
	}
	if err != nil {
		h.remove(s)
	}
	return err
}

// removeOnClose answers control frames until the connection ends. A phone sends no second message.
func (h *Hub) removeOnClose(s *socket) {
	_, _, _ = s.connection.Reader(context.Background())
	h.remove(s)
	s.abort()
}
