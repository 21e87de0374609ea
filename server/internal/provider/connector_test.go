package provider_test

import (
	"bufio"
	"context"
	"crypto/x509"
	"io"
	"net"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/standin"
	"dialpost.example/server/internal/provider"
)

func startProvider(t *testing.T) (*provider.Connector, provider.Settings) {
	t.Helper()
	standIn, err := standin.StartProvider()
	require.NoError(t, err)
	t.Cleanup(standIn.Close)
	standIn.GetMailbox("other@post.example").SetPassword("different")
	return &provider.Connector{Dial: standIn.Dial, RootCAs: standIn.Certificate.GetRoots()}, standin.NewProviderSettings("jo@post.example")
}

func TestConnectionTest(t *testing.T) {
	for name, testCase := range map[string]struct {
		edit     func(*provider.Settings)
		expected *provider.ConnectError
	}{
		"implicit TLS": {func(*provider.Settings) {}, nil},
		"STARTTLS": {func(s *provider.Settings) {
			s.IMAP.Port, s.IMAP.Security = 143, provider.SecurityStartTLS
			s.SMTP.Port, s.SMTP.Security = 587, provider.SecurityStartTLS
		}, nil},
		"wrong password":      {func(s *provider.Settings) { s.Password = "wrong" }, &provider.ConnectError{Side: "imap", Reason: "loginRefused"}},
		"wrong SMTP login":    {func(s *provider.Settings) { s.SMTP.Username = "other@post.example" }, &provider.ConnectError{Side: "smtp", Reason: "loginRefused"}},
		"unknown SMTP host":   {func(s *provider.Settings) { s.SMTP.Host = "none.example" }, &provider.ConnectError{Side: "smtp", Reason: "hostNotFound"}},
		"TLS on a plain port": {func(s *provider.Settings) { s.IMAP.Port = 143 }, &provider.ConnectError{Side: "imap", Reason: "tlsFailed"}},
	} {
		t.Run(name, func(t *testing.T) {
			connector, settings := startProvider(t)
			testCase.edit(&settings)

			assert.Equal(t, testCase.expected, connector.Test(t.Context(), settings))
		})
	}
}

func TestConnectionTestRefusesAnUntrustedCertificate(t *testing.T) {
	connector, settings := startProvider(t)
	connector.RootCAs = x509.NewCertPool()

	assert.Equal(t, &provider.ConnectError{Side: "imap", Reason: "certificateInvalid"}, connector.Test(t.Context(), settings))
}

func TestConnectionTestEndsWhenTheServerIsSilent(t *testing.T) {
	address := listenOnLoopback(t).String()
	connector := provider.Connector{Dial: func(ctx context.Context, _ string) (net.Conn, error) {
		return new(net.Dialer).DialContext(ctx, "tcp", address)
	}}
	ctx, cancel := context.WithTimeout(t.Context(), 100*time.Millisecond)
	defer cancel()

	actual := connector.Test(ctx, standin.NewProviderSettings("jo@post.example"))

	assert.Equal(t, &provider.ConnectError{Side: "imap", Reason: "timedOut"}, actual)
}

func TestPasswordIsNotSentWhenStartTLSIsRefused(t *testing.T) {
	clientSide, serverSide := net.Pipe()
	received := make(chan string)
	go func() {
		var transcript strings.Builder
		_, _ = io.WriteString(serverSide, "* OK [CAPABILITY IMAP4rev1] ready\r\n")
		for lines := bufio.NewScanner(serverSide); lines.Scan(); {
			tag, command, _ := strings.Cut(lines.Text(), " ")
			transcript.WriteString(command)
			_, _ = io.WriteString(serverSide, tag+" BAD unsupported\r\n")
		}
		received <- transcript.String()
	}()
	connector := provider.Connector{Dial: func(context.Context, string) (net.Conn, error) { return clientSide, nil }}
	settings := standin.NewProviderSettings("jo@post.example")
	settings.IMAP.Security = provider.SecurityStartTLS

	_, err := connector.ConnectIMAP(t.Context(), settings, nil)

	require.Equal(t, &provider.ConnectError{Side: "imap", Reason: "tlsFailed"}, err)
	assert.Equal(t, "STARTTLS", <-received)
}

func TestNormalizeReadsAPastedHost(t *testing.T) {
	for host, expected := range map[string]provider.Server{
		"\tIMAP. Corp.Example\n":      {Host: "imap.corp.example", Port: 993},
		"imap.corp.example:1993":      {Host: "imap.corp.example", Port: 1993},
		"imaps://imap.corp.example/":  {Host: "imap.corp.example", Port: 993},
		"\u202Dｉｍａｐ。corp.example：143": {Host: "imap.corp.example", Port: 143},
		"邮件.example":                  {Host: "xn--5nq051n.example", Port: 993},
		"[2001:DB8::1]:143":           {Host: "2001:db8::1", Port: 143},
	} {
		server := provider.Server{Host: host, Port: 993}

		actual, err := provider.Settings{IMAP: server, SMTP: server}.Normalize()

		require.NoError(t, err, host)
		assert.Equal(t, expected, actual.IMAP, host)
	}
}

func TestNormalizeRefusesAnInvalidHost(t *testing.T) {
	for _, host := range []string{" ", "jo@corp.example", "corp.example:imap", "corp.example:70000", "corp.example/mail"} {
		server := provider.Server{Host: host, Port: 993}

		_, err := provider.Settings{IMAP: server, SMTP: server}.Normalize()

		assert.ErrorIs(t, err, provider.ErrInvalidHost, host)
	}
}
