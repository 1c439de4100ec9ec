package notice_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/account"
	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/notice"
	"sanpoint.app/server/internal/testkit"
)

// fixture has an admin and a resident of municipality A.
type fixture struct {
	*testkit.Fixture
	admin    audit.Actor
	resident account.Session
	t        *testing.T
}

func setUp(t *testing.T) fixture {
	t.Parallel()
	base := testkit.New(t)
	return fixture{Fixture: base, admin: base.CreateActor(audit.Admin, ""), resident: base.RegisterResident("A"), t: t}
}

func newContent(municipality, title string) notice.Content {
	return notice.Content{Municipality: municipality, Title: title, Body: "Details follow."}
}

func (f fixture) createDraft(municipality, title string) uuid.UUID {
	f.t.Helper()
	id, err := f.Notice.CreateDraft(f.t.Context(), f.admin, newContent(municipality, title))
	require.NoError(f.t, err)
	return id
}

func (f fixture) publish(municipality, title string) uuid.UUID {
	f.t.Helper()
	id := f.createDraft(municipality, title)
	require.NoError(f.t, f.Notice.Publish(f.t.Context(), f.admin, id))
	return id
}

func (f fixture) send(method, path string) testkit.Response {
	f.t.Helper()
	return f.Send(testkit.Request{Method: method, Path: path, Token: f.resident.Token})
}

func (f fixture) getPage(query string) oapi.NoticePage {
	f.t.Helper()
	return testkit.Decode[oapi.NoticePage](f.send("GET", "/notices"+query), 200)
}

func (f fixture) listTitles() []string {
	f.t.Helper()
	var titles []string
	for _, summary := range f.getPage("").Notices {
		titles = append(titles, summary.Title)
	}
	return titles
}

func (f fixture) markRead(id uuid.UUID) {
	f.t.Helper()
	require.Equal(f.t, 204, f.send("POST", "/notices/"+id.String()+"/read").Code)
}

func (f fixture) getReadCount(id uuid.UUID) int {
	f.t.Helper()
	counted, err := f.Notice.GetForStaff(f.t.Context(), f.admin, id)
	require.NoError(f.t, err)
	return counted.ReadCount
}
