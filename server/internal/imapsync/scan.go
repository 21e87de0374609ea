package imapsync

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/emersion/go-imap/v2"
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// scanBatchSize bounds the messages whose flags are in memory, and the parameters of a statement.
const scanBatchSize = 2000

// messageFlags are the flags that the sync follows.
type messageFlags struct{ isRead, isStarred, isDeleted bool }

func parseFlags(flags []imap.Flag) messageFlags {
	hasFlag := func(name imap.Flag) bool {
		return slices.ContainsFunc(flags, func(flag imap.Flag) bool { return strings.EqualFold(string(flag), string(name)) })
	}
	return messageFlags{isRead: hasFlag(imap.FlagSeen), isStarred: hasFlag(imap.FlagFlagged), isDeleted: hasFlag(imap.FlagDeleted)}
}

func (s *session) scanInbox(ctx context.Context) error {
	return s.scanFolder(ctx, s.folders[0])
}

// scanOtherFolders scans those that are due. One that the provider will not open, such as a shared
// folder without access or a damaged one, is left for the next poll.
func (s *session) scanOtherFolders(ctx context.Context) error {
	for _, target := range s.folders[1:] {
		if !target.isScanDue {
			continue
		}
		if err := s.scanFolder(ctx, target); err != nil && !isResponse(err) {
			return err
		}
		target.isScanDue = false
	}
	return nil
}

// scanFolder applies the provider's flag changes and deletions, and queues the messages that are missing.
func (s *session) scanFolder(ctx context.Context, target *folder) error {
	selected, err := s.selectFolder(ctx, target)
	if err != nil {
		return err
	}
	last := target.lastScan
	hasModSeq := last != nil && last.HighestModSeq > 0 && selected.HighestModSeq > 0
	isUnchanged := last != nil && last.UIDNext == selected.UIDNext && last.NumMessages == selected.NumMessages &&
		last.HighestModSeq == selected.HighestModSeq && (hasModSeq || !target.mayHaveFlagChanges)
	switch {
	case isUnchanged:
		return nil
	case hasModSeq && selected.NumMessages > 0:
		err = s.scanChangedMessages(ctx, target, selected)
	default:
		err = s.scanAllMessages(ctx, target, selected)
	}
	if err == nil {
		target.lastScan, target.mayHaveFlagChanges, target.hasUnresolvedCopies = selected, false, true
	}
	return err
}

// scanChangedMessages uses CONDSTORE (RFC 7162), which reports everything but deletions. Those show
// in the message count.
func (s *session) scanChangedMessages(ctx context.Context, target *folder, selected *imap.SelectData) error {
	last := target.lastScan
	flagsByUID, err := s.fetchFlags(target, imap.UIDRange{Start: 1, Stop: 0}, last.HighestModSeq)
	if err != nil {
		return err
	}
	expectedCount := last.NumMessages
	for uid := range flagsByUID {
		if uid >= last.UIDNext && uid < selected.UIDNext {
			expectedCount++
		}
	}
	if err := s.applyFlags(ctx, target, flagsByUID); err != nil || expectedCount == selected.NumMessages {
		return err
	}
	_, err = s.discardVanishedMessages(ctx, target, selected)
	return err
}

func (s *session) scanAllMessages(ctx context.Context, target *folder, selected *imap.SelectData) error {
	remoteUIDs, err := s.discardVanishedMessages(ctx, target, selected)
	if err != nil {
		return err
	}
	if target.FirstNewUID == 0 {
		// UIDNEXT would do, but NetEase omits it.
		target.FirstNewUID = slices.Max(append(remoteUIDs, 0)) + 1
		// Nothing of the folder is stored yet, and each message's flags arrive with its content.
		target.queueMessages(remoteUIDs, s.Clock.Now())
		return s.runTransaction(ctx, func(tx *gorm.DB) error { return tx.Save(&target.folderRow).Error })
	}
	for uids := range slices.Chunk(remoteUIDs, scanBatchSize) {
		flagsByUID, err := s.fetchFlags(target, imap.UIDRange{Start: uids[0], Stop: uids[len(uids)-1]}, 0)
		if err != nil {
			return err
		}
		if err := s.applyFlags(ctx, target, flagsByUID); err != nil {
			return err
		}
	}
	return nil
}

// discardVanishedMessages deletes the local mail that target no longer has, and returns its UIDs in order.
func (s *session) discardVanishedMessages(ctx context.Context, target *folder, selected *imap.SelectData) ([]imap.UID, error) {
	var remoteUIDs, localUIDs []imap.UID
	if selected.NumMessages > 0 {
		found, err := s.client.UIDSearch(&imap.SearchCriteria{}, nil).Wait()
		if err != nil {
			return nil, fmt.Errorf("list UIDs of folder %s: %w", target.FolderID, err)
		}
		remoteUIDs = found.AllUIDs()
	}
	isVanished := func(uid imap.UID) bool {
		_, isFound := slices.BinarySearch(remoteUIDs, uid)
		return !isFound
	}
	target.queuedUIDs = slices.DeleteFunc(target.queuedUIDs, isVanished)
	err := s.DB.WithContext(ctx).Model(&messageRow{}).
		Where("folder_id = ? AND uid IS NOT NULL", target.FolderID).Pluck("uid", &localUIDs).Error
	if err != nil {
		return nil, err
	}
	return remoteUIDs, s.discardUIDs(ctx, target, slices.DeleteFunc(localUIDs, func(uid imap.UID) bool { return !isVanished(uid) }))
}

