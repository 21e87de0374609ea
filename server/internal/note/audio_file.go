package note

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"io"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/blob"
	"dialpost.example/server/internal/drive"
	"dialpost.example/server/internal/quota"
	"dialpost.example/server/internal/speech"
	"dialpost.example/server/internal/subprocess"
)

// storeAudio moves a stopped recording's PCM into the drive. When the drive is full, the PCM stays.
func (w *worker) storeAudio(ctx context.Context, recording *Recording) error {
	status, fileID := AudioEmpty, (*uuid.UUID)(nil)
	if recording.GetDurationMs() > 0 {
		createdID, err := w.createAudioFile(ctx, recording)
		switch {
		case errors.Is(err, quota.ErrStorageFull):
			status = AudioStorageFull
		case err != nil:
			return err
		default:
			status, fileID = AudioStored, &createdID
		}
	}
	defer w.publishChange(ctx, w.userID, w.noteID)
	_, err := w.saveProgress(ctx, func(tx *gorm.DB, recording *Recording) error {
		recording.AudioStatus, recording.AudioFileID = status, fileID
		// A retry that began meanwhile reads the chunks, and deletes them when it finishes.
		if status == AudioStorageFull || recording.Status != StatusReady {
			return nil
		}
		return deleteAudioChunks(tx, w.noteID)
	})
	return err
}

func (w *worker) createAudioFile(ctx context.Context, recording *Recording) (uuid.UUID, error) {
	var parent Note
	if err := w.DB.WithContext(ctx).Select("title", "created_at").Where("id = ?", w.noteID).Take(&parent).Error; err != nil {
		return uuid.Nil, err
	}
	extension, mime := ".mp3", "audio/mpeg"
	content, err := w.putMP3(ctx, recording)
	if errors.Is(err, subprocess.ErrNotInstalled) {
		// Without ffmpeg the audio is kept uncompressed.
		extension, mime = ".wav", "audio/wav"
		header := speech.BuildWAVHeader(uint32(recording.ReceivedBytes))
		content, err = w.Blobs.Put(ctx, io.MultiReader(bytes.NewReader(header), w.openStoppedAudio(ctx, recording)))
	}
	if err != nil {
		return uuid.Nil, err
	}
	// An interrupted attempt, or an earlier import of the same audio, may have made the file already.
	file, err := w.Drive.EnsureFromBlob(ctx, w.userID, drive.NewFile{
		Name:   cmp.Or(strings.TrimSpace(parent.Title), parent.CreatedAt.UTC().Format(time.DateOnly)) + extension,
		Mime:   mime,
		Area:   drive.AreaDrive,
		Source: drive.SourceRecording,
	}, content)
	return file.ID, err
}

func (w *worker) putMP3(ctx context.Context, recording *Recording) (blob.Blob, error) {
	mp3, encoderOutput := io.Pipe()
	defer mp3.Close()
	go func() {
		encoderOutput.CloseWithError(w.Transcoder.EncodeMP3(ctx, w.openStoppedAudio(ctx, recording), encoderOutput))
	}()
	return w.Blobs.Put(ctx, mp3)
}
