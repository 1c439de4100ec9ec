package live

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/notify"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
)

// refetchMillisecondsPerSocket spreads the refetches after a broadcast to about 300 a second for each replica.
const refetchMillisecondsPerSocket = 3

func (h *Hub) deliver(ctx context.Context, queries *db.Queries, message notify.Message) error {
	if message.Type == notify.SessionRevoked || message.Type == notify.ProfileChanged {
		h.sessionChangeCount.Add(1)
	}
	recipients := h.findRecipients(message)
	if len(recipients) == 0 {
		return nil
	}
	if message.Type == notify.ProfileChanged && message.ProfileID != uuid.Nil {
		if err := updateMunicipality(ctx, queries, message.ProfileID, recipients); err != nil {
			return err
		}
	}
	f := encodeMessage(message, len(recipients))
	for _, s := range recipients {
		s.send(f)
	}
	return nil
}

func (h *Hub) findRecipients(message notify.Message) []*socket {
	switch {
	case message.Type == notify.SessionRevoked:
		return h.findMatching(func(s *socket) bool { return s.sessionID == message.ID })
	case message.ProfileID != uuid.Nil:
		return h.findByProfile(message.ProfileID)
	default:
		return h.findMatching(func(s *socket) bool { return message.Municipality == "" || s.municipality == message.Municipality })
	}
}

func updateMunicipality(ctx context.Context, queries *db.Queries, profileID uuid.UUID, sockets []*socket) error {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	profile, err := queries.GetProfile(ctx, profileID)
	if postgres.IsNoRows(err) {
		return nil // The deletion's SessionRevoked message follows.
	}
	if err != nil {
		return fmt.Errorf("get changed profile: %w", err)
	}
	for _, s := range sockets {
		s.municipality = profile.Municipality
	}
	return nil
}

func encodeMessage(message notify.Message, recipientCount int) *frame {
	if message.Type == notify.SessionRevoked {
		return revokedFrame
	}
	encoded := oapi.LiveMessage{Type: oapi.LiveMessageType(message.Type), Notification: (*oapi.NotificationText)(message.Notification)}
	if message.ID != uuid.Nil {
		encoded.ID = &message.ID
	}
	if message.ProfileID == uuid.Nil {
		encoded.RefetchWindowMs = new(recipientCount * refetchMillisecondsPerSocket)
	}
	return newFrame(encoded)
}