func (s *session) discardUIDs(ctx context.Context, target *folder, uids []imap.UID) error {
	for batch := range slices.Chunk(uids, scanBatchSize) {
		err := s.runTransaction(ctx, func(tx *gorm.DB) error {
			return discardMessages(tx, "folder_id = ? AND uid IN ?", target.FolderID, batch)
		})
		if err != nil {
			return err
		}
		s.Mails.PublishChange(ctx, s.account.UserID)
	}
	return nil
}

// fetchFlags returns the flags in uidRange. A changedSince above 0 limits them to later changes.
// A server that cannot read one message reports the others and then answers NO.
func (s *session) fetchFlags(target *folder, uidRange imap.UIDRange, changedSince uint64) (map[imap.UID]messageFlags, error) {
	flagsByUID := map[imap.UID]messageFlags{}
	command := s.client.Fetch(imap.UIDSet{uidRange}, &imap.FetchOptions{UID: true, Flags: true, ChangedSince: changedSince})
	err := readMessages(command, func(message fetchedMessage) error {
		flagsByUID[message.uid] = message.flags
		return nil
	})
	if isResponse(err) {
		target.hasAbsentMessages = true
	} else if err != nil {
		return nil, fmt.Errorf("fetch flags: %w", err)
	}
	return flagsByUID, nil
}

// localMessage is a stored message with the state of its mail. MailID is nil if the user deleted it.
type localMessage struct {
	UID           imap.UID `gorm:"column:uid"`
	MailID        *uuid.UUID
	Read, Starred bool
}

// applyFlags brings the local mail in line with flagsByUID, and queues the UIDs that have none. A
// message marked \Deleted counts as deleted: without UIDPLUS it stays until another client expunges it.
func (s *session) applyFlags(ctx context.Context, target *folder, flagsByUID map[imap.UID]messageFlags) error {
	var deletedUIDs []imap.UID
	for uids := range slices.Chunk(slices.Sorted(maps.Keys(flagsByUID)), scanBatchSize) {
		var stored []localMessage
		err := s.DB.WithContext(ctx).Raw(`
			SELECT uid, mail_id, coalesce(read, false) AS read, coalesce(starred, false) AS starred
			FROM imap_messages LEFT JOIN mails ON mails.id = mail_id
			WHERE imap_messages.folder_id = ? AND uid IN ?`, target.FolderID, uids).Scan(&stored).Error
		if err != nil {
			return err
		}
		changedMailIDs := map[messageFlags][]uuid.UUID{}
		for _, local := range stored {
			flags := flagsByUID[local.UID]
			delete(flagsByUID, local.UID)
			if flags.isDeleted && local.MailID != nil {
				deletedUIDs = append(deletedUIDs, local.UID)
			} else if local.MailID != nil && (flags.isRead != local.Read || flags.isStarred != local.Starred) {
				changedMailIDs[flags] = append(changedMailIDs[flags], *local.MailID)
			}
		}
		for flags, mailIDs := range changedMailIDs {
			if err := s.updateMails(ctx, mailIDs, flags); err != nil {
				return err
			}
		}
	}
	maps.DeleteFunc(flagsByUID, func(_ imap.UID, flags messageFlags) bool { return flags.isDeleted })
	target.queueMessages(slices.Collect(maps.Keys(flagsByUID)), s.Clock.Now())
	return s.discardUIDs(ctx, target, deletedUIDs)
}

// updateMails sets the flags of mailIDs, except those that the user has changed since the last push.
func (s *session) updateMails(ctx context.Context, mailIDs []uuid.UUID, flags messageFlags) error {
	defer s.Mails.PublishChange(ctx, s.account.UserID)
	return s.runTransaction(ctx, func(tx *gorm.DB) error {
		// Locking in a statement of its own lets the update see a change that was being committed.
		if err := tx.Exec("SELECT FROM mails WHERE id IN ? ORDER BY id FOR NO KEY UPDATE", mailIDs).Error; err != nil {
			return err
		}
		return tx.Exec(`
			UPDATE mails SET read = coalesce(pending_read, ?), starred = coalesce(pending_starred, ?)
			FROM imap_messages WHERE mail_id = mails.id AND mails.id IN ?`, flags.isRead, flags.isStarred, mailIDs).Error
	})
}
