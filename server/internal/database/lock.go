package database

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// LockKey takes the advisory lock of key until tx ends. Unlike a row lock, it delays only the
// transactions that also ask for it.
func LockKey(tx *gorm.DB, key string) error {
	return tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", key).Error
}

// LockID is LockKey for the resource with the given id.
func LockID(tx *gorm.DB, id uuid.UUID) error {
	return LockKey(tx, id.String())
}
