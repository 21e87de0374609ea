package blob

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
)

// CountObjects returns the number of objects in the bucket.
func (s *Store) CountObjects(ctx context.Context) (int, error) {
	keys, err := s.bucket.listKeys(ctx)
	return len(keys), err
}

// CheckConsistency returns an error that lists each disagreement between the referring rows, the
// blob rows and the bucket. It lists the whole bucket, and expects that no write is under way.
func (s *Store) CheckConsistency(ctx context.Context) error {
	references, err := listReferences(s.db.WithContext(ctx))
	if err != nil {
		return err
	}
	var problems []error
	for _, column := range references {
		if !column.HasTrigger {
			problems = append(problems, fmt.Errorf("%s.%s was not declared with add_blob_reference", column.TableName, column.ColumnName))
		}
	}
	unreferencedCondition := buildUnreferencedCondition(references)
	problems = append(problems, s.checkBlobs(ctx, unreferencedCondition), s.checkObjects(ctx, unreferencedCondition))
	return errors.Join(problems...)
}

func (s *Store) checkBlobs(ctx context.Context, unreferencedCondition string) error {
	var leakedIDs, incompleteIDs []uuid.UUID
	db := s.db.WithContext(ctx)
	err := errors.Join(
		db.Model(&blobRow{}).Where("check_at IS NULL").Where(unreferencedCondition).Pluck("id", &leakedIDs).Error,
		db.Model(&blobRow{}).Where(`sha256 IS NOT NULL AND ceil(size_bytes::numeric / ?) <> (
			SELECT count(*) FROM blob_objects WHERE blob_id = blobs.id AND delete_at IS NULL)`, PartSizeBytes).
			Pluck("id", &incompleteIDs).Error,
	)
	if len(leakedIDs) > 0 {
		err = errors.Join(err, fmt.Errorf("unreferenced blobs %v are not scheduled for collection", leakedIDs))
	}
	if len(incompleteIDs) > 0 {
		err = errors.Join(err, fmt.Errorf("finished blobs %v lack part rows", incompleteIDs))
	}
	return err
}

func (s *Store) checkObjects(ctx context.Context, unreferencedCondition string) error {
	keys, err := s.bucket.listKeys(ctx)
	if err != nil {
		return err
	}
	var objects []struct {
		ID         string
		IsRequired bool
	}
	err = s.db.WithContext(ctx).Raw(`
		SELECT blob_objects.id, delete_at IS NULL AND NOT (` + unreferencedCondition + `) AS is_required
		FROM blob_objects LEFT JOIN blobs ON blobs.id = blob_objects.blob_id`).Scan(&objects).Error
	if err != nil {
		return fmt.Errorf("list object rows: %w", err)
	}
	var problems []error
	for _, object := range objects {
		if object.IsRequired && !keys[object.ID] {
			problems = append(problems, fmt.Errorf("object %s of a referenced blob is not in the bucket", object.ID))
		}
		delete(keys, object.ID)
	}
	for key := range keys {
		problems = append(problems, fmt.Errorf("object %s has no row", key))
	}
	return errors.Join(problems...)
}
