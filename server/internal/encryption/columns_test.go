package encryption_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dialpost.example/server/internal/encryption"
	"dialpost.example/server/internal/testenv"
)

// createSecrets returns a database whose table secrets has rowCount values under the first key. A row
// fills a quarter of a page.
func createSecrets(t *testing.T, rowCount int) *gorm.DB {
	t.Helper()
	db := testenv.New(t).DB
	require.NoError(t, db.Exec("CREATE TABLE secrets (id integer, padding text, value ciphertext)").Error)
	ciphertext := parseKeyring(t, firstKey).Encrypt([]byte("secret"))
	require.NoError(t, db.Exec("INSERT INTO secrets SELECT generate_series(1, ?), repeat('x', 1800), ?", rowCount, ciphertext).Error)
	return db
}

func TestOutdatedValuesAreCountedByColumnAndVersion(t *testing.T) {
	db := createSecrets(t, 3)

	actual, err := encryption.CountOutdatedValues(db, parseKeyring(t, firstKey+","+secondKey))

	require.NoError(t, err)
	assert.Equal(t, []encryption.OutdatedCount{{Location: "secrets.value", KeyVersion: 1, ValueCount: 3}}, actual)
}

func TestEveryReencryptedValueOpensWithoutTheOldKey(t *testing.T) {
	const rowCount = 600
	db := createSecrets(t, rowCount)

	require.NoError(t, encryption.ReencryptColumns(db, parseKeyring(t, firstKey+","+secondKey)))

	var rows []struct{ Value []byte }
	require.NoError(t, db.Table("secrets").Find(&rows).Error)
	require.Len(t, rows, rowCount)
	for _, row := range rows {
		plaintext, err := parseKeyring(t, secondKey).Decrypt(row.Value)
		require.NoError(t, err)
		require.Equal(t, "secret", string(plaintext))
	}
}

func TestReencryptionLeavesALockedRowOutdated(t *testing.T) {
	db, keyring := createSecrets(t, 3), parseKeyring(t, firstKey+","+secondKey)
	concurrent := db.Begin()
	defer concurrent.Rollback()
	require.NoError(t, concurrent.Exec("SELECT FROM secrets WHERE id = 2 FOR UPDATE").Error)

	require.NoError(t, encryption.ReencryptColumns(db, keyring))

	actual, err := encryption.CountOutdatedValues(db, keyring)
	require.NoError(t, err)
	assert.Equal(t, []encryption.OutdatedCount{{Location: "secrets.value", KeyVersion: 1, ValueCount: 1}}, actual)
}

func TestReencryptionNamesAColumnWhoseKeyIsMissing(t *testing.T) {
	err := encryption.ReencryptColumns(createSecrets(t, 1), parseKeyring(t, secondKey))

	assert.EqualError(t, err, "re-encrypt secrets.value: keyring has no key of version 1")
}
