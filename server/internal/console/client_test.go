package console_test

import (
	"bytes"
	"io"
	"mime/multipart"
	"net/http"
	"net/http/cookiejar"
	"net/http/httptest"
	"net/url"
	"strings"
	"sync"
	"testing"

	"github.com/PuerkitoBio/goquery"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/staff"
	"sanpoint.app/server/internal/testkit"
)

const staffPassword = "correct horse battery"

var getStaffPasswordHash = sync.OnceValue(func() string { return staff.HashPassword(staffPassword) })

// client is an English-language browser that keeps cookies and follows no redirect by itself.
type client struct {
	t       *testing.T
	fixture *testkit.Fixture
	cookies http.CookieJar
	header  http.Header
	actor   audit.Actor
	email   string
}

func newClient(t *testing.T, fixture *testkit.Fixture) *client {
	cookies, err := cookiejar.New(nil)
	require.NoError(t, err)
	return &client{t: t, fixture: fixture, cookies: cookies, header: http.Header{"Accept-Language": {"en"}}}
}

// newStaffClient returns a signed-out client for a new member. municipality is "" for an admin.
func newStaffClient(t *testing.T, fixture *testkit.Fixture, role audit.Role, municipality string) *client {
	c := newClient(t, fixture)
	c.actor = fixture.CreateActor(role, municipality)
	c.email = c.actor.StaffID.String() + "@staff.example"
	fixture.Exec("UPDATE staff SET password_hash = $1 WHERE id = $2", getStaffPasswordHash(), c.actor.StaffID)
	return c
}

// signIn returns a signed-in client for a new member. municipality is "" for an admin.
func signIn(t *testing.T, fixture *testkit.Fixture, role audit.Role, municipality string) *client {
	t.Helper()
	c := newStaffClient(t, fixture, role, municipality)
	c.submitSignIn(c.email, staffPassword).requireStatus(http.StatusSeeOther)
	return c
}

func (c *client) submitSignIn(email, password string) response {
	return c.post("/console/sign-in", url.Values{"email": {email}, "password": {password}})
}

func (c *client) get(path string) response {
	return c.send(http.MethodGet, path, "", nil)
}

func (c *client) post(path string, form url.Values) response {
	return c.send(http.MethodPost, path, "application/x-www-form-urlencoded", strings.NewReader(form.Encode()))
}

// upload posts form with files, which maps a field name to a file's content.
func (c *client) upload(path string, form url.Values, files map[string][]byte) response {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for name, values := range form {
		for _, value := range values {
			require.NoError(c.t, writer.WriteField(name, value))
		}
	}
	for name, content := range files {
		part, err := writer.CreateFormFile(name, "upload")
		require.NoError(c.t, err)
		_, err = part.Write(content)
		require.NoError(c.t, err)
	}
	require.NoError(c.t, writer.Close())
	return c.send(http.MethodPost, path, writer.FormDataContentType(), &body)
}

func (c *client) send(method, path, contentType string, body io.Reader) response {
	request := httptest.NewRequestWithContext(c.t.Context(), method, c.fixture.Config.PublicURL+path, body)
	request.Header = c.header.Clone()
	request.Header.Set("Content-Type", contentType)
	for _, cookie := range c.cookies.Cookies(request.URL) {
		request.AddCookie(cookie)
	}
	recorder := httptest.NewRecorder()
	c.fixture.Handler.ServeHTTP(recorder, request)
	result := recorder.Result()
	defer result.Body.Close()
	c.cookies.SetCookies(request.URL, result.Cookies())
	return response{ResponseRecorder: recorder, client: c}
}

type response struct {
	*httptest.ResponseRecorder
	client *client
}

func (r response) requireStatus(expectedStatus int) response {
	r.client.t.Helper()
	require.Equal(r.client.t, expectedStatus, r.Code, r.getText("main"))
	return r
}

// followRedirect requires a 303 response and returns the page that it leads to.
func (r response) followRedirect() response {
	r.client.t.Helper()
	r.requireStatus(http.StatusSeeOther)
	return r.client.get(r.Header().Get("Location")).requireStatus(http.StatusOK)
}

func (r response) find(selector string) *goquery.Selection {
	document, err := goquery.NewDocumentFromReader(bytes.NewReader(r.Body.Bytes()))
	require.NoError(r.client.t, err)
	return document.Find(selector)
}

// getText returns the text of the elements that match selector, with whitespace collapsed.
func (r response) getText(selector string) string {
	return strings.Join(strings.Fields(r.find(selector).Text()), " ")
}

func (r response) getFieldValue(name string) string {
	control := r.find(`main [name="` + name + `"]`)
	return control.AttrOr("value", control.Text())
}

func (r response) getFieldError(name string) string {
	return r.getText(`[id="field-` + name + `-notes"] .field-error`)
}
