package imapsync_test

import (
	"errors"
	"fmt"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/mail"
)

const bodyFetchPattern = `FETCH .*BODY\.PEEK\[\]`

func listNumberedSubjects(count int) []string {
	subjects := make([]string, count)
	for index := range subjects {
		subjects[index] = fmt.Sprintf("mail%03d", index)
	}
	return subjects
}

func TestImportKeepsFlags(t *testing.T) {
	f := newFixture(t)
	f.remote.appendRaw("INBOX", buildMessage("a"), imap.FlagSeen)
	f.remote.appendRaw("INBOX", buildMessage("b"), imap.FlagFlagged)

	f.importAccount()

	assert.Equal(t, []string{"a read", "b starred"}, f.describeFolder("Inbox"))
}

func TestImportLeavesRemoteMailUnread(t *testing.T) {
	f := newSyncedFixture(t, "a")

	assert.Equal(t, []string{"a"}, f.remote.describeFolder("INBOX"))
}

func TestImportRaisesNoAlert(t *testing.T) {
	f := newSyncedFixture(t, "a")

	assert.Zero(t, f.alertCount.Load())
}

func TestImportRunsNewestFirst(t *testing.T) {
	f := newSyncedFixture(t, listNumberedSubjects(130)...)

	uidSets := regexp.MustCompile(`\d+:\d+`).FindAllString(strings.Join(f.proxy.listCommands(bodyFetchPattern), " "), -1)

	assert.Equal(t, []string{"31:130", "1:30"}, uidSets)
}

func TestImportReportsProgress(t *testing.T) {
	f := newFixture(t)
	f.remote.createFolders("Work")
	f.remote.addMessages("INBOX", "a")
	f.remote.addMessages("Work", "b", "c")
	const incompleteResponse = "* OK working"
	f.proxy.setScript(script{answerCommand: answerMatching(`FETCH 1:2 .*BODY`, incompleteResponse)})
	require.NoError(t, f.tryAddAccount())

	f.startSync()

	f.waitUntil("progress is recorded", func() bool { return f.getAccount().ImportedCount > 0 })
	assert.Equal(t, [2]int{1, 3}, [2]int{f.getAccount().ImportedCount, *f.getAccount().ImportTotal})
}

func TestImportResumesAfterTheConnectionIsCut(t *testing.T) {
	f := newFixture(t)
	subjects := listNumberedSubjects(130)
	f.remote.addMessages("INBOX", subjects...)
	require.NoError(t, f.tryAddAccount())
	f.proxy.setScript(script{rewriteResponse: func(line string) (string, error) {
		if strings.HasPrefix(line, "Subject: mail010") {
			f.proxy.script.isDown = true
			return "", errors.New("cut")
		}
		return line, nil
	}})
	f.startSync()
	f.waitUntil("the failure is recorded", func() bool { return f.countRows("(SELECT FROM imap_accounts WHERE failure_count > 0) AS failed") == 1 })
	f.proxy.setScript(script{})

	f.requestSync()

	f.waitForLocal("Inbox", subjects...)
	assert.Len(t, f.proxy.listCommands(`FETCH 31:130 .*BODY`), 1)
}

func TestImportMapsFoldersToRoles(t *testing.T) {
	f := newFixture(t)
	f.remote.createFolders("已发送", "项目资料")
	f.remote.addMessages("已发送", "sent")
	f.remote.addMessages("项目资料", "filed")

	f.importAccount()

	assert.Equal(t, [][]string{{"sent"}, {"filed"}}, [][]string{f.describeFolder("Sent"), f.describeFolder("项目资料")})
}

func TestMalformedMailDoesNotStopTheImport(t *testing.T) {
	f := newFixture(t)
	f.remote.appendRaw("INBOX", []byte("From: \"<<\xff\r\nDate: never\r\nSubject: broken\r\nContent-Type: multipart/\r\n\r\n--\r\n"))
	f.remote.addMessages("INBOX", "whole")

	f.importAccount()

	assert.Equal(t, []string{"broken", "whole"}, f.describeFolder("Inbox"))
}

func TestMailFetchedWithoutABodyIsFetchedAgain(t *testing.T) {
	f := newFixture(t)
	f.remote.addMessages("INBOX", "a")
	f.proxy.setScript(script{answerCommand: answerMatching(bodyFetchPattern, "* 1 FETCH (UID 1 BODY[] NIL)\r\nTAG OK done")})
	f.importAccount()
	require.Empty(t, f.describeFolder("Inbox"))
	f.proxy.setScript(script{})

	f.requestSync()

	f.waitForLocal("Inbox", "a")
}

func TestOneUnreadableMailDoesNotHoldBackItsBatch(t *testing.T) {
	f := newFixture(t)
	f.remote.addMessages("INBOX", "a", "b")
	f.proxy.setScript(script{answerCommand: answerMatching(`FETCH 1\b.*BODY`, "TAG NO [SERVERBUG] damaged")})

	f.importAccount()

	assert.Equal(t, []string{"b"}, f.describeFolder("Inbox"))
}

