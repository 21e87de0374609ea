package imapsync_test

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/stretchr/testify/assert"

	"dialpost.example/server/internal/mail"
)

const serverBugResponse = "TAG NO [SERVERBUG] internal error"

// newDisconnectingScript closes the connection within each message whose subject starts with subjectPrefix.
func newDisconnectingScript(subjectPrefix string) script {
	return script{rewriteResponse: func(line string) (string, error) {
		if strings.HasPrefix(line, "Subject: "+subjectPrefix) {
			return "", errors.New("damaged message")
		}
		return line, nil
	}}
}

func newFixtureWithDisconnectingMail(t *testing.T) *fixture {
	t.Helper()
	f := newFixture(t)
	f.remote.addMessages("INBOX", "a", "damaged", "z")
	f.proxy.setScript(newDisconnectingScript("damaged"))
	f.importAccount()
	f.waitForIdle()
	return f
}

func TestMailThatEndsTheConnectionDoesNotStopTheImport(t *testing.T) {
	f := newFixtureWithDisconnectingMail(t)

	assert.Equal(t, []string{"a", "z"}, f.describeFolder("Inbox"))
}

func TestMailThatEndsTheConnectionIsLeftOutOfTheNextPoll(t *testing.T) {
	f := newFixtureWithDisconnectingMail(t)
	expectedLogins := f.proxy.listCommands("^LOGIN")
	f.remote.createFolders("Work")
	f.remote.addMessages("Work", "new")

	f.requestSync()

	f.waitForLocal("Work", "new")
	assert.Equal(t, expectedLogins, f.proxy.listCommands("^LOGIN"))
}

func TestMailThatEndedTheConnectionIsFetchedLater(t *testing.T) {
	f := newFixtureWithDisconnectingMail(t)

	f.proxy.setScript(script{})

	f.advanceUntil("the mail arrives", func() bool { return len(f.listMails("Inbox")) == 3 })
}

func TestProviderThatEndsEveryFetchGetsBoundedLogins(t *testing.T) {
	f := newFixture(t)
	f.remote.addMessages("INBOX", listNumberedSubjects(30)...)
	f.proxy.setScript(newDisconnectingScript("mail"))

	f.importAccount()

	const connectionTestCount, sessionCount, reconnectionCount = 1, 1, 10
	assert.Len(t, f.proxy.listCommands("^LOGIN"), connectionTestCount+sessionCount+reconnectionCount)
}

func TestAdjacentMailsThatEndTheConnectionDoNotHoldBackOlderMail(t *testing.T) {
	f := newFixture(t)
	f.remote.addMessages("INBOX", "mail oldest", "intact")
	f.remote.addMessages("INBOX", listNumberedSubjects(12)...)
	f.proxy.setScript(newDisconnectingScript("mail"))
	f.importAccount()

	f.Clock.Advance(30 * time.Second)
	f.requestSync()

	f.waitForLocal("Inbox", "intact")
}

func TestDamagedFolderDoesNotStopTheImport(t *testing.T) {
	f := newFixture(t)
	f.remote.createFolders("Damaged", "Work")
	f.remote.addMessages("Work", "a")
	f.proxy.setScript(script{answerCommand: answerMatching("^SELECT .*Damaged", serverBugResponse)})

	f.importAccount()

	assert.Equal(t, []string{"a"}, f.describeFolder("Work"))
}

func TestPartlyRefusedFlagFetchAppliesTheOtherFlags(t *testing.T) {
	f := newSyncedFixture(t, "intact", "damaged")
	f.waitForIdle()
	const partialResponse = "* 1 FETCH (UID 1 FLAGS (\\Seen))\r\nTAG NO Some messages could not be fetched"
	f.proxy.setScript(script{answerCommand: answerMatching(`FETCH 1:[2*] \(UID FLAGS\)`, partialResponse)})

	f.remote.addFlag("INBOX", "intact", imap.FlagSeen)

	f.waitForLocal("Inbox", "damaged", "intact read")
}

func newFixtureWithRefusedStore(t *testing.T) *fixture {
	t.Helper()
	f := newSyncedFixture(t, "a")
	f.proxy.setScript(script{answerCommand: answerMatching("^UID STORE", serverBugResponse)})
	f.Triage(mail.ActionStar, f.getMailID("Inbox", "a"))
	f.waitUntil("the change is refused", func() bool { return len(f.proxy.listCommands("^UID STORE")) > 0 })
	f.waitForIdle()
	return f
}

func TestTemporarilyRefusedChangeDoesNotStopNewMail(t *testing.T) {
	f := newFixtureWithRefusedStore(t)

	f.remote.addMessages("INBOX", "new")

	f.waitForLocal("Inbox", "a starred", "new")
}

func TestTemporarilyRefusedChangeIsPushedAtTheNextPoll(t *testing.T) {
	f := newFixtureWithRefusedStore(t)
	f.proxy.setScript(script{})

	f.requestSync()

	f.waitForRemote("INBOX", "a starred")
}
