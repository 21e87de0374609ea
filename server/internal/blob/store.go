// Package blob stores immutable, encrypted content on S3.
//
// A blob is a sequence of parts, and each part is one object in the age format. A row refers to a
// blob through a column declared with the SQL procedure add_blob_reference. Store.Collect deletes
// the blobs that no such column refers to, so callers never release one.
package blob

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"dialpost.example/server/internal/encryption"
)

const (
	// PartSizeBytes is the size of every part of a blob but the last.
	PartSizeBytes = 8 << 20

	// GracePeriod is how long a new blob may stay unreferenced, and how long the objects of a
	// collected blob remain for open readers and for a bucket backup that follows a database dump.
	GracePeriod = 24 * time.Hour
)

// Blob describes stored content. SHA256 is nil until every part is stored.
type Blob struct {
	ID        uuid.UUID
	SizeBytes int64
	SHA256    []byte
}

// PartCount returns the number of parts. An empty blob has none.
func (b Blob) PartCount() int {
	return int((b.SizeBytes + PartSizeBytes - 1) / PartSizeBytes)
}

func (b Blob) getPartSize(partNumber int) int64 {
	return min(PartSizeBytes, b.SizeBytes-int64(partNumber-1)*PartSizeBytes)
}

type blobRow struct {
	Blob
	HashState       []byte
	HashedPartCount int
	CheckAt         *time.Time
}

func (blobRow) TableName() string { return "blobs" }

type objectRow struct {
	ID         uuid.UUID
	BlobID     uuid.UUID
	PartNumber int
	DeleteAt   *time.Time
}

func (objectRow) TableName() string { return "blob_objects" }

// Store reads and writes blobs. It does no authorisation: callers check who may use a blob ID.
type Store struct {
	db      *gorm.DB
	clock   clockwork.Clock
	bucket  *bucket
	buffers *bufferPool
}

// NewStore returns a Store on the bucket that config names. It opens no connection.
func NewStore(db *gorm.DB, keyring *encryption.Keyring, clock clockwork.Clock, config Config) *Store {
	return &Store{
		db:      db,
		clock:   clock,
		bucket:  newBucket(config, keyring),
		buffers: newBufferPool(config.BufferCount),
	}
}

// Get returns the size and hash of a blob.
func (s *Store) Get(ctx context.Context, id uuid.UUID) (Blob, error) {
	row, err := s.getRow(ctx, id)
	return row.Blob, err
}

// Ping returns an error unless the bucket is reachable.
func (s *Store) Ping(ctx context.Context) error {
	return s.bucket.ping(ctx)
}

func (s *Store) getRow(ctx context.Context, id uuid.UUID) (blobRow, error) {
	var row blobRow
	if err := s.db.WithContext(ctx).Take(&row, "id = ?", id).Error; err != nil {
		return blobRow{}, fmt.Errorf("load blob %s: %w", id, err)
	}
	return row, nil
}

func (s *Store) selectStoredParts(ctx context.Context, id uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Model(&objectRow{}).
		Where("blob_id = ? AND delete_at IS NULL", id).Order("part_number")
}

func (s *Store) getGraceDeadline() *time.Time {
	return new(s.clock.Now().Add(GracePeriod))
}
