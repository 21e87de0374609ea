package blob

import (
	"bytes"
	"context"
	"fmt"
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"dialpost.example/server/internal/encryption"
)

const keyScanBatchSize = 500

// CountOutdatedObjects returns a count of the stored parts for each key version that is not the current
// one. It reads the header of every object, and fails if one that is in use is missing.
func (s *Store) CountOutdatedObjects(ctx context.Context) ([]encryption.OutdatedCount, error) {
	var mutex sync.Mutex
	countByVersion := map[byte]int{}
	err := s.visitOutdatedObjects(ctx, func(ctx context.Context, objectID uuid.UUID, keyVersion byte) error {
		if keyVersion == missingObjectVersion {
			return s.requireUnused(ctx, objectID)
		}
		mutex.Lock()
		defer mutex.Unlock()
		countByVersion[keyVersion]++
		return nil
	})
	var counts []encryption.OutdatedCount
	for _, version := range slices.Sorted(maps.Keys(countByVersion)) {
		counts = append(counts, encryption.OutdatedCount{Location: "objects", KeyVersion: version, ValueCount: countByVersion[version]})
	}
	return counts, err
}

// requireUnused keeps a check against the wrong bucket from passing.
func (s *Store) requireUnused(ctx context.Context, objectID uuid.UUID) error {
	used := s.db.WithContext(ctx).Exec(`
		SELECT FROM blob_objects JOIN blobs ON blobs.id = blob_id
		WHERE blob_objects.id = ? AND delete_at IS NULL AND check_at IS NULL`, objectID)
	if used.RowsAffected > 0 {
		return fmt.Errorf("object %s is in use, but missing from bucket %s", objectID, *s.bucket.name)
	}
	return used.Error
}

// ReencryptObjects replaces each stored part that needs an old key with a new object, while instances
// run. Objects never change, so the old one remains for GracePeriod, for open readers and for backups.
func (s *Store) ReencryptObjects(ctx context.Context) error {
	return s.visitOutdatedObjects(ctx, func(ctx context.Context, objectID uuid.UUID, keyVersion byte) error {
		if keyVersion == missingObjectVersion {
			return nil
		}
		if err := s.replaceObject(ctx, objectID); err != nil {
			return fmt.Errorf("re-encrypt object %s: %w", objectID, err)
		}
		return nil
	})
}

// visitOutdatedObjects calls visit, concurrently, for the stored parts that are missing or need a key other than the current one.
func (s *Store) visitOutdatedObjects(ctx context.Context, visit func(ctx context.Context, objectID uuid.UUID, keyVersion byte) error) error {
	var objects []objectRow
	return s.db.WithContext(ctx).Select("id").Where("delete_at IS NULL").FindInBatches(&objects, keyScanBatchSize, func(*gorm.DB, int) error {
		group, ctx := errgroup.WithContext(ctx)
		group.SetLimit(maxConcurrentRequestCount)
		for _, object := range objects {
			group.Go(func() error {
				version, err := s.bucket.readKeyVersion(ctx, object.ID)
				if err != nil || version == s.bucket.keyring.GetCurrentVersion() {
					return err
				}
				return visit(ctx, object.ID, version)
			})
		}
		return group.Wait()
	}).Error
}

// replaceObject makes a copy of an object the stored part, unless its blob is collected meanwhile. Until
// then the copy's row is that of an unconfirmed write, which the collector removes after a failure.
func (s *Store) replaceObject(ctx context.Context, oldID uuid.UUID) error {
	var content bytes.Buffer
	if err := s.bucket.copyTo(ctx, &content, oldID); err != nil {
		return err
	}
	db := s.db.WithContext(ctx)
	newID := uuid.New()
	arguments := map[string]any{"old": oldID, "new": newID, "deadline": s.getGraceDeadline()}
	recorded := db.Exec(`
		INSERT INTO blob_objects (id, blob_id, part_number, delete_at)
		SELECT @new, blob_id, part_number, @deadline FROM blob_objects WHERE id = @old AND delete_at IS NULL`, arguments)
	if recorded.Error != nil || recorded.RowsAffected == 0 {
		return recorded.Error
	}
	if err := s.bucket.putBytes(ctx, newID, content.Bytes()); err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		// The collector, too, locks a blob before its objects.
		if err := tx.Exec("SELECT FROM blobs WHERE id = (SELECT blob_id FROM blob_objects WHERE id = @old) FOR NO KEY UPDATE", arguments).Error; err != nil {
			return err
		}
		retired := tx.Exec("UPDATE blob_objects SET delete_at = @deadline WHERE id = @old AND delete_at IS NULL", arguments)
		if retired.Error != nil || retired.RowsAffected == 0 {
			return retired.Error
		}
		// After its deadline the collector may have deleted the copy.
		confirmed := tx.Exec("UPDATE blob_objects SET delete_at = NULL WHERE id = ? AND delete_at > ?", newID, s.clock.Now())
		if confirmed.Error == nil && confirmed.RowsAffected == 0 {
			return fmt.Errorf("copy %s expired before it was confirmed", newID)
		}
		return confirmed.Error
	})
}
