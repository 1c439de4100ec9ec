package console

import (
	"net/http"
	"net/url"
	"time"
)

const (
	sessionCookie      = "sanpoint_session"
	languageCookie     = "sanpoint_language"
	municipalityCookie = "sanpoint_municipality"
	flashCookie        = "sanpoint_flash"

	untilBrowserCloses = time.Duration(0)
	flashLifetime      = time.Minute
	preferenceLifetime = 365 * 24 * time.Hour
)

// getCookie returns "" for a missing or malformed cookie.
func (r *request) getCookie(name string) string {
	cookie, err := r.Cookie(r.console.qualifyCookieName(name))
	if err != nil {
		return ""
	}
	value, _ := url.QueryUnescape(cookie.Value)
	return value
}

func (r *request) setCookie(name, value string, lifetime time.Duration) {
	http.SetCookie(r.writer, &http.Cookie{
		Name: r.console.qualifyCookieName(name), Value: url.QueryEscape(value), Path: "/", MaxAge: int(lifetime.Seconds()),
		HttpOnly: true, Secure: r.console.isHTTPS, SameSite: http.SameSiteLaxMode,
	})
}

func (r *request) deleteCookie(name string) {
	r.setCookie(name, "", -time.Second)
}

// qualifyCookieName adds the prefix that stops a sibling domain from setting the cookie.
func (c *console) qualifyCookieName(name string) string {
	if c.isHTTPS {
		return "__Host-" + name
	}
	return name
}
