package app_test

import (
	"context"
	"math/rand/v2"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/account"
	"sanpoint.app/server/internal/activity"
	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/checkup"
	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/participant"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/report"
	"sanpoint.app/server/internal/testkit"
)

// residentSlot holds a resident, and their replacement once the account is deleted.
type residentSlot = atomic.Pointer[db.Profile]

type operation func(ctx context.Context, slot *residentSlot) error

// listOperations returns one operation of each feature that writes points or locks a profile.
func listOperations(f *testkit.Fixture) []operation {
	admin, eventID := f.CreateActor(audit.Admin, ""), f.CreateEvent("A", f.NewEventFields()).ID
	getDate := func(daysAgo int) time.Time { return calendar.Date(f.Clock.Now()).AddDate(0, 0, -daysAgo) }
	listWaiting := func(ctx context.Context) ([]exchange.QueueRow, error) {
		return f.Exchange.ListQueue(ctx, admin, exchange.QueueFilter{Status: exchange.StatusRequested, Limit: 3})
	}
	return []operation{
		func(ctx context.Context, _ *residentSlot) error { return f.Activity.AwardStepPoints(ctx) },
		func(ctx context.Context, _ *residentSlot) error { return f.Ranking.Rebuild(ctx) },
		func(ctx context.Context, _ *residentSlot) error { return f.Report.Refresh(ctx) },
		func(ctx context.Context, slot *residentSlot) error {
			day := activity.StepCount{Date: getDate(rand.IntN(7)), Steps: rand.IntN(12_000), Source: "health"}
			_, err := f.Activity.Upload(ctx, *slot.Load(), []activity.StepCount{day})
			return err
		},
		func(ctx context.Context, slot *residentSlot) error {
			return f.Participant.Correct(ctx, admin, slot.Load().ID, participant.Correction{Amount: 700, Reason: "Survey", IdempotencyKey: uuid.New()})
		},
		func(ctx context.Context, slot *residentSlot) error {
			optionID := []string{"a-cashless", "b-choice"}[rand.IntN(2)]
			_, err := f.Exchange.Create(ctx, exchange.Request{ProfileID: slot.Load().ID, OptionID: optionID, Units: 1, IdempotencyKey: uuid.New()})
			return err
		},
		func(ctx context.Context, _ *residentSlot) error {
			waiting, err := listWaiting(ctx)
			if err != nil {
				return err
			}
			codes := map[uuid.UUID][]exchange.Code{}
			for _, row := range waiting {
				codes[row.Exchange.ID] = []exchange.Code{{Value: uuid.NewString()}}
			}
			return f.Exchange.FulfilAll(ctx, admin, codes)
		},
		func(ctx context.Context, _ *residentSlot) error {
			waiting, err := listWaiting(ctx)
			if err != nil || len(waiting) == 0 {
				return err
			}
			return f.Exchange.Reject(ctx, admin, waiting[0].Exchange.ID, exchange.Rejection{Reason: "No stock"})
		},
		func(ctx context.Context, slot *residentSlot) error {
			input := checkup.Input{ParticipantNumber: slot.Load().ParticipantNumber, Kind: ledger.KindCheckup, TakenOn: getDate(rand.IntN(99))}
			_, err := f.Checkup.Create(ctx, admin, "A", input)
			return err
		},
		func(ctx context.Context, _ *residentSlot) error {
			_, err := f.Checkup.ConfirmAll(ctx, admin, "A", f.Clock.Now())
			return err
		},
		func(ctx context.Context, slot *residentSlot) error {
			_, err := f.Event.CheckInAtDesk(ctx, admin, eventID, slot.Load().ParticipantNumber)
			return err
		},
		func(ctx context.Context, slot *residentSlot) error {
			return f.Participant.Move(ctx, admin, slot.Load().ID, []string{"a-east", "b-north"}[rand.IntN(2)])
		},
		func(ctx context.Context, slot *residentSlot) error {
			resident := slot.Load()
			issued, err := f.Account.IssueTransferCode(ctx, *resident)
			if err != nil {
				return err
			}
			session, err := f.Account.Redeem(ctx, account.Redemption{Code: issued.Code, BirthYear: testkit.BirthYear, IdempotencyKey: uuid.New()})
			if err == nil {
				slot.CompareAndSwap(resident, &session.Profile)
			}
			return err
		},
		func(ctx context.Context, slot *residentSlot) error {
			if rand.IntN(3) > 0 {
				return nil // Most accounts should live long enough to earn and spend.
			}
			err := f.Account.Delete(ctx, *slot.Load())
			if err == nil {
				slot.Store(new(f.RegisterResident("A").Profile))
			}
			return err
		},
	}
}

// A deadlock or a broken reference is an error without a problem code.
func TestFeaturesRunningAtOnceKeepTheAccountsBalanced(t *testing.T) {
	t.Parallel()
	f := testkit.New(t)
	operations, slots := listOperations(f), make([]residentSlot, 4)
	for index := range slots {
		slots[index].Store(new(f.RegisterResident("A").Profile))
	}

	var workers sync.WaitGroup
	for range 8 {
		workers.Go(func() {
			for range 150 {
				err := operations[rand.IntN(len(operations))](t.Context(), &slots[rand.IntN(len(slots))])
				if problem.CodeOf(err) == "" {
					assert.NoError(t, err)
				}
			}
		})
	}
	workers.Wait()

	require.Positive(t, f.QueryInt("SELECT count(*) FROM exchanges WHERE status = 'fulfilled'"))
	require.NoError(t, f.Report.Refresh(t.Context()))
	for _, municipality := range []string{"A", "B"} {
		figures, err := f.Report.Get(t.Context(), audit.Actor{Role: audit.Admin}, municipality, report.NewFiscalYear(2026))
		require.NoError(t, err)
		balanceTotal := f.QueryInt(`SELECT coalesce(sum(amount), 0) FROM point_entries JOIN profiles ON profiles.id = profile_id
			WHERE status = 'confirmed' AND profiles.municipality = $1`, municipality)
		assert.EqualValues(t, balanceTotal, figures.Points.Total.GetNet(), municipality)
		assert.Zero(t, figures.Rewards[0].Codes.GetDiscrepancy(), municipality)
	}
}
