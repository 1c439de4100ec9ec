// Package ratelimit counts attempts in fixed windows. The counters are in
// PostgreSQL, so they hold across replicas and while Redis is down.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/secret"
)

// Rule allows MaxAttempts per subject in each Window.
type Rule struct {
	Name        string
	MaxAttempts int
	Window      time.Duration
}

// Limiter applies rules. Subjects such as client addresses are stored only as keyed hashes.
type Limiter struct {
	database *postgres.Database
	clock    calendar.Clock
	hashKey  secret.Key
}

// NewLimiter returns a Limiter.
func NewLimiter(database *postgres.Database, clock calendar.Clock, hashKey secret.Key) *Limiter {
	return &Limiter{database: database, clock: clock, hashKey: hashKey}
}

// Consume counts one attempt by subject and returns a RateLimited error when it
// exceeds rule. Call it outside a transaction.
func (l *Limiter) Consume(ctx context.Context, rule Rule, subject string) error {
	now := l.clock.Now()
	counter, err := l.database.CountAttempt(ctx, db.CountAttemptParams{
		Key: l.hashKey.Hash(rule.Name, subject), Now: now, ExpiresAt: now.Add(rule.Window),
	})
	if err != nil {
		return fmt.Errorf("count %s attempt: %w", rule.Name, err)
	}
	if counter.AttemptCount <= rule.MaxAttempts {
		return nil
	}
	refusal := problem.New(problem.RateLimited, "more than %d %s attempts in %s", rule.MaxAttempts, rule.Name, rule.Window)
	refusal.RetryAfter = counter.ExpiresAt.Sub(now)
	return refusal
}

// Refund takes back one attempt, for a rule that limits only failures.
// Counting first and refunding a success keeps parallel guesses within the limit.
func (l *Limiter) Refund(ctx context.Context, rule Rule, subject string) error {
	if err := l.database.UncountAttempt(ctx, l.hashKey.Hash(rule.Name, subject)); err != nil {
		return fmt.Errorf("refund %s attempt: %w", rule.Name, err)
	}
	return nil
}

// DeleteExpired removes the counters whose window has ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	return l.database.DeleteExpiredRateLimits(ctx, l.clock.Now())
}
