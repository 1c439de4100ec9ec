package app_test

import (
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/account"
	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/config"
	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/testkit"
)

const issuedCode = "0012-AB34-CD56"

// restoreBackup runs the commands of docs/operation/backup-and-restore.md and returns a server on the copy.
func restoreBackup(t *testing.T, original *testkit.Fixture) *testkit.Fixture {
	restored := original.NewReplica(func(settings *config.Config) { settings.DatabaseURL = testkit.NewDatabaseURL(t) })
	restored.Exec("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
	dumpPath := filepath.Join(t.TempDir(), "sanpoint.dump")
	for _, command := range [][]string{
		{"pg_dump", "--format=custom", "--file", dumpPath, original.Config.DatabaseURL},
		{"pg_restore", "--no-owner", "--no-privileges", "--single-transaction", "--dbname", restored.Config.DatabaseURL, dumpPath},
	} {
		output, err := exec.CommandContext(t.Context(), command[0], command[1:]...).CombinedOutput()
		require.NoError(t, err, string(output))
	}
	require.NoError(t, restored.Database.CheckSchema(t.Context()))
	return restored
}

// requestExchange registers a resident who spends 500 of 520 points.
func requestExchange(t *testing.T, fixture *testkit.Fixture) (account.Session, uuid.UUID) {
	session := fixture.RegisterResident("A")
	fixture.GrantPoints(session.Profile.ID, 520)
	options, err := fixture.Exchange.ListOptions(t.Context(), "A")
	require.NoError(t, err)
	created, err := fixture.Exchange.Create(t.Context(), exchange.Request{
		ProfileID: session.Profile.ID, OptionID: options[0].ID, Units: 1, IdempotencyKey: uuid.New(),
	})
	require.NoError(t, err)
	return session, created.Exchange.ID
}

func fulfilWithIssuedCode(t *testing.T, fixture *testkit.Fixture, exchangeID uuid.UUID) error {
	return fixture.Exchange.Fulfil(t.Context(), fixture.CreateActor(audit.Operator, "A"), exchangeID, []exchange.Code{{Value: issuedCode}})
}

func TestRestoredBackupServesSameBalanceAndGiftCode(t *testing.T) {
	t.Parallel()
	original := testkit.New(t)
	session, exchangeID := requestExchange(t, original)
	require.NoError(t, fulfilWithIssuedCode(t, original, exchangeID))

	restored := restoreBackup(t, original)

	points := testkit.Request{Method: "GET", Path: "/points", Token: session.Token}
	assert.Equal(t, 20, testkit.Decode[oapi.PointsSummary](restored.Send(points), 200).Balance)
	detail := testkit.Request{Method: "GET", Path: "/exchanges/" + exchangeID.String(), Token: session.Token}
	assert.Contains(t, restored.Send(detail).Body.String(), issuedCode)
	assert.JSONEq(t, original.Send(detail).Body.String(), restored.Send(detail).Body.String())
}

func TestRestoredBackupRefusesIssuedGiftCode(t *testing.T) {
	t.Parallel()
	original := testkit.New(t)
	_, firstExchangeID := requestExchange(t, original)
	require.NoError(t, fulfilWithIssuedCode(t, original, firstExchangeID))
	_, secondExchangeID := requestExchange(t, original)

	err := fulfilWithIssuedCode(t, restoreBackup(t, original), secondExchangeID)

	assert.Equal(t, exchange.CodeKnown, testkit.RequireFieldError(t, err).Code)
}

func TestAccountNewerThanBackupIsNotReportedAsRevoked(t *testing.T) {
	t.Parallel()
	original := testkit.New(t)
	restored := restoreBackup(t, original)
	request := testkit.Request{Method: "GET", Path: "/points", Token: original.RegisterResident("A").Token}
	assert.Equal(t, oapi.ProblemCodeSessionInvalid, restored.Send(request).RequireProblem(401).Code)
}

func TestStepResendRequestReachesEveryResident(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)

	require.NoError(t, fixture.Activity.RequestResend(t.Context()))

	for _, municipality := range []string{"A", "B"} {
		request := testkit.Request{Method: "GET", Path: "/profile", Token: fixture.RegisterResident(municipality).Token}
		assert.NotNil(t, testkit.Decode[oapi.Profile](fixture.Send(request), 200).StepResendRequestedAt, municipality)
	}
}
