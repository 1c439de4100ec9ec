package console_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/localized"
	"sanpoint.app/server/internal/mall"
	"sanpoint.app/server/internal/testkit"
)

func newMallForm(points string) url.Values {
	return url.Values{
		"name.en": {"Station Mall"}, "opensAt": {"10:00"}, "closesAt": {"21:00"},
		"points": {points}, "radiusM": {"１００"}, "active": {"true"},
	}
}

func arrangeMall(t *testing.T, fixture *testkit.Fixture) accessRequest {
	mallID, err := fixture.Mall.Create(t.Context(), fixture.CreateActor(audit.Manager, "A"), "A", mall.Fields{
		Name: localized.Text{EN: "Private Mall"}, OpensAt: "10:00", ClosesAt: "21:00", Points: "35.7, 139.48", RadiusM: 100,
	})
	require.NoError(t, err)
	return accessRequest{path: "/console/malls/" + mallID.String(), privateText: "Private Mall"}
}

func init() {
	registerAccessCases(
		accessCase{pattern: "GET /console/malls", role: audit.Manager, arrange: func(t *testing.T, fixture *testkit.Fixture) accessRequest {
			return accessRequest{privateText: arrangeMall(t, fixture).privateText}
		}},
		accessCase{pattern: "GET /console/malls/new", role: audit.Manager},
		accessCase{pattern: "POST /console/malls/new", role: audit.Manager, arrange: func(*testing.T, *testkit.Fixture) accessRequest {
			return accessRequest{form: newMallForm("35.7, 139.48")}
		}},
		accessCase{pattern: "GET /console/malls/{id}", role: audit.Manager, arrange: arrangeMall},
		accessCase{pattern: "POST /console/malls/{id}", role: audit.Manager, arrange: func(t *testing.T, fixture *testkit.Fixture) accessRequest {
			return accessRequest{path: arrangeMall(t, fixture).path, form: newMallForm("35.7, 139.48")}
		}},
	)
}

func TestSavedMallShowsTheSizeOfItsBoundary(t *testing.T) {
	t.Parallel()
	browser := signIn(t, testkit.New(t), audit.Manager, "A")
	list := browser.post("/console/malls/new", newMallForm("35.7, 139.48")).followRedirect()
	assert.Equal(t, "200 m east–west, 200 m north–south", list.getText("figcaption"))
}

func TestRefusedBoundaryIsExplainedAndKept(t *testing.T) {
	t.Parallel()
	browser := signIn(t, testkit.New(t), audit.Manager, "A")
	form := browser.post("/console/malls/new", newMallForm("139.48, 35.7")).requireStatus(422)
	assert.Contains(t, form.getFieldError("points"), "swapped")
	assert.Equal(t, "139.48, 35.7", form.getFieldValue("points"))
}
