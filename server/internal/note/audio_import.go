package note

import (
	"bufio"
	"context"
	"errors"
	"io"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/speech"
	"dialpost.example/server/internal/subprocess"
)

const (
	maxImportBytes    = 2 << 30
	decodedChunkBytes = 512 << 10
)

var errAudioTooLarge = apperror.New(apperror.TooLarge, "audioTooLarge", "audio file exceeds 2 GiB")

// ImportRecording is StartRecording with a whole audio file, of which the first 4 hours are used. It also
// returns audioTooLarge. A temporary upload is deleted once the recording holds its content.
func (s *Service) ImportRecording(ctx context.Context, userID, noteID, fileID uuid.UUID, title string) (Recording, error) {
	if existing, err := findRecording(s.DB.WithContext(ctx), userID, noteID); !apperror.HasKind(err, apperror.NotFound) {
		return existing, err
	}
	file, err := s.Drive.GetContentFile(ctx, userID, fileID)
	if err != nil {
		return Recording{}, err
	}
	if file.SizeBytes > maxImportBytes {
		return Recording{}, errAudioTooLarge
	}
	recording, err := s.createRecording(ctx, title,
		Recording{NoteID: noteID, UserID: userID, Status: StatusProcessing, SourceBlobID: file.BlobID})
	if err != nil {
		return Recording{}, err
	}
	return recording, s.Drive.DeleteTemporary(ctx, userID, fileID)
}

// decodeSource turns an imported file, or the stored audio of a retry, into the recording's chunks.
func (w *worker) decodeSource(ctx context.Context, blobID uuid.UUID) error {
	decodedBytes, err := w.decodeBlob(ctx, blobID)
	isUnavailable := errors.Is(err, subprocess.ErrNotInstalled)
	if err != nil && !isUnavailable && !errors.Is(err, speech.ErrUndecodable) {
		return err
	}
	_, err = w.saveProgress(ctx, func(_ *gorm.DB, recording *Recording) error {
		switch {
		case decodedBytes > 0: // The decodable start of a damaged file is kept.
			recording.ReceivedBytes, recording.SourceBlobID = decodedBytes, nil
		case recording.AudioStatus == AudioStored:
			recording.Status, recording.TranscriptionFailed, recording.SourceBlobID = StatusReady, true, nil
		case isUnavailable:
			recording.Status, recording.AudioStatus = StatusReady, AudioImportUnavailable
		default:
			recording.Status, recording.AudioStatus, recording.SourceBlobID = StatusReady, AudioUnsupported, nil
		}
		return nil
	})
	return err
}

func (w *worker) decodeBlob(ctx context.Context, blobID uuid.UUID) (decodedBytes int64, err error) {
	if err := deleteAudioChunks(w.DB.WithContext(ctx), w.noteID); err != nil {
		return 0, err
	}
	open := func(ctx context.Context) (io.ReadSeekCloser, error) { return w.Blobs.Open(ctx, blobID) }
	chunks := &audioWriter{db: w.DB.WithContext(ctx), noteID: w.noteID}
	buffered := bufio.NewWriterSize(chunks, decodedChunkBytes)
	decodeErr := w.Transcoder.DecodeFile(ctx, open, maxDuration, buffered)
	// The buffer keeps a database error, which ffmpeg would report as a failure of its own.
	if err := buffered.Flush(); err != nil {
		return 0, err
	}
	return chunks.offset, decodeErr
}
