package blob

import (
	"bytes"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
)

// Errors of a multipart blob.
var (
	ErrInvalidPartNumber = apperror.New(apperror.Invalid, "invalidPartNumber", "part number exceeds the part count of sizeBytes")
	ErrPartSizeMismatch  = apperror.New(apperror.Invalid, "partSizeMismatch", "body length differs from the part's size")
	ErrPartsMissing      = apperror.New(apperror.Conflict, "partsMissing", "not every part is stored")
)

// Begin records, in the caller's transaction, a blob of sizeBytes whose parts PutPart stores.
func (s *Store) Begin(tx *gorm.DB, sizeBytes int64) (Blob, error) {
	row := blobRow{Blob: Blob{ID: uuid.Must(uuid.NewV7()), SizeBytes: sizeBytes}, CheckAt: s.getGraceDeadline()}
	if sizeBytes == 0 {
		row.SHA256 = sha256.New().Sum(nil)
	}
	if err := tx.Create(&row).Error; err != nil {
		return Blob{}, fmt.Errorf("record blob: %w", err)
	}
	return row.Blob, nil
}

// ListStoredParts returns the numbers of the stored parts in ascending order.
func (s *Store) ListStoredParts(ctx context.Context, id uuid.UUID) ([]int, error) {
	partNumbers := []int{}
	if err := s.selectStoredParts(ctx, id).Pluck("part_number", &partNumbers).Error; err != nil {
		return nil, fmt.Errorf("list parts of blob %s: %w", id, err)
	}
	return partNumbers, nil
}

// PutPart stores one part, counted from 1. Parts may arrive in any order and concurrently. A stored
// part is never replaced: a repeat succeeds and changes nothing.
func (s *Store) PutPart(ctx context.Context, id uuid.UUID, partNumber int, body io.Reader) error {
	row, err := s.getRow(ctx, id)
	if err != nil {
		return err
	}
	if partNumber < 1 || partNumber > row.PartCount() {
		return ErrInvalidPartNumber
	}
	content := &exactReader{source: body, remainingBytes: row.getPartSize(partNumber)}
	object := objectRow{ID: uuid.New(), BlobID: id, PartNumber: partNumber, DeleteAt: s.getGraceDeadline()}
	recorded := s.db.WithContext(ctx).Exec(`
		INSERT INTO blob_objects (id, blob_id, part_number, delete_at)
		SELECT @ID, @BlobID, @PartNumber, @DeleteAt WHERE NOT EXISTS (
			SELECT FROM blob_objects WHERE blob_id = @BlobID AND part_number = @PartNumber AND delete_at IS NULL)`, object)
	if recorded.Error != nil {
		return fmt.Errorf("record part %d of blob %s: %w", partNumber, id, recorded.Error)
	}
	if recorded.RowsAffected == 0 {
		_, err := io.Copy(io.Discard, content)
		return err
	}

	progress, err := s.writePart(ctx, row, object, content)
	if err != nil {
		return err
	}
	row, err = s.confirmPart(ctx, object, progress)
	if err != nil {
		return err
	}
	_, err = s.hashStoredParts(ctx, row)
	return err
}

// Finish returns the blob with its SHA-256, or ErrPartsMissing.
func (s *Store) Finish(ctx context.Context, id uuid.UUID) (Blob, error) {
	row, err := s.getRow(ctx, id)
	if err != nil {
		return Blob{}, err
	}
	if row, err = s.hashStoredParts(ctx, row); err != nil {
		return Blob{}, err
	}
	if row.SHA256 == nil {
		return Blob{}, ErrPartsMissing
	}
	return row.Blob, nil
}

// writePart streams content to the bucket. It returns the blob's hash progress through this part,
// or nil when the part could not be hashed in order and must be read back later.
func (s *Store) writePart(ctx context.Context, row blobRow, object objectRow, content io.Reader) (*blobRow, error) {
	store := func(observer io.Writer) error {
		return s.bucket.putStream(ctx, object.ID, io.TeeReader(content, observer), row.getPartSize(object.PartNumber))
	}
	if row.HashedPartCount == object.PartNumber-1 {
		return hashNextPart(row, store)
	}

	buffer := s.buffers.tryAcquire()
	if buffer == nil {
		return nil, store(io.Discard)
	}
	defer s.buffers.release(buffer)
	start := time.Now()
	if err := store(buffer); err != nil {
		return nil, err
	}
	// The preceding part travels at the same speed, so waiting for it is cheaper than a read-back.
	row, err := s.waitForHashedParts(ctx, row.ID, object.PartNumber-1, min(2*time.Since(start), maxHashWait))
	if err != nil || row.HashedPartCount != object.PartNumber-1 {
		return nil, err
	}
	return hashNextPart(row, func(hasher io.Writer) error {
		_, err := io.Copy(hasher, bytes.NewReader(buffer.Bytes()))
		return err
	})
}

// confirmPart makes object the stored part, with its hash progress, unless a concurrent write of
// the same part won. The losing object keeps its delete_at. It returns the blob's current row.
//
// The next part waits for the hash progress, so the commit becomes visible before it is durable.
// confirmPart returns only once it is durable too.
func (s *Store) confirmPart(ctx context.Context, object objectRow, progress *blobRow) (blobRow, error) {
	var row blobRow
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SET LOCAL synchronous_commit = off").Error; err != nil {
			return err
		}
		if err := tx.Raw("SELECT * FROM blobs WHERE id = ? FOR NO KEY UPDATE", object.BlobID).Take(&row).Error; err != nil {
			return err
		}
		confirmed := tx.Exec(`
			UPDATE blob_objects SET delete_at = NULL WHERE id = @ID AND NOT EXISTS (
				SELECT FROM blob_objects WHERE blob_id = @BlobID AND part_number = @PartNumber AND delete_at IS NULL)`, object)
		if confirmed.Error != nil || confirmed.RowsAffected == 0 || progress == nil {
			return confirmed.Error
		}
		row = *progress
		return saveHashProgress(tx, row)
	})
	if err == nil {
		// A synchronous commit flushes the log up to its own record, and so the commit above too.
		err = s.db.WithContext(ctx).Exec("SELECT pg_logical_emit_message(true, 'dialpost', '')").Error
	}
	if err != nil {
		return blobRow{}, fmt.Errorf("confirm part %d of blob %s: %w", object.PartNumber, object.BlobID, err)
	}
	return row, nil
}

// exactReader fails with ErrPartSizeMismatch unless source holds exactly remainingBytes.
type exactReader struct {
	source         io.Reader
	remainingBytes int64
}

func (r *exactReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.source.Read(buffer)
	r.remainingBytes -= int64(byteCount)
	isEnded := errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF)
	if r.remainingBytes < 0 || (isEnded && r.remainingBytes > 0) {
		return 0, ErrPartSizeMismatch
	}
	return byteCount, err
}
