package alert

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/mail"
)

// ErrTokenInvalid is what a PushGateway returns for a token that will never work again.
var ErrTokenInvalid = errors.New("push token is no longer valid")

var errPushUnavailable = apperror.New(apperror.Unavailable, "pushUnavailable", "no push provider is configured")

// PushMessage announces one mail. It matches the type of the same name in the app.
type PushMessage struct {
	MailID  uuid.UUID `json:"mailId"`
	Sender  string    `json:"sender"`
	Subject string    `json:"subject"`
}

// PushGateway is the server side of a push provider.
type PushGateway interface {
	Send(ctx context.Context, token string, message PushMessage) error
}

type pushToken struct {
	SessionID uuid.UUID `gorm:"primaryKey"`
	Token     string    `gorm:"serializer:encrypted"`
}

// RegisterToken sets the push token of a session's device. It fails when there is no push provider.
func (s *Service) RegisterToken(ctx context.Context, sessionID uuid.UUID, token string) error {
	if s.Push == nil {
		return errPushUnavailable
	}
	return s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&pushToken{SessionID: sessionID, Token: token}).Error
}

// UnregisterToken removes a session's push token, if it has one.
func (s *Service) UnregisterToken(ctx context.Context, sessionID uuid.UUID) error {
	return s.DB.WithContext(ctx).Where("session_id = ?", sessionID).Delete(&pushToken{}).Error
}

func (s *Service) sendPushes(ctx context.Context, received mail.Mail) error {
	var tokens []pushToken
	err := s.DB.WithContext(ctx).Where("session_id IN (SELECT id FROM sessions WHERE user_id = ?)", received.UserID).Find(&tokens).Error
	errs := []error{err}
	message := PushMessage{MailID: received.ID, Sender: cmp.Or(received.From.Name, received.From.Address), Subject: received.Subject}
	for _, device := range tokens {
		err := s.Push.Send(ctx, device.Token, message)
		if errors.Is(err, ErrTokenInvalid) {
			err = s.UnregisterToken(ctx, device.SessionID)
		}
		if err != nil {
			errs = append(errs, fmt.Errorf("push to session %s: %w", device.SessionID, err))
		}
	}
	return errors.Join(errs...)
}
