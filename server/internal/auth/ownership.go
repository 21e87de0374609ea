package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/user"
)

const refreshBatchSize = 1000

// detachUser takes the number from an account and ends its sessions and alerts. Its data stays.
func (s *Service) detachUser(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Exec(`
		UPDATE users SET detached_phone = phone, phone = NULL, detached_at = ?,
			is_carrier_customer = false, sms_alert = false, push_alert = false
		WHERE id = ? AND phone IS NOT NULL`, s.Clock.Now(), userID).Error
	if err != nil {
		return err
	}
	if err := tx.Delete(&Session{}, "user_id = ?", userID).Error; err != nil {
		return err
	}
	return s.OnUserDetached(tx, userID)
}

// RefreshSubscribers asks the carrier about the users whose status is more than a day old.
// Instances claim separate batches; a user whose request fails is asked about on the next day.
func (s *Service) RefreshSubscribers(ctx context.Context) error {
	now := s.Clock.Now()
	var accounts []user.User
	err := s.DB.WithContext(ctx).Raw(`
		UPDATE users SET carrier_checked_at = ? WHERE id IN (
			SELECT id FROM users WHERE phone IS NOT NULL AND carrier_checked_at <= ?
			ORDER BY carrier_checked_at LIMIT ? FOR NO KEY UPDATE SKIP LOCKED)
		RETURNING *`, now, now.Add(-day), refreshBatchSize).Scan(&accounts).Error
	if err != nil {
		return err
	}
	for _, account := range accounts {
		if err := s.refreshSubscriber(ctx, account); err != nil {
			return fmt.Errorf("refresh user %s: %w", account.ID, err)
		}
	}
	return nil
}

func (s *Service) refreshSubscriber(ctx context.Context, account user.User) error {
	subscriberID, err := s.Carrier.GetSubscriberID(ctx, account.Phone)
	if err != nil {
		return err
	}
	isCustomer := subscriberID != ""
	if isCustomer == account.IsCarrierCustomer && (!isCustomer || subscriberID == account.SubscriberID) {
		return nil
	}

	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockNumber(tx, account.Phone); err != nil {
			return err
		}
		evidence := subscriberEvidence{isAvailable: true, subscriberID: subscriberID}
		// Idle time alone detaches an account only at a sign-in, so it counts only for a customer.
		isReassigned, err := detectReassignment(account, evidence, s.Clock.Now())
		if err != nil {
			return err
		}
		if isCustomer && isReassigned {
			return s.detachUser(tx, account.ID)
		}
		evidence.applyTo(&account, s.Clock.Now())
		return tx.Select("subscriber_id", "is_carrier_customer").Where("phone IS NOT NULL").Updates(&account).Error
	})
	if err != nil {
		return err
	}
	s.Events.Publish(ctx, account.ID, event.Event{Topic: event.TopicMe}, event.Event{Topic: event.TopicSessions})
	return nil
}
