//go:build integration

package integration

import (
	"fmt"
	"maps"
	"os/exec"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/dev/localservice"
	"dialpost.example/server/dev/standin"
	"dialpost.example/server/internal/httpapi/generated"
)

const (
	userPhone      = "+8613700001111"
	userAddress    = "13700001111@dialpost.example"
	outsideAddress = "maya@harbour.example"
)

type object = map[string]any

// startDeployment marks the test as parallel, since most of a start is waiting for the object store.
func startDeployment(t *testing.T) *localservice.Deployment {
	t.Helper()
	t.Parallel()
	deployment, err := localservice.StartDeployment(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, deployment.Close()) })
	return deployment
}

func startInstance(t *testing.T, deployment *localservice.Deployment) *localservice.Instance {
	t.Helper()
	instance, err := deployment.StartInstance(t.Context())
	require.NoError(t, err)
	t.Cleanup(instance.Kill)
	return instance
}

// resetDeployment gives a subtest an empty database, and restores the settings when it ends. It spares
// the subtests of one test the start of a deployment each.
func resetDeployment(t *testing.T, deployment *localservice.Deployment) {
	t.Helper()
	settings := maps.Clone(deployment.Settings)
	t.Cleanup(func() { deployment.Settings = settings })
	require.NoError(t, deployment.CreateDatabase(t.Context()))
}

func runCommand(t *testing.T, deployment *localservice.Deployment, arguments ...string) (string, error) {
	command := exec.CommandContext(t.Context(), deployment.GetBinaryPath(), arguments...)
	command.Dir, command.Env = deployment.Directory, deployment.GetEnvironment()
	output, err := command.CombinedOutput()
	return string(output), err
}

func signIn(t *testing.T, instance *localservice.Instance) *apiclient.Client {
	t.Helper()
	client := apiclient.New(instance.URL)
	require.NoError(t, client.SignIn(t.Context(), userPhone))
	return client
}

// buildMail returns a message whose body and attachment both repeat its subject.
func buildMail(subject string) []byte {
	return fmt.Appendf(nil, "From: %[2]s\r\nSubject: %[1]s\r\nContent-Type: multipart/mixed; boundary=b\r\n\r\n"+
		"--b\r\n\r\n%[1]s\r\n--b\r\nContent-Disposition: attachment; filename=copy.txt\r\n\r\n%[1]s\r\n--b--\r\n", subject, outsideAddress)
}

func deliverMail(t *testing.T, instance *localservice.Instance, raw []byte) {
	t.Helper()
	require.NoError(t, standin.DeliverMail(t.Context(), instance.LMTPAddress, raw, userAddress))
}

func buildSendRequest(accountID uuid.UUID, subject string) generated.SendRequest {
	return generated.SendRequest{Composition: generated.Composition{
		AccountID: accountID, Subject: subject, BodyHTML: "<div>Hello</div>", Attachments: []generated.OutgoingAttachment{},
		To: []generated.MailAddress{{Address: outsideAddress}}, Cc: []generated.MailAddress{}, Bcc: []generated.MailAddress{},
	}}
}

func getHomeAccountID(t *testing.T, client *apiclient.Client) uuid.UUID {
	t.Helper()
	return apitest.RequireJSON[generated.AccountList](t, client, "GET /accounts", nil).Items[0].ID
}

func uploadFile(t *testing.T, client *apiclient.Client, name string, content []byte) generated.DriveFile {
	t.Helper()
	file, err := client.UploadFile(t.Context(), apiclient.DescribeUpload(name, content), content)
	require.NoError(t, err)
	return file
}

// listAll returns the items of every page of a list.
func listAll[Item any](t *testing.T, client *apiclient.Client, path string) (items []Item) {
	t.Helper()
	for cursor := new(""); cursor != nil; {
		route := "GET " + path + "?limit=200"
		if *cursor != "" {
			route += "&cursor=" + *cursor
		}
		page := apitest.RequireJSON[struct {
			Items      []Item
			NextCursor *string
		}](t, client, route, nil)
		items, cursor = append(items, page.Items...), page.NextCursor
	}
	return items
}

func download(t *testing.T, client *apiclient.Client, path string) []byte {
	t.Helper()
	return apitest.RequireSuccess(t, client, "GET "+path, nil)
}

// readInbox returns the content of each mail's attachment, by subject, for mail from buildMail.
func readInbox(t *testing.T, client *apiclient.Client) map[string]string {
	t.Helper()
	contentBySubject := map[string]string{}
	for _, summary := range listAll[generated.MailSummary](t, client, "/inbox/mails") {
		mail := apitest.RequireJSON[generated.Mail](t, client, "GET /mails/"+summary.ID.String(), nil)
		contentBySubject[mail.Subject] = string(download(t, client, "/attachments/"+mail.Attachments[0].ID.String()))
	}
	return contentBySubject
}

func countRelayedCopies(deployment *localservice.Deployment, subject string) (count int) {
	for _, mail := range deployment.StandIns.Relay.ListMails() {
		if strings.Contains(mail.Raw, "Subject: "+subject+"\r\n") {
			count++
		}
	}
	return count
}
