package drive

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/blob"
	"dialpost.example/server/internal/thumbnail"
)

// ErrThumbnailUnavailable reports content that is not a decodable photo or video.
var ErrThumbnailUnavailable = apperror.New(apperror.NotFound, "thumbnailUnavailable", "the file has no thumbnail")

// GetBlob returns the content of a file that is not a folder.
func (f File) GetBlob() blob.Blob {
	return blob.Blob{ID: *f.BlobID, SizeBytes: f.SizeBytes, SHA256: f.SHA256}
}

// GetDownloadable returns an active file that the user may read, a vault file included.
func (s *Service) GetDownloadable(ctx context.Context, userID, fileID uuid.UUID) (File, error) {
	file, err := getActiveFile(s.DB.WithContext(ctx), userID, fileID)
	if err == nil && file.IsFolder {
		return File{}, errFileNotFound
	}
	return file, err
}

// GetContentFile is GetDownloadable for services that use the content, so it finds no vault file.
func (s *Service) GetContentFile(ctx context.Context, userID, fileID uuid.UUID) (File, error) {
	file, err := s.GetDownloadable(ctx, userID, fileID)
	if err == nil && file.Area == AreaVault {
		return File{}, errFileNotFound
	}
	return file, err
}

// GetShareable returns a file that the user may publish by a link. In a group, that takes the same
// right as changing it.
func (s *Service) GetShareable(ctx context.Context, userID, fileID uuid.UUID) (File, error) {
	file, err := s.GetDownloadable(ctx, userID, fileID)
	switch {
	case err != nil:
		return File{}, err
	case file.Area != AreaDrive:
		return File{}, errFileNotFound
	case !file.CanModify:
		return File{}, ErrNotFileOwner
	}
	return file, nil
}

// Open returns the file that GetContentFile finds, with a reader that the caller must close.
func (s *Service) Open(ctx context.Context, userID, fileID uuid.UUID) (File, *blob.Reader, error) {
	file, err := s.GetContentFile(ctx, userID, fileID)
	if err != nil {
		return File{}, nil, err
	}
	reader, err := s.Blobs.Open(ctx, *file.BlobID)
	return file, reader, err
}

// GetThumbnail returns the blob ID of a JPEG that fits sizePixels, rendered on the first request.
// A file in the trash keeps its thumbnail.
func (s *Service) GetThumbnail(ctx context.Context, userID, fileID uuid.UUID, sizePixels int) (uuid.UUID, error) {
	db := s.DB.WithContext(ctx)
	file, err := getFile(db, userID, fileID)
	switch {
	case err != nil:
		return uuid.Nil, err
	case file.State == StateUploading || (file.State == StateTrashed && !file.CanModify):
		return uuid.Nil, errFileNotFound
	case !file.HasThumbnail():
		return uuid.Nil, ErrThumbnailUnavailable
	}
	var blobIDs []uuid.UUID
	err = db.Table("file_thumbnails").Where("file_id = ? AND size_pixels = ?", fileID, sizePixels).Pluck("blob_id", &blobIDs).Error
	if err != nil {
		return uuid.Nil, err
	}
	if len(blobIDs) > 0 {
		return blobIDs[0], nil
	}
	return s.createThumbnail(ctx, file, sizePixels)
}

func (s *Service) createThumbnail(ctx context.Context, file File, sizePixels int) (uuid.UUID, error) {
	db := s.DB.WithContext(ctx)
	openContent := func(ctx context.Context) (io.ReadSeekCloser, error) { return s.Blobs.Open(ctx, *file.BlobID) }
	jpeg, err := s.Thumbnails.Render(ctx, file.Mime, openContent, sizePixels)
	if errors.Is(err, thumbnail.ErrUndecodable) {
		return uuid.Nil, cmp.Or(db.Model(&file).Update("is_undecodable", true).Error, error(ErrThumbnailUnavailable))
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("render thumbnail of file %s: %w", file.ID, err)
	}
	stored, err := s.Blobs.PutBytes(ctx, jpeg)
	if err != nil {
		return uuid.Nil, err
	}
	return stored.ID, db.Exec(`
		INSERT INTO file_thumbnails (file_id, size_pixels, blob_id)
		SELECT id, ?, ? FROM files WHERE id = ? FOR KEY SHARE ON CONFLICT DO NOTHING`, sizePixels, stored.ID, file.ID).Error
}
