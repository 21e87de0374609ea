package tests

import (
	"net/http"
	"testing"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/dev/standin"
	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/testenv"
)

const providerAddress = "jo@" + standin.ProviderDomain

func newAccountRequest() generated.NewAccount {
	return generated.NewAccount{ID: uuid.New(), Address: providerAddress, Connection: generated.AccountConnection{
		Password: standin.ProviderPassword,
		Servers: generated.MailServers{
			Imap: generated.MailServer{Host: "imap." + standin.ProviderDomain, Port: 993, Security: "tls", Username: providerAddress},
			SMTP: generated.MailServer{Host: "smtp." + standin.ProviderDomain, Port: 465, Security: "tls", Username: providerAddress},
		},
	}}
}

func listMailAccounts(t *testing.T, client *apiclient.Client) []generated.Account {
	t.Helper()
	return apitest.RequireJSON[generated.AccountList](t, client, "GET /accounts", nil).Items
}

// importProviderAccount returns the ID and path of a new IMAP account whose import has ended.
func importProviderAccount(t *testing.T, client *apiclient.Client) (accountID uuid.UUID, path string) {
	t.Helper()
	request := newAccountRequest()
	require.Nil(t, apitest.RequireJSON[generated.ConnectionResult](t, client, "POST /accounts", request).Failure)
	testenv.WaitUntil(t, "the import ends", func() bool { return listMailAccounts(t, client)[1].ImportProgress == nil })
	return request.ID, "/accounts/" + request.ID.String()
}

func TestAddAccountSavesNothingWhenThePasswordIsRefused(t *testing.T) {
	client := signInNewUser(t, startServer(t))
	request := newAccountRequest()
	request.Connection.Password = "wrong"

	actual := apitest.RequireJSON[generated.ConnectionResult](t, client, "POST /accounts", request)

	expected := generated.ConnectionResult{Status: "authFailed", Failure: &generated.ConnectionFailure{Side: "imap", Reason: "loginRefused"}}
	assert.Equal(t, expected, actual)
	assert.Len(t, listMailAccounts(t, client), 1)
}

func TestAddAccountReportsAnUnreachableSide(t *testing.T) {
	client := signInNewUser(t, startServer(t))
	request := newAccountRequest()
	request.Connection.Servers.SMTP.Host = "missing.example"

	actual := apitest.RequireJSON[generated.ConnectionResult](t, client, "POST /accounts", request)

	expected := generated.ConnectionResult{Status: "unreachable", Failure: &generated.ConnectionFailure{Side: "smtp", Reason: "hostNotFound"}}
	assert.Equal(t, expected, actual)
}

func TestAddAccountRefusesALoopbackServer(t *testing.T) {
	server := startServer(t)
	request := newAccountRequest()
	request.Connection.Servers.SMTP.Host = server.StandIns.Provider.GetSMTPAddress()

	result := apitest.RequireJSON[generated.ConnectionResult](t, signInNewUser(t, server), "POST /accounts", request)

	assert.Equal(t, &generated.ConnectionFailure{Side: "smtp", Reason: "addressNotAllowed"}, result.Failure)
}

func TestRepeatedAddAccountRequestAddsOneAccount(t *testing.T) {
	client := signInNewUser(t, startServer(t))
	request := newAccountRequest()

	apitest.RequireSuccess(t, client, "POST /accounts", request)
	apitest.RequireSuccess(t, client, "POST /accounts", request)

	assert.Len(t, listMailAccounts(t, client), 2)
}

func TestAddAccountRefusesAnAddressThatIsAlreadyAdded(t *testing.T) {
	client := signInNewUser(t, startServer(t))
	apitest.RequireSuccess(t, client, "POST /accounts", newAccountRequest())
	request := newAccountRequest()
	request.Address = " Jo＠Post.example "

	assert.Equal(t, "duplicateAccount", apitest.RequireProblem(t, client, "POST /accounts", request).Code)
}

func TestAccountServersOmitThePassword(t *testing.T) {
	client := signInNewUser(t, startServer(t))
	_, path := importProviderAccount(t, client)

	response := string(apitest.RequireSuccess(t, client, "GET "+path+"/connection", nil))

	assert.Contains(t, response, "imap.post.example")
	assert.NotContains(t, response, standin.ProviderPassword)
}

