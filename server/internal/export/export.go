// Package export writes a user's data as ZIP archives of standard formats. It streams, so memory does
// not grow with the amount of data.
package export

import (
	"archive/zip"
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/blob"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/note"
)

const batchSize = 200

// Kind selects what an archive holds.
type Kind string

// Service exports only what belongs to the given user.
type Service struct {
	DB    *gorm.DB
	Blobs *blob.Store
	Mails *mail.Service
	Notes *note.Service
}

// WriteArchive writes the user's data of one kind to output. After an error the archive is incomplete.
func (s *Service) WriteArchive(ctx context.Context, userID uuid.UUID, kind Kind, output io.Writer) error {
	addEntries := map[Kind]func(context.Context, uuid.UUID, *zip.Writer) error{
		"mail":  s.addMail,
		"files": s.addFiles,
		"notes": s.addNotes,
	}[kind]
	archive := zip.NewWriter(output)
	if err := addEntries(ctx, userID, archive); err != nil {
		return fmt.Errorf("export %s: %w", kind, err)
	}
	return archive.Close()
}

func createEntry(archive *zip.Writer, path string, method uint16, modified time.Time) (io.Writer, error) {
	return archive.CreateHeader(&zip.FileHeader{Name: path, Method: method, Modified: modified})
}

// forEachRow calls visit for every row of query, in batches, so that no connection is held meanwhile.
// It skips a row that visit no longer finds, because the user has deleted it since.
func forEachRow[Row any](query *gorm.DB, visit func(Row) error) error {
	var rows []Row
	return query.FindInBatches(&rows, batchSize, func(*gorm.DB, int) error {
		for _, row := range rows {
			if err := visit(row); err != nil && !isNotFound(err) {
				return err
			}
		}
		return nil
	}).Error
}

// isNotFound also covers the blob store's error for a blob that was collected.
func isNotFound(err error) bool {
	return apperror.HasKind(err, apperror.NotFound) || errors.Is(err, gorm.ErrRecordNotFound)
}
