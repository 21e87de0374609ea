package blob

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const collectBatchSize = 500

var skipLocked = clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}

// reference is a column whose foreign key points to blobs. The names are quoted SQL identifiers.
type reference struct {
	TableName  string
	ColumnName string
	HasTrigger bool
}

// Collect deletes unreferenced blobs, and the objects whose GracePeriod is over. Several instances
// may run it at once.
func (s *Store) Collect(ctx context.Context) error {
	err := s.processDueRows(ctx, "blobs", "check_at", func(tx *gorm.DB, ids []uuid.UUID) error {
		_, err := s.deleteUnreferenced(tx, ids)
		return err
	})
	if err != nil {
		return fmt.Errorf("collect blobs: %w", err)
	}
	err = s.processDueRows(ctx, "blob_objects", "delete_at", func(tx *gorm.DB, ids []uuid.UUID) error {
		if err := s.deleteObjects(ctx, ids); err != nil {
			return err
		}
		return tx.Delete(&objectRow{}, "id IN ?", ids).Error
	})
	if err != nil {
		return fmt.Errorf("collect objects: %w", err)
	}
	return nil
}

// Discard deletes a blob and its objects at once, unless a row refers to it. The object rows stay
// for GracePeriod, so that Collect also removes a write that was still in flight.
func (s *Store) Discard(ctx context.Context, id uuid.UUID) error {
	var objectIDs []uuid.UUID
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := tx.Exec("SELECT FROM blobs WHERE id = ? FOR UPDATE", id).Error; err != nil {
			return err
		}
		objectIDs, err = s.deleteUnreferenced(tx, []uuid.UUID{id})
		return err
	})
	if err != nil {
		return fmt.Errorf("discard blob %s: %w", id, err)
	}
	return s.deleteObjects(ctx, objectIDs)
}

// processDueRows locks the rows of table whose dueColumn has passed, one batch per transaction.
// process must delete each row or clear its dueColumn.
func (s *Store) processDueRows(ctx context.Context, table, dueColumn string, process func(*gorm.DB, []uuid.UUID) error) error {
	for {
		var ids []uuid.UUID
		err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			err := tx.Table(table).Where(clause.Lte{Column: dueColumn, Value: s.clock.Now()}).
				Clauses(skipLocked).Limit(collectBatchSize).Pluck("id", &ids).Error
			if err != nil || len(ids) == 0 {
				return err
			}
			return process(tx, ids)
		})
		if err != nil || len(ids) < collectBatchSize {
			return err
		}
	}
}

// deleteUnreferenced deletes the unreferenced blobs among ids, and returns the IDs of their objects,
// which it schedules for deletion. The caller holds FOR UPDATE locks, which block new references.
func (s *Store) deleteUnreferenced(tx *gorm.DB, ids []uuid.UUID) ([]uuid.UUID, error) {
	references, err := listReferences(tx)
	if err != nil {
		return nil, err
	}
	var unreferencedIDs, objectIDs []uuid.UUID
	query := tx.Model(&blobRow{}).Where("id IN ?", ids).Where(buildUnreferencedCondition(references))
	if err := query.Pluck("id", &unreferencedIDs).Error; err != nil {
		return nil, err
	}
	err = tx.Raw("UPDATE blob_objects SET delete_at = ?, blob_id = NULL WHERE blob_id IN ? RETURNING id",
		s.getGraceDeadline(), unreferencedIDs).Scan(&objectIDs).Error
	if err != nil {
		return nil, err
	}
	if err := tx.Delete(&blobRow{}, "id IN ?", unreferencedIDs).Error; err != nil {
		return nil, err
	}
	return objectIDs, tx.Exec("UPDATE blobs SET check_at = NULL WHERE id IN ?", ids).Error
}

func (s *Store) deleteObjects(ctx context.Context, ids []uuid.UUID) error {
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentRequestCount)
	for _, id := range ids {
		group.Go(func() error { return s.bucket.delete(ctx, id) })
	}
	return group.Wait()
}

// listReferences reads the referring columns from the catalog, so no list can become outdated.
func listReferences(db *gorm.DB) ([]reference, error) {
	var references []reference
	err := db.Raw(`
		SELECT conrelid::regclass::text AS table_name, quote_ident(attname) AS column_name,
			EXISTS (SELECT FROM pg_trigger WHERE tgrelid = conrelid AND tgname = attname || '_deleted') AS has_trigger
		FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
		WHERE confrelid = 'blobs'::regclass AND conrelid <> 'blob_objects'::regclass`).Scan(&references).Error
	if err != nil {
		return nil, fmt.Errorf("list blob references: %w", err)
	}
	return references, nil
}

func buildUnreferencedCondition(references []reference) string {
	condition := "true"
	for _, column := range references {
		condition += fmt.Sprintf(" AND NOT EXISTS (SELECT FROM %s WHERE %s = blobs.id)", column.TableName, column.ColumnName)
	}
	return condition
}
