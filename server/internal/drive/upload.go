package drive

import (
	"bytes"
	"context"
	"errors"
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/blob"
)

// expiryRenewalInterval spares most parts the write that extends their upload's expiry.
const expiryRenewalInterval = time.Hour

// Upload is the progress of one file's transfer.
type Upload struct {
	ID             uuid.UUID
	PartCount      int
	ConfirmedParts []int
	IsComplete     bool
}

// CreateUpload reserves quota for a file that stays invisible until CompleteUpload. A repeat with
// the same ID returns the progress. Errors: quota.ErrStorageFull, ErrDuplicateFile, ErrUploadMismatch.
func (s *Service) CreateUpload(ctx context.Context, userID uuid.UUID, request NewFile, sizeBytes int64, sha256 []byte) (Upload, error) {
	if request.ID != uuid.Nil {
		// The folder that the request names may be gone by the time of a repeat.
		existing, err := getFile(s.DB.WithContext(ctx), userID, request.ID)
		if err == nil && existing.OwnerID == userID && bytes.Equal(existing.SHA256, sha256) {
			return s.getProgress(ctx, existing, sizeBytes)
		}
	}
	file, err := s.buildFile(s.DB.WithContext(ctx), userID, request, blob.Blob{SizeBytes: sizeBytes, SHA256: sha256})
	if err != nil {
		return Upload{}, err
	}
	file.State = StateUploading
	file.ExpiresAt = s.getExpiry(file)
	var existing *File
	err = s.lockSpace(ctx, userID, file.GroupID, func(tx *gorm.DB, target space) (err error) {
		if existing, err = findRepeat(tx, target, file.ID, sha256); err != nil || existing != nil {
			return err
		}
		if err := s.assignParent(tx, target, &file); err != nil {
			return err
		}
		content, err := s.Blobs.Begin(tx, sizeBytes)
		if err != nil {
			return err
		}
		file.BlobID = &content.ID
		return insertFile(tx, &file)
	})
	if err != nil {
		return Upload{}, err
	}
	if existing != nil {
		return s.getProgress(ctx, *existing, sizeBytes)
	}
	return Upload{ID: file.ID, PartCount: file.GetBlob().PartCount(), ConfirmedParts: []int{}}, nil
}

// UploadPart stores one part of the user's upload. A repeat is harmless, also after completion.
func (s *Service) UploadPart(ctx context.Context, userID, fileID uuid.UUID, partNumber int, body io.Reader) error {
	db := s.DB.WithContext(ctx)
	file, err := getOwnUpload(db, userID, fileID)
	if err != nil {
		return err
	}
	err = s.Blobs.PutPart(ctx, *file.BlobID, partNumber, body)
	if err != nil || file.GroupID != nil {
		// The upload may have ended during the transfer: by a cancel, or with the user's membership.
		if _, accessErr := getOwnUpload(db, userID, fileID); accessErr != nil {
			return accessErr
		}
	}
	if err != nil || file.State != StateUploading {
		return err
	}
	if expiry := s.getExpiry(file); expiry.Sub(*file.ExpiresAt) > expiryRenewalInterval {
		return db.Model(&file).Where("state = 'uploading'").Update("expires_at", expiry).Error
	}
	return nil
}

// CompleteUpload verifies the content and makes the file visible. A repeat returns the file.
// blob.ErrPartsMissing keeps the upload; ErrChecksumMismatch and ErrDuplicateFile delete it.
func (s *Service) CompleteUpload(ctx context.Context, userID, fileID uuid.UUID) (File, error) {
	file, err := getOwnUpload(s.DB.WithContext(ctx), userID, fileID)
	if err != nil || file.State != StateUploading {
		return file, err
	}
	content, err := s.Blobs.Finish(ctx, *file.BlobID)
	if err != nil {
		return File{}, err
	}
	err = s.changeSpace(ctx, userID, file.GroupID, func(tx *gorm.DB, target space) (err error) {
		if file, err = getOwnUpload(tx, userID, fileID); err != nil || file.State != StateUploading {
			return err
		}
		// A cancel and a new upload under the same ID may have replaced the blob that was verified.
		if *file.BlobID != content.ID {
			return blob.ErrPartsMissing
		}
		if !bytes.Equal(content.SHA256, file.SHA256) {
			return ErrChecksumMismatch
		}
		return s.activateUpload(tx, target, &file)
	})
	if errors.Is(err, ErrChecksumMismatch) || errors.Is(err, ErrDuplicateFile) {
		if cancelErr := s.CancelUpload(ctx, userID, fileID); cancelErr != nil && !apperror.HasKind(cancelErr, apperror.NotFound) {
			return File{}, cancelErr
		}
	}
	return file, err
}

// CancelUpload deletes an unfinished upload with its objects, and leaves a completed file as it is.
func (s *Service) CancelUpload(ctx context.Context, userID, fileID uuid.UUID) error {
	file, err := getOwnUpload(s.DB.WithContext(ctx), userID, fileID)
	if err != nil || file.State != StateUploading {
		return err
	}
	err = s.changeSpace(ctx, userID, file.GroupID, func(tx *gorm.DB, _ space) error {
		return tx.Where("state = 'uploading'").Delete(&file).Error
	})
	if err != nil {
		return err
	}
	return s.Blobs.Discard(ctx, *file.BlobID)
}

func (s *Service) activateUpload(tx *gorm.DB, target space, file *File) error {
	err := s.assignParent(tx, target, file)
	if errors.Is(err, errFolderNotFound) {
		// The folder went to the trash during the transfer.
		file.ParentID = nil
		err = s.assignParent(tx, target, file)
	}
	if err != nil {
		return err
	}
	file.State = StateActive
	file.ExpiresAt = s.getExpiry(*file)
	return savePosition(tx, file)
}

func (s *Service) getProgress(ctx context.Context, file File, sizeBytes int64) (Upload, error) {
	if file.SizeBytes != sizeBytes {
		return Upload{}, ErrUploadMismatch
	}
	partNumbers, err := s.Blobs.ListStoredParts(ctx, *file.BlobID)
	return Upload{ID: file.ID, PartCount: file.GetBlob().PartCount(), ConfirmedParts: partNumbers, IsComplete: file.State != StateUploading}, err
}

// getOwnUpload returns a file that the user uploaded or is uploading.
func getOwnUpload(db *gorm.DB, userID, fileID uuid.UUID) (File, error) {
	file, err := getFile(db, userID, fileID)
	if err == nil && (file.IsFolder || file.OwnerID != userID) {
		return File{}, errFileNotFound
	}
	return file, err
}
