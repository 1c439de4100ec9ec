package account_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/activity"
	"sanpoint.app/server/internal/healthrecord"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/profile"
	"sanpoint.app/server/internal/testkit"
)

func uploadSteps(t *testing.T, f *testkit.Fixture, resident db.Profile, steps int, dates ...string) error {
	var days []activity.StepCount
	for _, date := range dates {
		days = append(days, activity.StepCount{Date: testkit.ParseDate(date), Steps: steps, Source: "health"})
	}
	_, err := f.Activity.Upload(t.Context(), resident, days)
	return err
}

func TestWriteAuthenticatedBeforeDeletionReportsARevokedSession(t *testing.T) {
	t.Parallel()
	f, ctx := testkit.New(t), t.Context()
	resident, mallID := f.RegisterResident("A").Profile, uuid.New()
	f.Exec(`INSERT INTO malls VALUES ($1, 'A', '{}', '{}', '{}', '10:00', '21:00', '[[139, 35]]', 100, true)`, mallID)
	require.NoError(t, f.Account.Delete(ctx, resident))

	_, updateErr := f.Profile.Update(ctx, resident, profile.Fields{Nickname: "Walker", Gender: "other", DistrictID: resident.DistrictID})
	for write, err := range map[string]error{
		"upload steps":       uploadSteps(t, f, resident, 4000, "2027-01-15"),
		"update profile":     updateErr,
		"join mall":          f.Mall.Join(ctx, resident.ID, mallID),
		"delete walk":        f.Walk.Delete(ctx, resident.ID, uuid.New()),
		"save health record": f.HealthRecord.Save(ctx, resident.ID, healthrecord.Record{Date: testkit.ParseDate("2027-01-15"), Pulse: new(60)}),
	} {
		assert.Equal(t, problem.SessionRevoked, problem.CodeOf(err), "%s: %v", write, err)
	}
}

func TestDeletionDoesNotDeadlockWithARunningUpload(t *testing.T) {
	t.Parallel()
	f := testkit.New(t)
	resident := f.RegisterResident("A").Profile
	require.NoError(t, uploadSteps(t, f, resident, 2000, "2027-01-14", "2027-01-15"))
	// The upload stops at its last date, after it has inserted one day and locked another.
	release := f.HoldLock("SELECT FROM daily_activity WHERE date = '2027-01-15' FOR UPDATE")

	results := make(chan error, 2)
	go func() { results <- uploadSteps(t, f, resident, 4000, "2027-01-13", "2027-01-14", "2027-01-15") }()
	f.WaitUntilBlocked(1)
	go func() { results <- f.Account.Delete(t.Context(), resident) }()
	f.WaitUntilBlocked(2)
	release()

	assert.NoError(t, <-results)
	assert.NoError(t, <-results)
}
