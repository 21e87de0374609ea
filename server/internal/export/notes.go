package export

import (
	"archive/zip"
	"context"
	"io"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"dialpost.example/server/internal/note"
	"dialpost.example/server/internal/textformat"
)

const maxTitleLength = 50

var nonWordPattern = regexp.MustCompile(`[^\p{L}\p{N}]+`)

// addNotes adds a text file per note. A recording's audio is among the drive's files.
func (s *Service) addNotes(ctx context.Context, userID uuid.UUID, archive *zip.Writer) error {
	return forEachRow(s.DB.WithContext(ctx).Select("id").Where("user_id = ? AND deleted_at IS NULL", userID), func(row note.Note) error {
		detail, err := s.Notes.Get(ctx, userID, row.ID)
		if err != nil {
			return err
		}
		entry, err := createEntry(archive, formatNoteFileName(detail.Note), zip.Deflate, detail.UpdatedAt)
		if err != nil {
			return err
		}
		sections := []string{detail.Title, detail.Body, detail.Summary}
		if detail.Transcript != nil {
			sections = append(sections, detail.Transcript.FormatText())
		}
		sections = slices.DeleteFunc(sections, func(section string) bool { return section == "" })
		_, err = io.WriteString(entry, strings.Join(sections, "\n\n")+"\n")
		return err
	})
}

// formatNoteFileName ends with the note's ID, which keeps notes of one title apart.
func formatNoteFileName(row note.Note) string {
	title := textformat.Truncate(nonWordPattern.ReplaceAllString(row.Title, " "), maxTitleLength)
	words := strings.Fields(row.CreatedAt.Format(time.DateOnly) + " " + title)
	return strings.Join(append(words, row.ID.String()), " ") + ".txt"
}
