package event_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/event"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/testkit"
)

func TestInvalidFieldIsNamed(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	for expectedField, invalidate := range map[string]func(*event.Fields){
		"title":       func(f *event.Fields) { f.Title = "　" },
		"venue":       func(f *event.Fields) { f.Venue = strings.Repeat("公", 101) },
		"description": func(f *event.Fields) { f.Description = strings.Repeat("a", 2001) },
		"startsAt":    func(f *event.Fields) { f.StartsAt = time.Time{} },
		"endsAt":      func(f *event.Fields) { f.EndsAt = f.StartsAt },
		"points":      func(f *event.Fields) { f.Points = event.MaxPoints + 1 },
		"codeMode":    func(f *event.Fields) { f.CodeMode = "both" },
	} {
		fields := s.NewEventFields()
		invalidate(&fields)
		_, err := s.Event.Create(t.Context(), s.operator, "A", fields)
		assert.Equal(t, expectedField, testkit.RequireFieldError(t, err).Field)
	}
}

func TestMistypedYearIsRefused(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	fields := s.NewEventFields()
	fields.StartsAt = fields.StartsAt.AddDate(-2000, 0, 0)
	_, err := s.Event.Create(t.Context(), s.operator, "A", fields)
	assert.Equal(t, problem.TooLong, testkit.RequireFieldError(t, err).Code)
}

func TestLineBreakPastedFromAWordProcessorIsStoredAsLF(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	fields := s.NewEventFields()
	fields.Description = "Bring water.\vWear a hat."
	created, err := s.Event.Create(t.Context(), s.operator, "A", fields)
	require.NoError(t, err)
	assert.Equal(t, "Bring water.\nWear a hat.", created.Description)
}

func TestStaffOfOtherMunicipalityAreRefused(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	s.operator = s.CreateActor(audit.Manager, "B")
	_, createErr := s.Event.Create(t.Context(), s.operator, "A", s.NewEventFields())
	_, getErr := s.Event.Get(t.Context(), s.operator, s.event.ID)

	for operation, err := range map[string]error{
		"create":        createErr,
		"get":           getErr,
		"update":        s.Event.Update(t.Context(), s.operator, s.event.ID, s.NewEventFields()),
		"cancel":        s.Event.Cancel(t.Context(), s.operator, s.event.ID),
		"reissue":       s.Event.ReissueCode(t.Context(), s.operator, s.event.ID),
		"desk check-in": s.checkInAtDesk(s.resident.ParticipantNumber),
	} {
		assert.Equal(t, problem.Forbidden, problem.CodeOf(err), operation)
	}
}

func TestCancellationKeepsAwardedPoints(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	require.NoError(t, s.checkIn(s.getCurrentCode()))
	require.NoError(t, s.Event.Cancel(t.Context(), s.operator, s.event.ID))
	assert.Equal(t, 30, s.GetBalance(s.resident.ID))
}

func TestCancelledEventCannotBeEdited(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	require.NoError(t, s.Event.Cancel(t.Context(), s.operator, s.event.ID))
	assert.Equal(t, problem.EventCancelled, problem.CodeOf(s.Event.Update(t.Context(), s.operator, s.event.ID, s.NewEventFields())))
}

func TestSearchListsOnlyOneMunicipality(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	s.CreateEvent("B", s.NewEventFields())

	rows, err := s.Event.Search(t.Context(), s.operator, "A", false, event.Query{Search: "PARK", Limit: 10})
	require.NoError(t, err)
	require.Len(t, rows, 1)
	assert.Equal(t, s.event.ID, rows[0].Event.ID)
}

func TestDeletedResidentStaysAnAnonymousAttendee(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	require.NoError(t, s.checkIn(s.getCurrentCode()))
	s.Exec("DELETE FROM profiles")

	attendees, err := s.Event.ListAttendees(t.Context(), s.event, event.Query{Limit: 10})
	require.NoError(t, err)
	require.Len(t, attendees, 1)
	assert.Empty(t, attendees[0].Nickname)
}
