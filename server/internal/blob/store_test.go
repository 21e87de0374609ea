package blob_test

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/blob"
)

func TestPutRoundTripsContentAtPartBoundaries(t *testing.T) {
	f := newFixture(t)
	for _, sizeBytes := range []int{0, 1, blob.PartSizeBytes, blob.PartSizeBytes + 1} {
		content := generateContent(sizeBytes)

		stored, err := f.store.Put(t.Context(), bytes.NewReader(content))

		require.NoError(t, err)
		assert.Equal(t, sha256.Sum256(content), [32]byte(stored.SHA256))
		f.requireContent(content, stored.ID)
	}
}

func TestPutAllReturnsBlobsInInputOrder(t *testing.T) {
	f := newFixture(t)
	contents := [][]byte{{}, generateContent(blob.PartSizeBytes + 1)}
	for index := range 50 {
		contents = append(contents, fmt.Appendf(nil, "mail %d", index))
	}

	blobs, err := f.store.PutAll(t.Context(), contents)

	require.NoError(t, err)
	for index, content := range contents {
		f.requireContent(content, blobs[index].ID)
	}
}

func TestPutAllAcceptsAnEmptyBatch(t *testing.T) {
	f := newFixture(t)

	blobs, err := f.store.PutAll(t.Context(), nil)

	require.NoError(t, err)
	assert.Empty(t, blobs)
}

func TestObjectIsEncryptedInTheAgeFormat(t *testing.T) {
	f := newFixture(t)

	object := string(f.readObject(f.putReferenced([]byte("confidential text"))))

	assert.True(t, strings.HasPrefix(object, "age-encryption.org/v1\n-> dialpost-keyring\n"))
	assert.NotContains(t, object, "confidential")
}

func TestBlobOpensAfterKeyRotation(t *testing.T) {
	f := newFixture(t)
	id := f.putReferenced([]byte("written under key 1"))

	f.setKeys(rotatedKeys)

	f.requireContent([]byte("written under key 1"), id)
}

func TestReadFailsForAnAlteredObject(t *testing.T) {
	f := newFixture(t)
	id := f.putReferenced([]byte("original"))
	object := f.readObject(id)
	object[len(object)-20] ^= 1
	f.writeObject(f.getObjectKey(id), object)

	_, err := f.store.ReadAll(t.Context(), id)

	assert.ErrorContains(t, err, "authenticate")
}

func TestReadFailsForAnObjectCopiedFromAnotherBlob(t *testing.T) {
	f := newFixture(t)
	firstID, secondID := f.putReferenced([]byte("first")), f.putReferenced([]byte("other"))
	f.writeObject(f.getObjectKey(firstID), f.readObject(secondID))

	_, err := f.store.ReadAll(t.Context(), firstID)

	assert.ErrorContains(t, err, "not wrapped for object")
}

func TestReaderReturnsTheBytesAtEachSeekOffset(t *testing.T) {
	f := newFixture(t)
	content := generateContent(3*blob.PartSizeBytes + 100)
	reader, err := f.store.Open(t.Context(), f.putReferenced(content))
	require.NoError(t, err)

	const lengthBytes = 2 << 20
	for _, offset := range []int{0, 2*blob.PartSizeBytes - 1, 7, len(content) - lengthBytes} {
		_, err := reader.Seek(int64(offset), io.SeekStart)
		require.NoError(t, err)
		actual, err := io.ReadAll(io.LimitReader(reader, lengthBytes))
		require.NoError(t, err)
		assert.True(t, bytes.Equal(content[offset:offset+lengthBytes], actual), "content differs at offset %d", offset)
	}
	require.NoError(t, reader.Close())
}

func TestReaderStreamsWhenThePoolHasNoBuffer(t *testing.T) {
	f := newFixture(t)
	content := generateContent(2*blob.PartSizeBytes + 1)
	f.config.BufferCount = 0
	f.store = blob.NewStore(f.DB, f.Keyring, f.Clock, f.config)

	f.requireContent(content, f.putReferenced(content))
}
