// Package alert tells a user about new mail by push and by SMS.
package alert

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"dialpost.example/server/internal/job"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/sms"
	"dialpost.example/server/internal/user"
)

const (
	taskKind = "alert:send"
	// An alert still pending after lostTaskAge has lost its task. After maxAlertAge it is no longer news.
	lostTaskAge = 30 * time.Second
	maxAlertAge = time.Hour
)

// Service sends each new mail's alerts at most once.
type Service struct {
	DB    *gorm.DB
	Clock clockwork.Clock
	Jobs  *job.Queue
	SMS   *sms.Client
	// Push is nil when the operator has no push provider.
	Push PushGateway
}

type pendingAlert struct {
	MailID    uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}

// RegisterJobs registers the task that sends alerts, and the sweep that replaces lost tasks.
func (s *Service) RegisterJobs() {
	s.Jobs.Handle(taskKind, s.SendAlerts)
	s.Jobs.AddSweep("alerts", time.Minute, s.enqueueOverdue)
}

// RecordMails marks new mail as needing alerts, in the transaction that stores it.
func (s *Service) RecordMails(tx *gorm.DB, mailIDs []uuid.UUID) error {
	alerts := make([]pendingAlert, len(mailIDs))
	for index, mailID := range mailIDs {
		alerts[index] = pendingAlert{MailID: mailID}
	}
	return tx.Create(&alerts).Error
}

// EnqueueMails schedules the alerts that RecordMails marked. Call it after the commit.
func (s *Service) EnqueueMails(ctx context.Context, mailIDs []uuid.UUID) {
	for _, mailID := range mailIDs {
		s.Jobs.Enqueue(ctx, taskKind, mailID, 0)
	}
}

func (s *Service) enqueueOverdue(ctx context.Context) error {
	var mailIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&pendingAlert{}).
		Where("created_at <= ?", s.Clock.Now().Add(-lostTaskAge)).Pluck("mail_id", &mailIDs).Error
	s.EnqueueMails(ctx, mailIDs)
	return err
}

// SendAlerts sends a pending mail's push and SMS, as the user's settings allow. It sends nothing for a mail
// that has meanwhile been read or has left the Inbox.
func (s *Service) SendAlerts(ctx context.Context, mailID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	// Deleting the row claims the alert, so a task that runs twice sends once.
	var received mail.Mail
	result := db.Raw(`
		WITH claimed AS (DELETE FROM pending_alerts WHERE mail_id = ? RETURNING *)
		SELECT mails.* FROM claimed
		JOIN mails ON mails.id = claimed.mail_id JOIN mail_folders ON mail_folders.id = mails.folder_id
		WHERE claimed.created_at > ? AND NOT mails.read AND mail_folders.role = 'inbox'`,
		mailID, s.Clock.Now().Add(-maxAlertAge)).Find(&received)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	owner, err := user.Get(ctx, db, received.UserID)
	if err != nil {
		return fmt.Errorf("load owner of mail %s: %w", mailID, err)
	}
	if owner.DetachedAt != nil {
		return nil
	}
	var pushError, smsError error
	if owner.PushAlert && s.Push != nil {
		pushError = s.sendPushes(ctx, received)
	}
	if owner.SMSAlert {
		smsError = s.sendSMS(ctx, owner, received.AccountID)
	}
	return errors.Join(pushError, smsError)
}
