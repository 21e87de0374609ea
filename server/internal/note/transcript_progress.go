package note

import (
	"math"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dialpost.example/server/internal/speech"
	"dialpost.example/server/internal/speech/diarization"
)

// The functions here run in a transaction that has locked the recording, and that saves it afterwards.

type checkpoint struct {
	NoteID uuid.UUID         `gorm:"primaryKey"`
	State  diarization.State `gorm:"serializer:encrypted"`
}

func (checkpoint) TableName() string {
	return "note_checkpoints"
}

// loadCheckpoint returns the zero state for a recording without a committed window.
func loadCheckpoint(db *gorm.DB, noteID uuid.UUID) (diarization.State, error) {
	var found checkpoint
	err := db.Where("note_id = ?", noteID).Limit(1).Find(&found).Error
	return found.State, err
}

// applyRecognition adds an update from a stream that began at streamStartMs.
func applyRecognition(tx *gorm.DB, recording *Recording, update speech.Update, streamStartMs int) error {
	for _, fragment := range update.Fragments {
		fragment.StartMs += streamStartMs
		fragment.EndMs += streamStartMs
		recording.Tail.Fragments = append(recording.Tail.Fragments, fragment)
		recording.RecognizedMs = max(recording.RecognizedMs, fragment.EndMs)
	}
	recording.Tail.PendingText, recording.TranscriptionFailed = update.PendingText, false
	return commitFragments(tx, recording)
}

// commitWindow stores a window's final turns as segments. tailTurns are the provisional turns after them.
func commitWindow(tx *gorm.DB, recording *Recording, result diarization.Result, state diarization.State, tailTurns []diarization.Turn) error {
	for sourceID, targetID := range result.MergedSpeakers {
		if err := mergeSpeaker(tx, recording, sourceID, targetID); err != nil {
			return err
		}
	}
	if err := upsertSegments(tx, convertTurns(recording.NoteID, result.Turns)); err != nil {
		return err
	}
	if err := tx.Save(&checkpoint{NoteID: recording.NoteID, State: state}).Error; err != nil {
		return err
	}
	recording.Tail.StartMs, recording.Tail.Turns = state.CommittedMs, tailTurns
	return commitFragments(tx, recording)
}

// finishTranscript commits the last window. Its checkpoint lies past any audio and describes no voice, so
// a retried transcription keeps the turns.
func finishTranscript(tx *gorm.DB, recording *Recording, result diarization.Result) error {
	if err := commitWindow(tx, recording, result, diarization.State{CommittedMs: math.MaxInt32}, nil); err != nil {
		return err
	}
	recording.Status, recording.IsIndexed = StatusReady, false
	if recording.AudioStatus == AudioStored {
		if err := deleteAudioChunks(tx, recording.NoteID); err != nil {
			return err
		}
	}
	if recording.TranscriptionFailed {
		return nil
	}
	return deleteWordlessSegments(tx, recording.NoteID)
}

// commitFragments moves the tail's fragments that lie before the tail's start into the stored segments.
func commitFragments(tx *gorm.DB, recording *Recording) error {
	fragments := recording.Tail.Fragments
	isInTail := func(fragment speech.Fragment) bool {
		return (fragment.StartMs+fragment.EndMs)/2 >= recording.Tail.StartMs
	}
	if firstInTail := slices.IndexFunc(fragments, isInTail); firstInTail >= 0 {
		fragments = fragments[:firstInTail]
	}
	if len(fragments) == 0 {
		return nil
	}
	recording.Tail.Fragments = recording.Tail.Fragments[len(fragments):]

	// The candidates are the segments among the fragments, and one neighbour on each side.
	var segments []Segment
	err := tx.Where(`note_id = @note
		AND start_ms >= coalesce((SELECT max(start_ms) FROM note_segments WHERE note_id = @note AND start_ms <= @start), 0)
		AND start_ms <= coalesce((SELECT min(start_ms) FROM note_segments WHERE note_id = @note AND start_ms >= @end), @end)`,
		map[string]any{"note": recording.NoteID, "start": fragments[0].StartMs, "end": fragments[len(fragments)-1].EndMs},
	).Order("start_ms").Find(&segments).Error
	if err != nil {
		return err
	}
	segments = assignFragments(segments, fragments)
	segments[0].NoteID = recording.NoteID // assignFragments may have made it.
	return upsertSegments(tx, segments)
}

func upsertSegments(tx *gorm.DB, segments []Segment) error {
	if len(segments) == 0 {
		return nil
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&segments).Error
}

// deleteWordlessSegments removes the turns in which the engine heard no word, such as a cough.
func deleteWordlessSegments(tx *gorm.DB, noteID uuid.UUID) error {
	segments, err := listSegments(tx, noteID, 0)
	if err != nil {
		return err
	}
	var startTimes []int
	for _, segment := range segments {
		if segment.Text == "" {
			startTimes = append(startTimes, segment.StartMs)
		}
	}
	return tx.Where("note_id = ? AND start_ms IN ?", noteID, startTimes).Delete(&Segment{}).Error
}
