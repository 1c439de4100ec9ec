package api_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/account"
	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/testkit"
)

func setUpExchangeRequest(t *testing.T, balance int) (*testkit.Fixture, account.Session, testkit.Request) {
	t.Parallel()
	fixture := testkit.New(t)
	session := fixture.RegisterResident("A")
	fixture.GrantPoints(session.Profile.ID, balance)
	return fixture, session, testkit.Request{Method: "POST", Path: "/exchanges", Token: session.Token, Body: oapi.ExchangeRequest{OptionID: "a-cashless", Units: 1}}
}

func TestRewardOptionsAreThoseOfOwnMunicipality(t *testing.T) {
	fixture, session, _ := setUpExchangeRequest(t, 0)
	list := testkit.Decode[oapi.RewardOptionList](fixture.Send(testkit.Request{Method: "GET", Path: "/reward-options", Token: session.Token}), 200)
	require.Len(t, list.Options, 1)
	assert.Equal(t, "a-cashless", list.Options[0].ID)
}

func TestExchangeAboveBalanceIsConflict(t *testing.T) {
	fixture, _, request := setUpExchangeRequest(t, 400)
	assert.Equal(t, oapi.ProblemCodeNotEnoughPoints, fixture.Send(request).RequireProblem(409).Code)
}

func TestExchangeRetryAfterLostResponseDeductsOnce(t *testing.T) {
	fixture, session, request := setUpExchangeRequest(t, 1020)
	request.IdempotencyKey = uuid.New()
	first := testkit.Decode[oapi.Exchange](fixture.Send(request), 201)
	assert.Equal(t, first.ID, testkit.Decode[oapi.Exchange](fixture.Send(request), 201).ID)
	assert.Equal(t, 520, fixture.GetBalance(session.Profile.ID))
}

func TestGiftCodeIsVisibleOnlyToItsOwner(t *testing.T) {
	fixture, session, request := setUpExchangeRequest(t, 500)
	created := testkit.Decode[oapi.Exchange](fixture.Send(request), 201)
	require.NoError(t, fixture.Exchange.Fulfil(t.Context(), fixture.CreateActor(audit.Operator, "A"), created.ID, []exchange.Code{{Value: "GIFT-1"}}))

	path := "/exchanges/" + created.ID.String()
	detail := testkit.Decode[oapi.ExchangeDetail](fixture.Send(testkit.Request{Method: "GET", Path: path, Token: session.Token}), 200)
	assert.Equal(t, []oapi.GiftCode{{Code: "GIFT-1"}}, detail.GiftCodes)
	fixture.Send(testkit.Request{Method: "GET", Path: path, Token: fixture.RegisterResident("A").Token}).RequireProblem(404)
}

func TestExchangeListPagesNewestFirst(t *testing.T) {
	fixture, session, request := setUpExchangeRequest(t, 31*500)
	oldest := testkit.Decode[oapi.Exchange](fixture.Send(request), 201)
	for range 30 {
		fixture.Send(request)
	}
	first := testkit.Decode[oapi.ExchangePage](fixture.Send(testkit.Request{Method: "GET", Path: "/exchanges", Token: session.Token}), 200)
	require.Len(t, first.Exchanges, 30)
	second := testkit.Decode[oapi.ExchangePage](fixture.Send(testkit.Request{Method: "GET", Path: "/exchanges?cursor=" + *first.NextCursor, Token: session.Token}), 200)
	assert.Equal(t, oapi.ExchangePage{Exchanges: []oapi.Exchange{oldest}}, second)
}
