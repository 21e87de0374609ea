package imapsync

import (
	"context"
	"fmt"

	"github.com/emersion/go-imap/v2"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/provider"
)

// pushBatchSize keeps a command line below the 8,192 bytes that servers accept (RFC 7162 section 4).
const pushBatchSize = 500

// RecordChange stores a user's change for the account's worker to push. It is the mail store's
// OnChange hook. Home mail and composer drafts have no message row, so nothing is stored for them.
func (*Service) RecordChange(tx *gorm.DB, change mail.Change) error {
	rows := tx.Model(&messageRow{}).Where("mail_id IN ?", change.MailIDs)
	switch {
	case change.Read != nil:
		return rows.Update("pending_read", *change.Read).Error
	case change.Starred != nil:
		return rows.Update("pending_starred", *change.Starred).Error
	case change.FolderID != nil:
		return rows.Update("pending_folder_id", *change.FolderID).Error
	default:
		return rows.Update("mail_id", nil).Error
	}
}

// messageBatch is the messages of one folder that get one change.
type messageBatch struct {
	rowIDs []int64
	uids   imap.UIDSet
}

// groupRows groups rows by the value that getValue points to, and skips those for which it is nil.
func groupRows[Value comparable](rows []messageRow, getValue func(messageRow) *Value) map[Value]messageBatch {
	batches := map[Value]messageBatch{}
	for _, row := range rows {
		if value := getValue(row); value != nil {
			batch := batches[*value]
			batch.rowIDs = append(batch.rowIDs, row.ID)
			batch.uids.AddNum(*row.UID)
			batches[*value] = batch
		}
	}
	return batches
}

// pushChanges sends one batch of each folder's pending changes. A change that the provider refuses
// for good is undone locally, so that the app shows the truth. One that it refuses temporarily stays
// pending, and holds up neither the other changes nor the rest of the cycle.
func (s *session) pushChanges(ctx context.Context) error {
	if s.isPushDeferred {
		return nil
	}
	var folderIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&messageRow{}).Distinct().
		Where("account_id = ? AND is_pending", s.account.ID).Pluck("folder_id", &folderIDs).Error
	for _, folderID := range folderIDs {
		if source := s.findFolder(folderID); err == nil && source != nil {
			err = s.pushFolderChanges(ctx, source)
		}
	}
	return err
}

func (s *session) pushFolderChanges(ctx context.Context, source *folder) error {
	if _, err := s.selectFolder(ctx, source); provider.IsRefusal(err) {
		return s.undoChanges(ctx, source, "folder_id = ? AND is_pending", source.FolderID)
	} else if isResponse(err) {
		s.isPushDeferred = true
		return nil
	} else if err != nil {
		return err
	}
	var rows []messageRow
	err := s.runTransaction(ctx, func(tx *gorm.DB) error {
		return tx.Where("account_id = ? AND is_pending AND folder_id = ?", s.account.ID, source.FolderID).
			Order("uid").Limit(pushBatchSize).Find(&rows).Error
	})
	if err != nil {
		return err
	}
	// Flags go first, so that a moved message carries them.
	for _, push := range s.planPushes(ctx, source, rows) {
		if err = push.run(); provider.IsRefusal(err) {
			err = s.undoChanges(ctx, source, "id IN ?", push.rowIDs)
		} else if isResponse(err) {
			s.isPushDeferred, err = true, nil
		}
		if err != nil {
			return fmt.Errorf("push %d changes of folder %s: %w", len(push.rowIDs), source.FolderID, err)
		}
	}
	return nil
}

// plannedPush is one command to the provider and the rows that it settles.
type plannedPush struct {
	rowIDs []int64
	run    func() error
}

func (s *session) planPushes(ctx context.Context, source *folder, rows []messageRow) []plannedPush {
	var pushes []plannedPush
	add := func(batch messageBatch, run func() error) { pushes = append(pushes, plannedPush{batch.rowIDs, run}) }
	for isSet, batch := range groupRows(rows, func(row messageRow) *bool { return row.PendingRead }) {
		add(batch, func() error { return s.pushFlag(ctx, batch, imap.FlagSeen, "pending_read", isSet) })
	}
	for isSet, batch := range groupRows(rows, func(row messageRow) *bool { return row.PendingStarred }) {
		add(batch, func() error { return s.pushFlag(ctx, batch, imap.FlagFlagged, "pending_starred", isSet) })
	}
	var keptRows []messageRow
	var deletions messageBatch
	for _, row := range rows {
		if row.MailID != nil || row.PendingFolderID != nil {
			// A mail that was moved to Trash and then deleted takes both steps: Gmail deletes only from Trash.
			keptRows = append(keptRows, row)
		} else {
			deletions.rowIDs = append(deletions.rowIDs, row.ID)
			deletions.uids.AddNum(*row.UID)
		}
	}
	for folderID, batch := range groupRows(keptRows, func(row messageRow) *uuid.UUID { return row.PendingFolderID }) {
		add(batch, func() error { return s.pushMove(ctx, batch, source, folderID) })
	}
	if len(deletions.rowIDs) > 0 {
		add(deletions, func() error { return s.pushDeletion(ctx, deletions) })
	}
	return pushes
}

