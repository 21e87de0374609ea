package note

import (
	"cmp"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/search"
	"dialpost.example/server/internal/textformat"
)

const snippetLength = 160

// storeNote writes a locked note with a new update time, snippet and search tokens.
func (s *Service) storeNote(tx *gorm.DB, changed *Note) error {
	transcriptText, err := loadTranscriptText(tx, changed.ID)
	if err != nil {
		return err
	}
	changed.Snippet = buildSnippet(cmp.Or(strings.TrimSpace(changed.Body), transcriptText))
	changed.UpdatedAt = s.Clock.Now()
	if err := tx.Save(changed).Error; err != nil {
		return err
	}

	searchKey, err := search.LoadKey(tx, changed.UserID)
	if err != nil {
		return err
	}
	indexer := search.NewIndexer(searchKey)
	indexer.AddPrefixes(changed.Title)
	for _, text := range []string{changed.Body, changed.Summary, transcriptText} {
		indexer.AddText(text)
	}
	return tx.Exec(`
		INSERT INTO note_tokens (note_id, tokens) VALUES (?, ?)
		ON CONFLICT (note_id) DO UPDATE SET tokens = EXCLUDED.tokens`, changed.ID, indexer.Tokens()).Error
}

// loadTranscriptText returns the committed segments' text and then the speakers' names, one a line.
func loadTranscriptText(db *gorm.DB, noteID uuid.UUID) (string, error) {
	var recording Recording
	if result := db.Where("note_id = ?", noteID).Limit(1).Find(&recording); result.RowsAffected == 0 {
		return "", result.Error
	}
	segments, err := listSegments(db, noteID, 0)
	var lines []string
	for _, segment := range segments {
		lines = append(lines, segment.Text)
	}
	return strings.Join(append(lines, slices.Sorted(maps.Values(recording.SpeakerNames))...), "\n"), err
}

func buildSnippet(text string) string {
	return textformat.Truncate(strings.Join(strings.Fields(text), " "), snippetLength)
}
