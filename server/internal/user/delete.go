package user

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/phone"
)

var errPhoneMismatch = apperror.New(apperror.Invalid, "phoneMismatch", "phone is not the account's number")

// Delete removes the user, once typedPhone confirms the account. Their rows go by cascade, and the
// blob collector then removes their objects.
func (s *Service) Delete(ctx context.Context, id uuid.UUID, typedPhone string) error {
	number, err := phone.Parse(typedPhone)
	if err != nil {
		return err
	}
	account, err := s.Get(ctx, id)
	if err != nil {
		return err
	}
	if account.Phone != number {
		return errPhoneMismatch
	}
	if err := s.BeforeDelete(ctx, id); err != nil {
		return err
	}
	if _, err := gorm.G[User](s.DB).Where("id = ?", id).Delete(ctx); err != nil {
		return err
	}
	s.Events.Publish(ctx, id, event.Event{Topic: event.TopicSessions})
	return nil
}
