package config_test

import (
	"bytes"
	"encoding/base64"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/config"
	"sanpoint.app/server/internal/secret"
)

func encodeKey(fill byte) string {
	return base64.StdEncoding.EncodeToString(bytes.Repeat([]byte{fill}, len(secret.Key{})))
}

var requiredVariables = map[string]string{
	"DATABASE_URL":    "postgres://sanpoint@db.example/sanpoint",
	"REDIS_URL":       "redis://redis.example:6379",
	"PUBLIC_URL":      "https://points.example",
	"SESSION_KEYS":    encodeKey(1),
	"ENCRYPTION_KEYS": encodeKey(2),
	"HASH_KEY":        encodeKey(3),
}

// loadWith loads the required variables and one override.
func loadWith(t *testing.T, variable, value string) (config.Config, error) {
	for name, validValue := range requiredVariables {
		t.Setenv(name, validValue)
	}
	t.Setenv(variable, value)
	return config.Load()
}

func TestRequiredVariableHasNoDefault(t *testing.T) {
	for variable := range requiredVariables {
		_, err := loadWith(t, variable, "")
		assert.EqualError(t, err, variable+" is required")
	}
}

func TestInvalidVariableIsNamed(t *testing.T) {
	for _, invalid := range []struct{ variable, value string }{
		{"DATABASE_URL", "db.example"},
		{"DATABASE_MAX_CONNECTIONS", "many"},
		{"DATABASE_MAX_CONNECTIONS", "0"},
		{"REDIS_URL", "redis.example:6379"},
		{"LISTEN_ADDRESS", "8080"},
		{"METRICS_ADDRESS", "9464"},
		{"PUBLIC_URL", "points.example"},
		{"PUBLIC_URL", "https://points.example/console"},
		{"TRUSTED_PROXIES", "proxy.example"},
		{"PROGRAM_TIME_ZONE", "Asia/Tokio"},
		{"LOG_LEVEL", "verbose"},
		{"SESSION_KEYS", "c2hvcnQ="},
		{"ENCRYPTION_KEYS", encodeKey(2) + ","},
		{"HASH_KEY", encodeKey(1)},
	} {
		t.Run(invalid.variable, func(t *testing.T) {
			_, err := loadWith(t, invalid.variable, invalid.value)
			assert.ErrorContains(t, err, invalid.variable)
		})
	}
}

func TestErrorDoesNotQuoteSecret(t *testing.T) {
	for variable, value := range map[string]string{
		"DATABASE_URL": "postgres://sanpoint:s3cret@db.example:port/sanpoint",
		"REDIS_URL":    "redis://:s3cret%@redis.example",
		"HASH_KEY":     "s3cret",
	} {
		_, err := loadWith(t, variable, value)
		require.Error(t, err)
		assert.NotContains(t, err.Error(), "s3cret")
	}
}

func TestPublicURLLosesTrailingSlash(t *testing.T) {
	settings, err := loadWith(t, "PUBLIC_URL", "https://points.example/")
	require.NoError(t, err)
	assert.Equal(t, "https://points.example", settings.PublicURL)
}

func TestKeyListMayHaveSpaces(t *testing.T) {
	settings, err := loadWith(t, "SESSION_KEYS", encodeKey(4)+", "+encodeKey(1))
	require.NoError(t, err)
	assert.Len(t, settings.SessionKeys, 2)
}

func TestTrustedProxiesAcceptAddressesAndPrefixes(t *testing.T) {
	settings, err := loadWith(t, "TRUSTED_PROXIES", "192.0.2.7, 2001:db8::/32")
	require.NoError(t, err)
	assert.Equal(t, config.AddressRanges{netip.MustParsePrefix("192.0.2.7/32"), netip.MustParsePrefix("2001:db8::/32")}, settings.TrustedProxies)
}

func TestLoadDatabaseURLNeedsNoOtherVariable(t *testing.T) {
	t.Setenv("DATABASE_URL", requiredVariables["DATABASE_URL"])
	databaseURL, err := config.LoadDatabaseURL()
	require.NoError(t, err)
	assert.Equal(t, requiredVariables["DATABASE_URL"], databaseURL)
}
