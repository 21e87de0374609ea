package note

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/database"
)

// retentionPeriod is how long a deleted note can be restored, and how long an unfinished recording waits
// for more audio.
const retentionPeriod = 30 * 24 * time.Hour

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
