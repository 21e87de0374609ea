package note

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/quota"
	"dialpost.example/server/internal/user"
)

// maxUnstoredCount bounds a user's PCM in the database, which the quota does not count.
const maxUnstoredCount = 10

var errTooManyRecordings = apperror.New(apperror.Conflict, "tooManyRecordings",
	fmt.Sprintf("%d recordings are unfinished or wait for storage", maxUnstoredCount))

// StartRecording gives a note a recording, creating the note with title if it is missing. If the note has
// a recording, it returns that. It refuses a new one with storageFull or tooManyRecordings.
func (s *Service) StartRecording(ctx context.Context, userID, noteID uuid.UUID, title string) (Recording, error) {
	return s.createRecording(ctx, title, Recording{NoteID: noteID, UserID: userID, Status: StatusRecording})
}

func (s *Service) createRecording(ctx context.Context, title string, recording Recording) (Recording, error) {
	recording.ReceivedAt, recording.AudioStatus, recording.MinutesStatus = s.Clock.Now(), AudioPending, MinutesNone
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		parent, err := s.lockOrCreateNote(tx, recording.UserID, recording.NoteID, title)
		if err != nil {
			return err
		}
		if existing, err := findRecording(tx, recording.UserID, recording.NoteID); !apperror.HasKind(err, apperror.NotFound) {
			recording = existing
			return err
		}
		if err := checkRecordingAllowed(tx, recording.UserID); err != nil {
			return err
		}
		if err := tx.Create(&recording).Error; err != nil {
			return err
		}
		parent.DeletedAt = nil
		return s.storeNote(tx, &parent)
	})
	if err != nil {
		return Recording{}, err
	}
	s.wakeDispatcher()
	s.publishChange(ctx, recording.UserID, recording.NoteID)
	return recording, nil
}

func checkRecordingAllowed(tx *gorm.DB, userID uuid.UUID) error {
	var owner user.User
	if err := lockRows(tx).Where("id = ?", userID).Take(&owner).Error; err != nil {
		return err
	}
	if owner.StorageUsedBytes >= owner.StorageQuotaBytes {
		return quota.ErrStorageFull
	}
	var unstoredCount int64
	err := tx.Model(&Recording{}).
		Where("user_id = ? AND audio_status IN ?", userID, []AudioStatus{AudioPending, AudioStorageFull, AudioImportUnavailable}).
		Count(&unstoredCount).Error
	if err == nil && unstoredCount >= maxUnstoredCount {
		return errTooManyRecordings
	}
	return err
}

// AppendAudio stores the part of pcm, which starts at offset, that continues the recording. It ignores
// bytes that it has, a chunk that leaves a gap, and a stopped recording, so the caller always continues
// from the result's ReceivedBytes. At MaxRecordingBytes the recording stops.
func (s *Service) AppendAudio(ctx context.Context, userID, noteID uuid.UUID, offset int64, pcm []byte) (Recording, error) {
	return s.changeRecording(ctx, userID, noteID, func(tx *gorm.DB, recording *Recording) error {
		if recording.Status != StatusRecording || offset > recording.ReceivedBytes {
			return nil
		}
		end := min(offset+int64(len(pcm)), MaxRecordingBytes)
		if end <= recording.ReceivedBytes {
			return nil
		}
		chunk := audioChunk{NoteID: noteID, EndOffset: end, PCM: pcm[recording.ReceivedBytes-offset : end-offset]}
		recording.ReceivedBytes, recording.ReceivedAt = end, s.Clock.Now()
		if end == MaxRecordingBytes {
			recording.Status = StatusProcessing
		}
		return tx.Create(&chunk).Error
	})
}

// StopRecording ends a recording, and requests minutes if generateMinutes is set and the user is in the
// AI beta. It returns audioIncomplete while fewer than totalBytes have arrived.
func (s *Service) StopRecording(ctx context.Context, userID, noteID uuid.UUID, totalBytes int64, generateMinutes bool) (Recording, error) {
	owner, err := user.Get(ctx, s.DB, userID)
	if err != nil {
		return Recording{}, err
	}
	return s.changeAndPublish(ctx, userID, noteID, func(_ *gorm.DB, recording *Recording) error {
		if recording.Status == StatusRecording {
			if recording.ReceivedBytes < totalBytes {
				detail := fmt.Sprintf("received %d of totalBytes %d", recording.ReceivedBytes, totalBytes)
				return apperror.New(apperror.Conflict, "audioIncomplete", detail)
			}
			recording.Status = StatusProcessing
		}
		if generateMinutes && owner.AIBeta == user.BetaActive && recording.MinutesStatus == MinutesNone {
			recording.MinutesStatus = MinutesPending
		}
		return nil
	})
}

// StopAbandoned stops the recordings that have received no audio for 30 days, so that their audio reaches
// the drive.
func (s *Service) StopAbandoned(ctx context.Context) error {
	return s.DB.WithContext(ctx).Exec(
		"UPDATE note_recordings SET status = 'processing' WHERE status = 'recording' AND received_at < ?",
		s.Clock.Now().Add(-retentionPeriod)).Error
}
