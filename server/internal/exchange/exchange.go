// Package exchange turns points into gift codes: the resident's request, its
// fulfilment or rejection by staff, and the encrypted stock of codes.
package exchange

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/secret"
)

// The values of exchanges.status.
const (
	StatusRequested = "requested"
	StatusFulfilled = "fulfilled"
	StatusRejected  = "rejected"
	StatusCancelled = "cancelled"
)

// Exchange is an exchange with its reward option.
type Exchange = db.GetExchangeRow

// Service handles exchanges and gift codes.
type Service struct {
	database *postgres.Database
	clock    calendar.Clock
	keyring  secret.Keyring
	hashKey  secret.Key
}

// NewService returns a Service.
func NewService(database *postgres.Database, clock calendar.Clock, keyring secret.Keyring, hashKey secret.Key) *Service {
	return &Service{database: database, clock: clock, keyring: keyring, hashKey: hashKey}
}

func getExchange(ctx context.Context, queries *db.Queries, exchangeID uuid.UUID) (Exchange, error) {
	found, err := queries.GetExchange(ctx, exchangeID)
	if postgres.IsNoRows(err) {
		return Exchange{}, newNotFound(exchangeID)
	}
	if err != nil {
		return Exchange{}, fmt.Errorf("get exchange %s: %w", exchangeID, err)
	}
	return found, nil
}

func newNotFound(exchangeID uuid.UUID) error {
	return problem.New(problem.NotFound, "exchange %s does not exist", exchangeID)
}
