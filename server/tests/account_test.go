package tests

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/standin"
	"dialpost.example/server/internal/httpapi/generated"
)

// downloadExport returns the content of each file in the archive, by path.
func downloadExport(t *testing.T, client *apiclient.Client, kind string) map[string]string {
	t.Helper()
	content := requireSuccess(t, client, "GET /me/export/"+kind, nil)
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	contentByPath := map[string]string{}
	for _, entry := range archive.File {
		if !entry.FileInfo().IsDir() {
			text, err := fs.ReadFile(archive, entry.Name)
			require.NoError(t, err)
			contentByPath[entry.Name] = string(text)
		}
	}
	return contentByPath
}

func (u driveUser) deleteAccount() {
	u.send("POST /me/deletion", object{"phone": u.User.Phone})
}

func TestMailExportQuotesBodyLinesThatLookLikeSeparators(t *testing.T) {
	owner := newAuthor(t, startServer(t))
	owner.receiveMail("Subject: Trip\r\n\r\nFrom Hangzhou\r\n>From there\r\n")

	mbox := downloadExport(t, owner.Client, "mail")["inbox.mbox"]

	assert.Regexp(t, "^From MAILER-DAEMON .+\nSubject: Trip\n\n>From Hangzhou\n>>From there\n\n$", mbox)
}

func TestMailExportHasTheTextOfDrafts(t *testing.T) {
	owner := newAuthor(t, startServer(t))
	draft := owner.composeMail(outsideAddress)
	draft.Subject = "Unfinished"
	requireSuccess(t, owner.Client, "PUT /drafts/"+uuid.NewString(), draft)

	assert.Contains(t, downloadExport(t, owner.Client, "mail")["drafts.mbox"], "Subject: Unfinished")
}

func TestFileExportKeepsTheFolderTree(t *testing.T) {
	owner := startDrive(t)
	owner.upload("plan.txt", "plan")
	owner.upload("预算.txt", "budget", inFolder(owner.createFolder("工作")))
	owner.signInOther().upload("other.txt", "other")

	assert.Equal(t, map[string]string{"plan.txt": "plan", "工作/预算.txt": "budget"}, downloadExport(t, owner.Client, "files"))
}

func TestNoteExportHasTheTitleAndTheText(t *testing.T) {
	client := signInNewUser(t, startServer(t))
	requireSuccess(t, client, "PUT /notes/"+uuid.NewString(), object{"title": "../Ideas", "body": "Tea", "baseRevision": 0, "editorId": uuid.New()})

	assert.Equal(t, []string{"../Ideas\n\nTea\n"}, slices.Collect(maps.Values(downloadExport(t, client, "notes"))))
}

func TestDeletionNeedsTheAccountsNumber(t *testing.T) {
	problem := requireProblem(t, signInNewUser(t, startServer(t)), "POST /me/deletion", object{"phone": customerPhone})

	assert.Equal(t, "phoneMismatch", problem.Code)
}

func TestDeletionEndsTheSessions(t *testing.T) {
	owner := startDrive(t)

	owner.deleteAccount()

	assert.Equal(t, http.StatusUnauthorized, requireProblem(t, owner.Client, "GET /me", nil).Status)
}

func TestDeletionRemovesTheStoredObjects(t *testing.T) {
	owner := startDrive(t)
	owner.upload("plan.txt", "plan")
	require.NoError(t, standin.DeliverMail(t.Context(), owner.server.LMTPAddress, []byte("Subject: Trip\r\n\r\nHello"), owner.User.HomeAddress))

	owner.deleteAccount()

	owner.collectBlobs()
	assert.Zero(t, owner.countObjects())
}

func TestOwnersDeletionLeavesAMemberTheGroupAndTheirFiles(t *testing.T) {
	owner := startDrive(t)
	member := owner.signInOther()
	group := owner.createGroup(member)
	folder := requireJSON[generated.DriveFile](t, owner.Client, "POST /drive/folders", object{"id": uuid.New(), "name": "Trip", "groupId": group.ID})
	owner.upload("owner.txt", "owner", inFolder(folder))
	member.upload("member.txt", "member", inFolder(folder))

	owner.deleteAccount()

	assert.Equal(t, []string{"member.txt"}, member.listChildNames(folder))
}
