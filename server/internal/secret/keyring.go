package secret

import (
	"bytes"
	"crypto/aes"
	"crypto/cipher"
	"errors"
	"fmt"
)

// Keyring encrypts with its first key and decrypts with any of its keys. A
// ciphertext is the key's ID followed by the AES-256-GCM nonce and output.
type Keyring []Key

// CurrentKeyID returns the prefix of every ciphertext that Encrypt returns.
func (r Keyring) CurrentKeyID() []byte {
	return r[0].ComputeID()
}

// Encrypt returns the ciphertext of plaintext. Decrypt needs the same associatedData.
func (r Keyring) Encrypt(plaintext, associatedData []byte) []byte {
	return r[0].newAEAD().Seal(r.CurrentKeyID(), nil, plaintext, associatedData)
}

// Decrypt reverses Encrypt.
func (r Keyring) Decrypt(ciphertext, associatedData []byte) ([]byte, error) {
	for _, key := range r {
		if sealed, found := bytes.CutPrefix(ciphertext, key.ComputeID()); found {
			plaintext, err := key.newAEAD().Open(nil, nil, sealed, associatedData)
			if err != nil {
				return nil, fmt.Errorf("decrypt: %w", err)
			}
			return plaintext, nil
		}
	}
	return nil, errors.New("decrypt: the key of the ciphertext is not in ENCRYPTION_KEYS")
}

// newAEAD cannot fail: a Key always has a valid AES key size.
func (k *Key) newAEAD() cipher.AEAD {
	block, err := aes.NewCipher(k[:])
	if err != nil {
		panic(err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		panic(err)
	}
	return aead
}
