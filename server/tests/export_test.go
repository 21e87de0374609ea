package tests

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"maps"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/internal/mimeparse"
)

// downloadExport returns the content of each file in the archive, by path.
func downloadExport(t *testing.T, client *apiclient.Client, kind string) map[string]string {
	t.Helper()
	content := apitest.RequireSuccess(t, client, "GET /me/export/"+kind, nil)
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

func TestMailExportQuotesBodyLinesThatLookLikeSeparators(t *testing.T) {
	owner := newAuthor(t, startServer(t))
	owner.receiveMail("Subject: Trip\r\n\r\nFrom Hangzhou\r\n>From there\r\n")

	mbox := downloadExport(t, owner.Client, "mail")[owner.User.HomeAddress+"/Inbox.mbox"]

	assert.Regexp(t, "^From MAILER-DAEMON .+\nSubject: Trip\n\n>From Hangzhou\n>>From there\n\n$", mbox)
}

func TestMailExportHasTheTextOfDrafts(t *testing.T) {
	owner := newAuthor(t, startServer(t))
	draft := owner.composeMail(outsideAddress)
	draft.Subject = "Unfinished"
	apitest.RequireSuccess(t, owner.Client, "PUT /drafts/"+uuid.NewString(), draft)

	assert.Contains(t, downloadExport(t, owner.Client, "mail")[owner.User.HomeAddress+"/Drafts.mbox"], "Subject: Unfinished")
}

// exportProviderMail imports raw from a custom folder of an IMAP account, and returns it as it is exported.
func exportProviderMail(t *testing.T, raw string) string {
	t.Helper()
	server := startServer(t)
	client := signInNewUser(t, server)
	server.StandIns.Provider.CreateEmptyMailbox(providerAddress).AddMessage("工作", []byte(raw), time.Now())
	importProviderAccount(t, client)
	_, message, _ := strings.Cut(downloadExport(t, client, "mail")[providerAddress+"/工作.mbox"], "\n")
	return message
}

func TestExportedIMAPMailParsesAsTheOriginal(t *testing.T) {
	raw := strings.ReplaceAll(`From: Maya Chen <maya@harbour.example>
To: jo@post.example
Cc: lin@post.example
Bcc: wei@post.example
Reply-To: desk@harbour.example
Subject: =?UTF-8?b?6aKE566X?=
Message-ID: <2@harbour.example>
In-Reply-To: <1@harbour.example>
References: <0@harbour.example> <1@harbour.example>
Content-Type: multipart/mixed; boundary=b

--b
Content-Type: text/html

<p>Hello <img src="cid:logo"></p>
--b
Content-Type: image/png; name=logo.png
Content-ID: <logo>

logo
--b
Content-Type: application/pdf
Content-Disposition: attachment; filename=plan.pdf

plan
--b--
`, "\n", "\r\n")
	expected := mimeparse.Parse([]byte(raw))

	actual := mimeparse.Parse([]byte(exportProviderMail(t, raw)))

	// The fields' values are compared, and not their spelling. The export's date is the time of receipt.
	actual.Header, actual.Date = expected.Header, expected.Date
	assert.Equal(t, expected, actual)
}

func TestIMAPMailWithoutASenderIsExported(t *testing.T) {
	assert.Contains(t, exportProviderMail(t, "Subject: Plan\r\n\r\nHello\r\n"), "\nSubject: Plan\n")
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
	apitest.RequireSuccess(t, client, "PUT /notes/"+uuid.NewString(), object{"title": "../Ideas", "body": "Tea", "baseRevision": 0, "editorId": uuid.New()})

	assert.Equal(t, []string{"../Ideas\n\nTea\n"}, slices.Collect(maps.Values(downloadExport(t, client, "notes"))))
}
