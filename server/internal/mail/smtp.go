package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const sendTimeout = 30 * time.Second

// SMTPConfig locates the mail server.
type SMTPConfig struct {
	Host string `env:"SMTP_HOST,notEmpty"`
	Port uint16 `env:"SMTP_PORT" envDefault:"587"`
	// Security is starttls, tls (implicit, usually on port 465), or none for a relay on the same host.
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// SMTPSender delivers each message over a connection of its own.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender validates settings. It does not connect.
func NewSMTPSender(settings SMTPConfig) (*SMTPSender, error) {
	security, isKnown := map[string]gomail.Option{
		"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
		"tls":      gomail.WithSSL(),
		"none":     gomail.WithTLSPolicy(gomail.NoTLS),
	}[settings.Security]
	if !isKnown {
		return nil, fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, not %q", settings.Security)
	}
	if _, err := netmail.ParseAddress(settings.From); err != nil {
		return nil, errors.New("MAIL_FROM must be an email address, optionally with a name: Sanpoint <points@city.example>")
	}
	if (settings.Username == "") != (settings.Password == "") {
		return nil, errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together")
	}

	options := []gomail.Option{security, gomail.WithPort(int(settings.Port)), gomail.WithTimeout(sendTimeout)}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover), gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_HOST or SMTP_PORT is invalid: %w", err)
	}
	return &SMTPSender{client: client, from: settings.From}, nil
}

// Send implements Sender. Its error omits the server's reply, which can quote the recipient.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg()
	if errors.Join(outgoing.From(s.from), outgoing.To(message.To)) != nil {
		return errors.New("send mail: recipient is not an email address")
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)

	err := s.client.DialAndSendWithContext(ctx, outgoing)
	if refusal, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("send mail: %s: SMTP status %d", refusal.Reason, refusal.ErrorCode())
	}
	if err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}
