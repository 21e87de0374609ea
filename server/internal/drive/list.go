package drive

import (
	"cmp"
	"context"
	"database/sql"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/quota"
)

// Sort is the order of a listing.
type Sort string

// The orders. Each has an index, so a page costs the same in a folder of any size.
const (
	SortByName Sort = "name"
	SortByDate Sort = "date"
	SortBySize Sort = "size"
)

// Listing selects files. The zero value is the root of the user's drive, by name.
type Listing struct {
	Location
	Area Area
	// Query searches the names in every folder of the location's drive or group.
	Query        string
	FoldersOnly  bool
	Sort         Sort
	IsDescending bool
}

// listKey is a row's position in every Sort.
type listKey struct {
	IsFolder  bool      `json:"f"`
	SortKey   []byte    `json:"n"`
	CreatedAt time.Time `json:"t"`
	SizeBytes int64     `json:"s"`
	ID        uuid.UUID `json:"i"`
}

func getListKey(file File) listKey {
	return listKey{IsFolder: file.IsFolder, SortKey: file.SortKey, CreatedAt: file.CreatedAt, SizeBytes: file.SizeBytes, ID: file.ID}
}

func (k listKey) getSortColumn(sort Sort) (column string, value any) {
	switch sort {
	case SortByDate:
		return "created_at", k.CreatedAt
	case SortBySize:
		return "size_bytes", k.SizeBytes
	default:
		// GORM would expand a bare byte slice into a list.
		return "sort_key", sql.Null[[]byte]{V: k.SortKey, Valid: true}
	}
}

// List returns one page of active files. Folders come first in both directions.
func (s *Service) List(ctx context.Context, userID uuid.UUID, listing Listing, page database.PageRequest) (database.Page[File], error) {
	query, err := selectListing(s.DB.WithContext(ctx), userID, listing)
	cursor := listKey{IsFolder: true}
	if err == nil && page.Cursor != "" {
		cursor, err = database.DecodeCursor[listKey](page.Cursor)
	}
	if err != nil {
		return database.Page[File]{}, err
	}

	var folders, files []File
	if cursor.IsFolder {
		// Folders have no size, so they stay in name order.
		folderListing := listing
		if listing.Sort == SortBySize {
			folderListing.Sort, folderListing.IsDescending = SortByName, false
		}
		err = selectAfter(query.Where("is_folder"), folderListing, cursor).Limit(page.Limit + 1).Find(&folders).Error
		cursor = listKey{}
	}
	if err == nil && !listing.FoldersOnly && len(folders) <= page.Limit {
		err = selectAfter(query.Where("NOT is_folder"), listing, cursor).Limit(page.Limit + 1 - len(folders)).Find(&files).Error
	}
	if err != nil {
		return database.Page[File]{}, err
	}
	return database.NewPage(append(folders, files...), page.Limit, getListKey)
}

// selectListing returns a reusable query for the listing's rows, in no order.
func selectListing(db *gorm.DB, userID uuid.UUID, listing Listing) (*gorm.DB, error) {
	location, err := resolveLocation(db, userID, listing.Location)
	if err != nil {
		return nil, err
	}
	position := File{OwnerID: userID, GroupID: location.GroupID, ParentID: location.ParentID}
	query := selectFiles(db, userID).Where("state = 'active'")
	words := strings.Fields(foldName(normalizeName(listing.Query)))
	if len(words) == 0 {
		query = query.Where("container_id = ? AND area = ?", position.getContainerID(), cmp.Or(listing.Area, AreaDrive))
	} else {
		query = query.Where("space_id = ? AND area = 'drive'", position.getSpaceID())
	}
	for _, word := range words {
		query = query.Where("strpos(folded_name, ?) > 0", word)
	}
	return query.Session(&gorm.Session{}), nil
}

// selectAfter orders query, and starts it after cursor unless that has no ID.
func selectAfter(query *gorm.DB, listing Listing, cursor listKey) *gorm.DB {
	column, value := cursor.getSortColumn(listing.Sort)
	direction, comparison := "ASC", ">"
	if listing.IsDescending {
		direction, comparison = "DESC", "<"
	}
	if cursor.ID != uuid.Nil {
		query = query.Where(fmt.Sprintf("(%s, id) %s (?, ?)", column, comparison), value, cursor.ID)
	}
	return query.Order(fmt.Sprintf("%s %s, id %[2]s", column, direction))
}

// ListTimeline returns the user's own files of one source, from every folder, latest capture first.
func (s *Service) ListTimeline(ctx context.Context, userID uuid.UUID, source Source, page database.PageRequest) (database.Page[File], error) {
	query := selectFiles(s.DB.WithContext(ctx), userID).
		Where("space_id = ? AND source = ? AND state = 'active' AND area = 'drive' AND NOT is_folder", userID, source)
	return database.FindNewestFirst(query, "captured_at", page, func(file File) database.TimeKey {
		return database.TimeKey{Time: file.CapturedAt, ID: file.ID}
	})
}

// ListSystemFolders returns the user's well-known folders. Each exists from its first file on.
func (s *Service) ListSystemFolders(ctx context.Context, userID uuid.UUID) ([]File, error) {
	var folders []File
	err := selectFiles(s.DB.WithContext(ctx), userID).Order("role").
		Find(&folders, "owner_id = ? AND role IS NOT NULL AND state = 'active'", userID).Error
	return folders, err
}

// GetDetails returns an active file or folder, and the folders above it from the root down.
func (s *Service) GetDetails(ctx context.Context, userID, fileID uuid.UUID) (file File, ancestors []File, err error) {
	db := s.DB.WithContext(ctx)
	if file, err = getActiveFile(db, userID, fileID); err != nil || file.ParentID == nil {
		return file, nil, err
	}
	ancestors, err = listPath(db, userID, *file.ParentID)
	return file, ancestors, err
}

// GetUsage returns the user's quota and its use by kind.
func (s *Service) GetUsage(ctx context.Context, userID uuid.UUID) (quota.Usage, error) {
	return quota.GetUsage(s.DB.WithContext(ctx), userID)
}
