package drive

import (
	"cmp"
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/database"
)

const trashLifetime = 30 * 24 * time.Hour

// withSubtree names the rows with the IDs in its parameter, and everything that goes to the trash
// and back with them. That leaves out unfinished uploads, and rows that were deleted on their own.
const withSubtree = `
	WITH RECURSIVE subtree AS (
		SELECT id FROM files WHERE id IN (?)
		UNION SELECT files.id FROM files JOIN subtree ON parent_id = subtree.id
		WHERE state <> 'uploading' AND deleted_at IS NULL) `

// hasForeignFiles is true for a row of files whose subtree, as withSubtree defines it, has a row
// that the user in its parameter did not create.
const hasForeignFiles = `EXISTS (
	WITH RECURSIVE contents AS (
		SELECT files.id, files.creator_id
		UNION SELECT child.id, child.creator_id FROM files AS child JOIN contents ON child.parent_id = contents.id
		WHERE child.state <> 'uploading' AND child.deleted_at IS NULL)
	SELECT FROM contents WHERE contents.creator_id IS DISTINCT FROM ?)`

// Delete moves files of area drive to the trash, and permanently deletes those of other areas.
func (s *Service) Delete(ctx context.Context, userID uuid.UUID, fileIDs []uuid.UUID) error {
	return s.changeFiles(ctx, userID, fileIDs, func(tx *gorm.DB, target space, _ []File) error {
		if err := checkSubtreeOwnership(tx, target, fileIDs); err != nil {
			return err
		}
		if err := tx.Delete(&File{}, "id IN ? AND area <> 'drive'", fileIDs).Error; err != nil {
			return err
		}
		now := s.Clock.Now()
		err := tx.Exec("UPDATE files SET deleted_at = ?, expires_at = ? WHERE id IN ? AND state = 'active'", now, now.Add(trashLifetime), fileIDs).Error
		if err != nil {
			return err
		}
		return tx.Exec(withSubtree+"UPDATE files SET state = 'trashed' WHERE id IN (SELECT id FROM subtree)", fileIDs).Error
	})
}

// Restore returns deleted files to their folders, or to the root if the folder is in the trash.
func (s *Service) Restore(ctx context.Context, userID uuid.UUID, fileIDs []uuid.UUID) error {
	return s.changeFiles(ctx, userID, fileIDs, func(tx *gorm.DB, target space, files []File) error {
		if err := checkSubtreeOwnership(tx, target, fileIDs); err != nil {
			return err
		}
		files = slices.DeleteFunc(files, func(file File) bool { return file.DeletedAt == nil })
		depthByID := map[uuid.UUID]int{}
		for _, file := range files {
			path, err := listPath(tx, userID, file.ID)
			if err != nil {
				return err
			}
			depthByID[file.ID] = len(path)
		}
		// A folder must be back before a file that is restored into it.
		slices.SortStableFunc(files, func(a, b File) int { return cmp.Compare(depthByID[a.ID], depthByID[b.ID]) })
		for _, file := range files {
			if err := restoreFile(tx, target, file); err != nil {
				return err
			}
		}
		return nil
	})
}

// Purge permanently deletes files that are in the trash list.
func (s *Service) Purge(ctx context.Context, userID uuid.UUID, fileIDs []uuid.UUID) error {
	return s.changeFiles(ctx, userID, fileIDs, func(tx *gorm.DB, target space, files []File) error {
		if err := checkSubtreeOwnership(tx, target, fileIDs); err != nil {
			return err
		}
		if slices.ContainsFunc(files, func(file File) bool { return file.DeletedAt == nil }) {
			return errFileNotFound
		}
		return purgeFiles(tx, fileIDs)
	})
}

// ListTrash returns the deleted files that the user may restore, last deleted first.
func (s *Service) ListTrash(ctx context.Context, userID uuid.UUID, groupID *uuid.UUID, page database.PageRequest) (database.Page[File], error) {
	db := s.DB.WithContext(ctx)
	target, err := getSpace(db, userID, groupID)
	if err != nil {
		return database.Page[File]{}, err
	}
	return database.FindNewestFirst(selectTrash(db, target), "deleted_at", page, func(file File) database.TimeKey {
		return database.TimeKey{Time: *file.DeletedAt, ID: file.ID}
	})
}

