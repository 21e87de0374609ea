package vault

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/drive"
	"dialpost.example/server/internal/event"
)

// Service holds the vault operations. Each acts on the vault of the calling user.
type Service struct {
	DB     *gorm.DB
	Clock  clockwork.Clock
	Events *event.Bus
	Drive  *drive.Service
}

// FindStatus returns nil if the user has no vault.
func (s *Service) FindStatus(ctx context.Context, userID uuid.UUID) (*Status, error) {
	var vaults []Vault
	err := s.DB.WithContext(ctx).Select("id", "salt", "locked_until").Find(&vaults, "user_id = ?", userID).Error
	if err != nil || len(vaults) == 0 {
		return nil, err
	}
	found := vaults[0]
	return &Status{ID: found.ID, Salt: found.Salt, RetryAfter: max(0, s.Clock.Until(found.LockedUntil))}, nil
}

// Create sets up the vault. Errors: ErrExists.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, credentials Credentials) (Status, error) {
	created := Vault{ID: uuid.New(), UserID: userID, CreatedAt: s.Clock.Now()}
	created.setCredentials(credentials)
	result := s.DB.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&created)
	if result.Error != nil {
		return Status{}, result.Error
	}
	if result.RowsAffected == 0 {
		return Status{}, ErrExists
	}
	s.publishChange(ctx, userID)
	return Status{ID: created.ID, Salt: created.Salt}, nil
}

// Unlock returns the vault with its secret. Errors: ErrWrongPIN, ErrLocked.
func (s *Service) Unlock(ctx context.Context, userID uuid.UUID, authenticationKey string) (Vault, error) {
	return s.authenticate(ctx, userID, authenticationKey, func(*Vault) {})
}

// ChangePIN replaces the credentials. Errors: ErrWrongPIN, ErrLocked.
func (s *Service) ChangePIN(ctx context.Context, userID uuid.UUID, authenticationKey string, credentials Credentials) error {
	_, err := s.authenticate(ctx, userID, authenticationKey, func(current *Vault) { current.setCredentials(credentials) })
	if err == nil {
		s.publishChange(ctx, userID)
	}
	return err
}

// Reset permanently deletes the vault and its files. The files go first, so that a failure never
// leaves files without their key.
func (s *Service) Reset(ctx context.Context, userID uuid.UUID) error {
	if err := s.Drive.DeleteVaultFiles(ctx, userID); err != nil {
		return err
	}
	if err := s.DB.WithContext(ctx).Delete(&Vault{}, "user_id = ?", userID).Error; err != nil {
		return err
	}
	s.publishChange(ctx, userID)
	return nil
}

// authenticate counts one attempt, and saves the changes of onSuccess if the key is right. The row
// lock serialises concurrent attempts, and the caller learns the result only after the count is committed.
func (s *Service) authenticate(ctx context.Context, userID uuid.UUID, authenticationKey string, onSuccess func(*Vault)) (Vault, error) {
	var current Vault
	var refusal error
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&current, "user_id = ?", userID).Error
		if err != nil {
			return database.MapNotFound(err, "vault")
		}
		now := s.Clock.Now()
		if now.Before(current.LockedUntil) {
			return ErrLocked.WithRetryAfter(current.LockedUntil.Sub(now))
		}
		if refusal = current.countAttempt(authenticationKey, now); refusal == nil {
			onSuccess(&current)
		}
		return tx.Save(&current).Error
	})
	if err != nil {
		return Vault{}, err
	}
	if refusal != nil {
		s.publishChange(ctx, userID)
		return Vault{}, refusal
	}
	return current, nil
}

func (s *Service) publishChange(ctx context.Context, userID uuid.UUID) {
	s.Events.Publish(ctx, userID, event.Event{Topic: event.TopicVault})
}
