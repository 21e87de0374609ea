package provider_test

import (
	"net"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/provider"
)

// IsAllowed is a pure function: these tests connect to none of the addresses.

func TestIsAllowedRefusesNonPublicAddresses(t *testing.T) {
	for _, address := range []string{
		"0.0.0.0", "0.1.2.3", "127.0.0.1", "10.0.0.1", "172.16.0.1", "192.168.1.1", "169.254.1.1", "100.64.0.1", "192.0.0.8",
		"198.18.0.1", "224.0.0.1", "255.255.255.255", "::", "::1", "fe80::1%eth0", "fd00::1", "fec0::1", "ff02::1",
		"::ffff:10.0.0.1", "::10.0.0.1", "64:ff9b::7f00:1", "2002:7f00:1::", "2001::1",
	} {
		assert.False(t, provider.Config{}.IsAllowed(netip.MustParseAddr(address)), address)
	}
}

func TestIsAllowedAcceptsPublicAddresses(t *testing.T) {
	for _, address := range []string{"172.32.0.1", "100.128.0.1", "::ffff:172.32.0.1", "64:ff9b::ac20:1", "2400::1"} {
		assert.True(t, provider.Config{}.IsAllowed(netip.MustParseAddr(address)), address)
	}
}

func TestIsAllowedAcceptsOnlyTheOperatorsNetworks(t *testing.T) {
	config := provider.Config{AllowedNetworks: []netip.Prefix{netip.MustParsePrefix("10.1.0.0/16")}}

	assert.True(t, config.IsAllowed(netip.MustParseAddr("10.1.2.3")))
	assert.False(t, config.IsAllowed(netip.MustParseAddr("10.2.0.1")))
}

// listenOnLoopback returns a listener that accepts connections and never answers.
func listenOnLoopback(t *testing.T) *net.TCPAddr {
	t.Helper()
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener.Addr().(*net.TCPAddr)
}

func TestDialRefusesLoopback(t *testing.T) {
	_, err := provider.Config{}.Dial(t.Context(), listenOnLoopback(t).String())

	assert.ErrorIs(t, err, provider.ErrAddressNotAllowed)
}

func TestDialChecksTheAddressThatANameResolvesTo(t *testing.T) {
	_, port, _ := net.SplitHostPort(listenOnLoopback(t).String())

	_, err := provider.Config{}.Dial(t.Context(), "localhost:"+port)

	assert.ErrorIs(t, err, provider.ErrAddressNotAllowed)
}

func TestDialReachesAnAllowedNetwork(t *testing.T) {
	config := provider.Config{AllowedNetworks: []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}}

	connection, err := config.Dial(t.Context(), listenOnLoopback(t).String())

	require.NoError(t, err)
	assert.NoError(t, connection.Close())
}
