package database

import (
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
)

var errInvalidCursor = apperror.New(apperror.Invalid, "invalidCursor", "cursor is not a nextCursor of this list")

// PageRequest selects one page of a keyset-paginated list. An empty Cursor selects the first page.
type PageRequest struct {
	Cursor string
	Limit  int
}

// Page is one page of a list. NextCursor is nil on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// TimeKey is the sort key of a list that is ordered by a timestamp and then by ID.
type TimeKey struct {
	Time time.Time `json:"t"`
	ID   uuid.UUID `json:"i"`
}

// MarshalJSON writes Time in UTC. RFC 3339 drops the seconds of an offset, which most zones had before 1900.
func (k TimeKey) MarshalJSON() ([]byte, error) {
	type plainKey TimeKey
	return json.Marshal(plainKey{Time: k.Time.UTC(), ID: k.ID})
}

// NewPage builds a page from a query that asked for limit+1 rows. getKey returns a row's sort key.
func NewPage[Item, Key any](rows []Item, limit int, getKey func(Item) Key) (Page[Item], error) {
	if len(rows) <= limit {
		return Page[Item]{Items: rows}, nil
	}
	key, err := json.Marshal(getKey(rows[limit-1]))
	return Page[Item]{Items: rows[:limit], NextCursor: new(base64.RawURLEncoding.EncodeToString(key))}, err
}

// DecodeCursor returns the sort key that NewPage encoded.
func DecodeCursor[Key any](cursor string) (Key, error) {
	var key Key
	content, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(content, &key) != nil {
		return key, errInvalidCursor
	}
	return key, nil
}

// FindNewestFirst returns one page of query, in descending order of timeColumn and id.
func FindNewestFirst[Item any](query *gorm.DB, timeColumn string, request PageRequest, getKey func(Item) TimeKey) (Page[Item], error) {
	if request.Cursor != "" {
		key, err := DecodeCursor[TimeKey](request.Cursor)
		if err != nil {
			return Page[Item]{}, err
		}
		query = query.Where("("+timeColumn+", id) < (?, ?)", key.Time, key.ID)
	}
	var rows []Item
	if err := query.Order(timeColumn + " DESC, id DESC").Limit(request.Limit + 1).Find(&rows).Error; err != nil {
		return Page[Item]{}, err
	}
	return NewPage(rows, request.Limit, getKey)
}
