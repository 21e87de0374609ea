package blob_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/blob"
)

func TestCollectDeletesABlobThatWasNeverReferenced(t *testing.T) {
	f := newFixture(t)
	_, err := f.store.PutBytes(t.Context(), []byte("orphan"))
	require.NoError(t, err)

	f.collectAll()

	assert.Equal(t, 0, f.countObjects())
}

func TestCollectKeepsANewBlobDuringTheGracePeriod(t *testing.T) {
	f := newFixture(t)
	stored, err := f.store.PutBytes(t.Context(), []byte("new"))
	require.NoError(t, err)
	f.Clock.Advance(blob.GracePeriod - time.Second)

	require.NoError(t, f.store.Collect(t.Context()))

	f.requireContent([]byte("new"), stored.ID)
}

func TestCollectKeepsABlobWithOneRemainingReference(t *testing.T) {
	f := newFixture(t)
	id := f.putReferenced([]byte("shared"))
	f.execute("INSERT INTO documents VALUES (NULL, ?)", id)
	f.execute("DELETE FROM users")

	f.collectAll()

	f.requireContent([]byte("shared"), id)
}

func TestCollectDeletesABlobAfterACascadingDelete(t *testing.T) {
	f := newFixture(t)
	f.putReferenced([]byte("content"))
	f.collectAll()
	f.execute("DELETE FROM users")

	f.collectAll()

	assert.Equal(t, 0, f.countObjects())
}

func TestCollectDeletesABlobWhoseReferenceWasOverwritten(t *testing.T) {
	f := newFixture(t)
	f.putReferenced([]byte("content"))
	f.collectAll()
	f.execute("UPDATE documents SET blob_id = NULL")

	f.collectAll()

	assert.Equal(t, 0, f.countObjects())
}

func TestDiscardDeletesObjectsAtOnce(t *testing.T) {
	f := newFixture(t)
	id := f.begin(5)
	require.NoError(t, f.putPart(id, 1, []byte("parts")))

	require.NoError(t, f.store.Discard(t.Context(), id))

	assert.Equal(t, 0, f.countObjects())
}

func TestDiscardKeepsAReferencedBlob(t *testing.T) {
	f := newFixture(t)
	id := f.putReferenced([]byte("content"))

	require.NoError(t, f.store.Discard(t.Context(), id))

	f.requireContent([]byte("content"), id)
}

func TestCheckConsistencyReportsAnObjectWithoutARow(t *testing.T) {
	f := newFixture(t)
	f.writeObject(new("unrecorded"), []byte("content"))

	assert.EqualError(t, f.store.CheckConsistency(t.Context()), "object unrecorded has no row")
}

func TestCheckConsistencyReportsAMissingObject(t *testing.T) {
	f := newFixture(t)
	f.putReferenced([]byte("content"))
	f.execute("UPDATE blob_objects SET id = gen_random_uuid()")

	assert.ErrorContains(t, f.store.CheckConsistency(t.Context()), "is not in the bucket")
}

func TestCheckConsistencyReportsAnUndeclaredReference(t *testing.T) {
	f := newFixture(t)
	f.execute("CREATE TABLE pictures (blob_id uuid REFERENCES blobs)")

	assert.EqualError(t, f.store.CheckConsistency(t.Context()), "pictures.blob_id was not declared with add_blob_reference")
}
