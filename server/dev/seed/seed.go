// Package seed loads the demo program and its residents. All of it is fictional.
package seed

import (
	"context"
	_ "embed"
	"fmt"
	"math/rand/v2"
	"time"

	"sanpoint.app/server/dev/standin"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/services"
)

//go:embed program.sql
var programSQL string

// LoadProgram configures both municipalities with districts, terms and reward options.
func LoadProgram(ctx context.Context, database *postgres.Database) error {
	if _, err := database.Pool.Exec(ctx, programSQL); err != nil {
		return fmt.Errorf("load demo program: %w", err)
	}
	return nil
}

// demo is the state that the loading steps share. A step may set the clock to
// write history through the real services.
type demo struct {
	services *services.Services
	clock    *standin.Clock
	random   *rand.Rand
	// now is the time at which the history ends.
	now time.Time
	// residents starts with the two test logins, of municipalities A and B.
	residents []db.Profile
}

// LoadDemo adds residents with months of history that ends at the clock's time.
func LoadDemo(ctx context.Context, services *services.Services, clock *standin.Clock) error {
	d := &demo{services: services, clock: clock, random: rand.New(rand.NewPCG(1, 2)), now: services.Clock.Now()}
	steps := []func(context.Context) error{
		d.loadResidents,
		d.loadActivity,
		d.loadEvents,
		d.loadCheckups,
		d.loadExchanges,
		d.loadHealthRecords,
		d.loadWalks,
		d.loadNotices,
		d.loadRollups,
	}
	for _, load := range steps {
		if err := load(ctx); err != nil {
			return fmt.Errorf("load demo data: %w", err)
		}
		clock.Set(d.now)
	}
	return nil
}
