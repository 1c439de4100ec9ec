package console_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/testkit"
)

// requestExchange queues one unit for a new resident of municipality A.
func requestExchange(t *testing.T, fixture *testkit.Fixture) uuid.UUID {
	profileID := fixture.RegisterResident("A").Profile.ID
	fixture.GrantPoints(profileID, 500)
	created, err := fixture.Exchange.Create(t.Context(), exchange.Request{ProfileID: profileID, OptionID: "a-cashless", Units: 1, IdempotencyKey: uuid.New()})
	require.NoError(t, err)
	return created.Exchange.ID
}

func stockGiftCodes(t *testing.T, fixture *testkit.Fixture, codes ...string) {
	actor := fixture.CreateActor(audit.Operator, "A")
	_, token, err := fixture.Exchange.PreviewImport(t.Context(), actor, exchange.Upload{
		OptionID: "a-cashless", BatchName: "Order 4471", File: strings.NewReader("code\n" + strings.Join(codes, "\n")),
	})
	require.NoError(t, err)
	_, err = fixture.Exchange.Import(t.Context(), actor, token)
	require.NoError(t, err)
}

// newExchangeAccessCase requests an exchange, with one code in stock, and puts its ID in the pattern's path.
func newExchangeAccessCase(pattern string, role audit.Role, build func(*testing.T, *testkit.Fixture, uuid.UUID) accessRequest) accessCase {
	return accessCase{pattern: pattern, role: role, arrange: func(t *testing.T, fixture *testkit.Fixture) accessRequest {
		stockGiftCodes(t, fixture, "GIFT-1")
		exchangeID := requestExchange(t, fixture)
		request := build(t, fixture, exchangeID)
		if request.path == "" {
			request.path = strings.Replace(strings.Fields(pattern)[1], "{id}", exchangeID.String(), 1)
		}
		return request
	}}
}

func fulfilWithTypedCode(t *testing.T, fixture *testkit.Fixture, exchangeID uuid.UUID) exchange.IssuedCode {
	actor := fixture.CreateActor(audit.Operator, "A")
	require.NoError(t, fixture.Exchange.Fulfil(t.Context(), actor, exchangeID, []exchange.Code{{Value: "TYPED-1"}}))
	codes, err := fixture.Exchange.RevealCodes(t.Context(), actor, exchangeID)
	require.NoError(t, err)
	return codes[0]
}

func init() {
	fixed := func(request accessRequest) func(*testing.T, *testkit.Fixture, uuid.UUID) accessRequest {
		return func(*testing.T, *testkit.Fixture, uuid.UUID) accessRequest { return request }
	}
	registerAccessCases(
		newExchangeAccessCase("GET /console/exchanges", audit.Operator, fixed(accessRequest{privateText: "Walker"})),
		newExchangeAccessCase("GET /console/exchanges/{id}", audit.Operator, fixed(accessRequest{privateText: "Walker"})),
		newExchangeAccessCase("POST /console/exchanges/{id}/fulfil", audit.Operator, fixed(accessRequest{})),
		newExchangeAccessCase("POST /console/exchanges/{id}/reject", audit.Operator, fixed(accessRequest{form: url.Values{"reason": {"Second account"}}})),
		newExchangeAccessCase("POST /console/exchanges/fulfil", audit.Operator, func(_ *testing.T, _ *testkit.Fixture, id uuid.UUID) accessRequest {
			return accessRequest{namesRecord: true, form: url.Values{"ids": {id.String()}}}
		}),
		newExchangeAccessCase("GET /console/exchanges/typed-codes", audit.Operator, func(_ *testing.T, _ *testkit.Fixture, id uuid.UUID) accessRequest {
			return accessRequest{namesRecord: true, path: "/console/exchanges/typed-codes?ids=" + id.String(), privateText: "Walker"}
		}),
		newExchangeAccessCase("POST /console/exchanges/typed-codes", audit.Operator, func(_ *testing.T, _ *testkit.Fixture, id uuid.UUID) accessRequest {
			return accessRequest{namesRecord: true, form: url.Values{"ids": {id.String()}, exchange.FormatCodeField(id, 0): {"TYPED-1"}}}
		}),
		newExchangeAccessCase("GET /console/exchanges/{id}/codes", audit.Operator, func(t *testing.T, fixture *testkit.Fixture, id uuid.UUID) accessRequest {
			return accessRequest{privateText: fulfilWithTypedCode(t, fixture, id).Value}
		}),
		newExchangeAccessCase("POST /console/exchanges/{id}/codes", audit.Manager, func(t *testing.T, fixture *testkit.Fixture, id uuid.UUID) accessRequest {
			return accessRequest{form: url.Values{"codeId": {fulfilWithTypedCode(t, fixture, id).ID.String()}}}
		}),
	)
}