func (s *session) pushFlag(ctx context.Context, batch messageBatch, flag imap.Flag, column string, isSet bool) error {
	if err := s.storeFlag(batch.uids, flag, isSet); err != nil {
		return err
	}
	// The user may have changed the flag again meanwhile, and then it stays pending.
	return s.runTransaction(ctx, func(tx *gorm.DB) error {
		return tx.Model(&messageRow{}).Where("id IN ? AND "+column+" = ?", batch.rowIDs, isSet).Update(column, nil).Error
	})
}

func (s *session) pushMove(ctx context.Context, batch messageBatch, source *folder, folderID uuid.UUID) error {
	updates := map[string]any{"pending_folder_id": gorm.Expr("nullif(pending_folder_id, ?)", folderID)}
	if folderID != source.FolderID {
		destination, err := s.findOrCreateFolder(ctx, folderID)
		if err != nil {
			return err
		}
		if err := s.moveMessages(batch.uids, destination.RemoteName); err != nil {
			return err
		}
		destination.isScanDue, destination.hasUnresolvedCopies = true, true
		updates["folder_id"], updates["uid"], updates["is_sent_copy"] = folderID, nil, false
	}
	return s.runTransaction(ctx, func(tx *gorm.DB) error {
		return tx.Model(&messageRow{}).Where("id IN ?", batch.rowIDs).Updates(updates).Error
	})
}

func (s *session) pushDeletion(ctx context.Context, batch messageBatch) error {
	if err := s.deleteMessages(batch.uids); err != nil {
		return err
	}
	return s.runTransaction(ctx, func(tx *gorm.DB) error { return tx.Delete(&messageRow{}, batch.rowIDs).Error })
}

// undoChanges drops the pending changes of the rows that match condition. A full scan of source then
// restores their flags and downloads what was deleted.
func (s *session) undoChanges(ctx context.Context, source *folder, condition string, argument any) error {
	source.lastScan, source.isScanDue = nil, true
	defer s.Mails.PublishChange(ctx, s.account.UserID)
	return s.runTransaction(ctx, func(tx *gorm.DB) error {
		if err := discardMessages(tx, "mail_id IS NULL AND "+condition, argument); err != nil {
			return err
		}
		if err := cancelMoves(tx, condition, argument); err != nil {
			return err
		}
		return tx.Model(&messageRow{}).Where(condition, argument).Updates(map[string]any{"pending_read": nil, "pending_starred": nil}).Error
	})
}

// findOrCreateFolder creates the folder of a role, such as Archive, when the provider has none.
func (s *session) findOrCreateFolder(ctx context.Context, folderID uuid.UUID) (*folder, error) {
	if s.findFolder(folderID) == nil {
		var local mail.Folder
		if err := s.DB.WithContext(ctx).Take(&local, "id = ?", folderID).Error; err != nil {
			return nil, err
		}
		if err := s.client.Create(s.namePrefix+getDefaultName(local.Role), nil).Wait(); err != nil {
			return nil, err
		}
		if err := s.syncFolderList(ctx); err != nil {
			return nil, err
		}
	}
	if found := s.findFolder(folderID); found != nil {
		return found, nil
	}
	return nil, &imap.Error{Type: imap.StatusResponseTypeNo, Text: "created folder is not listed"}
}

func (s *session) storeFlag(uids imap.UIDSet, flag imap.Flag, isSet bool) error {
	change := &imap.StoreFlags{Op: imap.StoreFlagsDel, Silent: true, Flags: []imap.Flag{flag}}
	if isSet {
		change.Op = imap.StoreFlagsAdd
	}
	return s.client.Store(uids, change, nil).Close()
}

// moveMessages deletes the originals only once the copy is confirmed. go-imap's own fallback does not wait.
func (s *session) moveMessages(uids imap.UIDSet, destinationName string) error {
	if s.client.Caps().Has(imap.CapMove) {
		_, err := s.client.Move(uids, destinationName).Wait()
		return err
	}
	if _, err := s.client.Copy(uids, destinationName).Wait(); err != nil {
		return err
	}
	return s.deleteMessages(uids)
}

// deleteMessages never sends a plain EXPUNGE, which would also remove what other clients have marked.
func (s *session) deleteMessages(uids imap.UIDSet) error {
	if err := s.storeFlag(uids, imap.FlagDeleted, true); err != nil || !s.client.Caps().Has(imap.CapUIDPlus) {
		return err
	}
	return s.client.UIDExpunge(uids).Close()
}
