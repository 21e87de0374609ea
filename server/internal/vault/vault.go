// Package vault releases the secret that a device needs to unwrap its vault key, and limits wrong
// PINs. The files are the drive's, in drive.AreaVault. docs/vault.md describes the keys.
package vault

import (
	"crypto/hmac"
	"crypto/sha256"
	"time"

	"github.com/google/uuid"

	"dialpost.example/server/internal/apperror"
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
