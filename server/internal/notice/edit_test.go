package notice_test

import (
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/notice"
	"sanpoint.app/server/internal/problem"
)

func TestInvalidContentNamesItsField(t *testing.T) {
	f := setUp(t)
	for _, test := range []struct {
		content notice.Content
		field   string
		code    problem.FieldCode
	}{
		{notice.Content{Title: "　", Body: "Body"}, "title", problem.Required},
		{notice.Content{Title: strings.Repeat("あ", notice.MaxTitleLength+1), Body: "Body"}, "title", problem.TooLong},
		{notice.Content{Title: "Title", Body: "a\x00b"}, "body", problem.Invalid},
		{notice.Content{Title: "Title", Body: "\xff"}, "body", problem.Invalid},
		{notice.Content{Municipality: "C", Title: "Title", Body: "Body"}, "municipality", problem.Invalid},
	} {
		_, err := f.Notice.CreateDraft(t.Context(), f.admin, test.content)
		refusal, isProblem := errors.AsType[*problem.Error](err)
		require.True(t, isProblem, "%+v", test.content)
		assert.Equal(t, test.field, refusal.Fields[0].Field)
		assert.Equal(t, test.code, refusal.Fields[0].Code)
	}
}

func TestEditKeepsReadings(t *testing.T) {
	f := setUp(t)
	id := f.publish("A", "Typo")
	f.markRead(id)

	require.NoError(t, f.Notice.Edit(t.Context(), f.admin, id, newContent("A", "Fixed")))

	assert.Equal(t, []string{"Fixed"}, f.listTitles())
	assert.Zero(t, f.getPage("").UnreadCount)
}

func TestPublishedNoticeKeepsItsAudience(t *testing.T) {
	f := setUp(t)
	err := f.Notice.Edit(t.Context(), f.admin, f.publish("A", "Notice"), newContent("B", "Notice"))
	assert.Equal(t, problem.InvalidInput, problem.CodeOf(err))
}

func TestPublishedNoticeCannotBeDeleted(t *testing.T) {
	f := setUp(t)
	assert.Equal(t, problem.Conflict, problem.CodeOf(f.Notice.DeleteDraft(t.Context(), f.admin, f.publish("A", "Notice"))))
}

func TestManagerCannotWriteOutsideOwnMunicipality(t *testing.T) {
	f := setUp(t)
	manager := f.CreateActor(audit.Manager, "A")
	for _, audience := range []string{"B", ""} {
		_, err := f.Notice.CreateDraft(t.Context(), manager, newContent(audience, "New"))
		assert.Equal(t, problem.Forbidden, problem.CodeOf(err))
		err = f.Notice.Edit(t.Context(), manager, f.createDraft(audience, "Other"), newContent("A", "Taken"))
		assert.Equal(t, problem.Forbidden, problem.CodeOf(err))
	}
}

func TestOperatorListsOwnNoticesAndPublishedProgramWideOnes(t *testing.T) {
	f := setUp(t)
	ownID, programWideID := f.createDraft("A", "Own draft"), f.publish("", "For both")
	f.createDraft("", "Admin's draft")
	f.publish("B", "For B")

	listed, err := f.Notice.ListForStaff(t.Context(), f.CreateActor(audit.Operator, "A"), notice.Filter{Municipality: "A", Limit: 10})

	require.NoError(t, err)
	require.Len(t, listed, 2)
	assert.Equal(t, ownID, listed[0].Notice.ID)
	assert.Equal(t, programWideID, listed[1].Notice.ID)
}
