package drive

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// violationQueries select the IDs that break each invariant.
var violationQueries = map[string]string{
	"usage differs from the size of the files for users": `
		SELECT user_id FROM (
			SELECT user_id, kind, used_bytes FROM storage_usages WHERE kind <> 'mail'
			UNION ALL SELECT owner_id, quota_kind, -size_bytes FROM files WHERE quota_kind IS NOT NULL) AS entries
		GROUP BY user_id, kind HAVING sum(used_bytes) <> 0`,
	"size or SHA-256 differs from the blob for files": `
		SELECT files.id FROM files JOIN blobs ON blobs.id = blob_id
		WHERE state <> 'uploading' AND (files.size_bytes, files.sha256) IS DISTINCT FROM (blobs.size_bytes, blobs.sha256)`,
	"child_count is wrong for folders": `
		SELECT id FROM files AS folder WHERE child_count <> (
			SELECT count(*) FROM files WHERE parent_id = folder.id AND state <> 'uploading' AND deleted_at IS NULL)`,
	"state disagrees with deleted_at and the parent for files": `
		SELECT files.id FROM files LEFT JOIN files AS parent ON parent.id = files.parent_id
		WHERE files.state <> 'uploading'
			AND (files.state = 'trashed') <> (files.deleted_at IS NOT NULL OR parent.state IS NOT DISTINCT FROM 'trashed')`,
}

// CheckConsistency returns an error that lists each disagreement between the files, their folders,
// their blobs and the quota.
func CheckConsistency(db *gorm.DB) error {
	var problems []error
	for description, query := range violationQueries {
		var ids []uuid.UUID
		problems = append(problems, db.Raw(query).Scan(&ids).Error)
		if len(ids) > 0 {
			problems = append(problems, fmt.Errorf("%s %v", description, ids))
		}
	}
	return errors.Join(problems...)
}
