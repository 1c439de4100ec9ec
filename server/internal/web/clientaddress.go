// Package web holds the HTTP plumbing that the API and the console share.
package web

import (
	"context"
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

type clientAddressKey struct{}

// One subscriber usually holds a whole IPv6 /64.
const subscriberPrefixBits = 64

// WithClientAddress stores the client's address in the request context.
// X-Forwarded-For is believed only as far as it was written by trustedProxies.
func WithClientAddress(trustedProxies []netip.Prefix, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		address := resolveClientAddress(r, trustedProxies)
		if address.Is6() {
			address = netip.PrefixFrom(address, subscriberPrefixBits).Masked().Addr()
		}
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), clientAddressKey{}, address.String())))
	})
}

// ClientAddress returns the address that rate limits count by.
func ClientAddress(ctx context.Context) string {
	address, _ := ctx.Value(clientAddressKey{}).(string)
	return address
}

func resolveClientAddress(r *http.Request, trustedProxies []netip.Prefix) netip.Addr {
	peer, _ := netip.ParseAddrPort(r.RemoteAddr)
	address := peer.Addr().Unmap()
	hops := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, hop := range slices.Backward(hops) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(address) })
		previous, err := parseHop(strings.TrimSpace(hop))
		if !isTrusted || err != nil {
			break
		}
		address = previous.Unmap()
	}
	return address
}

// parseHop accepts an address with or without a port, since some load balancers append one.
func parseHop(hop string) (netip.Addr, error) {
	if withPort, err := netip.ParseAddrPort(hop); err == nil {
		return withPort.Addr(), nil
	}
	return netip.ParseAddr(hop)
}
