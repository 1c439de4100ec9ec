package console_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/testkit"
)

func init() {
	const districtPath, rewardPath = "/console/program/districts/a-east", "/console/program/rewards/a-cashless"
	form := url.Values{
		"name.en": {"Lakeside"}, "contactPhone": {"000-555-0100"}, "kind": {"voucher"}, "instructions.en": {"Collect it."},
		"baseVersion": {"1"}, "body.en": {"New terms"}, "active": {"false"},
	}
	for pattern, request := range map[string]accessRequest{
		"GET /console/program":                         {privateText: "health@aoba.example"},
		"POST /console/program":                        {form: form},
		"GET /console/program/terms":                   {privateText: "Residents of Aoba City"},
		"POST /console/program/terms":                  {form: form},
		"GET /console/program/districts":               {privateText: "Sakuragaoka"},
		"POST /console/program/districts":              {form: form},
		"GET /console/program/districts/{id}":          {path: districtPath},
		"POST /console/program/districts/{id}":         {path: districtPath, form: form},
		"POST /console/program/districts/{id}/active":  {path: districtPath + "/active", form: form},
		"POST /console/program/districts/{id}/move-up": {path: districtPath + "/move-up"},
		"GET /console/program/rewards":                 {privateText: "Cashless gift code"},
		"GET /console/program/rewards/new":             {},
		"POST /console/program/rewards/new":            {form: form},
		"GET /console/program/rewards/{id}":            {path: rewardPath},
		"POST /console/program/rewards/{id}":           {path: rewardPath, form: form},
		"POST /console/program/rewards/{id}/active":    {path: rewardPath + "/active", form: form},
	} {
		registerAccessCases(accessCase{pattern: pattern, role: audit.Manager, arrange: func(*testing.T, *testkit.Fixture) accessRequest { return request }})
	}
}

func TestChecklistShowsWhatIsMissingUntilSetupIsComplete(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	fixture.Exec("DELETE FROM terms")
	manager := signIn(t, fixture, audit.Manager, "A")

	assert.Equal(t, "To do: Publish the terms", manager.get("/console/program").getText(".checklist a:has(.checklist-number)"))
	assert.Contains(t, manager.get("/console/staff").getText(".alert"), "Continue setup")

	page := manager.post("/console/program/terms", url.Values{"baseVersion": {"0"}, "body.ja": {"規約"}}).followRedirect()
	assert.Zero(t, page.find(".checklist").Length())
}

func TestConflictingTermsKeepTheTypedTextAndCanBeResubmitted(t *testing.T) {
	t.Parallel()
	manager := signIn(t, testkit.New(t), audit.Manager, "A")
	manager.post("/console/program/terms", url.Values{"baseVersion": {"1"}, "body.en": {"First edit"}})

	page := manager.post("/console/program/terms", url.Values{"baseVersion": {"1"}, "body.en": {"Second edit"}}).requireStatus(http.StatusUnprocessableEntity)

	assert.Contains(t, page.getFieldError("body"), "Someone published a new version")
	assert.Equal(t, "Second edit", page.getFieldValue("body.en"))
	assert.Equal(t, "2", page.getFieldValue("baseVersion"))
}

func TestAdminsFormGoesToTheMunicipalityThatItsPageShowed(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	admin := signIn(t, fixture, audit.Admin, "")
	admin.post("/console/municipality", url.Values{"municipality": {"A"}})

	admin.post("/console/program/districts", url.Values{"name.en": {"Lakeside"}, "pageMunicipality": {"B"}})

	assert.Equal(t, 1, fixture.QueryInt("SELECT count(*) FROM districts WHERE name ->> 'en' = 'Lakeside' AND municipality = 'B'"))
}

func TestManagersFormCannotChooseTheMunicipality(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)

	signIn(t, fixture, audit.Manager, "A").post("/console/program/districts", url.Values{"name.en": {"Lakeside"}, "pageMunicipality": {"B"}})

	assert.Equal(t, 1, fixture.QueryInt("SELECT count(*) FROM districts WHERE name ->> 'en' = 'Lakeside' AND municipality = 'A'"))
}
