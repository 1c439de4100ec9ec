package checkup_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/checkup"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/profile"
	"sanpoint.app/server/internal/testkit"
)

func TestPendingCheckupAddsNothingToTheBalance(t *testing.T) {
	s := newScenario(t)
	s.createPending(ledger.KindCheckup)

	assert.Equal(t, 50, s.QueryInt("SELECT amount FROM point_entries WHERE status = 'pending'"))
	assert.Zero(t, s.GetBalance(s.resident.ID))
}

func TestSameParticipantKindAndDateIsADuplicate(t *testing.T) {
	s := newScenario(t)
	require.NoError(t, s.create(ledger.KindCheckup, "2027-01-14"))

	assert.Equal(t, checkup.Duplicate, testkit.RequireFieldError(t, s.create(ledger.KindCheckup, "2027-01-14")).Code)
	assert.NoError(t, s.create(ledger.KindCheckup, "2027-01-13"))
	assert.NoError(t, s.create(ledger.KindBodyComposition, "2027-01-14"))
}

func TestVoidedCheckupCanBeEnteredAgain(t *testing.T) {
	s := newScenario(t)
	s.void(s.createPending(ledger.KindCheckup))
	assert.Len(t, s.createPending(ledger.KindCheckup), 1)
}

func TestParallelDuplicatesCreateOneEntry(t *testing.T) {
	s := newScenario(t)
	var group sync.WaitGroup
	for range 20 {
		group.Go(func() {
			if err := s.create(ledger.KindCheckup, "2027-01-14"); err != nil {
				assert.Equal(t, problem.InvalidInput, problem.CodeOf(err))
			}
		})
	}
	group.Wait()
	assert.Equal(t, 1, s.QueryInt("SELECT count(*) FROM point_entries"))
}

func TestDateMustBeBetweenThePreviousFiscalYearAndToday(t *testing.T) {
	s := newScenario(t)
	assert.Equal(t, problem.InFuture, testkit.RequireFieldError(t, s.create(ledger.KindCheckup, "2027-01-16")).Code)
	assert.NoError(t, s.create(ledger.KindCheckup, "2027-01-15"))
	assert.NoError(t, s.create(ledger.KindCheckup, "2025-04-01"))
	assert.Equal(t, checkup.DateTooOld, testkit.RequireFieldError(t, s.create(ledger.KindCheckup, "2025-03-31")).Code)
}

func TestOtherLedgerKindIsRefused(t *testing.T) {
	s := newScenario(t)
	assert.Equal(t, "kind", testkit.RequireFieldError(t, s.create(ledger.KindCorrection, "2027-01-14")).Field)
}

func TestResidentOfOtherMunicipalityIsRefused(t *testing.T) {
	s := newScenario(t)
	s.resident = s.RegisterResident("B").Profile
	assert.Equal(t, profile.OtherMunicipalityParticipant, testkit.RequireFieldError(t, s.create(ledger.KindCheckup, "2027-01-14")).Code)
}

func TestPendingSummaryCountsOneMunicipality(t *testing.T) {
	s := newScenario(t)
	s.createPending(ledger.KindCheckup)
	for municipality, expectedCount := range map[string]int{"A": 1, "B": 0} {
		summary, err := s.Checkup.GetPendingSummary(t.Context(), municipality)
		require.NoError(t, err)
		assert.Equal(t, expectedCount, summary.Count, municipality)
	}
}
