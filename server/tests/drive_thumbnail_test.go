//go:build integration

package tests

import (
	"bytes"
	"image"
	"image/jpeg"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestThumbnailIsRenderedOnceAndStored(t *testing.T) {
	user := startDrive(t)
	var photo bytes.Buffer
	require.NoError(t, jpeg.Encode(&photo, image.NewGray(image.Rect(0, 0, 960, 480)), nil))
	route := formatFileRoute("GET", user.upload("photo.jpg", photo.String()).ID, "/thumbnail")

	user.send(route, nil)
	actual, err := jpeg.DecodeConfig(strings.NewReader(user.send(route, nil)))

	require.NoError(t, err)
	assert.Equal(t, 480, actual.Width)
	assert.Equal(t, 2, user.countObjects())
}

func TestUndecodablePhotoStopsOfferingAThumbnail(t *testing.T) {
	user := startDrive(t)
	route := formatFileRoute("GET", user.upload("photo.jpg", "not an image").ID, "/thumbnail")

	assert.Equal(t, "404 thumbnailUnavailable", user.getRefusal(route, nil))
	assert.False(t, user.listFiles("/files")[0].HasThumbnail)
}
