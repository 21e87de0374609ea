package standin

import (
	"bytes"
	"context"
	"fmt"
	"net"

	"github.com/emersion/go-smtp"
)

// DeliverMail does what the operator's MTA does: it hands a raw message to the LMTP listener at address.
// A refusal wraps an *smtp.SMTPError.
func DeliverMail(ctx context.Context, address string, raw []byte, recipients ...string) error {
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("connect to LMTP address %s: %w", address, err)
	}
	client := smtp.NewClientLMTP(connection)
	defer client.Close()
	if err := client.SendMail("mta@mx.example", recipients, bytes.NewReader(raw)); err != nil {
		return err
	}
	return client.Quit()
}
