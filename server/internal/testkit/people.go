package testkit

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/account"
	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/profile"
)

// BirthYear is the birth year of every resident from RegisterResident.
const BirthYear = 1958

// RegisterResident registers a 170 cm tall resident of municipality "A" or "B".
func (f *Fixture) RegisterResident(municipality string) account.Session {
	f.t.Helper()
	districtID := map[string]string{"A": "a-central", "B": "b-harbor"}[municipality]
	session, err := f.Account.Register(f.t.Context(), account.Registration{
		Fields:         profile.Fields{Nickname: "Walker", BirthYear: BirthYear, Gender: "female", DistrictID: districtID, HeightCm: 170},
		Municipality:   municipality,
		TermsVersion:   1,
		IdempotencyKey: uuid.New(),
		ClientAddress:  uuid.NewString(),
	})
	require.NoError(f.t, err)
	return session
}

// CreateActor stores a staff member without a password. municipality is "" for an admin.
func (f *Fixture) CreateActor(role audit.Role, municipality string) audit.Actor {
	f.t.Helper()
	actor := audit.Actor{StaffID: uuid.New(), Role: role, Municipality: municipality}
	f.Exec(`INSERT INTO staff (id, email, name, role, municipality, created_at) VALUES ($1, $2, $3, $3, nullif($4, ''), $5)`,
		actor.StaffID, actor.StaffID.String()+"@staff.example", string(role), municipality, f.Clock.Now())
	return actor
}

// WithAccount calls run with the resident's locked ledger account, in one transaction.
func (f *Fixture) WithAccount(profileID uuid.UUID, run func(ledger.Account) error) error {
	return f.Database.InTx(f.t.Context(), func(tx postgres.Tx) error {
		locked, err := ledger.Lock(f.t.Context(), tx, profileID, f.Clock.Now())
		if err != nil {
			return err
		}
		return run(locked)
	})
}

// AppendEntry writes entry to the resident's ledger and returns its ID.
func (f *Fixture) AppendEntry(profileID uuid.UUID, entry ledger.Entry) (entryID uuid.UUID) {
	f.t.Helper()
	require.NoError(f.t, f.WithAccount(profileID, func(locked ledger.Account) (err error) {
		entryID, err = locked.Append(f.t.Context(), entry)
		return err
	}))
	return entryID
}

// GrantPoints adds confirmed points to the resident's current balance.
func (f *Fixture) GrantPoints(profileID uuid.UUID, amount int) {
	f.t.Helper()
	f.AppendEntry(profileID, ledger.Entry{Kind: ledger.KindCorrection, Amount: amount})
}

// GetBalance returns the resident's current balance.
func (f *Fixture) GetBalance(profileID uuid.UUID) int {
	f.t.Helper()
	summary, err := f.Ledger.GetSummary(f.t.Context(), profileID)
	require.NoError(f.t, err)
	return summary.Balance
}
