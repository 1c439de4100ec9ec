package api_test

import (
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server"
	"sanpoint.app/server/internal/testkit"
)

type jsonObject = map[string]any

type contractOperation struct {
	*openapi3.Operation
	method, path string
}

// getOperations returns the operations of openapi.yaml by ID.
var getOperations = sync.OnceValue(func() map[string]contractOperation {
	contract, err := openapi3.NewLoader().LoadFromData(server.OpenAPI)
	if err != nil {
		panic(err)
	}
	operations := map[string]contractOperation{}
	for path, item := range contract.Paths.Map() {
		for method, operation := range item.Operations() {
			operations[operation.OperationID] = contractOperation{Operation: operation, method: method, path: path}
		}
	}
	return operations
})

// newRequest returns a request that the operation accepts.
func (f *populatedFixture) newRequest(operationID string) testkit.Request {
	operation := getOperations()[operationID]
	collection := strings.Split(operation.path, "/")[1]
	id := map[string]uuid.UUID{
		"events": f.event.ID, "exchanges": f.exchangeID, "health-records": f.healthRecordID,
		"images": f.imageID, "malls": f.mallID, "notices": f.noticeID, "walks": f.walkID,
	}[collection]
	query := map[string]string{
		"getHome":           "?from=2027-01-11&to=2027-01-17",
		"listActivity":      "?from=2027-01-01&to=2027-01-31",
		"listHealthRecords": "?from=2027-01-01&to=2027-01-31",
		"listPointHistory":  "?fiscalYear=2026",
		"getRanking":        "?scope=overall&period=today",
	}[operationID]

	request := testkit.Request{Method: operation.method, Path: strings.Replace(operation.path, "{id}", id.String(), 1) + query, Token: f.resident.Token}
	if operation.RequestBody != nil {
		request.Body = f.newBody(operationID)
	}
	return request
}

// newBody returns a valid body with every optional field. Each call stores a
// new value, so that a deduplicated write hides no failure.
func (f *populatedFixture) newBody(operationID string) jsonObject {
	profile := jsonObject{"nickname": "Walker", "birthYear": testkit.BirthYear, "gender": "female", "districtId": "a-central", "heightCm": 170}
	record := jsonObject{"date": "2027-01-15", "weightKg": 65, "bodyFatPct": 25, "muscleKg": 40, "systolic": 120, "diastolic": 80, "pulse": 60}
	switch operationID {
	case "register":
		return withProperty(withProperty(profile, "municipality", "A"), "termsVersion", 1)
	case "updateProfile":
		return profile
	case "uploadActivity":
		f.Exec("DELETE FROM daily_activity")
		return jsonObject{"days": []any{jsonObject{"date": "2027-01-14", "steps": 6500, "distanceM": 4000, "source": "health"}}}
	case "createHealthRecord":
		f.Exec("DELETE FROM health_records WHERE id <> $1", f.healthRecordID)
		return withProperty(record, "id", uuid.New())
	case "updateHealthRecord":
		f.Exec("UPDATE health_records SET revision = 1")
		return withProperty(record, "revision", 2)
	case "createWalk":
		return jsonObject{
			"id": uuid.New(), "kind": "mall", "mallId": f.mallID, "durationS": 600, "distanceM": 700, "steps": 1000,
			"startedAt": "2027-01-15T10:00:00+09:00", "endedAt": "2027-01-15T10:30:00+09:00", "gapIndexes": []any{1},
			"path": jsonObject{"type": "LineString", "coordinates": []any{[]any{139.76, 35.68}, []any{139.761, 35.68}}},
		}
	case "createExchange":
		return jsonObject{"optionId": "a-cashless", "units": 1}
	case "checkInToEvent":
		f.Exec("DELETE FROM event_checkins")
		return jsonObject{"code": f.Event.GetCode(f.event).Digits}
	case "updatePushToken":
		return jsonObject{"token": "installation", "platform": "ios"}
	case "redeemTransferCode":
		issued, err := f.Account.IssueTransferCode(f.t.Context(), f.RegisterResident("A").Profile)
		require.NoError(f.t, err)
		return jsonObject{"code": issued.Code, "birthYear": testkit.BirthYear}
	}
	require.FailNow(f.t, "newBody has no case for operation "+operationID)
	return nil
}
