package outgoing

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/wneessen/go-mail/smtp"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/quota"
)

// deliverSend updates the pending deliveries of a claimed send, and files its copy in Sent.
// The returned error is for the log: whatever it interrupted remains pending.
func (s *Service) deliverSend(ctx context.Context, send *Send) error {
	account, err := s.Mails.GetAccount(ctx, send.UserID, send.AccountID)
	if err != nil {
		return err
	}
	rawBlob, err := s.Blobs.Get(ctx, *send.RawBlobID)
	if err != nil {
		return err
	}
	release, err := s.acquireMemory(ctx, rawBlob.SizeBytes)
	if err != nil {
		return err
	}
	defer release()
	raw, err := s.Blobs.ReadAll(ctx, rawBlob.ID)
	if err != nil {
		return err
	}

	var errs []error
	var remote []*Delivery
	for _, delivery := range send.filterDeliveries(deliveryPending) {
		// An external account's mail goes through its provider, which vouches for the sender.
		if account.Kind == mail.KindHome && strings.HasSuffix(delivery.Address, "@"+strings.ToLower(s.HomeDomain)) {
			errs = append(errs, s.deliverLocally(ctx, send.ID, delivery, raw))
		} else {
			remote = append(remote, delivery)
		}
	}
	if len(remote) > 0 {
		errs = append(errs, s.deliverRemotely(ctx, account, send, remote, raw))
	}
	if send.needsSentCopy() {
		errs = append(errs, s.storeSentCopy(ctx, account, send, raw))
	}
	return errors.Join(errs...)
}

// deliverLocally stores raw in a home mailbox, under an ID that makes a second delivery a no-op.
func (s *Service) deliverLocally(ctx context.Context, sendID uuid.UUID, delivery *Delivery, raw []byte) error {
	recipient, err := s.Mails.FindHomeAccount(ctx, delivery.Address)
	if err == nil {
		err = s.Mails.Deliver(ctx, recipient, uuid.NewSHA1(sendID, recipient.ID[:]), raw, mail.RoleInbox)
	}
	switch deliveries := []*Delivery{delivery}; {
	case err == nil:
		setOutcome(deliveries, deliveryDelivered, "", "")
	case apperror.HasKind(err, apperror.NotFound):
		setOutcome(deliveries, deliveryFailed, ReasonUnknownRecipient, "")
	case errors.Is(err, quota.ErrStorageFull):
		setOutcome(deliveries, deliveryFailed, ReasonMailboxFull, "")
	default:
		return fmt.Errorf("deliver to a home mailbox: %w", err)
	}
	return nil
}

func (s *Service) deliverRemotely(ctx context.Context, account mail.Account, send *Send, deliveries []*Delivery, raw []byte) error {
	client, err := s.dialSMTP(ctx, account)
	if errors.Is(err, errRelayNotConfigured) {
		setOutcome(deliveries, deliveryFailed, ReasonRelayUnavailable, "")
		return nil
	}
	if refusal, ok := errors.AsType[*apperror.Error](err); ok && refusal.Code == string(ReasonAuthFailed) {
		setOutcome(deliveries, deliveryFailed, ReasonAuthFailed, "")
		return nil
	}
	if err != nil {
		setOutcome(deliveries, deliveryPending, ReasonUnreachable, "")
		return fmt.Errorf("connect to the SMTP server: %w", err)
	}
	return transaction{Sender: account.Address, Deliveries: deliveries, Raw: raw, BeforeCommit: func() error {
		send.NextAttemptAt = new(s.Clock.Now().Add(leaseDuration))
		return saveSend(s.DB.WithContext(ctx), send)
	}}.run(ctx, client)
}

func (s *Service) dialSMTP(ctx context.Context, account mail.Account) (*smtp.Client, error) {
	if account.Kind == mail.KindHome {
		return s.Config.Relay.dial(ctx, s.HomeDomain)
	}
	return s.Provider.DialSMTP(ctx, account.ID)
}

// storeSentCopy files raw in Sent, locally and at the account's provider. Once send has expired, a
// failure at the provider is final, and the local copy suffices.
func (s *Service) storeSentCopy(ctx context.Context, account mail.Account, send *Send, raw []byte) error {
	mailID := uuid.NewSHA1(send.ID, []byte(mail.RoleSent))
	if err := s.ingestSent(ctx, account.ID, mail.Incoming{ID: mailID, Raw: raw, Bcc: send.Composition.Bcc}, nil); err != nil {
		return fmt.Errorf("store the copy in Sent: %w", err)
	}
	if account.Kind != mail.KindHome {
		if err := s.Provider.StoreSent(ctx, account.ID, mailID, raw); err != nil {
			send.HasSentCopy = send.isExpired(s.Clock.Now())
			return fmt.Errorf("store the provider's copy in Sent: %w", err)
		}
	}
	send.HasSentCopy = true
	return nil
}
