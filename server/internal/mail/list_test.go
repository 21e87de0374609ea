package mail_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/mail/mailtest"
)

func TestFolderPagesCoverMailOfOneInstantOnce(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	inboxID := fixture.GetFolderID(fixture.Home, mail.RoleInbox)
	var batch []mail.Incoming
	for range 5 {
		batch = append(batch, mail.Incoming{Raw: mailtest.Message{}.Encode(), FolderID: inboxID})
	}
	expected, err := fixture.Mails.Ingest(t.Context(), fixture.Home.ID, batch, nil)
	require.NoError(t, err)

	mails := readAllPages(t, func(request database.PageRequest) (database.Page[mail.Mail], error) {
		return fixture.Mails.ListFolderMails(t.Context(), fixture.User.ID, inboxID, request)
	})

	var actual []uuid.UUID
	for _, summary := range mails {
		actual = append(actual, summary.ID)
	}
	assert.ElementsMatch(t, expected, actual)
}

// readAllPages follows the cursors of a list, two mails at a time.
func readAllPages(t *testing.T, getPage func(database.PageRequest) (database.Page[mail.Mail], error)) []mail.Mail {
	var mails []mail.Mail
	for request := (database.PageRequest{Limit: 2}); ; {
		page, err := getPage(request)
		require.NoError(t, err)
		mails = append(mails, page.Items...)
		if page.NextCursor == nil {
			return mails
		}
		request.Cursor = *page.NextCursor
	}
}

func TestAllInboxesAreMergedNewestFirst(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	work := fixture.CreateIMAPAccount("wei@work.example")
	for index, account := range []mail.Account{work, fixture.Home, work, work, work} {
		fixture.DeliverTo(account, mail.RoleInbox, mailtest.Message{Subject: fmt.Sprint(index)})
	}
	fixture.DeliverTo(work, mail.RoleSpam, mailtest.Message{Subject: "Spam"})
	fixture.WithNewUser().Deliver(mailtest.Message{Subject: "Another user's"})

	actual := readAllPages(t, func(request database.PageRequest) (database.Page[mail.Mail], error) {
		return fixture.Mails.ListInboxMails(t.Context(), fixture.User.ID, request)
	})

	assert.Equal(t, []string{"4", "3", "2", "1", "0"}, mailtest.GetSubjects(actual))
}

func TestFoldersAreListedByRoleWithUnreadCounts(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	fixture.Deliver(mailtest.Message{})
	fixture.Triage(mail.ActionMarkRead, fixture.Deliver(mailtest.Message{}))
	fixture.DeliverTo(fixture.Home, mail.RoleSpam, mailtest.Message{})

	folders, err := fixture.Mails.ListFolders(t.Context(), fixture.User.ID, fixture.Home.ID)

	require.NoError(t, err)
	var actual []string
	for _, folder := range folders {
		actual = append(actual, fmt.Sprint(folder.Role, " ", folder.UnreadCount))
	}
	assert.Equal(t, []string{"inbox 1", "sent 0", "drafts 0", "trash 0", "spam 1", "archive 0"}, actual)
}

func TestAccountCountsOnlyUnreadInboxMail(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	fixture.Deliver(mailtest.Message{})
	fixture.DeliverTo(fixture.Home, mail.RoleSpam, mailtest.Message{})

	actual, err := fixture.Mails.GetAccountSummary(t.Context(), fixture.User.ID, fixture.Home.ID)

	require.NoError(t, err)
	assert.Equal(t, 1, actual.UnreadCount)
}

func TestDisplayNameIsOneLine(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)

	actual, err := fixture.Mails.UpdateIdentity(t.Context(), fixture.User.ID, fixture.Home.ID, " Wang\r\nFang ", "Best,\nFang")

	require.NoError(t, err)
	assert.Equal(t, "Wang Fang", actual.DisplayName)
	assert.Equal(t, "Best,\nFang", actual.Signature)
}

func TestFindHomeAccountAcceptsSpellingsOfTheAddress(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	number, _, _ := strings.Cut(fixture.Home.Address, "@")

	for _, format := range []string{"%s@DialPost.example", "%s+shop@dialpost.example", "+86%s@dialpost.example"} {
		actual, err := fixture.Mails.FindHomeAccount(t.Context(), fmt.Sprintf(format, number))

		require.NoError(t, err, format)
		assert.Equal(t, fixture.Home.ID, actual.ID)
	}
}

func TestDetachedUserHasNoMailbox(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	require.NoError(t, fixture.DB.Exec("UPDATE users SET phone = NULL, detached_at = ?", fixture.Clock.Now()).Error)

	_, err := fixture.Mails.FindHomeAccount(t.Context(), fixture.Home.Address)

	assert.ErrorIs(t, err, mail.ErrMailboxNotFound)
}
