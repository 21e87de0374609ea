package provider

import (
	"context"
	"errors"
	"net"
	"net/netip"
	"slices"
	"syscall"
)

// ErrAddressNotAllowed reports an address that is not public and not in an allowed network.
var ErrAddressNotAllowed = errors.New("address is not public and not in PROVIDER_ALLOWED_NETWORKS")

// Config holds the operator's settings.
type Config struct {
	// AllowedNetworks lists the non-public networks in which corporate mail servers may be reached.
	AllowedNetworks []netip.Prefix `env:"PROVIDER_ALLOWED_NETWORKS"`
}

var (
	globalIPv6Network = netip.MustParsePrefix("2000::/3")
	nat64Network      = netip.MustParsePrefix("64:ff9b::/96")
	// specialNetworks are the IANA special-purpose ranges that netip's predicates do not cover.
	specialNetworks = []netip.Prefix{
		netip.MustParsePrefix("0.0.0.0/8"),       // This network
		netip.MustParsePrefix("100.64.0.0/10"),   // Carrier-grade NAT, and some clouds' internal services
		netip.MustParsePrefix("192.0.0.0/24"),    // Protocol assignments
		netip.MustParsePrefix("192.0.2.0/24"),    // Documentation
		netip.MustParsePrefix("192.88.99.0/24"),  // 6to4 relays
		netip.MustParsePrefix("198.18.0.0/15"),   // Benchmarking
		netip.MustParsePrefix("198.51.100.0/24"), // Documentation
		netip.MustParsePrefix("203.0.113.0/24"),  // Documentation
		netip.MustParsePrefix("240.0.0.0/4"),     // Reserved
		netip.MustParsePrefix("2001::/23"),       // Protocol assignments, including Teredo
		netip.MustParsePrefix("2001:db8::/32"),   // Documentation
		netip.MustParsePrefix("2002::/16"),       // 6to4
		netip.MustParsePrefix("3fff::/20"),       // Documentation
	}
)

// IsAllowed reports whether the server may connect to address on a user's request. An IPv6 address
// that embeds an IPv4 address is judged by that address.
func (c Config) IsAllowed(address netip.Addr) bool {
	address = address.Unmap().WithZone("")
	if nat64Network.Contains(address) {
		octets := address.As16()
		address = netip.AddrFrom4([4]byte(octets[12:]))
	}
	containsAddress := func(network netip.Prefix) bool { return network.Contains(address) }
	if slices.ContainsFunc(c.AllowedNetworks, containsAddress) {
		return true
	}
	return address.IsGlobalUnicast() && !address.IsPrivate() && !slices.ContainsFunc(specialNetworks, containsAddress) &&
		(address.Is4() || globalIPv6Network.Contains(address))
}

// Dial opens a TCP connection, or returns ErrAddressNotAllowed. It checks each address after name
// resolution and just before connecting, so a DNS answer that changes cannot evade the policy.
func (c Config) Dial(ctx context.Context, address string) (net.Conn, error) {
	dialer := net.Dialer{Control: func(_, resolvedAddress string, _ syscall.RawConn) error {
		if target, err := netip.ParseAddrPort(resolvedAddress); err != nil || !c.IsAllowed(target.Addr()) {
			return ErrAddressNotAllowed
		}
		return nil
	}}
	return dialer.DialContext(ctx, "tcp", address)
}
