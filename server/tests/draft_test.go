package tests

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/internal/httpapi/generated"
)

func TestDraftKeepsUnfinishedInput(t *testing.T) {
	writer := newAuthor(t, startServer(t))
	expected := writer.composeMail("maya@")

	draftID := writer.saveDraft(expected)

	assert.Equal(t, expected, apitest.RequireJSON[generated.Composition](t, writer.Client, "GET /drafts/"+draftID.String(), nil))
}

func TestSavingAgainReplacesTheMailInDrafts(t *testing.T) {
	writer := newAuthor(t, startServer(t))
	composition := writer.composeMail()
	draftID := writer.saveDraft(composition)

	composition.Subject = "Budget, second version"
	apitest.RequireSuccess(t, writer.Client, "PUT /drafts/"+draftID.String(), composition)

	assert.Equal(t, "Budget, second version", writer.getOnlyMail("drafts").Subject)
}

func TestAcceptedSendDeletesItsDraft(t *testing.T) {
	writer := newAuthor(t, startServer(t))
	composition := writer.composeMail(outsideAddress)
	draftID := writer.saveDraft(composition)

	apitest.RequireSuccess(t, writer.Client, "PUT /outbox/"+uuid.NewString(), generated.SendRequest{Composition: composition, DraftID: &draftID})

	assert.Empty(t, writer.listMails("drafts"))
}

func TestRefusedSendKeepsItsDraft(t *testing.T) {
	writer := newAuthor(t, startServer(t, map[string]string{"SEND_DAILY_RECIPIENT_LIMIT": "1"}))
	composition := writer.composeMail("a@harbour.example", "b@harbour.example")
	draftID := writer.saveDraft(composition)

	problem := apitest.RequireProblem(t, writer.Client, "PUT /outbox/"+uuid.NewString(), generated.SendRequest{Composition: composition, DraftID: &draftID})

	require.Equal(t, "dailySendLimit", problem.Code)
	assert.Equal(t, draftID, writer.getOnlyMail("drafts").ID)
}

func TestDraftAttachmentOutlivesItsUpload(t *testing.T) {
	writer := newAuthor(t, startServer(t))
	composition := writer.composeMail(outsideAddress)
	composition.Attachments = append(composition.Attachments, writer.uploadFile("temporary", "plan.pdf", []byte("plan")))
	writer.saveDraft(composition)
	writer.runAttemptsAfter(8 * 24 * time.Hour)
	require.Equal(t, 404, apitest.RequireProblem(t, writer.Client, "GET /files/"+composition.Attachments[0].ID.String(), nil).Status)

	writer.sendMail(composition)

	attachmentID := writer.getOnlyMail("sent").Attachments[0].ID
	assert.Equal(t, "plan", string(apitest.RequireSuccess(t, writer.Client, "GET /attachments/"+attachmentID.String(), nil)))
}

func TestDeletedDraftReleasesItsQuota(t *testing.T) {
	writer := newAuthor(t, startServer(t))
	composition := writer.composeMail()
	composition.Attachments = append(composition.Attachments, writer.uploadFile("drive", "plan.pdf", []byte("plan")))
	draftID := writer.saveDraft(composition)

	apitest.RequireSuccess(t, writer.Client, "DELETE /drafts/"+draftID.String(), nil)

	assert.EqualValues(t, 4, apitest.RequireJSON[generated.User](t, writer.Client, "GET /me", nil).StorageUsedBytes)
}

func TestAnotherUsersDraftIsNotFound(t *testing.T) {
	server := startServer(t)
	owner, other := newAuthor(t, server), newAuthor(t, server)
	path := "/drafts/" + owner.saveDraft(owner.composeMail()).String()

	assert.Equal(t, 404, apitest.RequireProblem(t, other.Client, "GET "+path, nil).Status)
	assert.Equal(t, 404, apitest.RequireProblem(t, other.Client, "PUT "+path, other.composeMail()).Status)
	assert.Equal(t, 404, apitest.RequireProblem(t, other.Client, "DELETE "+path, nil).Status)
}
