package mail

import (
	"cmp"
	"context"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dialpost.example/server/internal/search"
)

const (
	maxSuggestionCount = 10
	// maxRowsPerInsert keeps a statement below PostgreSQL's 65,535 parameters.
	maxRowsPerInsert = 1000
)

// correspondent is someone whom an account has written to or received mail from.
type correspondent struct {
	AccountID   uuid.UUID `gorm:"primaryKey"`
	AddressHash int64     `gorm:"primaryKey;autoIncrement:false"`
	Contact     Address   `gorm:"serializer:encrypted"`
	HasName     bool
	Tokens      search.Tokens
	SentCount   int
	LastMailAt  time.Time
}

// mergeCorrespondent keeps the first known name, which a later sender cannot overwrite by forging the address.
var mergeCorrespondent = clause.OnConflict{
	Columns: []clause.Column{{Name: "account_id"}, {Name: "address_hash"}},
	DoUpdates: clause.Assignments(map[string]any{
		"contact":      gorm.Expr("CASE WHEN correspondents.has_name THEN correspondents.contact ELSE excluded.contact END"),
		"tokens":       gorm.Expr("CASE WHEN correspondents.has_name THEN correspondents.tokens ELSE excluded.tokens END"),
		"has_name":     gorm.Expr("correspondents.has_name OR excluded.has_name"),
		"sent_count":   gorm.Expr("correspondents.sent_count + excluded.sent_count"),
		"last_mail_at": gorm.Expr("greatest(correspondents.last_mail_at, excluded.last_mail_at)"),
	}),
}

// SuggestCorrespondents returns past correspondents whose name or address starts with the words of text.
// Those whom the user wrote to most come first, then the most recent.
func (s *Service) SuggestCorrespondents(ctx context.Context, userID uuid.UUID, text string) ([]Address, error) {
	db := s.DB.WithContext(ctx)
	searchKey, err := search.LoadKey(db, userID)
	if err != nil {
		return nil, err
	}
	// One person has a row in each account that knows them.
	matches := db.Model(&correspondent{}).Select("DISTINCT ON (address_hash) contact, sent_count, last_mail_at").
		Where(inUserAccounts, userID).Where("tokens @> ?", search.ParseQuery(text).Tokens(searchKey)).
		Order("address_hash, sent_count DESC")
	var rows []correspondent
	err = db.Table("(?) AS matches", matches).Order("sent_count DESC, last_mail_at DESC").Limit(maxSuggestionCount).Find(&rows).Error
	contacts := make([]Address, len(rows))
	for index, row := range rows {
		contacts[index] = row.Contact
	}
	return contacts, err
}

func recordCorrespondents(tx *gorm.DB, target ingestTarget, records []record) error {
	rowsByHash := map[int64]correspondent{}
	for _, current := range records {
		for _, contact := range listContacts(current.Detail) {
			addressHash := search.Hash(target.searchKey, []byte(strings.ToLower(contact.Address)))
			row := rowsByHash[addressHash]
			if !row.HasName {
				indexer := search.NewIndexer(target.searchKey)
				indexAddress(indexer, contact)
				row.AccountID, row.AddressHash = target.account.ID, addressHash
				row.Contact, row.HasName, row.Tokens = contact, contact.Name != "", indexer.Tokens()
			}
			if current.Role == RoleSent {
				row.SentCount++
			}
			if current.ReceivedAt.After(row.LastMailAt) {
				row.LastMailAt = current.ReceivedAt
			}
			rowsByHash[addressHash] = row
		}
	}
	// One order of rows keeps concurrent batches from deadlocking.
	rows := slices.SortedFunc(maps.Values(rowsByHash), func(first, second correspondent) int {
		return cmp.Compare(first.AddressHash, second.AddressHash)
	})
	return tx.Clauses(mergeCorrespondent).CreateInBatches(rows, maxRowsPerInsert).Error
}

// listContacts returns the recipients of a sent mail, or the sender of a received one.
func listContacts(detail Detail) []Address {
	var contacts []Address
	switch detail.Role {
	case RoleSent:
		contacts = slices.Concat(detail.To, detail.Body.Headers.Cc, detail.Body.Headers.Bcc)
	case RoleInbox, RoleArchive, RoleCustom:
		contacts = []Address{detail.From}
	case RoleDrafts, RoleTrash, RoleSpam:
	}
	return slices.DeleteFunc(contacts, func(contact Address) bool { return !canReceiveMail(contact.Address) })
}

func canReceiveMail(address string) bool {
	localPart, _, hasDomain := strings.Cut(strings.ToLower(address), "@")
	localPart = strings.ReplaceAll(strings.ReplaceAll(localPart, "-", ""), "_", "")
	return hasDomain && !slices.Contains([]string{"noreply", "donotreply", "mailerdaemon"}, localPart)
}
