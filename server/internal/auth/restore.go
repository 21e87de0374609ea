package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/phone"
	"dialpost.example/server/internal/user"
)

// ListDetachedUsers returns the accounts that lost phoneText, newest first. Only operators may call it.
func (s *Service) ListDetachedUsers(ctx context.Context, phoneText string) ([]user.User, error) {
	number, err := phone.Parse(phoneText)
	if err != nil {
		return nil, err
	}
	return gorm.G[user.User](s.DB).Where("detached_phone = ?", number).Order("detached_at DESC").Find(ctx)
}

// RestoreUser gives a detached account the number that its owner holds now. An account that already
// has that number is detached in turn, with its data intact. Only operators may call it.
func (s *Service) RestoreUser(ctx context.Context, userID uuid.UUID, phoneText string) error {
	number, err := phone.Parse(phoneText)
	if err != nil {
		return err
	}
	subscriberID, err := s.Carrier.GetSubscriberID(ctx, number)
	if err != nil {
		return err
	}
	var displaced user.User
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockNumber(tx, number); err != nil {
			return err
		}
		account, err := user.Get(ctx, tx, userID)
		if err != nil {
			return err
		}
		if account.DetachedAt == nil {
			return fmt.Errorf("account %s is not detached", userID)
		}
		if displaced, err = user.GetByPhone(ctx, tx, number); err == nil {
			err = s.detachUser(tx, displaced.ID)
		}
		if err != nil && !apperror.HasKind(err, apperror.NotFound) {
			return err
		}
		return s.attachUser(tx, account, number, subscriberID)
	})
	if err == nil && displaced.ID != uuid.Nil {
		s.Events.Publish(ctx, displaced.ID, event.Event{Topic: event.TopicSessions})
	}
	return err
}

func (s *Service) attachUser(tx *gorm.DB, account user.User, number, subscriberID string) error {
	account.Phone, account.DetachedPhone, account.DetachedAt = number, nil, nil
	account.SubscriberID, account.IsCarrierCustomer = subscriberID, subscriberID != ""
	account.LastActiveAt, account.PushAlert = s.Clock.Now(), true
	columns := []string{"phone", "detached_phone", "detached_at", "subscriber_id", "is_carrier_customer", "last_active_at", "push_alert"}
	if err := tx.Select(columns).Updates(&account).Error; err != nil {
		return err
	}
	return s.OnUserRestored(tx, account)
}
