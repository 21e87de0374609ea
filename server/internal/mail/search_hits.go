package mail

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/search"
)

// periodDuration divides time into periods, each with a token. Stored tokens depend on its value.
const periodDuration = 14 * 24 * time.Hour

// buildPeriodToken returns the token of the period that contains instant. The @ keeps it apart from those of words.
func buildPeriodToken(instant time.Time, searchKey []byte) int64 {
	return search.Hash(searchKey, fmt.Appendf(nil, "@%d", instant.Truncate(periodDuration).Unix()))
}

// hitFinder finds the mail of a user that has all of tokens and passes the filters of request.
type hitFinder struct {
	db        *gorm.DB
	userID    uuid.UUID
	searchKey []byte
	tokens    search.Tokens
	request   SearchRequest
}

// findPage returns a page of hits, newest first. The index has no order, so a query reads all of its hits to sort
// them. The first one is therefore limited to the two newest periods, which fill the page for a common word.
func (f hitFinder) findPage(request database.PageRequest) (database.Page[Mail], error) {
	newest, err := f.getNewestTime(request.Cursor)
	if err != nil {
		return database.Page[Mail]{}, err
	}
	windowStart := newest.Truncate(periodDuration).Add(-periodDuration)
	periodTokens := search.Tokens{buildPeriodToken(newest, f.searchKey), buildPeriodToken(windowStart, f.searchKey)}
	recent, err := findMailPage(f.selectHits(periodTokens), request)
	if err != nil || recent.NextCursor != nil {
		return recent, err
	}
	remainder := database.PageRequest{Limit: request.Limit + 1 - len(recent.Items)}
	older, err := findMailPage(f.selectHits(f.tokens).Where("received_at < ?", windowStart), remainder)
	if err != nil {
		return older, err
	}
	return database.NewPage(append(recent.Items, older.Items...), request.Limit, getSortKey)
}

// getNewestTime returns the latest time that a hit after cursor can have.
func (f hitFinder) getNewestTime(cursor string) (time.Time, error) {
	if cursor != "" {
		key, err := database.DecodeCursor[database.TimeKey](cursor)
		return key.Time, err
	}
	var newest time.Time
	err := f.db.Model(&Folder{}).Where(inUserAccounts, f.userID).
		Select("coalesce(max((SELECT max(received_at) FROM mails WHERE folder_id = mail_folders.id)), 'epoch')").Scan(&newest).Error
	return newest, err
}

// selectHits selects the hits that also have one of anyTokens.
func (f hitFinder) selectHits(anyTokens search.Tokens) *gorm.DB {
	// OFFSET 0 makes the planner sort the hits first, and then read only the mails that the page needs.
	hits := f.db.Table(`(
		SELECT * FROM find_mails_by_tokens(?, ?) ORDER BY received_at DESC, id DESC OFFSET 0
	) AS hits JOIN mails USING (id, received_at)`, f.tokens, anyTokens)
	return applyFilters(hits.Where("user_id = ?", f.userID), f.request)
}
