package event_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/event"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/profile"
	"sanpoint.app/server/internal/testkit"
)

func TestCheckInAwardsTheEventPoints(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	s.GrantPoints(s.resident.ID, 100)

	checkin, err := s.Event.CheckIn(t.Context(), s.newRequest(s.getCurrentCode()))
	require.NoError(t, err)
	assert.Equal(t, event.Checkin{EventID: s.event.ID, EventTitle: "Park walk", Points: 30, Balance: 130}, checkin)
}

func TestSecondCheckInIsRefused(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	require.NoError(t, s.checkIn(s.getCurrentCode()))

	assert.Equal(t, problem.AlreadyCheckedIn, problem.CodeOf(s.checkIn(s.getCurrentCode())))
	assert.Equal(t, 30, s.GetBalance(s.resident.ID))
}

func TestCheckInIsLimitedToTheEventPeriod(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	for now, expectedCode := range map[string]problem.Code{
		"2027-01-15T09:59:59+09:00": problem.EventNotStarted,
		"2027-01-15T10:00:00+09:00": "",
		"2027-01-15T14:59:59+09:00": "",
		"2027-01-15T15:00:01+09:00": problem.EventEnded,
	} {
		s.resident = s.RegisterResident("A").Profile
		s.SetTime(now)
		assert.Equal(t, expectedCode, problem.CodeOf(s.checkIn(s.getCurrentCode())), now)
	}
}

func TestResidentOfOtherMunicipalityIsRefused(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	s.resident = s.RegisterResident("B").Profile
	assert.Equal(t, problem.OtherMunicipality, problem.CodeOf(s.checkIn(s.getCurrentCode())))
}

func TestCancelledEventRefusesCheckIn(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	require.NoError(t, s.Event.Cancel(t.Context(), s.operator, s.event.ID))
	assert.Equal(t, problem.EventCancelled, problem.CodeOf(s.checkIn(s.getCurrentCode())))
}

func TestSuspendedResidentIsRefused(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	s.Exec("UPDATE profiles SET suspended_at = created_at")
	assert.Equal(t, problem.AccountSuspended, problem.CodeOf(s.checkIn(s.getCurrentCode())))
}

func TestDeskCheckInAwardsPointsAndIsAudited(t *testing.T) {
	s := newScenario(t, event.ModeRotating)
	require.NoError(t, s.checkInAtDesk(s.resident.ParticipantNumber))

	assert.Equal(t, 30, s.GetBalance(s.resident.ID))
	assert.Equal(t, 1, s.QueryInt("SELECT count(*) FROM audit_entries WHERE action = 'event.check_in' AND profile_id = $1", s.resident.ID))
}

func TestDeskCheckInIsLimitedToTheEventPeriod(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	s.SetTime("2027-01-16T12:00:00+09:00")
	assert.Equal(t, problem.EventEnded, problem.CodeOf(s.checkInAtDesk(s.resident.ParticipantNumber)))
}

func TestDeskCheckInNamesWhyANumberIsRefused(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	s.Exec("UPDATE profiles SET suspended_at = created_at")
	for participantNumber, expectedCode := range map[string]problem.FieldCode{
		" ":                          problem.Required,
		"1234":                       profile.MalformedNumber,
		"00000000":                   profile.UnknownParticipant,
		s.resident.ParticipantNumber: profile.SuspendedParticipant,
		s.RegisterResident("B").Profile.ParticipantNumber: profile.OtherMunicipalityParticipant,
	} {
		assert.Equal(t, expectedCode, testkit.RequireFieldError(t, s.checkInAtDesk(participantNumber)).Code, participantNumber)
	}
}
