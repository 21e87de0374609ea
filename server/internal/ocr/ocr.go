// Package ocr reads Chinese and English text from photos, with libvips and Tesseract.
package ocr

import (
	"bytes"
	"context"
	"errors"
	"image"
	"image/png"
	"log/slog"
	"runtime"
	"time"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/subprocess"
	"dialpost.example/server/internal/vips"
)

const (
	// MaxImageBytes is the size of the largest image that ExtractText accepts.
	MaxImageBytes = 25 << 20
	maxPixelCount = 110_000_000
	// An image is scaled down to about this many pixels, whatever its shape, so a long screenshot stays legible.
	workingPixelCount = 4_000_000
	programTimeout    = time.Minute
)

// The refusals of ExtractText.
var (
	ErrImageTooLarge    = apperror.New(apperror.TooLarge, "imageTooLarge", "image exceeds 25 MiB or 110 megapixels")
	ErrUnsupportedImage = apperror.New(apperror.Unprocessable, "unsupportedImage", "file is not a decodable image")
	ErrNoTextFound      = apperror.New(apperror.Unprocessable, "noTextFound", "image contains no legible text")
	ErrUnavailable      = apperror.New(apperror.Unavailable, "scanUnavailable", "libvips or Tesseract is missing, failed or timed out")
)

// Scanner extracts text from images, a bounded number at a time.
type Scanner struct {
	runner    *subprocess.Runner
	semaphore chan struct{}
}

// NewScanner returns a Scanner that uses at most half of the CPUs.
func NewScanner() *Scanner {
	concurrency := max(1, runtime.GOMAXPROCS(0)/2)
	return &Scanner{subprocess.NewRunner(concurrency, programTimeout), make(chan struct{}, concurrency)}
}

// ExtractText returns the lines of text in an image file, or one of this package's refusals.
func (s *Scanner) ExtractText(ctx context.Context, content []byte) (string, error) {
	if len(content) > MaxImageBytes {
		return "", ErrImageTooLarge
	}
	// The semaphore also covers the preparation in this process, which holds several copies of the image.
	select {
	case s.semaphore <- struct{}{}:
		defer func() { <-s.semaphore }()
	case <-ctx.Done():
		return "", ctx.Err()
	}

	text, err := s.scanImage(ctx, content)
	if errors.Is(err, subprocess.ErrNotInstalled) || subprocess.IsExitError(err) || errors.Is(err, context.DeadlineExceeded) {
		slog.WarnContext(ctx, "scan image", "error", err)
		return "", ErrUnavailable
	}
	return text, err
}

func (s *Scanner) scanImage(ctx context.Context, content []byte) (string, error) {
	photo, err := s.decodeImage(ctx, content)
	if errors.Is(err, vips.ErrUndecodable) {
		return "", ErrUnsupportedImage
	} else if err != nil {
		return "", err
	}

	text, err := s.readText(ctx, preparePage(photo))
	if err == nil && text == "" {
		return "", ErrNoTextFound
	}
	return text, err
}

// decodeImage returns the image upright (by its EXIF orientation) and at the working size. It reads the
// dimensions first, so a small file that declares a huge image is refused before any pixel is decoded.
func (s *Scanner) decodeImage(ctx context.Context, content []byte) (image.Image, error) {
	width, height, err := vips.ReadDimensions(ctx, s.runner, bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	if width*height > maxPixelCount {
		return nil, ErrImageTooLarge
	}

	encoded, err := vips.Resize(ctx, s.runner, bytes.NewReader(content), ".png[compression=1,strip]", computeWorkingLongSide(width, height))
	if err != nil {
		return nil, err
	}
	return png.Decode(bytes.NewReader(encoded))
}
