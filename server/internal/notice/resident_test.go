package notice_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/notice"
	"sanpoint.app/server/internal/testkit"
)

func TestResidentSeesOwnAndProgramWideNoticesNewestFirst(t *testing.T) {
	f := setUp(t)
	f.publish("A", "For A")
	f.publish("B", "For B")
	f.publish("", "For both")
	f.createDraft("A", "Draft")
	assert.Equal(t, []string{"For both", "For A"}, f.listTitles())
}

func TestDraftAndOtherMunicipalitysNoticeAreNotFound(t *testing.T) {
	f := setUp(t)
	for _, id := range []uuid.UUID{f.createDraft("A", "Draft"), f.publish("B", "For B")} {
		assert.Equal(t, 404, f.send("GET", "/notices/"+id.String()).Code)
	}
}

func TestPagesCoverNoticesPublishedAtOneInstant(t *testing.T) {
	f := setUp(t)
	for range notice.PageSize + 1 {
		f.publish("A", "Notice")
	}
	f.Exec("UPDATE notices SET published_at = $1", f.Clock.Now())

	first := f.getPage("")
	second := f.getPage("?cursor=" + *first.NextCursor)

	require.Len(t, second.Notices, 1)
	assert.NotContains(t, first.Notices, second.Notices[0])
	assert.Nil(t, second.NextCursor)
}

func TestMalformedCursorIsRefused(t *testing.T) {
	assert.Equal(t, "cursor", setUp(t).send("GET", "/notices?cursor=x").RequireInvalidField().Field)
}

func TestReadingClearsUnreadMark(t *testing.T) {
	f := setUp(t)
	f.publish("A", "Unread")
	f.markRead(f.publish("A", "Read"))

	page := f.getPage("")

	assert.Equal(t, 1, page.UnreadCount)
	assert.Equal(t, []bool{true, false}, []bool{page.Notices[0].Read, page.Notices[1].Read})
}

func TestNoticeCountsAsReadAfterNinetyDays(t *testing.T) {
	f := setUp(t)
	f.publish("A", "Old")
	f.Time.Advance(91 * 24 * time.Hour)

	page := f.getPage("")

	assert.Zero(t, page.UnreadCount)
	assert.True(t, page.Notices[0].Read)
}

func TestParallelAndRepeatedReadingsCountOncePerResident(t *testing.T) {
	f := setUp(t)
	id := f.publish("A", "Notice")
	var group errgroup.Group
	for range 10 {
		profileID := f.RegisterResident("A").Profile.ID
		for range 3 {
			group.Go(func() error { return f.Notice.MarkRead(t.Context(), profileID, id) })
		}
	}
	require.NoError(t, group.Wait())
	assert.Equal(t, 10, f.getReadCount(id))
}

func TestReadingOfInvisibleNoticeIsAcceptedAndNotCounted(t *testing.T) {
	f := setUp(t)
	id := f.publish("B", "For B")
	f.markRead(id)
	f.markRead(uuid.New())
	assert.Zero(t, f.getReadCount(id))
}

func TestBodyArrivesWithItsLinks(t *testing.T) {
	f := setUp(t)
	id := f.publish("A", "Notice")
	require.NoError(t, f.Notice.Edit(t.Context(), f.admin, id, notice.Content{Municipality: "A", Title: "Notice", Body: "Call\r\n000-555-0110"}))

	body := testkit.Decode[oapi.Notice](f.send("GET", "/notices/"+id.String()), 200).Body

	assert.Equal(t, []oapi.NoticeSegment{{Text: "Call\n"}, {Text: "000-555-0110", URL: new("tel:000-555-0110")}}, body)
}

func TestPushTokenReplacesPreviousOne(t *testing.T) {
	f := setUp(t)
	for _, token := range []string{"first", "second"} {
		request := testkit.Request{Method: "PUT", Path: "/push-token", Token: f.resident.Token, Body: oapi.PushToken{Token: token, Platform: "ios"}}
		require.Equal(t, 204, f.Send(request).Code)
	}
	assert.Equal(t, 1, f.QueryInt("SELECT count(*) FROM push_tokens WHERE token = 'second'"))
}
