package imapsync_test

import (
	"context"
	"log/slog"
	"net"
	"os"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/standin"
	"dialpost.example/server/internal/imapsync"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/mail/mailtest"
	"dialpost.example/server/internal/provider"
	"dialpost.example/server/internal/testenv"
)

const accountAddress = "jo@post.example"

func TestMain(m *testing.M) {
	slog.SetLogLoggerLevel(slog.LevelWarn)
	os.Exit(m.Run())
}

// fixture is a user whose account is served by a backend behind a proxy. Time moves only when a test
// moves it, so whatever arrives without that has arrived by IDLE or by a signal.
type fixture struct {
	*mailtest.Fixture
	t          *testing.T
	service    *imapsync.Service
	proxy      *proxy
	remote     *remoteMailbox
	smtpLogin  *standin.ProviderMailbox
	settings   provider.Settings
	account    mail.Account
	alertCount atomic.Int64
	// stopSync stops the service, as a shutdown does.
	stopSync func()
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	standIn, err := standin.StartProvider()
	require.NoError(t, err)
	t.Cleanup(standIn.Close)
	server := startBackend(t, standIn)
	f := &fixture{
		Fixture: mailtest.New(t), t: t, proxy: startProxy(t, server, standIn.Certificate),
		settings: standin.NewProviderSettings(accountAddress), smtpLogin: standIn.GetMailbox(accountAddress),
	}
	f.settings.Password = server.password
	f.smtpLogin.SetPassword(server.password)
	f.remote = openRemoteMailbox(t, server, f.Clock)
	connector := &provider.Connector{RootCAs: standIn.Certificate.GetRoots(), Dial: func(ctx context.Context, address string) (net.Conn, error) {
		if strings.HasSuffix(address, ":993") {
			return f.proxy.dial(ctx)
		}
		return standIn.Dial(ctx, address)
	}}
	f.service = imapsync.NewService(imapsync.Dependencies{
		DB: f.DB, Clock: f.Clock, Events: f.Events, Jobs: f.Jobs, Limiter: f.Limiter, Mails: f.Mails, Connector: connector,
	})
	f.Mails.OnChange = f.service.RecordChange
	f.Mails.AfterReceive = func(_ context.Context, mailIDs []uuid.UUID) { f.alertCount.Add(int64(len(mailIDs))) }
	return f
}

// newSyncedFixture returns a fixture whose Inbox, with the given subjects, is imported.
func newSyncedFixture(t *testing.T, subjects ...string) *fixture {
	t.Helper()
	f := newFixture(t)
	f.remote.addMessages("INBOX", subjects...)
	f.importAccount()
	return f
}

func (f *fixture) tryAddAccount() error {
	f.account = mail.Account{ID: uuid.New()}
	return f.service.AddAccount(f.t.Context(), f.User.ID, imapsync.NewAccount{ID: f.account.ID, Address: accountAddress, Settings: f.settings})
}

func (f *fixture) importAccount() {
	require.NoError(f.t, f.tryAddAccount())
	f.startSync()
	f.waitForImport()
}

func (f *fixture) waitForImport() {
	f.waitUntil("the import ends", func() bool { return f.getAccount().ImportTotal == nil })
}

func (f *fixture) startSync() {
	f.stopSync = f.runService(f.service)
}

func (f *fixture) runService(service *imapsync.Service) (stop func()) {
	ctx, cancel := context.WithCancel(context.WithoutCancel(f.t.Context()))
	var group sync.WaitGroup
	group.Go(func() { assert.NoError(f.t, service.Run(ctx)) })
	stop = func() {
		cancel()
		group.Wait()
	}
	f.t.Cleanup(stop)
	return stop
}

func (f *fixture) requestSync() {
	require.NoError(f.t, f.service.RequestSync(f.t.Context(), f.User.ID, f.account.ID))
}

// waitForIdle waits until the worker has nothing left to do.
func (f *fixture) waitForIdle() {
	f.waitUntil("the worker idles", func() bool {
		commands := f.proxy.listCommands("")
		return len(commands) > 0 && commands[len(commands)-1] == "IDLE"
	})
}

func (f *fixture) getAccount() mail.Account {
	account, err := f.Mails.GetAccount(f.t.Context(), f.User.ID, f.account.ID)
	require.NoError(f.t, err)
	return account
}

func (f *fixture) waitForStatus(expected mail.AccountStatus) {
	f.waitUntil("the status is "+string(expected), func() bool { return f.getAccount().Status == expected })
}

func (f *fixture) countRows(table string) (rowCount int64) {
	require.NoError(f.t, f.DB.Table(table).Count(&rowCount).Error)
	return rowCount
}

func (f *fixture) listMails(folderName string) []mail.Mail {
	var mails []mail.Mail
	err := f.DB.Where("folder_id IN (SELECT id FROM mail_folders WHERE account_id = ? AND name = ?)", f.account.ID, folderName).Find(&mails).Error
	require.NoError(f.t, err)
	return mails
}

func (f *fixture) getMailID(folderName, subject string) uuid.UUID {
	mails := f.listMails(folderName)
	index := slices.IndexFunc(mails, func(candidate mail.Mail) bool { return candidate.Subject == subject })
	require.GreaterOrEqual(f.t, index, 0, "no mail %q in %s", subject, folderName)
	return mails[index].ID
}

// describeFolder is remoteMailbox.describeFolder for the local folder.
func (f *fixture) describeFolder(folderName string) []string {
	var descriptions []string
	for _, local := range f.listMails(folderName) {
		descriptions = append(descriptions, describeMail(local.Subject, local.Read, local.Starred))
	}
	slices.Sort(descriptions)
	return descriptions
}

func (f *fixture) waitForLocal(folderName string, expected ...string) {
	f.t.Helper()
	f.waitForDescriptions(func() []string { return f.describeFolder(folderName) }, expected)
}

func (f *fixture) waitForRemote(folderName string, expected ...string) {
	f.t.Helper()
	f.waitForDescriptions(func() []string { return f.remote.describeFolder(folderName) }, expected)
}

func (f *fixture) waitForDescriptions(describe func() []string, expected []string) {
	f.t.Helper()
	var actual []string
	testenv.PollUntil(func() bool {
		actual = describe()
		return slices.Equal(expected, actual)
	})
	require.Equal(f.t, expected, actual)
}

// waitForLinks waits until every local mail has its UID and no change is pending.
func (f *fixture) waitForLinks() {
	f.waitUntil("every mail is linked", func() bool {
		return f.countRows("(SELECT FROM imap_messages WHERE uid IS NULL OR is_pending) AS unsettled") == 0
	})
}

func (f *fixture) waitUntil(description string, condition func() bool) {
	f.t.Helper()
	testenv.WaitUntil(f.t, description, condition)
}

// advanceUntil moves the clock in steps that are short enough for the worker to renew its lease.
func (f *fixture) advanceUntil(description string, condition func() bool) {
	f.t.Helper()
	f.waitUntil(description, func() bool {
		f.Clock.Advance(3 * time.Second)
		return condition()
	})
}
