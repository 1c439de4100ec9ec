package live

import (
	"context"
	"encoding/json"
	"sync"
	"time"

	"github.com/coder/websocket"
	"github.com/google/uuid"

	"sanpoint.app/server/internal/api/oapi"
)

const (
	writeTimeout    = 10 * time.Second
	maxQueuedFrames = 64
)

// frame is an encoded LiveMessage, shared by all of its recipients.
type frame struct {
	payload []byte
	// isFinal closes the socket after the payload.
	isFinal bool
}

func newFrame(message oapi.LiveMessage) *frame {
	payload, _ := json.Marshal(message) // A LiveMessage has no value that JSON cannot encode.
	return &frame{payload: payload, isFinal: message.Type == oapi.LiveMessageTypeSessionRevoked}
}

// socket is one authenticated connection. To keep idle sockets small, it has a
// writing goroutine only while frames are queued.
type socket struct {
	connection *websocket.Conn
	profileID  uuid.UUID
	sessionID  uuid.UUID
	// heartbeatSlot is the part of each heartbeatInterval in which the socket gets its heartbeat.
	heartbeatSlot int
	// Once the socket is in the hub, only the listening goroutine uses municipality.
	municipality string

	mutex sync.Mutex
	// queue starts with the frame that is being written.
	queue []*frame
}

// send queues f without blocking, so that a slow phone delays no other.
func (s *socket) send(f *frame) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if len(s.queue) == maxQueuedFrames {
		go s.abort()
		return
	}
	s.queue = append(s.queue, f)
	if len(s.queue) == 1 {
		go s.writeQueue(f)
	}
}

func (s *socket) writeQueue(first *frame) {
	for f := first; f != nil; f = s.advanceQueue() {
		s.write(f)
	}
}

// advanceQueue drops the written frame and returns the next one, or nil.
func (s *socket) advanceQueue() *frame {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.queue = s.queue[1:]; len(s.queue) == 0 {
		return nil
	}
	return s.queue[0]
}

func (s *socket) write(f *frame) {
	// A timer instead of a context, which the connection would keep in memory after the write.
	defer time.AfterFunc(writeTimeout, s.abort).Stop()
	if err := s.connection.Write(context.Background(), websocket.MessageText, f.payload); err != nil {
		s.abort()
	} else if f.isFinal {
		s.connection.Close(websocket.StatusPolicyViolation, "session was revoked")
	}
}

// abort closes the connection without a handshake.
func (s *socket) abort() {
	_ = s.connection.CloseNow() // The error says only that it was already closed.
}
