package quota_test

import (
	"math"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dialpost.example/server/internal/quota"
	"dialpost.example/server/internal/testenv"
)

const quotaBytes = 1 << 30

func createUser(t *testing.T) (*gorm.DB, uuid.UUID) {
	t.Parallel()
	environment := testenv.New(t)
	return environment.DB, environment.CreateUser(t).ID
}

func TestReserveRefusesOneBytePastTheQuota(t *testing.T) {
	db, userID := createUser(t)
	require.NoError(t, quota.Reserve(db, userID, quota.Drive, quotaBytes))

	assert.ErrorIs(t, quota.Reserve(db, userID, quota.Vault, 1), quota.ErrStorageFull)
}

func TestReserveRefusesTheLargestSizeWithoutOverflow(t *testing.T) {
	db, userID := createUser(t)
	require.NoError(t, quota.Reserve(db, userID, quota.Drive, 1))

	assert.ErrorIs(t, quota.Reserve(db, userID, quota.Drive, math.MaxInt64), quota.ErrStorageFull)
}

func TestMailMayExceedTheQuotaByExactlyOneGibibyte(t *testing.T) {
	db, userID := createUser(t)
	require.NoError(t, quota.Reserve(db, userID, quota.Drive, quotaBytes))

	require.NoError(t, quota.Reserve(db, userID, quota.Mail, 1<<30))
	assert.ErrorIs(t, quota.Reserve(db, userID, quota.Mail, 1), quota.ErrStorageFull)
}

func TestConcurrentReservationsStayWithinTheQuota(t *testing.T) {
	db, userID := createUser(t)

	var group sync.WaitGroup
	for range 20 {
		group.Go(func() { _ = quota.Reserve(db, userID, quota.Drive, quotaBytes/4) })
	}
	group.Wait()

	usage, err := quota.GetUsage(db, userID)
	require.NoError(t, err)
	assert.Equal(t, int64(quotaBytes), usage.UsedBytes)
}

func TestUsageIsReportedByKind(t *testing.T) {
	db, userID := createUser(t)
	require.NoError(t, quota.Reserve(db, userID, quota.Drive, 100))
	require.NoError(t, quota.Reserve(db, userID, quota.Mail, 30))
	require.NoError(t, quota.Release(db, userID, quota.Drive, 40))

	actual, err := quota.GetUsage(db, userID)

	require.NoError(t, err)
	expected := quota.Usage{QuotaBytes: quotaBytes, UsedBytes: 90, BytesByKind: map[quota.Kind]int64{quota.Drive: 60, quota.Mail: 30}}
	assert.Equal(t, expected, actual)
}

func TestCheckConsistencyReportsATotalThatDiffersFromTheKinds(t *testing.T) {
	db, userID := createUser(t)
	require.NoError(t, db.Exec("UPDATE users SET storage_used_bytes = 1").Error)

	assert.ErrorContains(t, quota.CheckConsistency(db), userID.String())
}
