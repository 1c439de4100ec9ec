package console_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/console"
	"sanpoint.app/server/internal/testkit"
)

func init() {
	arrangeEvent := func(suffix string, request accessRequest) func(*testing.T, *testkit.Fixture) accessRequest {
		return func(_ *testing.T, f *testkit.Fixture) accessRequest {
			request.path = createEventPath(f) + suffix
			return request
		}
	}
	showsTitle := accessRequest{privateText: "Park walk"}
	registerAccessCases(
		accessCase{pattern: "GET /console/events", role: audit.Operator, arrange: func(_ *testing.T, f *testkit.Fixture) accessRequest {
			createEventPath(f)
			return showsTitle
		}},
		accessCase{pattern: "GET /console/events/new", role: audit.Operator},
		accessCase{pattern: "POST /console/events/new", role: audit.Operator, arrange: func(*testing.T, *testkit.Fixture) accessRequest {
			return accessRequest{form: newEventForm()}
		}},
		accessCase{pattern: "GET /console/events/{id}", role: audit.Operator, arrange: arrangeEvent("", showsTitle)},
		accessCase{pattern: "GET /console/events/{id}/edit", role: audit.Operator, arrange: arrangeEvent("/edit", showsTitle)},
		accessCase{pattern: "GET /console/events/{id}/code", role: audit.Operator, arrange: arrangeEvent("/code", showsTitle)},
		accessCase{pattern: "POST /console/events/{id}/edit", role: audit.Operator, arrange: arrangeEvent("/edit", accessRequest{form: newEventForm()})},
		accessCase{pattern: "POST /console/events/{id}/cancel", role: audit.Operator, arrange: arrangeEvent("/cancel", accessRequest{})},
		accessCase{pattern: "POST /console/events/{id}/reissue", role: audit.Operator, arrange: arrangeEvent("/reissue", accessRequest{})},
		accessCase{pattern: "POST /console/events/{id}/check-in", role: audit.Operator, arrange: func(_ *testing.T, f *testkit.Fixture) accessRequest {
			return accessRequest{path: createEventPath(f) + "/check-in", form: newDeskForm(f)}
		}},
		accessCase{pattern: "POST /console/events/{id}/display-code", role: console.Anyone},
	)
}

func createEventPath(f *testkit.Fixture) string {
	return "/console/events/" + f.CreateEvent("A", f.NewEventFields()).ID.String()
}

func newDeskForm(f *testkit.Fixture) url.Values {
	return url.Values{"participantNumber": {f.RegisterResident("A").Profile.ParticipantNumber}}
}

func newEventForm() url.Values {
	return url.Values{
		"title": {"Stretch <class>"}, "venue": {"Gym"}, "points": {"２０"}, "codeMode": {"poster"},
		"startsAt": {"2027-01-15T10:00"}, "endsAt": {"2027-01-15T15:00"},
	}
}

func TestPublishedEventShowsItsFieldsInTheProgramTimeZone(t *testing.T) {
	t.Parallel()
	detail := signIn(t, testkit.New(t), audit.Operator, "A").post("/console/events/new", newEventForm()).followRedirect()

	assert.Equal(t, "Stretch <class>", detail.getText("h1"))
	assert.Equal(t, "15 Jan 2027, 10:00 – 15:00", detail.getText(".facts dd:first-of-type"))
}

func TestRefusedEventFormKeepsTheTypedValues(t *testing.T) {
	t.Parallel()
	form := newEventForm()
	form.Set("endsAt", "2027-01-15T09:00")
	result := signIn(t, testkit.New(t), audit.Operator, "A").post("/console/events/new", form)

	assert.Equal(t, "The end must be after the start.", result.requireStatus(http.StatusUnprocessableEntity).getFieldError("endsAt"))
	assert.Equal(t, "Stretch <class>", result.getFieldValue("title"))
}

func TestEventImageSurvivesAnEdit(t *testing.T) {
	t.Parallel()
	browser, form := signIn(t, testkit.New(t), audit.Operator, "A"), newEventForm()
	editPath := browser.upload("/console/events/new", form, newImageUpload(t)).Header().Get("Location") + "/edit"
	form.Set("imageId", browser.get(editPath).getFieldValue("imageId"))
	assert.Equal(t, 1, browser.post(editPath, form).followRedirect().find(".event-image").Length())
}

func TestDeskCheckInListsTheAttendee(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	form := newDeskForm(fixture)
	detail := signIn(t, fixture, audit.Operator, "A").post(createEventPath(fixture)+"/check-in", form).followRedirect()
	assert.Contains(t, strings.ReplaceAll(detail.getText("tbody"), "-", ""), form.Get("participantNumber"))
}

func TestSecondDeskCheckInIsExplained(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	browser, path, form := signIn(t, fixture, audit.Operator, "A"), createEventPath(fixture)+"/check-in", newDeskForm(fixture)
	browser.post(path, form).followRedirect()
	assert.Equal(t, "This participant is already checked in.", browser.post(path, form).getText("[role=alert]"))
}
