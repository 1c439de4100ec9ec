package program_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/localized"
	"sanpoint.app/server/internal/notify"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/program"
	"sanpoint.app/server/internal/testkit"
)

type fixture struct {
	*testkit.Fixture
	t       *testing.T
	manager audit.Actor
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := testkit.New(t)
	return fixture{Fixture: server, t: t, manager: server.CreateActor(audit.Manager, "A")}
}

// getPublished returns municipality A as the app gets it.
func (f fixture) getPublished() program.OpenMunicipality {
	open, err := f.Program.ListOpenMunicipalities(f.t.Context())
	require.NoError(f.t, err)
	require.Equal(f.t, "A", open[0].Code)
	return open[0]
}

func (f fixture) listPublishedDistrictNames() (names []string) {
	for _, district := range f.getPublished().Districts {
		names = append(names, district.Name.In("en"))
	}
	return names
}

func (f fixture) getDistrict(districtID string) db.District {
	district, err := f.Settings.GetDistrict(f.t.Context(), f.manager, districtID)
	require.NoError(f.t, err)
	return district
}

func assertFieldError(t *testing.T, err error, expectedField string, expectedCode problem.FieldCode) {
	t.Helper()
	invalid := testkit.RequireFieldError(t, err)
	assert.Equal(t, expectedField, invalid.Field)
	assert.Equal(t, expectedCode, invalid.Code)
}

func TestPhoneNumberTypedInFullWidthIsStoredDialable(t *testing.T) {
	f := newFixture(t)

	err := f.Settings.UpdateDetails(t.Context(), f.manager, "A", program.Details{Name: localized.Text{JA: "若葉市"}, ContactPhone: "０００ー５５５－０１００"})

	require.NoError(t, err)
	assert.Equal(t, "000-555-0100", f.getPublished().ContactPhone)
}

func TestInvalidDetailsNameTheirField(t *testing.T) {
	f := newFixture(t)
	name, phone := localized.Text{JA: "若葉市"}, "000-555-0100"

	for _, testCase := range []struct {
		details program.Details
		field   string
		code    problem.FieldCode
	}{
		{program.Details{ContactPhone: phone}, "name", problem.Required},
		{program.Details{Name: localized.Text{JA: strings.Repeat("市", 41)}, ContactPhone: phone}, "name", problem.TooLong},
		{program.Details{Name: name}, "contactPhone", problem.Required},
		{program.Details{Name: name, ContactPhone: "000-555-0100 ext. 2"}, "contactPhone", problem.Invalid},
		{program.Details{Name: name, ContactEmail: "health"}, "contactEmail", problem.Invalid},
	} {
		assertFieldError(t, f.Settings.UpdateDetails(t.Context(), f.manager, "A", testCase.details), testCase.field, testCase.code)
	}
}

func TestOperatorCannotChangeSettings(t *testing.T) {
	f := newFixture(t)

	err := f.Settings.AddDistrict(t.Context(), f.CreateActor(audit.Operator, "A"), "A", localized.Text{EN: "Lakeside"})

	assert.Equal(t, problem.Forbidden, problem.CodeOf(err))
}

func TestChangeReachesTheRunningApp(t *testing.T) {
	f := newFixture(t)
	socket := f.StartLiveServer().Connect(f.RegisterResident("A").Token)

	require.NoError(t, f.Settings.AddDistrict(t.Context(), f.manager, "A", localized.Text{EN: "Lakeside"}))

	assert.EqualValues(t, notify.ProgramChanged, socket.Receive().Type)
}

func TestPublishedTermsBecomeTheNextVersion(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.Settings.PublishTerms(t.Context(), f.manager, "A", 1, localized.Text{EN: "New terms"}))

	assert.Equal(t, 2, f.getPublished().Terms.Version)
}

func TestUnchangedTermsAreNotPublishedAgain(t *testing.T) {
	f := newFixture(t)

	err := f.Settings.PublishTerms(t.Context(), f.manager, "A", 1, f.getPublished().Terms.Body)

	assertFieldError(t, err, "body", program.Unchanged)
}

func TestRetiredRewardOptionIsKeptAndListedLast(t *testing.T) {
	f := newFixture(t)
	text := program.RewardText{Name: localized.Text{EN: "Bus pass"}, Instructions: localized.Text{EN: "Collect it."}}
	require.NoError(t, f.Settings.AddRewardOption(t.Context(), f.manager, "A", "voucher", text))
	option, err := f.Settings.GetRewardOption(t.Context(), f.manager, "a-cashless")
	require.NoError(t, err)

	require.NoError(t, f.Settings.SetRewardOptionActive(t.Context(), f.manager, option, false))

	options, err := f.Settings.ListRewardOptions(t.Context(), "A")
	require.NoError(t, err)
	require.Len(t, options, 2)
	assert.Equal(t, "a-cashless", options[1].ID)
	assert.False(t, options[1].Active)
}
