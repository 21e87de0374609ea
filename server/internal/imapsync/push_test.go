package imapsync_test

import (
	"strings"
	"sync"
	"testing"

	"github.com/emersion/go-imap/v2"
	"github.com/stretchr/testify/assert"

	"dialpost.example/server/internal/mail"
)

func TestFlagsReachTheProvider(t *testing.T) {
	f := newSyncedFixture(t, "a", "b")

	f.Triage(mail.ActionMarkRead, f.getMailID("Inbox", "a"))
	f.Triage(mail.ActionStar, f.getMailID("Inbox", "b"))

	f.waitForRemote("INBOX", "a read", "b starred")
}

func TestMoveCreatesAMissingFolderAtTheProvider(t *testing.T) {
	f := newSyncedFixture(t, "a", "b")

	f.Triage(mail.ActionArchive, f.getMailID("Inbox", "a"))

	f.waitForRemote("Archive", "a")
	f.waitForRemote("INBOX", "b")
}

func TestMovedMailKeepsItsIdentity(t *testing.T) {
	f := newSyncedFixture(t, "a")
	mailID := f.getMailID("Inbox", "a")

	f.Triage(mail.ActionArchive, mailID)

	f.waitForLinks()
	assert.Equal(t, []string{"a"}, f.describeFolder("Archive"))
	assert.Equal(t, mailID, f.getMailID("Archive", "a"))
}

func TestRestoredMailRaisesNoAlert(t *testing.T) {
	f := newSyncedFixture(t, "a")
	mailID := f.getMailID("Inbox", "a")
	f.Triage(mail.ActionTrash, mailID)
	f.waitForRemote("Trash", "a")

	f.Triage(mail.ActionRestore, mailID)

	f.waitForRemote("INBOX", "a")
	f.waitForLinks()
	assert.Zero(t, f.alertCount.Load())
}

func TestPermanentDeletionReachesTheProvider(t *testing.T) {
	f := newSyncedFixture(t, "a", "b")
	f.stopSync()
	mailID := f.getMailID("Inbox", "a")
	f.Triage(mail.ActionTrash, mailID)
	f.Triage(mail.ActionDeleteForever, mailID)

	f.startSync()

	f.waitForLinks()
	assert.Equal(t, []string{"b"}, f.remote.describeFolder("INBOX"))
	assert.Empty(t, f.remote.describeFolder("Trash"))
}

func TestChangesDuringAnOutageArriveInOrder(t *testing.T) {
	f := newSyncedFixture(t, "a")
	f.proxy.setScript(script{isDown: true})
	f.proxy.cutConnections()
	f.waitForStatus(mail.StatusUnreachable)
	mailID := f.getMailID("Inbox", "a")
	for _, action := range []mail.Action{mail.ActionMarkRead, mail.ActionTrash, mail.ActionStar, mail.ActionMarkUnread, mail.ActionArchive} {
		f.Triage(action, mailID)
	}

	f.proxy.setScript(script{})

	f.advanceUntil("the account works again", func() bool { return f.getAccount().Status == mail.StatusOK })
	f.waitForRemote("Archive", "a starred")
}

func TestSyncDoesNotUndoAPendingChange(t *testing.T) {
	f := newSyncedFixture(t, "a")
	f.waitForIdle()
	mailID := f.getMailID("Inbox", "a")
	// The user acts after the worker has pushed, and just as it asks for the provider's flags.
	starMail := sync.OnceFunc(func() { f.Triage(mail.ActionStar, mailID) })
	f.proxy.setScript(script{answerCommand: func(command string) string {
		if strings.HasPrefix(command, "UID FETCH") {
			starMail()
		}
		return answerMatching("^UID STORE", "* OK never completed")(command)
	}})

	f.remote.addFlag("INBOX", "a", imap.FlagSeen)

	f.waitForLocal("Inbox", "a read starred")
}

func TestMoveWithoutExtensionsExpungesNothing(t *testing.T) {
	f := newFixture(t)
	f.proxy.setScript(script{hiddenCapabilities: "MOVE|UIDPLUS|CONDSTORE"})
	f.remote.appendRaw("INBOX", buildMessage("other"), imap.FlagDeleted)
	f.remote.addMessages("INBOX", "a")
	f.importAccount()

	f.Triage(mail.ActionArchive, f.getMailID("Inbox", "a"))

	f.waitForLinks()
	assert.Equal(t, []string{"a deleted", "other deleted"}, f.remote.describeFolder("INBOX"))
	assert.Equal(t, [][]string{nil, {"a"}}, [][]string{f.describeFolder("Inbox"), f.describeFolder("Archive")})
}

func TestMoveWithoutMoveExtensionExpungesOnlyItsOwnUID(t *testing.T) {
	f := newFixture(t)
	f.proxy.setScript(script{hiddenCapabilities: "MOVE"})
	f.remote.appendRaw("INBOX", buildMessage("other"), imap.FlagDeleted)
	f.remote.addMessages("INBOX", "a")
	f.importAccount()

	f.Triage(mail.ActionArchive, f.getMailID("Inbox", "a"))

	f.waitForRemote("Archive", "a")
	f.waitForRemote("INBOX", "other deleted")
}

func TestRefusedCopyKeepsTheMailOnBothSides(t *testing.T) {
	f := newFixture(t)
	f.proxy.setScript(script{hiddenCapabilities: "MOVE", answerCommand: answerMatching("UID COPY", "TAG NO [OVERQUOTA] full")})
	f.remote.addMessages("INBOX", "a")
	f.importAccount()

	f.Triage(mail.ActionArchive, f.getMailID("Inbox", "a"))

	f.waitForLocal("Inbox", "a")
	assert.Equal(t, []string{"a"}, f.remote.describeFolder("INBOX"))
}

func TestRefusedFlagIsUndoneLocally(t *testing.T) {
	f := newSyncedFixture(t, "a")
	f.proxy.setScript(script{answerCommand: answerMatching("^UID STORE", "TAG NO [NOPERM] read-only")})

	f.Triage(mail.ActionStar, f.getMailID("Inbox", "a"))

	f.waitForLocal("Inbox", "a")
}

func TestMoveToAFolderThatAlreadyHasTheMailLeavesOneCopy(t *testing.T) {
	f := newFixture(t)
	f.remote.createFolders("Archive")
	f.remote.addMessages("INBOX", "a")
	f.remote.addMessages("Archive", "a")
	f.importAccount()
	mailID := f.getMailID("Inbox", "a")
	// Gmail adds no second copy to All Mail.
	f.proxy.setScript(script{answerCommand: answerMatching("UID MOVE", "TAG OK done")})

	f.Triage(mail.ActionArchive, mailID)

	f.waitForLinks()
	assert.Equal(t, []string{"a"}, f.describeFolder("Archive"))
	assert.Equal(t, mailID, f.getMailID("Archive", "a"))
}
