package speech

import (
	"context"
	"errors"
	"fmt"
	"io"
	"runtime"
	"slices"
	"strconv"
	"strings"
	"time"

	"dialpost.example/server/internal/subprocess"
)

const (
	ffmpegQuietArgs = "-hide_banner -loglevel error"
	ffmpegPCMArgs   = "-f s16le -ar 16000 -ac 1"
	// The allowlist leaves out playlists and other formats that make ffmpeg open further files or URLs.
	ffmpegInputArgs = "-protocol_whitelist http,tcp -format_whitelist aac,aiff,amr,asf,caf,flac,matroska,mov,mp3,ogg,wav"
	// A constant bit rate lets every player seek to the exact time without an index.
	ffmpegMP3Args = "-f mp3 -codec:a libmp3lame -b:a 32k"
)

// ErrUndecodable is wrapped by the error for a file that ffmpeg rejects, or does not finish in time.
var ErrUndecodable = errors.New("content is not decodable audio")

// Transcoder converts audio with ffmpeg.
type Transcoder struct {
	runner *subprocess.Runner
}

// NewTranscoder returns a Transcoder that uses at most half of the CPUs.
func NewTranscoder() *Transcoder {
	const timeout = 30 * time.Minute
	return &Transcoder{runner: subprocess.NewRunner(max(1, runtime.GOMAXPROCS(0)/2), timeout)}
}

// DecodeFile writes at most maxDuration of the file's audio to pcm. It serves the file over HTTP, because
// an M4A file cannot be decoded without seeking.
func (t *Transcoder) DecodeFile(ctx context.Context, open subprocess.OpenFunc, maxDuration time.Duration, pcm io.Writer) error {
	source := &subprocess.Source{Open: open}
	url, stopServing, err := source.ServeOnLoopback(ctx)
	if err != nil {
		return err
	}
	defer stopServing()
	args := slices.Concat(
		strings.Fields(ffmpegQuietArgs+" "+ffmpegInputArgs),
		[]string{"-i", url, "-t", strconv.Itoa(int(maxDuration.Seconds()))},
		strings.Fields(ffmpegPCMArgs+" pipe:1"),
	)
	err = t.runner.Run(ctx, subprocess.Command{Name: "ffmpeg", Args: args, Stdout: pcm})
	// ffmpeg can end successfully on truncated input.
	if readErr := source.GetError(); readErr != nil {
		return readErr
	}
	if subprocess.IsExitError(err) || errors.Is(err, context.DeadlineExceeded) {
		return fmt.Errorf("%w: %w", ErrUndecodable, err)
	}
	return err
}

// EncodeMP3 compresses pcm to an eighth of its size.
func (t *Transcoder) EncodeMP3(ctx context.Context, pcm io.Reader, mp3 io.Writer) error {
	args := strings.Fields(ffmpegQuietArgs + " " + ffmpegPCMArgs + " -i pipe:0 " + ffmpegMP3Args + " pipe:1")
	return t.runner.Run(ctx, subprocess.Command{Name: "ffmpeg", Args: args, Stdin: pcm, Stdout: mp3})
}
