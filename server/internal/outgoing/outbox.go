package outgoing

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/mail"
)

var (
	errSendInProgress = apperror.New(apperror.Conflict, "sendInProgress", "an attempt to deliver the send is running")
	errSendFinished   = apperror.New(apperror.Conflict, "sendFinished", "the send has left the outbox")
)

// ListOutbox returns the user's sends that are unfinished, failed or uncertain, newest first.
func (s *Service) ListOutbox(ctx context.Context, userID uuid.UUID, request database.PageRequest) (database.Page[*Send], error) {
	query := s.DB.WithContext(ctx).Where("user_id = ? AND state <> 'sent'", userID)
	return database.FindNewestFirst(query, "created_at", request, func(send *Send) database.TimeKey {
		return database.TimeKey{Time: send.CreatedAt, ID: send.ID}
	})
}

// RetrySend queues an attempt for every recipient that is not known to have the mail.
func (s *Service) RetrySend(ctx context.Context, userID, sendID uuid.UUID) error {
	return s.updateIdleSend(ctx, userID, sendID, func(_ *gorm.DB, send *Send) error {
		setOutcome(send.filterDeliveries(deliveryPending, deliveryFailed, deliveryUncertain), deliveryPending, "", "")
		send.RetryCount, send.ExpiresAt = 0, s.Clock.Now().Add(retryPeriod)
		return nil
	})
}

// DiscardSend abandons the recipients that a send has not reached.
func (s *Service) DiscardSend(ctx context.Context, userID, sendID uuid.UUID) error {
	return s.updateIdleSend(ctx, userID, sendID, func(_ *gorm.DB, send *Send) error {
		send.Deliveries = send.filterDeliveries(deliveryDelivered)
		return nil
	})
}

// RecallSend discards a send, and returns a new draft of it for the recipients that it has not reached.
func (s *Service) RecallSend(ctx context.Context, userID, sendID uuid.UUID) (draftID uuid.UUID, err error) {
	draftID = uuid.New()
	err = s.updateIdleSend(ctx, userID, sendID, func(tx *gorm.DB, send *Send) error {
		send.Deliveries = send.filterDeliveries(deliveryDelivered)
		isDelivered := func(recipient mail.Address) bool {
			return slices.ContainsFunc(send.Deliveries, func(delivery *Delivery) bool { return delivery.Address == recipient.Address })
		}
		composition := send.Composition
		for _, field := range []*[]mail.Address{&composition.To, &composition.Cc, &composition.Bcc} {
			*field = slices.DeleteFunc(slices.Clone(*field), isDelivered)
		}
		if err := s.upsertDraft(tx, userID, draftID, composition); err != nil {
			return err
		}
		return tx.Exec("UPDATE retained_attachments SET draft_id = ?, send_id = NULL WHERE send_id = ?", draftID, sendID).Error
	})
	if err == nil {
		s.Mails.PublishChange(ctx, userID)
	}
	return draftID, err
}

// updateIdleSend applies update to a locked send. It returns sendInProgress or sendFinished.
func (s *Service) updateIdleSend(ctx context.Context, userID, sendID uuid.UUID, update func(*gorm.DB, *Send) error) error {
	var send *Send
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		send, err = findSend(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), userID, sendID)
		switch {
		case err != nil:
			return err
		case send.State == StateSending:
			return errSendInProgress
		case send.State == StateSent:
			return errSendFinished
		}
		if err := update(tx, send); err != nil {
			return err
		}
		send.settle(s.Clock.Now())
		return saveSend(tx, send)
	})
	if err == nil {
		s.announceSettledSend(ctx, send)
	}
	return err
}

func findSend(db *gorm.DB, userID, sendID uuid.UUID) (*Send, error) {
	var send Send
	err := db.Where("id = ? AND user_id = ?", sendID, userID).Take(&send).Error
	return &send, database.MapNotFound(err, "send")
}

// StopSends fails the unfinished sends of a user whose number now belongs to someone else.
func StopSends(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Exec(`
		UPDATE sends SET state = 'failed', next_attempt_at = NULL, version = version + 1
		WHERE user_id = ? AND state IN ('waiting', 'sending')`, userID).Error
}