// EmptyTrash permanently deletes everything that ListTrash returns.
func (s *Service) EmptyTrash(ctx context.Context, userID uuid.UUID, groupID *uuid.UUID) error {
	return s.changeSpace(ctx, userID, groupID, func(tx *gorm.DB, target space) error {
		return purgeFiles(tx, selectTrash(tx, target).Select("id"))
	})
}

// DeleteTemporary deletes a temporary file of the user, and does nothing for any other ID.
func (s *Service) DeleteTemporary(ctx context.Context, userID, fileID uuid.UUID) error {
	return s.changeSpace(ctx, userID, nil, func(tx *gorm.DB, _ space) error {
		return tx.Delete(&File{}, "id = ? AND owner_id = ? AND area = 'temporary'", fileID, userID).Error
	})
}

// DeleteVaultFiles permanently deletes the user's vault files, unfinished uploads included.
func (s *Service) DeleteVaultFiles(ctx context.Context, userID uuid.UUID) error {
	return s.changeSpace(ctx, userID, nil, func(tx *gorm.DB, _ space) error {
		return tx.Delete(&File{}, "owner_id = ? AND area = 'vault'", userID).Error
	})
}

// DeleteExpired removes abandoned uploads, unused temporary files and old trash. The blob collector
// then removes their objects.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.Clock.Now()
	var spaces []struct {
		OwnerID uuid.UUID
		GroupID *uuid.UUID
	}
	err := s.DB.WithContext(ctx).Raw(`
		SELECT DISTINCT coalesce(groups.owner_id, files.owner_id) AS owner_id, group_id
		FROM files LEFT JOIN groups ON groups.id = group_id WHERE expires_at <= ?`, now).Scan(&spaces).Error
	for _, expired := range spaces {
		err = errors.Join(err, s.changeSpace(ctx, expired.OwnerID, expired.GroupID, func(tx *gorm.DB, target space) error {
			return purgeFiles(tx, tx.Model(&File{}).Select("id").Where("space_id = ? AND expires_at <= ?", target.id, now))
		}))
	}
	return err
}

// selectTrash selects the deleted rows that the user may restore or purge.
func selectTrash(db *gorm.DB, target space) *gorm.DB {
	trash := target.selectFiles(db).Where("deleted_at IS NOT NULL")
	if target.userID == target.ownerID {
		return trash
	}
	return trash.Where("NOT "+hasForeignFiles, target.userID)
}

// checkSubtreeOwnership stops a member from deleting, restoring or purging others' files through
// a folder that the member created.
func checkSubtreeOwnership(tx *gorm.DB, target space, fileIDs []uuid.UUID) error {
	if target.userID == target.ownerID {
		return nil
	}
	var refusedCount int64
	err := tx.Model(&File{}).Where("id IN ?", fileIDs).Where(hasForeignFiles, target.userID).Count(&refusedCount).Error
	if err == nil && refusedCount > 0 {
		return ErrNotFileOwner
	}
	return err
}

func restoreFile(tx *gorm.DB, target space, file File) error {
	if file.ParentID != nil {
		if err := target.checkFolder(tx, *file.ParentID); errors.Is(err, errFolderNotFound) {
			file.ParentID = nil
		} else if err != nil {
			return err
		}
	}
	if file.Role != nil {
		successorID, err := findSystemFolder(tx, target, *file.Role)
		if err != nil {
			return err
		}
		if successorID != nil {
			file.Role = nil
		}
	}
	file.State, file.DeletedAt, file.ExpiresAt = StateActive, nil, nil
	if err := savePosition(tx, &file); err != nil || !file.IsFolder {
		return err
	}
	return tx.Exec(withSubtree+"UPDATE files SET state = 'active' WHERE id IN (SELECT id FROM subtree)", file.ID).Error
}

// purgeFiles deletes the subtrees of roots, which is a slice of IDs or a subquery. Unfinished
// uploads and separately deleted rows inside them survive at the root.
func purgeFiles(tx *gorm.DB, roots any) error {
	err := tx.Exec(withSubtree+`UPDATE files SET parent_id = NULL
		WHERE parent_id IN (SELECT id FROM subtree) AND (state = 'uploading' OR deleted_at IS NOT NULL)`, roots).Error
	if err != nil {
		return err
	}
	return tx.Exec(withSubtree+"DELETE FROM files WHERE id IN (SELECT id FROM subtree)", roots).Error
}
