package notice_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/problem"
)

func TestPhoneIsToldOfPublicationAndWithdrawalButNotOfDraft(t *testing.T) {
	f := setUp(t)
	socket := f.StartLiveServer().Connect(f.resident.Token)
	id := f.createDraft("A", "Draft")

	require.NoError(t, f.Notice.Edit(t.Context(), f.admin, id, newContent("A", "Edited")))
	require.NoError(t, f.Notice.Publish(t.Context(), f.admin, id))
	require.NoError(t, f.Notice.Withdraw(t.Context(), f.admin, id))

	assert.Equal(t, oapi.LiveMessageTypeNoticePublished, socket.Receive().Type)
	assert.Equal(t, oapi.LiveMessageTypeNoticesChanged, socket.Receive().Type)
}

func TestPublicationCarriesNotificationText(t *testing.T) {
	f := setUp(t)
	socket := f.StartLiveServer().Connect(f.resident.Token)
	f.publish("A", "New course")
	assert.Equal(t, &oapi.NotificationText{Title: "New course", Body: "Details follow."}, socket.Receive().Notification)
}

func TestPublishingTwiceIsConflict(t *testing.T) {
	f := setUp(t)
	assert.Equal(t, problem.Conflict, problem.CodeOf(f.Notice.Publish(t.Context(), f.admin, f.publish("A", "Notice"))))
}

func TestScheduledNoticeIsHiddenUntilDue(t *testing.T) {
	f := setUp(t)
	require.NoError(t, f.Notice.Schedule(t.Context(), f.admin, f.createDraft("A", "Later"), f.Clock.Now().Add(time.Hour)))
	require.NoError(t, f.Notice.PublishDue(t.Context()))
	assert.Empty(t, f.listTitles())
}

func TestDueNoticeIsPublishedAndAnnouncedOnce(t *testing.T) {
	f := setUp(t)
	socket := f.StartLiveServer().Connect(f.resident.Token)
	dueID := f.createDraft("A", "Due")
	require.NoError(t, f.Notice.Schedule(t.Context(), f.admin, dueID, f.Clock.Now().Add(time.Hour)))
	f.Time.Advance(48 * time.Hour)

	require.NoError(t, f.Notice.PublishDue(t.Context()))
	require.NoError(t, f.Notice.PublishDue(t.Context()))
	nextID := f.publish("A", "Next")

	assert.Equal(t, dueID, *socket.Receive().ID)
	assert.Equal(t, nextID, *socket.Receive().ID)
}

func TestUnscheduledNoticeIsNotPublished(t *testing.T) {
	f := setUp(t)
	id := f.createDraft("A", "Cancelled")
	require.NoError(t, f.Notice.Schedule(t.Context(), f.admin, id, f.Clock.Now().Add(time.Hour)))
	require.NoError(t, f.Notice.Unschedule(t.Context(), f.admin, id))
	f.Time.Advance(2 * time.Hour)

	require.NoError(t, f.Notice.PublishDue(t.Context()))

	assert.Empty(t, f.listTitles())
}

func TestScheduleOutsideNextYearIsRefused(t *testing.T) {
	f := setUp(t)
	id := f.createDraft("A", "Notice")
	for _, publishAt := range []time.Time{f.Clock.Now().Add(-time.Minute), f.Clock.Now().AddDate(1, 0, 1)} {
		assert.Equal(t, problem.InvalidInput, problem.CodeOf(f.Notice.Schedule(t.Context(), f.admin, id, publishAt)))
	}
}

func TestWithdrawnNoticeIsNeitherListedNorUnread(t *testing.T) {
	f := setUp(t)
	require.NoError(t, f.Notice.Withdraw(t.Context(), f.admin, f.publish("A", "Mistake")))
	assert.Equal(t, oapi.NoticePage{Notices: []oapi.NoticeSummary{}}, f.getPage(""))
}

func TestEachStaffActionIsAudited(t *testing.T) {
	f := setUp(t)
	require.NoError(t, f.Notice.Withdraw(t.Context(), f.admin, f.publish("A", "Notice")))
	assert.Equal(t, 3, f.QueryInt("SELECT count(*) FROM audit_entries WHERE action IN ('notice.create', 'notice.publish', 'notice.withdraw')"))
}
