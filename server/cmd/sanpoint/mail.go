package main

import (
	"sanpoint.app/server/internal/config"
	"sanpoint.app/server/internal/mail"
)

// newMailSender returns the sender that the SMTP_ settings locate.
func newMailSender() (*mail.SMTPSender, error) {
	settings, err := config.Parse[mail.SMTPConfig]()
	if err != nil {
		return nil, err
	}
	return mail.NewSMTPSender(settings)
}
