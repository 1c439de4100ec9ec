package event_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/event"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/testkit"
)

// scenario is an open event with a resident and an operator of its municipality.
type scenario struct {
	*testkit.Fixture
	t        *testing.T
	event    db.Event
	resident db.Profile
	operator audit.Actor
}

func newScenario(t *testing.T, codeMode string) *scenario {
	t.Helper()
	t.Parallel()
	fixture := testkit.New(t)
	fields := fixture.NewEventFields()
	fields.CodeMode = codeMode
	return &scenario{
		Fixture:  fixture,
		t:        t,
		event:    fixture.CreateEvent("A", fields),
		resident: fixture.RegisterResident("A").Profile,
		operator: fixture.CreateActor(audit.Operator, "A"),
	}
}

func (s *scenario) getCurrentCode() string {
	s.t.Helper()
	current, err := s.Event.Get(s.t.Context(), s.operator, s.event.ID)
	require.NoError(s.t, err)
	return s.Event.GetCode(current).Digits
}

func (s *scenario) newRequest(code string) event.CheckinRequest {
	return event.CheckinRequest{ProfileID: s.resident.ID, EventID: s.event.ID, Code: code, IdempotencyKey: uuid.New()}
}

func (s *scenario) checkIn(code string) error {
	_, err := s.Event.CheckIn(s.t.Context(), s.newRequest(code))
	return err
}

func (s *scenario) checkInAtDesk(participantNumber string) error {
	_, err := s.Event.CheckInAtDesk(s.t.Context(), s.operator, s.event.ID, participantNumber)
	return err
}
