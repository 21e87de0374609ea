//go:build integration

package thumbnail_test

import (
	"bytes"
	"context"
	"errors"
	"image"
	"image/jpeg"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/thumbnail"
)

// generateFile runs commands in a new directory, and returns the path of the last one's last argument.
func generateFile(t *testing.T, commands ...string) string {
	directory := t.TempDir()
	var arguments []string
	for _, command := range commands {
		arguments = strings.Fields(command)
		process := exec.CommandContext(t.Context(), arguments[0], arguments[1:]...)
		process.Dir = directory
		output, err := process.CombinedOutput()
		require.NoError(t, err, "%s must be installed: %s", arguments[0], output)
	}
	return filepath.Join(directory, arguments[len(arguments)-1])
}

func writeFile(t *testing.T, content []byte) string {
	path := filepath.Join(t.TempDir(), "content")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

func renderFile(t *testing.T, mimeType, path string) ([]byte, error) {
	open := func(context.Context) (io.ReadSeekCloser, error) { return os.Open(path) }
	return thumbnail.NewRenderer().Render(t.Context(), mimeType, open, thumbnail.SmallSizePixels)
}

func getThumbnailSize(t *testing.T, mimeType, path string) image.Point {
	content, err := renderFile(t, mimeType, path)
	require.NoError(t, err)
	config, err := jpeg.DecodeConfig(bytes.NewReader(content))
	require.NoError(t, err)
	return image.Pt(config.Width, config.Height)
}

func TestPhotoIsTurnedByItsEXIFOrientation(t *testing.T) {
	var landscape bytes.Buffer
	require.NoError(t, jpeg.Encode(&landscape, image.NewGray(image.Rect(0, 0, 960, 480)), nil))
	// An APP1 segment whose only tag is orientation 6, a quarter turn clockwise.
	exif := "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"
	path := writeFile(t, slices.Insert(landscape.Bytes(), 2, []byte(exif)...))

	assert.Equal(t, image.Pt(240, 480), getThumbnailSize(t, "image/jpeg", path))
}

func TestHEICPhotoIsDecoded(t *testing.T) {
	path := generateFile(t, "vips black --bands=3 black.v 960 480", "vips copy black.v photo.heic")

	assert.Equal(t, image.Pt(480, 240), getThumbnailSize(t, "image/heic", path))
}

func TestSmallImageIsNotEnlarged(t *testing.T) {
	path := generateFile(t, "vips black --bands=4 black.v 32 16", "vips copy black.v icon.png")

	assert.Equal(t, image.Pt(32, 16), getThumbnailSize(t, "image/png", path))
}

func TestVideoFrameIsUprightAndFoundThroughATrailingIndex(t *testing.T) {
	path := generateFile(t,
		"ffmpeg -f lavfi -i testsrc=size=960x480:duration=2 -c:v mpeg4 -q:v 1 landscape.mp4",
		"ffmpeg "+getRotationArguments(t, "landscape.mp4")+" portrait.mp4")

	assert.Equal(t, image.Pt(240, 480), getThumbnailSize(t, "video/mp4", path))
}

// getRotationArguments returns the arguments that mark input as rotated. FFmpeg 6 changed them.
func getRotationArguments(t *testing.T, input string) string {
	help, err := exec.CommandContext(t.Context(), "ffmpeg", "-h", "long").Output()
	require.NoError(t, err, "ffmpeg must be installed")
	if bytes.Contains(help, []byte("-display_rotation")) {
		return "-display_rotation 90 -i " + input + " -c copy"
	}
	return "-i " + input + " -c copy -metadata:s:v rotate=90"
}

func TestImageThatDeclaresHugeDimensionsIsUndecodable(t *testing.T) {
	var photo bytes.Buffer
	require.NoError(t, jpeg.Encode(&photo, image.NewGray(image.Rect(0, 0, 8, 8)), nil))
	// The frame header's height and width change from 8 to 60,000.
	huge := bytes.Replace(photo.Bytes(), []byte("\xff\xc0\x00\x0b\x08\x00\x08\x00\x08"), []byte("\xff\xc0\x00\x0b\x08\xea\x60\xea\x60"), 1)

	_, err := renderFile(t, "image/jpeg", writeFile(t, huge))

	assert.ErrorIs(t, err, thumbnail.ErrUndecodable)
}

func TestOtherContentIsUndecodable(t *testing.T) {
	path := writeFile(t, []byte(`<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>`))

	for _, mimeType := range []string{"image/jpeg", "video/mp4"} {
		_, err := renderFile(t, mimeType, path)
		assert.ErrorIs(t, err, thumbnail.ErrUndecodable, mimeType)
	}
}

func TestStorageFailureIsNotReportedAsUndecodable(t *testing.T) {
	expected := errors.New("bucket is unreachable")
	open := func(context.Context) (io.ReadSeekCloser, error) { return nil, expected }

	_, err := thumbnail.NewRenderer().Render(t.Context(), "video/mp4", open, thumbnail.SmallSizePixels)

	assert.ErrorIs(t, err, expected)
}
