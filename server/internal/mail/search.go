package mail

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/search"
)

// SearchRequest is a text and filters that a mail must all pass. A zero field does not filter.
type SearchRequest struct {
	Text           string
	AccountID      *uuid.UUID
	Unread         bool
	Starred        bool
	HasAttachments bool
}

// SearchMails returns a page of the user's matching mail in all folders, newest first. When a row would not
// show why it matches, its snippet is an excerpt of the body.
func (s *Service) SearchMails(
	ctx context.Context, userID uuid.UUID, request SearchRequest, pageRequest database.PageRequest,
) (database.Page[Mail], error) {
	db := s.DB.WithContext(ctx)
	if request.AccountID != nil {
		if _, err := getAccount(db, userID, *request.AccountID); err != nil {
			return database.Page[Mail]{}, err
		}
	}
	if strings.TrimSpace(request.Text) == "" {
		return findMailPage(applyFilters(db.Where(inUserAccounts, userID), request), pageRequest)
	}
	query := search.ParseQuery(request.Text)
	if query.IsEmpty() {
		return database.Page[Mail]{}, nil
	}
	searchKey, err := search.LoadKey(db, userID)
	if err != nil {
		return database.Page[Mail]{}, err
	}
	finder := hitFinder{db: db, userID: userID, searchKey: searchKey, tokens: query.Tokens(searchKey), request: request}
	page, err := finder.findPage(pageRequest)
	if err != nil {
		return page, err
	}
	return page, replaceSnippets(db, page.Items, query)
}

func applyFilters(query *gorm.DB, request SearchRequest) *gorm.DB {
	if request.AccountID != nil {
		query = query.Where("account_id = ?", *request.AccountID)
	}
	if request.Unread {
		query = query.Where("NOT read")
	}
	if request.Starred {
		query = query.Where("starred")
	}
	if request.HasAttachments {
		query = query.Where("has_attachments")
	}
	// Of one message's copies under several labels, only the first is a result. Copies share their time and flags.
	return query.Where(`NOT EXISTS (
		SELECT FROM mails AS copy
		WHERE copy.account_id = mails.account_id AND copy.content_hash = mails.content_hash AND copy.id < mails.id
			AND copy.received_at = mails.received_at AND copy.folder_id <> mails.folder_id
			AND copy.read = mails.read AND copy.starred = mails.starred OFFSET 0)`)
}

func replaceSnippets(db *gorm.DB, mails []Mail, query search.Query) error {
	mailsByID := map[uuid.UUID]*Mail{}
	var mailIDs []uuid.UUID
	for index, hit := range mails {
		// A row has room for about half of a snippet.
		visibleSnippet := hit.Snippet[:min(len(hit.Snippet), 60)]
		if !query.Matches(strings.Join([]string{hit.Subject, hit.From.Name, hit.From.Address, visibleSnippet}, "\n")) {
			mailsByID[hit.ID], mailIDs = &mails[index], append(mailIDs, hit.ID)
		}
	}
	if len(mailIDs) == 0 {
		return nil
	}
	var bodies []Body
	err := db.Select("mail_id", "text").Where("mail_id IN ?", mailIDs).Find(&bodies).Error
	for _, body := range bodies {
		if excerpt, found := query.Excerpt(body.Text); found {
			mailsByID[body.MailID].Snippet = excerpt
		}
	}
	return err
}

// MergeSearchIndex moves new tokens from the index's pending list into its tree. Done often, it keeps searches
// from scanning that list and deliveries from waiting for its merge.
func (s *Service) MergeSearchIndex(ctx context.Context) error {
	return s.DB.WithContext(ctx).Exec("SELECT gin_clean_pending_list('mail_tokens_search')").Error
}
