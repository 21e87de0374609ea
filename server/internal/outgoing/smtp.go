package outgoing

import (
	"context"
	"errors"
	"fmt"
	"net/textproto"
	"strings"
	"time"

	"github.com/wneessen/go-mail/smtp"

	"dialpost.example/server/internal/textformat"
)

const (
	// The command and final-reply timeouts apply to each step; a stalled server ends the attempt.
	commandTimeout     = time.Minute
	finalReplyTimeout  = 5 * time.Minute
	quitTimeout        = 2 * time.Second
	dataChunkBytes     = 256 << 10
	maxReplyLength     = 300
	firstPermanentCode = 500
)

// transaction is one SMTP mail transaction. go-mail's Client.Send is not used, because one rejected
// recipient aborts it for all, and it gives no hook before the point of no return.
type transaction struct {
	Sender     string
	Deliveries []*Delivery
	Raw        []byte
	// BeforeCommit runs before the line that ends DATA, while the accepted deliveries are in state uncertain.
	// It must make that state durable. An error abandons the transaction, and the server discards the message.
	BeforeCommit func() error
}

// run sets the outcome of each delivery and closes client. It returns only BeforeCommit's error.
func (t transaction) run(ctx context.Context, client *smtp.Client) error {
	defer client.Text.Close()
	stopClosing := context.AfterFunc(ctx, func() { _ = client.Text.Close() })

	accepted := t.submitEnvelope(client)
	if len(accepted) == 0 {
		stopClosing()
		return nil
	}
	commit, err := writeData(client, t.Raw)
	// A shutdown after this point waits for the final reply, which keeps the outcome certain.
	if isOpen := stopClosing(); err == nil && !isOpen {
		err = ctx.Err()
	}
	if err != nil {
		recordSMTPError(accepted, err)
		return nil
	}

	setOutcome(accepted, deliveryUncertain, ReasonAnswerLost, "")
	if err := t.BeforeCommit(); err != nil {
		setOutcome(accepted, deliveryPending, ReasonUnreachable, "")
		return err
	}
	switch err := commit(); {
	case err == nil:
		setOutcome(accepted, deliveryDelivered, "", "")
		_ = runWithTimeout(client, quitTimeout, client.Quit)
	case errors.As(err, new(*textproto.Error)):
		recordSMTPError(accepted, err)
	}
	return nil
}

// submitEnvelope returns the deliveries that the server accepted, and records the outcome of the others.
func (t transaction) submitEnvelope(client *smtp.Client) []*Delivery {
	// Every address is ASCII, and a message marked SMTPUTF8 bounces at a next hop that lacks the extension.
	client.SkipSMTPUTF8(true)
	if err := runWithTimeout(client, commandTimeout, func() error { return client.Mail("<" + t.Sender + ">") }); err != nil {
		recordSMTPError(t.Deliveries, err)
		return nil
	}
	var accepted []*Delivery
	for _, delivery := range t.Deliveries {
		err := runWithTimeout(client, commandTimeout, func() error { return client.Rcpt("<" + delivery.Address + ">") })
		switch {
		case err == nil:
			accepted = append(accepted, delivery)
		case errors.As(err, new(*textproto.Error)):
			recordSMTPError([]*Delivery{delivery}, err)
		default:
			recordSMTPError(t.Deliveries, err)
			return nil
		}
	}
	return accepted
}

// writeData transfers raw without its terminating line, and returns the function that ends the message.
func writeData(client *smtp.Client, raw []byte) (commit func() error, err error) {
	if err := client.UpdateDeadline(commandTimeout); err != nil {
		return nil, err
	}
	writer, err := client.Data()
	if err != nil {
		return nil, err
	}
	for start := 0; start < len(raw); start += dataChunkBytes {
		err := runWithTimeout(client, commandTimeout, func() error {
			_, err := writer.Write(raw[start:min(start+dataChunkBytes, len(raw))])
			return err
		})
		if err != nil {
			return nil, err
		}
	}
	return func() error { return runWithTimeout(client, finalReplyTimeout, writer.Close) }, nil
}

func runWithTimeout(client *smtp.Client, timeout time.Duration, command func() error) error {
	if err := client.UpdateDeadline(timeout); err != nil {
		return err
	}
	return command()
}

// recordSMTPError fails deliveries after a 5xx reply, and leaves them pending after any other error.
func recordSMTPError(deliveries []*Delivery, err error) {
	var reply *textproto.Error
	if !errors.As(err, &reply) {
		setOutcome(deliveries, deliveryPending, ReasonUnreachable, "")
		return
	}
	text := strings.ToValidUTF8(fmt.Sprintf("%d %.*s", reply.Code, maxReplyLength, textformat.ToSingleLine(reply.Msg)), "")
	if reply.Code < firstPermanentCode {
		setOutcome(deliveries, deliveryPending, ReasonUnreachable, text)
		return
	}
	setOutcome(deliveries, deliveryFailed, classifyRefusal(reply.Msg), text)
}

// classifyRefusal reads the enhanced status code (RFC 3463) that starts replyText.
func classifyRefusal(replyText string) FailureReason {
	switch statusCode, _, _ := strings.Cut(replyText, " "); statusCode {
	case "5.1.1", "5.1.2":
		return ReasonUnknownRecipient
	case "5.2.2":
		return ReasonMailboxFull
	default:
		return ReasonRefused
	}
}
