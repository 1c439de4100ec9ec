package program_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/localized"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/program"
)

func TestNewDistrictIsOfferedLast(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.Settings.AddDistrict(t.Context(), f.manager, "A", localized.Text{JA: "湖畔地区"}))

	assert.Equal(t, []string{"Central", "East", "West", "Sakuragaoka", "湖畔地区"}, f.listPublishedDistrictNames())
}

func TestDistrictNameMustBeUnique(t *testing.T) {
	f := newFixture(t)

	assertFieldError(t, f.Settings.AddDistrict(t.Context(), f.manager, "A", localized.Text{JA: "東地区"}), "name", program.NameTaken)
	assertFieldError(t, f.Settings.RenameDistrict(t.Context(), f.manager, f.getDistrict("a-west"), localized.Text{EN: "east"}), "name", program.NameTaken)
}

func TestRenameCanKeepOneLanguage(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.Settings.RenameDistrict(t.Context(), f.manager, f.getDistrict("a-west"), localized.Text{JA: "西地区", EN: "Westside"}))

	assert.Contains(t, f.listPublishedDistrictNames(), "Westside")
}

func TestDistrictWithResidentsCanBeRetired(t *testing.T) {
	f := newFixture(t)
	f.RegisterResident("A")

	require.NoError(t, f.Settings.SetDistrictActive(t.Context(), f.manager, f.getDistrict("a-central"), false))

	assert.NotContains(t, f.listPublishedDistrictNames(), "Central")
}

func TestLastActiveDistrictCannotBeRetired(t *testing.T) {
	f := newFixture(t)
	f.Exec("UPDATE districts SET active = false WHERE id <> 'a-east'")

	err := f.Settings.SetDistrictActive(t.Context(), f.manager, f.getDistrict("a-east"), false)

	assert.Equal(t, program.LastDistrict, problem.CodeOf(err))
}

func TestMoveUpSkipsRetiredDistricts(t *testing.T) {
	f := newFixture(t)
	f.Exec("UPDATE districts SET active = false WHERE id = 'a-east'")

	require.NoError(t, f.Settings.MoveDistrictUp(t.Context(), f.manager, f.getDistrict("a-west")))

	assert.Equal(t, []string{"West", "Central", "Sakuragaoka"}, f.listPublishedDistrictNames())
}
