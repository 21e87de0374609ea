package blob_test

import (
	"io"
	"strings"
	"testing"

	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dialpost.example/server/internal/blob"
	"dialpost.example/server/internal/encryption"
	"dialpost.example/server/internal/testenv"
)

const (
	newKey      = "2:AQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQE="
	rotatedKeys = testenv.EncryptionKeys + "," + newKey
)

func (f *fixture) setKeys(text string) {
	var keyring encryption.Keyring
	require.NoError(f.t, keyring.UnmarshalText([]byte(text)))
	f.store = blob.NewStore(f.DB, &keyring, f.Clock, f.config)
}

func (f *fixture) deleteObject(blobID uuid.UUID) {
	input := &s3.DeleteObjectInput{Bucket: &f.config.Bucket, Key: f.getObjectKey(blobID)}
	_, err := blob.NewClient(f.config).DeleteObject(f.t.Context(), input)
	require.NoError(f.t, err)
}

func TestOnlyObjectsUnderAnOldKeyAreOutdated(t *testing.T) {
	f := newFixture(t)
	f.putReferenced([]byte("old"))
	f.setKeys(rotatedKeys)
	f.putReferenced([]byte("new"))

	actual, err := f.store.CountOutdatedObjects(t.Context())

	require.NoError(t, err)
	assert.Equal(t, []encryption.OutdatedCount{{Location: "objects", KeyVersion: 1, ValueCount: 1}}, actual)
}

func TestReencryptedBlobOpensWithoutTheOldKey(t *testing.T) {
	f := newFixture(t)
	content := generateContent(blob.PartSizeBytes + 5)
	id := f.putReferenced(content)
	f.setKeys(rotatedKeys)

	require.NoError(t, f.store.ReencryptObjects(t.Context()))

	f.setKeys(newKey)
	f.requireContent(content, id)
}

func TestOpenReaderSurvivesReencryption(t *testing.T) {
	f := newFixture(t)
	id := f.putReferenced([]byte("old"))
	f.setKeys(rotatedKeys)
	reader, err := f.store.Open(t.Context(), id)
	require.NoError(t, err)
	defer reader.Close()

	require.NoError(t, f.store.ReencryptObjects(t.Context()))

	actual, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.Equal(t, "old", string(actual))
}

func TestReplacedObjectIsCollected(t *testing.T) {
	f := newFixture(t)
	f.putReferenced([]byte("old"))
	f.setKeys(rotatedKeys)
	require.NoError(t, f.store.ReencryptObjects(t.Context()))

	f.collectAll()

	assert.Equal(t, 1, f.countObjects())
}

func TestReencryptionSkipsTheRowOfAFailedWrite(t *testing.T) {
	f := newFixture(t)
	f.deleteObject(f.putReferenced([]byte("old")))
	f.setKeys(rotatedKeys)

	assert.NoError(t, f.store.ReencryptObjects(t.Context()))
}

func TestKeyCheckFailsWhenAnObjectInUseIsMissing(t *testing.T) {
	f := newFixture(t)
	id := f.putReferenced([]byte("old"))
	f.collectAll()
	f.deleteObject(id)

	_, err := f.store.CountOutdatedObjects(t.Context())

	assert.ErrorContains(t, err, "is in use, but missing")
}

func TestReencryptionKeepsAnObjectWhoseCopyWasCollected(t *testing.T) {
	f := newFixture(t)
	id := f.putReferenced([]byte("old"))
	f.setKeys(rotatedKeys)
	require.NoError(t, f.DB.Callback().Raw().After("gorm:raw").Register("collect_copy", func(db *gorm.DB) {
		if strings.Contains(db.Statement.SQL.String(), "INSERT INTO blob_objects") {
			f.Clock.Advance(blob.GracePeriod)
			assert.NoError(t, f.store.Collect(t.Context()))
		}
	}))

	err := f.store.ReencryptObjects(t.Context())

	assert.ErrorContains(t, err, "expired")
	f.requireContent([]byte("old"), id)
}
