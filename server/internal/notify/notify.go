// Package notify publishes live updates to every server replica through PostgreSQL NOTIFY.
package notify

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
)

// Channel is the PostgreSQL channel that carries each Message as JSON.
const Channel = "live_updates"

// Type tells the app what to refetch. The values are those of LiveMessage in openapi.yaml.
type Type string

// The message types.
const (
	NoticePublished   Type = "notice_published"
	NoticesChanged    Type = "notices_changed"
	ExchangeFulfilled Type = "exchange_fulfilled"
	ExchangeRejected  Type = "exchange_rejected"
	ExchangeChanged   Type = "exchange_changed"
	PointsChanged     Type = "points_changed"
	EventsChanged     Type = "events_changed"
	MallsChanged      Type = "malls_changed"
	ProfileChanged    Type = "profile_changed"
	ProgramChanged    Type = "program_changed"
	SessionRevoked    Type = "session_revoked"
)

// Message goes to one profile, to one municipality, or to everyone when neither is set.
type Message struct {
	Type         Type      `json:"type"`
	ProfileID    uuid.UUID `json:"profileId,omitzero"`
	Municipality string    `json:"municipality,omitempty"`
	// ID is the notice, exchange or revoked session that the message is about.
	ID uuid.UUID `json:"id,omitzero"`
	// Notification must be short: PostgreSQL limits the whole message to 8,000 bytes.
	Notification *Text `json:"notification,omitempty"`
}

// Text is what a phone shows as a notification.
type Text struct {
	Body  string `json:"body"`
	Title string `json:"title"`
}

// Publish sends message when tx commits.
func Publish(ctx context.Context, tx postgres.Tx, message Message) error {
	payload, err := json.Marshal(message)
	if err != nil {
		return fmt.Errorf("encode %s message: %w", message.Type, err)
	}
	if err := tx.Notify(ctx, db.NotifyParams{Channel: Channel, Payload: string(payload)}); err != nil {
		return fmt.Errorf("publish %s message: %w", message.Type, err)
	}
	return nil
}
