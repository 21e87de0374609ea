// Package blobtest provides blob stores for tests.
package blobtest

import (
	"net/http/httptest"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dialpost.example/server/internal/blob"
	"dialpost.example/server/internal/encryption"
)

// StartBucket serves an empty in-memory bucket over the S3 protocol until the test ends.
func StartBucket(t testing.TB) blob.Config {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("test"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return blob.Config{
		Endpoint: server.URL, Region: "us-east-1", Bucket: "test",
		AccessKeyID: "test", SecretAccessKey: "test", BufferCount: 8,
	}
}

// NewStore returns a Store on a new in-memory bucket.
func NewStore(t testing.TB, db *gorm.DB, keyring *encryption.Keyring, clock clockwork.Clock) *blob.Store {
	t.Helper()
	return blob.NewStore(db, keyring, clock, StartBucket(t))
}

// CollectAll runs the collector through both grace periods, so that only referenced content remains.
func CollectAll(t testing.TB, store *blob.Store, clock *clockwork.FakeClock) {
	t.Helper()
	for range 2 {
		clock.Advance(blob.GracePeriod)
		require.NoError(t, store.Collect(t.Context()))
	}
}
