package api_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/testkit"
)

const healthRecordID = "0194a3c2-7b1e-7c55-9d0a-3f6e8b2a4c10"

func postHealthRecord(fixture *testkit.Fixture, token, fields string) testkit.Response {
	body := fmt.Appendf(nil, `{"id": %q, %s}`, healthRecordID, fields)
	return fixture.Send(testkit.Request{Method: "POST", Path: "/health-records", Token: token, Body: body})
}

func listJanuaryHealthRecords(fixture *testkit.Fixture, token string) oapi.HealthRecordList {
	request := testkit.Request{Method: "GET", Path: "/health-records?from=2027-01-01&to=2027-01-31", Token: token}
	return testkit.Decode[oapi.HealthRecordList](fixture.Send(request), 200)
}

func TestSavedHealthRecordHasBMI(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	token := fixture.RegisterResident("A").Token
	require.Equal(t, 204, postHealthRecord(fixture, token, `"date": "2027-01-15", "weightKg": 65`).Code)
	assert.Equal(t, new(22.5), listJanuaryHealthRecords(fixture, token).Records[0].Bmi)
}

func TestHealthRecordUpdateReplacesEveryMeasurement(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	token := fixture.RegisterResident("A").Token
	postHealthRecord(fixture, token, `"date": "2027-01-15", "weightKg": 65`)
	fixture.Send(testkit.Request{Method: "PUT", Path: "/health-records/" + healthRecordID, Token: token,
		Body: []byte(`{"revision": 1799982000000, "date": "2027-01-14", "diastolic": 90}`)})

	record := listJanuaryHealthRecords(fixture, token).Records[0]
	assert.Equal(t, oapi.HealthRecord{ID: record.ID, Revision: 1799982000000, Date: record.Date, Diastolic: new(90)}, record)
}

func TestLatestHealthRecordMayBeOutsideTheRange(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	token := fixture.RegisterResident("A").Token
	postHealthRecord(fixture, token, `"date": "2026-11-03", "pulse": 64`)

	list := listJanuaryHealthRecords(fixture, token)
	assert.Empty(t, list.Records)
	assert.Equal(t, new(64), list.Latest.Pulse)
}

func TestInvalidHealthRecordNamesTheFieldAndIsNotStored(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	token := fixture.RegisterResident("A").Token
	for fields, expectedField := range map[string]string{
		`"date": "2027-01-15"`:                                  "body",
		`"date": "2027-01-16", "weightKg": 65`:                  "date",
		`"date": "1999-12-31", "weightKg": 65`:                  "date",
		`"date": "2027-01-15", "weightKg": 19.9`:                "weightKg",
		`"date": "2027-01-15", "bodyFatPct": 75.1`:              "bodyFatPct",
		`"date": "2027-01-15", "muscleKg": 4.9`:                 "muscleKg",
		`"date": "2027-01-15", "systolic": 261`:                 "systolic",
		`"date": "2027-01-15", "diastolic": 29`:                 "diastolic",
		`"date": "2027-01-15", "pulse": 70.5`:                   "pulse",
		`"date": "2027-01-15", "systolic": 80, "diastolic": 90`: "systolic",
		`"date": "2027-01-15", "systolic": 90, "diastolic": 90`: "systolic",
	} {
		assert.Equal(t, expectedField, postHealthRecord(fixture, token, fields).RequireInvalidField().Field, fields)
	}
	assert.Zero(t, fixture.QueryInt("SELECT count(*) FROM health_records"))
}

func TestResidentCannotReadAnotherResidentsHealthRecord(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	postHealthRecord(fixture, fixture.RegisterResident("A").Token, `"date": "2027-01-15", "weightKg": 65`)
	assert.Equal(t, oapi.HealthRecordList{Records: []oapi.HealthRecord{}}, listJanuaryHealthRecords(fixture, fixture.RegisterResident("A").Token))
}

func TestResidentCannotChangeOrDeleteAnotherResidentsHealthRecord(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	ownerToken, otherToken := fixture.RegisterResident("A").Token, fixture.RegisterResident("A").Token
	postHealthRecord(fixture, ownerToken, `"date": "2027-01-15", "weightKg": 65`)
	expected := listJanuaryHealthRecords(fixture, ownerToken)
	require.Len(t, expected.Records, 1)

	path := "/health-records/" + healthRecordID
	postHealthRecord(fixture, otherToken, `"date": "2027-01-15", "weightKg": 98`)
	fixture.Send(testkit.Request{Method: "PUT", Path: path, Token: otherToken, Body: []byte(`{"revision": 9, "date": "2027-01-15", "weightKg": 99}`)})
	fixture.Send(testkit.Request{Method: "DELETE", Path: path, Token: otherToken})
	assert.Equal(t, expected, listJanuaryHealthRecords(fixture, ownerToken))
}
