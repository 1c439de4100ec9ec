package exchange_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/testkit"
)

func requireFieldCode(t *testing.T, err error) problem.FieldCode {
	return testkit.RequireFieldError(t, err).Code
}

func TestStockIsIssuedSoonestExpiryFirst(t *testing.T) {
	f := setUp(t, 1000)
	f.importFile("code,expires_on\nNEVER,\nLATER,2028-01-01\nSOONER,2027-06-01\n")
	exchangeID := f.createExchange(2)
	require.NoError(t, f.fulfil(exchangeID))
	assert.ElementsMatch(t, []string{"SOONER", "LATER"}, f.getCodes(exchangeID))
}

func TestStockNearExpiryIsNeverIssued(t *testing.T) {
	f := setUp(t, 500)
	f.importFile("code,expires_on\nGIFT-1,2027-02-07\n")
	exchangeID := f.createExchange(1)
	f.SetTime("2027-02-01T00:00:00+09:00")
	assert.ErrorIs(t, f.fulfil(exchangeID), exchange.ErrOutOfStock)
	assert.Equal(t, exchange.CodeKnown, requireFieldCode(t, f.fulfil(exchangeID, "GIFT-1")))
}

func TestShortStockIssuesNothing(t *testing.T) {
	f := setUp(t, 1000)
	f.importCodes(1)
	assert.ErrorIs(t, f.fulfil(f.createExchange(2)), exchange.ErrOutOfStock)
	assert.Equal(t, []int{1, 2}, []int{f.getStock().AvailableCount, f.getStock().WaitingUnits})
}

func TestTypedCodeLeavesStock(t *testing.T) {
	f := setUp(t, 500)
	f.importCodes(2)
	exchangeID := f.createExchange(1)
	require.NoError(t, f.fulfil(exchangeID, "ｇｉｆｔ ０００１"))
	assert.Equal(t, []string{"GIFT-0001"}, f.getCodes(exchangeID))
	assert.Equal(t, 1, f.getStock().AvailableCount)
}

func TestInvalidTypedCodesAreRefused(t *testing.T) {
	f := setUp(t, 1500)
	require.NoError(t, f.fulfil(f.createExchange(1), "USED-1"))
	exchangeID := f.createExchange(2)
	for _, testCase := range []struct {
		values   []string
		expected problem.FieldCode
	}{
		{[]string{"NEW-1"}, exchange.CodeCountWrong},
		{[]string{"NEW-1", " "}, problem.Required},
		{[]string{"NEW-1", "=SUM(A1)"}, exchange.CodeInvalid},
		{[]string{"NEW-1", "new1"}, exchange.CodeKnown},
		{[]string{"NEW-1", "used 1"}, exchange.CodeKnown},
	} {
		assert.Equal(t, testCase.expected, requireFieldCode(t, f.fulfil(exchangeID, testCase.values...)), testCase.values)
	}
}

func TestSuspendedAccountIsNotFulfilled(t *testing.T) {
	f := setUp(t, 500)
	exchangeID := f.createExchange(1)
	require.NoError(t, f.Participant.Suspend(t.Context(), f.manager, f.profileID, "suspected_fraud"))
	assert.Equal(t, problem.AccountSuspended, problem.CodeOf(f.fulfil(exchangeID, "GIFT-1")))
}

func TestMarchExchangeIsFulfilledInApril(t *testing.T) {
	f := setUp(t, 500)
	exchangeID := f.createExchange(1)
	f.SetTime("2027-04-02T09:00:00+09:00")
	require.NoError(t, f.fulfil(exchangeID, "GIFT-1"))
	assert.Equal(t, []string{"GIFT-1"}, f.getCodes(exchangeID))
}

func TestTwoStaffFulfillingAtOnceIssueEachCodeOnce(t *testing.T) {
	f := setUp(t, 0)
	f.importCodes(40)
	exchangeIDs := make([]uuid.UUID, 20)
	for index := range exchangeIDs {
		f.profileID = f.RegisterResident("A").Profile.ID
		f.GrantPoints(f.profileID, 1000)
		exchangeIDs[index] = f.createExchange(2)
	}
	results := runConcurrently(t, 40, func(index int) error { return f.fulfil(exchangeIDs[index/2]) })

	assert.Equal(t, map[problem.Code]int{"": 20, exchange.ErrAlreadyResolved.Code: 20}, results)
	assert.Equal(t, 20, f.QueryInt("SELECT count(*) FROM (SELECT FROM gift_codes GROUP BY exchange_id HAVING count(exchange_id) = 2) AS complete"))
}

func TestReplacedCodeIsGoneForGood(t *testing.T) {
	f := setUp(t, 1000)
	f.importCodes(1)
	exchangeID := f.createExchange(1)
	require.NoError(t, f.fulfil(exchangeID, "FAULTY"))
	codes, err := f.Exchange.RevealCodes(t.Context(), f.manager, exchangeID)
	require.NoError(t, err)

	require.NoError(t, f.Exchange.ReplaceCode(t.Context(), f.manager, exchangeID, codes[0].ID, nil))
	assert.Equal(t, []string{"GIFT-0000"}, f.getCodes(exchangeID))
	assert.ErrorIs(t, f.Exchange.ReplaceCode(t.Context(), f.manager, exchangeID, codes[0].ID, nil), exchange.ErrCodeReplaced)
	assert.Equal(t, exchange.CodeKnown, requireFieldCode(t, f.fulfil(f.createExchange(1), "FAULTY")))
}

func TestBulkFulfilmentIsAllOrNothing(t *testing.T) {
	f := setUp(t, 1000)
	f.importCodes(1)
	err := f.Exchange.FulfilAll(t.Context(), f.manager, map[uuid.UUID][]exchange.Code{f.createExchange(1): nil, f.createExchange(1): nil})
	assert.ErrorIs(t, err, exchange.ErrOutOfStock)
	assert.Equal(t, 2, f.getStock().WaitingUnits)
}

func TestTypedCodeThatASpreadsheetRewroteIsRefused(t *testing.T) {
	f := setUp(t, 500)
	assert.Equal(t, exchange.CodeConverted, requireFieldCode(t, f.fulfil(f.createExchange(1), "1.23457E+15")))
}
