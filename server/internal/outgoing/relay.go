package outgoing

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"

	gomail "github.com/wneessen/go-mail"
	"github.com/wneessen/go-mail/smtp"
)

var errRelayNotConfigured = errors.New("the relay's host is not set")

// Relay is the operator's SMTP server, which takes home mail to other domains.
// With an empty Host, only home addresses can be reached.
type Relay struct {
	Host    string  `env:"RELAY_HOST"`
	Port    int     `env:"RELAY_PORT" envDefault:"587"`
	TLSMode TLSMode `env:"RELAY_TLS" envDefault:"starttls"`
	// An empty Username skips authentication.
	Username string `env:"RELAY_USERNAME"`
	Password string `env:"RELAY_PASSWORD"`

	// rootCAs verifies the relay. Nil means the system's roots.
	rootCAs *x509.CertPool
}

// TLSMode is how the connection to the relay is encrypted.
type TLSMode string

const (
	tlsImplicit TLSMode = "implicit"
	tlsStartTLS TLSMode = "starttls"
	tlsNone     TLSMode = "none"
)

// UnmarshalText accepts only the three modes.
func (m *TLSMode) UnmarshalText(text []byte) error {
	*m = TLSMode(text)
	if *m != tlsImplicit && *m != tlsStartTLS && *m != tlsNone {
		return errors.New("expected starttls, implicit or none")
	}
	return nil
}

func (r Relay) dial(ctx context.Context, heloName string) (*smtp.Client, error) {
	if r.Host == "" {
		return nil, errRelayNotConfigured
	}
	tlsConfig := &tls.Config{ServerName: r.Host, RootCAs: r.rootCAs, MinVersion: tls.VersionTLS12}
	options := []gomail.Option{gomail.WithPort(r.Port), gomail.WithHELO(heloName), gomail.WithTLSConfig(tlsConfig)}
	switch r.TLSMode {
	case tlsStartTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case tlsImplicit:
		options = append(options, gomail.WithSSL())
	case tlsNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if r.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthPlain), gomail.WithUsername(r.Username), gomail.WithPassword(r.Password))
	}
	client, err := gomail.NewClient(r.Host, options...)
	if err != nil {
		return nil, err
	}
	return client.DialToSMTPClientWithContext(ctx)
}
