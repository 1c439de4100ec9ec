package event_test

import (
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/event"
	"sanpoint.app/server/internal/problem"
)

func TestRetryAfterTheEventEndedReplaysTheSuccess(t *testing.T) {
	s := newScenario(t, event.ModeRotating)
	request := s.newRequest(s.getCurrentCode())
	original, err := s.Event.CheckIn(t.Context(), request)
	require.NoError(t, err)
	s.SetTime("2027-01-16T12:00:00+09:00")

	replayed, err := s.Event.CheckIn(t.Context(), request)
	require.NoError(t, err)
	assert.Equal(t, original, replayed)
	assert.Equal(t, 30, s.GetBalance(s.resident.ID))
}

func TestRetrySucceedsWhileRateLimited(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	request := s.newRequest(s.getCurrentCode())
	_, err := s.Event.CheckIn(t.Context(), request)
	require.NoError(t, err)
	s.event = s.CreateEvent("A", s.NewEventFields())
	for range 11 {
		err = s.checkIn(invalidCode)
	}
	require.Equal(t, problem.RateLimited, problem.CodeOf(err))

	_, err = s.Event.CheckIn(t.Context(), request)
	assert.NoError(t, err)
}

func TestParallelRetriesAllReturnTheOneCheckIn(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	request := s.newRequest(s.getCurrentCode())
	var group sync.WaitGroup
	for range 10 {
		group.Go(func() {
			checkin, err := s.Event.CheckIn(t.Context(), request)
			assert.NoError(t, err)
			assert.Equal(t, 30, checkin.Balance)
		})
	}
	group.Wait()
	assert.Equal(t, 30, s.GetBalance(s.resident.ID))
}

func TestParallelAppAndDeskCheckInsAwardOnce(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	code := s.getCurrentCode()
	var successCount atomic.Int32
	countSuccess := func(err error) {
		if err == nil {
			successCount.Add(1)
			return
		}
		assert.Contains(t, []problem.Code{problem.AlreadyCheckedIn, problem.RateLimited}, problem.CodeOf(err))
	}
	var group sync.WaitGroup
	for range 25 {
		group.Go(func() { countSuccess(s.checkIn(code)) })
		group.Go(func() { countSuccess(s.checkInAtDesk(s.resident.ParticipantNumber)) })
	}
	group.Wait()

	assert.EqualValues(t, 1, successCount.Load())
	assert.Equal(t, 30, s.GetBalance(s.resident.ID))
}

func TestParallelResidentsAllCheckIn(t *testing.T) {
	s := newScenario(t, event.ModePoster)
	requests := make([]event.CheckinRequest, 50)
	for index := range requests {
		s.resident = s.RegisterResident("A").Profile
		requests[index] = s.newRequest(s.getCurrentCode())
	}
	var group sync.WaitGroup
	for _, request := range requests {
		group.Go(func() {
			_, err := s.Event.CheckIn(t.Context(), request)
			assert.NoError(t, err)
		})
	}
	group.Wait()
	assert.Equal(t, 50*30, s.QueryInt("SELECT sum(amount) FROM point_entries"))
}
