package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/testkit"
)

func (f transferFixture) issueRecoveryCode() string {
	return testkit.Decode[oapi.RecoveryCode](f.Send(testkit.Request{Method: "POST", Path: "/recovery-code", Token: f.oldPhone.Token}), 201).Code
}

func TestRecoveryCodeDoesNotExpire(t *testing.T) {
	fixture := setUpTransfer(t)
	code := fixture.issueRecoveryCode()
	fixture.SetTime("2037-01-15T12:00:00+09:00")
	assert.Equal(t, fixture.oldPhone.Profile.ID, testkit.Decode[oapi.Session](fixture.redeem(code), 200).Profile.ID)
}

func TestRecoveryCodeIsSingleUse(t *testing.T) {
	fixture := setUpTransfer(t)
	code := fixture.issueRecoveryCode()
	fixture.redeem(code)
	assert.Equal(t, 422, fixture.redeem(code).Code)
}

func TestNewRecoveryCodeCancelsThePreviousOne(t *testing.T) {
	fixture := setUpTransfer(t)
	previousCode := fixture.issueRecoveryCode()
	fixture.issueRecoveryCode()
	assert.Equal(t, 422, fixture.redeem(previousCode).Code)
}

func TestRecoveryCancelsTheLostPhonesTransferCode(t *testing.T) {
	fixture := setUpTransfer(t)
	fixture.redeem(fixture.issueRecoveryCode())
	assert.Equal(t, 422, fixture.redeem(fixture.code).Code)
}

func TestRecoveryCodeSurvivesATransfer(t *testing.T) {
	fixture := setUpTransfer(t)
	code := fixture.issueRecoveryCode()
	fixture.redeem(fixture.code)
	assert.Equal(t, 200, fixture.redeem(code).Code)
}
