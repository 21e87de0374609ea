// Package lmtp receives home mail from the operator's MTA, which owns MX, SPF, DKIM, DMARC and spam scoring.
// The listener has no authentication, so only that MTA may be able to reach it.
package lmtp

import (
	"context"
	"errors"
	"fmt"
	"net"
	"time"

	"github.com/emersion/go-smtp"
	"golang.org/x/net/netutil"

	"dialpost.example/server/internal/mail"
)

const (
	// MaxMessageBytes admits 50 MiB of attachments after base64 encoding.
	MaxMessageBytes    = 72 << 20
	maxRecipientCount  = 100
	maxConnectionCount = 64
	ioTimeout          = 5 * time.Minute
	deliveryTimeout    = 2 * time.Minute
	shutdownTimeout    = 5 * time.Second
)

// Serve accepts mail on listener until ctx ends, and then lets the deliveries under way finish.
func Serve(ctx context.Context, listener net.Listener, mails *mail.Service) error {
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{ctx: context.WithoutCancel(ctx), mails: mails}, nil
	}))
	server.LMTP = true
	server.Domain = mails.HomeDomain
	server.EnableSMTPUTF8 = true
	server.MaxMessageBytes = MaxMessageBytes
	server.MaxRecipients = maxRecipientCount
	// Ordinary HTML mail has lines far past the 1,000 bytes of RFC 5321.
	server.MaxLineLength = MaxMessageBytes + 1024
	server.ReadTimeout, server.WriteTimeout = ioTimeout, ioTimeout

	result := make(chan error, 1)
	go func() { result <- server.Serve(netutil.LimitListener(listener, maxConnectionCount)) }()
	select {
	case err := <-result:
		return fmt.Errorf("accept LMTP connections: %w", err)
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	// An MTA keeps idle connections open, and sends again whatever had no reply.
	if err := server.Shutdown(shutdownCtx); !errors.Is(err, context.DeadlineExceeded) {
		return err
	}
	return nil
}
