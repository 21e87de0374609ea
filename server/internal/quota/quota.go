// Package quota accounts for the storage that each user occupies.
package quota

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
)

// Kind is a category of stored data.
type Kind string

// The kinds that share a user's quota.
const (
	Drive Kind = "drive"
	Vault Kind = "vault"
	Mail  Kind = "mail"
	Notes Kind = "notes"
)

// MailGraceBytes is how far mail may exceed the quota, so that a full drive does not stop mail.
const MailGraceBytes = 1 << 30

// ErrStorageFull reports that a reservation does not fit.
var ErrStorageFull = apperror.New(apperror.TooLarge, "storageFull", "sizeBytes exceeds the remaining storage quota")

// Usage is a user's quota and its use.
type Usage struct {
	QuotaBytes  int64
	UsedBytes   int64
	BytesByKind map[Kind]int64
}

// Reserve adds sizeBytes to the user's usage, or returns ErrStorageFull. It locks the user's row
// until tx ends, so concurrent reservations cannot exceed the quota together.
func Reserve(tx *gorm.DB, userID uuid.UUID, kind Kind, sizeBytes int64) error {
	if sizeBytes == 0 {
		return nil
	}
	var graceBytes int64
	if kind == Mail {
		graceBytes = MailGraceBytes
	}
	result := tx.Exec(`
		WITH reserved AS (
			UPDATE users SET storage_used_bytes = storage_used_bytes + @size
			WHERE id = @user AND storage_quota_bytes + @grace - storage_used_bytes >= @size
			RETURNING id)
		INSERT INTO storage_usages (user_id, kind, used_bytes) SELECT id, @kind, @size FROM reserved
		ON CONFLICT (user_id, kind) DO UPDATE SET used_bytes = storage_usages.used_bytes + excluded.used_bytes`,
		map[string]any{"user": userID, "kind": kind, "size": sizeBytes, "grace": graceBytes})
	if result.Error != nil {
		return fmt.Errorf("reserve %d bytes of %s storage: %w", sizeBytes, kind, result.Error)
	}
	if result.RowsAffected == 0 {
		return ErrStorageFull
	}
	return nil
}

// Release subtracts sizeBytes, which Reserve added under the same kind.
func Release(tx *gorm.DB, userID uuid.UUID, kind Kind, sizeBytes int64) error {
	if err := tx.Exec("SELECT release_storage(?, ?, ?)", userID, kind, sizeBytes).Error; err != nil {
		return fmt.Errorf("release %d bytes of %s storage: %w", sizeBytes, kind, err)
	}
	return nil
}

// GetUsage returns the user's quota and usage.
func GetUsage(db *gorm.DB, userID uuid.UUID) (Usage, error) {
	var rows []struct {
		StorageQuotaBytes int64
		StorageUsedBytes  int64
		Kind              Kind
		UsedBytes         int64
	}
	err := db.Raw(`
		SELECT storage_quota_bytes, storage_used_bytes, kind, used_bytes
		FROM users LEFT JOIN storage_usages ON user_id = users.id WHERE users.id = ?`, userID).Scan(&rows).Error
	if err != nil {
		return Usage{}, fmt.Errorf("load storage usage: %w", err)
	}
	usage := Usage{BytesByKind: map[Kind]int64{}}
	for _, row := range rows {
		usage.QuotaBytes, usage.UsedBytes = row.StorageQuotaBytes, row.StorageUsedBytes
		if row.UsedBytes != 0 {
			usage.BytesByKind[row.Kind] = row.UsedBytes
		}
	}
	return usage, nil
}

// CheckConsistency returns an error if a user's total differs from the sum of the kinds, or if a
// kind's usage is negative.
func CheckConsistency(db *gorm.DB) error {
	var userIDs []uuid.UUID
	err := db.Raw(`
		SELECT users.id FROM users LEFT JOIN storage_usages ON user_id = users.id GROUP BY users.id
		HAVING storage_used_bytes <> coalesce(sum(used_bytes), 0) OR min(used_bytes) < 0`).Scan(&userIDs).Error
	if err != nil {
		return fmt.Errorf("check storage usage: %w", err)
	}
	if len(userIDs) > 0 {
		return fmt.Errorf("storage_used_bytes disagrees with storage_usages for users %v", userIDs)
	}
	return nil
}
