//go:build integration

package ocr_test

import (
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/ocr"
)

// createImage runs a vips operation whose first argument is the output file, and returns that file.
func createImage(t *testing.T, operation, fileName string, arguments ...string) []byte {
	path := filepath.Join(t.TempDir(), fileName)
	output, err := exec.CommandContext(t.Context(), "vips", append([]string{operation, path}, arguments...)...).CombinedOutput()
	require.NoError(t, err, "vips (libvips-tools): %s", output)
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return content
}

func TestExtractTextReadsAPhoto(t *testing.T) {
	// The photo is stored sideways with an EXIF orientation, and is skewed and half in shadow.
	content, err := os.ReadFile("testdata/notice.jpg")
	require.NoError(t, err)

	actual, err := ocr.NewScanner().ExtractText(t.Context(), content)

	require.NoError(t, err)
	require.Equal(t, "The library closes at six on Friday\n图书馆星期五下午六点关门", actual)
}

func TestExtractTextReadsHEIC(t *testing.T) {
	path := filepath.Join(t.TempDir(), "notice.heic")
	require.NoError(t, exec.CommandContext(t.Context(), "vips", "autorot", "testdata/notice.jpg", path).Run())
	content, err := os.ReadFile(path)
	require.NoError(t, err)

	actual, err := ocr.NewScanner().ExtractText(t.Context(), content)

	require.NoError(t, err)
	require.Contains(t, actual, "The library closes at six on Friday")
}

func TestExtractTextIsUnavailableWhenTesseractFails(t *testing.T) {
	content, programDirectory := createImage(t, "black", "blank.png", "80", "60"), t.TempDir()
	// Tesseract exits like this when a language's package is not installed.
	require.NoError(t, os.WriteFile(filepath.Join(programDirectory, "tesseract"), []byte("#!/bin/sh\nexit 1\n"), 0o700))
	t.Setenv("PATH", programDirectory+":"+os.Getenv("PATH"))

	_, actual := ocr.NewScanner().ExtractText(t.Context(), content)

	require.ErrorIs(t, actual, ocr.ErrUnavailable)
}

func TestExtractTextRefusals(t *testing.T) {
	for name, test := range map[string]struct {
		content  []byte
		expected error
	}{
		"blank page":      {createImage(t, "black", "blank.png", "800", "600"), ocr.ErrNoTextFound},
		"one pixel":       {createImage(t, "black", "pixel.png", "1", "1"), ocr.ErrNoTextFound},
		"noise":           {createImage(t, "gaussnoise", "noise.jpg", "400", "300"), ocr.ErrNoTextFound},
		"huge dimensions": {createImage(t, "black", "huge.png", "12000", "12000"), ocr.ErrImageTooLarge},
		"huge file":       {make([]byte, ocr.MaxImageBytes+1), ocr.ErrImageTooLarge},
		"text file":       {[]byte("not an image"), ocr.ErrUnsupportedImage},
		"empty file":      {nil, ocr.ErrUnsupportedImage},
	} {
		t.Run(name, func(t *testing.T) {
			_, actual := ocr.NewScanner().ExtractText(t.Context(), test.content)

			require.ErrorIs(t, actual, test.expected)
		})
	}
}
