package mail

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/mailhtml"
	"dialpost.example/server/internal/mimeparse"
	"dialpost.example/server/internal/search"
)

// Draft is what lists and search show of a mail that is being written.
type Draft struct {
	ID             uuid.UUID
	AccountID      uuid.UUID
	To, Cc, Bcc    []Address
	Subject        string
	HTML           string
	HasAttachments bool
}

// replaceOwnDraft updates no row when the ID belongs to a sent or received mail, or to another user.
var replaceOwnDraft = clause.OnConflict{
	Columns: []clause.Column{{Name: "id"}},
	Where:   clause.Where{Exprs: []clause.Expression{gorm.Expr("mails.draft AND mails.user_id = excluded.user_id")}},
	DoUpdates: clause.AssignmentColumns([]string{
		"account_id", "folder_id", "sender", "recipients", "subject", "snippet", "received_at", "has_attachments",
	}),
}

// SaveDraft creates or replaces a draft in the Drafts folder of one of the user's accounts.
// Call PublishChange after the commit.
func (s *Service) SaveDraft(tx *gorm.DB, userID uuid.UUID, draft Draft) error {
	account, err := getAccount(tx, userID, draft.AccountID)
	if err != nil {
		return err
	}
	folder, err := getFolderByRole(tx, account.ID, RoleDrafts)
	if err != nil {
		return err
	}
	searchKey, err := search.LoadKey(tx, userID)
	if err != nil {
		return err
	}
	document := mailhtml.Sanitize(draft.HTML)
	detail := Detail{
		Mail: Mail{
			ID: draft.ID, UserID: userID, AccountID: account.ID, FolderID: folder.ID,
			From: Address{Name: account.DisplayName, Address: account.Address}, To: draft.To,
			Subject: joinWords(draft.Subject), Snippet: mimeparse.BuildSnippet(document.Text),
			ReceivedAt: s.Clock.Now().Truncate(time.Microsecond), Read: true, Draft: true,
			HasAttachments: draft.HasAttachments, ContentHash: search.Hash(searchKey, draft.ID[:]),
		},
		Body: Body{
			MailID: draft.ID, Headers: Headers{Cc: draft.Cc, Bcc: draft.Bcc}, HTML: document.HTML, Text: document.Text,
			HasRemoteImages: document.HasRemoteImages, HasOwnColors: document.HasOwnColors,
		},
	}
	if err := database.RequireRow(tx.Clauses(replaceOwnDraft).Create(&detail.Mail), "draft"); err != nil {
		return err
	}
	replaceRow := clause.OnConflict{UpdateAll: true}
	if err := tx.Clauses(replaceRow).Create(&detail.Body).Error; err != nil {
		return err
	}
	tokens := tokenRow{MailID: draft.ID, ReceivedAt: detail.ReceivedAt, Tokens: buildTokens(detail, searchKey)}
	return tx.Clauses(replaceRow).Create(&tokens).Error
}

// DeleteDraft deletes one of the user's drafts, if it exists. Call PublishChange after the commit.
func (s *Service) DeleteDraft(tx *gorm.DB, userID, draftID uuid.UUID) error {
	return tx.Where("id = ? AND user_id = ? AND draft", draftID, userID).Delete(&Mail{}).Error
}
