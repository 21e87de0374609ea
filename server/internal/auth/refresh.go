package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/user"
)

const (
	refreshBatchSize   = 1000
	refreshConcurrency = 4
	refreshRetryDelay  = time.Hour
)

// RefreshSubscribers asks the carrier about the users whose status is more than a day old, and returns
// the first error after it has tried them all. Claiming a user makes them due after refreshRetryDelay,
// so instances take separate batches, and a failed or interrupted request is repeated.
func (s *Service) RefreshSubscribers(ctx context.Context) error {
	dueBefore := s.Clock.Now().Add(-day)
	var accounts []user.User
	err := s.DB.WithContext(ctx).Raw(`
		UPDATE users SET carrier_checked_at = ? WHERE id IN (
			SELECT id FROM users WHERE phone IS NOT NULL AND carrier_checked_at <= ?
			ORDER BY carrier_checked_at LIMIT ? FOR NO KEY UPDATE SKIP LOCKED)
		RETURNING id, phone`, dueBefore.Add(refreshRetryDelay), dueBefore, refreshBatchSize).Scan(&accounts).Error
	if err != nil {
		return err
	}
	var group errgroup.Group
	group.SetLimit(refreshConcurrency)
	for _, account := range accounts {
		group.Go(func() error {
			if err := s.refreshSubscriber(ctx, account); err != nil {
				return fmt.Errorf("refresh user %s: %w", account.ID, err)
			}
			return nil
		})
	}
	return group.Wait()
}

// refreshSubscriber needs only the ID and Phone of claimed.
func (s *Service) refreshSubscriber(ctx context.Context, claimed user.User) error {
	subscriberID, err := s.Carrier.GetSubscriberID(ctx, claimed.Phone)
	if err != nil {
		return err
	}
	var hasChanged bool
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockNumber(tx, claimed.Phone); err != nil {
			return err
		}
		account, err := gorm.G[user.User](tx).Where("id = ? AND phone = ?", claimed.ID, claimed.Phone).Take(ctx)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil // The account was detached or deleted since the claim.
		}
		if err != nil {
			return err
		}
		hasChanged, err = s.recordSubscriber(tx, account, subscriberID)
		return err
	})
	if err == nil && hasChanged {
		s.Events.Publish(ctx, claimed.ID, event.Event{Topic: event.TopicMe}, event.Event{Topic: event.TopicSessions})
	}
	return err
}

// recordSubscriber reports whether it detached account or changed its customer status.
func (s *Service) recordSubscriber(tx *gorm.DB, account user.User, subscriberID string) (bool, error) {
	if account.SubscriberID != "" && subscriberID != "" && subscriberID != account.SubscriberID {
		return true, s.detachUser(tx, account.ID)
	}
	now := s.Clock.Now()
	if account.SubscriberID == "" && now.Sub(account.LastActiveAt) > maxIdleWithSameHolder {
		// The subscriber may be the number's next holder, who must not become the account's evidence.
		subscriberID = ""
	}
	wasCustomer := account.IsCarrierCustomer
	subscriberEvidence{isAvailable: true, subscriberID: subscriberID}.applyTo(&account, now)
	err := tx.Select("subscriber_id", "is_carrier_customer", "carrier_checked_at").Updates(&account).Error
	return account.IsCarrierCustomer != wasCustomer, err
}
