package outgoing

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/quota"
	"dialpost.example/server/internal/ratelimit"
	"dialpost.example/server/internal/sharelink"
)

// Request asks for one send. The client chooses ID, which makes a repeated request harmless.
type Request struct {
	ID          uuid.UUID
	Composition Composition
	// DraftID names the draft that is deleted when the send is accepted.
	DraftID *uuid.UUID
}

// SendMail makes a send durable and queues its delivery, or returns the send that request.ID already
// names. A refusal (see normalizeRecipients and assembleMessage, dailySendLimit, storageFull) keeps the draft.
func (s *Service) SendMail(ctx context.Context, userID uuid.UUID, request Request) (*Send, error) {
	if send, err := findSend(s.DB.WithContext(ctx), userID, request.ID); !apperror.HasKind(err, apperror.NotFound) {
		return send, err
	}
	send, err := s.acceptSend(ctx, userID, request)
	if err != nil {
		// A concurrent repeat fails on the primary key, or on an upload that the first request deleted.
		existing, findErr := findSend(s.DB.WithContext(ctx), userID, request.ID)
		if findErr == nil || database.IsUniqueViolation(err) {
			return existing, findErr
		}
		return nil, err
	}
	s.Jobs.Enqueue(ctx, attemptTaskKind, send.ID, 0)
	s.publishOutboxChange(ctx, send)
	s.Mails.PublishChange(ctx, userID)
	s.deleteUploads(ctx, userID, request.Composition.Attachments)
	return send, nil
}

func (s *Service) acceptSend(ctx context.Context, userID uuid.UUID, request Request) (*Send, error) {
	account, err := s.Mails.GetAccount(ctx, userID, request.Composition.AccountID)
	if err != nil {
		return nil, err
	}
	composition, err := normalizeRecipients(request.Composition, s.HomeDomain)
	if err != nil {
		return nil, err
	}
	assembled, err := s.assembleMessage(ctx, account, composition)
	if err != nil {
		return nil, err
	}
	now := s.Clock.Now()
	send := &Send{ID: request.ID, UserID: userID, AccountID: account.ID, Composition: composition, CreatedAt: now, ExpiresAt: now.Add(retryPeriod)}
	for _, recipient := range composition.ListRecipients() {
		send.Deliveries = append(send.Deliveries, &Delivery{Address: recipient.Address, State: deliveryPending})
	}
	send.settle(now)

	return send, s.encodeAssembly(ctx, assembled, func(raw []byte) error {
		rawBlob, err := s.Blobs.PutBytes(ctx, raw)
		if err != nil {
			return err
		}
		send.RawBlobID = &rawBlob.ID
		return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			return s.insertSend(tx, send, assembled, request.DraftID)
		})
	})
}

func (s *Service) insertSend(tx *gorm.DB, send *Send, assembled *assembly, draftID *uuid.UUID) error {
	if err := tx.Create(send).Error; err != nil {
		return err
	}
	limiter := ratelimit.Limiter{DB: tx, Clock: s.Clock}
	rule := ratelimit.Rule{Name: "outboundRecipients", Limit: s.Config.DailyRecipientLimit, Window: 24 * time.Hour, Code: "dailySendLimit"}
	if err := limiter.TakeMany(tx.Statement.Context, rule, send.UserID.String(), len(send.Deliveries)); err != nil {
		return err
	}
	if err := s.deleteSentDraft(tx, send.UserID, draftID); err != nil {
		return err
	}
	// A mail whose copy in Sent would not fit is refused now, while the sender still has the draft.
	if err := quota.Reserve(tx, send.UserID, quota.Mail, assembled.sizeBytes); err != nil {
		return err
	}
	if err := quota.Release(tx, send.UserID, quota.Mail, assembled.sizeBytes); err != nil {
		return err
	}
	return retainAttachments(tx, assembled.contents, nil, &send.ID)
}

// SendViaMessenger keeps the mail in Sent, under request.ID, and returns a link to it.
// The mail has no recipients, because it is delivered to none.
func (s *Service) SendViaMessenger(ctx context.Context, userID uuid.UUID, request Request) (sharelink.Link, error) {
	if link, err := s.Links.ShareMail(ctx, userID, request.ID); !apperror.HasKind(err, apperror.NotFound) {
		return link, err
	}
	composition := request.Composition
	composition.To, composition.Cc, composition.Bcc = nil, nil, nil
	account, err := s.Mails.GetAccount(ctx, userID, composition.AccountID)
	if err != nil {
		return sharelink.Link{}, err
	}
	assembled, err := s.assembleMessage(ctx, account, composition)
	if err != nil {
		return sharelink.Link{}, err
	}
	err = s.encodeAssembly(ctx, assembled, func(raw []byte) error {
		return s.ingestSent(ctx, account.ID, mail.Incoming{ID: request.ID, Raw: raw}, func(tx *gorm.DB, _ []uuid.UUID) error {
			return s.deleteSentDraft(tx, userID, request.DraftID)
		})
	})
	if err != nil {
		return sharelink.Link{}, err
	}
	if request.DraftID != nil {
		s.deleteUploads(ctx, userID, composition.Attachments)
	}
	return s.Links.ShareMail(ctx, userID, request.ID)
}

func (s *Service) ingestSent(ctx context.Context, accountID uuid.UUID, incoming mail.Incoming, inTransaction func(*gorm.DB, []uuid.UUID) error) error {
	folder, err := s.Mails.GetFolderByRole(ctx, accountID, mail.RoleSent)
	if err != nil {
		return err
	}
	incoming.FolderID, incoming.Read = folder.ID, true
	_, err = s.Mails.Ingest(ctx, accountID, []mail.Incoming{incoming}, inTransaction)
	return err
}

// deleteUploads frees the quota of a sent mail's temporary files. One that remains expires by itself.
func (s *Service) deleteUploads(ctx context.Context, userID uuid.UUID, attachments []Attachment) {
	var errs []error
	for _, attachment := range attachments {
		if attachment.Origin == OriginUpload {
			errs = append(errs, s.Drive.DeleteTemporary(ctx, userID, attachment.ID))
		}
	}
	if err := errors.Join(errs...); err != nil {
		slog.WarnContext(ctx, "delete uploaded attachments", "error", err)
	}
}
