// Package vips decodes untrusted images with the libvips programs.
package vips

import (
	"context"
	"errors"
	"io"
	"regexp"
	"strconv"

	"dialpost.example/server/internal/subprocess"
)

// ErrUndecodable reports content that libvips rejects.
var ErrUndecodable = errors.New("content is not a decodable image")

var dimensionsPattern = regexp.MustCompile(`(\d+)x(\d+) `)

// ReadDimensions returns the size in pixels that an image declares. It decodes no pixel, so call it
// first to refuse a small file that declares a huge image.
func ReadDimensions(ctx context.Context, runner *subprocess.Runner, content io.Reader) (width, height float64, err error) {
	header, err := runProgram(ctx, runner, content, "vipsheader", "stdin")
	if err != nil {
		return 0, 0, err
	}
	dimensions := dimensionsPattern.FindSubmatch(header)
	if dimensions == nil {
		return 0, 0, ErrUndecodable
	}
	width, _ = strconv.ParseFloat(string(dimensions[1]), 64) // The pattern admits only digits.
	height, _ = strconv.ParseFloat(string(dimensions[2]), 64)
	return width, height, nil
}

// Resize returns the image upright, by its EXIF orientation, and scaled to fit a square of sizePixels.
// format is a libvips suffix such as ".jpg[Q=80]", and options are those of "vips thumbnail_source".
func Resize(ctx context.Context, runner *subprocess.Runner, content io.Reader, format string, sizePixels int, options ...string) ([]byte, error) {
	arguments := append([]string{"thumbnail_source", "[descriptor=0]", format, strconv.Itoa(sizePixels)}, options...)
	return runProgram(ctx, runner, content, "vips", arguments...)
}

func runProgram(ctx context.Context, runner *subprocess.Runner, content io.Reader, name string, arguments ...string) ([]byte, error) {
	output, err := runner.CaptureOutput(ctx, subprocess.Command{
		Name: name, Args: arguments, Env: []string{"VIPS_BLOCK_UNTRUSTED=1", "VIPS_CONCURRENCY=1"}, Stdin: content,
	})
	if subprocess.IsExitError(err) {
		return nil, ErrUndecodable
	}
	return output, err
}
