package export

import (
	"archive/zip"
	"context"
	"io"

	"github.com/google/uuid"

	"dialpost.example/server/internal/drive"
)

func (s *Service) addFiles(ctx context.Context, userID uuid.UUID, archive *zip.Writer) error {
	return s.addFolder(ctx, archive, userID, "")
}

// addFolder adds the tree under containerID, which is a folder or, for the root, the user.
// The drive keeps names unique within a folder, and free of path separators.
func (s *Service) addFolder(ctx context.Context, archive *zip.Writer, containerID uuid.UUID, pathPrefix string) error {
	children := s.DB.WithContext(ctx).Where("container_id = ? AND area = 'drive' AND state = 'active'", containerID)
	return forEachRow(children, func(file drive.File) error {
		path := pathPrefix + file.Name
		if !file.IsFolder {
			return s.addFile(ctx, archive, file, path)
		}
		if _, err := createEntry(archive, path+"/", zip.Store, file.CreatedAt); err != nil {
			return err
		}
		return s.addFolder(ctx, archive, file.ID, path+"/")
	})
}

func (s *Service) addFile(ctx context.Context, archive *zip.Writer, file drive.File, path string) error {
	content, err := s.Blobs.Open(ctx, *file.BlobID)
	if err != nil {
		return err
	}
	defer content.Close()
	entry, err := createEntry(archive, path, zip.Store, file.CapturedAt)
	if err != nil {
		return err
	}
	_, err = io.Copy(entry, content)
	return err
}
