//go:build integration

package blob_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"dialpost.example/server/dev/localservice"
	"dialpost.example/server/internal/blob"
)

func TestBlobsOnSeaweedFS(t *testing.T) {
	seaweedFS, err := localservice.StartSeaweedFS(t.Context(), t.TempDir())
	require.NoError(t, err)
	t.Cleanup(seaweedFS.Kill)
	f := newFixtureOnBucket(t, seaweedFS.Config)
	content := generateContent(4*blob.PartSizeBytes + 5)

	t.Run("whole content round-trips", func(*testing.T) {
		f.requireContent(content, f.putReferenced(content))
	})
	t.Run("concurrent streamed parts round-trip", func(t *testing.T) {
		id := f.begin(len(content))
		var group errgroup.Group
		for index := range 5 {
			group.Go(func() error { return f.putPart(id, index+1, content) })
		}
		require.NoError(t, group.Wait())
		f.requireFinished(content, id)
	})
	t.Run("a short part is refused", func(t *testing.T) {
		assert.ErrorIs(t, f.putPart(f.begin(blob.PartSizeBytes), 1, content[:1<<20]), blob.ErrPartSizeMismatch)
	})
	t.Run("collection empties the bucket", func(t *testing.T) {
		f.execute("DELETE FROM users")
		f.collectAll()
		assert.Equal(t, 0, f.countObjects())
	})
}
