package checkup_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/problem"
)

func TestConfirmationAwardsFiftyAndTenPoints(t *testing.T) {
	s := newScenario(t)
	s.createPending(ledger.KindCheckup)

	assert.Equal(t, 2, s.confirm(s.createPending(ledger.KindBodyComposition)))
	assert.Equal(t, 60, s.GetBalance(s.resident.ID))
}

func TestPointsBelongToTheFiscalYearOfConfirmation(t *testing.T) {
	s := newScenario(t)
	checkupIDs := s.createPending(ledger.KindCheckup)
	s.SetTime("2027-04-01T00:00:00+09:00")
	s.confirm(checkupIDs)
	assert.Equal(t, 50, s.GetBalance(s.resident.ID))
}

func TestVoidedCheckupCannotBeConfirmed(t *testing.T) {
	s := newScenario(t)
	checkupIDs := s.createPending(ledger.KindCheckup)
	s.void(checkupIDs)

	assert.Zero(t, s.confirm(checkupIDs))
	assert.Zero(t, s.GetBalance(s.resident.ID))
}

func TestSuspendedResidentsCheckupStaysPending(t *testing.T) {
	s := newScenario(t)
	checkupIDs := s.createPending(ledger.KindCheckup)
	s.Exec("UPDATE profiles SET suspended_at = created_at")

	assert.Zero(t, s.confirm(checkupIDs))
	assert.Len(t, s.listPending(), 1)
}

func TestBatchWithAnotherMunicipalitysCheckupConfirmsNothing(t *testing.T) {
	s := newScenario(t)
	checkupIDs := s.createPending(ledger.KindCheckup)
	s.operator, s.resident = s.CreateActor(audit.Operator, "B"), s.RegisterResident("B").Profile
	checkupIDs = append(checkupIDs, s.createPending(ledger.KindCheckup)...)

	_, err := s.Checkup.Confirm(t.Context(), s.operator, checkupIDs)
	assert.Equal(t, problem.Forbidden, problem.CodeOf(err))
	assert.Len(t, s.listPending(), 1)
}

func TestConfirmAllLeavesLaterEntriesPending(t *testing.T) {
	s := newScenario(t)
	s.createPending(ledger.KindCheckup)
	listedAt := s.Clock.Now()
	s.SetTime("2027-01-15T13:00:00+09:00")
	s.createPending(ledger.KindBodyComposition)

	_, err := s.Checkup.ConfirmAll(t.Context(), s.operator, "A", listedAt)
	require.NoError(t, err)
	assert.Equal(t, 50, s.GetBalance(s.resident.ID))
}

func TestParallelConfirmAndVoidSettleEachCheckupOnce(t *testing.T) {
	s := newScenario(t)
	for range 9 {
		s.createPending(ledger.KindCheckup)
		s.resident = s.RegisterResident("A").Profile
	}
	checkupIDs := s.createPending(ledger.KindCheckup)

	var confirmedCount, voidedCount int
	var group sync.WaitGroup
	group.Go(func() { confirmedCount = s.confirm(checkupIDs) })
	group.Go(func() { voidedCount = s.void(checkupIDs) })
	group.Wait()

	assert.Equal(t, 10, confirmedCount+voidedCount)
	assert.Equal(t, confirmedCount, s.QueryInt("SELECT count(*) FROM point_entries WHERE status = 'confirmed'"))
}
