package seed

import (
	"context"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/checkup"
	"sanpoint.app/server/internal/ledger"
)

func (d *demo) loadCheckups(ctx context.Context) error {
	sessions := []struct {
		daysAgo, residentCount int
		kind                   string
		isConfirmed            bool
	}{
		{40, 40, ledger.KindCheckup, true},
		{9, 24, ledger.KindBodyComposition, true},
		{1, 10, ledger.KindCheckup, false},
	}
	for _, session := range sessions {
		d.clock.Set(d.now.AddDate(0, 0, -session.daysAgo))
		for _, resident := range d.residents[:session.residentCount] {
			_, err := d.services.Checkup.Create(ctx, GetStaffActor(audit.Operator, resident.Municipality), resident.Municipality, checkup.Input{
				ParticipantNumber: resident.ParticipantNumber, Kind: session.kind, TakenOn: calendar.Date(d.services.Clock.Now()),
			})
			if err != nil {
				return err
			}
		}
		if !session.isConfirmed {
			continue
		}
		for _, municipality := range []string{"A", "B"} {
			if _, err := d.services.Checkup.ConfirmAll(ctx, GetStaffActor(audit.Operator, municipality), municipality, d.now); err != nil {
				return err
			}
		}
	}
	return nil
}
