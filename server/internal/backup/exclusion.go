package backup

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/search"
)

var errFileNotFound = apperror.NewNotFound("file")

// ExcludeFile replaces the remembered hash of one of the user's drive files with its digest. It keeps
// nothing for a file whose hash is not remembered.
func (s *Service) ExcludeFile(ctx context.Context, userID, fileID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	arguments := map[string]any{"user": userID, "file": fileID}
	var hashes []string
	err := db.Raw(`SELECT encode(sha256, 'hex') FROM files
		WHERE id = @file AND space_id = @user AND area = 'drive' AND NOT is_folder`, arguments).Scan(&hashes).Error
	if err != nil {
		return err
	}
	if len(hashes) == 0 {
		return errFileNotFound
	}
	key, err := search.LoadKey(db, userID)
	if err != nil {
		return err
	}
	arguments["hash"], arguments["digest"] = hashes[0], computeDigest(key, hashes[0])
	return db.Exec(`
		WITH forgotten AS (DELETE FROM backup_hashes WHERE user_id = @user AND sha256 = decode(@hash, 'hex') RETURNING user_id)
		INSERT INTO backup_exclusions SELECT user_id, decode(@digest, 'hex') FROM forgotten ON CONFLICT DO NOTHING`, arguments).Error
}

// partitionExcluded separates the hashes whose digests ExcludeFile has stored from the others.
func partitionExcluded(db *gorm.DB, userID uuid.UUID, hashes []string) (excludedHashes, otherHashes []string, err error) {
	excludedHashes = []string{}
	var digests []string
	err = db.Raw("SELECT encode(digest, 'hex') FROM backup_exclusions WHERE user_id = ?", userID).Scan(&digests).Error
	if err != nil || len(digests) == 0 {
		return excludedHashes, hashes, err
	}
	key, err := search.LoadKey(db, userID)
	if err != nil {
		return nil, nil, err
	}
	for _, hash := range hashes {
		if slices.Contains(digests, computeDigest(key, hash)) {
			excludedHashes = append(excludedHashes, hash)
		} else {
			otherHashes = append(otherHashes, hash)
		}
	}
	return excludedHashes, otherHashes, nil
}

// computeDigest takes the user's search key, which is encrypted at rest and survives a key rotation.
// The prefix separates these digests from the key's other uses.
func computeDigest(key []byte, hash string) string {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte("backup exclusion " + hash))
	return hex.EncodeToString(mac.Sum(nil))
}
