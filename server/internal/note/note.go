// Package note holds notes, their recordings and transcripts, and the workers that produce those.
//
// Every exported method that takes a userID acts only on that user's notes, and reports any other note
// as not found.
package note

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dialpost.example/server/internal/blob"
	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/drive"
	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/ratelimit"
	"dialpost.example/server/internal/speech"
)

// creationRule bounds the growth of note text, which the quota does not count.
var creationRule = ratelimit.Rule{Name: "note", Limit: 2000, Window: 24 * time.Hour, Code: "tooManyNotes"}

// Note is a text that may have a recording.
type Note struct {
	ID      uuid.UUID
	UserID  uuid.UUID
	Title   string `gorm:"serializer:encrypted"`
	Body    string `gorm:"serializer:encrypted"`
	Snippet string `gorm:"serializer:encrypted"`
	// Summary is the AI minutes of the recording.
	Summary  string `gorm:"serializer:encrypted"`
	Revision int
	// Every revision after EditorBaseRevision was written by EditorID.
	EditorID           uuid.UUID
	EditorBaseRevision int
	ConflictOfID       *uuid.UUID
	CreatedAt          time.Time
	UpdatedAt          time.Time `gorm:"autoUpdateTime:false"`
	DeletedAt          *time.Time
}

// MinutesGenerator writes the minutes of a meeting.
type MinutesGenerator interface {
	GenerateMinutes(ctx context.Context, userID uuid.UUID, transcript string) (string, error)
}

// TextExtractor reads the text in an image file.
type TextExtractor interface {
	ExtractText(ctx context.Context, content []byte) (string, error)
}

// Service manages notes. Recordings are processed while Run is running on any instance.
type Service struct {
	DB         *gorm.DB
	Clock      clockwork.Clock
	Events     *event.Bus
	Limiter    *ratelimit.Limiter
	Blobs      *blob.Store
	Drive      *drive.Service
	Recognizer speech.Recognizer
	Transcoder *speech.Transcoder
	Scanner    TextExtractor
	Minutes    MinutesGenerator

	wakeOnce sync.Once
	wake     chan struct{}
}

// findNote returns a note of the user that is not deleted.
func findNote(db *gorm.DB, userID, noteID uuid.UUID) (Note, error) {
	var found Note
	err := db.Where("id = ? AND user_id = ? AND deleted_at IS NULL", noteID, userID).Take(&found).Error
	return found, database.MapNotFound(err, "note")
}

// lockRows makes the next query lock its rows. A transaction that locks both a note and its recording
// locks the note first.
func lockRows(tx *gorm.DB) *gorm.DB {
	return tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"})
}

// lockOrCreateNote locks the user's note, deleted or not. A missing note is created, at revision 0.
func (s *Service) lockOrCreateNote(tx *gorm.DB, userID, noteID uuid.UUID, title string) (Note, error) {
	now := s.Clock.Now()
	created := Note{ID: noteID, UserID: userID, Title: title, CreatedAt: now, UpdatedAt: now}
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&created)
	if result.Error != nil {
		return Note{}, result.Error
	}
	if result.RowsAffected > 0 {
		if err := (&ratelimit.Limiter{DB: tx, Clock: s.Clock}).Take(tx.Statement.Context, creationRule, userID.String()); err != nil {
			return Note{}, err
		}
	}
	var found Note
	err := lockRows(tx).Where("id = ? AND user_id = ?", noteID, userID).Take(&found).Error
	return found, database.MapNotFound(err, "note")
}

func (s *Service) publishChange(ctx context.Context, userID, noteID uuid.UUID) {
	s.Events.Publish(ctx, userID, event.Event{Topic: event.TopicNotes, ID: noteID})
}
