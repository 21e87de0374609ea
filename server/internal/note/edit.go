package note

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/database"
)

// retentionPeriod is how long a deleted note can be restored, and how long an unfinished recording waits
// for more audio.
const retentionPeriod = 30 * 24 * time.Hour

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

// Delete hides a note. Restore brings it back until DeleteExpired removes it. A recording in progress is
// stopped, so that the device which makes it keeps its further audio in a new note.
func (s *Service) Delete(ctx context.Context, userID, noteID uuid.UUID) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := setDeletedAt(tx, userID, noteID, new(s.Clock.Now())); err != nil {
			return err
		}
		return tx.Exec("UPDATE note_recordings SET status = 'processing' WHERE note_id = ? AND status = 'recording'", noteID).Error
	})
	if err == nil {
		s.publishChange(ctx, userID, noteID)
	}
	return err
}

// Restore makes a deleted note visible again.
func (s *Service) Restore(ctx context.Context, userID, noteID uuid.UUID) error {
	err := setDeletedAt(s.DB.WithContext(ctx), userID, noteID, nil)
	if err == nil {
		s.publishChange(ctx, userID, noteID)
	}
	return err
}

func setDeletedAt(db *gorm.DB, userID, noteID uuid.UUID, deletedAt *time.Time) error {
	return database.RequireRow(db.Exec("UPDATE notes SET deleted_at = ? WHERE id = ? AND user_id = ?", deletedAt, noteID, userID), "note")
}

// DeleteExpired removes the notes that were deleted more than 30 days ago.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.DB.WithContext(ctx).Exec("DELETE FROM notes WHERE deleted_at < ?", s.Clock.Now().Add(-retentionPeriod)).Error
}
