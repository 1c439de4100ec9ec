package mail_test

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"net/textproto"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/mail"
)

var message = mail.Message{To: "member@aoba.example", Subject: "ご招待 / Invitation", Body: "こんにちは\n"}

// startServer accepts one SMTP connection without STARTTLS, and answers RCPT with recipientReply.
func startServer(t *testing.T, recipientReply string) (mail.SMTPConfig, <-chan string) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	received := make(chan string, 1)
	go func() {
		if connection, err := listener.Accept(); err == nil {
			defer connection.Close()
			answerCommands(textproto.NewConn(connection), recipientReply, received)
		}
	}()
	port := uint16(listener.Addr().(*net.TCPAddr).Port)
	return mail.SMTPConfig{Host: "127.0.0.1", Port: port, Security: "none", From: "Sanpoint <points@aoba.example>"}, received
}

func answerCommands(connection *textproto.Conn, recipientReply string, received chan<- string) {
	for reply := "220 ready"; connection.PrintfLine("%s", reply) == nil; {
		line, err := connection.ReadLine()
		if err != nil {
			return
		}
		switch command, _, _ := strings.Cut(line, " "); command {
		case "RCPT":
			reply = recipientReply
		case "DATA":
			_ = connection.PrintfLine("354 continue")
			content, _ := connection.ReadDotBytes()
			received <- string(content)
			reply = "250 queued"
		case "QUIT":
			reply = "221 bye"
		default:
			reply = "250 ok"
		}
	}
}

func send(t *testing.T, settings mail.SMTPConfig) error {
	sender, err := mail.NewSMTPSender(settings)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func TestJapaneseTextArrivesIntact(t *testing.T) {
	settings, received := startServer(t, "250 ok")

	require.NoError(t, send(t, settings))

	delivered, err := netmail.ReadMessage(strings.NewReader(<-received))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(delivered.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(delivered.Body))
	require.NoError(t, err)
	assert.Equal(t, message.Subject, subject)
	assert.Equal(t, message.Body, string(body))
}

func TestStartTLSDoesNotFallBackToClearText(t *testing.T) {
	settings, received := startServer(t, "250 ok")
	settings.Security = "starttls"

	assert.ErrorContains(t, send(t, settings), "STARTTLS")
	assert.Empty(t, received)
}

func TestRefusalErrorOmitsTheRecipient(t *testing.T) {
	settings, _ := startServer(t, "550 no mailbox "+message.To)

	err := send(t, settings)

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), message.To)
}

func TestInvalidSettingIsNamed(t *testing.T) {
	for variable, settings := range map[string]mail.SMTPConfig{
		"SMTP_SECURITY": {Host: "localhost", Port: 25, Security: "ssl", From: "points@aoba.example"},
		"MAIL_FROM":     {Host: "localhost", Port: 25, Security: "tls", From: "Sanpoint"},
		"SMTP_PASSWORD": {Host: "localhost", Port: 25, Security: "tls", From: "points@aoba.example", Username: "points"},
		"SMTP_PORT":     {Host: "localhost", Port: 0, Security: "tls", From: "points@aoba.example"},
	} {
		_, err := mail.NewSMTPSender(settings)
		assert.ErrorContains(t, err, variable)
	}
}

func TestIsAddress(t *testing.T) {
	for text, expected := range map[string]bool{
		"first.last+tag@city.example":      true,
		"":                                 false,
		"name@city":                        false,
		"Name <name@city.example>":         false,
		"a@city.example, b@city.example":   false,
		"a@city.example\nBcc: b@x.example": false,
	} {
		assert.Equal(t, expected, mail.IsAddress(text), text)
	}
}
