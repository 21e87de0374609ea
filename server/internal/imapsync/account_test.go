package imapsync_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/imapsync"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/provider"
)

var refusingLogin = script{answerCommand: answerMatching("^LOGIN", "TAG NO [AUTHENTICATIONFAILED] wrong password")}

// newNetEaseScript refuses SELECT on each connection until the client has sent ID.
func newNetEaseScript() script {
	hasSentID := false
	return script{addedCapability: "ID", answerCommand: func(command string) string {
		switch name, _, _ := strings.Cut(command, " "); {
		case name == "LOGIN":
			hasSentID = false
		case name == "ID":
			hasSentID = true
			return "* ID NIL\r\nTAG OK ID completed\r\n"
		case name == "SELECT" && !hasSentID:
			return "TAG NO SELECT Unsafe Login\r\n"
		}
		return ""
	}}
}

// getRetryDelay returns the time until the next attempt once failureCount attempts have failed.
func (f *fixture) getRetryDelay(failureCount int) time.Duration {
	var retryTimes []time.Time
	f.waitUntil("the failure is recorded", func() bool {
		require.NoError(f.t, f.DB.Table("imap_accounts").Where("failure_count = ?", failureCount).Pluck("claimable_at", &retryTimes).Error)
		return len(retryTimes) == 1
	})
	return f.Clock.Until(retryTimes[0])
}

func TestSyncSendsIDOnEveryConnection(t *testing.T) {
	f := newFixture(t)
	f.proxy.setScript(newNetEaseScript())
	f.remote.addMessages("INBOX", "a")

	f.importAccount()

	assert.Equal(t, []string{"a"}, f.describeFolder("Inbox"))
}

func TestConnectionTestIncludesSelect(t *testing.T) {
	f := newFixture(t)
	f.proxy.setScript(script{answerCommand: answerMatching("^SELECT", "TAG NO SELECT Unsafe Login")})

	err := f.tryAddAccount()

	assert.Equal(t, &provider.ConnectError{Side: provider.SideIMAP, Reason: provider.ReasonMailboxRefused}, err)
}

func TestTemporaryLoginRefusalIsRetried(t *testing.T) {
	f := newSyncedFixture(t)
	f.proxy.setScript(script{answerCommand: answerMatching("^LOGIN", "TAG NO [ALERT] Too many simultaneous connections")})

	f.proxy.cutConnections()

	f.waitForStatus(mail.StatusUnreachable)
}

func TestRefusedPasswordStopsTheRetries(t *testing.T) {
	f := newSyncedFixture(t)
	f.proxy.setScript(refusingLogin)

	f.proxy.cutConnections()

	f.waitForStatus(mail.StatusAuthFailed)
	f.requestSync()
	assert.Zero(t, f.countRows("(SELECT FROM imap_accounts WHERE claimable_at IS NOT NULL) AS scheduled"))
}

func TestWorkingPasswordResumesTheSync(t *testing.T) {
	f := newSyncedFixture(t, "old")
	f.proxy.setScript(refusingLogin)
	f.proxy.cutConnections()
	f.waitForStatus(mail.StatusAuthFailed)
	f.proxy.setScript(script{})
	f.remote.addMessages("INBOX", "new")

	require.NoError(t, f.service.UpdateConnection(t.Context(), f.User.ID, f.account.ID, f.settings))

	f.waitForLocal("Inbox", "new", "old")
	assert.Equal(t, mail.StatusOK, f.getAccount().Status)
}

func TestUnreachableProviderIsRetriedWithBackoff(t *testing.T) {
	f := newSyncedFixture(t)
	f.proxy.setScript(script{isDown: true})
	f.proxy.cutConnections()

	var actual []time.Duration
	for failureCount := 1; failureCount <= 4; failureCount++ {
		delay := f.getRetryDelay(failureCount)
		actual = append(actual, delay)
		f.Clock.Advance(delay)
	}

	assert.Equal(t, []time.Duration{30 * time.Second, 2 * time.Minute, 10 * time.Minute, 10 * time.Minute}, actual)
}

func TestDroppedConnectionIsReopenedAtOnce(t *testing.T) {
	f := newSyncedFixture(t)

	f.proxy.cutConnections()
	f.remote.addMessages("INBOX", "new")

	f.waitForLocal("Inbox", "new")
}

func TestTwoInstancesOpenOneConnection(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.tryAddAccount())

	f.runService(imapsync.NewService(f.service.Dependencies))
	f.startSync()

	f.waitForImport()
	const connectionTestCount = 1
	assert.Len(t, f.proxy.listCommands("^LOGIN"), connectionTestCount+1)
}

func TestAnotherInstanceTakesOverAnExpiredLease(t *testing.T) {
	f := newFixture(t)
	f.remote.addMessages("INBOX", "a")
	require.NoError(t, f.tryAddAccount())
	// This is the row that an instance leaves when it is killed.
	leaseEnd := f.Clock.Now().Add(time.Minute)
	require.NoError(t, f.DB.Exec("UPDATE imap_accounts SET lease_id = gen_random_uuid(), claimable_at = ?", leaseEnd).Error)

	f.startSync()

	f.advanceUntil("the mail is imported", func() bool { return len(f.listMails("Inbox")) == 1 })
	assert.False(t, f.Clock.Now().Before(leaseEnd))
}

func TestRemoveAccountDeletesEverythingLocal(t *testing.T) {
	f := newSyncedFixture(t, "a")

	require.NoError(t, f.service.RemoveAccount(t.Context(), f.User.ID, f.account.ID))

	for _, table := range []string{"mails", "mail_tokens", "imap_accounts", "imap_folders", "imap_messages"} {
		assert.Zero(t, f.countRows(table), table)
	}
}

func TestRemoveAccountDeletesNothingRemote(t *testing.T) {
	f := newSyncedFixture(t, "a")

	require.NoError(t, f.service.RemoveAccount(t.Context(), f.User.ID, f.account.ID))

	f.stopSync()
	assert.Equal(t, []string{"a"}, f.remote.describeFolder("INBOX"))
}

func TestPasswordIsStoredEncrypted(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.tryAddAccount())

	var stored string
	require.NoError(t, f.DB.Raw("SELECT encode(connection, 'escape') FROM imap_accounts").Scan(&stored).Error)
	assert.NotContains(t, stored, f.settings.Password)
}
