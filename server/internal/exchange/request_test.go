package exchange_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/problem"
)

func TestFiftyParallelRequestsSpendBalanceOnce(t *testing.T) {
	f := setUp(t, 520)
	results := runConcurrently(t, 50, func(int) error {
		_, err := f.Exchange.Create(t.Context(), f.newRequest(1))
		return err
	})
	assert.Equal(t, map[problem.Code]int{"": 1, problem.NotEnoughPoints: 49}, results)
	assert.Equal(t, 1, f.QueryInt("SELECT count(*) FROM exchanges"))
	assert.Equal(t, 20, f.GetBalance(f.profileID))
}

func TestParallelReplaysDeductOnce(t *testing.T) {
	f := setUp(t, 5000)
	request := f.newRequest(2)
	results := runConcurrently(t, 10, func(int) error {
		_, err := f.Exchange.Create(t.Context(), request)
		return err
	})
	assert.Equal(t, map[problem.Code]int{"": 10}, results)
	assert.Equal(t, 4000, f.GetBalance(f.profileID))
}

func TestUnavailableOptionIsRefused(t *testing.T) {
	f := setUp(t, 500)
	f.Exec("UPDATE reward_options SET active = false WHERE id = $1", optionID)
	for _, unavailableID := range []string{optionID, "b-choice", "unknown"} {
		request := f.newRequest(1)
		request.OptionID = unavailableID
		_, err := f.Exchange.Create(t.Context(), request)
		assert.Equal(t, problem.InvalidInput, problem.CodeOf(err), unavailableID)
	}
}

func TestSuspendedAccountCannotExchange(t *testing.T) {
	f := setUp(t, 500)
	require.NoError(t, f.Participant.Suspend(t.Context(), f.manager, f.profileID, "other"))
	_, err := f.Exchange.Create(t.Context(), f.newRequest(1))
	assert.Equal(t, problem.AccountSuspended, problem.CodeOf(err))
}

func TestExpiredPointsCannotBeSpent(t *testing.T) {
	f := setUp(t, 500)
	f.SetTime("2027-04-01T00:00:00+09:00")
	_, err := f.Exchange.Create(t.Context(), f.newRequest(1))
	assert.Equal(t, problem.NotEnoughPoints, problem.CodeOf(err))
}

func TestCancelOpenRefundsOnlyRequestedExchanges(t *testing.T) {
	f := setUp(t, 1500)
	require.NoError(t, f.fulfil(f.createExchange(1), "GIFT-1"))
	openID := f.createExchange(2)

	require.NoError(t, f.Database.InTx(t.Context(), func(tx postgres.Tx) error {
		account, err := ledger.Lock(t.Context(), tx, f.profileID, f.Clock.Now())
		require.NoError(t, err)
		return exchange.CancelOpen(t.Context(), tx, account, f.Clock.Now())
	}))
	assert.Equal(t, 1000, f.GetBalance(f.profileID))
	assert.ErrorIs(t, f.fulfil(openID, "GIFT-2", "GIFT-3"), exchange.ErrAlreadyResolved)
}