func setUpExchangeQueue(t *testing.T) (*testkit.Fixture, *client, uuid.UUID) {
	t.Parallel()
	fixture := testkit.New(t)
	return fixture, signIn(t, fixture, audit.Operator, "A"), requestExchange(t, fixture)
}

func TestExchangeQueueListsOldestFirst(t *testing.T) {
	fixture, browser, oldestID := setUpExchangeQueue(t)
	requestExchange(t, fixture)
	assert.Equal(t, oldestID.String(), browser.get("/console/exchanges").find("[name=ids]").First().AttrOr("value", ""))
}

func TestSelectedExchangesAreFulfilledFromStock(t *testing.T) {
	fixture, browser, firstID := setUpExchangeQueue(t)
	stockGiftCodes(t, fixture, "GIFT-1", "GIFT-2")
	queue := browser.post("/console/exchanges/fulfil", url.Values{"ids": {firstID.String(), requestExchange(t, fixture).String()}}).followRedirect()
	assert.Equal(t, "Fulfilled 2 exchanges.", queue.getText("[role=status]"))
	assert.Contains(t, queue.getText("main"), "No exchanges are waiting")
}

func TestShortStockKeepsSelection(t *testing.T) {
	_, browser, exchangeID := setUpExchangeQueue(t)
	queue := browser.post("/console/exchanges/fulfil", url.Values{"ids": {exchangeID.String()}}).requireStatus(http.StatusConflict)
	assert.Contains(t, queue.getText("[role=alert]"), "not enough codes in stock")
	assert.Equal(t, 1, queue.find("[name=ids][checked]").Length())
}

func TestRefusedTypedCodeIsMarkedAndKept(t *testing.T) {
	fixture, browser, exchangeID := setUpExchangeQueue(t)
	used := fulfilWithTypedCode(t, fixture, requestExchange(t, fixture))
	field := exchange.FormatCodeField(exchangeID, 0)
	form := browser.post("/console/exchanges/typed-codes", url.Values{"ids": {exchangeID.String()}, field: {used.Value}}).requireStatus(http.StatusUnprocessableEntity)
	assert.Contains(t, form.getFieldError(field), "already issued")
	assert.Equal(t, used.Value, form.getFieldValue(field))
}

func TestTypedFormWithoutCodesTakesNoStock(t *testing.T) {
	fixture, browser, exchangeID := setUpExchangeQueue(t)
	stockGiftCodes(t, fixture, "GIFT-1")
	browser.post("/console/exchanges/typed-codes", url.Values{"ids": {exchangeID.String()}}).requireStatus(http.StatusUnprocessableEntity)
	assert.Zero(t, fixture.QueryInt("SELECT count(exchange_id) FROM gift_codes"))
}

func TestReviewSaysThatTheParticipantHasMoved(t *testing.T) {
	fixture, browser, exchangeID := setUpExchangeQueue(t)
	fulfilWithTypedCode(t, fixture, exchangeID)
	fixture.Exec("UPDATE profiles SET municipality = 'B', district_id = 'b-harbor'")
	text := browser.get("/console/exchanges/" + exchangeID.String()).getText("main")
	assert.Contains(t, text, "moved to the other municipality")
	assert.NotContains(t, text, "Account and uploads")
}

func TestReviewWarnsAboutExpiredRefund(t *testing.T) {
	fixture, _, exchangeID := setUpExchangeQueue(t)
	fixture.SetTime("2027-04-01T09:00:00+09:00")
	review := signIn(t, fixture, audit.Operator, "A").get("/console/exchanges/" + exchangeID.String())
	assert.Contains(t, review.getText(".alert.warning"), "Fiscal year 2026 has ended")
}

func TestReviewShowsTransfers(t *testing.T) {
	fixture, browser, exchangeID := setUpExchangeQueue(t)
	fixture.Exec("INSERT INTO account_transfers SELECT gen_random_uuid(), id, 'recovery', '2027-01-15T01:00Z' FROM profiles")
	assert.Contains(t, browser.get("/console/exchanges/"+exchangeID.String()).getText("main"), "15 Jan 2027, 10:00 (recovery code)")
}

func TestExchangeOfDeletedAccountStaysReadable(t *testing.T) {
	fixture, browser, exchangeID := setUpExchangeQueue(t)
	fulfilWithTypedCode(t, fixture, exchangeID)
	fixture.Exec("DELETE FROM profiles")
	for _, path := range []string{"?status=fulfilled", "/" + exchangeID.String(), "/" + exchangeID.String() + "/codes"} {
		assert.Contains(t, browser.get("/console/exchanges"+path).requireStatus(http.StatusOK).getText("main"), "Deleted account", path)
	}
}
