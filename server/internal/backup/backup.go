// Package backup tells a phone which of its photos the user's drive holds, and which the user deleted.
//
// The hash of a backed-up photo outlives its file, so that no phone uploads the photo again. A move to
// the vault replaces the hash with a keyed digest.
//
// Hashes are SHA-256 in lower-case hexadecimal. Every answer concerns only the calling user's files.
package backup

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/database"
)

const deletedPageSize = 1000

// storedFiles selects the files that make a photo safe to delete from the phone: verified, outside
// the trash, and in the user's own drive. Others can delete a group's files, and temporary ones expire.
const storedFiles = `files WHERE files.space_id = @user AND files.state = 'active' AND files.area = 'drive'`

const requestedHashes = `(SELECT decode(unnest(string_to_array(@hashes, ',')), 'hex'))`

const selectDeleted = `
	SELECT encode(sha256, 'hex') FROM backup_hashes
	WHERE user_id = @user AND NOT EXISTS (SELECT FROM ` + storedFiles + ` AND files.sha256 = backup_hashes.sha256)`

// Service holds the backup operations.
type Service struct {
	DB *gorm.DB
}

// Check sorts hashes. One that is in no list was never backed up.
type Check struct {
	StoredHashes   []string
	DeletedHashes  []string
	ExcludedHashes []string
}

// CheckHashes also remembers the stored hashes, because the phone relies on those files from now on,
// however they arrived.
func (s *Service) CheckHashes(ctx context.Context, userID uuid.UUID, hashes []string) (Check, error) {
	db := s.DB.WithContext(ctx)
	excludedHashes, otherHashes, err := partitionExcluded(db, userID, hashes)
	if err != nil {
		return Check{}, err
	}
	arguments := map[string]any{"user": userID, "hashes": strings.Join(otherHashes, ",")}
	check := Check{StoredHashes: []string{}, DeletedHashes: []string{}, ExcludedHashes: excludedHashes}
	err = db.Raw(`
		WITH stored AS (SELECT DISTINCT space_id, sha256 FROM `+storedFiles+` AND sha256 IN `+requestedHashes+`),
		remembered AS (INSERT INTO backup_hashes SELECT * FROM stored ORDER BY sha256 ON CONFLICT DO NOTHING)
		SELECT encode(sha256, 'hex') FROM stored`, arguments).Scan(&check.StoredHashes).Error
	if err != nil {
		return Check{}, err
	}
	err = db.Raw(selectDeleted+` AND sha256 IN `+requestedHashes, arguments).Scan(&check.DeletedHashes).Error
	return check, err
}

// ListDeletedHashes returns one page of the remembered hashes that have no stored file.
func (s *Service) ListDeletedHashes(ctx context.Context, userID uuid.UUID, cursor string) (page database.Page[string], err error) {
	var previousHash string
	if cursor != "" {
		if previousHash, err = database.DecodeCursor[string](cursor); err != nil {
			return page, err
		}
	}
	hashes := []string{}
	err = s.DB.WithContext(ctx).Raw(selectDeleted+` AND encode(sha256, 'hex') COLLATE "C" > @previous ORDER BY sha256 LIMIT @limit`,
		map[string]any{"user": userID, "previous": previousHash, "limit": deletedPageSize + 1}).Scan(&hashes).Error
	if err != nil {
		return page, err
	}
	return database.NewPage(hashes, deletedPageSize, func(hash string) string { return hash })
}
