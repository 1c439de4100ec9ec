package staff_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/width"

	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/staff"
)

func TestPasswordHashIsSaltedArgon2id(t *testing.T) {
	hash := staff.HashPassword(password)

	assert.Regexp(t, `^\$argon2id\$v=19\$m=19456,t=2,p=1\$[\w+/]{22}\$[\w+/]{43}$`, hash)
	assert.NotEqual(t, hash, staff.HashPassword(password))
}

func TestPasswordTypedInFullWidthLettersMatches(t *testing.T) {
	f := newFixture(t)
	f.onboard()

	assert.True(t, f.canSignIn(width.Widen.String(password)))
}

func TestInvitedMemberCannotSignInWithAnEmptyPassword(t *testing.T) {
	f := newFixture(t)
	f.invite()

	assert.False(t, f.canSignIn(""))
}

func TestSuccessfulSignInsAreNotThrottled(t *testing.T) {
	f := newFixture(t)
	f.onboard()

	for range 11 {
		assert.True(t, f.canSignIn(password))
	}
}

func TestFiftyFailuresBlockAClientAddress(t *testing.T) {
	f := newFixture(t)
	f.onboard()
	for index := range 50 {
		_, err := f.Staff.SignIn(t.Context(), fmt.Sprintf("unknown%d@aoba.example", index), password, clientAddress)
		require.Equal(t, problem.InvalidCode, problem.CodeOf(err))
	}

	assert.False(t, f.canSignIn(password))
}

func TestResetReplacesThePasswordAndEndsSessions(t *testing.T) {
	f := newFixture(t)
	_, oldSession := f.onboard()
	require.NoError(t, f.Staff.RequestPasswordReset(t.Context(), email, clientAddress))

	_, err := f.Staff.SetPassword(t.Context(), f.receiveLinkToken(), newPassword)

	require.NoError(t, err)
	assert.False(t, f.isSessionLive(oldSession))
	assert.False(t, f.canSignIn(password))
	assert.True(t, f.canSignIn(newPassword))
}

func TestResetSucceedsWithoutMailForAnUnknownOrInvitedAddress(t *testing.T) {
	f := newFixture(t)
	f.invite()
	f.receiveLinkToken()

	for _, address := range []string{"unknown@aoba.example", email} {
		require.NoError(t, f.Staff.RequestPasswordReset(t.Context(), address, clientAddress))
	}
	require.NoError(t, f.Staff.SendLinks(t.Context()))

	assert.Len(t, f.Inbox.Messages(), 1)
}

func TestFourthResetInAnHourIsRefused(t *testing.T) {
	f := newFixture(t)
	for range 3 {
		require.NoError(t, f.Staff.RequestPasswordReset(t.Context(), email, clientAddress))
	}

	err := f.Staff.RequestPasswordReset(t.Context(), email, clientAddress)

	assert.Equal(t, problem.RateLimited, problem.CodeOf(err))
}

func TestChangingThePasswordLeavesOnlyTheNewSession(t *testing.T) {
	f := newFixture(t)
	member, oldSession := f.onboard()

	newSession, err := f.Staff.ChangePassword(t.Context(), member, password, newPassword, clientAddress)

	require.NoError(t, err)
	assert.False(t, f.isSessionLive(oldSession))
	assert.True(t, f.isSessionLive(newSession))
}

func TestChangingThePasswordNeedsTheCurrentOne(t *testing.T) {
	f := newFixture(t)
	member, _ := f.onboard()

	_, err := f.Staff.ChangePassword(t.Context(), member, "wrong", newPassword, clientAddress)

	assert.Equal(t, problem.InvalidInput, problem.CodeOf(err))
	assert.True(t, f.canSignIn(password))
}
