package lmtp

import (
	"context"
	"crypto/sha256"
	"errors"
	"io"
	"log/slog"
	"net/textproto"
	"strings"

	"github.com/emersion/go-smtp"
	"github.com/google/uuid"

	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/mimeparse"
	"dialpost.example/server/internal/quota"
)

// go-smtp turns any other error into a permanent 554, which would bounce mail that a retry could deliver.
var (
	replyUnknownRecipient = &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "No such mailbox"}
	replyMailboxFull      = &smtp.SMTPError{Code: 452, EnhancedCode: smtp.EnhancedCode{4, 2, 2}, Message: "Mailbox is full"}
	replyTemporaryFailure = &smtp.SMTPError{Code: 451, EnhancedCode: smtp.EnhancedCode{4, 3, 0}, Message: "Temporary failure, try again later"}
)

type recipient struct {
	address string
	account mail.Account
}

// session is one connection. go-smtp's callbacks take no context, so it holds the server's.
type session struct {
	ctx        context.Context
	mails      *mail.Service
	recipients []recipient
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }

func (s *session) Reset() { s.recipients = nil }

func (s *session) Logout() error { return nil }

func (s *session) Rcpt(address string, _ *smtp.RcptOptions) error {
	ctx, cancel := context.WithTimeout(s.ctx, deliveryTimeout)
	defer cancel()
	account, err := s.mails.FindHomeAccount(ctx, address)
	if err == nil {
		s.recipients = append(s.recipients, recipient{address: address, account: account})
	}
	return toReply(ctx, err)
}

// Data completes smtp.Session. In LMTP mode go-smtp calls LMTPData instead.
func (s *session) Data(io.Reader) error { return replyTemporaryFailure }

// LMTPData replies 250 for a recipient only after the raw message and its row are durable.
func (s *session) LMTPData(reader io.Reader, statuses smtp.StatusCollector) error {
	raw, err := io.ReadAll(reader)
	if err != nil {
		return toReply(s.ctx, err)
	}
	header := mimeparse.ParseHeader(raw).Header
	role := mail.RoleInbox
	if isSpam(header) {
		role = mail.RoleSpam
	}
	// Several spellings of one address in one transaction get one copy.
	replies := map[uuid.UUID]error{}
	for _, target := range s.recipients {
		if _, isDelivered := replies[target.account.ID]; !isDelivered {
			ctx, cancel := context.WithTimeout(s.ctx, deliveryTimeout)
			mailID := deriveMailID(target.account, header, raw)
			replies[target.account.ID] = toReply(ctx, s.mails.Deliver(ctx, target.account, mailID, raw, role))
			cancel()
		}
		statuses.SetStatus(target.address, replies[target.account.ID])
	}
	return nil
}

// deriveMailID gives the same bytes the same ID, so that a retry after a lost reply is stored once. Without a
// Message-ID two separate mails can be identical, and both are kept.
func deriveMailID(account mail.Account, header textproto.MIMEHeader, raw []byte) uuid.UUID {
	if header.Get("Message-Id") == "" {
		return uuid.New()
	}
	return uuid.NewHash(sha256.New(), account.ID, raw, 8)
}

// isSpam reads the verdict of SpamAssassin or Rspamd. Any "yes" counts, so a sender's own "no" hides nothing.
func isSpam(header textproto.MIMEHeader) bool {
	for _, name := range []string{"X-Spam-Flag", "X-Spam-Status", "X-Spam"} {
		for _, value := range header.Values(name) {
			if strings.HasPrefix(strings.ToLower(value), "yes") {
				return true
			}
		}
	}
	return false
}

func toReply(ctx context.Context, err error) error {
	switch {
	case err == nil:
		return nil
	case errors.Is(err, smtp.ErrDataTooLarge):
		return smtp.ErrDataTooLarge
	case errors.Is(err, mail.ErrMailboxNotFound):
		return replyUnknownRecipient
	case errors.Is(err, quota.ErrStorageFull):
		return replyMailboxFull
	default:
		slog.ErrorContext(ctx, "receive mail over LMTP", "error", err)
		return replyTemporaryFailure
	}
}
