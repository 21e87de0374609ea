package imapsync_test

import (
	"bytes"
	"testing"

	"github.com/emersion/go-imap/v2"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/mail"
)

// newSendingFixture returns a synced fixture with a Sent folder, and the local copy of a mail "sent".
func newSendingFixture(t *testing.T) (*fixture, uuid.UUID) {
	t.Helper()
	f := newFixture(t)
	f.remote.createFolders("Sent Messages")
	f.importAccount()
	incoming := mail.Incoming{ID: uuid.New(), Raw: buildMessage("sent"), FolderID: f.GetFolderID(f.account, mail.RoleSent), Read: true}
	_, err := f.Mails.Ingest(t.Context(), f.account.ID, []mail.Incoming{incoming}, nil)
	require.NoError(t, err)
	return f, incoming.ID
}

func (f *fixture) storeSent(mailID uuid.UUID) {
	require.NoError(f.t, f.service.StoreSent(f.t.Context(), f.account.ID, mailID, buildMessage("sent")))
}

func (f *fixture) requireOneSentCopy(mailID uuid.UUID) {
	f.waitForLinks()
	f.waitForRemote("Sent Messages", "sent read")
	f.waitForLocal("Sent", "sent read")
	require.Equal(f.t, mailID, f.getMailID("Sent", "sent"))
}

func TestRepeatedStoreSentAppendsOneCopy(t *testing.T) {
	f, mailID := newSendingFixture(t)
	f.stopSync()

	f.storeSent(mailID)
	f.storeSent(mailID)

	f.startSync()
	f.requireOneSentCopy(mailID)
}

func TestStoreSentUsesTheCopyThatTheProviderFiled(t *testing.T) {
	f, mailID := newSendingFixture(t)
	f.remote.appendRaw("Sent Messages", buildMessage("sent"), imap.FlagSeen)
	f.requestSync()
	f.waitForLocal("Sent", "sent read", "sent read")

	f.storeSent(mailID)

	f.requireOneSentCopy(mailID)
	assert.Empty(t, f.proxy.listCommands("^APPEND"))
}

func TestStoreSentRecognisesARewrittenMessageID(t *testing.T) {
	f, mailID := newSendingFixture(t)
	f.waitForIdle()
	f.remote.appendRaw("Sent Messages", bytes.Replace(buildMessage("sent"), []byte("<sent@"), []byte("<tencent_1@"), 1), imap.FlagSeen)

	f.storeSent(mailID)

	f.requireOneSentCopy(mailID)
}

func TestCopyThatTheProviderFilesLateIsRemoved(t *testing.T) {
	f, mailID := newSendingFixture(t)
	f.storeSent(mailID)
	f.waitForLinks()

	f.remote.appendRaw("Sent Messages", buildMessage("sent"), imap.FlagSeen)
	f.requestSync()

	f.requireOneSentCopy(mailID)
}

func TestRefusedSMTPPasswordSuspendsTheAccount(t *testing.T) {
	f := newSyncedFixture(t)
	f.smtpLogin.SetPassword("changed")

	_, err := f.service.DialSMTP(t.Context(), f.account.ID)

	require.ErrorContains(t, err, "authFailed")
	assert.Equal(t, mail.StatusAuthFailed, f.getAccount().Status)
}

func TestMailsWithOneEnvelopeAreBothStoredInSent(t *testing.T) {
	f, firstID := newSendingFixture(t)
	f.storeSent(firstID)
	f.waitForLinks()
	second := mail.Incoming{
		ID: uuid.New(), FolderID: f.GetFolderID(f.account, mail.RoleSent), Read: true,
		Raw: bytes.Replace(buildMessage("sent"), []byte("<sent@"), []byte("<second@"), 1),
	}
	_, err := f.Mails.Ingest(t.Context(), f.account.ID, []mail.Incoming{second}, nil)
	require.NoError(t, err)

	require.NoError(t, f.service.StoreSent(t.Context(), f.account.ID, second.ID, second.Raw))

	f.waitForLinks()
	assert.Equal(t, []string{"sent read", "sent read"}, f.remote.describeFolder("Sent Messages"))
}

func TestCopyThatTheProviderRefusesStaysInTheLocalSent(t *testing.T) {
	f, mailID := newSendingFixture(t)
	f.proxy.setScript(script{answerCommand: answerMatching("^APPEND", "TAG NO [OVERQUOTA] mailbox is full")})

	f.storeSent(mailID)

	f.remote.addMessages("Sent Messages", "later")
	f.requestSync()
	f.waitForLocal("Sent", "later", "sent read")
}

func TestCopyThatTheProviderRefusesTemporarilyIsAnError(t *testing.T) {
	f, mailID := newSendingFixture(t)
	f.proxy.setScript(script{answerCommand: answerMatching("^APPEND", serverBugResponse)})

	err := f.service.StoreSent(t.Context(), f.account.ID, mailID, buildMessage("sent"))

	assert.ErrorContains(t, err, "SERVERBUG")
}

func TestDamagedMailInSentDoesNotPreventTheCopy(t *testing.T) {
	f, mailID := newSendingFixture(t)
	f.stopSync()
	f.remote.addMessages("Sent Messages", "damaged")
	f.proxy.setScript(script{answerCommand: answerMatching("^FETCH", "TAG NO Some messages could not be fetched")})

	f.storeSent(mailID)

	assert.Equal(t, []string{"damaged", "sent read"}, f.remote.describeFolder("Sent Messages"))
}
