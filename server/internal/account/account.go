// Package account manages the life of an anonymous account and its session.
package account

import (
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/ratelimit"
	"sanpoint.app/server/internal/secret"
)

// Service manages accounts and sessions.
type Service struct {
	database *postgres.Database
	clock    calendar.Clock
	limiter  *ratelimit.Limiter
	signer   tokenSigner
	hashKey  secret.Key
}

// NewService returns a Service. The first of sessionKeys signs new tokens.
func NewService(
	database *postgres.Database, clock calendar.Clock, limiter *ratelimit.Limiter, sessionKeys []secret.Key, hashKey secret.Key,
) *Service {
	return &Service{database: database, clock: clock, limiter: limiter, signer: newTokenSigner(sessionKeys), hashKey: hashKey}
}
