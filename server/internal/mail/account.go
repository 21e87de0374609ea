package mail

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/phone"
	"dialpost.example/server/internal/user"
)

// AccountKind says where an account's mail comes from.
type AccountKind string

// The kinds of account.
const (
	KindHome AccountKind = "home"
	KindIMAP AccountKind = "imap"
)

// AccountStatus is the result of the last connection to an account's server.
type AccountStatus string

// The account statuses.
const (
	StatusOK          AccountStatus = "ok"
	StatusAuthFailed  AccountStatus = "authFailed"
	StatusUnreachable AccountStatus = "unreachable"
)

// ErrMailboxNotFound reports an address that is no user's home address.
var ErrMailboxNotFound = apperror.New(apperror.NotFound, "mailboxNotFound", "address has no home mailbox")

// Account is a user's home mailbox, or a mailbox at another provider.
type Account struct {
	ID            uuid.UUID
	UserID        uuid.UUID
	Kind          AccountKind
	Address       string
	DisplayName   string `gorm:"serializer:encrypted"`
	Signature     string `gorm:"serializer:encrypted"`
	Status        AccountStatus
	LastSyncAt    *time.Time
	ImportedCount int
	// ImportTotal is set only while existing mail is being imported.
	ImportTotal *int
	CreatedAt   time.Time
}

// TableName implements GORM's Tabler.
func (Account) TableName() string { return "mail_accounts" }

// AccountSummary is an account with the unread count of its Inbox.
type AccountSummary struct {
	Account
	UnreadCount int
}

// CreateAccount inserts account with one folder for each role. It assigns an ID and a status if they are zero.
func CreateAccount(tx *gorm.DB, account *Account) error {
	if account.ID == uuid.Nil {
		account.ID = uuid.New()
	}
	if account.Status == "" {
		account.Status = StatusOK
	}
	if err := tx.Create(account).Error; err != nil {
		return fmt.Errorf("insert account: %w", err)
	}
	return createStandardFolders(tx, account.ID)
}

// CreateHomeAccount inserts the home mailbox of a new user.
func (s *Service) CreateHomeAccount(tx *gorm.DB, owner user.User) error {
	address := phone.FormatHomeAddress(owner.Phone, s.HomeDomain)
	return CreateAccount(tx, &Account{UserID: owner.ID, Kind: KindHome, Address: address})
}

// UpdateHomeAddress makes the home mailbox follow its owner's new number.
func (s *Service) UpdateHomeAddress(tx *gorm.DB, owner user.User) error {
	address := phone.FormatHomeAddress(owner.Phone, s.HomeDomain)
	return tx.Model(&Account{}).Where("user_id = ? AND kind = ?", owner.ID, KindHome).Update("address", address).Error
}

// FindHomeAccount returns the account that receives mail for address, which may have a +tag after its number,
// or ErrMailboxNotFound. It follows the number, so a detached user receives nothing.
func (s *Service) FindHomeAccount(ctx context.Context, address string) (Account, error) {
	number, isHome := phone.ParseHomeAddress(removeAddressTag(address), s.HomeDomain)
	if !isHome {
		return Account{}, ErrMailboxNotFound
	}
	var account Account
	result := s.DB.WithContext(ctx).
		Where("kind = 'home' AND user_id = (SELECT id FROM users WHERE phone = ?)", number).Find(&account)
	if result.Error == nil && result.RowsAffected == 0 {
		return Account{}, ErrMailboxNotFound
	}
	return account, result.Error
}

// removeAddressTag keeps a leading plus sign, which belongs to the country code.
func removeAddressTag(address string) string {
	localPart, domain, _ := strings.Cut(address, "@")
	number, _, _ := strings.Cut(strings.TrimPrefix(localPart, "+"), "+")
	return number + "@" + domain
}

// GetAccount returns one of the user's accounts.
func (s *Service) GetAccount(ctx context.Context, userID, accountID uuid.UUID) (Account, error) {
	return getAccount(s.DB.WithContext(ctx), userID, accountID)
}

func getAccount(db *gorm.DB, userID, accountID uuid.UUID) (Account, error) {
	var account Account
	err := db.Where("id = ? AND user_id = ?", accountID, userID).Take(&account).Error
	return account, database.MapNotFound(err, "account")
}

// ListAccounts returns the user's accounts: the home account, and then the others in the order of creation.
func (s *Service) ListAccounts(ctx context.Context, userID uuid.UUID) ([]AccountSummary, error) {
	var summaries []AccountSummary
	err := s.selectAccountSummaries(ctx, userID).Order("kind <> 'home', created_at, address").Find(&summaries).Error
	return summaries, err
}

// GetAccountSummary returns one of the user's accounts with its unread count.
func (s *Service) GetAccountSummary(ctx context.Context, userID, accountID uuid.UUID) (AccountSummary, error) {
	var summary AccountSummary
	err := s.selectAccountSummaries(ctx, userID).Where("id = ?", accountID).Take(&summary).Error
	return summary, database.MapNotFound(err, "account")
}

func (s *Service) selectAccountSummaries(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.DB.WithContext(ctx).Where("user_id = ?", userID).Select(`*, (
		SELECT count(*) FROM mails WHERE NOT read AND folder_id =
			(SELECT id FROM mail_folders WHERE account_id = mail_accounts.id AND role = 'inbox')
	) AS unread_count`)
}

// UpdateIdentity sets the display name and signature of an account's outgoing mail.
func (s *Service) UpdateIdentity(ctx context.Context, userID, accountID uuid.UUID, displayName, signature string) (AccountSummary, error) {
	identity := Account{DisplayName: joinWords(displayName), Signature: strings.TrimSpace(signature)}
	result := s.DB.WithContext(ctx).Where("id = ? AND user_id = ?", accountID, userID).
		Select("display_name", "signature").Updates(&identity)
	if err := database.RequireRow(result, "account"); err != nil {
		return AccountSummary{}, err
	}
	s.Events.Publish(ctx, userID, event.Event{Topic: event.TopicAccounts, ID: accountID})
	return s.GetAccountSummary(ctx, userID, accountID)
}

// joinWords returns text as one line.
func joinWords(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
