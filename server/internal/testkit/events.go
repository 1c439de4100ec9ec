package testkit

import (
	"time"

	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/event"
	"sanpoint.app/server/internal/postgres/db"
)

// NewEventFields returns a 30-point poster event that is open from 10:00 to 15:00 on the day of StartTime.
func (f *Fixture) NewEventFields() event.Fields {
	startsAt := time.Date(2027, time.January, 15, 10, 0, 0, 0, f.Clock.Location())
	return event.Fields{
		Title: "Park walk", Venue: "Central Park", Points: 30, CodeMode: event.ModePoster,
		StartsAt: startsAt, EndsAt: startsAt.Add(5 * time.Hour),
	}
}

// CreateEvent publishes an event in municipality.
func (f *Fixture) CreateEvent(municipality string, fields event.Fields) db.Event {
	f.t.Helper()
	created, err := f.Event.Create(f.t.Context(), f.CreateActor(audit.Operator, municipality), municipality, fields)
	require.NoError(f.t, err)
	return created
}
