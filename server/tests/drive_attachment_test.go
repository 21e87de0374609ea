package tests

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/dev/standin"
	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/mail/mailtest"
)

// receiveAttachments delivers a mail with two attachments, and returns its ID and the route that saves them.
func (u driveUser) receiveAttachments() (mailID uuid.UUID, saveRoute string) {
	message := mailtest.Message{Files: []mailtest.File{{Name: "Plan.txt", Content: "plan"}, {Name: "Budget.txt", Content: "budget"}}}
	require.NoError(u.t, standin.DeliverMail(u.t.Context(), u.server.LMTPAddress, message.Encode(), u.User.HomeAddress))
	mailID = apitest.RequireJSON[generated.MailPage](u.t, u.Client, "GET /mails?q=Budget", nil).Items[0].ID
	return mailID, "POST /mails/" + mailID.String() + "/save-attachments"
}

func TestSavingAttachmentsStoresNoNewObject(t *testing.T) {
	user := startDrive(t)
	_, route := user.receiveAttachments()
	expected := user.countObjects()

	user.send(route, object{})

	assert.Equal(t, []string{"Budget.txt", "Plan.txt"}, user.listNames("/files?q=txt"))
	assert.Equal(t, expected, user.countObjects())
}

func TestSavingAttachmentsTwiceReturnsTheSameFiles(t *testing.T) {
	user := startDrive(t)
	_, route := user.receiveAttachments()

	assert.JSONEq(t, user.send(route, object{}), user.send(route, object{}))
}

func TestAttachmentNamesItsDriveFileUnlessThatIsDeleted(t *testing.T) {
	user := startDrive(t)
	mailID, route := user.receiveAttachments()
	saved := apitest.RequireJSON[generated.DriveFilePage](t, user.Client, route, object{}).Items
	user.send("POST /drive/delete", selectFiles(saved[1]))

	actual := apitest.RequireJSON[generated.Mail](t, user.Client, "GET /mails/"+mailID.String(), nil).Attachments

	assert.Equal(t, []*uuid.UUID{&saved[0].ID, nil}, []*uuid.UUID{actual[0].DriveFileID, actual[1].DriveFileID})
}

func TestSavedAttachmentOutlivesItsMail(t *testing.T) {
	user := startDrive(t)
	mailID, route := user.receiveAttachments()
	saved := apitest.RequireJSON[generated.DriveFilePage](t, user.Client, route, object{}).Items[0]

	for _, action := range []string{"trash", "deleteForever"} {
		user.send("POST /mail-triage", object{"mailIds": []uuid.UUID{mailID}, "action": action})
	}
	user.collectBlobs()

	assert.Equal(t, "plan", user.download(saved.ID))
	assert.Equal(t, 2, user.countObjects(), "only the two saved attachments remain")
}

func TestAnotherUsersAttachmentsCannotBeSaved(t *testing.T) {
	user := startDrive(t)
	_, route := user.receiveAttachments()

	assert.Equal(t, "404 notFound", user.signInOther().getRefusal(route, object{}))
}
