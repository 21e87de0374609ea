package apiclient

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"dialpost.example/server/internal/httpapi/generated"
)

const audioChunkBytes = 512 << 10

// Recorder sends one recording, as a phone does.
type Recorder struct {
	Client *Client
	// Path is the note's, such as "/notes/<id>".
	Path      string
	SentBytes int64
}

// StartRecording creates a note with a recording.
func (c *Client) StartRecording(ctx context.Context, title string) (*Recorder, error) {
	recorder := &Recorder{Client: c, Path: "/notes/" + uuid.NewString()}
	_, err := Call[generated.Recording](ctx, c, "PUT "+recorder.Path+"/recording", generated.RecordingStart{Title: &title})
	return recorder, err
}

// AppendAudio sends pcm after the audio so far.
func (r *Recorder) AppendAudio(ctx context.Context, pcm []byte) error {
	for chunk := range slices.Chunk(pcm, audioChunkBytes) {
		recording, err := Call[generated.Recording](ctx, r.Client, fmt.Sprintf("PUT %s/recording/audio?offset=%d", r.Path, r.SentBytes), chunk)
		if err != nil {
			return err
		}
		r.SentBytes = recording.ReceivedBytes
	}
	return nil
}

// Stop ends the recording.
func (r *Recorder) Stop(ctx context.Context, generateMinutes bool) error {
	request := generated.RecordingStop{TotalBytes: r.SentBytes, GenerateMinutes: generateMinutes}
	_, err := Call[generated.Recording](ctx, r.Client, "POST "+r.Path+"/recording/stop", request)
	return err
}

// GetTranscript returns the transcript from fromMs on.
func (r *Recorder) GetTranscript(ctx context.Context, fromMs int) (generated.Transcript, error) {
	return Call[generated.Transcript](ctx, r.Client, fmt.Sprintf("GET %s/transcript?fromMs=%d", r.Path, fromMs), nil)
}
