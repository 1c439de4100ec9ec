package exchange_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/problem"
)

func TestRejectionRefundsOnce(t *testing.T) {
	f := setUp(t, 520)
	exchangeID := f.createExchange(1)
	require.NoError(t, f.reject(exchangeID))
	assert.ErrorIs(t, f.reject(exchangeID), exchange.ErrAlreadyResolved)
	assert.Equal(t, 520, f.GetBalance(f.profileID))
}

func TestRejectionNeedsReason(t *testing.T) {
	f := setUp(t, 500)
	err := f.Exchange.Reject(t.Context(), f.manager, f.createExchange(1), exchange.Rejection{Reason: " "})
	assert.Equal(t, problem.Required, requireFieldCode(t, err))
}

func TestExpiredRefundNeedsAcknowledgement(t *testing.T) {
	f := setUp(t, 500)
	exchangeID := f.createExchange(1)
	f.SetTime("2027-04-01T00:00:00+09:00")
	assert.ErrorIs(t, f.reject(exchangeID), exchange.ErrRefundExpired)
	assert.Equal(t, 1, f.getStock().WaitingUnits)
}

func TestRefundStaysInFiscalYearOfExchange(t *testing.T) {
	f := setUp(t, 500)
	exchangeID := f.createExchange(1)
	f.SetTime("2027-04-01T00:00:00+09:00")
	require.NoError(t, f.Exchange.Reject(t.Context(), f.manager, exchangeID, exchange.Rejection{Reason: "Moved away", AcceptsExpiredRefund: true}))
	assert.Equal(t, 0, f.GetBalance(f.profileID))
	assert.Equal(t, 500, f.QueryInt("SELECT sum(amount) FROM point_entries WHERE fiscal_year = 2026"))
}

func TestFulfilRacingRejectGivesCodeOrRefund(t *testing.T) {
	const roundCount = 20
	f := setUp(t, roundCount*500)
	f.importCodes(roundCount)
	for round := range roundCount {
		exchangeID := f.createExchange(1)
		balanceBefore := f.GetBalance(f.profileID)
		results := runConcurrently(t, 2, func(index int) error {
			if index == round%2 {
				return f.fulfil(exchangeID)
			}
			return f.reject(exchangeID)
		})
		require.Equal(t, map[problem.Code]int{"": 1, exchange.ErrAlreadyResolved.Code: 1}, results)
		codeCount := f.QueryInt("SELECT count(*) FROM gift_codes WHERE exchange_id = $1", exchangeID)
		require.Equal(t, 500, codeCount*500+f.GetBalance(f.profileID)-balanceBefore)
	}
}
