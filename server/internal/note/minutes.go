package note

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/user"
)

var errBetaRequired = apperror.New(apperror.Forbidden, "aiBetaRequired", "aiBeta is not active")

// RequestMinutes has the transcript sent to the AI once it is final. It returns aiBetaRequired for a user
// outside the beta.
func (s *Service) RequestMinutes(ctx context.Context, userID, noteID uuid.UUID) (Recording, error) {
	owner, err := user.Get(ctx, s.DB, userID)
	if err != nil {
		return Recording{}, err
	}
	return s.changeAndPublish(ctx, userID, noteID, func(_ *gorm.DB, recording *Recording) error {
		if owner.AIBeta != user.BetaActive {
			return errBetaRequired
		}
		recording.MinutesStatus = MinutesPending
		return nil
	})
}

// generateMinutes keeps the earlier minutes when the AI fails, and sends nothing when there is no text.
// Nor does it send the start of a failed transcription, whose minutes would pass for the whole meeting's.
func (w *worker) generateMinutes(ctx context.Context, recording Recording) error {
	transcript, err := loadTranscript(w.DB.WithContext(ctx), recording, 0)
	if err != nil {
		return err
	}
	status, summary := MinutesNone, ""
	if text := transcript.FormatText(); text != "" && !recording.TranscriptionFailed {
		status = MinutesReady
		if summary, err = w.Minutes.GenerateMinutes(ctx, w.userID, text); err != nil {
			slog.WarnContext(ctx, "generate minutes", "noteId", w.noteID, "error", err)
			status = MinutesFailed
		}
	}
	defer w.publishChange(ctx, w.userID, w.noteID)
	return w.updateNote(ctx, func(parent *Note, recording *Recording) {
		recording.MinutesStatus = status
		if status == MinutesReady {
			parent.Summary = summary
		}
	})
}
