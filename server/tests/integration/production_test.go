//go:build integration

package integration

import (
	"crypto/tls"
	"net/http"
	"os"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/dev/localservice"
	"dialpost.example/server/dev/standin"
	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/testenv"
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

// signInOverTLS starts an instance on an empty database, and signs in with a code from the SMS gateway.
func signInOverTLS(t *testing.T, deployment *localservice.Deployment) (*localservice.Instance, *apiclient.Client) {
	t.Helper()
	resetDeployment(t, deployment)
	client := &apiclient.Client{HTTP: enableTLS(t, deployment)}
	instance := startInstance(t, deployment)
	client.URL = instance.URL
	apitest.RequireJSON[any](t, client, "POST /auth/code/send", object{"phone": userPhone})
	code := deployment.StandIns.SMS.GetLatestCode(userPhone)
	client.Token = apitest.RequireJSON[generated.SignIn](t, client, "POST /auth/code/verify", object{"phone": userPhone, "code": code}).Token
	return instance, client
}

// sendMail returns once the relay has a mail with subject.
func sendMail(t *testing.T, deployment *localservice.Deployment, client *apiclient.Client, subject string) {
	t.Helper()
	apitest.RequireJSON[any](t, client, "PUT /outbox/"+uuid.NewString(), buildSendRequest(getHomeAccountID(t, client), subject))
	testenv.WaitUntil(t, "the relay has the mail", func() bool { return countRelayedCopies(deployment, subject) > 0 })
}

func TestProductionBinaryOverTLS(t *testing.T) {
	deployment := startDeployment(t)

	t.Run("signs in with a code from the SMS gateway", func(t *testing.T) {
		_, client := signInOverTLS(t, deployment)

		assert.Equal(t, userAddress, apitest.RequireJSON[generated.User](t, client, "GET /me", nil).HomeAddress)
	})
	t.Run("shows a mail that arrives over LMTP", func(t *testing.T) {
		instance, client := signInOverTLS(t, deployment)

		deliverMail(t, instance, buildMail("Budget"))

		assert.Equal(t, map[string]string{"Budget": "Budget"}, readInbox(t, client))
	})
	t.Run("finds a mail", func(t *testing.T) {
		instance, client := signInOverTLS(t, deployment)

		deliverMail(t, instance, buildMail("Budget"))

		assert.Len(t, apitest.RequireJSON[generated.MailPage](t, client, "GET /mails?q=Budget", nil).Items, 1)
	})
	t.Run("sends through the relay", func(t *testing.T) {
		_, client := signInOverTLS(t, deployment)

		sendMail(t, deployment, client, "Budget")

		assert.Equal(t, 1, countRelayedCopies(deployment, "Budget"))
	})
	t.Run("reports request metrics", func(t *testing.T) {
		instance, _ := signInOverTLS(t, deployment)

		metrics := download(t, apiclient.New(instance.MetricsURL), "/metrics")

		assert.Contains(t, string(metrics), `dialpost_http_request_duration_seconds_count{route="POST /auth/code/send",status="200"} 1`)
	})
	t.Run("exits cleanly on SIGTERM", func(t *testing.T) {
		instance, _ := signInOverTLS(t, deployment)

		assert.Zero(t, instance.Stop(syscall.SIGTERM))
	})
	t.Run("logs no code, token, number or content", func(t *testing.T) {
		instance, client := signInOverTLS(t, deployment)
		deliverMail(t, instance, buildMail("Confidential"))
		readInbox(t, client)
		apitest.RequireJSON[any](t, client, "GET /mails?q=Confidential", nil)
		sendMail(t, deployment, client, "Re: Confidential")
		instance.Stop(syscall.SIGTERM)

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
