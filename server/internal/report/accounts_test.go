package report_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/csvimport"
	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/report"
)

const firstOfApril = "2027-04-01T00:00:01+09:00"

func TestDeletionLeavesAPastYearUnchanged(t *testing.T) {
	f := newFixture(t)
	resident := f.addResidents(1)[0]
	f.GrantPoints(resident.ID, 120)
	require.NoError(t, f.Exchange.Fulfil(t.Context(), f.admin, f.requestExchange(resident), []exchange.Code{{Value: "GIFT-1"}}))
	f.requestExchange(resident)
	f.SetTime(firstOfApril)
	before := f.refreshAndGet("A", "2026")

	require.NoError(t, f.Account.Delete(t.Context(), resident))
	after := f.refreshAndGet("A", "2026")
	assert.Equal(t, before.Points.ByYearEnd, after.Points.ByYearEnd)
	assert.Equal(t, before.Points.Total, after.Points.Total)
	assert.Equal(t, before.Rewards, after.Rewards)
}

func TestEntriesAfterTheYearEndAreListedSeparately(t *testing.T) {
	f := newFixture(t)
	residents := f.addResidents(1)
	f.SetTime("2027-03-31T23:58:00+09:00")
	exchangeID := f.requestExchange(residents[0])
	f.uploadSteps(residents, 0, 6000)
	f.SetTime(firstOfApril)
	require.NoError(t, f.Activity.AwardStepPoints(t.Context()))
	require.NoError(t, f.Exchange.Reject(t.Context(), f.admin, exchangeID, exchange.Rejection{Reason: "No stock", AcceptsExpiredRefund: true}))

	for _, period := range []string{"2026", "2027-03"} {
		points := f.refreshAndGet("A", period).Points
		assert.Equal(t, report.PointFigures{IssuedByKind: map[string]int64{"correction": 500}, Issued: 500, Spent: 500}, points.ByYearEnd)
		assert.Equal(t, report.PointFigures{IssuedByKind: map[string]int64{"steps": 3}, Issued: 3, Refunded: 500}, points.AfterYearEnd)
	}
}

func TestMoveCarriesUnspentPointsBetweenMunicipalities(t *testing.T) {
	f := newFixture(t)
	resident := f.addResidents(1)[0]
	f.GrantPoints(resident.ID, 120)
	require.NoError(t, f.Participant.Move(t.Context(), f.admin, resident.ID, "b-north"))
	assert.EqualValues(t, 0, f.refreshAndGet("A", "2026").Points.Total.GetNet())
	assert.EqualValues(t, 120, f.refreshAndGet("B", "2026").Points.Total.GetNet())
}

func TestMoveWaitsForAnOpenExchange(t *testing.T) {
	f := newFixture(t)
	resident := f.addResidents(1)[0]
	f.requestExchange(resident)
	assert.ErrorIs(t, f.Participant.Move(t.Context(), f.admin, resident.ID, "b-north"), ledger.ErrUnsettledPoints)
}

func TestCodesAndExchangesCarryOverToTheNextMonth(t *testing.T) {
	f := newFixture(t)
	ctx, resident := t.Context(), f.addResidents(1)[0]
	_, token, err := f.Exchange.PreviewImport(ctx, f.admin, exchange.Upload{
		OptionID: "a-cashless", BatchName: "Winter", File: strings.NewReader("code\nGIFT-1\nGIFT-2\nGIFT-3\n"), Encoding: csvimport.Encoding("utf-8"),
	})
	require.NoError(t, err)
	_, err = f.Exchange.Import(ctx, f.admin, token)
	require.NoError(t, err)
	exchangeID := f.requestExchange(resident)

	f.SetTime("2027-02-01T00:00:01+09:00")
	require.NoError(t, f.Exchange.Fulfil(ctx, f.admin, exchangeID, nil))
	codes, err := f.Exchange.RevealCodes(ctx, f.admin, exchangeID)
	require.NoError(t, err)
	require.NoError(t, f.Exchange.ReplaceCode(ctx, f.admin, exchangeID, codes[0].ID, []exchange.Code{{Value: "TYPED-1"}}))

	reward := f.refreshAndGet("A", "2027-02").Rewards[0]
	assert.Equal(t, report.ExchangeFigures{OpenAtStart: 1, Fulfilled: 1, FulfilledPoints: 500}, reward.Exchanges)
	assert.Equal(t, report.CodeFigures{StockAtStart: 3, Typed: 1, Issued: 2, Replaced: 1, FulfilledUnits: 1}, reward.Codes)
	assert.EqualValues(t, 2, reward.Codes.GetStockAtEnd())
}

func TestStaffCannotReadTheOtherMunicipality(t *testing.T) {
	f := newFixture(t)
	_, err := f.Report.Get(t.Context(), f.CreateActor(audit.Manager, "B"), "A", report.NewFiscalYear(2026))
	assert.Equal(t, problem.Forbidden, problem.CodeOf(err))
}
