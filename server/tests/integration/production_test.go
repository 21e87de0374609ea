//go:build integration

package integration

import (
	"crypto/tls"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/localservice"
	"dialpost.example/server/dev/standin"
	"dialpost.example/server/internal/httpapi/generated"
)

// enableTLS gives the deployment's instances a certificate, and returns a client that trusts it.
func enableTLS(t *testing.T, deployment *localservice.Deployment) *http.Client {
	t.Helper()
	certificate, err := standin.NewCertificate()
	require.NoError(t, err)
	path := filepath.Join(deployment.Directory, "certificate-and-key.pem")
	require.NoError(t, os.WriteFile(path, append(certificate.PEM, certificate.KeyPEM...), 0o600))
	deployment.Settings["TLS_CERT_FILE"], deployment.Settings["TLS_KEY_FILE"] = path, path
	delete(deployment.Settings, "TRUSTED_PROXIES")
	return &http.Client{Transport: &http.Transport{TLSClientConfig: &tls.Config{RootCAs: certificate.GetRoots()}}}
}

func runCommand(t *testing.T, deployment *localservice.Deployment, arguments ...string) (string, error) {
	command := exec.CommandContext(t.Context(), deployment.GetBinaryPath(), arguments...)
	command.Dir, command.Env = deployment.Directory, deployment.GetEnvironment()
	output, err := command.CombinedOutput()
	return string(output), err
}

// The subtests run in order on one instance, because a deployment takes seconds to start.
func TestProductionBinaryOverTLS(t *testing.T) {
	deployment := startDeployment(t)
	httpClient := enableTLS(t, deployment)
	instance := startInstance(t, deployment)
	client := &apiclient.Client{URL: instance.URL, HTTP: httpClient}

	t.Run("signs in with a code from the SMS gateway", func(t *testing.T) {
		requireJSON[any](t, client, "POST /auth/code/send", object{"phone": userPhone})
		code := deployment.StandIns.SMS.GetLatestCode(userPhone)

		client.Token = requireJSON[generated.SignIn](t, client, "POST /auth/code/verify", object{"phone": userPhone, "code": code}).Token

		assert.Equal(t, userAddress, requireJSON[generated.User](t, client, "GET /me", nil).HomeAddress)
	})
	t.Run("shows a mail that arrives over LMTP", func(t *testing.T) {
		deliverMail(t, instance, buildMail("Confidential"))

		assert.Equal(t, map[string]string{"Confidential": "Confidential"}, readInbox(t, client))
	})
	t.Run("finds that mail", func(t *testing.T) {
		assert.Len(t, requireJSON[generated.MailPage](t, client, "GET /mails?q=Confidential", nil).Items, 1)
	})
	t.Run("sends through the relay", func(t *testing.T) {
		requireJSON[any](t, client, "PUT /outbox/"+uuid.NewString(), buildSendRequest(getHomeAccountID(t, client), "Re: Confidential"))

		waitUntil(t, "the relay has the mail", func() bool { return len(deployment.StandIns.Relay.ListMails()) == 1 })
	})
	t.Run("reports request metrics", func(t *testing.T) {
		metrics := download(t, apiclient.New(instance.MetricsURL), "/metrics")

		assert.Contains(t, string(metrics), `dialpost_http_request_duration_seconds_count{route="GET /me",status="200"} 1`)
	})
	t.Run("exits cleanly on SIGTERM", func(t *testing.T) {
		assert.Zero(t, instance.Stop(syscall.SIGTERM))
	})
	t.Run("has logged no code, token, number or content", func(t *testing.T) {
		log, err := os.ReadFile(instance.LogPath)

		require.NoError(t, err)
		require.Contains(t, string(log), `"requestId"`)
		for _, secret := range []string{"13700001111", client.Token, "Confidential", outsideAddress} {
			assert.NotContains(t, string(log), secret)
		}
		assert.NotRegexp(t, `[^.\w]`+deployment.StandIns.SMS.GetLatestCode(userPhone)+`\b`, string(log))
	})
}

func TestInstancesMigrateTogether(t *testing.T) {
	deployment := startDeployment(t)
	var group errgroup.Group

	for range 4 {
		group.Go(func() error {
			output, err := runCommand(t, deployment, "migrate")
			assert.Equal(t, "The schema is up to date.\n", output)
			return err
		})
	}

	assert.NoError(t, group.Wait())
}
