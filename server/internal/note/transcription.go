package note

import (
	"context"
	"io"
	"log/slog"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"dialpost.example/server/internal/speech"
	"dialpost.example/server/internal/speech/diarization"
)

const (
	// previewIntervalBytes is the audio between two updates of the live speaker labels.
	previewIntervalBytes = 3000 * speech.BytesPerMs
	// recognizerRetryBytes is the audio that must arrive before a failed engine is tried again.
	recognizerRetryBytes = 15000 * speech.BytesPerMs
	diarizerReadBytes    = 1000 * speech.BytesPerMs
)

// transcribe runs the diarizer and the recogniser side by side until the recording stops or pauses. Each
// saves its position with its results, so a later worker continues without losing or repeating text.
func (w *worker) transcribe(ctx context.Context, recording Recording) error {
	state, err := loadCheckpoint(w.DB.WithContext(ctx), w.noteID)
	if err != nil {
		return err
	}
	diarizer, feed := diarization.New(state), newAudioFeed()
	var last Recording
	group, groupCtx := errgroup.WithContext(ctx)
	group.Go(func() (err error) {
		last, err = w.followAudio(groupCtx, feed)
		return err
	})
	group.Go(func() error { return w.diarizeAudio(groupCtx, feed, diarizer) })
	group.Go(func() error { return w.recognizeAudio(groupCtx, feed, recording.RecognizedMs) })
	if err := group.Wait(); err != nil {
		return err
	}

	if last.Status == StatusRecording {
		return w.savePause(ctx, diarizer.PreviewTurns(), last.ReceivedBytes)
	}
	result := diarizer.Finish()
	_, err = w.saveProgress(ctx, func(tx *gorm.DB, recording *Recording) error {
		return finishTranscript(tx, recording, result)
	})
	return err
}

func (w *worker) savePause(ctx context.Context, turns []diarization.Turn, processedBytes int64) error {
	_, err := w.saveProgress(ctx, func(_ *gorm.DB, recording *Recording) error {
		recording.Tail.Turns, recording.ProcessedBytes = turns, processedBytes
		return nil
	})
	return err
}

func (w *worker) openFeed(ctx context.Context, feed *audioFeed, startMs int) *audioReader {
	offset := int64(startMs) * speech.BytesPerMs
	return &audioReader{db: w.DB.WithContext(ctx), noteID: w.noteID, offset: offset, waitForAudio: feed.waitForAudio}
}

func (w *worker) diarizeAudio(ctx context.Context, feed *audioFeed, diarizer *diarization.Diarizer) error {
	reader := w.openFeed(ctx, feed, diarizer.GetState().CommittedMs)
	previewOffset := reader.offset
	buffer := make([]byte, diarizerReadBytes)
	for {
		byteCount, err := reader.Read(buffer)
		if err == io.EOF { //nolint:errorlint // A database error that wraps io.EOF is not the end of the audio.
			return nil
		} else if err != nil {
			return err
		}
		// A read is far shorter than a window, so it completes at most one, which the state then describes.
		for _, result := range diarizer.AddAudio(buffer[:byteCount]) {
			turns := diarizer.PreviewTurns()
			_, err = w.saveProgress(ctx, func(tx *gorm.DB, recording *Recording) error {
				return commitWindow(tx, recording, result, diarizer.GetState(), turns)
			})
		}

		availableBytes, hasEnded := feed.getState()
		isLive := !hasEnded && reader.offset >= availableBytes
		if err == nil && isLive && reader.offset-previewOffset >= previewIntervalBytes {
			previewOffset = reader.offset
			turns := diarizer.PreviewTurns()
			_, err = w.saveProgress(ctx, func(_ *gorm.DB, recording *Recording) error {
				recording.Tail.Turns = turns
				return nil
			})
		}
		if err != nil {
			return err
		}
	}
}

// recognizeAudio records an engine's failure in the recording and does not return it: the audio and the
// speaker turns do not depend on the engine. It tries again while the recording goes on, and at its end.
func (w *worker) recognizeAudio(ctx context.Context, feed *audioFeed, startMs int) error {
	for {
		_, isLastAttempt := feed.getState()
		reader := w.openFeed(ctx, feed, startMs)
		engineErr := w.Recognizer.Recognize(ctx, reader, func(update speech.Update) error {
			_, err := w.saveProgress(ctx, func(tx *gorm.DB, recording *Recording) error {
				return applyRecognition(tx, recording, update, startMs)
			})
			return err
		})
		recording, err := w.saveProgress(ctx, func(_ *gorm.DB, recording *Recording) error {
			recording.TranscriptionFailed, recording.Tail.PendingText = engineErr != nil, ""
			if engineErr == nil {
				recording.RecognizedMs = int(reader.offset / speech.BytesPerMs)
			}
			return nil
		})
		if err != nil || engineErr == nil {
			return err
		}
		slog.WarnContext(ctx, "recognise speech", "noteId", w.noteID, "error", engineErr)
		if isLastAttempt {
			return nil
		}
		startMs = recording.RecognizedMs
		_ = feed.waitForAudio(recording.ReceivedBytes + recognizerRetryBytes) // The end of the audio also ends the wait.
	}
}
