//go:build !integration

package imapsync_test

import (
	"crypto/tls"
	"net"
	"testing"

	"dialpost.example/server/dev/standin"
)

// startBackend returns the in-process provider. With the integration tag, the same tests use Dovecot.
func startBackend(t *testing.T, standIn *standin.Provider) backend {
	t.Helper()
	standIn.CreateEmptyMailbox(accountAddress)
	host := "imap." + standin.ProviderDomain
	return backend{password: standin.ProviderPassword, dial: func() (net.Conn, error) {
		socket, err := standIn.Dial(t.Context(), host+":993")
		return tls.Client(socket, &tls.Config{ServerName: host, RootCAs: standIn.Certificate.GetRoots()}), err
	}}
}
