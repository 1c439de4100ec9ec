package mail

import (
	netmail "net/mail"
	"strings"
)

const maxAddressLength = 254

// IsAddress reports whether text is one bare email address with a qualified domain.
func IsAddress(text string) bool {
	parsed, err := netmail.ParseAddress(text)
	_, domain, _ := strings.Cut(text, "@")
	return err == nil && parsed.Address == text && len(text) <= maxAddressLength && strings.Contains(domain, ".")
}