func TestHomeAccountCannotBeRemoved(t *testing.T) {
	client := signInNewUser(t, startServer(t))

	problem := apitest.RequireProblem(t, client, "DELETE /accounts/"+listMailAccounts(t, client)[0].ID.String(), nil)

	assert.Equal(t, "homeAccount", problem.Code)
}

func TestAnotherUsersIMAPAccountIsNotFound(t *testing.T) {
	server := startServer(t)
	_, path := importProviderAccount(t, signInNewUser(t, server))
	stranger := signInNewUser(t, server)

	for route, body := range map[string]any{
		"GET " + path + "/connection": nil, "PUT " + path + "/connection": newAccountRequest().Connection,
		"POST " + path + "/sync": nil, "DELETE " + path: nil,
	} {
		assert.Equal(t, http.StatusNotFound, apitest.RequireProblem(t, stranger, route, body).Status, route)
	}
}

func TestRemovingAnAccountEndsItsShareLinks(t *testing.T) {
	client := signInNewUser(t, startServer(t))
	_, path := importProviderAccount(t, client)
	mailID := apitest.RequireJSON[generated.MailPage](t, client, "GET /inbox/mails", nil).Items[0].ID
	link := apitest.RequireJSON[generated.ShareLink](t, client, "POST /mails/"+mailID.String()+"/share", nil)

	apitest.RequireSuccess(t, client, "DELETE "+path, nil)

	assert.GreaterOrEqual(t, apitest.RequireProblem(t, apiclient.New(link.URL), "GET ", nil).Status, http.StatusNotFound)
}

func TestMailSentFromAnIMAPAccountUsesItsProvider(t *testing.T) {
	sender := newAuthor(t, startServer(t))
	sender.accountID, _ = importProviderAccount(t, sender.Client)

	sender.sendMail(sender.composeMail(providerAddress))

	testenv.WaitUntil(t, "the provider delivers the mail", func() bool { return sender.listMails("inbox")[0].Subject == "Budget" })
	assert.Empty(t, sender.listRelayed())
}

func countSentMessages(t *testing.T, mailbox *standin.ProviderMailbox) uint32 {
	t.Helper()
	status, err := mailbox.Status("Sent", &imap.StatusOptions{NumMessages: true})
	require.NoError(t, err)
	return *status.NumMessages
}

func TestMailSentFromAnIMAPAccountIsOnceInTheProvidersSent(t *testing.T) {
	sender := newAuthor(t, startServer(t))
	mailbox := sender.server.StandIns.Provider.CreateEmptyMailbox(providerAddress)
	sender.accountID, _ = importProviderAccount(t, sender.Client)

	sender.sendMail(sender.composeMail(outsideAddress))

	assert.EqualValues(t, 1, countSentMessages(t, mailbox))
	assert.Len(t, sender.listMails("sent"), 1)
}

// sendDuringIMAPOutage sends a mail that the provider's SMTP server takes, while its copy cannot be filed.
func sendDuringIMAPOutage(t *testing.T) (author, *standin.ProviderMailbox) {
	t.Helper()
	sender := newAuthor(t, startServer(t))
	mailbox := sender.server.StandIns.Provider.CreateEmptyMailbox(providerAddress)
	sender.accountID, _ = importProviderAccount(t, sender.Client)
	sender.server.StandIns.Provider.IsIMAPDown.Store(true)
	sender.sendMail(sender.composeMail(outsideAddress))
	return sender, mailbox
}

func (a author) waitForLastAttempt() {
	a.t.Helper()
	testenv.WaitUntil(a.t, "no attempt is scheduled", func() bool {
		var scheduledCount int64
		require.NoError(a.t, a.server.App.DB.Table("sends").Where("next_attempt_at IS NOT NULL").Count(&scheduledCount).Error)
		return scheduledCount == 0
	})
}

func TestCopyReachesTheProvidersSentAfterAnOutage(t *testing.T) {
	sender, mailbox := sendDuringIMAPOutage(t)
	sender.server.StandIns.Provider.IsIMAPDown.Store(false)

	sender.runAttemptsAfter(30 * time.Second)
	sender.waitForLastAttempt()

	assert.EqualValues(t, 1, countSentMessages(t, mailbox))
}

func TestCopyToTheProvidersSentIsAbandonedAfterOneDay(t *testing.T) {
	sender, _ := sendDuringIMAPOutage(t)

	sender.runAttemptsAfter(24 * time.Hour)
	sender.waitForLastAttempt()

	assert.Len(t, sender.listMails("sent"), 1)
}
