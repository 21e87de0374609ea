//go:build integration

package speech_test

import (
	"bytes"
	"context"
	"errors"
	"io"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/speech"
)

var errStorageDown = errors.New("object store is down")

// unreliableFile fails from failureOffset on.
type unreliableFile struct {
	*bytes.Reader
	failureOffset int64
}

func (f unreliableFile) Read(buffer []byte) (int, error) {
	if f.Size()-int64(f.Len()) >= f.failureOffset {
		return 0, errStorageDown
	}
	return f.Reader.Read(buffer)
}

func (unreliableFile) Close() error { return nil }

// decodeSilence decodes a 10-second WAV file of 320,044 bytes.
func decodeSilence(t *testing.T, failureOffset int64, maxDuration time.Duration) (pcmBytes int, err error) {
	const silenceBytes = 10_000 * speech.BytesPerMs
	wav := append(speech.BuildWAVHeader(silenceBytes), make([]byte, silenceBytes)...)
	open := func(context.Context) (io.ReadSeekCloser, error) {
		return unreliableFile{bytes.NewReader(wav), failureOffset}, nil
	}
	var pcm bytes.Buffer
	err = speech.NewTranscoder().DecodeFile(t.Context(), open, maxDuration, &pcm)
	return pcm.Len(), err
}

func TestDecodeFileStopsAtMaxDuration(t *testing.T) {
	actual, err := decodeSilence(t, 1<<20, 3*time.Second)

	require.NoError(t, err)
	require.Equal(t, 96_000, actual)
}

func TestDecodeFileReturnsAReadErrorInsteadOfShortAudio(t *testing.T) {
	_, actual := decodeSilence(t, 100_000, time.Minute)

	require.Equal(t, errStorageDown, actual)
}
