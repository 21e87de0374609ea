package tests

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/quota"
)

func (a author) getOnlySend() generated.Send {
	a.t.Helper()
	sends := a.listOutbox()
	require.Len(a.t, sends, 1)
	return sends[0]
}

func TestRefusedRecipientIsReportedWhileOthersGetTheMail(t *testing.T) {
	sender := newAuthor(t, startServer(t))

	sender.sendMail(sender.composeMail("unknown@harbour.example", outsideAddress))

	expected := []generated.SendFailure{{Address: "unknown@harbour.example", Reason: "unknownRecipient", ServerReply: "550 5.1.1 User unknown"}}
	assert.Equal(t, expected, sender.getOnlySend().Failures)
	assert.Equal(t, []string{outsideAddress}, sender.listRelayed()[0].Recipients)
}

func TestRefusedMessageFailsAndStaysOutOfSent(t *testing.T) {
	sender := newAuthor(t, startServer(t))

	sender.sendMail(sender.composeMail("spam@harbour.example"))

	assert.EqualValues(t, "failed", sender.getOnlySend().State)
	assert.Equal(t, "554 5.7.1 Message rejected as spam", sender.getOnlySend().Failures[0].ServerReply)
	assert.Empty(t, sender.listMails("sent"))
}

func TestNumberWithoutMailboxIsReported(t *testing.T) {
	sender := newAuthor(t, startServer(t))

	sender.sendMail(sender.composeMail("199 0000 0000"))

	assert.Equal(t, []generated.SendFailure{{Address: "19900000000@dialpost.example", Reason: "unknownRecipient"}}, sender.getOnlySend().Failures)
}

func TestOutsideMailFailsWithoutRelay(t *testing.T) {
	sender := newAuthor(t, startServer(t, map[string]string{"RELAY_HOST": ""}))

	sender.sendMail(sender.composeMail(outsideAddress))

	assert.EqualValues(t, "relayUnavailable", sender.getOnlySend().Failures[0].Reason)
}

func TestSendIsDeliveredAfterRelayOutage(t *testing.T) {
	sender := newAuthor(t, startServer(t))
	sender.server.StandIns.Relay.IsDown.Store(true)
	sender.sendMail(sender.composeMail(outsideAddress))
	require.EqualValues(t, "waiting", sender.getOnlySend().State)

	sender.server.StandIns.Relay.IsDown.Store(false)
	sender.runAttemptsAfter(30 * time.Second)

	assert.Len(t, sender.listRelayed(), 1)
	assert.Empty(t, sender.listOutbox())
}

func TestTemporaryFailureBecomesPermanentAfterOneDay(t *testing.T) {
	sender := newAuthor(t, startServer(t))
	sender.sendMail(sender.composeMail("busy@harbour.example"))

	sender.runAttemptsAfter(24 * time.Hour)

	assert.EqualValues(t, "failed", sender.getOnlySend().State)
}

func TestRetrySkipsRecipientsThatHaveTheMail(t *testing.T) {
	server := startServer(t)
	sender := newAuthor(t, server)
	path := sender.sendMail(sender.composeMail("19900000000", outsideAddress))
	lateRecipient := signIn(t, server, "+8619900000000")

	apitest.RequireSuccess(t, sender.Client, "POST "+path+"/retry", nil)
	sender.waitForAttempts()

	assert.Equal(t, 1, apitest.RequireJSON[generated.AccountList](t, lateRecipient, "GET /accounts", nil).Items[0].UnreadCount)
	assert.Len(t, sender.listRelayed(), 1)
}

func TestLostAnswerIsUncertainAndNotRepeated(t *testing.T) {
	sender := newAuthor(t, startServer(t))

	sender.sendMail(sender.composeMail("silent@harbour.example"))
	sender.runAttemptsAfter(time.Hour)

	assert.EqualValues(t, "uncertain", sender.getOnlySend().State)
	assert.Len(t, sender.listRelayed(), 1)
}

func TestSendOfCrashedWorkerIsResumedAfterItsLease(t *testing.T) {
	sender := newAuthor(t, startServer(t))
	sender.server.StandIns.Relay.IsDown.Store(true)
	sender.sendMail(sender.composeMail(outsideAddress))
	sender.server.StandIns.Relay.IsDown.Store(false)
	require.NoError(t, sender.server.App.DB.Exec("UPDATE sends SET state = 'sending'").Error)

	sender.runAttemptsAfter(time.Minute)

	assert.Len(t, sender.listRelayed(), 1)
}

