package note

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/database"
)

var errTranscriptNotReady = apperror.New(apperror.Conflict, "transcriptNotReady", "the recording's status is not ready")

// Correction changes a segment. A nil field keeps its value.
type Correction struct {
	Text      *string
	SpeakerID *int
}

// RenameSpeaker names a speaker, also during the recording. An empty name removes the name.
func (s *Service) RenameSpeaker(ctx context.Context, userID, noteID uuid.UUID, speakerID int, name string) error {
	_, err := s.changeAndPublish(ctx, userID, noteID, func(_ *gorm.DB, recording *Recording) error {
		if recording.SpeakerNames == nil {
			recording.SpeakerNames = map[int]string{}
		}
		recording.SpeakerNames[speakerID] = strings.Join(strings.Fields(name), " ")
		recording.IsIndexed = false
		return nil
	})
	return err
}

// MergeSpeaker gives sourceID's segments to targetID. It returns transcriptNotReady before StatusReady.
func (s *Service) MergeSpeaker(ctx context.Context, userID, noteID uuid.UUID, sourceID, targetID int) error {
	return s.correctTranscript(ctx, userID, noteID, func(tx *gorm.DB, recording *Recording) error {
		speakerIDs, err := listSpeakerIDs(tx, noteID)
		if err != nil || sourceID == targetID {
			return err
		}
		if !slices.Contains(speakerIDs, targetID) {
			return apperror.NewNotFound("speaker")
		}
		return mergeSpeaker(tx, recording, sourceID, targetID)
	})
}

// CorrectSegment changes the segment that starts at startMs. It returns transcriptNotReady before StatusReady.
func (s *Service) CorrectSegment(ctx context.Context, userID, noteID uuid.UUID, startMs int, correction Correction) error {
	return s.correctTranscript(ctx, userID, noteID, func(tx *gorm.DB, _ *Recording) error {
		var segment Segment
		if err := tx.Where("note_id = ? AND start_ms = ?", noteID, startMs).Take(&segment).Error; err != nil {
			return database.MapNotFound(err, "segment")
		}
		if correction.Text != nil && *correction.Text != segment.Text {
			segment.Text, segment.IsCorrected = *correction.Text, true
		}
		if correction.SpeakerID != nil {
			segment.SpeakerID = *correction.SpeakerID
		}
		return upsertSegments(tx, []Segment{segment})
	})
}

func (s *Service) correctTranscript(ctx context.Context, userID, noteID uuid.UUID, correct func(*gorm.DB, *Recording) error) error {
	_, err := s.changeAndPublish(ctx, userID, noteID, func(tx *gorm.DB, recording *Recording) error {
		if recording.Status != StatusReady {
			return errTranscriptNotReady
		}
		recording.IsIndexed = false
		return correct(tx, recording)
	})
	return err
}
