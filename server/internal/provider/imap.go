package provider

import (
	"context"
	"crypto/tls"
	"errors"
	"net"
	"slices"
	"strings"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"
	"github.com/emersion/go-sasl"
)

// InboxName is the one mailbox name that every server has.
const InboxName = "INBOX"

// temporaryCodes mark a refusal that a later attempt may not meet (RFC 5530).
var temporaryCodes = []imap.ResponseCode{
	imap.ResponseCodeUnavailable, imap.ResponseCodeInUse, imap.ResponseCodeLimit, imap.ResponseCodeServerBug,
}

// ConnectIMAP logs in and selects the Inbox. handler may be nil. ctx bounds only the connecting; the
// caller closes the client. Every error is a *ConnectError.
func (c *Connector) ConnectIMAP(
	ctx context.Context, settings Settings, handler *imapclient.UnilateralDataHandler,
) (client *imapclient.Client, err error) {
	err = c.connect(ctx, SideIMAP, settings.IMAP, func(connection net.Conn, tlsConfig *tls.Config) (err error) {
		options := &imapclient.Options{TLSConfig: tlsConfig, UnilateralDataHandler: handler}
		if settings.IMAP.Security != SecurityStartTLS {
			client = imapclient.New(connection, options)
		} else if client, err = imapclient.NewStartTLS(connection, options); err != nil {
			return errors.Join(errStartTLSFailed, err)
		}
		return openInbox(client, settings)
	})
	return client, err
}

func openInbox(client *imapclient.Client, settings Settings) error {
	if err := client.WaitGreeting(); err != nil {
		return err
	}
	if err := logInIMAP(client, settings); IsRefusal(err) {
		return errLoginRefused
	} else if err != nil {
		return err
	}
	// NetEase refuses SELECT as an "Unsafe Login" until the client has named itself.
	if client.Caps().Has(imap.CapID) {
		if _, err := client.ID(&imap.IDData{Name: "Dialpost", Version: "1"}).Wait(); err != nil && !IsRefusal(err) {
			return err
		}
	}
	_, err := client.Select(InboxName, nil).Wait()
	if IsRefusal(err) {
		return errMailboxRefused
	}
	return err
}

func logInIMAP(client *imapclient.Client, settings Settings) error {
	if client.Caps().Has(imap.CapLoginDisabled) {
		return client.Authenticate(sasl.NewPlainClient("", settings.IMAP.Username, settings.Password))
	}
	return client.Login(settings.IMAP.Username, settings.Password).Wait()
}

// IsRefusal reports whether err is a NO or BAD response that repeating the command would not change.
// Gmail and others report their connection limit without a response code.
func IsRefusal(err error) bool {
	response, isResponse := errors.AsType[*imap.Error](err)
	return isResponse && response.Type != imap.StatusResponseTypeBye && !slices.Contains(temporaryCodes, response.Code) &&
		!strings.Contains(strings.ToLower(response.Text), "too many")
}
