package standin

import (
	"cmp"
	"os"
	"time"

	"sanpoint.app/server/internal/config"
	"sanpoint.app/server/internal/secret"
)

// NewConfig returns settings with fixed keys. DATABASE_URL and REDIS_URL default to localhost.
func NewConfig() config.Config {
	return config.Config{
		DatabaseURL:            cmp.Or(os.Getenv("DATABASE_URL"), "postgres://postgres@127.0.0.1:5432/sanpoint_dev"),
		DatabaseMaxConnections: 6,
		RedisURL:               cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379"),
		PublicURL:              "http://localhost:8080",
		ProgramTimeZone:        time.FixedZone("Asia/Tokyo", 9*60*60),
		SessionKeys:            []secret.Key{{1}},
		EncryptionKeys:         []secret.Key{{2}},
		HashKey:                secret.Key{3},
	}
}
