package staff

import (
	"context"
	"embed"
	"fmt"
	"strings"
	"text/template"

	"sanpoint.app/server/internal/mail"
)

//go:embed templates
var templateFiles embed.FS

// Each template is a subject, a blank line, and a body in Japanese and then English.
var mailTemplates = template.Must(template.ParseFS(templateFiles, "templates/*.txt"))

func sendTemplate(ctx context.Context, sender mail.Sender, recipient Member, name string, data any) error {
	var text strings.Builder
	if err := mailTemplates.ExecuteTemplate(&text, name, map[string]any{"Name": recipient.Name, "Data": data}); err != nil {
		return fmt.Errorf("execute mail template %s: %w", name, err)
	}
	subject, body, _ := strings.Cut(text.String(), "\n\n")
	if err := sender.Send(ctx, mail.Message{To: recipient.Email, Subject: subject, Body: body}); err != nil {
		return fmt.Errorf("deliver %s to staff member %s: %w", name, recipient.ID, err)
	}
	return nil
}
