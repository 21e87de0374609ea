package drive

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/blob"
	"dialpost.example/server/internal/quota"
)

// temporaryLifetime applies to a temporary file, and to an unfinished upload after its last part.
const temporaryLifetime = 7 * 24 * time.Hour

// NewFile describes a file to create. The zero values mean a new ID, AreaDrive and SourceUpload.
type NewFile struct {
	// ID makes the creation idempotent.
	ID     uuid.UUID
	Name   string
	Mime   string
	Area   Area
	Source Source
	// Without ParentID and GroupID, the file goes to the well-known folder of its source, if any.
	ParentID          *uuid.UUID
	GroupID           *uuid.UUID
	CapturedAt        time.Time
	EncryptedMetadata *string
}

// CreateFromBlob adds a file that shares a stored blob, and charges the user's quota. The caller
// must have checked that the user may read the blob. Errors: quota.ErrStorageFull, ErrDuplicateFile.
func (s *Service) CreateFromBlob(ctx context.Context, userID uuid.UUID, request NewFile, content blob.Blob) (File, error) {
	db := s.DB.WithContext(ctx)
	file, err := s.buildFile(db, userID, request, content)
	if err != nil {
		return File{}, err
	}
	file.State, file.BlobID = StateActive, &content.ID
	file.ExpiresAt = s.getExpiry(file)
	err = s.changeSpace(ctx, userID, file.GroupID, func(tx *gorm.DB, target space) error {
		if existing, err := findRepeat(tx, target, file.ID, file.SHA256); err != nil || existing != nil {
			return err
		}
		if err := s.assignParent(tx, target, &file); err != nil {
			return err
		}
		if err := assignFreeName(tx, &file); err != nil {
			return err
		}
		return insertFile(tx, &file)
	})
	if err != nil {
		return File{}, err
	}
	return getFile(db, userID, file.ID)
}

// EnsureFromBlob is CreateFromBlob that returns the existing file when the folder already holds content.
func (s *Service) EnsureFromBlob(ctx context.Context, userID uuid.UUID, request NewFile, content blob.Blob) (File, error) {
	file, err := s.CreateFromBlob(ctx, userID, request, content)
	if refusal, ok := errors.AsType[*apperror.Error](err); ok && refusal.Is(ErrDuplicateFile) {
		return getFile(s.DB.WithContext(ctx), userID, refusal.ExistingID)
	}
	return file, err
}

// Copy adds a file that shares the content of a file that the user can read. A zero copyID means a new one.
func (s *Service) Copy(ctx context.Context, userID, fileID, copyID uuid.UUID, location Location) (File, error) {
	original, err := s.GetContentFile(ctx, userID, fileID)
	if err != nil {
		return File{}, err
	}
	request := NewFile{
		ID: copyID, Name: original.Name, Mime: original.Mime, CapturedAt: original.CapturedAt,
		ParentID: location.ParentID, GroupID: location.GroupID,
	}
	return s.CreateFromBlob(ctx, userID, request, original.GetBlob())
}

// buildFile validates request, and returns its row without a state or a blob ID.
func (s *Service) buildFile(db *gorm.DB, userID uuid.UUID, request NewFile, content blob.Blob) (File, error) {
	file := File{
		ID: cmp.Or(request.ID, uuid.New()), OwnerID: userID, CreatorID: &userID,
		Area: cmp.Or(request.Area, AreaDrive), Source: cmp.Or(request.Source, SourceUpload),
		SizeBytes: content.SizeBytes, SHA256: content.SHA256, CapturedAt: cmp.Or(request.CapturedAt, s.Clock.Now()),
	}
	location := Location{ParentID: request.ParentID, GroupID: request.GroupID}
	if file.Area != AreaDrive && location != (Location{}) {
		return File{}, ErrInvalidLocation
	}
	location, err := resolveLocation(db, userID, location)
	file.ParentID, file.GroupID, file.QuotaKind = location.ParentID, location.GroupID, getQuotaKind(file)
	if file.Area == AreaVault {
		// Whatever the client sent, the server keeps nothing that describes a vault file.
		file.setName(file.ID.String())
		file.Mime, file.Source, file.CapturedAt = defaultMime, SourceUpload, s.Clock.Now()
		file.EncryptedMetadata = request.EncryptedMetadata
	} else {
		file.setName(getNameOrDefault(request.Name))
		file.Mime = normalizeMime(request.Mime, file.Name)
	}
	return file, err
}

func getQuotaKind(file File) *quota.Kind {
	switch {
	case file.Area == AreaInternal:
		return nil
	case file.Area == AreaVault:
		return new(quota.Vault)
	case file.Source == SourceRecording:
		return new(quota.Notes)
	}
	return new(quota.Drive)
}

func (s *Service) getExpiry(file File) *time.Time {
	if file.State == StateUploading || file.Area == AreaTemporary {
		return new(s.Clock.Now().Add(temporaryLifetime))
	}
	return nil
}

// findRepeat returns the row that an earlier call with the same ID created, or nil. sha256 is nil
// for a folder.
func findRepeat(tx *gorm.DB, target space, fileID uuid.UUID, sha256 []byte) (*File, error) {
	var files []File
	if err := tx.Find(&files, "id = ?", fileID).Error; err != nil || len(files) == 0 {
		return nil, err
	}
	existing := files[0]
	if existing.getSpaceID() != target.id || existing.CreatorID == nil || *existing.CreatorID != target.userID {
		return nil, errFileNotFound
	}
	if !bytes.Equal(existing.SHA256, sha256) {
		return nil, ErrUploadMismatch
	}
	return &existing, nil
}

// assignParent confirms the file's folder under the lock, or chooses the well-known one, and
// refuses content that the folder already holds.
func (s *Service) assignParent(tx *gorm.DB, target space, file *File) (err error) {
	switch {
	case file.ParentID != nil:
		err = target.checkFolder(tx, *file.ParentID)
	case file.Area == AreaDrive && file.GroupID == nil:
		file.ParentID, err = s.ensureSystemFolder(tx, target, file.Source)
	}
	if err != nil {
		return err
	}
	return checkDuplicate(tx, *file)
}

// checkDuplicate looks only in the file's own folder, so a hash never reveals or grants other
// content. All empty files share one hash, so they are duplicates only under the same name.
func checkDuplicate(tx *gorm.DB, file File) error {
	if file.Area != AreaDrive {
		return nil
	}
	var duplicateIDs []uuid.UUID
	err := tx.Model(&File{}).
		Where("sha256 = ? AND container_id = ? AND area = 'drive' AND state = 'active'", file.SHA256, file.getContainerID()).
		Where("size_bytes > 0 OR folded_name = ?", file.FoldedName).Pluck("id", &duplicateIDs).Error
	if err == nil && len(duplicateIDs) > 0 {
		return ErrDuplicateFile.WithExistingID(duplicateIDs[0])
	}
	return err
}

// insertFile reserves the quota. A trigger releases it when the row is deleted.
func insertFile(tx *gorm.DB, file *File) error {
	if file.QuotaKind != nil {
		if err := quota.Reserve(tx, file.OwnerID, *file.QuotaKind, file.SizeBytes); err != nil {
			return err
		}
	}
	return tx.Create(file).Error
}
