package mail_test

import (
	"errors"
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/mail/mailtest"
	"dialpost.example/server/internal/quota"
)

func getUsedBytes(t *testing.T, fixture *mailtest.Fixture) int64 {
	usage, err := quota.GetUsage(fixture.DB, fixture.User.ID)
	require.NoError(t, err)
	return usage.UsedBytes
}

func TestDeliverKeepsTheRawMessage(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	message := mailtest.Message{Subject: "Plan"}
	mailID := fixture.Deliver(message)

	var stored mail.Mail
	require.NoError(t, fixture.DB.Take(&stored, mailID).Error)
	actual, err := fixture.Mails.Blobs.ReadAll(t.Context(), *stored.RawBlobID)

	require.NoError(t, err)
	assert.Equal(t, message.Encode(), actual)
}

func TestDeliverStoresAttachmentContent(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	mailID := fixture.Deliver(mailtest.Message{Files: []mailtest.File{{Name: "a.pdf", Content: "first"}, {Name: "预算.pdf", Content: "second"}}})

	attachment := fixture.GetMail(mailID).Attachments[1]
	actual, err := fixture.Mails.Blobs.ReadAll(t.Context(), attachment.BlobID)

	require.NoError(t, err)
	assert.Equal(t, "预算.pdf", attachment.Name)
	assert.Equal(t, "second", string(actual))
}

func TestDeliverKeepsAMessageThatIsNotMail(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	mailID := uuid.New()

	require.NoError(t, fixture.Mails.Deliver(t.Context(), fixture.Home, mailID, []byte("just \x00 some words"), mail.RoleInbox))

	assert.Contains(t, fixture.GetMail(mailID).Body.Text, "some words")
}

func TestDeliverSkipsAStoredID(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	message := mailtest.Message{Subject: "Once"}
	mailID := fixture.Deliver(message)

	require.NoError(t, fixture.Mails.Deliver(t.Context(), fixture.Home, mailID, message.Encode(), mail.RoleInbox))

	assert.Equal(t, []string{"Once"}, fixture.ListSubjects(mail.RoleInbox))
	assert.EqualValues(t, len(message.Encode()), getUsedBytes(t, fixture))
}

func TestDeliverAnnouncesInboxMailButNotSpam(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	events, unsubscribe := fixture.Events.Subscribe(t.Context(), fixture.User.ID)
	defer unsubscribe()
	<-events

	fixture.DeliverTo(fixture.Home, mail.RoleSpam, mailtest.Message{})
	expected := fixture.Deliver(mailtest.Message{})

	actual := <-events
	for actual.Action != event.ActionReceived {
		actual = <-events
	}
	assert.Equal(t, expected, actual.ID)
}

func TestIMAPMailUsesNoQuota(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)

	fixture.DeliverTo(fixture.CreateIMAPAccount("wei@work.example"), mail.RoleInbox, mailtest.Message{})

	assert.Zero(t, getUsedBytes(t, fixture))
}

func TestIngestStoresNothingWhenTheCallbackFails(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	batch := []mail.Incoming{{Raw: mailtest.Message{}.Encode(), FolderID: fixture.GetFolderID(fixture.Home, mail.RoleInbox)}}
	expected := errors.New("callback failed")

	_, err := fixture.Mails.Ingest(t.Context(), fixture.Home.ID, batch, func(*gorm.DB, []uuid.UUID) error { return expected })

	require.ErrorIs(t, err, expected)
	assert.Empty(t, fixture.ListSubjects(mail.RoleInbox))
}

func TestIngestRefusesAFolderOfAnotherAccount(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	other := fixture.WithNewUser()
	batch := []mail.Incoming{{Raw: mailtest.Message{}.Encode(), FolderID: other.GetFolderID(other.Home, mail.RoleInbox)}}

	_, err := fixture.Mails.Ingest(t.Context(), fixture.Home.ID, batch, nil)

	assert.True(t, apperror.HasKind(err, apperror.NotFound))
}

func TestDatabaseHoldsNoMailText(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	fixture.Deliver(mailtest.Message{
		From: "secret <secret@studio.example>", To: "secret@dialpost.example", Subject: "secret", HTML: "secret",
		Headers: []string{"Message-ID: <secret@studio.example>"}, Files: []mailtest.File{{Name: "secret.pdf", Content: "secret"}},
	})

	for _, table := range []string{"mails", "mail_bodies", "mail_attachments", "mail_tokens", "correspondents"} {
		var dump string
		require.NoError(t, fixture.DB.Raw("SELECT stored::text FROM "+table+" AS stored").Scan(&dump).Error)
		assert.NotContains(t, dump, "secret", table)
		assert.NotContains(t, dump, fmt.Sprintf("%x", "secret"), table)
	}
}

func TestRenderBodyEmbedsInlineImages(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	detail := fixture.GetMail(fixture.Deliver(mailtest.Message{
		HTML: `<img src="cid:logo">`, Files: []mailtest.File{{Name: "logo.png", ContentID: "logo", Content: "pixels"}},
	}))

	actual, err := fixture.Mails.RenderBody(t.Context(), detail, true)

	require.NoError(t, err)
	assert.Contains(t, actual, `src="data:image/png;base64,cGl4ZWxz"`)
	assert.False(t, detail.HasAttachments)
}

func TestRenderBodyBoundsARepeatedImage(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	detail := fixture.GetMail(fixture.Deliver(mailtest.Message{
		HTML:  strings.Repeat(`<img src="cid:photo">`, 100),
		Files: []mailtest.File{{Name: "photo.png", ContentID: "photo", Content: strings.Repeat("x", 1<<20)}},
	}))

	actual, err := fixture.Mails.RenderBody(t.Context(), detail, true)

	require.NoError(t, err)
	assert.Equal(t, 16, strings.Count(actual, "data:image/png"))
}

func TestOversizedInlineImageIsListedAsAFile(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)

	mailID := fixture.Deliver(mailtest.Message{
		HTML: `<img src="cid:photo">`, Files: []mailtest.File{{Name: "photo.png", ContentID: "photo", Content: strings.Repeat("x", 8<<20+1)}},
	})

	assert.Len(t, fixture.GetMail(mailID).ListFiles(), 1)
}
