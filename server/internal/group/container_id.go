package group

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/database"
)

// ReserveContainerID must precede the insertion of a group or a folder, whose ID the client chooses.
// The column files.container_id holds the IDs of users, groups and folders alike, so a container
// that shared another's ID would list that one's files. It locks id until tx ends, and returns a
// not-found error, as for any ID of another user, if id is in use.
func ReserveContainerID(tx *gorm.DB, id uuid.UUID) error {
	if err := database.LockID(tx, id); err != nil {
		return err
	}
	var isInUse bool
	err := tx.Raw(`SELECT EXISTS (
		SELECT FROM users WHERE id = ? UNION ALL SELECT FROM groups WHERE id = ? UNION ALL SELECT FROM files WHERE id = ?)`,
		id, id, id).Scan(&isInUse).Error
	if err == nil && isInUse {
		return apperror.NewNotFound("container")
	}
	return err
}
