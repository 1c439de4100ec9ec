package standin

import (
	"context"
	"log/slog"
	"slices"
	"sync"

	"sanpoint.app/server/internal/mail"
)

// MailLogger logs and keeps each message instead of sending it.
type MailLogger struct {
	Logger   *slog.Logger
	mutex    sync.Mutex
	messages []mail.Message
}

// Send implements mail.Sender.
func (m *MailLogger) Send(ctx context.Context, message mail.Message) error {
	m.Logger.InfoContext(ctx, "mail", "to", message.To, "subject", message.Subject, "body", message.Body)
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	return nil
}

// Messages returns the messages so far, oldest first.
func (m *MailLogger) Messages() []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.Clone(m.messages)
}
