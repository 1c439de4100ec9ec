package ledger

import (
	"context"
	"fmt"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// ErrUnsettledPoints is the refusal of RecordMove.
var ErrUnsettledPoints = problem.New("unsettled_points", "resident has a pending entry or an open exchange")

// RecordMove carries the current balance into the accounts of toMunicipality.
// It refuses while an entry is pending or an exchange is open, because settling
// either would credit the old municipality's accounts after the move.
func (a Account) RecordMove(ctx context.Context, toMunicipality string) error {
	hasUnsettledPoints, err := a.tx.HasUnsettledPoints(ctx, a.Profile.ID)
	if err != nil {
		return fmt.Errorf("check unsettled points: %w", err)
	}
	if hasUnsettledPoints {
		return ErrUnsettledPoints
	}
	balance, err := a.GetBalance(ctx, calendar.FiscalYear(a.now))
	if err != nil {
		return err
	}
	err = a.tx.CreateMunicipalityMove(ctx, db.CreateMunicipalityMoveParams{
		ID: postgres.NewID(), ProfileID: a.Profile.ID, MovedOn: calendar.Date(a.now), Points: balance,
		FromMunicipality: a.Profile.Municipality, FromDistrictID: a.Profile.DistrictID, ToMunicipality: toMunicipality,
	})
	if err != nil {
		return fmt.Errorf("create move to municipality %s: %w", toMunicipality, err)
	}
	return nil
}
