package activity_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sanpoint.app/server/internal/activity"
	"sanpoint.app/server/internal/postgres/db"
)

// awardAndGetBalance runs the award job and returns the walker's balance.
func (w walker) awardAndGetBalance() int {
	require.NoError(w.t, w.Activity.AwardStepPoints(w.t.Context()))
	return w.GetBalance(w.profile.ID)
}

func TestOnePointPerFullTwoThousandStepsUpToFive(t *testing.T) {
	for steps, expected := range map[int]int{1999: 0, 2000: 1, 12_000: 5} {
		t.Run(fmt.Sprint(steps), func(t *testing.T) {
			w := newWalker(t)
			w.upload(newStepCount("2027-01-14", steps))
			assert.Equal(t, expected, w.awardAndGetBalance())
		})
	}
}

func TestPointsAreAwardedFromMidnightInProgramZone(t *testing.T) {
	w := newWalker(t)
	w.upload(newStepCount("2027-01-15", 6500))
	w.SetTime("2027-01-15T23:59:00+09:00")
	assert.Equal(t, 0, w.awardAndGetBalance())
	w.SetTime("2027-01-16T00:00:00+09:00")
	assert.Equal(t, 3, w.awardAndGetBalance())
}

func TestLateStepsEarnTheDifference(t *testing.T) {
	w := newWalker(t)
	w.upload(newStepCount("2027-01-14", 3000))
	require.Equal(t, 1, w.awardAndGetBalance())
	w.Time.Advance(48 * time.Hour)
	w.upload(newStepCount("2027-01-14", 6500))
	assert.Equal(t, 3, w.awardAndGetBalance())
}

func TestStepsEarnUntilThirtyDaysAfterTheirDate(t *testing.T) {
	w := newWalker(t)
	w.SetTime("2027-02-14T12:00:00+09:00")
	w.upload(newStepCount("2027-01-14", 10_000), newStepCount("2027-01-15", 4000))
	assert.Equal(t, 2, w.awardAndGetBalance())
}

func TestAwardCatchesUpAfterThreeDaysOfDowntime(t *testing.T) {
	w := newWalker(t)
	w.SetTime("2027-01-18T12:00:00+09:00")
	w.upload(newStepCount("2027-01-15", 2000), newStepCount("2027-01-16", 4000), newStepCount("2027-01-17", 6000))
	assert.Equal(t, 6, w.awardAndGetBalance())
	assert.Equal(t, 6, w.awardAndGetBalance())
}

func TestLastDayOfMarchBelongsToItsOwnFiscalYear(t *testing.T) {
	w := newWalker(t)
	w.SetTime("2027-04-01T09:00:00+09:00")
	w.upload(newStepCount("2027-03-31", 6000))
	assert.Equal(t, 0, w.awardAndGetBalance())
	assert.Equal(t, 3, w.QueryInt("SELECT sum(amount) FROM point_entries WHERE fiscal_year = 2026"))
}

func TestAwardIsHeldWhileAccountIsSuspended(t *testing.T) {
	w := newWalker(t)
	w.upload(newStepCount("2027-01-14", 6000))
	w.Exec("UPDATE profiles SET suspended_at = now()")
	assert.Equal(t, 0, w.awardAndGetBalance())
	w.Exec("UPDATE profiles SET suspended_at = NULL")
	assert.Equal(t, 3, w.awardAndGetBalance())
}

func TestAwardCoversMoreResidentsThanOneBatch(t *testing.T) {
	w := newWalker(t)
	w.Exec(`INSERT INTO profiles (session_key_hash, participant_number, nickname, birth_year, gender, municipality, district_id,
			height_cm, terms_municipality, terms_version, terms_accepted_at, created_at)
		SELECT n::text::bytea, n, 'Walker', 1958, 'other', 'A', 'a-central', 160, 'A', 1, now(), now() FROM generate_series(1, 1200) AS n`)
	w.Exec(`INSERT INTO daily_activity (profile_id, updated_at, date, steps, distance_m, kcal, earned_points, source)
		SELECT id, now(), '2027-01-14', 2000, 0, 0, 1, 'health' FROM profiles`)

	require.NoError(t, w.Activity.AwardStepPoints(t.Context()))

	assert.Equal(t, 1201, w.QueryInt("SELECT sum(amount) FROM point_entries"))
}

func TestLongAwardRunLeavesTheRestToTheNextRun(t *testing.T) {
	w := newWalker(t)
	w.SetTime("2027-01-15T00:00:00+09:00")
	w.upload(newStepCount("2027-01-13", 2000), newStepCount("2027-01-14", 4000))
	release := w.HoldLock("SELECT FROM profiles FOR UPDATE")
	var run errgroup.Group
	run.Go(func() error { return w.Activity.AwardStepPoints(t.Context()) })
	w.WaitUntilBlocked(1)

	w.SetTime("2027-01-15T00:02:00+09:00")
	release()

	require.NoError(t, run.Wait())
	assert.Equal(t, 1, w.GetBalance(w.profile.ID))
	assert.Equal(t, 3, w.awardAndGetBalance())
}

func TestConcurrentAwardsDuringUploadsGiveEachPointOnce(t *testing.T) {
	w := newWalker(t)
	residents := make([]db.Profile, 12)
	for index := range residents {
		residents[index] = w.RegisterResident("B").Profile
	}

	var group errgroup.Group
	for _, resident := range residents {
		group.Go(func() error {
			for steps := 1000; steps <= 10_000; steps += 1000 {
				days := []activity.StepCount{newStepCount("2027-01-14", steps), newStepCount("2027-01-12", steps), newStepCount("2027-01-13", steps)}
				if _, err := w.Activity.Upload(t.Context(), resident, days); err != nil {
					return err
				}
				if err := w.Activity.AwardStepPoints(t.Context()); err != nil {
					return err
				}
			}
			return nil
		})
	}
	require.NoError(t, group.Wait())

	for _, resident := range residents {
		assert.Equal(t, 15, w.GetBalance(resident.ID))
	}
}
