package mail_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/mail/mailtest"
)

func TestTriageLeavesMailInTheExpectedFolder(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	for name, testCase := range map[string]struct {
		actions  []mail.Action
		expected mail.Role
	}{
		"archive":                       {[]mail.Action{mail.ActionArchive}, mail.RoleArchive},
		"spam":                          {[]mail.Action{mail.ActionSpam}, mail.RoleSpam},
		"not spam":                      {[]mail.Action{mail.ActionSpam, mail.ActionNotSpam}, mail.RoleInbox},
		"not spam outside Spam":         {[]mail.Action{mail.ActionArchive, mail.ActionNotSpam}, mail.RoleArchive},
		"repeated trash":                {[]mail.Action{mail.ActionTrash, mail.ActionTrash}, mail.RoleTrash},
		"restore after repeated trash":  {[]mail.Action{mail.ActionArchive, mail.ActionTrash, mail.ActionTrash, mail.ActionRestore}, mail.RoleArchive},
		"repeated restore":              {[]mail.Action{mail.ActionTrash, mail.ActionRestore, mail.ActionRestore}, mail.RoleInbox},
		"delete forever from the Inbox": {[]mail.Action{mail.ActionDeleteForever}, mail.RoleInbox},
	} {
		mailID := fixture.Deliver(mailtest.Message{})

		for _, action := range testCase.actions {
			fixture.Triage(action, mailID)
		}

		assert.Equal(t, testCase.expected, fixture.GetMail(mailID).Role, name)
	}
}

func TestMarkUnreadReversesMarkRead(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	mailID := fixture.Deliver(mailtest.Message{})
	fixture.Triage(mail.ActionMarkRead, mailID)
	require.True(t, fixture.GetMail(mailID).Read)

	fixture.Triage(mail.ActionMarkUnread, mailID)

	assert.False(t, fixture.GetMail(mailID).Read)
}

func TestTrashUsesEachMailsOwnAccount(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	work := fixture.CreateIMAPAccount("wei@work.example")
	workMailID := fixture.DeliverTo(work, mail.RoleInbox, mailtest.Message{})

	fixture.Triage(mail.ActionTrash, fixture.Deliver(mailtest.Message{Subject: "Home"}), workMailID)

	assert.Equal(t, []string{"Home"}, fixture.ListSubjects(mail.RoleTrash))
	assert.Equal(t, fixture.GetFolderID(work, mail.RoleTrash), fixture.GetMail(workMailID).FolderID)
}

func TestMoveToAnotherAccountIsRefused(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	folderID := fixture.GetFolderID(fixture.CreateIMAPAccount("wei@work.example"), mail.RoleInbox)
	request := mail.TriageRequest{MailIDs: []uuid.UUID{fixture.Deliver(mailtest.Message{})}, Action: mail.ActionMove, FolderID: &folderID}

	err := fixture.Mails.Triage(t.Context(), fixture.User.ID, request)

	assert.ErrorContains(t, err, "folderInOtherAccount")
}

func TestTriageOfAnotherUsersMailIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	request := mail.TriageRequest{MailIDs: []uuid.UUID{fixture.WithNewUser().Deliver(mailtest.Message{})}, Action: mail.ActionTrash}

	err := fixture.Mails.Triage(t.Context(), fixture.User.ID, request)

	assert.True(t, apperror.HasKind(err, apperror.NotFound))
}

func TestHookSeesOnlyMailThatChanges(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	readID, unreadID := fixture.Deliver(mailtest.Message{}), fixture.Deliver(mailtest.Message{})
	fixture.Triage(mail.ActionMarkRead, readID)
	var actual []mail.Change
	fixture.Mails.OnChange = func(_ *gorm.DB, change mail.Change) error {
		actual = append(actual, change)
		return nil
	}

	fixture.Triage(mail.ActionMarkRead, readID, unreadID)

	assert.Equal(t, []mail.Change{{AccountID: fixture.Home.ID, MailIDs: []uuid.UUID{unreadID}, Read: new(true)}}, actual)
}

func TestFailedHookCancelsTheChange(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	mailID := fixture.Deliver(mailtest.Message{})
	fixture.Mails.OnChange = func(*gorm.DB, mail.Change) error { return errors.New("hook failed") }

	err := fixture.Mails.Triage(t.Context(), fixture.User.ID, mail.TriageRequest{MailIDs: []uuid.UUID{mailID}, Action: mail.ActionTrash})

	require.Error(t, err)
	assert.Equal(t, mail.RoleInbox, fixture.GetMail(mailID).Role)
}

func TestRepeatedDeleteForeverReleasesQuotaOnce(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	kept := mailtest.Message{Subject: "Kept"}
	fixture.Deliver(kept)
	mailID := fixture.DeliverTo(fixture.Home, mail.RoleTrash, mailtest.Message{})

	fixture.Triage(mail.ActionDeleteForever, mailID)
	fixture.Triage(mail.ActionDeleteForever, mailID)

	assert.EqualValues(t, len(kept.Encode()), getUsedBytes(t, fixture))
}

func TestEmptyTrashDeletesOnlyTrash(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	fixture.Deliver(mailtest.Message{Subject: "Kept"})
	fixture.DeliverTo(fixture.Home, mail.RoleTrash, mailtest.Message{Subject: "Deleted"})

	require.NoError(t, fixture.Mails.EmptyFolder(t.Context(), fixture.User.ID, fixture.GetFolderID(fixture.Home, mail.RoleTrash)))

	assert.Equal(t, []string{"Kept"}, searchSubjects(t, fixture, "hello"))
}

func TestInboxCannotBeEmptied(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)

	err := fixture.Mails.EmptyFolder(t.Context(), fixture.User.ID, fixture.GetFolderID(fixture.Home, mail.RoleInbox))

	assert.ErrorContains(t, err, "folderNotEmptiable")
}