func TestNewMailArrivesByIdleWithAnAlert(t *testing.T) {
	f := newSyncedFixture(t, "old")
	f.waitForIdle()

	f.remote.addMessages("INBOX", "new")

	f.waitForLocal("Inbox", "new", "old")
	f.waitUntil("the alert is raised", func() bool { return f.alertCount.Load() == 1 })
}

func TestNewMailArrivesByPollingWithoutIdle(t *testing.T) {
	f := newFixture(t)
	f.proxy.setScript(script{hiddenCapabilities: "IDLE"})
	f.importAccount()

	f.remote.addMessages("INBOX", "new")

	f.advanceUntil("the mail arrives", func() bool { return len(f.listMails("Inbox")) == 1 })
	assert.Empty(t, f.proxy.listCommands("^IDLE"))
}

func TestNewMailArrivesByPollingWhenIdleIsSilent(t *testing.T) {
	f := newSyncedFixture(t)
	f.waitForIdle()
	f.proxy.setScript(script{rewriteResponse: func(line string) (string, error) {
		isAnnouncement := f.proxy.commands[len(f.proxy.commands)-1] == "IDLE" && strings.HasPrefix(line, "* ")
		if isAnnouncement {
			return "", nil
		}
		return line, nil
	}})

	f.remote.addMessages("INBOX", "new")

	f.advanceUntil("the mail arrives", func() bool { return len(f.listMails("Inbox")) == 1 })
}

func TestMailWithTwoLabelsRaisesOneAlert(t *testing.T) {
	f := newFixture(t)
	f.remote.createFolders("Label")
	f.importAccount()

	f.remote.addMessages("INBOX", "a")
	f.remote.addMessages("Label", "a")
	f.requestSync()

	f.waitForLocal("Label", "a")
	f.waitForIdle()
	assert.EqualValues(t, 1, f.alertCount.Load())
}

func TestRemoteFlagsReachTheApp(t *testing.T) {
	f := newSyncedFixture(t, "a", "b")
	f.waitForIdle()

	f.remote.addFlag("INBOX", "a", imap.FlagSeen)
	f.remote.addFlag("INBOX", "b", imap.FlagFlagged)

	f.waitForLocal("Inbox", "a read", "b starred")
}

func TestImportSkipsMailMarkedAsDeleted(t *testing.T) {
	f := newFixture(t)
	f.remote.addMessages("INBOX", "a", "b")
	f.remote.addFlag("INBOX", "a", imap.FlagDeleted)

	f.importAccount()

	assert.Equal(t, []string{"b"}, f.describeFolder("Inbox"))
}

func TestRemoteDeletionReachesTheApp(t *testing.T) {
	f := newSyncedFixture(t, "a", "b")

	f.remote.deleteMessage("INBOX", "a")

	f.waitForLocal("Inbox", "b")
}

func TestRemoteMoveReachesTheApp(t *testing.T) {
	f := newSyncedFixture(t, "a")
	f.remote.createFolders("Work")

	_, err := f.remote.client.Move(f.remote.selectMessage("INBOX", "a"), "Work").Wait()
	require.NoError(t, err)

	f.advanceUntil("the mail is in its new folder", func() bool { return len(f.listMails("Work")) == 1 })
	f.waitForLocal("Inbox")
}

func TestRemoteFolderDeletionReachesTheApp(t *testing.T) {
	f := newFixture(t)
	f.remote.createFolders("Work")
	f.remote.addMessages("Work", "a")
	f.importAccount()
	f.waitForIdle()

	require.NoError(t, f.remote.client.Delete("Work").Wait())
	f.requestSync()

	f.waitUntil("the folder is gone", func() bool { return f.countRows("(SELECT FROM mail_folders WHERE role = 'custom') AS custom") == 0 })
	assert.Zero(t, f.countRows("mails"))
}

func TestUIDValidityChangeDiscardsCacheAndPendingChanges(t *testing.T) {
	f := newFixture(t)
	f.remote.createFolders("Work")
	f.remote.addMessages("Work", "old")
	f.importAccount()
	f.stopSync()
	f.Triage(mail.ActionTrash, f.getMailID("Work", "old"))
	require.NoError(t, f.remote.client.Delete("Work").Wait())
	f.remote.createFolders("Work")
	f.remote.addMessages("Work", "new")

	f.startSync()

	f.waitForLocal("Work", "new")
	assert.Equal(t, []string{"new"}, f.remote.describeFolder("Work"))
	assert.Empty(t, f.describeFolder("Trash"))
}

func TestOldMailMovedIntoTheInboxRaisesNoAlert(t *testing.T) {
	f := newFixture(t)
	f.remote.createFolders("Work")
	f.remote.addMessages("Work", "old")
	f.Clock.Advance(48 * time.Hour)
	f.importAccount()

	_, err := f.remote.client.Move(f.remote.selectMessage("Work", "old"), "INBOX").Wait()
	require.NoError(t, err)

	f.waitForLocal("Inbox", "old")
	f.waitForIdle()
	assert.Zero(t, f.alertCount.Load())
}
