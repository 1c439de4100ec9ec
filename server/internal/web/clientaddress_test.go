package web_test

import (
	"net/http"
	"net/http/httptest"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"

	"sanpoint.app/server/internal/web"
)

func TestClientAddress(t *testing.T) {
	t.Parallel()
	const proxy = "198.51.100.1:4000"
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("198.51.100.0/24")}
	for name, test := range map[string]struct {
		peer         string
		forwardedFor []string
		expected     string
	}{
		"is the peer without a proxy":                {"203.0.113.9:4000", nil, "203.0.113.9"},
		"ignores the header of an untrusted peer":    {"203.0.113.9:4000", []string{"192.0.2.1"}, "203.0.113.9"},
		"comes from a trusted proxy's header":        {proxy, []string{"203.0.113.9"}, "203.0.113.9"},
		"ignores hops that the client wrote":         {proxy, []string{"192.0.2.1, 203.0.113.9"}, "203.0.113.9"},
		"skips a chain of trusted proxies":           {proxy, []string{"203.0.113.9, 198.51.100.2"}, "203.0.113.9"},
		"reads repeated headers as one list":         {proxy, []string{"192.0.2.1", "203.0.113.9"}, "203.0.113.9"},
		"drops the port that a proxy appends":        {proxy, []string{"203.0.113.9:51000"}, "203.0.113.9"},
		"is the proxy when its header is malformed":  {proxy, []string{"192.0.2.1, unknown"}, "198.51.100.1"},
		"trusts a proxy with an IPv4-mapped address": {"[::ffff:198.51.100.1]:4000", []string{"203.0.113.9"}, "203.0.113.9"},
		"counts the addresses of an IPv6 /64 as one": {"[2001:db8:1:2:3:4:5:6]:4000", nil, "2001:db8:1:2::"},
	} {
		t.Run(name, func(t *testing.T) {
			request := httptest.NewRequest("GET", "/", nil)
			request.RemoteAddr, request.Header["X-Forwarded-For"] = test.peer, test.forwardedFor
			var address string
			capture := http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) { address = web.ClientAddress(r.Context()) })
			web.WithClientAddress(trustedProxies, capture).ServeHTTP(httptest.NewRecorder(), request)
			assert.Equal(t, test.expected, address)
		})
	}
}
