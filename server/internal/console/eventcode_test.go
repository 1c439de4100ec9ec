package console_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/event"
	"sanpoint.app/server/internal/testkit"
)

// eventDisplay is the open display of a rotating event.
type eventDisplay struct {
	operator  *client
	eventPath string
	token     string
}

func openEventDisplay(t *testing.T) eventDisplay {
	t.Parallel()
	fixture := testkit.New(t)
	fields := fixture.NewEventFields()
	fields.CodeMode = event.ModeRotating
	display := eventDisplay{
		operator:  signIn(t, fixture, audit.Operator, "A"),
		eventPath: "/console/events/" + fixture.CreateEvent("A", fields).ID.String(),
	}
	display.token = display.operator.get(display.eventPath+"/code").find("[data-token]").AttrOr("data-token", "")
	return display
}

func (d eventDisplay) fetchCode() response {
	return newClient(d.operator.t, d.operator.fixture).post(d.eventPath+"/display-code", url.Values{"token": {d.token}})
}

func TestDisplayReadsRotatingCodesWithoutASession(t *testing.T) {
	display := openEventDisplay(t)
	first := display.fetchCode().requireStatus(http.StatusOK).Body.String()
	display.operator.fixture.SetTime("2027-01-15T14:00:00+09:00")
	second := display.fetchCode().requireStatus(http.StatusOK).Body.String()

	firstDigits, _, _ := strings.Cut(first, ",")
	assert.NotContains(t, second, firstDigits)
}

func TestDisplayCodeIsRefusedWithoutTheToken(t *testing.T) {
	display := openEventDisplay(t)
	display.token = ""
	display.fetchCode().requireStatus(http.StatusForbidden)
}

func TestReissueRevokesAnOpenDisplay(t *testing.T) {
	display := openEventDisplay(t)
	display.operator.post(display.eventPath+"/reissue", nil).followRedirect()
	display.fetchCode().requireStatus(http.StatusForbidden)
}

func TestDisplayStopsWhenTheEventEnds(t *testing.T) {
	display := openEventDisplay(t)
	display.operator.fixture.SetTime("2027-01-15T15:01:00+09:00")
	display.fetchCode().requireStatus(http.StatusConflict)
}
