package database

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// LockID takes the advisory lock of id until tx ends. Unlike a row lock, it delays only the
// transactions that also ask for it.
func LockID(tx *gorm.DB, id uuid.UUID) error {
	return tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", id.String()).Error
}
