package mail

import (
	"bytes"
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/database"
)

// summaryColumns fills every field of a Mail that a client sees.
const summaryColumns = `id, user_id, account_id, folder_id, sender, recipients, subject, snippet, received_at,
	read, starred, draft, has_attachments, content_hash,
	(SELECT role FROM mail_folders WHERE mail_folders.id = mails.folder_id) AS role`

// ListFolderMails returns a page of one of the user's folders, newest first.
func (s *Service) ListFolderMails(ctx context.Context, userID, folderID uuid.UUID, request database.PageRequest) (database.Page[Mail], error) {
	db := s.DB.WithContext(ctx)
	if _, err := getFolder(db, userID, folderID); err != nil {
		return database.Page[Mail]{}, err
	}
	return findMailPage(db.Where("folder_id = ?", folderID), request)
}

// ListInboxMails returns a page of the Inboxes of all the user's accounts, newest first.
func (s *Service) ListInboxMails(ctx context.Context, userID uuid.UUID, request database.PageRequest) (database.Page[Mail], error) {
	db := s.DB.WithContext(ctx)
	var inboxIDs []uuid.UUID
	err := db.Model(&Folder{}).Where("role = 'inbox'").Where(inUserAccounts, userID).Pluck("id", &inboxIDs).Error
	if err != nil {
		return database.Page[Mail]{}, err
	}
	// Each Inbox is read in the order of its index. One query over several folders would sort them whole.
	var mails []Mail
	for _, inboxID := range inboxIDs {
		page, err := findMailPage(db.Where("folder_id = ?", inboxID), database.PageRequest{Cursor: request.Cursor, Limit: request.Limit + 1})
		if err != nil {
			return page, err
		}
		mails = append(mails, page.Items...)
	}
	slices.SortFunc(mails, func(first, second Mail) int { return compareByTime(second, first) })
	return database.NewPage(mails, request.Limit, getSortKey)
}

func findMailPage(query *gorm.DB, request database.PageRequest) (database.Page[Mail], error) {
	return database.FindNewestFirst(query.Select(summaryColumns), "received_at", request, getSortKey)
}

func getSortKey(mail Mail) database.TimeKey {
	return database.TimeKey{Time: mail.ReceivedAt, ID: mail.ID}
}

// compareByTime orders mail as PostgreSQL orders (received_at, id).
func compareByTime(first, second Mail) int {
	return cmp.Or(first.ReceivedAt.Compare(second.ReceivedAt), bytes.Compare(first.ID[:], second.ID[:]))
}
