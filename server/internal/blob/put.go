package blob

import (
	"context"
	"crypto/sha256"
	"fmt"
	"io"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
)

const (
	maxConcurrentRequestCount = 16
	insertBatchSize           = 1000
)

// PutAll stores each of contents as a blob, and returns the blobs in the same order. Call it
// outside a transaction, and refer to the blobs within GracePeriod.
func (s *Store) PutAll(ctx context.Context, contents [][]byte) ([]Blob, error) {
	blobs := make([]Blob, len(contents))
	rows := make([]blobRow, len(contents))
	var objects []objectRow
	var parts [][]byte
	for index, content := range contents {
		digest := sha256.Sum256(content)
		blobs[index] = Blob{ID: uuid.Must(uuid.NewV7()), SizeBytes: int64(len(content)), SHA256: digest[:]}
		rows[index] = blobRow{Blob: blobs[index], CheckAt: s.getGraceDeadline()}
		for partIndex := range blobs[index].PartCount() {
			objects = append(objects, objectRow{ID: uuid.New(), BlobID: blobs[index].ID, PartNumber: partIndex + 1})
		}
		parts = slices.AppendSeq(parts, slices.Chunk(content, PartSizeBytes))
	}

	// The parts are recorded as stored in advance. After a failed write nobody learns the IDs, so
	// the blobs stay unreferenced and are collected.
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.CreateInBatches(rows, insertBatchSize).Error; err != nil {
			return err
		}
		return tx.CreateInBatches(objects, insertBatchSize).Error
	})
	if err != nil {
		return nil, fmt.Errorf("record %d blobs: %w", len(rows), err)
	}

	group, groupCtx := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentRequestCount)
	for index, object := range objects {
		group.Go(func() error { return s.bucket.putBytes(groupCtx, object.ID, parts[index]) })
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return blobs, nil
}

// PutBytes stores content as one blob, as PutAll does.
func (s *Store) PutBytes(ctx context.Context, content []byte) (Blob, error) {
	blobs, err := s.PutAll(ctx, [][]byte{content})
	if err != nil {
		return Blob{}, err
	}
	return blobs[0], nil
}

// Put stores content of any size as one blob, holding one part in memory at a time. Call it
// outside a transaction, and refer to the blob within GracePeriod.
func (s *Store) Put(ctx context.Context, content io.Reader) (Blob, error) {
	db := s.db.WithContext(ctx)
	row := blobRow{Blob: Blob{ID: uuid.Must(uuid.NewV7())}, CheckAt: s.getGraceDeadline()}
	if err := db.Create(&row).Error; err != nil {
		return Blob{}, fmt.Errorf("record blob: %w", err)
	}
	hasher := sha256.New()
	for partNumber := 1; ; partNumber++ {
		part, err := io.ReadAll(io.TeeReader(io.LimitReader(content, PartSizeBytes), hasher))
		if err != nil {
			return Blob{}, fmt.Errorf("read part %d: %w", partNumber, err)
		}
		if len(part) == 0 {
			break
		}
		object := objectRow{ID: uuid.New(), BlobID: row.ID, PartNumber: partNumber}
		if err := db.Create(&object).Error; err != nil {
			return Blob{}, fmt.Errorf("record part %d: %w", partNumber, err)
		}
		if err := s.bucket.putBytes(ctx, object.ID, part); err != nil {
			return Blob{}, err
		}
		row.SizeBytes += int64(len(part))
	}
	row.SHA256 = hasher.Sum(nil)
	if err := db.Select("SizeBytes", "SHA256").Updates(&row).Error; err != nil {
		return Blob{}, fmt.Errorf("finish blob %s: %w", row.ID, err)
	}
	return row.Blob, nil
}
