package imapsync

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/mail"
)

// folder is a synced folder and what the session knows of it.
type folder struct {
	folderRow
	role mail.Role
	// lastScan is the SELECT response that the last scan worked from. Nil forces a full scan.
	lastScan  *imap.SelectData
	isScanDue bool
	// mayHaveFlagChanges makes the next scan read the flags, which without CONDSTORE is the only way to tell.
	mayHaveFlagChanges bool
	// queuedUIDs are the messages to download, in ascending order.
	queuedUIDs []imap.UID
	// hasAbsentMessages records that a message was not fetched. The next poll then scans in full.
	hasAbsentMessages bool
	// retryTimesByUID holds the deferred messages, and when each may be queued again.
	retryTimesByUID map[imap.UID]time.Time
	// pauseCount is the number of times that the download was paused since a message last arrived.
	pauseCount int
	// hasUnresolvedCopies asks resolveCopies to check the folder.
	hasUnresolvedCopies bool
}

// queueMessages adds uids to the download queue, except those that are deferred at now.
func (f *folder) queueMessages(uids []imap.UID, now time.Time) {
	for _, uid := range uids {
		if now.Before(f.retryTimesByUID[uid]) {
			f.hasAbsentMessages = true
		} else {
			f.queuedUIDs = append(f.queuedUIDs, uid)
		}
	}
	slices.Sort(f.queuedUIDs)
	f.queuedUIDs = slices.Compact(f.queuedUIDs)
}

// deferMessages keeps uids out of the download queue until retryAt.
func (f *folder) deferMessages(uids []imap.UID, retryAt time.Time) {
	if f.retryTimesByUID == nil {
		f.retryTimesByUID = map[imap.UID]time.Time{}
	}
	for _, uid := range uids {
		f.retryTimesByUID[uid] = retryAt
	}
	f.hasAbsentMessages = true
}

func listRemoteFolders(client *imapclient.Client) (folders []remoteFolder, namePrefix string, err error) {
	capabilities := client.Caps()
	options := &imap.ListOptions{ReturnSpecialUse: capabilities.Has(imap.CapSpecialUse) && capabilities.Has(imap.CapListExtended)}
	mailboxes, err := client.List("", "*", options).Collect()
	if err != nil {
		return nil, "", fmt.Errorf("list folders: %w", err)
	}
	folders, namePrefix = assignRoles(mailboxes)
	return folders, namePrefix, nil
}

// syncFolderList makes the local folders match the provider's. A folder that was renamed or that
// changed its role counts as deleted and created.
func (s *session) syncFolderList(ctx context.Context) error {
	remoteFolders, namePrefix, err := listRemoteFolders(s.client)
	if err != nil {
		return err
	}
	isUnchanged := slices.EqualFunc(s.folders, remoteFolders, func(known *folder, remote remoteFolder) bool {
		return known.RemoteName == remote.name && known.role == remote.role
	})
	if isUnchanged {
		return nil
	}
	var folders []*folder
	err = s.runTransaction(ctx, func(tx *gorm.DB) error {
		storedRows, err := s.deleteVanishedFolders(tx, remoteFolders)
		for _, remote := range remoteFolders {
			row, isStored := storedRows[remote.name]
			if err == nil && !isStored {
				row, err = s.createFolder(tx, remote)
			}
			known := s.findFolder(row.FolderID)
			if known == nil || !isStored {
				known = &folder{folderRow: row, role: remote.role, isScanDue: true}
			}
			folders = append(folders, known)
		}
		return err
	})
	s.folders, s.namePrefix = folders, namePrefix
	s.Mails.PublishChange(ctx, s.account.UserID)
	return err
}

