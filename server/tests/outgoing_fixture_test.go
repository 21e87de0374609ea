package tests

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/dev/devserver"
	"dialpost.example/server/dev/standin"
	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/testenv"
)

const outsideAddress = "maya@harbour.example"

// author is a signed-in user who writes mail from their home account.
type author struct {
	*apiclient.Client
	t         *testing.T
	server    *devserver.Server
	accountID uuid.UUID
}

func newAuthor(t *testing.T, server *devserver.Server) author {
	t.Helper()
	client := signInNewUser(t, server)
	accounts := apitest.RequireJSON[generated.AccountList](t, client, "GET /accounts", nil)
	return author{Client: client, t: t, server: server, accountID: accounts.Items[0].ID}
}

func toRecipientList(addresses ...string) []generated.MailAddress {
	recipients := []generated.MailAddress{}
	for _, address := range addresses {
		recipients = append(recipients, generated.MailAddress{Address: address})
	}
	return recipients
}

func (a author) composeMail(to ...string) generated.Composition {
	return generated.Composition{
		AccountID: a.accountID, To: toRecipientList(to...), Cc: toRecipientList(), Bcc: toRecipientList(),
		Subject: "Budget", BodyHTML: "<div>Hello</div>", Attachments: []generated.OutgoingAttachment{},
	}
}

func (a author) saveDraft(composition generated.Composition) uuid.UUID {
	draftID := uuid.New()
	apitest.RequireSuccess(a.t, a.Client, "PUT /drafts/"+draftID.String(), composition)
	return draftID
}

// sendMail returns the route of the send, after its first attempt.
func (a author) sendMail(composition generated.Composition) (path string) {
	a.t.Helper()
	path = "/outbox/" + uuid.NewString()
	apitest.RequireSuccess(a.t, a.Client, "PUT "+path, generated.SendRequest{Composition: composition})
	a.waitForAttempts()
	return path
}

func (a author) requireRefusal(composition generated.Composition) string {
	a.t.Helper()
	return apitest.RequireProblem(a.t, a.Client, "PUT /outbox/"+uuid.NewString(), generated.SendRequest{Composition: composition}).Code
}

// waitForAttempts waits until no send is due or being attempted.
func (a author) waitForAttempts() {
	a.t.Helper()
	testenv.WaitUntil(a.t, "no send is due", func() bool {
		var dueCount int64
		err := a.server.App.DB.Table("sends").Where("state = 'sending' OR next_attempt_at <= ?", a.server.StandIns.Clock.Now()).Count(&dueCount).Error
		require.NoError(a.t, err)
		return dueCount == 0
	})
}

func (a author) runAttemptsAfter(delay time.Duration) {
	a.t.Helper()
	a.server.StandIns.Clock.Advance(delay)
	require.NoError(a.t, a.server.App.Jobs.RunSweeps(a.t.Context()))
	a.waitForAttempts()
}

func (a author) listOutbox() []generated.Send {
	return apitest.RequireJSON[generated.SendPage](a.t, a.Client, "GET /outbox", nil).Items
}

func (a author) listRelayed() []standin.RelayedMail {
	return a.server.StandIns.Relay.ListMails()
}

func (a author) listMails(role generated.FolderRole) []generated.MailSummary {
	folders := apitest.RequireJSON[generated.FolderList](a.t, a.Client, fmt.Sprintf("GET /accounts/%s/folders", a.accountID), nil).Items
	folder := folders[slices.IndexFunc(folders, func(folder generated.Folder) bool { return folder.Role == role })]
	return apitest.RequireJSON[generated.MailPage](a.t, a.Client, fmt.Sprintf("GET /folders/%s/mails", folder.ID), nil).Items
}

func (a author) getOnlyMail(role generated.FolderRole) generated.Mail {
	a.t.Helper()
	mails := a.listMails(role)
	require.Len(a.t, mails, 1)
	return apitest.RequireJSON[generated.Mail](a.t, a.Client, "GET /mails/"+mails[0].ID.String(), nil)
}

func (a author) receiveMail(raw string) generated.Mail {
	a.t.Helper()
	require.NoError(a.t, standin.DeliverMail(a.t.Context(), a.server.LMTPAddress, []byte(raw), a.User.HomeAddress))
	return a.getOnlyMail("inbox")
}

// uploadFile stores content in area, which is "temporary" or "drive".
func (a author) uploadFile(area, name string, content []byte) generated.OutgoingAttachment {
	a.t.Helper()
	request := apiclient.DescribeUpload(name, content)
	request.Area, request.Mime = new(generated.FileArea(area)), "application/pdf"
	file, err := a.UploadFile(a.t.Context(), request, content)
	require.NoError(a.t, err)
	origin := map[string]generated.AttachmentOrigin{"temporary": "upload", "drive": "drive"}[area]
	return generated.OutgoingAttachment{ID: file.ID, Origin: origin, Name: name, Mime: "application/pdf", SizeBytes: int64(len(content))}
}
