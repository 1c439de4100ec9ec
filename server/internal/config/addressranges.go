package config

import (
	"fmt"
	"net/netip"
	"strings"
)

// AddressRanges is a list of IP networks. Its text form is comma-separated CIDR prefixes or single addresses.
type AddressRanges []netip.Prefix

// UnmarshalText implements encoding.TextUnmarshaler.
func (r *AddressRanges) UnmarshalText(text []byte) error {
	for _, item := range strings.Fields(strings.ReplaceAll(string(text), ",", " ")) {
		if address, err := netip.ParseAddr(item); err == nil {
			*r = append(*r, netip.PrefixFrom(address, address.BitLen()))
			continue
		}
		prefix, err := netip.ParsePrefix(item)
		if err != nil {
			return fmt.Errorf("%q is neither an IP address nor a CIDR prefix", item)
		}
		*r = append(*r, prefix)
	}
	return nil
}
