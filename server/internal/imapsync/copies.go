package imapsync

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/binary"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/mimeparse"
)

// messageKeys recognise a message under a new UID. They are hashes keyed per user, since the fields
// are private. COPYUID and APPENDUID are not used: not every server sends them, and go-imap sorts the
// two UID sets, which loses their pairing.
type messageKeys struct {
	// MessageKey covers the Message-ID. It equals EnvelopeKey for a message without one.
	MessageKey int64
	// EnvelopeKey covers the date, subject, sender and recipients. QQ Mail rewrites a sent Message-ID.
	EnvelopeKey int64
}

func computeKeys(searchKey, raw []byte) messageKeys {
	header := mimeparse.ParseHeader(raw)
	fields := []string{fmt.Sprint(header.Date.Unix()), header.Subject, strings.ToLower(header.From.Address)}
	for _, recipient := range header.To {
		fields = append(fields, strings.ToLower(recipient.Address))
	}
	hashFields := func(fields []string) int64 {
		hash := hmac.New(sha256.New, searchKey)
		hash.Write([]byte(strings.Join(fields, "\n")))
		return int64(binary.BigEndian.Uint64(hash.Sum(nil)) >> 1)
	}
	keys := messageKeys{MessageKey: hashFields([]string{header.MessageID}), EnvelopeKey: hashFields(fields)}
	if header.MessageID == "" {
		keys.MessageKey = keys.EnvelopeKey
	}
	return keys
}

// unlinkedRows are a folder's message rows without a UID.
type unlinkedRows struct {
	// movedIDs holds row IDs. A moved message is unchanged, so both of its keys match.
	movedIDs   map[messageKeys][]int64
	sentCopies []messageRow
}

func loadUnlinkedRows(db *gorm.DB, folderID uuid.UUID) (*unlinkedRows, error) {
	var rows []messageRow
	err := db.Where("folder_id = ? AND uid IS NULL", folderID).Order("id").Find(&rows).Error
	unlinked := &unlinkedRows{movedIDs: map[messageKeys][]int64{}}
	for _, row := range rows {
		if row.IsSentCopy {
			unlinked.sentCopies = append(unlinked.sentCopies, row)
		} else {
			unlinked.movedIDs[row.Keys] = append(unlinked.movedIDs[row.Keys], row.ID)
		}
	}
	return unlinked, err
}

// take removes and returns the row that waits for the message with keys.
func (u *unlinkedRows) take(keys messageKeys) (rowID int64, isFound bool) {
	if rowIDs := u.movedIDs[keys]; len(rowIDs) > 0 {
		u.movedIDs[keys] = rowIDs[1:]
		return rowIDs[0], true
	}
	// Two mails that were sent in one second can share EnvelopeKey, so MessageKey is compared first.
	index := slices.IndexFunc(u.sentCopies, func(row messageRow) bool { return row.Keys.MessageKey == keys.MessageKey })
	if index < 0 {
		index = slices.IndexFunc(u.sentCopies, func(row messageRow) bool { return row.Keys.EnvelopeKey == keys.EnvelopeKey })
	}
	if index < 0 {
		return 0, false
	}
	rowID = u.sentCopies[index].ID
	u.sentCopies = slices.Delete(u.sentCopies, index, index+1)
	return rowID, true
}

// resolveCopies settles the moved and sent mail of each folder that is now completely downloaded.
func (s *session) resolveCopies(ctx context.Context) error {
	for _, target := range s.folders {
		if !target.hasUnresolvedCopies || len(target.queuedUIDs) > 0 || target.hasAbsentMessages || target.lastScan == nil {
			continue
		}
		var changeCount int
		err := s.runTransaction(ctx, func(tx *gorm.DB) (err error) {
			changeCount, err = resolveFolderCopies(tx, target.FolderID)
			return err
		})
		if err != nil {
			return err
		}
		if target.hasUnresolvedCopies = false; changeCount > 0 {
			s.Mails.PublishChange(ctx, s.account.UserID)
		}
	}
	return nil
}

// copyPair is a moved or sent mail's row, and another row of the same folder for the same message.
type copyPair struct {
	ID, DuplicateID int64
	IsLinked        bool
	IsSentCopy      bool
	DuplicateUID    int64 `gorm:"column:duplicate_uid"`
	DuplicateMailID *uuid.UUID
}

// resolveFolderCopies leaves one local mail for each moved or sent message:
//   - If the folder already had the message, as Gmail's All Mail does, the row takes over that UID.
//   - If the provider filed its own sent copy after ours, the extra one is deleted on both sides.
//   - If a moved message has no copy, another client has removed it since, and the mail is discarded.
func resolveFolderCopies(tx *gorm.DB, folderID uuid.UUID) (changeCount int, err error) {
	var pairs []copyPair
	err = tx.Raw(`
		SELECT DISTINCT ON (own.id) own.id, own.uid IS NOT NULL AS is_linked, own.is_sent_copy,
			coalesce(other.id, 0) AS duplicate_id, coalesce(other.uid, 0) AS duplicate_uid, other.mail_id AS duplicate_mail_id
		FROM imap_messages own LEFT JOIN imap_messages other ON other.folder_id = own.folder_id AND other.id <> own.id
			AND other.uid IS NOT NULL AND other.mail_id IS NOT NULL AND NOT other.is_sent_copy
			AND (other.message_key = own.message_key OR other.envelope_key = own.envelope_key)
			AND (own.is_sent_copy OR (other.message_key, other.envelope_key) = (own.message_key, own.envelope_key))
		WHERE own.folder_id = ? AND (own.uid IS NULL OR own.is_sent_copy) AND (NOT own.is_sent_copy OR other.id IS NOT NULL)`,
		folderID).Scan(&pairs).Error
	usedDuplicateIDs := map[int64]bool{0: true}
	for _, pair := range pairs {
		switch {
		case err != nil:
		case !usedDuplicateIDs[pair.DuplicateID]:
			err = pair.merge(tx)
		case !pair.IsSentCopy:
			err = discardMessages(tx, "id = ?", pair.ID)
		}
		usedDuplicateIDs[pair.DuplicateID] = true
	}
	return len(pairs), err
}

func (p copyPair) merge(tx *gorm.DB) error {
	if p.IsLinked {
		// A row without its mail is a pending deletion.
		if err := tx.Model(&messageRow{ID: p.DuplicateID}).Update("mail_id", nil).Error; err != nil {
			return err
		}
		return tx.Exec("DELETE FROM mails WHERE id = ?", p.DuplicateMailID).Error
	}
	if err := discardMessages(tx, "id = ?", p.DuplicateID); err != nil {
		return err
	}
	return tx.Model(&messageRow{ID: p.ID}).Update("uid", p.DuplicateUID).Error
}
