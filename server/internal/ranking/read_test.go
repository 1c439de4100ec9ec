package ranking_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/ranking"
)

func TestTiesShareARankThatTheOwnRowAgreesWith(t *testing.T) {
	f := newFixture(t)
	walkers := f.addWalkers(9000, 9000, 8000)
	f.rebuild()
	for index, expectedRank := range []int{1, 1, 3} {
		result := f.getToday(walkers[index])
		assert.Equal(t, []int{1, 1, 3}, listRanks(result))
		assert.Equal(t, expectedRank, result.Own.Rank)
		assert.Contains(t, result.Rows, *result.Own)
	}
}

func TestOwnRowStaysAtTheSnapshotAfterAnUpload(t *testing.T) {
	f := newFixture(t)
	walker := f.addWalkers(9000, 8000)[1]
	f.rebuild()
	f.uploadSteps(walker, 12_000)
	assert.Equal(t, &ranking.Row{Rank: 2, Nickname: "Walker", Steps: 8000, IsOwn: true}, f.getToday(walker).Own)
}

func TestYesterdaysSnapshotIsNotShownAsToday(t *testing.T) {
	f := newFixture(t)
	walker := f.addWalkers(9000)[0]
	f.SetTime("2027-01-15T23:45:00+09:00")
	f.rebuild()
	f.SetTime("2027-01-16T00:00:01+09:00")

	today := f.getToday(walker)
	assert.Empty(t, today.Rows)
	assert.Nil(t, today.UpdatedAt)
	assert.Len(t, f.get(walker, ranking.Overall, ranking.Week).Rows, 1)
}

func TestUnrankedResidentIsToldWhy(t *testing.T) {
	for name, testCase := range map[string]struct {
		steps     int
		statement string
		scope     ranking.Scope
		expected  ranking.UnrankedReason
	}{
		"no steps":                 {0, "", ranking.Overall, ranking.NoSteps},
		"steps after the snapshot": {0, "UPDATE daily_activity SET steps = 10 WHERE profile_id = $1", ranking.Overall, ranking.Pending},
		"tie in a new district":    {5000, "UPDATE profiles SET district_id = 'a-east' WHERE id = $1", ranking.District, ranking.Pending},
		"gender unanswered":        {5000, "UPDATE profiles SET gender = 'unanswered' WHERE id = $1", ranking.Gender, ranking.GenderUnanswered},
		"suspended after snapshot": {5000, "UPDATE profiles SET suspended_at = now() WHERE id = $1", ranking.Overall, ranking.Suspended},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			walkers := f.addWalkers(testCase.steps, 5000)
			f.Exec("UPDATE profiles SET district_id = 'a-east' WHERE id = $1", walkers[1].ID)
			f.rebuild()
			if testCase.statement != "" {
				f.Exec(testCase.statement, walkers[0].ID)
			}
			result := f.get(walkers[0], testCase.scope, ranking.Today)
			assert.Nil(t, result.Own)
			assert.Equal(t, testCase.expected, result.UnrankedReason)
		})
	}
}

func TestDeletedResidentLeavesAtOnce(t *testing.T) {
	f := newFixture(t)
	walkers := f.addWalkers(9000, 8000, 7000)
	f.rebuild()
	require.NoError(t, f.Account.Delete(t.Context(), walkers[0]))

	result := f.getToday(walkers[2])
	assert.Equal(t, []int{1, 2}, listRanks(result))
	assert.Equal(t, 2, result.Own.Rank)
	assert.Equal(t, 2, result.ParticipantCount)
}

func TestResidentDeletedWhileARebuildWritesLeavesAtOnce(t *testing.T) {
	f := newFixture(t)
	walkers := f.addWalkers(9000, 8000)
	f.rebuild()
	// The rebuild stops at its last statement, with every row of the snapshot locked.
	release := f.HoldLock("SELECT FROM ranking_snapshot FOR UPDATE")
	rebuilt := make(chan error, 1)
	go func() { rebuilt <- f.Ranking.Rebuild(t.Context()) }()
	f.WaitUntilBlocked(1)

	require.NoError(t, f.Account.Delete(t.Context(), walkers[0]))
	release()

	require.NoError(t, <-rebuilt)
	assert.Equal(t, []int{1}, listRanks(f.getToday(walkers[1])))
}

func TestSuspendedLeaderIsReplacedAndEveryoneBelowMovesUp(t *testing.T) {
	f := newFixture(t)
	f.insertResidents(150)
	f.Exec(`INSERT INTO daily_activity (profile_id, date, steps, updated_at, kcal, distance_m, earned_points, source)
		SELECT id, '2027-01-15', 1000 + participant_number::integer, created_at, 0, 0, 0, 'health' FROM profiles`)
	walkers := f.addWalkers(90_000, 500)
	f.rebuild()
	require.NoError(t, f.Participant.Suspend(t.Context(), f.CreateActor(audit.Manager, "A"), walkers[0].ID, "suspected_fraud"))

	result := f.getToday(walkers[1])
	require.Len(t, result.Rows, 100)
	assert.Equal(t, ranking.Row{Rank: 1, Nickname: "Walker 150", Steps: 1150}, result.Rows[0])
	assert.Equal(t, 151, result.Own.Rank)
}

func TestResetNicknameLeavesAtOnce(t *testing.T) {
	f := newFixture(t)
	walkers := f.addWalkers(9000, 8000)
	f.rebuild()
	require.NoError(t, f.Participant.ResetNickname(t.Context(), f.CreateActor(audit.Manager, "A"), walkers[0].ID))
	assert.NotEqual(t, walkers[0].Nickname, f.getToday(walkers[1]).Rows[0].Nickname)
}

func TestReadersNeverSeeAHalfBuiltSnapshot(t *testing.T) {
	f := newFixture(t)
	walker := f.addWalkers(1000, 1000, 1000)[0]
	f.rebuild()

	var rebuilds errgroup.Group
	for replicaIndex := range 2 {
		rebuilds.Go(func() error {
			for range 15 {
				if _, err := f.Database.Pool.Exec(t.Context(), "UPDATE daily_activity SET steps = steps + 1 WHERE $1", replicaIndex == 0); err != nil {
					return err
				}
				if err := f.Ranking.Rebuild(t.Context()); err != nil {
					return err
				}
			}
			return nil
		})
	}
	done := make(chan error, 1)
	go func() { done <- rebuilds.Wait() }()

	for len(done) == 0 {
		result := f.getToday(walker)
		require.Equal(t, []int{1, 1, 1}, listRanks(result))
		require.Contains(t, result.Rows, *result.Own)
	}
	require.NoError(t, <-done)
}
