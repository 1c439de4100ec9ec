package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/testkit"
)

const unknownTransferCode = "00000000"

func (f transferFixture) sendWrongBirthYears(requestCount int) map[int]int {
	return f.countParallelStatuses(requestCount, func() testkit.Request { return newRedeemRequest(f.code, testkit.BirthYear+1) })
}

func TestUnknownCodeAndWrongBirthYearGetOneResponse(t *testing.T) {
	fixture := setUpTransfer(t)
	wrongYear := fixture.Send(newRedeemRequest(fixture.code, testkit.BirthYear+1)).RequireProblem(422)
	assert.Equal(t, wrongYear, fixture.redeem(unknownTransferCode).RequireProblem(422))
}

func TestFourWrongBirthYearsLeaveTheCodeUsable(t *testing.T) {
	fixture := setUpTransfer(t)
	fixture.sendWrongBirthYears(4)
	assert.Equal(t, 200, fixture.redeem(fixture.code).Code)
}

func TestFifthOfParallelWrongBirthYearsLocksTheCode(t *testing.T) {
	assert.Equal(t, map[int]int{422: 4, 429: 16}, setUpTransfer(t).sendWrongBirthYears(20))
}

func TestLockedCodeRefusesTheRightBirthYearWithTheRemainingTime(t *testing.T) {
	fixture := setUpTransfer(t)
	fixture.sendWrongBirthYears(5)
	fixture.SetTime("2027-01-15T12:50:00+09:00")
	refusal := fixture.redeem(fixture.code).RequireProblem(429)
	assert.Equal(t, oapi.ProblemCodeTransferLocked, refusal.Code)
	assert.InDelta(t, 600, *refusal.RetryAfterSeconds, 60)
}

func TestLockEndsAfterAnHour(t *testing.T) {
	fixture := setUpTransfer(t)
	fixture.sendWrongBirthYears(5)
	fixture.SetTime("2027-01-15T13:01:00+09:00")
	assert.Equal(t, 200, fixture.redeem(fixture.code).Code)
}

func TestCodeLocksAgainAfterFiveMoreFailures(t *testing.T) {
	fixture := setUpTransfer(t)
	fixture.sendWrongBirthYears(5)
	fixture.SetTime("2027-01-15T13:01:00+09:00")
	assert.Equal(t, map[int]int{422: 4, 429: 1}, fixture.sendWrongBirthYears(5))
}

func TestNewCodeIsNotLocked(t *testing.T) {
	fixture := setUpTransfer(t)
	fixture.sendWrongBirthYears(5)
	assert.Equal(t, 200, fixture.redeem(fixture.issueTransferCode().Code).Code)
}

func TestUnknownCodesAreRateLimitedPerAddress(t *testing.T) {
	fixture := setUpTransfer(t)
	counts := fixture.countParallelStatuses(70, func() testkit.Request { return newRedeemRequest(unknownTransferCode, testkit.BirthYear) })
	assert.Equal(t, map[int]int{422: 60, 429: 10}, counts)
}

func TestValidCodesDoNotCountTowardTheAddressLimit(t *testing.T) {
	fixture := setUpTransfer(t)
	fixture.redeem(fixture.code)
	assert.Equal(t, 1, fixture.QueryInt("SELECT sum(attempt_count) FROM rate_limits"), "only the registration is counted")
}
