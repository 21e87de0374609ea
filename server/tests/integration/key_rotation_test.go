//go:build integration

package integration

import (
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/dev/localservice"
	"dialpost.example/server/internal/httpapi/generated"
)

const newKey = "2:AQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQE="

// addNewKey makes both keys known to the instances that start next, which write with currentVersion.
func addNewKey(deployment *localservice.Deployment, currentVersion string) {
	oldKey, _, _ := strings.Cut(deployment.Settings["ENCRYPTION_KEYS"], ",")
	deployment.Settings["ENCRYPTION_KEYS"], deployment.Settings["ENCRYPTION_KEY_VERSION"] = oldKey+","+newKey, currentVersion
}

func removeOldKey(deployment *localservice.Deployment) {
	deployment.Settings["ENCRYPTION_KEYS"], deployment.Settings["ENCRYPTION_KEY_VERSION"] = newKey, "2"
}

// signInUnderOldKey starts an instance on an empty database, and signs a user in to it.
func signInUnderOldKey(t *testing.T, deployment *localservice.Deployment) *apiclient.Client {
	t.Helper()
	resetDeployment(t, deployment)
	return signIn(t, startInstance(t, deployment))
}

// deliverUnderBothKeys delivers a mail through each of two instances, of which only the second writes
// with the new key. It returns a client of the first.
func deliverUnderBothKeys(t *testing.T, deployment *localservice.Deployment) *apiclient.Client {
	t.Helper()
	resetDeployment(t, deployment)
	addNewKey(deployment, "1")
	oldInstance := startInstance(t, deployment)
	client := signIn(t, oldInstance)
	deliverMail(t, oldInstance, buildMail("Rotation old"))
	addNewKey(deployment, "2")
	deliverMail(t, startInstance(t, deployment), buildMail("Rotation new"))
	return client
}

// The steps are those of docs/deployment.md.
func TestKeyRotation(t *testing.T) {
	deployment := startDeployment(t)

	t.Run("an instance without the new key reads what one with it writes", func(t *testing.T) {
		client := signInUnderOldKey(t, deployment)
		addNewKey(deployment, "1")

		deliverMail(t, startInstance(t, deployment), buildMail("Rotation"))

		assert.Equal(t, map[string]string{"Rotation": "Rotation"}, readInbox(t, client))
	})
	t.Run("an instance that writes with the old key reads mail under both", func(t *testing.T) {
		client := deliverUnderBothKeys(t, deployment)

		assert.Equal(t, map[string]string{"Rotation old": "Rotation old", "Rotation new": "Rotation new"}, readInbox(t, client))
	})
	t.Run("one search finds mail under both keys", func(t *testing.T) {
		client := deliverUnderBothKeys(t, deployment)

		assert.Len(t, apitest.RequireJSON[generated.MailPage](t, client, "GET /mails?q=Rotation", nil).Items, 2)
	})
	t.Run("the check lists what needs the old key", func(t *testing.T) {
		client := signInUnderOldKey(t, deployment)
		uploadFile(t, client, "old.txt", []byte("Old content"))
		addNewKey(deployment, "2")

		output, err := runCommand(t, deployment, "keys", "check")

		require.Error(t, err)
		assert.Contains(t, output, "users.search_key: 1 under key 1\nobjects: 1 under key 1\n")
	})
	t.Run("a start without the old key is refused before the re-encryption", func(t *testing.T) {
		signInUnderOldKey(t, deployment)
		removeOldKey(deployment)

		output, err := runCommand(t, deployment, "migrate")

		require.Error(t, err)
		assert.Contains(t, output, "ENCRYPTION_KEYS")
	})
}

func TestRetiredKey(t *testing.T) {
	deployment := startDeployment(t)
	oldInstance := startInstance(t, deployment)
	client := signIn(t, oldInstance)
	deliverMail(t, oldInstance, buildMail("Rotation"))
	mailID := listAll[generated.MailSummary](t, client, "/inbox/mails")[0].ID
	link := apitest.RequireJSON[generated.ShareLink](t, client, "POST /mails/"+mailID.String()+"/share", nil)
	file := uploadFile(t, client, "old.txt", []byte("Old content"))
	vault := generated.VaultCredentials{
		Salt: strings.Repeat("a", 64), AuthenticationKey: strings.Repeat("b", 64), Secret: strings.Repeat("c", 64), WrappedKey: "01bc",
	}
	apitest.RequireJSON[any](t, client, "POST /vault", vault)
	oldInstance.Kill()

	addNewKey(deployment, "2")
	output, err := runCommand(t, deployment, "keys", "reencrypt")
	require.NoError(t, err, output)
	removeOldKey(deployment)
	client.URL = startInstance(t, deployment).URL

	t.Run("mail opens", func(t *testing.T) {
		assert.Equal(t, map[string]string{"Rotation": "Rotation"}, readInbox(t, client))
	})
	t.Run("search finds mail", func(t *testing.T) {
		assert.Len(t, apitest.RequireJSON[generated.MailPage](t, client, "GET /mails?q=Rotation", nil).Items, 1)
	})
	t.Run("a file opens", func(t *testing.T) {
		assert.Equal(t, "Old content", string(download(t, client, "/files/"+file.ID.String())))
	})
	t.Run("a share link opens", func(t *testing.T) {
		linkURL, err := url.Parse(link.URL)

		require.NoError(t, err)
		assert.Contains(t, string(download(t, apiclient.New(client.URL), linkURL.Path)), "Rotation")
	})
	t.Run("the vault unlocks", func(t *testing.T) {
		unlock := generated.VaultUnlock{AuthenticationKey: vault.AuthenticationKey}

		assert.Equal(t, vault.Secret, apitest.RequireJSON[generated.VaultSecrets](t, client, "POST /vault/unlock", unlock).Secret)
	})
}
