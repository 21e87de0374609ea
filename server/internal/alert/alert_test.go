package alert_test

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/standin"
	"dialpost.example/server/internal/alert"
	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/gateway"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/mail/mailtest"
	"dialpost.example/server/internal/sms"
	"dialpost.example/server/internal/testenv"
)

type alertFixture struct {
	*mailtest.Fixture
	t      *testing.T
	alerts *alert.Service
	sms    *standin.SMS
	push   *standin.Push
}

// newFixture has a user with both alerts on, and one device whose push token is "device".
func newFixture(t *testing.T) alertFixture {
	t.Parallel()
	f := alertFixture{Fixture: mailtest.New(t), t: t, sms: standin.StartSMS(), push: standin.NewPush()}
	t.Cleanup(f.sms.Close)
	f.alerts = &alert.Service{DB: f.DB, Clock: f.Clock, Jobs: f.Jobs, SMS: &sms.Client{Gateway: gateway.Client{URL: f.sms.URL}}, Push: f.push}
	f.Mails.OnReceive = f.alerts.RecordMails
	sessionID, now := uuid.New(), f.Clock.Now()
	require.NoError(t, f.DB.Exec("INSERT INTO sessions VALUES (?, ?, 'Phone', ?, ?)", sessionID, f.User.ID, now, now).Error)
	require.NoError(t, f.DB.Exec("UPDATE users SET sms_alert = true").Error)
	require.NoError(t, f.alerts.RegisterToken(t.Context(), sessionID, "device"))
	return f
}

func (f alertFixture) receiveMail(account mail.Account, role mail.Role) uuid.UUID {
	mailID := f.DeliverTo(account, role, mailtest.Message{From: "Lin Wei <lin@studio.example>", Subject: "Plan"})
	require.NoError(f.t, f.alerts.SendAlerts(f.t.Context(), mailID))
	return mailID
}

func (f alertFixture) listTextMessages() []standin.TextMessage {
	return f.sms.ListMessages(f.User.Phone)
}

func TestRepeatedTaskPushesOnce(t *testing.T) {
	f := newFixture(t)
	mailID := f.receiveMail(f.Home, mail.RoleInbox)

	require.NoError(t, f.alerts.SendAlerts(t.Context(), mailID))

	assert.Equal(t, []alert.PushMessage{{MailID: mailID, Sender: "Lin Wei", Subject: "Plan"}}, f.push.ListMessages("device"))
}

func TestSMSHasNoTextFromTheSender(t *testing.T) {
	f := newFixture(t)

	f.receiveMail(f.Home, mail.RoleInbox)

	assert.Equal(t, "【Dialpost】"+f.Home.Address+" 收到新邮件。You have new mail.", f.listTextMessages()[0].Text)
}

func TestSMSIsSentOncePerTenMinutes(t *testing.T) {
	f := newFixture(t)
	f.receiveMail(f.Home, mail.RoleInbox)
	f.Clock.Advance(10*time.Minute - 2*time.Second)
	f.receiveMail(f.Home, mail.RoleInbox)
	require.Len(t, f.listTextMessages(), 1)

	f.receiveMail(f.Home, mail.RoleInbox)

	assert.Len(t, f.listTextMessages(), 2)
}

func TestConcurrentMailsSendOneSMS(t *testing.T) {
	f := newFixture(t)
	var mailIDs []uuid.UUID
	for range 8 {
		mailIDs = append(mailIDs, f.Deliver(mailtest.Message{}))
	}

	var group sync.WaitGroup
	for _, mailID := range mailIDs {
		group.Go(func() { assert.NoError(t, f.alerts.SendAlerts(t.Context(), mailID)) })
	}
	group.Wait()

	assert.Len(t, f.listTextMessages(), 1)
}

func TestEachAccountHasItsOwnSMSInterval(t *testing.T) {
	f := newFixture(t)

	f.receiveMail(f.Home, mail.RoleInbox)
	f.receiveMail(f.CreateIMAPAccount("wei@work.example"), mail.RoleInbox)

	assert.Len(t, f.listTextMessages(), 2)
}

func TestSMSStopsAtTheDailyCap(t *testing.T) {
	f := newFixture(t)

	for range 21 {
		f.receiveMail(f.Home, mail.RoleInbox)
		f.Clock.Advance(10 * time.Minute)
	}

	assert.Len(t, f.listTextMessages(), 20)
}

func TestSpamRaisesNoAlert(t *testing.T) {
	f := newFixture(t)

	f.receiveMail(f.Home, mail.RoleSpam)

	assert.Empty(t, f.listTextMessages())
	assert.Empty(t, f.push.ListMessages("device"))
}

func TestSettingsTurnAlertsOff(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Exec("UPDATE users SET sms_alert = false, push_alert = false").Error)

	f.receiveMail(f.Home, mail.RoleInbox)

	assert.Empty(t, f.listTextMessages())
	assert.Empty(t, f.push.ListMessages("device"))
}

func TestMailThatIsAlreadyReadRaisesNoAlert(t *testing.T) {
	f := newFixture(t)
	mailID := f.Deliver(mailtest.Message{})
	f.Triage(mail.ActionMarkRead, mailID)

	require.NoError(t, f.alerts.SendAlerts(t.Context(), mailID))

	assert.Empty(t, f.listTextMessages())
}

func TestSweepSendsAnAlertWhoseTaskWasLost(t *testing.T) {
	f := newFixture(t)
	f.Deliver(mailtest.Message{})
	f.Clock.Advance(time.Minute)

	f.alerts.RegisterJobs()
	testenv.RunInBackground(t, f.Jobs.Run)

	assert.Eventually(t, func() bool { return len(f.listTextMessages()) == 1 }, testenv.WaitTimeout, 20*time.Millisecond)
}

func TestRegistrationFailsWithoutAProvider(t *testing.T) {
	err := new(alert.Service).RegisterToken(t.Context(), uuid.New(), "device")

	assert.True(t, apperror.HasKind(err, apperror.Unavailable))
}

type rejectingGateway struct{ callCount int }

func (g *rejectingGateway) Send(context.Context, string, alert.PushMessage) error {
	g.callCount++
	return alert.ErrTokenInvalid
}

func TestInvalidTokenIsNotUsedAgain(t *testing.T) {
	f := newFixture(t)
	provider := &rejectingGateway{}
	f.alerts.Push = provider

	f.receiveMail(f.Home, mail.RoleInbox)
	f.receiveMail(f.Home, mail.RoleInbox)

	assert.Equal(t, 1, provider.callCount)
}
