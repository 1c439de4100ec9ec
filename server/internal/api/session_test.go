package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/config"
	"sanpoint.app/server/internal/secret"
	"sanpoint.app/server/internal/testkit"
)

func setUpProfileRequest(t *testing.T) (*testkit.Fixture, testkit.Request) {
	t.Parallel()
	fixture := testkit.New(t)
	return fixture, testkit.Request{Method: "GET", Path: "/profile", Token: fixture.RegisterResident("A").Token}
}

func TestWrongSigningKeyDoesNotReportRevocation(t *testing.T) {
	fixture, request := setUpProfileRequest(t)
	replica := fixture.NewReplica(func(settings *config.Config) { settings.SessionKeys = []secret.Key{{9}} })
	assert.Equal(t, oapi.ProblemCodeSessionInvalid, replica.Send(request).RequireProblem(401).Code)
}

func TestWrongDatabaseDoesNotReportRevocation(t *testing.T) {
	_, request := setUpProfileRequest(t)
	assert.Equal(t, oapi.ProblemCodeSessionInvalid, testkit.New(t).Send(request).RequireProblem(401).Code)
}

func TestDatabaseOutageIsServiceUnavailable(t *testing.T) {
	fixture, request := setUpProfileRequest(t)
	replica := fixture.NewReplica(func(settings *config.Config) { settings.DatabaseURL = "postgres:///none?host=" + t.TempDir() })
	assert.Equal(t, oapi.ProblemCodeUnavailable, replica.Send(request).RequireProblem(503).Code)
}

func TestRevokedSessionIsReported(t *testing.T) {
	fixture, request := setUpProfileRequest(t)
	fixture.Exec("INSERT INTO revoked_sessions (id, revoked_at) SELECT auth_uid, now() FROM profiles")
	fixture.Exec("UPDATE profiles SET auth_uid = gen_random_uuid()")
	assert.Equal(t, oapi.ProblemCodeSessionRevoked, fixture.Send(request).RequireProblem(401).Code)
}

func TestTokenOfOlderKeyIsReissued(t *testing.T) {
	fixture, request := setUpProfileRequest(t)
	rotating := fixture.NewReplica(func(settings *config.Config) { settings.SessionKeys = []secret.Key{{9}, settings.SessionKeys[0]} })
	rotated := fixture.NewReplica(func(settings *config.Config) { settings.SessionKeys = []secret.Key{{9}} })

	request.Token = rotating.Send(request).Header().Get("X-Session-Token")
	assert.Equal(t, 200, rotated.Send(request).Code)
}

func TestResponseCarriesServerTimeWithProgramOffset(t *testing.T) {
	fixture, request := setUpProfileRequest(t)
	assert.Regexp(t, `^2027-01-15T12:0\d:\d\d\+09:00$`, fixture.Send(request).Header().Get("X-Server-Time"))
}
