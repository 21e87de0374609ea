package tests

import (
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/mimeparse"
)

const threadedMailWithFiles = `From: Maya Chen <maya@harbour.example>
Subject: Launch plan
Message-ID: <second@harbour.example>
References: <first@harbour.example>
Content-Type: multipart/mixed; boundary=part

--part
Content-Type: text/html

<p>See the chart</p><img src="cid:chart">
--part
Content-Type: image/png; name=chart.png
Content-ID: <chart>

chart pixels
--part
Content-Type: application/pdf
Content-Disposition: attachment; filename=plan.pdf

plan pages
--part--
`

func (a author) composeResponse(original generated.Mail, mode generated.ComposeMode) generated.Composition {
	composition := a.composeMail(outsideAddress)
	composition.Original = &generated.OriginalReference{MailID: original.ID, Mode: mode, QuoteHeader: "Maya <maya> wrote:", IsQuoted: true}
	return composition
}

func (a author) sendAndParse(composition generated.Composition) *mimeparse.Message {
	a.t.Helper()
	a.sendMail(composition)
	require.Len(a.t, a.listRelayed(), 1)
	return mimeparse.Parse([]byte(a.listRelayed()[0].Raw))
}

func TestReplyContinuesTheThread(t *testing.T) {
	sender := newAuthor(t, startServer(t))

	actual := sender.sendAndParse(sender.composeResponse(sender.receiveMail(threadedMailWithFiles), "reply"))

	assert.Equal(t, "second@harbour.example", actual.InReplyTo)
	assert.Equal(t, []string{"first@harbour.example", "second@harbour.example"}, actual.References)
}

func TestReplyQuotesTheOriginalWithItsInlineImage(t *testing.T) {
	sender := newAuthor(t, startServer(t))

	actual := sender.sendAndParse(sender.composeResponse(sender.receiveMail(threadedMailWithFiles), "reply"))

	assert.Regexp(t, `(?s)Hello.*Maya &lt;maya&gt; wrote:.*<blockquote.*See the chart.*cid:chart`, actual.Body.HTML)
	expected := []mimeparse.Attachment{{Name: "chart.png", MIME: "image/png", ContentID: "chart", Inline: true, Content: []byte("chart pixels")}}
	assert.Equal(t, expected, actual.Attachments)
}

func TestForwardCarriesTheOriginalsAttachment(t *testing.T) {
	sender := newAuthor(t, startServer(t))
	original := sender.receiveMail(threadedMailWithFiles)
	composition := sender.composeResponse(original, "forward")
	composition.Attachments = []generated.OutgoingAttachment{{ID: original.Attachments[0].ID, Origin: "mail", Name: "plan.pdf", Mime: "application/pdf"}}

	actual := sender.sendAndParse(composition)

	require.Len(t, actual.Attachments, 2)
	assert.Equal(t, "plan pages", string(actual.Attachments[1].Content))
}

func TestQuoteOfAnotherUsersMailIsRefused(t *testing.T) {
	server := startServer(t)
	owner, other := newAuthor(t, server), newAuthor(t, server)

	composition := other.composeResponse(owner.receiveMail(threadedMailWithFiles), "forward")

	assert.Equal(t, "originalMissing", other.requireRefusal(composition))
}

func TestAttachmentOfAnotherUserIsRefused(t *testing.T) {
	server := startServer(t)
	owner, other := newAuthor(t, server), newAuthor(t, server)
	composition := other.composeMail(outsideAddress)
	composition.Attachments = append(composition.Attachments, owner.uploadFile("drive", "plan.pdf", []byte("plan")))

	assert.Equal(t, "attachmentMissing", other.requireRefusal(composition))
}

func TestMailPastFiftyMegabytesIsRefusedWhateverSizeItDeclares(t *testing.T) {
	sender := newAuthor(t, startServer(t))
	attachment := sender.uploadFile("temporary", "scan.pdf", make([]byte, 1<<20))
	attachment.SizeBytes = 1
	composition := sender.composeMail(outsideAddress)
	for range 50 {
		composition.Attachments = append(composition.Attachments, attachment)
	}

	problem := apitest.RequireProblem(t, sender.Client, "PUT /outbox/"+uuid.NewString(), generated.SendRequest{Composition: composition})

	assert.Equal(t, "mailTooLarge", problem.Code)
}

func TestLinkedFileGoesAsWorkingDriveLink(t *testing.T) {
	sender := newAuthor(t, startServer(t))
	attachment := sender.uploadFile("drive", "film.pdf", []byte("film"))
	attachment.IsLink = true
	composition := sender.composeMail(outsideAddress)
	composition.Attachments = append(composition.Attachments, attachment)

	actual := sender.sendAndParse(composition)

	assert.Empty(t, actual.Attachments)
	linkPath := regexp.MustCompile(`/s/\w+`).FindString(actual.Body.HTML)
	assert.Contains(t, string(apitest.RequireSuccess(t, sender.Client, "GET "+linkPath, nil)), "film.pdf")
}

const forwardedFileBytes = 1 << 20

func (a author) composeForwardWithFile() generated.Composition {
	original := a.receiveMail("Content-Type: multipart/mixed; boundary=part\r\n\r\n--part\r\n" +
		"Content-Type: video/mp4; name=film.mp4\r\n\r\n" + strings.Repeat("x", forwardedFileBytes) + "\r\n--part--\r\n")
	composition := a.composeResponse(original, "forward")
	composition.Attachments = []generated.OutgoingAttachment{{ID: original.Attachments[0].ID, Origin: "mail", Name: "film.mp4", Mime: "video/mp4"}}
	return composition
}

func TestForwardedAttachmentsCountTowardsTheSizeLimit(t *testing.T) {
	sender := newAuthor(t, startServer(t))
	composition := sender.composeForwardWithFile()
	composition.Attachments = slices.Repeat(composition.Attachments, 50)

	assert.Equal(t, "mailTooLarge", sender.requireRefusal(composition))
}

func TestLinkedForwardedAttachmentGoesAsWorkingDriveLink(t *testing.T) {
	sender := newAuthor(t, startServer(t))
	composition := sender.composeForwardWithFile()
	composition.Attachments[0].IsLink = true

	actual := sender.sendAndParse(composition)

	assert.Empty(t, actual.Attachments)
	linkPath := regexp.MustCompile(`/s/\w+`).FindString(actual.Body.HTML)
	assert.Len(t, apitest.RequireSuccess(t, sender.Client, "GET "+linkPath+"/files/0", nil), forwardedFileBytes)
}
