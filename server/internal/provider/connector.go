package provider

import (
	"cmp"
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"net"
	"sync"
	"time"
)

const (
	// testTimeout is shorter than the app's 15-second request timeout.
	testTimeout    = 12 * time.Second
	connectTimeout = 45 * time.Second
	// stallTimeout closes a connection that carries no bytes. It must exceed the sync's poll interval.
	stallTimeout = 3 * time.Minute
)

// Connector opens authenticated connections.
type Connector struct {
	// Dial opens a TCP connection to "host:port". Config.Dial enforces the address policy.
	Dial func(ctx context.Context, address string) (net.Conn, error)
	// RootCAs verifies servers. Nil means the system's roots.
	RootCAs *x509.CertPool
}

// Test logs in to both servers and selects the Inbox, within testTimeout. It returns nil if all of
// that works. When both sides fail, it reports the IMAP side.
func (c *Connector) Test(ctx context.Context, settings Settings) *ConnectError {
	ctx, cancel := context.WithTimeout(ctx, testTimeout)
	defer cancel()
	var smtpErr error
	var group sync.WaitGroup
	group.Go(func() { smtpErr = c.testSMTP(ctx, settings) })
	client, imapErr := c.ConnectIMAP(ctx, settings, nil)
	if imapErr == nil {
		_ = client.Close()
	} else {
		cancel()
	}
	group.Wait()
	connectError, _ := errors.AsType[*ConnectError](cmp.Or(imapErr, smtpErr))
	return connectError
}

func (c *Connector) testSMTP(ctx context.Context, settings Settings) error {
	client, err := c.ConnectSMTP(ctx, settings)
	if err == nil {
		_ = client.Close()
	}
	return err
}

// connect dials server and runs logIn on the connection. Neither library takes a context, so the
// connection is closed if ctx ends first. It is also closed when logIn fails, or when it stalls later.
func (c *Connector) connect(ctx context.Context, side Side, server Server, logIn func(net.Conn, *tls.Config) error) error {
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	socket, err := c.Dial(ctx, server.getAddress())
	if err != nil {
		return classifyError(ctx, side, err)
	}
	var connection net.Conn = newMonitoredConnection(socket)
	closeConnection := connection.Close
	stopClosing := context.AfterFunc(ctx, func() { _ = closeConnection() })
	defer stopClosing()

	tlsConfig := &tls.Config{ServerName: server.Host, RootCAs: c.RootCAs, MinVersion: tls.VersionTLS12}
	if server.Security != SecurityStartTLS {
		tlsConnection := tls.Client(connection, tlsConfig)
		connection, err = tlsConnection, tlsConnection.HandshakeContext(ctx)
	}
	if err == nil {
		err = logIn(connection, tlsConfig)
	}
	if err != nil {
		_ = closeConnection()
		return classifyError(ctx, side, err)
	}
	return nil
}

// monitoredConnection closes itself after stallTimeout without traffic. go-imap sets the read
// deadline itself, and waits for a response without one.
type monitoredConnection struct {
	net.Conn
	stallTimer *time.Timer
}

func newMonitoredConnection(socket net.Conn) *monitoredConnection {
	return &monitoredConnection{Conn: socket, stallTimer: time.AfterFunc(stallTimeout, func() { _ = socket.Close() })}
}

func (m *monitoredConnection) Read(buffer []byte) (int, error) {
	byteCount, err := m.Conn.Read(buffer)
	if byteCount > 0 {
		m.stallTimer.Reset(stallTimeout)
	}
	return byteCount, err
}

func (m *monitoredConnection) Write(buffer []byte) (int, error) {
	m.stallTimer.Reset(stallTimeout)
	return m.Conn.Write(buffer)
}

func (m *monitoredConnection) Close() error {
	m.stallTimer.Stop()
	return m.Conn.Close()
}
