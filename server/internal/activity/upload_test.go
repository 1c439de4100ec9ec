package activity_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/activity"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/testkit"
)

type walker struct {
	*testkit.Fixture
	t       *testing.T
	profile db.Profile
}

func newWalker(t *testing.T) walker {
	t.Parallel()
	fixture := testkit.New(t)
	return walker{Fixture: fixture, t: t, profile: fixture.RegisterResident("A").Profile}
}

func newStepCount(date string, steps int) activity.StepCount {
	return activity.StepCount{Date: testkit.ParseDate(date), Steps: steps, Source: "health"}
}

func (w walker) upload(days ...activity.StepCount) []activity.RejectedDay {
	rejected, err := w.Activity.Upload(w.t.Context(), w.profile, days)
	require.NoError(w.t, err)
	return rejected
}

func (w walker) getYesterday() db.DailyActivity {
	date := testkit.ParseDate("2027-01-14")
	days, err := w.Activity.List(w.t.Context(), w.profile.ID, date, date)
	require.NoError(w.t, err)
	require.Len(w.t, days, 1)
	return days[0]
}

func TestDistanceIsStepsTimesStride(t *testing.T) {
	w := newWalker(t)
	w.upload(newStepCount("2027-01-14", 10_000))
	assert.Equal(t, 7650, w.getYesterday().DistanceM)
}

func TestHealthStoreDistanceReplacesStride(t *testing.T) {
	w := newWalker(t)
	day := newStepCount("2027-01-14", 10_000)
	day.DistanceM = 7000
	w.upload(day)
	assert.Equal(t, 7000, w.getYesterday().DistanceM)
}

func TestKcalUsesSixtyKilogramsWithoutWeight(t *testing.T) {
	w := newWalker(t)
	w.upload(newStepCount("2027-01-14", 10_000))
	assert.Equal(t, 229.5, w.getYesterday().Kcal)
}

func TestKcalUsesLatestWeight(t *testing.T) {
	w := newWalker(t)
	w.profile.LatestWeightKg = new(80.0)
	w.upload(newStepCount("2027-01-14", 10_000))
	assert.Equal(t, 306.0, w.getYesterday().Kcal)
}

func TestSmallerCountChangesNothing(t *testing.T) {
	w := newWalker(t)
	w.upload(newStepCount("2027-01-14", 6000))
	expected := w.getYesterday()
	w.upload(activity.StepCount{Date: expected.Date, Steps: 5000, DistanceM: 9000, Source: "pedometer"})
	assert.Equal(t, expected, w.getYesterday())
}

func TestLargerCountBringsItsDistanceAndSource(t *testing.T) {
	w := newWalker(t)
	w.upload(newStepCount("2027-01-14", 6000))
	w.upload(activity.StepCount{Date: testkit.ParseDate("2027-01-14"), Steps: 6100, DistanceM: 4000, Source: "pedometer"})
	day := w.getYesterday()
	assert.Equal(t, []any{6100, 4000, "pedometer"}, []any{day.Steps, day.DistanceM, day.Source})
}

func TestRepeatedDateInOneBatchKeepsLargerCount(t *testing.T) {
	w := newWalker(t)
	w.upload(newStepCount("2027-01-14", 100), newStepCount("2027-01-14", 900), newStepCount("2027-01-14", 300))
	assert.Equal(t, 900, w.getYesterday().Steps)
}

func TestInvalidDayIsRejectedAlone(t *testing.T) {
	for name, testCase := range map[string]struct {
		day           activity.StepCount
		expectedField string
	}{
		"tomorrow":                       {newStepCount("2027-01-16", 100), "date"},
		"seven days before registration": {newStepCount("2027-01-08", 100), "date"},
		"over 100,000 steps":             {newStepCount("2027-01-14", 100_001), "steps"},
		"negative steps":                 {newStepCount("2027-01-14", -1), "steps"},
	} {
		t.Run(name, func(t *testing.T) {
			w := newWalker(t)
			rejected := w.upload(testCase.day, newStepCount("2027-01-09", 100_000))
			require.Len(t, rejected, 1)
			assert.Equal(t, testCase.expectedField, rejected[0].Error.Field)
			assert.Equal(t, 100_000, w.QueryInt("SELECT sum(steps) FROM daily_activity"))
		})
	}
}
