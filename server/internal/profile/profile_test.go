package profile_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/profile"
	"sanpoint.app/server/internal/testkit"
)

func TestUpdateAuthenticatedBeforeAMoveNamesTheDistrict(t *testing.T) {
	t.Parallel()
	f := testkit.New(t)
	resident := f.RegisterResident("A").Profile
	require.NoError(t, f.Participant.Move(t.Context(), f.CreateActor(audit.Manager, "A"), resident.ID, "b-harbor"))

	_, err := f.Profile.Update(t.Context(), resident, profile.Fields{Nickname: "Walker", Gender: "other", DistrictID: resident.DistrictID})
	assert.Equal(t, "districtId", testkit.RequireFieldError(t, err).Field)
}
