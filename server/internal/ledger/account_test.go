package ledger_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/testkit"
)

var pendingCheckup = ledger.Entry{Kind: ledger.KindCheckup, Amount: 50, Pending: true}

func setUpResident(t *testing.T) (*testkit.Fixture, uuid.UUID) {
	t.Parallel()
	fixture := testkit.New(t)
	return fixture, fixture.RegisterResident("A").Profile.ID
}

func TestPendingEntryIsNotInBalance(t *testing.T) {
	fixture, profileID := setUpResident(t)
	fixture.AppendEntry(profileID, pendingCheckup)
	assert.Equal(t, 0, fixture.GetBalance(profileID))
}

func TestEntryBelongsToFiscalYearOfItsConfirmation(t *testing.T) {
	fixture, profileID := setUpResident(t)
	entryID := fixture.AppendEntry(profileID, pendingCheckup)
	fixture.SetTime("2027-04-02T09:00:00+09:00")
	require.NoError(t, fixture.WithAccount(profileID, func(account ledger.Account) error { return account.Confirm(t.Context(), entryID) }))
	assert.Equal(t, 50, fixture.GetBalance(profileID))
}

func TestVoidEntryCannotBeConfirmed(t *testing.T) {
	fixture, profileID := setUpResident(t)
	entryID := fixture.AppendEntry(profileID, pendingCheckup)
	require.NoError(t, fixture.WithAccount(profileID, func(account ledger.Account) error { return account.Void(t.Context(), entryID) }))
	err := fixture.WithAccount(profileID, func(account ledger.Account) error { return account.Confirm(t.Context(), entryID) })
	assert.Equal(t, problem.Conflict, problem.CodeOf(err))
}

func TestDeductionCannotTakeBalanceBelowZero(t *testing.T) {
	fixture, profileID := setUpResident(t)
	fixture.GrantPoints(profileID, 400)
	err := fixture.WithAccount(profileID, func(account ledger.Account) error {
		_, err := account.Append(t.Context(), ledger.Entry{Kind: ledger.KindCorrection, Amount: -401})
		return err
	})
	assert.Equal(t, problem.NotEnoughPoints, problem.CodeOf(err))
}

func TestDatabaseRefusesToRewriteAnEntry(t *testing.T) {
	fixture, profileID := setUpResident(t)
	fixture.GrantPoints(profileID, 400)
	for _, statement := range []string{
		"UPDATE point_entries SET amount = 500", "UPDATE point_entries SET status = 'void'", "DELETE FROM point_entries",
	} {
		_, err := fixture.Database.Pool.Exec(t.Context(), statement)
		assert.ErrorContains(t, err, "immutable", statement)
	}
}
