package exchange

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/idempotency"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// Request is a resident's order. The range of Units is declared in openapi.yaml.
type Request struct {
	ProfileID      uuid.UUID
	OptionID       string
	Units          int
	IdempotencyKey uuid.UUID
}

// ListOptions returns the reward options that residents of municipality can choose.
func (s *Service) ListOptions(ctx context.Context, municipality string) ([]db.RewardOption, error) {
	options, err := s.database.ListActiveRewardOptions(ctx, municipality)
	if err != nil {
		return nil, fmt.Errorf("list reward options: %w", err)
	}
	return options, nil
}

// Create deducts the points and queues the exchange. A replay returns the same exchange in its current status.
func (s *Service) Create(ctx context.Context, request Request) (created Exchange, err error) {
	now := s.clock.Now()
	err = s.database.InTx(ctx, func(tx postgres.Tx) error {
		account, err := ledger.Lock(ctx, tx, request.ProfileID, now)
		if err != nil {
			return err
		}
		exchangeID, err := idempotency.Run(ctx, tx, idempotency.Request{
			ProfileID: request.ProfileID, Key: request.IdempotencyKey,
			Fingerprint: fmt.Sprintf("exchange %s %d", request.OptionID, request.Units),
		}, func() (uuid.UUID, error) { return createExchange(ctx, tx, account, request, now) })
		if err != nil {
			return err
		}
		created, err = getExchange(ctx, tx.Queries, exchangeID)
		return err
	})
	return created, err
}

func createExchange(ctx context.Context, tx postgres.Tx, account ledger.Account, request Request, now time.Time) (uuid.UUID, error) {
	if err := account.RequireActive(); err != nil {
		return uuid.Nil, err
	}
	option, err := tx.GetRewardOption(ctx, request.OptionID)
	if err != nil && !postgres.IsNoRows(err) {
		return uuid.Nil, fmt.Errorf("get reward option: %w", err)
	}
	if !option.Active || option.Municipality != account.Profile.Municipality {
		return uuid.Nil, problem.InvalidField("optionId", problem.Invalid,
			"optionId must be an active reward option of municipality %s", account.Profile.Municipality)
	}

	exchangeID, points := postgres.NewID(), request.Units*option.PointsPerUnit
	if _, err := account.Append(ctx, ledger.Entry{Kind: ledger.KindExchange, Amount: -points, RefID: &exchangeID}); err != nil {
		return uuid.Nil, err
	}
	err = tx.CreateExchange(ctx, db.CreateExchangeParams{
		ID: exchangeID, ProfileID: request.ProfileID, Municipality: option.Municipality, OptionID: option.ID,
		FiscalYear: calendar.FiscalYear(now), Units: request.Units, Points: points, Now: now,
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("create exchange: %w", err)
	}
	return exchangeID, nil
}
