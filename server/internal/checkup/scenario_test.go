package checkup_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/checkup"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/testkit"
)

// scenario is a resident and an operator of municipality A.
type scenario struct {
	*testkit.Fixture
	t        *testing.T
	resident db.Profile
	operator audit.Actor
}

func newScenario(t *testing.T) *scenario {
	t.Helper()
	t.Parallel()
	fixture := testkit.New(t)
	return &scenario{
		Fixture: fixture, t: t, resident: fixture.RegisterResident("A").Profile, operator: fixture.CreateActor(audit.Operator, "A"),
	}
}

func (s *scenario) create(kind, takenOn string) error {
	_, err := s.Checkup.Create(s.t.Context(), s.operator, s.operator.Municipality, checkup.Input{
		ParticipantNumber: s.resident.ParticipantNumber, Kind: kind, TakenOn: testkit.ParseDate(takenOn),
	})
	return err
}

// createPending creates a checkup and returns the IDs of all pending checkups.
func (s *scenario) createPending(kind string) []uuid.UUID {
	s.t.Helper()
	require.NoError(s.t, s.create(kind, "2027-01-14"))
	var checkupIDs []uuid.UUID
	for _, row := range s.listPending() {
		checkupIDs = append(checkupIDs, row.Checkup.ID)
	}
	return checkupIDs
}

func (s *scenario) listPending() []db.ListCheckupsRow {
	s.t.Helper()
	rows, err := s.Checkup.List(s.t.Context(), s.operator, checkup.Query{Municipality: s.operator.Municipality, Status: ledger.StatusPending, Limit: 100})
	require.NoError(s.t, err)
	return rows
}

func (s *scenario) confirm(checkupIDs []uuid.UUID) int {
	s.t.Helper()
	confirmedCount, err := s.Checkup.Confirm(s.t.Context(), s.operator, checkupIDs)
	require.NoError(s.t, err)
	return confirmedCount
}

func (s *scenario) void(checkupIDs []uuid.UUID) int {
	s.t.Helper()
	voidedCount, err := s.Checkup.Void(s.t.Context(), s.operator, checkupIDs)
	require.NoError(s.t, err)
	return voidedCount
}
