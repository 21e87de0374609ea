//go:build integration

package imapsync_test

import (
	"context"
	"crypto/tls"
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/localservice"
	"dialpost.example/server/dev/standin"
)

// startBackend returns a real Dovecot, against which every test of this package then runs.
func startBackend(t *testing.T, _ *standin.Provider) backend {
	t.Helper()
	dovecot, err := localservice.StartDovecot(context.WithoutCancel(t.Context()), "mail_fsync = never")
	require.NoError(t, err, "the integration tests need Dovecot")
	t.Cleanup(func() { assert.NoError(t, dovecot.Close()) })
	dialer := tls.Dialer{Config: &tls.Config{RootCAs: dovecot.Certificate.GetRoots()}}
	return backend{password: localservice.DovecotPassword, dial: func() (net.Conn, error) {
		return dialer.DialContext(t.Context(), "tcp", dovecot.IMAPAddress)
	}}
}
