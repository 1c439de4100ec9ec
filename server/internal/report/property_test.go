package report_test

import (
	"errors"
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/report"
)

// simulation runs random operations through the real services.
type simulation struct {
	fixture
	random    *rand.Rand
	residents []db.Profile
}

func (s simulation) runOperation() error {
	ctx := s.t.Context()
	resident := &s.residents[s.random.IntN(len(s.residents))]
	switch choice := s.random.IntN(20); {
	case choice < 5:
		s.uploadSteps([]db.Profile{*resident}, s.random.IntN(7), s.random.IntN(12_000))
		return s.Activity.AwardStepPoints(ctx)
	case choice < 7:
		s.AppendEntry(resident.ID, ledger.Entry{Kind: ledger.KindEvent, Amount: 1 + s.random.IntN(90)})
	case choice < 8:
		s.GrantPoints(resident.ID, -s.GetBalance(resident.ID)/2)
	case choice < 9:
		entryID := s.AppendEntry(resident.ID, ledger.Entry{Kind: ledger.KindCheckup, Amount: 50, Pending: true})
		s.refresh()
		s.Time.Advance(50 * time.Hour)
		return s.WithAccount(resident.ID, func(account ledger.Account) error {
			if s.random.IntN(2) == 0 {
				return account.Void(ctx, entryID)
			}
			return account.Confirm(ctx, entryID)
		})
	case choice < 12:
		s.requestExchange(*resident)
	case choice < 15:
		return s.resolveOldestExchange(resident.Municipality)
	case choice < 17:
		return s.move(resident)
	case choice < 18:
		deleted := *resident
		*resident = s.RegisterResident(deleted.Municipality).Profile
		return s.Account.Delete(ctx, deleted)
	default:
		s.refresh()
	}
	return nil
}

func (s simulation) resolveOldestExchange(municipality string) error {
	ctx := s.t.Context()
	queue, err := s.Exchange.ListQueue(ctx, s.admin, exchange.QueueFilter{Municipality: municipality, Status: exchange.StatusRequested, Limit: 1})
	if err != nil || len(queue) == 0 {
		return err
	}
	if s.random.IntN(2) == 0 {
		return s.Exchange.Fulfil(ctx, s.admin, queue[0].Exchange.ID, []exchange.Code{{Value: uuid.NewString()}})
	}
	return s.Exchange.Reject(ctx, s.admin, queue[0].Exchange.ID, exchange.Rejection{Reason: "No stock", AcceptsExpiredRefund: true})
}

func (s simulation) move(resident *db.Profile) (err error) {
	districtID := map[string]string{"A": "b-north", "B": "a-east"}[resident.Municipality]
	if err := s.Participant.Move(s.t.Context(), s.admin, resident.ID, districtID); err != nil && !errors.Is(err, ledger.ErrUnsettledPoints) {
		return err
	}
	*resident, err = s.Database.GetProfile(s.t.Context(), resident.ID)
	return err
}

func (s simulation) assertTotalsEqualLedger(municipality string, fiscalYear int) report.PointFigures {
	sum := func(condition string) int64 {
		return int64(s.QueryInt(`SELECT coalesce(sum(amount), 0) FROM point_entries
			WHERE status = 'confirmed' AND municipality = $1 AND fiscal_year = $2 AND `+condition, municipality, fiscalYear))
	}
	result := s.refreshAndGet(municipality, fmt.Sprint(fiscalYear))
	points := result.Points.Total
	assert.Equal(s.t, sum("kind NOT IN ('exchange', 'forfeiture')"), points.Issued)
	assert.Equal(s.t, -sum("kind = 'exchange' AND amount < 0"), points.Spent)
	assert.Equal(s.t, sum("kind = 'exchange' AND amount > 0"), points.Refunded)
	assert.Equal(s.t, -sum("kind = 'forfeiture'"), points.Voided)
	assert.Zero(s.t, result.Rewards[0].Codes.GetDiscrepancy())
	return points
}

func TestTotalsEqualTheLedgerOnRandomData(t *testing.T) {
	for seed := range uint64(3) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			f := newFixture(t)
			f.SetTime("2027-02-20T12:00:00+09:00")
			s := simulation{fixture: f, random: rand.New(rand.NewPCG(seed, 1)), residents: f.addResidents(10)}
			for range 250 {
				require.NoError(t, s.runOperation())
				s.Time.Advance(time.Duration(s.random.IntN(12*60)) * time.Minute)
			}
			require.Equal(t, 2027, calendar.FiscalYear(s.Clock.Now()))

			expired := s.assertTotalsEqualLedger("A", 2026).GetNet() + s.assertTotalsEqualLedger("B", 2026).GetNet()
			assert.EqualValues(t, s.QueryInt("SELECT sum(amount) FROM point_entries WHERE status = 'confirmed' AND fiscal_year = 2026"), expired)
			balances := map[string]int{}
			for _, resident := range s.residents {
				balances[resident.Municipality] += s.GetBalance(resident.ID)
			}
			for _, municipality := range []string{"A", "B"} {
				assert.EqualValues(t, balances[municipality], s.assertTotalsEqualLedger(municipality, 2027).GetNet(), "unspent points of %s", municipality)
			}
		})
	}
}
