package console

import (
	"bytes"
	"fmt"
	"mime"
	"net/url"
	"path"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/staff"
)

// view is the root value of every page template.
type view struct {
	// Data is what the handler passed to render.
	Data any
	Form formState
	// Member and Sidebar are nil when nobody is signed in.
	Member  *staff.Member
	Sidebar *sidebar
	Flash   string
	URL     *url.URL
}

// Can reports whether the signed-in member has the access of role.
func (v view) Can(role audit.Role) bool {
	return v.Member != nil && v.Member.Role.Includes(role)
}

// MunicipalityName returns the name of the municipality with code.
func (v view) MunicipalityName(code string) string {
	for _, municipality := range v.Sidebar.Municipalities {
		if municipality.Value == code {
			return municipality.Label
		}
	}
	return ""
}

// render responds with templates/<name>.html. The directory of name is the area
// whose messages describe a refusal.
func (r *request) render(name string, data any) error {
	load, exists := r.console.templates[templateKey{name, r.locale.language}]
	if !exists {
		return fmt.Errorf("no template is named %q", name)
	}
	page, err := load()
	if err != nil {
		return fmt.Errorf("parse template %s: %w", name, err)
	}
	root := view{
		Data: data, Form: r.form.toState(r.locale, path.Dir(name)),
		Member: r.member, Flash: r.getCookie(flashCookie), URL: r.pageURL,
	}
	if r.member != nil {
		if root.Sidebar, err = r.loadSidebar(); err != nil {
			return err
		}
	}
	// Buffering keeps a failed template from sending half a page.
	var body bytes.Buffer
	if err := page.ExecuteTemplate(&body, "layout", root); err != nil {
		return fmt.Errorf("execute template %s: %w", name, err)
	}
	if root.Flash != "" {
		r.deleteCookie(flashCookie)
	}
	return r.send("text/html; charset=utf-8", body.Bytes())
}

// sendDownload responds with a file for the browser to save.
func (r *request) sendDownload(fileName, contentType string, content []byte) error {
	r.writer.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": fileName}))
	return r.send(contentType, content)
}

// send returns no write error: the client is gone, and nothing else can be sent to it.
func (r *request) send(contentType string, content []byte) error {
	r.writer.Header().Set("Content-Type", contentType)
	r.writer.WriteHeader(r.status)
	_, _ = r.writer.Write(content)
	return nil
}
