package sharelink_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/mail/mailtest"
	"dialpost.example/server/internal/sharelink"
)

type linkFixture struct {
	*mailtest.Fixture
	t     *testing.T
	links *sharelink.Service
}

func newFixture(t *testing.T) linkFixture {
	t.Parallel()
	f := mailtest.New(t)
	return linkFixture{f, t, &sharelink.Service{DB: f.DB, Clock: f.Clock, Events: f.Events, Mails: f.Mails, PublicURL: "https://dialpost.example"}}
}

func (f linkFixture) shareMail(mailID uuid.UUID) sharelink.Link {
	link, err := f.links.ShareMail(f.t.Context(), f.User.ID, mailID)
	require.NoError(f.t, err)
	return link
}

func (f linkFixture) renderPage(message mailtest.Message, options sharelink.PageOptions) string {
	page, err := f.links.RenderPage(f.t.Context(), f.shareMail(f.Deliver(message)).Token, options)
	require.NoError(f.t, err)
	return string(page.HTML)
}

func (f linkFixture) visitLink(link sharelink.Link) error {
	_, err := f.links.RenderPage(f.t.Context(), link.Token, sharelink.PageOptions{})
	return err
}

func TestLinkWorksForSevenDays(t *testing.T) {
	f := newFixture(t)
	link := f.shareMail(f.Deliver(mailtest.Message{}))
	f.Clock.Advance(7*24*time.Hour - time.Second)
	require.NoError(t, f.visitLink(link))

	f.Clock.Advance(time.Second)

	assert.ErrorIs(t, f.visitLink(link), sharelink.ErrGone)
}

func TestSharingAgainRenewsTheSameURL(t *testing.T) {
	f := newFixture(t)
	first := f.shareMail(f.Deliver(mailtest.Message{}))
	f.Clock.Advance(24 * time.Hour)

	second := f.shareMail(*first.MailID)

	assert.Equal(t, first.URL, second.URL)
	assert.Equal(t, 24*time.Hour, second.ExpiresAt.Sub(first.ExpiresAt))
}

func TestSharingAgainDoesNotReviveAnExpiredURL(t *testing.T) {
	f := newFixture(t)
	expired := f.shareMail(f.Deliver(mailtest.Message{}))
	f.Clock.Advance(sharelink.Lifetime)

	renewed := f.shareMail(*expired.MailID)

	require.ErrorIs(t, f.visitLink(expired), sharelink.ErrGone)
	assert.NoError(t, f.visitLink(renewed))
}

func TestDeletingTheMailEndsItsLink(t *testing.T) {
	f := newFixture(t)
	link := f.shareMail(f.DeliverTo(f.Home, mail.RoleTrash, mailtest.Message{}))

	f.Triage(mail.ActionDeleteForever, *link.MailID)

	assert.ErrorIs(t, f.visitLink(link), sharelink.ErrGone)
}

func TestListHasOnlyTheUsersActiveLinks(t *testing.T) {
	f := newFixture(t)
	f.shareMail(f.Deliver(mailtest.Message{Subject: "Expired"}))
	f.Clock.Advance(sharelink.Lifetime)
	other := linkFixture{f.WithNewUser(), t, f.links}
	other.shareMail(other.Deliver(mailtest.Message{Subject: "Another user's"}))
	expected := f.shareMail(f.Deliver(mailtest.Message{Subject: "Active"}))

	page, err := f.links.ListLinks(t.Context(), f.User.ID, database.PageRequest{Limit: 10})

	require.NoError(t, err)
	assert.Equal(t, []sharelink.Link{expected}, page.Items)
}

func TestPageOmitsBcc(t *testing.T) {
	actual := newFixture(t).renderPage(mailtest.Message{Headers: []string{"Cc: open@x.example", "Bcc: hidden@x.example"}}, sharelink.PageOptions{})

	assert.Contains(t, actual, "open@x.example")
	assert.NotContains(t, actual, "hidden@x.example")
}

func TestPageKeepsMarkupInHeadersAsText(t *testing.T) {
	message := mailtest.Message{From: `"<script>" <a@x.example>`, Subject: `"><script>`, HTML: "<script>1</script>text"}

	actual := newFixture(t).renderPage(message, sharelink.PageOptions{})

	assert.Contains(t, actual, "&lt;script&gt;")
	assert.NotContains(t, actual, "<script")
}

func TestPageLoadsRemoteImagesOnlyOnRequest(t *testing.T) {
	f := newFixture(t)
	message := mailtest.Message{HTML: `<img src="https://tracker.example/a.png">`}

	assert.NotContains(t, f.renderPage(message, sharelink.PageOptions{}), "tracker.example")
	assert.Contains(t, f.renderPage(message, sharelink.PageOptions{AllowRemoteImages: true}), "tracker.example")
}

func TestPageFollowsTheBrowsersLanguage(t *testing.T) {
	for acceptLanguage, expected := range map[string]string{
		"zh-CN,zh;q=0.9": "链接已失效", "zh-TW": "链接已失效", "en-GB,zh;q=0.5": "no longer works", "fr": "no longer works", "": "no longer works",
	} {
		page, err := sharelink.RenderGonePage(acceptLanguage)

		require.NoError(t, err)
		assert.Contains(t, string(page.HTML), expected, acceptLanguage)
	}
}
