package config

import (
	"errors"
	"net"
	"net/url"
	"slices"

	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5/pgxpool"

	"sanpoint.app/server/internal/secret"
)

// A job or an export holds a connection for a long time, and requests need another.
const minDatabaseConnections = 2

// validate never quotes a value, because an address may hold a password.
func (c Config) validate() error {
	failures := []error{validateDatabaseURL(c.DatabaseURL)}
	require := func(isValid bool, message string) {
		if !isValid {
			failures = append(failures, errors.New(message))
		}
	}
	_, redisErr := asynq.ParseRedisURI(c.RedisURL)
	require(c.DatabaseMaxConnections >= minDatabaseConnections, "DATABASE_MAX_CONNECTIONS must be at least 2")
	require(redisErr == nil, "REDIS_URL must have the form redis://[:PASSWORD@]HOST:PORT[/DATABASE_NUMBER]")
	require(isListenAddress(c.ListenAddress), "LISTEN_ADDRESS must have the form [HOST]:PORT, such as :8080")
	require(c.MetricsAddress == "" || isListenAddress(c.MetricsAddress), "METRICS_ADDRESS must have the form [HOST]:PORT, such as 127.0.0.1:9464")
	require(isOrigin(c.PublicURL), "PUBLIC_URL must be an http or https address without a path, such as https://points.example.jp")
	require(!hasDuplicate(slices.Concat(c.SessionKeys, c.EncryptionKeys, []secret.Key{c.HashKey})),
		"every key in SESSION_KEYS, ENCRYPTION_KEYS and HASH_KEY must be different")
	return errors.Join(failures...)
}

func validateDatabaseURL(databaseURL string) error {
	if _, err := pgxpool.ParseConfig(databaseURL); err != nil {
		return errors.New("DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE, " +
			"with special characters percent-encoded, valid parameters and readable certificate files")
	}
	return nil
}

func isListenAddress(address string) bool {
	_, _, err := net.SplitHostPort(address)
	return err == nil
}

func isOrigin(address string) bool {
	parsed, err := url.Parse(address)
	return err == nil && (address == "https://"+parsed.Host || address == "http://"+parsed.Host) && parsed.Host != ""
}

func hasDuplicate(keys []secret.Key) bool {
	for index, key := range keys {
		if slices.Contains(keys[:index], key) {
			return true
		}
	}
	return false
}
