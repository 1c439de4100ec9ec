package live

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/notify"
	"sanpoint.app/server/internal/postgres/db"
)

const (
	// heartbeatInterval is below the usual 60 s idle timeout of a load balancer.
	heartbeatInterval = 30 * time.Second
	// heartbeatSlotCount spreads the heartbeats: writing to every socket at once would stall requests.
	heartbeatSlotCount = 30
	queryTimeout       = 5 * time.Second
	relistenDelay      = time.Second
)

var heartbeatFrame = newFrame(oapi.LiveMessage{Type: oapi.LiveMessageTypeHeartbeat})

// Run relays messages until ctx is cancelled, and then closes every socket.
func (h *Hub) Run(ctx context.Context) error {
	for {
		err := h.listen(ctx)
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(relistenDelay):
			h.logger.WarnContext(ctx, "live updates were interrupted", "error", err)
		}
	}
}

// listen relays messages on a connection outside the pool until that connection fails.
func (h *Hub) listen(ctx context.Context) error {
	config := h.database.Pool.Config().ConnConfig
	config.RuntimeParams["application_name"] = "sanpoint-live"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("connect: %w", err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "LISTEN "+notify.Channel); err != nil {
		return fmt.Errorf("listen on %s: %w", notify.Channel, err)
	}
	h.open()
	defer h.closeAll()

	for {
		for slot := range heartbeatSlotCount {
			if err := h.relayUntilHeartbeat(ctx, connection); err != nil {
				return err
			}
			for _, s := range h.findMatching(func(s *socket) bool { return s.heartbeatSlot == slot }) {
				s.send(heartbeatFrame)
			}
		}
		if err := pingConnection(ctx, connection); err != nil {
			return err
		}
	}
}

func (h *Hub) relayUntilHeartbeat(ctx context.Context, connection *pgx.Conn) error {
	intervalCtx, cancel := context.WithTimeout(ctx, heartbeatInterval/heartbeatSlotCount)
	defer cancel()
	for {
		notification, err := connection.WaitForNotification(intervalCtx)
		if notification == nil {
			if intervalCtx.Err() == context.DeadlineExceeded {
				return nil
			}
			return fmt.Errorf("wait for notification: %w", err)
		}
		var message notify.Message
		if err := json.Unmarshal([]byte(notification.Payload), &message); err != nil {
			return fmt.Errorf("decode notification: %w", err)
		}
		if err := h.deliver(ctx, db.New(connection), message); err != nil {
			return err
		}
	}
}

// pingConnection detects a connection that has died silently, and would relay nothing.
func pingConnection(ctx context.Context, connection *pgx.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	if err := connection.Ping(ctx); err != nil {
		return fmt.Errorf("ping: %w", err)
	}
	return nil
}
