// Package vault releases the secret that a device needs to unwrap its vault key, and limits wrong
// PINs. The files are the drive's, in drive.AreaVault. docs/vault.md describes the keys.
package vault

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/drive"
	"dialpost.example/server/internal/event"
)

const (
	maxFailureCount = 5
	lockoutDuration = 15 * time.Minute
)

// Errors of the vault operations. A wrong PIN is not Unauthenticated, which would end the session.
var (
	ErrExists   = apperror.New(apperror.Conflict, "vaultExists", "the user already has a vault")
	ErrWrongPIN = apperror.New(apperror.Forbidden, "wrongPin", "authenticationKey does not match")
	ErrLocked   = apperror.New(apperror.RateLimited, "vaultLocked", "5 wrong attempts lock the vault for 15 minutes")
)

// Credentials are the values that a device makes for one PIN, in hexadecimal.
type Credentials struct {
	Salt              string
	AuthenticationKey string
	Secret            string
	WrappedKey        string
}

// Vault is a user's vault. The migration describes its columns.
type Vault struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	Salt         string
	PINHash      []byte `gorm:"column:pin_hash"`
	Secret       string `gorm:"serializer:encrypted"`
	WrappedKey   string
	FailureCount int
	LockedUntil  time.Time
	CreatedAt    time.Time
}

// Status is the part of a vault that needs no PIN.
type Status struct {
	ID   uuid.UUID
	Salt string
	// RetryAfter is the rest of the lockout, or zero.
	RetryAfter time.Duration
}

func (v *Vault) hashKey(authenticationKey string) []byte {
	mac := hmac.New(sha256.New, []byte(v.Secret))
	mac.Write([]byte(authenticationKey))
	return mac.Sum(nil)
}

func (v *Vault) setCredentials(credentials Credentials) {
	v.Salt, v.Secret, v.WrappedKey = credentials.Salt, credentials.Secret, credentials.WrappedKey
	v.PINHash = v.hashKey(credentials.AuthenticationKey)
}

// countAttempt updates the failure count and the lockout, and returns the refusal of a wrong key.
func (v *Vault) countAttempt(authenticationKey string, now time.Time) error {
	v.FailureCount++
	if hmac.Equal(v.PINHash, v.hashKey(authenticationKey)) {
		v.FailureCount = 0
		return nil
	}
	if v.FailureCount < maxFailureCount {
		return ErrWrongPIN.WithAttemptsLeft(maxFailureCount - v.FailureCount)
	}
	v.FailureCount, v.LockedUntil = 0, now.Add(lockoutDuration)
	return ErrLocked.WithRetryAfter(lockoutDuration)
}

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
