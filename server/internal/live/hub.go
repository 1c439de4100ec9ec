// Package live relays notify messages to the phones connected to this replica's
// /live WebSocket. A frame only says what to refetch, and a phone refetches after
// every connection, so the hub closes a socket whenever it could miss a frame.
package live

import (
	"log/slog"
	"slices"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/account"
	"sanpoint.app/server/internal/postgres"
)

// A phone has one socket. The allowance covers those it left behind on another network.
const maxSocketsPerProfile = 4

// Hub holds this replica's sockets. It accepts them only while Run is listening.
type Hub struct {
	database *postgres.Database
	accounts *account.Service
	logger   *slog.Logger

	// sessionChangeCount rises before a revocation or a profile change is relayed, and before
	// the hub opens, because it missed those while it was not listening.
	sessionChangeCount atomic.Uint64

	mutex sync.Mutex
	// socketsByProfile is nil while the hub is not listening.
	socketsByProfile map[uuid.UUID][]*socket
}

// NewHub returns a Hub.
func NewHub(database *postgres.Database, accounts *account.Service, logger *slog.Logger) *Hub {
	return &Hub{database: database, accounts: accounts, logger: logger}
}

// IsListening reports whether the hub accepts sockets.
func (h *Hub) IsListening() bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return h.socketsByProfile != nil
}

func (h *Hub) open() {
	h.sessionChangeCount.Add(1)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.socketsByProfile = map[uuid.UUID][]*socket{}
}

func (h *Hub) closeAll() {
	h.mutex.Lock()
	socketsByProfile := h.socketsByProfile
	h.socketsByProfile = nil
	h.mutex.Unlock()
	for _, sockets := range socketsByProfile {
		for _, s := range sockets {
			s.abort()
		}
	}
}

// add reports false when the hub is not listening.
func (h *Hub) add(s *socket) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.socketsByProfile == nil {
		return false
	}
	sockets := append(h.socketsByProfile[s.profileID], s)
	if len(sockets) > maxSocketsPerProfile {
		go sockets[0].abort()
		sockets = slices.Delete(sockets, 0, 1)
	}
	h.socketsByProfile[s.profileID] = sockets
	return true
}

func (h *Hub) remove(s *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	remaining := slices.DeleteFunc(h.socketsByProfile[s.profileID], func(other *socket) bool { return other == s })
	if len(remaining) == 0 {
		delete(h.socketsByProfile, s.profileID)
		return
	}
	h.socketsByProfile[s.profileID] = remaining
}

func (h *Hub) findByProfile(profileID uuid.UUID) []*socket {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.Clone(h.socketsByProfile[profileID])
}

func (h *Hub) findMatching(matches func(*socket) bool) []*socket {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	var found []*socket
	for _, sockets := range h.socketsByProfile {
		for _, s := range sockets {
			if matches(s) {
				found = append(found, s)
			}
		}
	}
	return found
}
