package mail

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/database"
)

// Role is what a folder is for. An account has one folder of each role, and any number of custom ones.
type Role string

// The roles.
const (
	RoleInbox   Role = "inbox"
	RoleSent    Role = "sent"
	RoleDrafts  Role = "drafts"
	RoleTrash   Role = "trash"
	RoleSpam    Role = "spam"
	RoleArchive Role = "archive"
	RoleCustom  Role = "custom"
)

// Folder holds mail of one account.
type Folder struct {
	ID        uuid.UUID
	AccountID uuid.UUID
	Role      Role
	Name      string
}

// TableName implements GORM's Tabler.
func (Folder) TableName() string { return "mail_folders" }

// FolderSummary is a folder with its unread count.
type FolderSummary struct {
	Folder
	UnreadCount int
}

// inUserAccounts restricts a table with an account_id column to one user's rows.
const inUserAccounts = "account_id IN (SELECT id FROM mail_accounts WHERE user_id = ?)"

func createStandardFolders(tx *gorm.DB, accountID uuid.UUID) error {
	var folders []Folder
	for _, name := range []string{"Inbox", "Sent", "Drafts", "Trash", "Spam", "Archive"} {
		folders = append(folders, Folder{ID: uuid.New(), AccountID: accountID, Role: Role(strings.ToLower(name)), Name: name})
	}
	return tx.Create(&folders).Error
}

// ListFolders returns the folders of one of the user's accounts, by role and then by name.
func (s *Service) ListFolders(ctx context.Context, userID, accountID uuid.UUID) ([]FolderSummary, error) {
	if _, err := s.GetAccount(ctx, userID, accountID); err != nil {
		return nil, err
	}
	var summaries []FolderSummary
	err := s.DB.WithContext(ctx).
		Select("*, (SELECT count(*) FROM mails WHERE folder_id = mail_folders.id AND NOT read) AS unread_count").
		Where("account_id = ?", accountID).
		Order("array_position('{inbox,sent,drafts,trash,spam,archive,custom}', role), lower(name)").
		Find(&summaries).Error
	return summaries, err
}

// GetFolderByRole returns an account's folder of a role other than RoleCustom. It does not authorise.
func (s *Service) GetFolderByRole(ctx context.Context, accountID uuid.UUID, role Role) (Folder, error) {
	return getFolderByRole(s.DB.WithContext(ctx), accountID, role)
}

func getFolderByRole(db *gorm.DB, accountID uuid.UUID, role Role) (Folder, error) {
	var folder Folder
	err := db.Where("account_id = ? AND role = ?", accountID, role).Take(&folder).Error
	return folder, database.MapNotFound(err, "folder")
}

func getFolder(db *gorm.DB, userID, folderID uuid.UUID) (Folder, error) {
	var folder Folder
	err := db.Where("id = ?", folderID).Where(inUserAccounts, userID).Take(&folder).Error
	return folder, database.MapNotFound(err, "folder")
}

// loadFolders returns an account's folders by ID.
func loadFolders(db *gorm.DB, accountID uuid.UUID) (map[uuid.UUID]Folder, error) {
	var folders []Folder
	err := db.Where("account_id = ?", accountID).Find(&folders).Error
	foldersByID := make(map[uuid.UUID]Folder, len(folders))
	for _, folder := range folders {
		foldersByID[folder.ID] = folder
	}
	return foldersByID, err
}
