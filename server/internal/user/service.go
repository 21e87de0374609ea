package user

import (
	"context"
	"crypto/rand"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/event"
)

// New returns an unsaved user with the default settings.
func New(phone string, quotaBytes int64, now time.Time) User {
	searchKey := make([]byte, 32)
	rand.Read(searchKey)
	return User{
		ID:                uuid.New(),
		Phone:             phone,
		CarrierCheckedAt:  now,
		AIBeta:            BetaNone,
		StorageQuotaBytes: quotaBytes,
		PushAlert:         true,
		SearchKey:         searchKey,
		LastActiveAt:      now,
		CreatedAt:         now,
	}
}

// Get returns the user with the given ID, or a not-found error. db may be a transaction.
func Get(ctx context.Context, db *gorm.DB, id uuid.UUID) (User, error) {
	found, err := gorm.G[User](db).Where("id = ?", id).Take(ctx)
	return found, database.MapNotFound(err, "user")
}

// GetByPhone returns the user who holds an E.164 number, or a not-found error. db may be a transaction.
func GetByPhone(ctx context.Context, db *gorm.DB, phone string) (User, error) {
	found, err := gorm.G[User](db).Where("phone = ?", phone).Take(ctx)
	return found, database.MapNotFound(err, "user")
}

// Service reads and changes the signed-in user.
type Service struct {
	DB     *gorm.DB
	Events *event.Bus
	// BeforeDelete hands over what other users share with an account that is about to be deleted.
	BeforeDelete func(ctx context.Context, id uuid.UUID) error
}

// Settings is a partial update: a nil field keeps its value.
type Settings struct {
	SMSAlert  *bool
	PushAlert *bool
}

// Get returns the user with the given ID.
func (s *Service) Get(ctx context.Context, id uuid.UUID) (User, error) {
	return Get(ctx, s.DB, id)
}

// UpdateSettings applies settings and returns the updated user.
func (s *Service) UpdateSettings(ctx context.Context, id uuid.UUID, settings Settings) (User, error) {
	err := s.DB.WithContext(ctx).Exec(
		"UPDATE users SET sms_alert = COALESCE(?, sms_alert), push_alert = COALESCE(?, push_alert) WHERE id = ?",
		settings.SMSAlert, settings.PushAlert, id).Error
	if err != nil {
		return User{}, err
	}
	s.Events.Publish(ctx, id, event.Event{Topic: event.TopicMe})
	return s.Get(ctx, id)
}
