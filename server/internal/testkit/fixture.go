// Package testkit gives each test the assembled server on its own PostgreSQL database.
package testkit

import (
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sanpoint.app/server/dev/seed"
	"sanpoint.app/server/dev/standin"
	"sanpoint.app/server/internal/app"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/config"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/services"
)

// StartTime is when a Fixture's clock starts: Friday noon in Tokyo, in fiscal year 2026.
const StartTime = "2027-01-15T12:00:00+09:00"

// Fixture is a server with the demo program and no residents.
type Fixture struct {
	*services.Services
	Handler http.Handler
	Time    *standin.Clock
	Inbox   *standin.MailLogger
	t       testing.TB
}

// New returns a Fixture on a new database.
func New(t testing.TB) *Fixture {
	t.Helper()
	settings := standin.NewConfig()
	settings.DatabaseURL = NewDatabaseURL(t)
	fixture := assemble(t, settings, &standin.Clock{})
	fixture.SetTime(StartTime)
	require.NoError(t, seed.LoadProgram(t.Context(), fixture.Database))
	return fixture
}

// NewReplica returns a second server with the same clock and the settings that configure changes.
func (f *Fixture) NewReplica(configure func(*config.Config)) *Fixture {
	f.t.Helper()
	settings := f.Config
	configure(&settings)
	return assemble(f.t, settings, f.Time)
}

func assemble(t testing.TB, settings config.Config, clock *standin.Clock) *Fixture {
	t.Helper()
	database, err := postgres.Open(t.Context(), settings.DatabaseURL, settings.DatabaseMaxConnections)
	require.NoError(t, err)
	t.Cleanup(database.Pool.Close)

	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	inbox := &standin.MailLogger{Logger: logger}
	server, err := app.New(services.Dependencies{
		Config:   settings,
		Database: database,
		Clock:    calendar.NewClock(clock.Now, settings.ProgramTimeZone),
		Logger:   logger,
		Mail:     inbox,
		Files:    standin.DirectoryStore{Directory: t.TempDir()},
	})
	require.NoError(t, err)
	return &Fixture{Services: server.Services, Handler: server.Handler, Time: clock, Inbox: inbox, t: t}
}

// SetTime moves the clock to an RFC 3339 time.
func (f *Fixture) SetTime(value string) {
	f.t.Helper()
	now, err := time.Parse(time.RFC3339, value)
	require.NoError(f.t, err)
	f.Time.Set(now)
}

// Exec runs one SQL statement.
func (f *Fixture) Exec(statement string, arguments ...any) {
	f.t.Helper()
	_, err := f.Database.Pool.Exec(f.t.Context(), statement, arguments...)
	require.NoError(f.t, err)
}

// QueryInt returns the single integer that query selects.
func (f *Fixture) QueryInt(query string, arguments ...any) int {
	f.t.Helper()
	var value int
	require.NoError(f.t, f.Database.Pool.QueryRow(f.t.Context(), query, arguments...).Scan(&value))
	return value
}

// ParseDate parses a YYYY-MM-DD literal.
func ParseDate(value string) time.Time {
	date, err := time.Parse(time.DateOnly, value)
	if err != nil {
		panic(err)
	}
	return date
}
