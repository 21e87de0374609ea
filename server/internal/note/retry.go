package note

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
)

var errAudioMissing = apperror.New(apperror.Gone, "audioMissing", "the recording's audio file is no longer in the drive")

// RetryRecording resumes a failed transcription where it stopped, and stores audio that could not be stored.
// It does nothing when neither failed, and returns audioMissing if the audio file was deleted.
func (s *Service) RetryRecording(ctx context.Context, userID, noteID uuid.UUID) (Recording, error) {
	sourceBlobID, err := s.findAudioBlobID(ctx, userID, noteID)
	if err != nil {
		return Recording{}, err
	}
	return s.changeAndPublish(ctx, userID, noteID, func(_ *gorm.DB, recording *Recording) error {
		if recording.Status != StatusReady {
			return nil
		}
		if recording.TranscriptionFailed && recording.AudioStatus == AudioStored {
			if recording.SourceBlobID = sourceBlobID; sourceBlobID == nil {
				return errAudioMissing
			}
		}
		if recording.TranscriptionFailed || recording.AudioStatus == AudioImportUnavailable {
			recording.Status, recording.TranscriptionFailed = StatusProcessing, false
		}
		if recording.AudioStatus == AudioStorageFull || recording.AudioStatus == AudioImportUnavailable {
			recording.AudioStatus = AudioPending
		}
		return nil
	})
}

// findAudioBlobID returns the content of the recording's audio file, or nil if the drive has no such file.
func (s *Service) findAudioBlobID(ctx context.Context, userID, noteID uuid.UUID) (*uuid.UUID, error) {
	recording, err := findRecording(s.DB.WithContext(ctx), userID, noteID)
	if err != nil || recording.AudioFileID == nil {
		return nil, err
	}
	file, err := s.Drive.GetContentFile(ctx, userID, *recording.AudioFileID)
	if apperror.HasKind(err, apperror.NotFound) {
		return nil, nil
	}
	return file.BlobID, err
}
