package staff_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// addWaitingExchange leaves an exchange that the empty stock cannot cover.
func (f fixture) addWaitingExchange(municipality, optionID string) {
	f.Exec(`INSERT INTO exchanges (municipality, option_id, fiscal_year, units, points, status, created_at)
		VALUES ($1, $2, 2026, 1, 500, 'requested', $3)`, municipality, optionID, f.Clock.Now())
}

// countDigestsAt runs the job at now and returns how many messages it sent.
func (f fixture) countDigestsAt(now string) int {
	f.SetTime(now)
	previousCount := len(f.Inbox.Messages())
	require.NoError(f.t, f.Staff.SendDigests(f.t.Context()))
	return len(f.Inbox.Messages()) - previousCount
}

func TestDigestNamesWaitingExchangesAndLowStock(t *testing.T) {
	f := newFixture(t)
	f.onboard()
	f.addWaitingExchange("A", "a-cashless")

	require.Equal(t, 1, f.countDigestsAt("2027-01-16T08:00:00+09:00"))

	assert.Contains(t, f.Inbox.Messages()[1].Body, "Exchanges waiting: 1\nLow stock: Cashless gift code (0 left)\n")
}

func TestDigestIsSentOnceADayFromEight(t *testing.T) {
	f := newFixture(t)
	f.onboard()
	f.addWaitingExchange("A", "a-cashless")

	assert.Zero(t, f.countDigestsAt("2027-01-16T07:50:00+09:00"))
	assert.Equal(t, 1, f.countDigestsAt("2027-01-16T08:00:00+09:00"))
	assert.Zero(t, f.countDigestsAt("2027-01-16T09:10:00+09:00"))
	assert.Equal(t, 1, f.countDigestsAt("2027-01-17T15:00:00+09:00"))
}

func TestDigestIgnoresTheOtherMunicipality(t *testing.T) {
	f := newFixture(t)
	f.onboard()
	f.Exec("UPDATE reward_options SET active = false WHERE municipality = 'A'")
	f.addWaitingExchange("B", "b-choice")

	assert.Zero(t, f.countDigestsAt("2027-01-16T08:00:00+09:00"))
}

func TestDigestCanBeTurnedOff(t *testing.T) {
	f := newFixture(t)
	member, _ := f.onboard()
	f.addWaitingExchange("A", "a-cashless")

	require.NoError(t, f.Staff.SetDigestEnabled(t.Context(), member, false))

	assert.Zero(t, f.countDigestsAt("2027-01-16T08:00:00+09:00"))
}

func TestDigestIsSentAfterAMailOutage(t *testing.T) {
	f := newFixture(t)
	f.onboard()
	f.addWaitingExchange("A", "a-cashless")

	require.Error(t, f.newServiceWithoutMail().SendDigests(t.Context()))

	assert.Equal(t, 1, f.countDigestsAt("2027-01-15T12:10:00+09:00"))
}

func TestParallelJobRunsSendADigestOnce(t *testing.T) {
	f := newFixture(t)
	f.onboard()
	f.addWaitingExchange("A", "a-cashless")
	previousCount := len(f.Inbox.Messages())

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.NoError(t, f.Staff.SendDigests(t.Context())) })
	}
	group.Wait()

	assert.Len(t, f.Inbox.Messages(), previousCount+1)
}
