package note

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/speech"
)

const (
	maxDuration = 4 * time.Hour
	// MaxRecordingBytes is the PCM of the longest recording.
	MaxRecordingBytes = int64(maxDuration/time.Millisecond) * speech.BytesPerMs
)

// Status is the stage of a recording.
type Status string

// The statuses. At StatusReady the segments are final; the audio file and the minutes follow.
const (
	StatusRecording  Status = "recording"
	StatusProcessing Status = "processing"
	StatusReady      Status = "ready"
)

// AudioStatus says whether a recording's audio is in the drive, or why not.
type AudioStatus string

// The audio statuses.
const (
	AudioPending           AudioStatus = "pending"
	AudioStored            AudioStatus = "stored"
	AudioEmpty             AudioStatus = "empty"
	AudioStorageFull       AudioStatus = "storageFull"
	AudioImportUnavailable AudioStatus = "importUnavailable"
	AudioUnsupported       AudioStatus = "unsupported"
)

// MinutesStatus is the stage of a recording's AI minutes.
type MinutesStatus string

// The minutes statuses.
const (
	MinutesNone    MinutesStatus = "none"
	MinutesPending MinutesStatus = "pending"
	MinutesReady   MinutesStatus = "ready"
	MinutesFailed  MinutesStatus = "failed"
)

// Recording is the state of a note's audio and of its processing. The migration describes the columns.
type Recording struct {
	NoteID              uuid.UUID `gorm:"primaryKey"`
	UserID              uuid.UUID
	Status              Status
	ReceivedBytes       int64
	ReceivedAt          time.Time
	ProcessedBytes      int64
	RecognizedMs        int
	TranscriptionFailed bool
	SpeakerNames        map[int]string `gorm:"serializer:encrypted"`
	Tail                Tail           `gorm:"serializer:encrypted"`
	SourceBlobID        *uuid.UUID
	AudioStatus         AudioStatus
	AudioFileID         *uuid.UUID
	MinutesStatus       MinutesStatus
	IsIndexed           bool
	LeaseID             *uuid.UUID
	LeaseExpiresAt      *time.Time
}

// TableName implements GORM's Tabler.
func (Recording) TableName() string {
	return "note_recordings"
}

// GetDurationMs returns the length of the audio so far.
func (r *Recording) GetDurationMs() int {
	return int(r.ReceivedBytes / speech.BytesPerMs)
}

func findRecording(db *gorm.DB, userID, noteID uuid.UUID) (Recording, error) {
	var found Recording
	err := db.Where("note_id = ? AND user_id = ?", noteID, userID).Take(&found).Error
	return found, database.MapNotFound(err, "recording")
}

// changeRecording locks the user's recording, applies change, saves it and wakes a worker.
func (s *Service) changeRecording(
	ctx context.Context, userID, noteID uuid.UUID, change func(tx *gorm.DB, recording *Recording) error,
) (Recording, error) {
	var recording Recording
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if recording, err = findRecording(lockRows(tx), userID, noteID); err != nil {
			return err
		}
		if err := change(tx, &recording); err != nil {
			return err
		}
		return tx.Save(&recording).Error
	})
	if err == nil && recording.LeaseID == nil {
		s.wakeDispatcher()
	}
	return recording, err
}

// changeAndPublish is changeRecording for a change that the user's other devices show.
func (s *Service) changeAndPublish(
	ctx context.Context, userID, noteID uuid.UUID, change func(tx *gorm.DB, recording *Recording) error,
) (Recording, error) {
	recording, err := s.changeRecording(ctx, userID, noteID, change)
	if err == nil {
		s.publishChange(ctx, userID, noteID)
	}
	return recording, err
}
