package tests

import (
	"fmt"
	"io"
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/dev/devserver"
	"dialpost.example/server/dev/standin"
	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/mail/mailtest"
	"dialpost.example/server/internal/testenv"
)

// receiveHomeMail delivers message over LMTP, and returns the newest mail of the user's Inboxes.
func receiveHomeMail(t *testing.T, server *devserver.Server, client *apiclient.Client, message mailtest.Message) generated.Mail {
	t.Helper()
	require.NoError(t, standin.DeliverMail(t.Context(), server.LMTPAddress, message.Encode(), client.User.HomeAddress))
	page := apitest.RequireJSON[generated.MailPage](t, client, "GET /inbox/mails", nil)
	return apitest.RequireJSON[generated.Mail](t, client, "GET /mails/"+page.Items[0].ID.String(), nil)
}

var messageWithAttachment = mailtest.Message{Subject: "Plan", Files: []mailtest.File{{Name: "预算.pdf", Content: "0123456789"}}}

func TestFirstSignInCreatesTheHomeMailbox(t *testing.T) {
	client := signIn(t, startServer(t), "+8613800138000")

	accounts := apitest.RequireJSON[generated.AccountList](t, client, "GET /accounts", nil).Items

	require.Len(t, accounts, 1)
	assert.Equal(t, "13800138000@dialpost.example", accounts[0].Address)
}

func TestDeliveredMailIsAnnouncedOverTheWebSocket(t *testing.T) {
	server := startServer(t)
	client := signInNewUser(t, server)
	events := openEvents(t, client)

	received := receiveHomeMail(t, server, client, mailtest.Message{})

	expected := generated.Event{Topic: generated.EventTopicMails, ID: &received.ID, Action: new(generated.EventActionReceived)}
	assert.Equal(t, expected, waitForEvent(t, events, generated.EventTopicMails))
}

func TestDeliveredMailIsPushedToARegisteredDevice(t *testing.T) {
	server := startServer(t)
	client := signInNewUser(t, server)
	apitest.RequireSuccess(t, client, "PUT /push-token", object{"token": "device"})

	received := receiveHomeMail(t, server, client, mailtest.Message{})

	testenv.WaitUntil(t, "the push is sent", func() bool { return len(server.StandIns.Push.ListMessages("device")) > 0 })
	assert.Equal(t, received.ID, server.StandIns.Push.ListMessages("device")[0].MailID)
}

func TestAttachmentDownloadsARangeUnderItsName(t *testing.T) {
	server := startServer(t)
	client := signInNewUser(t, server)
	attachment := receiveHomeMail(t, server, client, messageWithAttachment).Attachments[0]
	request, err := client.NewRequest(t.Context(), "GET /attachments/"+attachment.ID.String(), nil)
	require.NoError(t, err)
	request.Header.Set("Range", "bytes=2-4")

	response, err := client.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	assert.Equal(t, "234", string(content))
	assert.Equal(t, "attachment; filename*=utf-8''%E9%A2%84%E7%AE%97.pdf", response.Header.Get("Content-Disposition"))
}

func TestSearchFindsTriagedMailInItsNewFolder(t *testing.T) {
	server := startServer(t)
	client := signInNewUser(t, server)
	received := receiveHomeMail(t, server, client, messageWithAttachment)
	apitest.RequireSuccess(t, client, "POST /mail-triage", object{"mailIds": []uuid.UUID{received.ID}, "action": "archive"})

	page := apitest.RequireJSON[generated.MailPage](t, client, "GET /mails?hasAttachments=true&q="+url.QueryEscape("预算"), nil)

	require.Len(t, page.Items, 1)
	assert.Equal(t, generated.FolderRoleArchive, page.Items[0].Folder)
}

func TestAnotherUsersMailIsNotFound(t *testing.T) {
	server := startServer(t)
	owner, other := signInNewUser(t, server), signInNewUser(t, server)
	received := receiveHomeMail(t, server, owner, messageWithAttachment)
	link := apitest.RequireJSON[generated.ShareLink](t, owner, "POST /mails/"+received.ID.String()+"/share", nil)

	for route, id := range map[string]uuid.UUID{
		"GET /accounts/%s/folders": received.AccountID, "GET /mails?accountId=%s": received.AccountID,
		"GET /folders/%s/mails": received.FolderID, "DELETE /folders/%s/mails": received.FolderID,
		"GET /mails/%s": received.ID, "GET /mails/%s/conversation": received.ID,
		"POST /mails/%s/share": received.ID, "DELETE /mails/%s/share": received.ID,
		"GET /attachments/%s": received.Attachments[0].ID, "DELETE /links/%s": link.ID,
	} {
		assert.Equal(t, http.StatusNotFound, apitest.RequireProblem(t, other, fmt.Sprintf(route, id), nil).Status, route)
	}
}
