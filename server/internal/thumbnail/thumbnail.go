// Package thumbnail renders upright JPEG previews of photos with libvips, and of videos with FFmpeg.
// Neither program gets a file, so no decrypted content reaches the disk.
package thumbnail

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

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/subprocess"
	"dialpost.example/server/internal/vips"
)

// The sizes of the square that a thumbnail fits.
const (
	SmallSizePixels = 480
	LargeSizePixels = 2048
)

const (
	renderTimeout = 30 * time.Second
	maxImageBytes = 128 << 20
	// maxImagePixels admits the photos of a 200-megapixel phone camera.
	maxImagePixels = 210_000_000
	// videoFormats leaves out playlists, which would make FFmpeg open the URLs inside them.
	videoFormats   = "mov,matroska,avi,mpegts,mpeg,flv,asf,ogg"
	maxVideoPixels = 8192 * 8192
)

// ErrUndecodable reports content that will never give a thumbnail.
var ErrUndecodable = errors.New("content is not a decodable image or video")

var (
	errNotInstalled = apperror.New(apperror.Unavailable, "thumbnailsUnavailable", "vips or ffmpeg is not installed")

	imageTypes = []string{"image/jpeg", "image/png", "image/gif", "image/webp", "image/heic", "image/heif", "image/avif", "image/tiff"}
)

// IsSupported reports whether Render accepts the media type.
func IsSupported(mimeType string) bool {
	return slices.Contains(imageTypes, mimeType) || isVideo(mimeType)
}

func isVideo(mimeType string) bool {
	return strings.HasPrefix(mimeType, "video/")
}

// Renderer runs at most one program per CPU.
type Renderer struct {
	runner *subprocess.Runner
}

// NewRenderer returns a Renderer.
func NewRenderer() *Renderer {
	return &Renderer{runner: subprocess.NewRunner(runtime.GOMAXPROCS(0), renderTimeout)}
}

// Render returns a JPEG without metadata that fits sizePixels and is no larger than the original.
func (r *Renderer) Render(ctx context.Context, mimeType string, open subprocess.OpenFunc, sizePixels int) ([]byte, error) {
	source := &subprocess.Source{Open: open}
	render := r.renderImage
	if isVideo(mimeType) {
		render = r.renderVideo
	}
	jpeg, err := render(ctx, source, sizePixels)
	switch {
	case errors.Is(err, subprocess.ErrNotInstalled):
		return nil, errNotInstalled
	case err == nil && len(jpeg) > 0:
		return jpeg, nil
	case source.GetError() != nil:
		// The program saw truncated input, which says nothing about the content.
		return nil, source.GetError()
	case err == nil || subprocess.IsExitError(err) || errors.Is(err, vips.ErrUndecodable):
		return nil, ErrUndecodable
	}
	return nil, err
}

func (r *Renderer) renderImage(ctx context.Context, source *subprocess.Source, sizePixels int) ([]byte, error) {
	content, err := source.OpenReader(ctx)
	if err != nil {
		return nil, err
	}
	defer content.Close()
	width, height, err := vips.ReadDimensions(ctx, r.runner, io.LimitReader(content, maxImageBytes))
	if err != nil {
		return nil, err
	}
	if width*height > maxImagePixels {
		return nil, ErrUndecodable
	}
	if _, err := content.Seek(0, io.SeekStart); err != nil {
		return nil, err
	}
	return vips.Resize(ctx, r.runner, io.LimitReader(content, maxImageBytes),
		".jpg[Q=80,strip,background=255]", sizePixels, "--size=down", "--export-profile=srgb")
}

// renderVideo serves the content over HTTP, because FFmpeg must seek to a video's index.
func (r *Renderer) renderVideo(ctx context.Context, source *subprocess.Source, sizePixels int) ([]byte, error) {
	url, stopServing, err := source.ServeOnLoopback(ctx)
	if err != nil {
		return nil, err
	}
	defer stopServing()
	scale := fmt.Sprintf("scale='min(iw,%[1]d)':'min(ih,%[1]d)':force_original_aspect_ratio=decrease", sizePixels)
	return r.runner.CaptureOutput(ctx, subprocess.Command{Name: "ffmpeg", Args: []string{
		"-nostdin", "-loglevel", "error", "-threads", "1", "-max_pixels", strconv.Itoa(maxVideoPixels),
		"-protocol_whitelist", "http,tcp", "-format_whitelist", videoFormats, "-i", url,
		"-vf", scale + ",thumbnail=12", "-frames:v", "1", "-map_metadata", "-1", "-q:v", "4", "-f", "mjpeg", "pipe:1",
	}})
}
