package blob_test

import (
	"bytes"
	"io"
	"math/rand/v2"
	"testing"

	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/blob"
	"dialpost.example/server/internal/blob/blobtest"
	"dialpost.example/server/internal/testenv"
)

// fixture is a store with a table, documents, whose rows refer to blobs and cascade from users.
type fixture struct {
	*testenv.Environment
	t      *testing.T
	config blob.Config
	store  *blob.Store
	userID uuid.UUID
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	return newFixtureOnBucket(t, blobtest.StartBucket(t))
}

func newFixtureOnBucket(t *testing.T, config blob.Config) *fixture {
	environment := testenv.New(t)
	require.NoError(t, environment.DB.Exec(
		"CREATE TABLE documents (user_id uuid REFERENCES users ON DELETE CASCADE, blob_id uuid)").Error)
	require.NoError(t, environment.DB.Exec("CALL add_blob_reference('documents', 'blob_id')").Error)
	return &fixture{
		Environment: environment, t: t, config: config, userID: environment.CreateUser(t).ID,
		store: blob.NewStore(environment.DB, environment.Keyring, environment.Clock, config),
	}
}

func generateContent(sizeBytes int) []byte {
	content := make([]byte, sizeBytes)
	_, _ = rand.NewChaCha8([32]byte{}).Read(content)
	return content
}

func (f *fixture) putReferenced(content []byte) uuid.UUID {
	stored, err := f.store.PutBytes(f.t.Context(), content)
	require.NoError(f.t, err)
	f.execute("INSERT INTO documents VALUES (?, ?)", f.userID, stored.ID)
	return stored.ID
}

func (f *fixture) begin(sizeBytes int) uuid.UUID {
	begun, err := f.store.Begin(f.DB, int64(sizeBytes))
	require.NoError(f.t, err)
	return begun.ID
}

func (f *fixture) putPart(id uuid.UUID, partNumber int, content []byte) error {
	part := content[(partNumber-1)*blob.PartSizeBytes : min(partNumber*blob.PartSizeBytes, len(content))]
	return f.store.PutPart(f.t.Context(), id, partNumber, bytes.NewReader(part))
}

func (f *fixture) execute(statement string, arguments ...any) {
	require.NoError(f.t, f.DB.Exec(statement, arguments...).Error)
}

func (f *fixture) requireContent(expected []byte, id uuid.UUID) {
	actual, err := f.store.ReadAll(f.t.Context(), id)
	require.NoError(f.t, err)
	require.True(f.t, bytes.Equal(expected, actual), "content differs")
}

func (f *fixture) countObjects() int {
	objectCount, err := f.store.CountObjects(f.t.Context())
	require.NoError(f.t, err)
	return objectCount
}

func (f *fixture) collectAll() {
	blobtest.CollectAll(f.t, f.store, f.Clock)
	require.NoError(f.t, f.store.CheckConsistency(f.t.Context()))
}

func (f *fixture) getObjectKey(id uuid.UUID) *string {
	var key string
	require.NoError(f.t, f.DB.Raw("SELECT id FROM blob_objects WHERE blob_id = ?", id).Scan(&key).Error)
	return &key
}

func (f *fixture) readObject(id uuid.UUID) []byte {
	output, err := blob.NewClient(f.config).GetObject(f.t.Context(), &s3.GetObjectInput{Bucket: &f.config.Bucket, Key: f.getObjectKey(id)})
	require.NoError(f.t, err)
	object, err := io.ReadAll(output.Body)
	require.NoError(f.t, err)
	require.NoError(f.t, output.Body.Close())
	return object
}

func (f *fixture) writeObject(key *string, object []byte) {
	_, err := blob.NewClient(f.config).PutObject(f.t.Context(), &s3.PutObjectInput{Bucket: &f.config.Bucket, Key: key, Body: bytes.NewReader(object)})
	require.NoError(f.t, err)
}
