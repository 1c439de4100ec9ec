// Package config reads the server's settings from the environment.
package config

import (
	"log/slog"
	"strings"
	"time"

	"sanpoint.app/server/internal/secret"
)

// Config holds the settings that both entry points need.
type Config struct {
	DatabaseURL            string         `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int32          `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	RedisURL               string         `env:"REDIS_URL,notEmpty"`
	ListenAddress          string         `env:"LISTEN_ADDRESS"           envDefault:":8080"`
	MetricsAddress         string         `env:"METRICS_ADDRESS"`
	LogLevel               slog.Level     `env:"LOG_LEVEL"                envDefault:"info"`
	PublicURL              string         `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies         AddressRanges  `env:"TRUSTED_PROXIES"`
	ProgramTimeZone        *time.Location `env:"PROGRAM_TIME_ZONE"        envDefault:"Asia/Tokyo"`

	// In a key list, the first key signs or encrypts, and every key verifies or decrypts.
	SessionKeys    []secret.Key `env:"SESSION_KEYS,notEmpty"`
	EncryptionKeys []secret.Key `env:"ENCRYPTION_KEYS,notEmpty"`
	// HashKey is permanent: the stored hashes cannot be recomputed.
	HashKey secret.Key `env:"HASH_KEY,notEmpty"`
}

// Load reads and validates a Config from the process environment.
func Load() (Config, error) {
	settings, err := Parse[Config]()
	if err != nil {
		return Config{}, err
	}
	settings.PublicURL = strings.TrimSuffix(settings.PublicURL, "/")
	return settings, settings.validate()
}

// LoadDatabaseURL reads DATABASE_URL alone, for a command that needs no key.
func LoadDatabaseURL() (string, error) {
	settings, err := Parse[struct {
		DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	}]()
	if err != nil {
		return "", err
	}
	return settings.DatabaseURL, validateDatabaseURL(settings.DatabaseURL)
}
