package mail_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/mail/mailtest"
)

func searchMails(t *testing.T, fixture *mailtest.Fixture, request mail.SearchRequest) []mail.Mail {
	return readAllPages(t, func(pageRequest database.PageRequest) (database.Page[mail.Mail], error) {
		return fixture.Mails.SearchMails(t.Context(), fixture.User.ID, request, pageRequest)
	})
}

func searchSubjects(t *testing.T, fixture *mailtest.Fixture, text string) []string {
	return mailtest.GetSubjects(searchMails(t, fixture, mail.SearchRequest{Text: text}))
}

func TestSearchCoversEveryField(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	fixture.Deliver(mailtest.Message{Subject: "Other"})
	fixture.Deliver(mailtest.Message{
		From: "陈静 <jing@tea.example>", To: "Maya <maya@harbour.example>", Headers: []string{"Cc: zoe@library.example"},
		Subject: "Launch", HTML: "<p>安装操作系统 at the Café</p>", Files: []mailtest.File{{Name: "budget.pdf", Content: "x"}},
	})

	for _, text := range []string{"陈", "jing@tea", "MAYA", "zoe", "laun", "操作系统", "cafe", "budget.pdf"} {
		assert.Equal(t, []string{"Launch"}, searchSubjects(t, fixture, text), text)
	}
}

func TestSearchPagesNewestFirst(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	for index := range 5 {
		fixture.Deliver(mailtest.Message{Subject: fmt.Sprint(index), HTML: "invoice"})
	}

	assert.Equal(t, []string{"4", "3", "2", "1", "0"}, searchSubjects(t, fixture, "invoice"))
}

func TestSearchPagesAcrossYears(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	var batch []mail.Incoming
	var expected []string
	for _, ageDays := range []int{0, 1, 13, 14, 15, 27, 28, 29, 42, 400, 401, 402, 4000} {
		expected = append(expected, fmt.Sprint(ageDays))
		batch = append(batch, mail.Incoming{
			Raw:        mailtest.Message{Subject: fmt.Sprint(ageDays), HTML: "invoice"}.Encode(),
			FolderID:   fixture.GetFolderID(fixture.Home, mail.RoleInbox),
			ReceivedAt: fixture.Clock.Now().AddDate(0, 0, -ageDays),
		})
	}
	_, err := fixture.Mails.Ingest(t.Context(), fixture.Home.ID, batch, nil)
	require.NoError(t, err)

	assert.Equal(t, expected, searchSubjects(t, fixture, "invoice"))
}

func TestSearchFindsOldMailWhenRecentMailHasNoHit(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	fixture.Deliver(mailtest.Message{Subject: "Invoice"})
	fixture.Clock.Advance(365 * 24 * time.Hour)
	fixture.Deliver(mailtest.Message{Subject: "Other"})

	assert.Equal(t, []string{"Invoice"}, searchSubjects(t, fixture, "invoice"))
}

func TestSearchFilters(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	work := fixture.CreateIMAPAccount("wei@work.example")
	fixture.Deliver(mailtest.Message{Subject: "Unread"})
	starredID := fixture.Deliver(mailtest.Message{Subject: "Starred"})
	fixture.Triage(mail.ActionStar, starredID)
	fixture.Triage(mail.ActionMarkRead, starredID,
		fixture.Deliver(mailtest.Message{Subject: "Attached", Files: []mailtest.File{{Name: "a.pdf", Content: "x"}}}),
		fixture.DeliverTo(work, mail.RoleInbox, mailtest.Message{Subject: "Work"}))

	for expected, request := range map[string]mail.SearchRequest{
		"Unread": {Unread: true}, "Starred": {Starred: true}, "Attached": {HasAttachments: true}, "Work": {AccountID: &work.ID},
	} {
		for _, request.Text = range []string{"", "hello"} {
			assert.Equal(t, []string{expected}, mailtest.GetSubjects(searchMails(t, fixture, request)))
		}
	}
}

func TestSearchForPunctuationFindsNothing(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	fixture.Deliver(mailtest.Message{})

	assert.Empty(t, searchSubjects(t, fixture, `%'*`))
}

func TestSearchOmitsAnotherUsersMail(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	fixture.WithNewUser().Deliver(mailtest.Message{Subject: "Private"})

	assert.Empty(t, searchSubjects(t, fixture, "private"))
	assert.Empty(t, searchSubjects(t, fixture, ""))
}

func TestSearchShowsTheMatchOfALongBody(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	fixture.Deliver(mailtest.Message{HTML: "<p>" + strings.Repeat("Filler text. ", 50) + "</p><p>The gate code is 4711.</p>"})

	actual := searchMails(t, fixture, mail.SearchRequest{Text: "gate"})

	assert.Equal(t, "The gate code is 4711.", actual[0].Snippet)
}

func TestSearchReturnsALabelledMailOnce(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	account := fixture.CreateIMAPAccount("wei@labels.example")
	raw := mailtest.Message{Subject: "Labelled"}.Encode()
	_, err := fixture.Mails.Ingest(t.Context(), account.ID, []mail.Incoming{
		{Raw: raw, FolderID: fixture.GetFolderID(account, mail.RoleInbox)},
		{Raw: raw, FolderID: fixture.GetFolderID(account, mail.RoleArchive)},
	}, nil)
	require.NoError(t, err)

	assert.Equal(t, []string{"Labelled"}, searchSubjects(t, fixture, "labelled"))
}
