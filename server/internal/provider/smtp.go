package provider

import (
	"context"
	"crypto/tls"
	"errors"
	"net"
	"net/textproto"
	"slices"
	"strings"

	"github.com/wneessen/go-mail/smtp"
)

// ConnectSMTP returns an authenticated client. ctx bounds only the connecting; the caller closes the
// client. Every error is a *ConnectError.
func (c *Connector) ConnectSMTP(ctx context.Context, settings Settings) (client *smtp.Client, err error) {
	err = c.connect(ctx, SideSMTP, settings.SMTP, func(connection net.Conn, tlsConfig *tls.Config) (err error) {
		if client, err = smtp.NewClient(connection, settings.SMTP.Host); err != nil {
			return err
		}
		client.ErrorHandlerRegistry = smtp.NewErrorHandlerRegistry()
		if settings.SMTP.Security == SecurityStartTLS {
			if err := client.StartTLS(tlsConfig); err != nil {
				return errors.Join(errStartTLSFailed, err)
			}
		}
		return logInSMTP(client, settings)
	})
	return client, err
}

func logInSMTP(client *smtp.Client, settings Settings) error {
	const allowsPlaintext = false
	server := settings.SMTP
	hasAuthentication, mechanisms := client.Extension("AUTH")
	if !hasAuthentication {
		return errors.New("server does not offer AUTH")
	}
	mechanism := smtp.LoginAuth(server.Username, settings.Password, server.Host, allowsPlaintext)
	if slices.Contains(strings.Fields(strings.ToUpper(mechanisms)), "PLAIN") {
		mechanism = smtp.PlainAuth("", server.Username, settings.Password, server.Host, allowsPlaintext)
	}
	err := client.Auth(mechanism)
	if reply, isReply := errors.AsType[*textproto.Error](err); isReply && reply.Code >= 500 {
		return errLoginRefused
	}
	return err
}
