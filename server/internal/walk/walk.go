// Package walk stores the walks that residents record. Only their owner can read them.
package walk

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/profile"
	"sanpoint.app/server/internal/ratelimit"
)

// The kinds of walk.
const (
	KindCourse = "course"
	KindMall   = "mall"
)

// writeRule bounds the storage that one account can fill. The app retries a refused write later.
var writeRule = ratelimit.Rule{Name: "walk write", MaxAttempts: 100, Window: time.Hour}

// Service stores, lists and deletes walks.
type Service struct {
	database *postgres.Database
	clock    calendar.Clock
	limiter  *ratelimit.Limiter
}

// NewService returns a Service.
func NewService(database *postgres.Database, clock calendar.Clock, limiter *ratelimit.Limiter) *Service {
	return &Service{database: database, clock: clock, limiter: limiter}
}

// Create stores walk for resident. It changes nothing when walk.ID is already stored or was deleted.
func (s *Service) Create(ctx context.Context, resident db.Profile, walk db.Walk) error {
	if err := s.validate(ctx, resident, walk); err != nil {
		return err
	}
	walk.ProfileID = resident.ID
	return s.write(ctx, resident.ID, func(tx postgres.Tx) error {
		return tx.CreateWalk(ctx, db.CreateWalkParams(walk))
	})
}

// Delete removes a walk, also one whose upload has not arrived yet.
func (s *Service) Delete(ctx context.Context, profileID, walkID uuid.UUID) error {
	return s.write(ctx, profileID, func(tx postgres.Tx) error {
		return tx.DeleteWalk(ctx, db.DeleteWalkParams{ProfileID: profileID, ID: walkID})
	})
}

// write locks the profile, so that an upload cannot overtake a concurrent deletion of the same walk.
func (s *Service) write(ctx context.Context, profileID uuid.UUID, run func(postgres.Tx) error) error {
	if err := s.limiter.Consume(ctx, writeRule, profileID.String()); err != nil {
		return err
	}
	err := s.database.InTx(ctx, func(tx postgres.Tx) error {
		if _, err := profile.Lock(ctx, tx, profileID); err != nil {
			return err
		}
		return run(tx)
	})
	if err != nil {
		return fmt.Errorf("write walk: %w", err)
	}
	return nil
}

// Get returns one of the profile's walks with its route.
func (s *Service) Get(ctx context.Context, profileID, walkID uuid.UUID) (db.Walk, error) {
	walk, err := s.database.GetWalk(ctx, db.GetWalkParams{ProfileID: profileID, ID: walkID})
	if postgres.IsNoRows(err) {
		return walk, problem.New(problem.NotFound, "the profile has no walk with this id")
	}
	if err != nil {
		return walk, fmt.Errorf("get walk: %w", err)
	}
	return walk, nil
}
