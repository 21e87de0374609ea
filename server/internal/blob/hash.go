package blob

import (
	"context"
	"crypto/sha256"
	"encoding"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	maxHashWait   = 2 * time.Second
	hashPollCount = 50
)

// hashNextPart returns row advanced by the part that writePart writes to its argument.
func hashNextPart(row blobRow, writePart func(hasher io.Writer) error) (*blobRow, error) {
	hasher := sha256.New()
	if row.HashedPartCount > 0 {
		if err := hasher.(encoding.BinaryUnmarshaler).UnmarshalBinary(row.HashState); err != nil {
			return nil, fmt.Errorf("restore hash state of blob %s: %w", row.ID, err)
		}
	}
	if err := writePart(hasher); err != nil {
		return nil, err
	}
	row.HashedPartCount++
	if row.HashedPartCount == row.PartCount() {
		row.HashState, row.SHA256 = nil, hasher.Sum(nil)
		return &row, nil
	}
	state, err := hasher.(encoding.BinaryMarshaler).MarshalBinary()
	if err != nil {
		return nil, fmt.Errorf("save hash state of blob %s: %w", row.ID, err)
	}
	row.HashState = state
	return &row, nil
}

// saveHashProgress never moves the hash backwards. Stored parts are immutable, so concurrent
// callers compute the same states.
func saveHashProgress(db *gorm.DB, row blobRow) error {
	return db.Select("SHA256", "HashState", "HashedPartCount").
		Where("hashed_part_count < ?", row.HashedPartCount).Updates(&row).Error
}

// waitForHashedParts returns the blob's row once partCount parts are hashed, or after timeout. It
// paces I/O, and so uses real time instead of the clock.
func (s *Store) waitForHashedParts(ctx context.Context, id uuid.UUID, partCount int, timeout time.Duration) (blobRow, error) {
	deadline := time.Now().Add(timeout)
	for {
		row, err := s.getRow(ctx, id)
		if err != nil || row.HashedPartCount >= partCount || time.Now().After(deadline) {
			return row, err
		}
		time.Sleep(timeout / hashPollCount)
	}
}

// hashStoredParts reads back and hashes the consecutive stored parts that follow the hashed ones.
func (s *Store) hashStoredParts(ctx context.Context, row blobRow) (blobRow, error) {
	for row.SHA256 == nil {
		var objectIDs []uuid.UUID
		err := s.selectStoredParts(ctx, row.ID).Where("part_number = ?", row.HashedPartCount+1).Pluck("id", &objectIDs).Error
		if err != nil {
			return blobRow{}, fmt.Errorf("find next part of blob %s: %w", row.ID, err)
		}
		if len(objectIDs) == 0 {
			break
		}
		progress, err := hashNextPart(row, func(hasher io.Writer) error { return s.bucket.copyTo(ctx, hasher, objectIDs[0]) })
		if err != nil {
			return blobRow{}, err
		}
		if err := saveHashProgress(s.db.WithContext(ctx), *progress); err != nil {
			return blobRow{}, fmt.Errorf("save hash progress of blob %s: %w", row.ID, err)
		}
		if row, err = s.getRow(ctx, row.ID); err != nil {
			return blobRow{}, err
		}
	}
	return row, nil
}
