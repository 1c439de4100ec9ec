package exchange_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/csvimport"
	"sanpoint.app/server/internal/exchange"
)

func TestBadFileNamesEveryRowAndCause(t *testing.T) {
	f := setUp(t, 0)
	_, err := f.previewFile("code,expires_on\nAB-12,\nab12,\nコード１,\nCD34,03/04/2028\nEF56,2027-01-21\nTotal,\n")
	assert.Equal(t, csvimport.Errors{
		{Row: 3, Column: "code", Cause: exchange.RepeatedCode},
		{Row: 4, Column: "code", Cause: exchange.InvalidCode},
		{Row: 5, Column: "expires_on", Cause: csvimport.InvalidDate},
		{Row: 6, Column: "expires_on", Cause: exchange.ExpiredCode},
		{Row: 7, Column: "code", Cause: exchange.TotalRow},
	}, err)
}

func TestIssuedCodeCannotBeImported(t *testing.T) {
	f := setUp(t, 500)
	require.NoError(t, f.fulfil(f.createExchange(1), "AB12"))
	_, err := f.previewFile("code\nCD34\nAB12\n")
	assert.Equal(t, csvimport.Errors{{Row: 3, Column: "code", Cause: exchange.KnownCode}}, err)
}

func TestCodeKnownSincePreviewImportsNothing(t *testing.T) {
	f := setUp(t, 0)
	token, err := f.previewFile("code\nAB12\nCD34\n")
	require.NoError(t, err)
	f.importFile("code\nCD34\n")

	_, err = f.Exchange.Import(t.Context(), f.manager, token)
	assert.Equal(t, csvimport.Errors{{Row: 3, Column: "code", Cause: exchange.KnownCode}}, err)
	assert.Equal(t, 1, f.getStock().AvailableCount)
}

func TestAlteredPreviewIsRefused(t *testing.T) {
	f := setUp(t, 0)
	token, err := f.previewFile("code\nAB12\n")
	require.NoError(t, err)
	_, err = f.Exchange.Import(t.Context(), f.manager, token[:len(token)-4])
	assert.ErrorIs(t, err, exchange.ErrPreviewInvalid)
}

func TestWithdrawnBatchKeepsIssuedCodes(t *testing.T) {
	f := setUp(t, 500)
	f.importCodes(3)
	exchangeID := f.createExchange(1)
	require.NoError(t, f.fulfil(exchangeID))
	batches, err := f.Exchange.ListBatches(t.Context(), "A", 1, 0)
	require.NoError(t, err)

	require.NoError(t, f.Exchange.WithdrawBatch(t.Context(), f.manager, batches[0].GiftCodeBatch.ID))
	assert.Equal(t, 0, f.getStock().AvailableCount)
	assert.Equal(t, []string{"GIFT-0000"}, f.getCodes(exchangeID))
}

func TestWaitingExchangesMakeStockLow(t *testing.T) {
	f := setUp(t, 500)
	f.importCodes(exchange.LowStockThreshold)
	assert.False(t, f.getStock().IsLow())
	f.createExchange(1)
	assert.True(t, f.getStock().IsLow())
}

func TestVoucherWithoutBatchIsNeverLow(t *testing.T) {
	f := setUp(t, 0)
	lowStocks, err := f.Exchange.ListLowStock(t.Context(), "B")
	require.NoError(t, err)
	require.Len(t, lowStocks, 1)
	assert.Equal(t, "b-choice", lowStocks[0].RewardOption.ID)
}
