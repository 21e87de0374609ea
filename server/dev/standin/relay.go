package standin

import (
	"fmt"
	"io"
	"net"
	"slices"
	"strings"
	"sync"
	"sync/atomic"

	"github.com/emersion/go-smtp"
)

// RelayedMail is one message that the relay accepted.
type RelayedMail struct {
	Sender     string   `json:"sender"`
	Recipients []string `json:"recipients"`
	Raw        string   `json:"raw"`
}

// Relay is an SMTP server that keeps its messages in memory. The local part of a recipient selects a
// failure: "unknown" gets 550 and "busy" 451 at RCPT, "spam" makes DATA end in 554, and "silent"
// makes the relay keep the message and disconnect without a reply.
type Relay struct {
	Port int
	// IsDown makes the relay answer 421.
	IsDown atomic.Bool

	listener net.Listener
	mutex    sync.Mutex
	mails    []RelayedMail
}

// StartRelay starts a relay without TLS or authentication on a free loopback port.
func StartRelay() (*Relay, error) {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	if err != nil {
		return nil, fmt.Errorf("start relay stand-in: %w", err)
	}
	relay := &Relay{Port: listener.Addr().(*net.TCPAddr).Port, listener: listener}
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &relaySession{relay: relay, connection: connection}, nil
	}))
	go func() { _ = server.Serve(listener) }() // Serve returns when Close closes the listener.
	return relay, nil
}

// Close stops accepting connections.
func (r *Relay) Close() {
	_ = r.listener.Close()
}

// ListMails returns the accepted messages, oldest first.
func (r *Relay) ListMails() []RelayedMail {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return append([]RelayedMail{}, r.mails...)
}

type relaySession struct {
	relay      *Relay
	connection *smtp.Conn
	mail       RelayedMail
}

func (s *relaySession) Mail(sender string, _ *smtp.MailOptions) error {
	if s.relay.IsDown.Load() {
		return &smtp.SMTPError{Code: 421, EnhancedCode: smtp.EnhancedCode{4, 3, 2}, Message: "Service not available"}
	}
	s.mail.Sender = sender
	return nil
}

func (s *relaySession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	switch localPart, _, _ := strings.Cut(recipient, "@"); localPart {
	case "unknown":
		return &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "User unknown"}
	case "busy":
		return &smtp.SMTPError{Code: 451, EnhancedCode: smtp.EnhancedCode{4, 2, 1}, Message: "Try again later"}
	}
	s.mail.Recipients = append(s.mail.Recipients, recipient)
	return nil
}

func (s *relaySession) Data(reader io.Reader) error {
	raw, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	if s.hasRecipient("spam") {
		return &smtp.SMTPError{Code: 554, EnhancedCode: smtp.EnhancedCode{5, 7, 1}, Message: "Message rejected as spam"}
	}
	s.mail.Raw = string(raw)
	s.relay.mutex.Lock()
	s.relay.mails = append(s.relay.mails, s.mail)
	s.relay.mutex.Unlock()
	if s.hasRecipient("silent") {
		return s.connection.Conn().Close()
	}
	return nil
}

func (s *relaySession) hasRecipient(localPart string) bool {
	return slices.ContainsFunc(s.mail.Recipients, func(recipient string) bool { return strings.HasPrefix(recipient, localPart+"@") })
}

func (s *relaySession) Reset() {
	s.mail = RelayedMail{}
}

func (s *relaySession) Logout() error {
	return nil
}
