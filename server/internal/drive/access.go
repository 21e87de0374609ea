package drive

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/group"
)

// space is the tree of one user or one group, as a user who has access to it sees it.
type space struct {
	id      uuid.UUID
	groupID *uuid.UUID
	ownerID uuid.UUID
	userID  uuid.UUID
}

// getSpace returns the group's space if the user is a member, or the user's own for a nil groupID.
func getSpace(db *gorm.DB, userID uuid.UUID, groupID *uuid.UUID) (space, error) {
	if groupID == nil {
		return space{id: userID, ownerID: userID, userID: userID}, nil
	}
	joined, err := group.Get(db, userID, *groupID)
	return space{id: joined.ID, groupID: groupID, ownerID: joined.OwnerID, userID: userID}, err
}

// selectFiles selects the files of the space with their computed fields.
func (sp space) selectFiles(db *gorm.DB) *gorm.DB {
	return selectFiles(db, sp.userID).Where("space_id = ?", sp.id)
}

// checkFolder returns errFolderNotFound unless folderID is an active folder of the space.
func (sp space) checkFolder(db *gorm.DB, folderID uuid.UUID) error {
	err := db.Select("id").Take(&File{}, "id = ? AND space_id = ? AND is_folder AND state = 'active'", folderID, sp.id).Error
	return database.MapNotFound(err, "folder")
}

// selectFiles adds the computed fields for the user. It does no authorisation.
func selectFiles(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Model(&File{}).Select(`files.*,
		group_id IS NULL OR creator_id = ? OR (SELECT owner_id FROM groups WHERE id = group_id) = ? AS can_modify,
		(SELECT phone FROM users WHERE id = creator_id AND group_id IS NOT NULL) AS uploader_phone`, userID, userID)
}

// getFile returns a file, in any state, of the user's drive or groups. Only its uploader sees an
// unfinished upload.
func getFile(db *gorm.DB, userID, fileID uuid.UUID) (File, error) {
	var file File
	err := selectFiles(db, userID).
		Where("space_id = ? OR EXISTS (SELECT FROM group_members WHERE group_id = files.group_id AND user_id = ?)", userID, userID).
		Where("state <> 'uploading' OR owner_id = ?", userID).
		Take(&file, "id = ?", fileID).Error
	return file, database.MapNotFound(err, "file")
}

func getActiveFile(db *gorm.DB, userID, fileID uuid.UUID) (File, error) {
	file, err := getFile(db, userID, fileID)
	if err == nil && file.State != StateActive {
		return File{}, errFileNotFound
	}
	return file, err
}

// resolveLocation checks the user's access to location, and fills in the group of its folder.
func resolveLocation(db *gorm.DB, userID uuid.UUID, location Location) (Location, error) {
	if location.ParentID == nil {
		_, err := getSpace(db, userID, location.GroupID)
		return location, err
	}
	parent, err := getActiveFile(db, userID, *location.ParentID)
	if err != nil {
		return Location{}, err
	}
	if !parent.IsFolder || (location.GroupID != nil && *location.GroupID != parent.getSpaceID()) {
		return Location{}, errFolderNotFound
	}
	return Location{ParentID: &parent.ID, GroupID: parent.GroupID}, nil
}

// changeSpace runs apply in a transaction under the space's lock, then publishes the change. The
// lock serialises the checks of names, duplicates, cycles and membership with the writes.
func (s *Service) changeSpace(ctx context.Context, userID uuid.UUID, groupID *uuid.UUID, apply func(*gorm.DB, space) error) error {
	audienceIDs := []uuid.UUID{userID}
	err := s.lockSpace(ctx, userID, groupID, func(tx *gorm.DB, target space) (err error) {
		if groupID != nil {
			if audienceIDs, err = group.ListMemberIDs(tx, *groupID); err != nil {
				return err
			}
		}
		return apply(tx, target)
	})
	if err != nil {
		return err
	}
	for _, audienceID := range audienceIDs {
		s.Events.Publish(ctx, audienceID, event.Event{Topic: event.TopicFiles}, event.Event{Topic: event.TopicMe})
	}
	return nil
}

// lockSpace is changeSpace for a change that other devices do not show.
func (s *Service) lockSpace(ctx context.Context, userID uuid.UUID, groupID *uuid.UUID, apply func(*gorm.DB, space) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockID(tx, File{OwnerID: userID, GroupID: groupID}.getSpaceID()); err != nil {
			return err
		}
		target, err := getSpace(tx, userID, groupID)
		if err != nil {
			return err
		}
		return apply(tx, target)
	})
}

// changeFiles runs apply on uploaded files of one space, if the user may modify them all.
func (s *Service) changeFiles(ctx context.Context, userID uuid.UUID, fileIDs []uuid.UUID, apply func(*gorm.DB, space, []File) error) error {
	first, err := getFile(s.DB.WithContext(ctx), userID, fileIDs[0])
	if err != nil {
		return err
	}
	return s.changeSpace(ctx, userID, first.GroupID, func(tx *gorm.DB, target space) error {
		var files []File
		err := target.selectFiles(tx).Order("created_at, id").
			Find(&files, "id IN ? AND state <> 'uploading' AND area <> 'internal'", fileIDs).Error
		if err != nil {
			return err
		}
		foundIDs := map[uuid.UUID]bool{}
		for _, file := range files {
			if !file.CanModify {
				return ErrNotFileOwner
			}
			foundIDs[file.ID] = true
		}
		for _, fileID := range fileIDs {
			if !foundIDs[fileID] {
				return errFileNotFound
			}
		}
		return apply(tx, target, files)
	})
}
