package staff_test

import (
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/problem"
)

func TestInvitationLinkSetsThePassword(t *testing.T) {
	f := newFixture(t)

	f.onboard()

	assert.Equal(t, email, f.Inbox.Messages()[0].To)
	assert.True(t, f.canSignIn(password))
}

func TestLinkWorksOnceWhenSubmittedInParallel(t *testing.T) {
	f := newFixture(t)
	f.invite()
	token := f.receiveLinkToken()

	var successCount atomic.Int32
	var group sync.WaitGroup
	for range 5 {
		group.Go(func() {
			if _, err := f.Staff.SetPassword(t.Context(), token, password); err == nil {
				successCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, 1, successCount.Load())
}

func TestInvitationExpiresAfterSevenDays(t *testing.T) {
	f := newFixture(t)
	f.invite()
	token := f.receiveLinkToken()

	f.Time.Advance(7*24*time.Hour - time.Minute)
	assert.True(t, f.isLinkLive(token))
	f.Time.Advance(time.Minute)
	assert.False(t, f.isLinkLive(token))
}

func TestResetLinkExpiresAfterOneHour(t *testing.T) {
	f := newFixture(t)
	f.onboard()
	require.NoError(t, f.Staff.RequestPasswordReset(t.Context(), email, clientAddress))
	token := f.receiveLinkToken()

	f.Time.Advance(59 * time.Minute)
	assert.True(t, f.isLinkLive(token))
	f.Time.Advance(time.Minute)
	assert.False(t, f.isLinkLive(token))
}

func TestPasswordOutsideTheLengthLimitsKeepsTheLink(t *testing.T) {
	f := newFixture(t)
	f.invite()
	token := f.receiveLinkToken()

	for _, length := range []int{11, 129} {
		_, err := f.Staff.SetPassword(t.Context(), token, strings.Repeat("歩", length))
		assert.Equal(t, problem.InvalidInput, problem.CodeOf(err))
	}

	assert.True(t, f.isLinkLive(token))
}

func TestResentLinkCancelsTheEarlierOne(t *testing.T) {
	f := newFixture(t)
	member := f.invite()
	firstToken := f.receiveLinkToken()

	require.NoError(t, f.Staff.ResendLink(t.Context(), f.manager, member.ID))

	assert.False(t, f.isLinkLive(firstToken))
	assert.True(t, f.isLinkLive(f.receiveLinkToken()))
}

func TestParallelJobRunsSendALinkOnce(t *testing.T) {
	f := newFixture(t)
	f.invite()

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.NoError(t, f.Staff.SendLinks(t.Context())) })
	}
	group.Wait()
	f.Time.Advance(time.Hour)
	require.NoError(t, f.Staff.SendLinks(t.Context()))

	assert.Len(t, f.Inbox.Messages(), 1)
}

func TestLinkIsSentAfterAMailOutage(t *testing.T) {
	f := newFixture(t)
	f.invite()
	require.Error(t, f.newServiceWithoutMail().SendLinks(t.Context()))

	f.Time.Advance(2 * time.Minute)

	assert.True(t, f.isLinkLive(f.receiveLinkToken()))
}

func TestDeleteExpiredKeepsWhatStillWorks(t *testing.T) {
	f := newFixture(t)
	f.onboard()
	require.NoError(t, f.Staff.RequestPasswordReset(t.Context(), email, clientAddress))
	const countRows = "SELECT (SELECT count(*) FROM staff_sessions) + (SELECT count(*) FROM staff_links)"

	require.NoError(t, f.Staff.DeleteExpired(t.Context()))
	assert.Equal(t, 2, f.QueryInt(countRows))

	f.Time.Advance(time.Hour)
	require.NoError(t, f.Staff.DeleteExpired(t.Context()))
	assert.Zero(t, f.QueryInt(countRows))
}
