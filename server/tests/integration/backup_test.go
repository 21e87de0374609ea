//go:build integration

package integration

import (
	"bytes"
	"fmt"
	"io/fs"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/dev/localservice"
	"dialpost.example/server/internal/httpapi/generated"
)

func runProgram(t *testing.T, program string, arguments ...string) {
	t.Helper()
	command := exec.CommandContext(t.Context(), program, arguments...)
	command.Env = append(os.Environ(), "AWS_CA_BUNDLE=") // rclone fails on this variable, and the store uses no TLS.
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s: %s", program, output)
}

func getBucketRemote(deployment *localservice.Deployment) string {
	store := deployment.SeaweedFS.Config
	return fmt.Sprintf(":s3,provider=SeaweedFS,endpoint='%s',access_key_id=%s,secret_access_key=%s:%s",
		store.Endpoint, store.AccessKeyID, store.SecretAccessKey, deployment.Settings["S3_BUCKET"])
}

// The steps are those of docs/deployment.md.
func TestBackup(t *testing.T) {
	const secretText = "Confidential"
	deployment := startDeployment(t)
	original := startInstance(t, deployment)
	client := signIn(t, original)
	deliverMail(t, original, buildMail(secretText))
	content := bytes.Repeat([]byte(secretText), 1_000_000)
	file := uploadFile(t, client, "two-parts.bin", content)
	notePath := "/notes/" + uuid.NewString()
	apitest.RequireJSON[any](t, client, "PUT "+notePath, object{"title": secretText, "body": secretText, "baseRevision": 0, "editorId": uuid.New()})

	directory := t.TempDir()
	dumpPath, objectDirectory := filepath.Join(directory, "dialpost.dump"), filepath.Join(directory, "objects")
	runProgram(t, "pg_dump", "--format=custom", "--compress=0", "--file", dumpPath, deployment.Settings["DATABASE_URL"])
	runProgram(t, "rclone", "copy", getBucketRemote(deployment), objectDirectory)
	original.Stop(syscall.SIGTERM)

	t.Run("reveals no mail text, note text or file content", func(t *testing.T) {
		err := filepath.WalkDir(directory, func(path string, entry fs.DirEntry, err error) error {
			if err != nil || entry.IsDir() {
				return err
			}
			stored, err := os.ReadFile(path)
			assert.False(t, bytes.Contains(stored, []byte(secretText)) || bytes.Contains(stored, fmt.Appendf(nil, "%x", secretText)), path)
			return err
		})
		require.NoError(t, err)
	})
	t.Run("restores into an empty database and bucket", func(t *testing.T) {
		require.NoError(t, deployment.CreateDatabase(t.Context()))
		deployment.Settings["S3_BUCKET"] = "restored"

		runProgram(t, "pg_restore", "--exit-on-error", "--no-owner", "--dbname", deployment.Settings["DATABASE_URL"], dumpPath)
		runProgram(t, "rclone", "copy", objectDirectory, getBucketRemote(deployment))
		client.URL = startInstance(t, deployment).URL

		assert.Equal(t, map[string]string{secretText: secretText}, readInbox(t, client))
		assert.True(t, bytes.Equal(content, download(t, client, "/files/"+file.ID.String())))
		assert.Equal(t, secretText, apitest.RequireJSON[generated.Note](t, client, "GET "+notePath, nil).Body)
	})
}
