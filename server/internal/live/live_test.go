package live_test

import (
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/notify"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/testkit"
)

type fixture struct {
	*testkit.Fixture
	server *testkit.LiveServer
	t      *testing.T
}

func setUp(t *testing.T) fixture {
	t.Parallel()
	base := testkit.New(t)
	return fixture{Fixture: base, server: base.StartLiveServer(), t: t}
}

func (f fixture) publish(message notify.Message) {
	f.t.Helper()
	require.NoError(f.t, f.Database.InTx(f.t.Context(), func(tx postgres.Tx) error { return notify.Publish(f.t.Context(), tx, message) }))
}

// requireNothingPending relies on order: a message sent now arrives after any earlier one.
func (f fixture) requireNothingPending(socket testkit.Socket) {
	f.t.Helper()
	f.publish(notify.Message{Type: notify.ProgramChanged})
	require.Equal(f.t, oapi.LiveMessageTypeProgramChanged, socket.Receive().Type)
}

func TestMessageForProfileReachesOnlyThatResident(t *testing.T) {
	f := setUp(t)
	resident, exchangeID := f.RegisterResident("A"), uuid.New()
	own, other := f.server.Connect(resident.Token), f.server.Connect(f.RegisterResident("A").Token)

	f.publish(notify.Message{Type: notify.ExchangeFulfilled, ProfileID: resident.Profile.ID, ID: exchangeID})

	assert.Equal(t, oapi.LiveMessage{Type: oapi.LiveMessageTypeExchangeFulfilled, ID: &exchangeID}, own.Receive())
	f.requireNothingPending(other)
}

func TestMessageForMunicipalityReachesOnlyItsResidents(t *testing.T) {
	f := setUp(t)
	inA, inB := f.server.Connect(f.RegisterResident("A").Token), f.server.Connect(f.RegisterResident("B").Token)

	f.publish(notify.Message{Type: notify.EventsChanged, Municipality: "A"})

	assert.Equal(t, oapi.LiveMessageTypeEventsChanged, inA.Receive().Type)
	f.requireNothingPending(inB)
}

func TestMessageReachesEveryReplica(t *testing.T) {
	f := setUp(t)
	first, second := f.server.Connect(f.RegisterResident("A").Token), f.StartLiveServer().Connect(f.RegisterResident("B").Token)

	f.publish(notify.Message{Type: notify.NoticePublished})

	assert.Equal(t, oapi.LiveMessageTypeNoticePublished, first.Receive().Type)
	assert.Equal(t, oapi.LiveMessageTypeNoticePublished, second.Receive().Type)
}

func TestRefetchWindowGrowsWithAudience(t *testing.T) {
	f := setUp(t)
	socket := f.server.Connect(f.RegisterResident("A").Token)
	f.server.Connect(f.RegisterResident("B").Token)

	f.publish(notify.Message{Type: notify.NoticePublished, Municipality: "A"})
	f.publish(notify.Message{Type: notify.NoticePublished})

	windowForOne := *socket.Receive().RefetchWindowMs
	assert.Greater(t, *socket.Receive().RefetchWindowMs, windowForOne)
}

func TestSocketFollowsChangeOfMunicipality(t *testing.T) {
	f := setUp(t)
	resident := f.RegisterResident("A")
	socket := f.server.Connect(resident.Token)

	f.Exec("UPDATE profiles SET municipality = 'B', district_id = 'b-harbor'")
	f.publish(notify.Message{Type: notify.ProfileChanged, ProfileID: resident.Profile.ID})
	f.publish(notify.Message{Type: notify.EventsChanged, Municipality: "A"})
	f.publish(notify.Message{Type: notify.NoticePublished, Municipality: "B"})

	assert.Equal(t, oapi.LiveMessageTypeProfileChanged, socket.Receive().Type)
	assert.Equal(t, oapi.LiveMessageTypeNoticePublished, socket.Receive().Type)
}