func TestDiscardedSendIsNeverDelivered(t *testing.T) {
	sender := newAuthor(t, startServer(t))
	sender.server.StandIns.Relay.IsDown.Store(true)
	path := sender.sendMail(sender.composeMail(outsideAddress))
	sender.server.StandIns.Relay.IsDown.Store(false)

	apitest.RequireSuccess(t, sender.Client, "DELETE "+path, nil)
	sender.runAttemptsAfter(time.Hour)

	assert.Empty(t, sender.listOutbox())
	assert.Empty(t, sender.listRelayed())
}

func (a author) recallSend(path string) generated.Composition {
	recalled := apitest.RequireJSON[struct{ DraftID uuid.UUID }](a.t, a.Client, "POST "+path+"/recall", nil)
	return apitest.RequireJSON[generated.Composition](a.t, a.Client, "GET /drafts/"+recalled.DraftID.String(), nil)
}

func TestRecalledSendIsAddressedToUnreachedRecipients(t *testing.T) {
	sender := newAuthor(t, startServer(t))
	path := sender.sendMail(sender.composeMail("unknown@harbour.example", outsideAddress))

	draft := sender.recallSend(path)

	assert.Equal(t, toRecipientList("unknown@harbour.example"), draft.To)
	assert.Empty(t, sender.listOutbox())
}

func TestRecalledSendKeepsItsAttachments(t *testing.T) {
	sender := newAuthor(t, startServer(t))
	composition := sender.composeMail("unknown@harbour.example")
	composition.Attachments = append(composition.Attachments, sender.uploadFile("temporary", "plan.pdf", []byte("plan")))
	draft := sender.recallSend(sender.sendMail(composition))

	draft.To = toRecipientList(outsideAddress)
	sender.sendMail(draft)

	assert.Equal(t, "plan.pdf", sender.getOnlyMail("sent").Attachments[0].Name)
}

func TestFullRecipientMailboxIsReported(t *testing.T) {
	server := startServer(t)
	sender, recipient := newAuthor(t, server), newAuthor(t, server)
	const fillStorage = "UPDATE users SET storage_used_bytes = storage_quota_bytes + ? WHERE id = ?"
	require.NoError(t, server.App.DB.Exec(fillStorage, quota.MailGraceBytes, recipient.User.ID).Error)

	sender.sendMail(sender.composeMail(recipient.User.HomeAddress))

	assert.Equal(t, []generated.SendFailure{{Address: recipient.User.HomeAddress, Reason: "mailboxFull"}}, sender.getOnlySend().Failures)
}

func TestWaitingSendOfADetachedAccountIsNeverDelivered(t *testing.T) {
	sender, _ := startWithSubscriber(t)
	sender.server.StandIns.Relay.IsDown.Store(true)
	sender.sendMail(sender.composeMail(outsideAddress))

	sender.loseNumber()
	sender.server.StandIns.Relay.IsDown.Store(false)
	sender.runAttemptsAfter(time.Hour)

	assert.Empty(t, sender.listRelayed())
}

const changedProviderPassword = "changed"

// sendWithRefusedLogin sends from an IMAP account whose password has changed since its import.
func sendWithRefusedLogin(t *testing.T) (sender author, accountPath, sendPath string) {
	t.Helper()
	sender = newAuthor(t, startServer(t))
	mailbox := sender.server.StandIns.Provider.CreateEmptyMailbox(providerAddress)
	sender.accountID, accountPath = importProviderAccount(t, sender.Client)
	mailbox.SetPassword(changedProviderPassword)
	return sender, accountPath, sender.sendMail(sender.composeMail(outsideAddress))
}

func TestRefusedProviderLoginIsReported(t *testing.T) {
	sender, _, _ := sendWithRefusedLogin(t)

	assert.Equal(t, []generated.SendFailure{{Address: outsideAddress, Reason: "authFailed"}}, sender.getOnlySend().Failures)
}

func TestRetrySucceedsWithTheProvidersNewPassword(t *testing.T) {
	sender, accountPath, sendPath := sendWithRefusedLogin(t)
	connection := newAccountRequest().Connection
	connection.Password = changedProviderPassword
	apitest.RequireSuccess(t, sender.Client, "PUT "+accountPath+"/connection", connection)

	apitest.RequireSuccess(t, sender.Client, "POST "+sendPath+"/retry", nil)
	sender.waitForAttempts()

	assert.Empty(t, sender.listOutbox())
	assert.Len(t, sender.listMails("sent"), 1)
}
