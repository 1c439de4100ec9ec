package staff

import (
	"crypto/rand"
	"crypto/subtle"
	"encoding/base64"
	"fmt"
	"strings"

	"golang.org/x/crypto/argon2"
	"golang.org/x/text/unicode/norm"
)

const (
	saltLength = 16
	keyLength  = 32
	hashPrefix = "$argon2id$v=19$m=%d,t=%d,p=1$"
)

type hashCost struct{ memoryKiB, iterationCount uint32 }

// A stored hash carries its own cost, so currentCost can be raised at any time.
var currentCost = hashCost{memoryKiB: 19 << 10, iterationCount: 2}

// hashSemaphore bounds the memory that a burst of sign-in attempts can take.
var hashSemaphore = make(chan struct{}, 4)

// HashPassword returns the argon2id hash of password in PHC string format.
func HashPassword(password string) string {
	salt := make([]byte, saltLength)
	rand.Read(salt)
	return computeHash(password, salt, currentCost)
}

func verifyPassword(password, storedHash string) bool {
	var cost hashCost
	var saltAndKey string
	if _, err := fmt.Sscanf(storedHash, hashPrefix+"%s", &cost.memoryKiB, &cost.iterationCount, &saltAndKey); err != nil {
		return false
	}
	encodedSalt, _, _ := strings.Cut(saltAndKey, "$")
	salt, err := base64.RawStdEncoding.DecodeString(encodedSalt)
	return err == nil && subtle.ConstantTimeCompare([]byte(computeHash(password, salt, cost)), []byte(storedHash)) == 1
}

func computeHash(password string, salt []byte, cost hashCost) string {
	hashSemaphore <- struct{}{}
	defer func() { <-hashSemaphore }()
	// NFKC makes a password typed in full-width letters equal to its half-width form.
	key := argon2.IDKey([]byte(norm.NFKC.String(password)), salt, cost.iterationCount, cost.memoryKiB, 1, keyLength)
	encode := base64.RawStdEncoding.EncodeToString
	return fmt.Sprintf(hashPrefix+"%s$%s", cost.memoryKiB, cost.iterationCount, encode(salt), encode(key))
}
