package outgoing

import (
	"crypto/tls"
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/standin"
)

// startRelayWithLogin returns the settings of a server that takes mail only after TLS and a login.
func startRelayWithLogin(t *testing.T, mode TLSMode) Relay {
	t.Helper()
	server, err := standin.StartProvider()
	require.NoError(t, err)
	t.Cleanup(server.Close)
	publicPort := map[TLSMode]string{tlsStartTLS: ":587", tlsImplicit: ":465"}[mode]
	connection, err := server.Dial(t.Context(), "smtp."+standin.ProviderDomain+publicPort)
	require.NoError(t, err)
	defer connection.Close()
	return Relay{
		Host: "127.0.0.1", Port: connection.RemoteAddr().(*net.TCPAddr).Port, TLSMode: mode,
		Username: "relay@" + standin.ProviderDomain, Password: standin.ProviderPassword, rootCAs: server.Certificate.GetRoots(),
	}
}

func TestRelayAcceptsMailAfterTLSAndLogin(t *testing.T) {
	for _, mode := range []TLSMode{tlsStartTLS, tlsImplicit} {
		t.Run(string(mode), func(t *testing.T) {
			delivery := &Delivery{Address: "maya@harbour.example"}

			err := runTransaction(t.Context(), t, startRelayWithLogin(t, mode), delivery, func() error { return nil })

			require.NoError(t, err)
			assert.Equal(t, deliveryDelivered, delivery.State)
		})
	}
}

func TestRelayWithWrongPasswordIsNotUsed(t *testing.T) {
	relay := startRelayWithLogin(t, tlsStartTLS)
	relay.Password = "wrong"

	_, err := relay.dial(t.Context(), "dialpost.example")

	assert.ErrorContains(t, err, "535")
}

func TestRelayWithUntrustedCertificateIsNotUsed(t *testing.T) {
	relay := startRelayWithLogin(t, tlsStartTLS)
	relay.rootCAs = nil

	_, err := relay.dial(t.Context(), "dialpost.example")

	assert.ErrorAs(t, err, new(*tls.CertificateVerificationError))
}
