package standin

import (
	"io"
	"strings"
	"time"

	"github.com/emersion/go-imap/v2/imapserver"
	"github.com/emersion/go-imap/v2/imapserver/imapmemserver"
	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"

	"dialpost.example/server/internal/provider"
)

type providerIMAPSession struct {
	// UserSession is nil before the login.
	*imapmemserver.UserSession
	provider   *Provider
	connection *imapserver.Conn
}

func (s *providerIMAPSession) Login(address, password string) error {
	mailbox := s.provider.logIn(address, password)
	if mailbox == nil {
		return imapserver.ErrAuthFailed
	}
	mailbox.connections.Store(s.connection.NetConn(), true)
	s.UserSession = imapmemserver.NewUserSession(mailbox.User)
	return nil
}

// Idle polls, because imapmemserver's own does not announce a change that was made just before IDLE began.
func (s *providerIMAPSession) Idle(writer *imapserver.UpdateWriter, stop <-chan struct{}) error {
	const pollInterval = 10 * time.Millisecond
	for {
		if err := s.Poll(writer, true); err != nil {
			return err
		}
		select {
		case <-stop:
			return nil
		case <-time.After(pollInterval):
		}
	}
}

// providerSMTPSession delivers to addresses at ProviderDomain, and discards mail to others.
type providerSMTPSession struct {
	provider        *Provider
	isAuthenticated bool
	recipients      []string
}

func (*providerSMTPSession) AuthMechanisms() []string {
	return []string{sasl.Plain}
}

func (s *providerSMTPSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, address, password string) error {
		if s.isAuthenticated = s.provider.logIn(address, password) != nil; !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *providerSMTPSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *providerSMTPSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *providerSMTPSession) Data(reader io.Reader) error {
	raw, err := io.ReadAll(reader)
	for _, recipient := range s.recipients {
		if err == nil && strings.HasSuffix(recipient, "@"+ProviderDomain) {
			s.provider.GetMailbox(recipient).AddMessage(provider.InboxName, raw, time.Now())
		}
	}
	return err
}

func (s *providerSMTPSession) Reset() {
	s.recipients = nil
}

func (*providerSMTPSession) Logout() error {
	return nil
}
