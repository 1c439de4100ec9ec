package exchange_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/activity"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/testkit"
)

func TestReviewCountsLateAndHighDays(t *testing.T) {
	f := setUp(t, 500)
	profile, err := f.Database.GetProfile(t.Context(), f.profileID)
	require.NoError(t, err)
	f.SetTime("2027-01-25T00:30:00+09:00")
	_, err = f.Activity.Upload(t.Context(), profile, []activity.StepCount{
		{Date: testkit.ParseDate("2027-01-17"), Steps: 6000, Source: "health"},
		{Date: testkit.ParseDate("2027-01-18"), Steps: 40_000, Source: "health"},
	})
	require.NoError(t, err)
	require.NoError(t, f.Activity.AwardStepPoints(t.Context()))

	review, err := f.Exchange.GetReview(t.Context(), f.manager, f.createExchange(1))
	require.NoError(t, err)
	assert.Equal(t, db.SummarizeUploadsRow{DayCount: 2, AverageSteps: 23_000, HighDayCount: 1, LateDayCount: 1, LatePoints: 3}, review.Resident.Uploads)
}

func TestRevealingCodesIsAudited(t *testing.T) {
	f, exchangeID := setUpIssuedCode(t)
	_, err := f.Exchange.RevealCodes(t.Context(), f.manager, exchangeID)
	require.NoError(t, err)
	assert.Equal(t, 1, f.QueryInt("SELECT count(*) FROM audit_entries WHERE action = 'gift_code.view' AND target_id = $1", exchangeID.String()))
}

func TestPreviousMunicipalitySeesNoEvidenceAfterAMove(t *testing.T) {
	f, exchangeID := setUpIssuedCode(t)
	require.NoError(t, f.Participant.Move(t.Context(), f.manager, f.profileID, "b-harbor"))

	review, err := f.Exchange.GetReview(t.Context(), f.manager, exchangeID)
	require.NoError(t, err)
	assert.Empty(t, review.Resident.PointsByKind)
}

func TestAuditEntryNamesTheReward(t *testing.T) {
	f := setUp(t, 500)
	require.NoError(t, f.reject(f.createExchange(1)))
	assert.Equal(t, 1, f.QueryInt("SELECT count(*) FROM audit_entries WHERE detail = $1", f.getStock().RewardOption.Name.JA+" × 1"))
}
