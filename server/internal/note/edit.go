package note

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Edit is a new title and body, written by EditorID on the text of BaseRevision.
type Edit struct {
	Title        string
	Body         string
	BaseRevision int
	EditorID     uuid.UUID
}

// Save creates or updates a note, restoring it if it was deleted, and returns the note that holds the edit.
// If another editor wrote after edit.BaseRevision, that is a conflict copy, and the original is unchanged.
func (s *Service) Save(ctx context.Context, userID, noteID uuid.UUID, edit Edit) (Note, error) {
	var saved Note
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		saved, err = s.applyEdit(tx, userID, noteID, edit, nil)
		return err
	})
	if err != nil {
		return Note{}, err
	}
	s.publishChange(ctx, userID, saved.ID)
	return saved, nil
}

func (s *Service) applyEdit(tx *gorm.DB, userID, noteID uuid.UUID, edit Edit, conflictOfID *uuid.UUID) (Note, error) {
	current, err := s.lockOrCreateNote(tx, userID, noteID, "")
	if err != nil {
		return Note{}, err
	}
	isUnchanged := current.Title == edit.Title && current.Body == edit.Body
	if isUnchanged && current.Revision > 0 && current.DeletedAt == nil {
		return current, nil
	}
	if !isUnchanged && current.conflictsWith(edit) {
		// The ID is derived from the edit's origin, so that its repeats and successors update the same copy.
		copyID := uuid.NewSHA1(noteID, fmt.Appendf(nil, "%s/%d", edit.EditorID, edit.BaseRevision))
		edit.BaseRevision = 0
		return s.applyEdit(tx, userID, copyID, edit, &noteID)
	}

	if current.EditorID != edit.EditorID {
		current.EditorID, current.EditorBaseRevision = edit.EditorID, current.Revision
	}
	if current.Revision == 0 {
		current.ConflictOfID = conflictOfID
	}
	current.Title, current.Body, current.DeletedAt = edit.Title, edit.Body, nil
	current.Revision++
	return current, s.storeNote(tx, &current)
}

// conflictsWith reports whether applying edit would overwrite text that its editor has not seen.
func (n *Note) conflictsWith(edit Edit) bool {
	if n.EditorID == edit.EditorID {
		return edit.BaseRevision < n.EditorBaseRevision
	}
	return n.Revision > 0 && edit.BaseRevision != n.Revision
}