func TestRevocationClosesOnlyThatSessionsSockets(t *testing.T) {
	f := setUp(t)
	oldSession := f.RegisterResident("A")
	oldPhone := f.server.Connect(oldSession.Token)
	profile := oldSession.Profile
	profile.AuthUid = uuid.New()
	f.Exec("UPDATE profiles SET auth_uid = $1", profile.AuthUid)
	newSession, err := f.Account.IssueSession(profile)
	require.NoError(t, err)
	newPhone := f.server.Connect(newSession.Token)

	f.publish(notify.Message{Type: notify.SessionRevoked, ProfileID: profile.ID, ID: oldSession.Profile.AuthUid})

	assert.Equal(t, oapi.LiveMessage{Type: oapi.LiveMessageTypeSessionRevoked}, oldPhone.Receive())
	oldPhone.RequireClosed()
	f.requireNothingPending(newPhone)
}

func TestSessionRevokedWhileDisconnectedIsToldOnConnecting(t *testing.T) {
	f := setUp(t)
	resident := f.RegisterResident("A")
	f.Exec("INSERT INTO revoked_sessions (id, revoked_at) SELECT auth_uid, now() FROM profiles")
	f.Exec("UPDATE profiles SET auth_uid = gen_random_uuid()")

	socket := f.server.Dial(oapi.LiveHello{Token: resident.Token})

	assert.Equal(t, oapi.LiveMessageTypeSessionRevoked, socket.Receive().Type)
	socket.RequireClosed()
}

func TestRevocationRelayedDuringAuthenticationReachesSocket(t *testing.T) {
	f := setUp(t)
	otherSocket, resident := f.server.Connect(f.RegisterResident("A").Token), f.RegisterResident("A")
	// The first authentication of a session stops here, after it has read the profile.
	f.Exec(`CREATE FUNCTION wait_for_test() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END';
		CREATE TRIGGER wait_for_test BEFORE UPDATE OF session_used ON profiles EXECUTE FUNCTION wait_for_test()`)
	release := f.HoldLock("SELECT pg_advisory_xact_lock(1)")
	socket := f.server.Dial(oapi.LiveHello{Token: resident.Token})
	f.WaitUntilBlocked(1)

	require.NoError(t, f.Account.Delete(t.Context(), resident.Profile))
	f.requireNothingPending(otherSocket)
	release()

	assert.Equal(t, oapi.LiveMessageTypeSessionRevoked, socket.Receive().Type)
}

func TestIdleSocketGetsHeartbeat(t *testing.T) {
	f := setUp(t)
	socket := f.server.Connect(f.RegisterResident("A").Token)
	assert.Equal(t, oapi.LiveMessageTypeHeartbeat, socket.ReceiveAny().Type)
}

func TestBadFirstMessageClosesSocket(t *testing.T) {
	f := setUp(t)
	for _, hello := range []any{oapi.LiveHello{Token: "wrong"}, oapi.LiveHello{Token: strings.Repeat("x", 3000)}, "text", struct{}{}} {
		f.server.Dial(hello).RequireClosed()
	}
}

func TestOldestSocketOfProfileIsClosedPastLimit(t *testing.T) {
	f := setUp(t)
	token := f.RegisterResident("A").Token
	oldest := f.server.Connect(token)
	for range 4 {
		f.server.Connect(token)
	}
	oldest.RequireClosed()
}

func TestLostListenConnectionClosesSocketsAndRecovers(t *testing.T) {
	f := setUp(t)
	token := f.RegisterResident("A").Token
	socket := f.server.Connect(token)

	f.Exec("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'sanpoint-live'")

	socket.RequireClosed()
	f.server.WaitUntilListening()
	f.requireNothingPending(f.server.Connect(token))
}

func TestShutdownClosesSockets(t *testing.T) {
	f := setUp(t)
	socket := f.server.Connect(f.RegisterResident("A").Token)
	f.server.Stop()
	socket.RequireClosed()
}

func TestHubThatIsNotListeningRefusesSockets(t *testing.T) {
	f := setUp(t)
	response := httptest.NewRecorder()
	f.Handler.ServeHTTP(response, httptest.NewRequest("GET", "/live", nil))
	assert.Equal(t, 503, response.Code)
}
