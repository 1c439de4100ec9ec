package console_test

import (
	"bytes"
	"image"
	"image/png"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/notice"
	"sanpoint.app/server/internal/testkit"
)

const noticeTitle = "Park closure"

func init() {
	forNotice := func(status, suffix string, form url.Values) func(*testing.T, *testkit.Fixture) accessRequest {
		return func(t *testing.T, f *testkit.Fixture) accessRequest {
			return accessRequest{path: createNotice(t, f, "A", status) + suffix, form: form}
		}
	}
	const path, role = "/console/notices/{id}", audit.Operator
	registerAccessCases(
		accessCase{pattern: "GET /console/notices", role: role, arrange: func(t *testing.T, f *testkit.Fixture) accessRequest {
			createNotice(t, f, "A", notice.StatusPublished)
			return accessRequest{privateText: noticeTitle}
		}},
		accessCase{pattern: "GET /console/notices/new", role: role},
		accessCase{pattern: "POST /console/notices/new", role: role, arrange: func(*testing.T, *testkit.Fixture) accessRequest {
			return accessRequest{form: newNoticeForm("A"), namesRecord: true}
		}},
		accessCase{pattern: "GET " + path, role: role, arrange: forNotice(notice.StatusPublished, "", nil)},
		accessCase{pattern: "GET " + path + "/edit", role: role, arrange: forNotice(notice.StatusDraft, "/edit", nil)},
		accessCase{pattern: "POST " + path + "/edit", role: role, arrange: forNotice(notice.StatusDraft, "/edit", newNoticeForm(""))},
		accessCase{pattern: "POST " + path + "/schedule", role: role, arrange: forNotice(notice.StatusDraft, "/schedule", url.Values{"publishAt": {"2027-02-01T09:00"}})},
		accessCase{pattern: "POST " + path + "/unschedule", role: role, arrange: forNotice(notice.StatusScheduled, "/unschedule", nil)},
		accessCase{pattern: "POST " + path + "/publish", role: role, arrange: forNotice(notice.StatusDraft, "/publish", nil)},
		accessCase{pattern: "POST " + path + "/withdraw", role: role, arrange: forNotice(notice.StatusPublished, "/withdraw", nil)},
		accessCase{pattern: "POST " + path + "/delete", role: role, arrange: forNotice(notice.StatusDraft, "/delete", nil)},
	)
}

// createNotice returns the console path of a new notice with status.
func createNotice(t *testing.T, f *testkit.Fixture, municipality, status string) string {
	admin := f.CreateActor(audit.Admin, "")
	id, err := f.Notice.CreateDraft(t.Context(), admin, notice.Content{Municipality: municipality, Title: noticeTitle, Body: "Details"})
	require.NoError(t, err)
	switch status {
	case notice.StatusScheduled:
		require.NoError(t, f.Notice.Schedule(t.Context(), admin, id, f.Clock.Now().Add(time.Hour)))
	case notice.StatusPublished:
		require.NoError(t, f.Notice.Publish(t.Context(), admin, id))
	}
	return "/console/notices/" + id.String()
}

func newNoticeForm(municipality string) url.Values {
	return url.Values{"municipality": {municipality}, "title": {noticeTitle}, "body": {"Details"}}
}

func newImageUpload(t *testing.T) map[string][]byte {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, 8, 8))))
	return map[string][]byte{"image": encoded.Bytes()}
}

func signInNoticeOperator(t *testing.T) *client {
	t.Parallel()
	return signIn(t, testkit.New(t), audit.Operator, "A")
}

func TestNoticePreviewShowsMarkupAsTextAndLinksAddresses(t *testing.T) {
	form := newNoticeForm("A")
	form.Set("body", "<b>Bold</b> https://aoba.example/walk")

	preview := signInNoticeOperator(t).post("/console/notices/new", form).followRedirect()

	assert.Equal(t, "<b>Bold</b> https://aoba.example/walk", preview.getText("article .prose"))
	assert.Equal(t, "https://aoba.example/walk", preview.find("article a").AttrOr("href", ""))
}

