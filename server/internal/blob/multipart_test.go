package blob_test

import (
	"bytes"
	"crypto/sha256"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"dialpost.example/server/internal/blob"
)

func (f *fixture) requireFinished(expected []byte, id uuid.UUID) {
	finished, err := f.store.Finish(f.t.Context(), id)
	require.NoError(f.t, err)
	require.Equal(f.t, sha256.Sum256(expected), [32]byte(finished.SHA256))
	f.requireContent(expected, id)
}

func TestPutPartAcceptsSizesAtCipherChunkBoundaries(t *testing.T) {
	f := newFixture(t)
	for _, sizeBytes := range []int{1, 65535, 65536, 65537, 131072} {
		content := generateContent(sizeBytes)
		id := f.begin(sizeBytes)

		require.NoError(t, f.putPart(id, 1, content))

		f.requireFinished(content, id)
	}
}

func TestPartsInReverseOrderGiveTheContentHash(t *testing.T) {
	f := newFixture(t)
	content := generateContent(2*blob.PartSizeBytes + 5)
	id := f.begin(len(content))

	for _, partNumber := range []int{3, 2, 1} {
		require.NoError(t, f.putPart(id, partNumber, content))
	}

	f.requireFinished(content, id)
}

func TestConcurrentRepeatsOfEveryPartGiveTheContentHash(t *testing.T) {
	f := newFixture(t)
	content := generateContent(2*blob.PartSizeBytes + 5)
	id := f.begin(len(content))

	var group errgroup.Group
	for _, partNumber := range []int{1, 2, 3, 1, 2, 3} {
		group.Go(func() error { return f.putPart(id, partNumber, content) })
	}

	require.NoError(t, group.Wait())
	f.requireFinished(content, id)
}

func TestStoredPartIsNeverReplaced(t *testing.T) {
	f := newFixture(t)
	id := f.begin(5)
	require.NoError(t, f.putPart(id, 1, []byte("first")))

	require.NoError(t, f.putPart(id, 1, []byte("other")))

	f.requireFinished([]byte("first"), id)
}

func TestPutPartRefusesABodyOfAnotherSize(t *testing.T) {
	f := newFixture(t)
	id := f.begin(5)

	for _, body := range []string{"", "four", "six..."} {
		assert.ErrorIs(t, f.store.PutPart(t.Context(), id, 1, strings.NewReader(body)), blob.ErrPartSizeMismatch)
	}

	partNumbers, err := f.store.ListStoredParts(t.Context(), id)
	require.NoError(t, err)
	assert.Empty(t, partNumbers)
}

func TestPutPartRefusesANumberPastTheLastPart(t *testing.T) {
	f := newFixture(t)

	err := f.store.PutPart(t.Context(), f.begin(5), 2, bytes.NewReader(nil))

	assert.ErrorIs(t, err, blob.ErrInvalidPartNumber)
}

func TestFinishRefusesABlobWithAMissingPart(t *testing.T) {
	f := newFixture(t)
	content := generateContent(blob.PartSizeBytes + 5)
	id := f.begin(len(content))
	require.NoError(t, f.putPart(id, 2, content))

	_, err := f.store.Finish(t.Context(), id)

	assert.ErrorIs(t, err, blob.ErrPartsMissing)
}
