// Package secret hashes and encrypts values with the server's keys.
package secret

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"strings"
)

// Key is a 256-bit key. Its text form is standard base64.
type Key [32]byte

// UnmarshalText implements encoding.TextUnmarshaler.
func (k *Key) UnmarshalText(text []byte) error {
	decoded, err := base64.StdEncoding.DecodeString(strings.TrimSpace(string(text)))
	if err != nil || len(decoded) != len(k) {
		return errors.New("key must be 32 bytes in base64, as printed by `openssl rand -base64 32`")
	}
	copy(k[:], decoded)
	return nil
}

// Hash returns the HMAC-SHA-256 of value. purpose keeps the hashes of different uses apart.
func (k *Key) Hash(purpose, value string) []byte {
	mac := hmac.New(sha256.New, k[:])
	mac.Write([]byte(purpose + "\x00" + value))
	return mac.Sum(nil)
}

// ComputeID returns a short public name of k, by which a token or a ciphertext refers to its key.
func (k *Key) ComputeID() []byte {
	const idLength = 4
	return k.Hash("key-id", "")[:idLength]
}