func TestNoticePreviewShowsUploadedImage(t *testing.T) {
	browser := signInNoticeOperator(t)
	preview := browser.upload("/console/notices/new", newNoticeForm("A"), newImageUpload(t)).followRedirect()
	assert.Equal(t, "image/jpeg", browser.get(preview.find("article img").AttrOr("src", "")).Header().Get("Content-Type"))
}

func TestRefusedImageKeepsTypedNotice(t *testing.T) {
	refused := signInNoticeOperator(t).upload("/console/notices/new", newNoticeForm("A"), map[string][]byte{"image": []byte("%PDF-1.7")})

	assert.Contains(t, refused.requireStatus(422).getFieldError("image"), "JPEG, PNG or WebP")
	assert.Equal(t, noticeTitle, refused.getFieldValue("title"))
}

func TestRefusedNoticeKeepsUploadedImage(t *testing.T) {
	browser, form := signInNoticeOperator(t), newNoticeForm("A")
	form.Set("title", strings.Repeat("x", notice.MaxTitleLength+1))
	refused := browser.upload("/console/notices/new", form, newImageUpload(t)).requireStatus(422)

	form.Set("title", noticeTitle)
	form.Set("imageId", refused.getFieldValue("imageId"))

	assert.Equal(t, 1, browser.post("/console/notices/new", form).followRedirect().find("article img").Length())
}

func TestNoticeImageCanBeRemoved(t *testing.T) {
	browser, form := signInNoticeOperator(t), newNoticeForm("A")
	editPath := browser.upload("/console/notices/new", form, newImageUpload(t)).Header().Get("Location") + "/edit"

	form.Set("imageId", browser.get(editPath).getFieldValue("imageId"))
	form.Set("removeImage", "true")

	assert.Zero(t, browser.post(editPath, form).followRedirect().find("article img").Length())
}

func TestNoticeIsScheduledInProgramTime(t *testing.T) {
	browser := signInNoticeOperator(t)
	browser.post(createNotice(t, browser.fixture, "A", notice.StatusDraft)+"/schedule", url.Values{"publishAt": {"2027-02-01T09:00"}}).followRedirect()
	assert.Equal(t, 1, browser.fixture.QueryInt("SELECT count(*) FROM notices WHERE published_at = '2027-02-01T00:00Z'"))
}

func TestPastNoticeScheduleIsExplained(t *testing.T) {
	browser := signInNoticeOperator(t)
	refused := browser.post(createNotice(t, browser.fixture, "A", notice.StatusDraft)+"/schedule", url.Values{"publishAt": {"2027-01-01T09:00"}})
	assert.Contains(t, refused.requireStatus(422).getFieldError("publishAt"), "in the future")
}

func TestAdminDraftsNoticeForBothMunicipalities(t *testing.T) {
	t.Parallel()
	preview := signIn(t, testkit.New(t), audit.Admin, "").post("/console/notices/new", newNoticeForm("both")).followRedirect()
	assert.Contains(t, preview.getText(".facts"), "Both municipalities")
}

func TestOperatorIsOfferedNoActionOnProgramWideNotice(t *testing.T) {
	browser := signInNoticeOperator(t)
	page := browser.get(createNotice(t, browser.fixture, "", notice.StatusPublished)).requireStatus(200)
	assert.Zero(t, page.find("main .button").Length())
}

func TestNoticeListIsSearchedByTitle(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	createNotice(t, fixture, "A", notice.StatusPublished)
	browser := signIn(t, fixture, audit.Operator, "A")

	assert.Contains(t, browser.get("/console/notices?q=CLOSURE").getText("main"), noticeTitle)
	assert.NotContains(t, browser.get("/console/notices?q=festival").getText("main"), noticeTitle)
}
