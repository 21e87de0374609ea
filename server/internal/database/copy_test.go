package database_test

import (
	"context"
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/testenv"
)

type document struct {
	ID       uuid.UUID
	ParentID *uuid.UUID
	Title    string `gorm:"serializer:encrypted"`
}

func createDocumentTable(t *testing.T) *gorm.DB {
	t.Helper()
	db := testenv.New(t).DB
	require.NoError(t, db.Exec("CREATE TABLE documents (id uuid PRIMARY KEY, parent_id uuid, title ciphertext NOT NULL)").Error)
	return db
}

func listDocuments(t *testing.T, db *gorm.DB) []document {
	t.Helper()
	var rows []document
	require.NoError(t, db.Find(&rows).Error)
	return rows
}

func TestCopiedRowsAreReadBack(t *testing.T) {
	db := createDocumentTable(t)
	expected := []document{{ID: uuid.New()}, {ID: uuid.New(), ParentID: new(uuid.New()), Title: "标题\x00"}}

	err := database.RunBulkTransaction(db, func(tx database.BulkTx) error { return database.CopyRows(tx, expected) })

	require.NoError(t, err)
	assert.ElementsMatch(t, expected, listDocuments(t, db))
}

func TestCopyReportsAUniqueViolation(t *testing.T) {
	db, row := createDocumentTable(t), document{ID: uuid.New()}

	err := database.RunBulkTransaction(db, func(tx database.BulkTx) error { return database.CopyRows(tx, []document{row, row}) })

	assert.True(t, database.IsUniqueViolation(err), "error: %v", err)
}

func TestLaterErrorRollsBackCopiedRows(t *testing.T) {
	db, laterErr := createDocumentTable(t), errors.New("later step failed")

	err := database.RunBulkTransaction(db, func(tx database.BulkTx) error {
		require.NoError(t, database.CopyRows(tx, []document{{ID: uuid.New()}}))
		return laterErr
	})

	require.ErrorIs(t, err, laterErr)
	assert.Empty(t, listDocuments(t, db))
}

// A cancellation rolls the transaction back, so a COPY that still ran would commit on its own.
func TestCopyAfterCancellationStoresNothing(t *testing.T) {
	db := createDocumentTable(t)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()

	err := database.RunBulkTransaction(db.WithContext(ctx), func(tx database.BulkTx) error {
		cancel()
		return database.CopyRows(tx, []document{{ID: uuid.New()}})
	})

	require.Error(t, err)
	assert.Empty(t, listDocuments(t, db))
}
