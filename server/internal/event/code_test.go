package event_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/width"

	"sanpoint.app/server/internal/event"
	"sanpoint.app/server/internal/problem"
)

const invalidCode = "not a code"

func TestPhotoOfRotatedCodeIsRefused(t *testing.T) {
	s := newScenario(t, event.ModeRotating)
	photographedCode := s.getCurrentCode()
	s.SetTime("2027-01-15T12:00:50+09:00")
	assert.Equal(t, problem.InvalidCode, problem.CodeOf(s.checkIn(photographedCode)))
}

func TestCodeThatJustRotatedIsAccepted(t *testing.T) {
	s := newScenario(t, event.ModeRotating)
	previousCode := s.getCurrentCode()
	s.SetTime("2027-01-15T12:00:40+09:00")

	require.NotEqual(t, previousCode, s.getCurrentCode())
	assert.NoError(t, s.checkIn(previousCode))
}

func TestPhotoOfReissuedPosterIsRefused(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	photographedCode := s.getCurrentCode()
	require.NoError(t, s.Event.ReissueCode(t.Context(), s.operator, s.event.ID))

	assert.Equal(t, problem.InvalidCode, problem.CodeOf(s.checkIn(photographedCode)))
	assert.NoError(t, s.checkIn(s.getCurrentCode()))
}

func TestPosterCodeIsRefusedAfterSwitchToRotatingMode(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	posterCode := s.getCurrentCode()
	fields := s.NewEventFields()
	fields.CodeMode = event.ModeRotating
	require.NoError(t, s.Event.Update(t.Context(), s.operator, s.event.ID, fields))

	assert.Equal(t, problem.InvalidCode, problem.CodeOf(s.checkIn(posterCode)))
}

func TestPosterCodeSurvivesAnEdit(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	posterCode := s.getCurrentCode()
	fields := s.NewEventFields()
	fields.Title = "Riverside walk"
	require.NoError(t, s.Event.Update(t.Context(), s.operator, s.event.ID, fields))

	assert.NoError(t, s.checkIn(posterCode))
}

func TestCodeOfAnotherEventIsRefused(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	otherEvent := s.CreateEvent("A", s.NewEventFields())
	assert.Equal(t, problem.InvalidCode, problem.CodeOf(s.checkIn(s.Event.GetCode(otherEvent).Digits)))
}

func TestTypedCodeAcceptsFullWidthDigitsAndSpaces(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	code := s.getCurrentCode()
	assert.NoError(t, s.checkIn(width.Widen.String(code[:3]+" "+code[3:])))
}

func TestTenInvalidCodesBlockCheckInForFifteenMinutes(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	for range 10 {
		require.Equal(t, problem.InvalidCode, problem.CodeOf(s.checkIn(invalidCode)))
	}
	assert.Equal(t, problem.RateLimited, problem.CodeOf(s.checkIn(s.getCurrentCode())))

	s.SetTime("2027-01-15T12:16:00+09:00")
	assert.NoError(t, s.checkIn(s.getCurrentCode()))
}

func TestScansBeforeTheStartDoNotCountTowardTheLimit(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	s.SetTime("2027-01-15T09:58:00+09:00")
	for range 11 {
		require.Equal(t, problem.EventNotStarted, problem.CodeOf(s.checkIn(s.getCurrentCode())))
	}
	s.SetTime("2027-01-15T10:00:00+09:00")
	assert.NoError(t, s.checkIn(s.getCurrentCode()))
}

func TestQRPayloadNamesTheEventAndTheCode(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	assert.Equal(t, "sanpoint:checkin:"+s.event.ID.String()+":"+s.getCurrentCode(), s.Event.GetCode(s.event).Payload)
}
