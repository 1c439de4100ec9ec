package program

import (
	"context"
	"fmt"
	"strings"
	"unicode"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/localized"
	"sanpoint.app/server/internal/notify"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/problem"
)

const maxNameLength = 40

// Settings lets managers change what their municipality configures. Nothing is
// deleted, because profiles and exchanges refer to it.
type Settings struct {
	database *postgres.Database
	clock    calendar.Clock
}

// NewSettings returns a Settings.
func NewSettings(database *postgres.Database, clock calendar.Clock) *Settings {
	return &Settings{database: database, clock: clock}
}

// change runs write under the municipality's lock, records entry and tells the apps.
func (s *Settings) change(ctx context.Context, actor audit.Actor, entry audit.Entry, write func(postgres.Tx) error) error {
	if err := actor.AuthorizeManager(entry.Municipality); err != nil {
		return err
	}
	return s.database.InTx(ctx, func(tx postgres.Tx) error {
		if err := tx.LockMunicipality(ctx, entry.Municipality); err != nil {
			return fmt.Errorf("lock municipality: %w", err)
		}
		if err := write(tx); err != nil {
			return fmt.Errorf("%s: %w", entry.Action, err)
		}
		if err := audit.Record(ctx, tx, actor, s.clock.Now(), entry); err != nil {
			return err
		}
		return notify.Publish(ctx, tx, notify.Message{Type: notify.ProgramChanged, Municipality: entry.Municipality})
	})
}

func checkName(invalid *problem.FieldErrors, name localized.Text) {
	localized.Require(invalid, "name", name, maxNameLength)
	if strings.ContainsFunc(name.JA+name.EN, unicode.IsControl) {
		invalid.Add("name", problem.Invalid, "name must not contain control characters")
	}
}

// nameActiveAction returns the audit action of retiring or restoring subject.
func nameActiveAction(subject string, isActive bool) string {
	if isActive {
		return subject + ".restore"
	}
	return subject + ".retire"
}
