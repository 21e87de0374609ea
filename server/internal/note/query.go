package note

import (
	"context"
	"database/sql"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/search"
)

// Detail is a note with its transcript, which is nil without a recording.
type Detail struct {
	Note
	Transcript *Transcript
}

// ListItem is a note without its body and summary. Recording is nil without one.
type ListItem struct {
	Note
	Recording *Recording
}

// Get returns a note with its transcript.
func (s *Service) Get(ctx context.Context, userID, noteID uuid.UUID) (Detail, error) {
	var detail Detail
	err := s.readSnapshot(ctx, func(tx *gorm.DB) (err error) {
		if detail.Note, err = findNote(tx, userID, noteID); err != nil {
			return err
		}
		recording, err := findRecording(tx, userID, noteID)
		if apperror.HasKind(err, apperror.NotFound) {
			return nil
		} else if err != nil {
			return err
		}
		transcript, err := loadTranscript(tx, recording, 0)
		detail.Transcript = &transcript
		return err
	})
	return detail, err
}

// readSnapshot runs read on one snapshot, so that text which a worker moves between tables is seen once.
func (s *Service) readSnapshot(ctx context.Context, read func(tx *gorm.DB) error) error {
	return s.DB.WithContext(ctx).Transaction(read, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

// List returns the user's notes, the latest change first. With queryText, it returns those that contain
// all of its words, and their snippets show a match.
func (s *Service) List(ctx context.Context, userID uuid.UUID, queryText string, request database.PageRequest) (database.Page[ListItem], error) {
	db := s.DB.WithContext(ctx)
	notes := db.Where("user_id = ? AND deleted_at IS NULL", userID)
	query := search.ParseQuery(queryText)
	switch {
	case strings.TrimSpace(queryText) == "":
		notes = notes.Omit("body", "summary")
	case query.IsEmpty():
		return database.Page[ListItem]{}, nil
	default:
		searchKey, err := search.LoadKey(db, userID)
		if err != nil {
			return database.Page[ListItem]{}, err
		}
		notes = notes.Where("id IN (SELECT note_id FROM note_tokens WHERE tokens @> ?)", query.Tokens(searchKey))
	}
	page, err := database.FindNewestFirst(notes, "updated_at", request, func(row Note) database.TimeKey {
		return database.TimeKey{Time: row.UpdatedAt, ID: row.ID}
	})
	if err != nil {
		return database.Page[ListItem]{}, err
	}
	items, err := buildListItems(db, page.Items, query)
	return database.Page[ListItem]{Items: items, NextCursor: page.NextCursor}, err
}

func buildListItems(db *gorm.DB, notes []Note, query search.Query) ([]ListItem, error) {
	noteIDs := make([]uuid.UUID, len(notes))
	for index, row := range notes {
		noteIDs[index] = row.ID
	}
	var recordings []*Recording
	if err := db.Omit("tail").Where("note_id IN ?", noteIDs).Find(&recordings).Error; err != nil {
		return nil, err
	}
	recordingsByNote := map[uuid.UUID]*Recording{}
	for _, recording := range recordings {
		recordingsByNote[recording.NoteID] = recording
	}

	items := make([]ListItem, len(notes))
	for index, row := range notes {
		items[index] = ListItem{Note: row, Recording: recordingsByNote[row.ID]}
		if query.IsEmpty() {
			continue
		}
		transcriptText, err := loadTranscriptText(db, row.ID)
		if err != nil {
			return nil, err
		}
		if excerpt, isFound := query.Excerpt(row.Body + "\n" + transcriptText + "\n" + row.Summary); isFound {
			items[index].Snippet = excerpt
		}
	}
	return items, nil
}
