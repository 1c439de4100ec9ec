package participant_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/participant"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/testkit"
)

func setUp(t *testing.T) (*testkit.Fixture, audit.Actor, db.Profile) {
	t.Parallel()
	fixture := testkit.New(t)
	return fixture, fixture.CreateActor(audit.Manager, "A"), fixture.RegisterResident("A").Profile
}

func searchIDs(t *testing.T, fixture *testkit.Fixture, actor audit.Actor, search participant.Search) (profileIDs []uuid.UUID) {
	search.Municipality, search.Limit = actor.Municipality, 10
	profiles, err := fixture.Participant.Search(t.Context(), actor, search)
	require.NoError(t, err)
	for _, profile := range profiles {
		profileIDs = append(profileIDs, profile.ID)
	}
	return profileIDs
}

func TestSearchFindsNumberOrNicknamePrefixAsTyped(t *testing.T) {
	fixture, manager, resident := setUp(t)
	fixture.RegisterResident("A")
	fixture.Exec("UPDATE profiles SET nickname = 'Ｓｕｎ テクテク' WHERE id = $1", resident.ID)
	number := resident.ParticipantNumber
	for _, query := range []string{number, number[:4] + "－" + number[4:], " sun", "ＳＵＮ ﾃｸ"} {
		assert.Equal(t, []uuid.UUID{resident.ID}, searchIDs(t, fixture, manager, participant.Search{Query: query}), query)
	}
}

func TestSearchTreatsWildcardsAsText(t *testing.T) {
	fixture, manager, _ := setUp(t)
	assert.Empty(t, searchIDs(t, fixture, manager, participant.Search{Query: "%"}))
}

func TestSearchOmitsOtherMunicipality(t *testing.T) {
	fixture, _, resident := setUp(t)
	other := fixture.CreateActor(audit.Manager, "B")
	for _, query := range []string{"", resident.Nickname, resident.ParticipantNumber} {
		assert.Empty(t, searchIDs(t, fixture, other, participant.Search{Query: query}), query)
	}
}

func TestSuspendedListFollowsSuspension(t *testing.T) {
	fixture, manager, resident := setUp(t)
	suspendedOnly := participant.Search{IsSuspendedOnly: true}
	require.NoError(t, fixture.Participant.Suspend(t.Context(), manager, resident.ID, "lost_phone"))
	assert.Equal(t, []uuid.UUID{resident.ID}, searchIDs(t, fixture, manager, suspendedOnly))

	require.NoError(t, fixture.Participant.Reinstate(t.Context(), manager, resident.ID))
	assert.Empty(t, searchIDs(t, fixture, manager, suspendedOnly))
}

func TestCorrectionSentTwiceAppliesOnce(t *testing.T) {
	fixture, manager, resident := setUp(t)
	correction := participant.Correction{Amount: 30, Reason: "Missed event", IdempotencyKey: uuid.New()}
	for range 2 {
		require.NoError(t, fixture.Participant.Correct(t.Context(), manager, resident.ID, correction))
	}
	assert.Equal(t, 30, fixture.GetBalance(resident.ID))
	assert.Equal(t, 1, fixture.QueryInt("SELECT count(*) FROM audit_entries WHERE action = 'participant.correct'"))
}

func TestInvalidCorrectionIsRefused(t *testing.T) {
	fixture, manager, resident := setUp(t)
	fixture.GrantPoints(resident.ID, 20)
	for correction, expected := range map[participant.Correction]problem.Code{
		{Amount: -21, Reason: "Error"}:    problem.NotEnoughPoints,
		{Amount: 0, Reason: "Error"}:      problem.InvalidInput,
		{Amount: 10_001, Reason: "Error"}: problem.InvalidInput,
		{Amount: 5, Reason: " \u3000"}:    problem.InvalidInput,
	} {
		assert.Equal(t, expected, problem.CodeOf(fixture.Participant.Correct(t.Context(), manager, resident.ID, correction)), correction)
	}
	assert.Equal(t, 20, fixture.GetBalance(resident.ID))
}

func TestMoveTakesBalanceToOtherMunicipality(t *testing.T) {
	fixture, manager, resident := setUp(t)
	fixture.GrantPoints(resident.ID, 120)
	require.NoError(t, fixture.Participant.Move(t.Context(), manager, resident.ID, "b-north"))

	moved, err := fixture.Participant.Get(t.Context(), fixture.CreateActor(audit.Operator, "B"), resident.ID)
	require.NoError(t, err)
	assert.Equal(t, "b-north", moved.DistrictID)
	assert.Equal(t, 120, fixture.GetBalance(resident.ID))
}

func TestMoveWithinMunicipalityIsRefused(t *testing.T) {
	fixture, manager, resident := setUp(t)
	assert.Equal(t, problem.InvalidInput, problem.CodeOf(fixture.Participant.Move(t.Context(), manager, resident.ID, "a-east")))
}

func TestResetReplacesNickname(t *testing.T) {
	fixture, manager, resident := setUp(t)
	require.NoError(t, fixture.Participant.ResetNickname(t.Context(), manager, resident.ID))

	updated, err := fixture.Participant.Get(t.Context(), manager, resident.ID)
	require.NoError(t, err)
	assert.Regexp(t, `^Sanpo \w{4}$`, updated.Nickname)
}
