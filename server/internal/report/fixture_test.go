package report_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/activity"
	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/report"
	"sanpoint.app/server/internal/testkit"
)

type fixture struct {
	*testkit.Fixture
	t     *testing.T
	admin audit.Actor
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	kit := testkit.New(t)
	return fixture{Fixture: kit, t: t, admin: kit.CreateActor(audit.Admin, "")}
}

// addResidents registers residents of municipality A.
func (f fixture) addResidents(residentCount int) []db.Profile {
	residents := make([]db.Profile, residentCount)
	for index := range residents {
		residents[index] = f.RegisterResident("A").Profile
	}
	return residents
}

func (f fixture) uploadSteps(residents []db.Profile, daysAgo, steps int) {
	day := activity.StepCount{Date: calendar.Date(f.Clock.Now()).AddDate(0, 0, -daysAgo), Steps: steps, Source: "health"}
	for _, resident := range residents {
		_, err := f.Activity.Upload(f.t.Context(), resident, []activity.StepCount{day})
		require.NoError(f.t, err)
	}
}

// requestExchange gives the resident 500 points and spends them.
func (f fixture) requestExchange(resident db.Profile) uuid.UUID {
	f.GrantPoints(resident.ID, 500)
	optionID := map[string]string{"A": "a-cashless", "B": "b-choice"}[resident.Municipality]
	created, err := f.Exchange.Create(f.t.Context(), exchange.Request{ProfileID: resident.ID, OptionID: optionID, Units: 1, IdempotencyKey: uuid.New()})
	require.NoError(f.t, err)
	return created.Exchange.ID
}

func (f fixture) refresh() {
	require.NoError(f.t, f.Report.Refresh(f.t.Context()))
}

// refreshAndGet takes a period such as "2026" or "2027-01".
func (f fixture) refreshAndGet(municipality, periodText string) report.Report {
	f.refresh()
	period, err := report.ParsePeriod(periodText)
	require.NoError(f.t, err)
	result, err := f.Report.Get(f.t.Context(), f.admin, municipality, period)
	require.NoError(f.t, err)
	return result
}
