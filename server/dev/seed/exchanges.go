package seed

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/participant"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/typedcode"
)

const (
	exchangeCount   = 60
	waitingCount    = 12
	exchangeSpacing = 5 * time.Hour
	// minLoginBalance lets each test login try an exchange.
	minLoginBalance = 520
)

func (d *demo) loadExchanges(ctx context.Context) error {
	d.clock.Set(d.now.Add(-(exchangeCount + 1) * exchangeSpacing))
	// Municipality A ends with a low stock.
	if err := d.importGiftCodes(ctx, "A", "a-cashless", 40); err != nil {
		return err
	}
	if err := d.importGiftCodes(ctx, "B", "b-choice", 120); err != nil {
		return err
	}
	for index, resident := range d.residents[:exchangeCount] {
		d.clock.Set(d.now.Add(-time.Duration(exchangeCount-index) * exchangeSpacing))
		if err := d.loadExchange(ctx, index, resident); err != nil {
			return err
		}
	}
	d.clock.Set(d.now)
	for _, resident := range d.residents[:len(LoginNicknames)] {
		if err := d.raiseBalance(ctx, resident, minLoginBalance); err != nil {
			return err
		}
	}
	return nil
}

func (d *demo) importGiftCodes(ctx context.Context, municipality, optionID string, codeCount int) error {
	lines := []string{"code"}
	for range codeCount {
		lines = append(lines, strings.Join([]string{typedcode.Generate(4), typedcode.Generate(4), typedcode.Generate(4), typedcode.Generate(4)}, "-"))
	}
	actor := GetStaffActor(audit.Operator, municipality)
	_, token, err := d.services.Exchange.PreviewImport(ctx, actor, exchange.Upload{
		OptionID: optionID, BatchName: d.now.Format("Order 2006-01"), ExpiresOn: new(calendar.FiscalYearEnd(calendar.FiscalYear(d.now) + 1)),
		File: strings.NewReader(strings.Join(lines, "\n")),
	})
	if err != nil {
		return err
	}
	_, err = d.services.Exchange.Import(ctx, actor, token)
	return err
}

func (d *demo) loadExchange(ctx context.Context, index int, resident db.Profile) error {
	options, err := d.services.Exchange.ListOptions(ctx, resident.Municipality)
	if err != nil {
		return err
	}
	option := options[index/2%len(options)]
	if err := d.raiseBalance(ctx, resident, option.PointsPerUnit); err != nil {
		return err
	}
	// loadActivity uploads two weeks at a time, which the review page would report for everyone.
	if index%7 != 6 {
		if _, err := d.services.Database.Pool.Exec(ctx, "UPDATE daily_activity SET updated_at = date WHERE profile_id = $1", resident.ID); err != nil {
			return err
		}
	}
	created, err := d.services.Exchange.Create(ctx, exchange.Request{ProfileID: resident.ID, OptionID: option.ID, Units: 1, IdempotencyKey: uuid.New()})
	if err != nil || index >= exchangeCount-waitingCount {
		return err
	}

	d.clock.Set(created.Exchange.CreatedAt.Add(exchangeSpacing / 2))
	actor := GetStaffActor(audit.Operator, resident.Municipality)
	switch {
	case index%15 == 14:
		rejection := exchange.Rejection{Reason: "You asked us by phone to cancel this request.", AcceptsExpiredRefund: true}
		return d.services.Exchange.Reject(ctx, actor, created.Exchange.ID, rejection)
	case option.Kind == "voucher":
		return d.services.Exchange.Fulfil(ctx, actor, created.Exchange.ID, []exchange.Code{{Value: fmt.Sprintf("V-%06d", 1000+index)}})
	default:
		return d.services.Exchange.Fulfil(ctx, actor, created.Exchange.ID, nil)
	}
}

// raiseBalance makes the demo the same early in a fiscal year, when nobody has walked enough yet.
func (d *demo) raiseBalance(ctx context.Context, resident db.Profile, minBalance int) error {
	summary, err := d.services.Ledger.GetSummary(ctx, resident.ID)
	if err != nil || summary.Balance >= minBalance {
		return err
	}
	return d.services.Participant.Correct(ctx, GetStaffActor(audit.Manager, resident.Municipality), resident.ID, participant.Correction{
		Amount: minBalance - summary.Balance, Reason: "Points from the paper stamp card", IdempotencyKey: uuid.New(),
	})
}
