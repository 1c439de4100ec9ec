package api_test

import (
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/account"
	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/testkit"
)

// transferFixture is a resident whose old phone has issued a transfer code.
type transferFixture struct {
	*testkit.Fixture
	oldPhone account.Session
	code     string
}

func setUpTransfer(t *testing.T) transferFixture {
	t.Parallel()
	fixture := transferFixture{Fixture: testkit.New(t)}
	fixture.oldPhone = fixture.RegisterResident("A")
	fixture.code = fixture.issueTransferCode().Code
	return fixture
}

func (f transferFixture) issueTransferCode() oapi.TransferCode {
	return testkit.Decode[oapi.TransferCode](f.Send(testkit.Request{Method: "POST", Path: "/transfer/issue", Token: f.oldPhone.Token}), 201)
}

func (f transferFixture) redeem(code string) testkit.Response {
	return f.Send(newRedeemRequest(code, testkit.BirthYear))
}

func (f transferFixture) getPoints(token string) testkit.Response {
	return f.Send(testkit.Request{Method: "GET", Path: "/points", Token: token})
}

// countParallelStatuses sends requestCount requests at once and returns the number of responses by status.
func (f transferFixture) countParallelStatuses(requestCount int, newRequest func() testkit.Request) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = f.Send(newRequest()).Code })
	}
	group.Wait()
	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}

func newRedeemRequest(code string, birthYear int) testkit.Request {
	return testkit.Request{
		Method: "POST", Path: "/transfer/redeem", IdempotencyKey: uuid.New(),
		Body: oapi.TransferRedemption{Code: code, BirthYear: birthYear},
	}
}

func TestNewPhoneGetsTheBalance(t *testing.T) {
	fixture := setUpTransfer(t)
	fixture.GrantPoints(fixture.oldPhone.Profile.ID, 520)
	session := testkit.Decode[oapi.Session](fixture.redeem(fixture.code), 200)
	assert.Equal(t, 520, testkit.Decode[oapi.PointsSummary](fixture.getPoints(session.Token), 200).Balance)
}

func TestTransferRevokesTheOldToken(t *testing.T) {
	fixture := setUpTransfer(t)
	fixture.redeem(fixture.code)
	assert.Equal(t, oapi.ProblemCodeSessionRevoked, fixture.getPoints(fixture.oldPhone.Token).RequireProblem(401).Code)
}

func TestTransferClosesTheOldPhonesSocket(t *testing.T) {
	fixture := setUpTransfer(t)
	socket := fixture.StartLiveServer().Connect(fixture.oldPhone.Token)
	require.Equal(t, 200, fixture.redeem(fixture.code).Code)
	assert.Equal(t, oapi.LiveMessageTypeSessionRevoked, socket.Receive().Type)
	socket.RequireClosed()
}

func TestTransferIsRecordedForStaff(t *testing.T) {
	fixture := setUpTransfer(t)
	fixture.redeem(fixture.code)
	assert.Equal(t, 1, fixture.QueryInt("SELECT count(*) FROM account_transfers WHERE kind = 'transfer'"))
}

func TestRequestInFlightFromTheOldPhoneCannotIssueACode(t *testing.T) {
	fixture := setUpTransfer(t)
	fixture.redeem(fixture.code)
	_, err := fixture.Account.IssueRecoveryCode(t.Context(), fixture.oldPhone.Profile)
	assert.Equal(t, problem.SessionRevoked, problem.CodeOf(err))
}

func TestTransferCodeHasEightCharacters(t *testing.T) {
	assert.Len(t, setUpTransfer(t).code, 8)
}

func TestTransferCodeIgnoresCaseAndSeparators(t *testing.T) {
	fixture := setUpTransfer(t)
	assert.Equal(t, 200, fixture.redeem(strings.ToLower(fixture.code[:4])+"　－"+fixture.code[4:]).Code)
}

func TestTransferCodeWorksUntilItExpires(t *testing.T) {
	fixture := setUpTransfer(t)
	fixture.SetTime("2027-01-16T11:59:00+09:00")
	assert.Equal(t, 200, fixture.redeem(fixture.code).Code)
}

func TestTransferCodeExpiresAfter24Hours(t *testing.T) {
	fixture := setUpTransfer(t)
	issued := fixture.issueTransferCode()
	assert.WithinDuration(t, fixture.Clock.Now().Add(24*time.Hour), issued.ExpiresAt, time.Minute)
	fixture.Time.Set(issued.ExpiresAt)
	assert.Equal(t, oapi.ProblemCodeInvalidCode, fixture.redeem(issued.Code).RequireProblem(422).Code)
}

func TestNewTransferCodeCancelsThePreviousOne(t *testing.T) {
	fixture := setUpTransfer(t)
	newCode := fixture.issueTransferCode().Code
	assert.Equal(t, 422, fixture.redeem(fixture.code).Code)
	assert.Equal(t, 200, fixture.redeem(newCode).Code)
}

func TestOneOfSeveralPhonesRedeemsACode(t *testing.T) {
	fixture := setUpTransfer(t)
	counts := fixture.countParallelStatuses(10, func() testkit.Request { return newRedeemRequest(fixture.code, testkit.BirthYear) })
	assert.Equal(t, map[int]int{200: 1, 422: 9}, counts)
}

func TestRedemptionWithALostResponseCanBeRetried(t *testing.T) {
	fixture := setUpTransfer(t)
	request := newRedeemRequest(fixture.code, testkit.BirthYear)
	fixture.Send(request)
	fixture.SetTime("2027-01-20T12:00:00+09:00")
	session := testkit.Decode[oapi.Session](fixture.Send(request), 200)
	assert.Equal(t, fixture.oldPhone.Profile.ID, session.Profile.ID)
	assert.Equal(t, 200, fixture.getPoints(session.Token).Code)
}

func TestParallelRetriesOfOneRedemptionAllSucceed(t *testing.T) {
	fixture := setUpTransfer(t)
	request := newRedeemRequest(fixture.code, testkit.BirthYear)
	assert.Equal(t, map[int]int{200: 10}, fixture.countParallelStatuses(10, func() testkit.Request { return request }))
}

func TestRedemptionKeyStopsWorkingOnceItsTokenIsUsed(t *testing.T) {
	fixture := setUpTransfer(t)
	request := newRedeemRequest(fixture.code, testkit.BirthYear)
	fixture.getPoints(testkit.Decode[oapi.Session](fixture.Send(request), 200).Token)
	assert.Equal(t, oapi.ProblemCodeIdempotencyKeyReused, fixture.Send(request).RequireProblem(409).Code)
}
