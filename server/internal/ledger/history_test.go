package ledger_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/ledger"
)

func TestBalanceExpiresOnFirstOfApril(t *testing.T) {
	fixture, profileID := setUpResident(t)
	fixture.SetTime("2027-03-31T23:59:00+09:00")
	fixture.GrantPoints(profileID, 30)
	fixture.SetTime("2027-04-01T00:00:00+09:00")

	summary, err := fixture.Ledger.GetSummary(t.Context(), profileID)
	require.NoError(t, err)
	assert.Equal(t, 0, summary.Balance)
	assert.Equal(t, 30, summary.EarlierYears[0].Balance)
}

func TestEarlierYearsEarningsAreMarkedExpired(t *testing.T) {
	fixture, profileID := setUpResident(t)
	fixture.GrantPoints(profileID, 30)
	fixture.SetTime("2027-04-01T00:00:00+09:00")

	page, err := fixture.Ledger.ListHistory(t.Context(), profileID, 2026, nil)
	require.NoError(t, err)
	assert.True(t, page.Lines[0].Expired)
}

func TestEarnedTodayCountsOnlyTodaysConfirmedEarnings(t *testing.T) {
	fixture, profileID := setUpResident(t)
	fixture.AppendEntry(profileID, ledger.Entry{Kind: ledger.KindEvent, Amount: 20})
	fixture.Time.Advance(24 * time.Hour)
	fixture.AppendEntry(profileID, ledger.Entry{Kind: ledger.KindEvent, Amount: 30})
	fixture.AppendEntry(profileID, pendingCheckup)

	summary, err := fixture.Ledger.GetSummary(t.Context(), profileID)
	require.NoError(t, err)
	assert.Equal(t, 30, summary.EarnedToday)
}

func TestStepEntriesOfOneDateAreOneLine(t *testing.T) {
	fixture, profileID := setUpResident(t)
	fixture.AppendEntry(profileID, ledger.Entry{Kind: ledger.KindSteps, Amount: 1})
	fixture.AppendEntry(profileID, ledger.Entry{Kind: ledger.KindSteps, Amount: 2})

	page, err := fixture.Ledger.ListHistory(t.Context(), profileID, 2026, nil)
	require.NoError(t, err)
	require.Len(t, page.Lines, 1)
	assert.Equal(t, 3, page.Lines[0].Amount)
}

func TestPagesCoverEveryEntryOnce(t *testing.T) {
	fixture, profileID := setUpResident(t)
	for range 35 {
		fixture.GrantPoints(profileID, 1)
		fixture.Time.Advance(24 * time.Hour)
	}

	first, err := fixture.Ledger.ListHistory(t.Context(), profileID, 2026, nil)
	require.NoError(t, err)
	second, err := fixture.Ledger.ListHistory(t.Context(), profileID, 2026, first.NextBefore)
	require.NoError(t, err)
	assert.Equal(t, []int{30, 5}, []int{len(first.Lines), len(second.Lines)})
	assert.Nil(t, second.NextBefore)
}
