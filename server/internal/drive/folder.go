package drive

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/group"
)

const maxFolderDepth = 64

// Role marks a well-known folder at the root of a user's drive.
type Role string

// systemFolders says where the files of each source go unless the caller names a folder.
var systemFolders = map[Source]struct {
	role Role
	name string
}{
	SourceBackupPhoto:   {"photos", "Photos"},
	SourceBackupContact: {"contacts", "Contacts"},
	SourceMessenger:     {"messenger", "Messenger files"},
	SourceAttachment:    {"attachments", "Mail attachments"},
	SourceRecording:     {"recordings", "Recordings"},
}

// CreateFolder adds a folder. A repeat with the same folderID returns that folder.
func (s *Service) CreateFolder(ctx context.Context, userID, folderID uuid.UUID, name string, location Location) (File, error) {
	if name = normalizeName(name); name == "" {
		return File{}, ErrInvalidName
	}
	db := s.DB.WithContext(ctx)
	location, err := resolveLocation(db, userID, location)
	if err != nil {
		return File{}, err
	}
	err = s.changeSpace(ctx, userID, location.GroupID, func(tx *gorm.DB, target space) error {
		if existing, err := findRepeat(tx, target, folderID, nil); err != nil || existing != nil {
			return err
		}
		if err := group.ReserveContainerID(tx, folderID); err != nil {
			return err
		}
		path, err := listFolderPath(tx, target, location.ParentID)
		if err != nil {
			return err
		}
		if len(path) >= maxFolderDepth {
			return ErrFolderTooDeep
		}
		return s.insertFolder(tx, target, &File{ID: folderID, ParentID: location.ParentID, Name: name})
	})
	if err != nil {
		return File{}, err
	}
	return getFile(db, userID, folderID)
}

// Rename changes the name of a file or folder of area drive.
func (s *Service) Rename(ctx context.Context, userID, fileID uuid.UUID, name string) (File, error) {
	if name = normalizeName(name); name == "" {
		return File{}, ErrInvalidName
	}
	var file File
	err := s.changeFiles(ctx, userID, []uuid.UUID{fileID}, func(tx *gorm.DB, _ space, files []File) error {
		file = files[0]
		if err := checkMovable(file); err != nil {
			return err
		}
		file.setName(name)
		return savePosition(tx, &file)
	})
	return file, err
}

// Move puts files into a folder of their own drive or group, or into its root for a nil parentID.
func (s *Service) Move(ctx context.Context, userID uuid.UUID, fileIDs []uuid.UUID, parentID *uuid.UUID) error {
	return s.changeFiles(ctx, userID, fileIDs, func(tx *gorm.DB, target space, files []File) error {
		path, err := listFolderPath(tx, target, parentID)
		if err != nil {
			return err
		}
		for _, file := range files {
			if err := checkMovable(file); err != nil {
				return err
			}
			if err := checkNesting(tx, file, path); err != nil {
				return err
			}
			file.ParentID = parentID
			if err := savePosition(tx, &file); err != nil {
				return err
			}
		}
		return nil
	})
}

func checkMovable(file File) error {
	if file.State != StateActive || file.Area != AreaDrive {
		return errFileNotFound
	}
	if file.Role != nil {
		return ErrSystemFolder
	}
	return nil
}

// checkNesting returns an error if the file is a folder that cannot lie at the end of path.
func checkNesting(tx *gorm.DB, file File, path []File) error {
	if !file.IsFolder {
		return nil
	}
	if slices.ContainsFunc(path, func(ancestor File) bool { return ancestor.ID == file.ID }) {
		return ErrMoveIntoSelf
	}
	var height int
	err := tx.Raw(`
		WITH RECURSIVE subtree AS (
			SELECT id, 1 AS depth FROM files WHERE id = ?
			UNION ALL SELECT files.id, depth + 1 FROM files JOIN subtree ON parent_id = subtree.id WHERE is_folder)
		SELECT max(depth) FROM subtree`, file.ID).Scan(&height).Error
	if err == nil && len(path)+height > maxFolderDepth {
		return ErrFolderTooDeep
	}
	return err
}

// savePosition writes the file's parent, name and state, with a name that is free in that parent.
func savePosition(tx *gorm.DB, file *File) error {
	if err := assignFreeName(tx, file); err != nil {
		return err
	}
	return tx.Select("ParentID", "Name", "FoldedName", "SortKey", "State", "Role", "DeletedAt", "ExpiresAt").Updates(file).Error
}

// listFolderPath returns the folders from the root down to an active folder, and none for nil.
func listFolderPath(db *gorm.DB, target space, folderID *uuid.UUID) ([]File, error) {
	if folderID == nil {
		return nil, nil
	}
	path, err := listPath(db, target.userID, *folderID)
	if err != nil {
		return nil, err
	}
	if len(path) == 0 {
		return nil, errFolderNotFound
	}
	if folder := path[len(path)-1]; !folder.IsFolder || folder.State != StateActive || folder.getSpaceID() != target.id {
		return nil, errFolderNotFound
	}
	return path, nil
}

// listPath returns the rows from the root down to fileID. It does no authorisation.
func listPath(db *gorm.DB, userID, fileID uuid.UUID) ([]File, error) {
	var path []File
	err := selectFiles(db, userID).Joins(`JOIN (
		WITH RECURSIVE path AS (
			SELECT id AS path_id, parent_id AS next_id, 0 AS distance FROM files WHERE id = ?
			UNION ALL SELECT id, parent_id, distance + 1 FROM files JOIN path ON id = next_id)
		SELECT * FROM path) AS path ON path_id = files.id`, fileID).Order("distance DESC").Find(&path).Error
	return path, err
}

func (s *Service) insertFolder(tx *gorm.DB, target space, folder *File) error {
	folder.OwnerID, folder.CreatorID, folder.GroupID = target.ownerID, &target.userID, target.groupID
	folder.Area, folder.State, folder.Source, folder.IsFolder = AreaDrive, StateActive, SourceUpload, true
	folder.CapturedAt = s.Clock.Now()
	folder.setName(folder.Name)
	if err := assignFreeName(tx, folder); err != nil {
		return err
	}
	return tx.Create(folder).Error
}

// ensureSystemFolder returns the ID of the source's well-known folder, or nil if it has none.
func (s *Service) ensureSystemFolder(tx *gorm.DB, target space, source Source) (*uuid.UUID, error) {
	definition, ok := systemFolders[source]
	if !ok {
		return nil, nil
	}
	if folderID, err := findSystemFolder(tx, target, definition.role); err != nil || folderID != nil {
		return folderID, err
	}
	folder := File{ID: uuid.New(), Name: definition.name, Role: &definition.role}
	return &folder.ID, s.insertFolder(tx, target, &folder)
}

func findSystemFolder(tx *gorm.DB, target space, role Role) (*uuid.UUID, error) {
	var folderIDs []uuid.UUID
	err := tx.Model(&File{}).Where("owner_id = ? AND role = ? AND state = 'active'", target.ownerID, role).Pluck("id", &folderIDs).Error
	if err != nil || len(folderIDs) == 0 {
		return nil, err
	}
	return &folderIDs[0], nil
}
