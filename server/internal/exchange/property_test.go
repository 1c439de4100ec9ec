package exchange_test

import (
	"context"
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sanpoint.app/server/internal/activity"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/participant"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// ledgerInvariants maps each invariant to a query for the rows that violate it.
var ledgerInvariants = map[string]string{
	"no fiscal year's balance is negative": `
		SELECT FROM point_entries WHERE status = 'confirmed' GROUP BY profile_id, fiscal_year HAVING sum(amount) < 0`,
	"an exchange has one deduction, and one refund only when rejected, in its own fiscal year": `
		SELECT FROM exchanges WHERE ARRAY(
			SELECT amount FROM point_entries WHERE ref_id = exchanges.id AND fiscal_year = exchanges.fiscal_year ORDER BY amount
		) <> CASE status WHEN 'rejected' THEN ARRAY[-points, points] ELSE ARRAY[-points] END`,
	"every exchange entry has an exchange of its fiscal year": `
		SELECT FROM point_entries WHERE kind = 'exchange' AND (ref_id, fiscal_year) NOT IN (SELECT id, fiscal_year FROM exchanges)`,
	"only a fulfilled exchange has codes, one per unit": `
		SELECT FROM exchanges
		WHERE (SELECT count(*) FROM gift_codes WHERE exchange_id = exchanges.id) <> CASE status WHEN 'fulfilled' THEN units ELSE 0 END`,
	"an idempotency key made at most one exchange": `
		SELECT FROM exchanges WHERE to_jsonb(id) NOT IN (SELECT result FROM idempotency_keys)`,
	"a day's step entries add up to its awarded points": `
		SELECT FROM daily_activity AS day WHERE awarded_points > earned_points OR awarded_points <> (
			SELECT coalesce(sum(amount), 0) FROM point_entries WHERE kind = 'steps' AND profile_id = day.profile_id AND occurred_on = day.date)`,
}

var expectedRefusals = []problem.Code{problem.NotEnoughPoints, exchange.ErrAlreadyResolved.Code, exchange.ErrOutOfStock.Code}

func TestRandomConcurrentOperationsKeepLedgerInvariants(t *testing.T) {
	t.Parallel()
	const workerCount, operationCount = 6, 80
	for seed := range uint64(3) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			f := setUp(t, 0)
			f.importCodes(100)
			residents := []db.Profile{f.RegisterResident("A").Profile, f.RegisterResident("A").Profile, f.RegisterResident("A").Profile}

			results := runConcurrently(t, workerCount, func(workerIndex int) error {
				random := rand.New(rand.NewPCG(seed, uint64(workerIndex)))
				for range operationCount {
					err := f.runRandomOperation(t.Context(), random, residents[random.IntN(len(residents))])
					if err != nil && !slices.Contains(expectedRefusals, problem.CodeOf(err)) {
						return err
					}
				}
				return nil
			})

			assert.Equal(t, map[problem.Code]int{"": workerCount}, results)
			for invariant, query := range ledgerInvariants {
				assert.Zero(t, f.QueryInt("SELECT count(*) FROM ("+query+") AS violations"), invariant)
			}
			assert.Equal(t, 2, f.QueryInt("SELECT count(DISTINCT status) FROM exchanges WHERE status <> 'requested'"), "the run must fulfil and reject")
			assert.Greater(t, f.QueryInt("SELECT count(DISTINCT fiscal_year) FROM exchanges"), 1, "the run must cross a fiscal year")
		})
	}
}

func (f fixture) runRandomOperation(ctx context.Context, random *rand.Rand, resident db.Profile) error {
	switch draw := random.IntN(100); {
	case draw < 25:
		correction := participant.Correction{Amount: 100*random.IntN(15) - 350, Reason: "Test", IdempotencyKey: uuid.New()}
		return f.Participant.Correct(ctx, f.manager, resident.ID, correction)
	case draw < 40:
		date := calendar.Date(f.Clock.Now()).AddDate(0, 0, -random.IntN(4))
		if _, err := f.Activity.Upload(ctx, resident, []activity.StepCount{{Date: date, Steps: random.IntN(14_000), Source: "health"}}); err != nil {
			return err
		}
		return f.Activity.AwardStepPoints(ctx)
	case draw < 70:
		// Few distinct keys, so that workers replay each other's requests.
		keyIndex := byte(random.IntN(60))
		_, err := f.Exchange.Create(ctx, exchange.Request{ProfileID: resident.ID, OptionID: optionID, Units: 1 + int(keyIndex%2), IdempotencyKey: uuid.UUID{keyIndex}})
		return err
	case draw < 98:
		return f.resolveOldest(ctx, draw%2 == 0)
	default:
		f.Time.Set(time.Date(calendar.FiscalYear(f.Clock.Now())+1, time.April, 1, 0, 0, 0, 0, f.Clock.Location()))
		return nil
	}
}

func (f fixture) resolveOldest(ctx context.Context, shouldFulfil bool) error {
	waiting, err := f.Exchange.ListQueue(ctx, f.manager, exchange.QueueFilter{Status: exchange.StatusRequested, Limit: 1})
	if len(waiting) == 0 {
		return err
	}
	if shouldFulfil {
		return f.fulfil(waiting[0].Exchange.ID)
	}
	return f.Exchange.Reject(ctx, f.manager, waiting[0].Exchange.ID, exchange.Rejection{Reason: "Test", AcceptsExpiredRefund: true})
}
