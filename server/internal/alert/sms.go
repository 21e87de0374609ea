package alert

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/ratelimit"
	"dialpost.example/server/internal/user"
)

// smsFormat names only the user's own address. Text from the sender would let anyone send an SMS in our name.
const smsFormat = "【Dialpost】%s 收到新邮件。You have new mail."

var (
	smsPerAccount = ratelimit.Rule{Name: "sms alerts per account", Limit: 1, Window: 10 * time.Minute}
	smsPerUser    = ratelimit.Rule{Name: "sms alerts per user", Limit: 20, Window: 24 * time.Hour}
)

func (s *Service) sendSMS(ctx context.Context, owner user.User, accountID uuid.UUID) error {
	var account mail.Account
	// In one transaction, an alert that one rule refuses does not count against the other.
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		limiter := ratelimit.Limiter{DB: tx, Clock: s.Clock}
		if err := limiter.Take(ctx, smsPerAccount, accountID.String()); err != nil {
			return err
		}
		if err := limiter.Take(ctx, smsPerUser, owner.ID.String()); err != nil {
			return err
		}
		return tx.Select("address").Where("id = ?", accountID).Take(&account).Error
	})
	if apperror.HasKind(err, apperror.RateLimited) {
		return nil
	}
	if err != nil {
		return err
	}
	return s.SMS.Send(ctx, owner.Phone, fmt.Sprintf(smsFormat, account.Address))
}
