package api_test

import (
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/testkit"
)

func newRegisterRequest() testkit.Request {
	return testkit.Request{Method: "POST", Path: "/register", IdempotencyKey: uuid.New(), Body: map[string]any{
		"nickname": "Walker", "birthYear": 1958, "gender": "female", "heightCm": 158.5,
		"municipality": "B", "districtId": "b-harbor", "termsVersion": 1,
	}}
}

func TestRegistrationTokenOpensTheProfile(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	session := testkit.Decode[oapi.Session](fixture.Send(newRegisterRequest()), 201)
	profile := testkit.Decode[oapi.Profile](fixture.Send(testkit.Request{Method: "GET", Path: "/profile", Token: session.Token}), 200)
	assert.Equal(t, session.Profile, profile)
}

func TestParallelRegistrationsWithOneKeyCreateOneAccount(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	request := newRegisterRequest()
	var group sync.WaitGroup
	for range 10 {
		group.Go(func() { assert.Equal(t, 201, fixture.Send(request).Code) })
	}
	group.Wait()
	assert.Equal(t, 1, fixture.QueryInt("SELECT count(*) FROM profiles"))
}

func TestRegistrationKeyStopsWorkingOnceItsTokenIsUsed(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	request := newRegisterRequest()
	session := testkit.Decode[oapi.Session](fixture.Send(request), 201)
	fixture.Send(testkit.Request{Method: "GET", Path: "/profile", Token: session.Token})
	assert.Equal(t, oapi.ProblemCodeIdempotencyKeyReused, fixture.Send(request).RequireProblem(409).Code)
}

func TestNicknameLengthCountsCharacters(t *testing.T) {
	t.Parallel()
	request := newRegisterRequest()
	request.Body.(map[string]any)["nickname"] = strings.Repeat("歩", 19) + "🚶‍♀️"
	assert.Equal(t, 201, testkit.New(t).Send(request).Code)
}

func TestInvalidRegistrationNamesTheFieldAndStoresNothing(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	for _, testCase := range []struct {
		field string
		value any
	}{
		{"nickname", ""}, {"nickname", " 　"}, {"nickname", strings.Repeat("あ", 21)}, {"nickname", "a\x00b"}, {"nickname", nil},
		{"birthYear", 2028}, {"birthYear", "1958"}, {"birthYear", 1958.5}, {"birthYear", 1e30},
		{"gender", "unknown"}, {"heightCm", 49.9}, {"heightCm", 251}, {"HEIGHTCM", 9000},
		{"municipality", "C"}, {"districtId", "a-central"}, {"districtId", "b\x00"}, {"termsVersion", 2},
	} {
		request := newRegisterRequest()
		request.Body.(map[string]any)[testCase.field] = testCase.value
		assert.Equal(t, testCase.field, fixture.Send(request).RequireInvalidField().Field, testCase)
	}
	assert.Zero(t, fixture.QueryInt("SELECT count(*) FROM profiles"))
}

func TestMissingFieldIsNamed(t *testing.T) {
	t.Parallel()
	request := newRegisterRequest()
	delete(request.Body.(map[string]any), "heightCm")
	assert.Equal(t, "heightCm", testkit.New(t).Send(request).RequireInvalidField().Field)
}

func TestOneAddressCanRegisterThreeHundredResidentsAnHour(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	for range 300 {
		assert.Equal(t, 201, fixture.Send(newRegisterRequest()).Code)
	}
	assert.Equal(t, oapi.ProblemCodeRateLimited, fixture.Send(newRegisterRequest()).RequireProblem(429).Code)
}
