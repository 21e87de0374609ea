package export

import (
	"archive/zip"
	"bytes"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/blob/blobtest"
	"dialpost.example/server/internal/drive"
	"dialpost.example/server/internal/testenv"
	"dialpost.example/server/internal/user"
)

func TestRowThatWasDeletedMeanwhileDoesNotEndTheExport(t *testing.T) {
	environment := testenv.New(t)
	environment.CreateUser(t)
	environment.CreateUser(t)
	visitCount := 0

	err := forEachRow(environment.DB, func(user.User) error {
		visitCount++
		return apperror.NewNotFound("row")
	})

	assert.NoError(t, err)
	assert.Equal(t, 2, visitCount)
}

func TestFileThatWasPurgedMeanwhileIsLeftOut(t *testing.T) {
	environment := testenv.New(t)
	environment.CreateUser(t)
	service := Service{Blobs: blobtest.NewStore(t, environment.DB, environment.Keyring, environment.Clock)}
	var output bytes.Buffer
	archive := zip.NewWriter(&output)

	err := forEachRow(environment.DB, func(user.User) error {
		return service.addFile(t.Context(), archive, drive.File{BlobID: new(uuid.New())}, "purged.txt")
	})

	require.NoError(t, err)
	require.NoError(t, archive.Close())
	assert.NotContains(t, output.String(), "purged.txt")
}
