package auth

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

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
