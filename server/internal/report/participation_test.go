package report_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestAverageCoversDaysWithStepsUpToYesterday(t *testing.T) {
	f := newFixture(t)
	residents := f.addResidents(5)
	for daysAgo, steps := range []int{100, 6000, 0, 8000} {
		f.uploadSteps(residents, daysAgo, steps)
	}
	assert.Equal(t, 7000, f.refreshAndGet("A", "2027-01").Participation.Total.GetAverageSteps())
}

func TestFiscalYearCountsAnActiveResidentOnce(t *testing.T) {
	f := newFixture(t)
	residents := f.addResidents(12)
	f.uploadSteps(residents[:7], 1, 4000)
	f.SetTime("2027-02-10T12:00:00+09:00")
	f.uploadSteps(residents[3:9], 1, 4000)

	assert.Equal(t, 6, f.refreshAndGet("A", "2027-02").Participation.Total.ActiveCount)
	assert.Equal(t, 9, f.refreshAndGet("A", "2026").Participation.Total.ActiveCount)
}

func TestLateUploadReachesTheEndedMonth(t *testing.T) {
	f := newFixture(t)
	residents := f.addResidents(5)
	f.SetTime("2027-02-05T12:00:00+09:00")
	f.refresh()
	f.uploadSteps(residents, 6, 4000)
	assert.Equal(t, 5, f.refreshAndGet("A", "2027-01").Participation.Total.ActiveCount)
}

func TestMoveLeavesEarlierMonthsWithTheOldMunicipality(t *testing.T) {
	f := newFixture(t)
	residents := f.addResidents(6)
	f.SetTime("2027-02-05T12:00:00+09:00")
	require.NoError(t, f.Participant.Move(t.Context(), f.admin, residents[0].ID, "b-north"))

	assert.Equal(t, 6, f.refreshAndGet("A", "2027-01").Participation.Total.ParticipantCount)
	assert.Equal(t, 5, f.refreshAndGet("A", "2027-02").Participation.Total.ParticipantCount)
}

func TestSmallDistrictIsSuppressedTogetherWithAnother(t *testing.T) {
	f := newFixture(t)
	for districtID, residentCount := range map[string]int{"a-central": 7, "a-east": 5, "a-west": 1} {
		for _, resident := range f.addResidents(residentCount) {
			f.Exec("UPDATE profiles SET district_id = $2 WHERE id = $1", resident.ID, districtID)
		}
	}
	var shown []string
	for _, group := range f.refreshAndGet("A", "2026").Participation.ByDistrict {
		shown = append(shown, fmt.Sprint(group.Key, " ", group.ParticipantCount, " ", group.IsSuppressed))
	}
	assert.Equal(t, []string{"a-central 7 false", "a-east 0 true", "a-west 0 true"}, shown)
}

func TestOverviewHidesTheAverageOfFewerThanFivePeople(t *testing.T) {
	f := newFixture(t)
	f.uploadSteps(f.addResidents(6)[:4], 1, 4000)
	f.refresh()
	overview, err := f.Report.GetOverview(t.Context(), f.admin, "A", 2026)
	require.NoError(t, err)
	assert.Zero(t, overview.GetAverageSteps(0))
}

func TestPeriodsReachBackToTheFirstRegistration(t *testing.T) {
	f := newFixture(t)
	f.addResidents(1)
	f.SetTime("2027-04-01T00:10:00+09:00")
	f.refresh()
	periods, err := f.Report.ListPeriods(t.Context())
	require.NoError(t, err)
	assert.Equal(t, "[2027 2027-04 2026 2027-03 2027-02 2027-01]", fmt.Sprint(periods))
}
