//go:build integration

package integration

import (
	"net/url"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/internal/httpapi/generated"
)

const secondKey = "AQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQE="

func TestKeyRotation(t *testing.T) {
	deployment := startDeployment(t)
	oldInstance := startInstance(t, deployment)
	client := signIn(t, oldInstance)
	deliverMail(t, oldInstance, buildMail("Rotation old"))
	mailID := listAll[generated.MailSummary](t, client, "/inbox/mails")[0].ID
	link := requireJSON[generated.ShareLink](t, client, "POST /mails/"+mailID.String()+"/share", nil)
	file := uploadFile(t, client, "old.txt", []byte("Old content"))
	vault := generated.VaultCredentials{
		Salt: strings.Repeat("a", 64), AuthenticationKey: strings.Repeat("b", 64), Secret: strings.Repeat("c", 64), WrappedKey: "01bc",
	}
	requireJSON[any](t, client, "POST /vault", vault)
	oldInstance.Stop(syscall.SIGTERM)

	deployment.Settings["ENCRYPTION_KEYS"] += ",2:" + secondKey
	instance := startInstance(t, deployment)
	client.URL = instance.URL
	deliverMail(t, instance, buildMail("Rotation new"))

	t.Run("mail opens under both keys", func(t *testing.T) {
		assert.Equal(t, map[string]string{"Rotation old": "Rotation old", "Rotation new": "Rotation new"}, readInbox(t, client))
	})
	t.Run("one search finds mail under both keys", func(t *testing.T) {
		assert.Len(t, requireJSON[generated.MailPage](t, client, "GET /mails?q=Rotation", nil).Items, 2)
	})
	t.Run("a file opens", func(t *testing.T) {
		assert.Equal(t, "Old content", string(download(t, client, "/files/"+file.ID.String())))
	})
	t.Run("a share link opens", func(t *testing.T) {
		linkURL, err := url.Parse(link.URL)

		require.NoError(t, err)
		assert.Contains(t, string(download(t, apiclient.New(instance.URL), linkURL.Path)), "Rotation old")
	})
	t.Run("the vault unlocks", func(t *testing.T) {
		unlock := generated.VaultUnlock{AuthenticationKey: vault.AuthenticationKey}

		assert.Equal(t, vault.Secret, requireJSON[generated.VaultSecrets](t, client, "POST /vault/unlock", unlock).Secret)
	})
	t.Run("a start without the old key is refused", func(t *testing.T) {
		deployment.Settings["ENCRYPTION_KEYS"] = "2:" + secondKey

		output, err := runCommand(t, deployment, "migrate")

		require.Error(t, err)
		assert.Contains(t, output, "ENCRYPTION_KEYS")
	})
}
