package api_test

import (
	"bytes"
	"image"
	"image/png"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/account"
	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/localized"
	"sanpoint.app/server/internal/mall"
	"sanpoint.app/server/internal/notice"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/testkit"
)

// populatedFixture is a resident of municipality A with one of everything that a path can refer to.
type populatedFixture struct {
	*testkit.Fixture
	t        *testing.T
	resident account.Session
	manager  audit.Actor
	event    db.Event

	mallID, noticeID, imageID, exchangeID, walkID, healthRecordID uuid.UUID
}

func setUpPopulatedFixture(t *testing.T, balance int) *populatedFixture {
	t.Parallel()
	f := &populatedFixture{Fixture: testkit.New(t), t: t, walkID: uuid.New(), healthRecordID: uuid.New()}
	f.resident = f.RegisterResident("A")
	f.manager = f.CreateActor(audit.Manager, "A")
	f.event = f.CreateEvent("A", f.NewEventFields())
	f.createMall()
	f.publishNotice()

	f.GrantPoints(f.resident.Profile.ID, balance+500)
	f.exchangeID = f.requestExchange()
	f.requireSuccess(f.newRequest("joinMall"))
	f.createWithID("createWalk", f.walkID)
	f.createWithID("createHealthRecord", f.healthRecordID)
	return f
}

func (f *populatedFixture) createMall() {
	var err error
	name := localized.Text{JA: "モール", EN: "Mall"}
	f.mallID, err = f.Mall.Create(f.t.Context(), f.manager, "A", mall.Fields{
		Name: name, Address: name, OpensAt: "09:00", ClosesAt: "21:00", Points: "35.68, 139.76", RadiusM: 100, Active: true,
	})
	require.NoError(f.t, err)
}

func (f *populatedFixture) publishNotice() {
	var file bytes.Buffer
	err := png.Encode(&file, image.NewGray(image.Rect(0, 0, 8, 8)))
	require.NoError(f.t, err)
	f.imageID, err = f.Images.Save(f.t.Context(), file.Bytes())
	require.NoError(f.t, err)
	f.noticeID, err = f.Notice.CreateDraft(f.t.Context(), f.manager, notice.Content{Municipality: "A", Title: "Title", Body: "Body", ImageID: &f.imageID})
	require.NoError(f.t, err)
	require.NoError(f.t, f.Notice.Publish(f.t.Context(), f.manager, f.noticeID))
}

func (f *populatedFixture) requestExchange() uuid.UUID {
	return testkit.Decode[oapi.Exchange](f.Send(f.newRequest("createExchange")), 201).ID
}

func (f *populatedFixture) createWithID(operationID string, id uuid.UUID) {
	request := f.newRequest(operationID)
	request.Body.(jsonObject)["id"] = id
	f.requireSuccess(request)
}

func (f *populatedFixture) requireSuccess(request testkit.Request) {
	f.t.Helper()
	response := f.Send(request)
	require.Less(f.t, response.Code, 300, "%s %s: %s", request.Method, request.Path, response.Body)
}
