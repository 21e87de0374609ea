package drive

import (
	"cmp"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/group"
	"dialpost.example/server/internal/quota"
)

// ReassignGroupFiles passes the files of a departing member to the group's owner. If they do not all
// fit the owner's quota, they move to the member's own drive instead: a departure cannot be refused,
// and must not become a way to store files beyond a quota. tx holds the group's lock.
func (s *Service) ReassignGroupFiles(tx *gorm.DB, joined group.Group, memberID uuid.UUID) error {
	// Every change takes a space's lock before a user's row, and users' rows in the order of their IDs.
	if err := database.LockID(tx, memberID); err != nil {
		return err
	}
	if err := tx.Exec("SELECT FROM users WHERE id IN (?, ?) ORDER BY id FOR NO KEY UPDATE", joined.OwnerID, memberID).Error; err != nil {
		return err
	}
	err := transferToOwner(tx, joined, memberID)
	if errors.Is(err, quota.ErrStorageFull) {
		return s.moveToMemberDrive(tx, joined, memberID)
	}
	return err
}

// selectMemberFiles leaves out unfinished uploads, which end with the membership.
func selectMemberFiles(tx *gorm.DB, groupID, memberID uuid.UUID) *gorm.DB {
	return tx.Model(&File{}).Where("group_id = ? AND owner_id = ? AND state <> 'uploading'", groupID, memberID)
}

// transferToOwner changes nothing if it returns quota.ErrStorageFull.
func transferToOwner(tx *gorm.DB, joined group.Group, memberID uuid.UUID) error {
	var usages []struct {
		QuotaKind quota.Kind
		SizeBytes int64
	}
	err := selectMemberFiles(tx, joined.ID, memberID).Select("quota_kind, sum(size_bytes) AS size_bytes").Group("quota_kind").Scan(&usages).Error
	if err != nil {
		return err
	}
	var totalBytes int64
	for _, usage := range usages {
		totalBytes += usage.SizeBytes
	}
	if err := quota.Reserve(tx, joined.OwnerID, quota.Drive, totalBytes); err != nil {
		return err
	}
	for _, usage := range usages {
		if err := quota.Release(tx, memberID, usage.QuotaKind, usage.SizeBytes); err != nil {
			return err
		}
	}
	return selectMemberFiles(tx, joined.ID, memberID).Updates(map[string]any{"owner_id": joined.OwnerID, "quota_kind": quota.Drive}).Error
}

// moveToMemberDrive puts the files into a new folder that has the group's name. A file in the group's
// trash goes to the member's trash.
func (s *Service) moveToMemberDrive(tx *gorm.DB, joined group.Group, memberID uuid.UUID) error {
	var files []File
	if err := selectMemberFiles(tx, joined.ID, memberID).Order("created_at, id").Find(&files).Error; err != nil {
		return err
	}
	target, err := getSpace(tx, memberID, nil)
	if err != nil {
		return err
	}
	folder := File{ID: uuid.New(), Name: getNameOrDefault(joined.Name)}
	if err := s.insertFolder(tx, target, &folder); err != nil {
		return err
	}
	now := s.Clock.Now()
	for _, file := range files {
		file.ParentID, file.GroupID = &folder.ID, nil
		if file.State == StateTrashed {
			file.DeletedAt = cmp.Or(file.DeletedAt, &now)
			file.ExpiresAt = new(file.DeletedAt.Add(trashLifetime))
		}
		if err := savePosition(tx, &file); err != nil {
			return err
		}
	}
	return selectMemberFiles(tx, joined.ID, memberID).Update("group_id", nil).Error
}
