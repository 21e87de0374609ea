//go:build integration

package integration

import (
	"bytes"
	"crypto/sha256"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/internal/blob"
	"dialpost.example/server/internal/httpapi/generated"
)

func TestUploadResumesFromItsConfirmedPartAfterARestart(t *testing.T) {
	instance := startInstance(t, startDeployment(t))
	client := signIn(t, instance)
	content := bytes.Repeat([]byte("abc"), blob.PartSizeBytes/2)
	request := apiclient.DescribeUpload("video.bin", content)
	request.ID = new(uuid.New())
	path := "/files/" + request.ID.String()
	apitest.RequireJSON[generated.Upload](t, client, "POST /files", request)
	apitest.RequireJSON[any](t, client, "PUT "+path+"/parts/1", content[:blob.PartSizeBytes])

	instance.Kill()
	require.NoError(t, instance.Start(t.Context()))
	progress := apitest.RequireJSON[generated.Upload](t, client, "POST /files", request)
	apitest.RequireJSON[any](t, client, "PUT "+path+"/parts/2", content[blob.PartSizeBytes:])
	apitest.RequireJSON[generated.DriveFile](t, client, "POST "+path+"/complete", nil)

	assert.Equal(t, []int{1}, progress.ConfirmedParts)
	assert.Equal(t, sha256.Sum256(content), sha256.Sum256(download(t, client, path)))
}
