package exchange_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/config"
	"sanpoint.app/server/internal/secret"
)

var newKey = secret.Key{9}

func setUpIssuedCode(t *testing.T) (fixture, uuid.UUID) {
	f := setUp(t, 500)
	f.importCodes(3)
	exchangeID := f.createExchange(1)
	require.NoError(t, f.fulfil(exchangeID))
	return f, exchangeID
}

func (f fixture) withKeys(keys ...secret.Key) fixture {
	f.Fixture = f.NewReplica(func(settings *config.Config) { settings.EncryptionKeys = keys })
	return f
}

func TestCodeIsNotStoredInClear(t *testing.T) {
	f, _ := setUpIssuedCode(t)
	assert.Zero(t, f.QueryInt("SELECT count(*) FROM gift_codes WHERE position('GIFT'::bytea IN ciphertext || code_hash) > 0"))
	assert.Zero(t, f.QueryInt("SELECT count(*) FROM audit_entries WHERE audit_entries::text LIKE '%GIFT%'"))
}

func TestOlderKeyStillDecrypts(t *testing.T) {
	f, exchangeID := setUpIssuedCode(t)
	assert.Equal(t, []string{"GIFT-0000"}, f.withKeys(newKey, f.Config.EncryptionKeys[0]).getCodes(exchangeID))
}

func TestReencryptLetsOldKeyRetire(t *testing.T) {
	f, exchangeID := setUpIssuedCode(t)
	rotated := f.withKeys(newKey, f.Config.EncryptionKeys[0])
	for _, expectedCount := range []int{3, 0} {
		codeCount, err := rotated.Exchange.Reencrypt(t.Context())
		require.NoError(t, err)
		assert.Equal(t, expectedCount, codeCount)
	}
	assert.Equal(t, []string{"GIFT-0000"}, f.withKeys(newKey).getCodes(exchangeID))
}

func TestMissingKeyIsNamed(t *testing.T) {
	f, _ := setUpIssuedCode(t)
	_, err := f.withKeys(newKey).Exchange.Reencrypt(t.Context())
	assert.ErrorContains(t, err, "ENCRYPTION_KEYS")
}