// deleteVanishedFolders returns the remaining rows by remote name. A folder with a role stays, empty.
func (s *session) deleteVanishedFolders(tx *gorm.DB, remoteFolders []remoteFolder) (map[string]folderRow, error) {
	var stored []struct {
		Row  folderRow `gorm:"embedded"`
		Role mail.Role
	}
	err := tx.Raw("SELECT imap_folders.*, role FROM imap_folders JOIN mail_folders ON id = folder_id WHERE imap_folders.account_id = ?",
		s.account.ID).Scan(&stored).Error
	remainingRows := map[string]folderRow{}
	for _, local := range stored {
		exists := slices.ContainsFunc(remoteFolders, func(remote remoteFolder) bool {
			return remote.name == local.Row.RemoteName && remote.role == local.Role
		})
		if exists {
			remainingRows[local.Row.RemoteName] = local.Row
		} else if err == nil {
			err = deleteFolder(tx, local.Row.FolderID)
		}
	}
	return remainingRows, err
}

func deleteFolder(tx *gorm.DB, folderID uuid.UUID) error {
	if err := cancelMoves(tx, "pending_folder_id = ?", folderID); err != nil {
		return err
	}
	if err := discardMessages(tx, "folder_id = ? AND uid IS NOT NULL", folderID); err != nil {
		return err
	}
	if err := tx.Delete(&folderRow{FolderID: folderID}).Error; err != nil {
		return err
	}
	return tx.Delete(&mail.Folder{}, "id = ? AND role = ?", folderID, mail.RoleCustom).Error
}

func (s *session) createFolder(tx *gorm.DB, remote remoteFolder) (folderRow, error) {
	local := mail.Folder{AccountID: s.account.ID, Role: remote.role}
	var err error
	if remote.role == mail.RoleCustom {
		local.ID, local.Name = uuid.New(), remote.displayName
		err = tx.Create(&local).Error
	} else {
		err = tx.Take(&local, "account_id = ? AND role = ?", s.account.ID, remote.role).Error
	}
	row := folderRow{FolderID: local.ID, AccountID: s.account.ID, RemoteName: remote.name}
	if err != nil {
		return row, err
	}
	return row, tx.Create(&row).Error
}

func (s *session) findFolder(folderID uuid.UUID) *folder {
	for _, candidate := range s.folders {
		if candidate.FolderID == folderID {
			return candidate
		}
	}
	return nil
}

// selectFolder opens target. When its UIDVALIDITY has changed, the stored UIDs would name other
// messages, so the folder's cached mail and pending changes are discarded first (RFC 4549 section 4.1).
func (s *session) selectFolder(ctx context.Context, target *folder) (*imap.SelectData, error) {
	selected, err := s.client.Select(target.RemoteName, &imap.SelectOptions{CondStore: s.client.Caps().Has(imap.CapCondStore)}).Wait()
	if err != nil {
		return nil, fmt.Errorf("select folder %s: %w", target.FolderID, err)
	}
	if selected.UIDValidity == target.UIDValidity {
		return selected, nil
	}
	target.UIDValidity, target.FirstNewUID = selected.UIDValidity, 0
	target.lastScan, target.queuedUIDs, target.retryTimesByUID, target.isScanDue = nil, nil, nil, true
	defer s.Mails.PublishChange(ctx, s.account.UserID)
	return selected, s.runTransaction(ctx, func(tx *gorm.DB) error {
		if err := discardMessages(tx, "folder_id = ? AND uid IS NOT NULL", target.FolderID); err != nil {
			return err
		}
		return tx.Save(&target.folderRow).Error
	})
}

// discardMessages deletes the message rows that match condition, with their local mail. The provider
// is not affected.
func discardMessages(tx *gorm.DB, condition string, arguments ...any) error {
	err := tx.Exec("DELETE FROM mails WHERE id IN (SELECT mail_id FROM imap_messages WHERE "+condition+")", arguments...).Error
	if err != nil {
		return err
	}
	return tx.Exec("DELETE FROM imap_messages WHERE "+condition, arguments...).Error
}

// cancelMoves returns the mail of the message rows that match condition to its folder at the provider.
func cancelMoves(tx *gorm.DB, condition string, arguments ...any) error {
	return tx.Exec(`
		WITH cancelled AS (UPDATE imap_messages SET pending_folder_id = NULL WHERE `+condition+` RETURNING mail_id, folder_id)
		UPDATE mails SET folder_id = cancelled.folder_id FROM cancelled WHERE id = cancelled.mail_id`, arguments...).Error
}
