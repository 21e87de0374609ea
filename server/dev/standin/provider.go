package standin

import (
	"bytes"
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"io"
	"log"
	"net"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapserver"
	"github.com/emersion/go-imap/v2/imapserver/imapmemserver"
	"github.com/emersion/go-smtp"

	"dialpost.example/server/internal/provider"
)

const (
	// ProviderDomain is the stand-in's domain. Its servers have the names and ports that the app suggests.
	ProviderDomain = "post.example"
	// ProviderPassword logs in any address. A mailbox is created, with sample mail, at its first login.
	ProviderPassword = "dialpost-dev"
)

// Provider is a mail provider with IMAP and SMTP servers, each with implicit TLS and with STARTTLS.
// Its mailboxes are in memory.
type Provider struct {
	// IsDown makes new connections fail.
	IsDown atomic.Bool
	// IsIMAPDown is IsDown for the IMAP server alone.
	IsIMAPDown  atomic.Bool
	Certificate Certificate

	// listeners is keyed by the public "host:port".
	listeners  map[string]net.Listener
	imapServer *imapserver.Server
	mutex      sync.Mutex
	mailboxes  map[string]*ProviderMailbox
}

// ProviderMailbox is one user's folders at a Provider.
type ProviderMailbox struct {
	*imapmemserver.User
	password atomic.Pointer[string]
	// connections is the set of logged-in net.Conn values.
	connections sync.Map
}

// StartProvider starts the servers on free loopback ports.
func StartProvider() (*Provider, error) {
	certificate, err := NewCertificate("*." + ProviderDomain)
	if err != nil {
		return nil, err
	}
	keyPair, err := tls.X509KeyPair(certificate.PEM, certificate.KeyPEM)
	if err != nil {
		return nil, err
	}
	tlsConfig := &tls.Config{Certificates: []tls.Certificate{keyPair}}
	p := &Provider{Certificate: certificate, listeners: map[string]net.Listener{}, mailboxes: map[string]*ProviderMailbox{}}
	p.imapServer = imapserver.New(&imapserver.Options{
		NewSession: func(connection *imapserver.Conn) (imapserver.Session, *imapserver.GreetingData, error) {
			return &providerIMAPSession{provider: p, connection: connection}, nil, nil
		},
		Caps:      imap.CapSet{imap.CapIMAP4rev1: {}, imap.CapMove: {}, imap.CapUIDPlus: {}},
		TLSConfig: tlsConfig,
		Logger:    log.New(io.Discard, "", 0),
	})
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &providerSMTPSession{provider: p}, nil
	}))
	smtpServer.TLSConfig, smtpServer.ErrorLog = tlsConfig, log.New(io.Discard, "", 0)
	return p, errors.Join(
		p.listen("imap."+ProviderDomain+":993", tlsConfig, p.imapServer.Serve),
		p.listen("imap."+ProviderDomain+":143", nil, p.imapServer.Serve),
		p.listen("smtp."+ProviderDomain+":465", tlsConfig, smtpServer.Serve),
		p.listen("smtp."+ProviderDomain+":587", nil, smtpServer.Serve),
	)
}

func (p *Provider) listen(publicAddress string, implicitTLS *tls.Config, serve func(net.Listener) error) error {
	var listener net.Listener
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	if err != nil {
		return fmt.Errorf("start provider stand-in: %w", err)
	}
	if implicitTLS != nil {
		listener = tls.NewListener(listener, implicitTLS)
	}
	p.listeners[publicAddress] = listener
	go func() { _ = serve(listener) }() // serve returns when Close closes the listener.
	return nil
}

// Close stops the servers.
func (p *Provider) Close() {
	_ = p.imapServer.Close()
	for _, listener := range p.listeners {
		_ = listener.Close()
	}
}

// Dial connects to the server with the public address. No other host exists.
func (p *Provider) Dial(ctx context.Context, publicAddress string) (net.Conn, error) {
	listener, isKnown := p.listeners[publicAddress]
	if !isKnown {
		return nil, &net.DNSError{Err: "no such host", Name: publicAddress, IsNotFound: true}
	}
	if p.IsDown.Load() || p.IsIMAPDown.Load() && strings.HasPrefix(publicAddress, "imap.") {
		return nil, errors.New("provider stand-in is down")
	}
	return new(net.Dialer).DialContext(ctx, "tcp", listener.Addr().String())
}

// GetSMTPAddress returns the loopback address of the SMTP server with implicit TLS, for another process.
func (p *Provider) GetSMTPAddress() string {
	return p.listeners["smtp."+ProviderDomain+":465"].Addr().String()
}

// NewConnector returns a connector that sends .example hosts to the stand-in, and treats any other
// host as production does.
func (p *Provider) NewConnector(policy provider.Config) (*provider.Connector, error) {
	roots, err := x509.SystemCertPool()
	if err != nil {
		return nil, err
	}
	roots.AppendCertsFromPEM(p.Certificate.PEM)
	return &provider.Connector{RootCAs: roots, Dial: func(ctx context.Context, address string) (net.Conn, error) {
		if strings.Contains(address, ".example:") {
			return p.Dial(ctx, address)
		}
		return policy.Dial(ctx, address)
	}}, nil
}

// NewProviderSettings returns the settings with which address logs in to a Provider.
func NewProviderSettings(address string) provider.Settings {
	return provider.Settings{
		IMAP:     provider.Server{Host: "imap." + ProviderDomain, Port: 993, Security: provider.SecurityTLS, Username: address},
		SMTP:     provider.Server{Host: "smtp." + ProviderDomain, Port: 465, Security: provider.SecurityTLS, Username: address},
		Password: ProviderPassword,
	}
}

// CreateEmptyMailbox gives address a mailbox with only an empty Inbox.
func (p *Provider) CreateEmptyMailbox(address string) *ProviderMailbox {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.mailboxes[address] = newProviderMailbox(address)
	return p.mailboxes[address]
}

// GetMailbox returns the mailbox of address, and creates it with sample mail if it is new.
func (p *Provider) GetMailbox(address string) *ProviderMailbox {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.mailboxes[address] == nil {
		p.mailboxes[address] = newProviderMailbox(address)
		addSampleMail(p.mailboxes[address], address)
	}
	return p.mailboxes[address]
}

func newProviderMailbox(address string) *ProviderMailbox {
	mailbox := &ProviderMailbox{User: imapmemserver.NewUser(address, "")}
	mailbox.SetPassword(ProviderPassword)
	_ = mailbox.Create(provider.InboxName, nil) // A new user has no folder to collide with.
	return mailbox
}

// SetPassword applies to later logins.
func (m *ProviderMailbox) SetPassword(password string) {
	m.password.Store(&password)
}

// EndSessions disconnects the mailbox's IMAP clients.
func (m *ProviderMailbox) EndSessions() {
	for connection := range m.connections.Range {
		_ = connection.(net.Conn).Close()
	}
	m.connections.Clear()
}

// AddMessage stores raw in the folder, which it creates if needed.
func (m *ProviderMailbox) AddMessage(folderName string, raw []byte, receivedAt time.Time, flags ...imap.Flag) {
	// Creating fails only if the folder exists, and appending only if it does not.
	_ = m.Create(folderName, nil)
	_, _ = m.Append(folderName, bytes.NewReader(raw), &imap.AppendOptions{Time: receivedAt, Flags: flags})
}

// logIn returns the mailbox of address, or nil if password is wrong.
func (p *Provider) logIn(address, password string) *ProviderMailbox {
	if mailbox := p.GetMailbox(address); *mailbox.password.Load() == password {
		return mailbox
	}
	return nil
}
