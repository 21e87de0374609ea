package tests

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/dev/devserver"
	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/testenv"
)

const oneDay = 24 * time.Hour

func signInByCode(t *testing.T, server *devserver.Server, phone string) generated.SignIn {
	t.Helper()
	return verifyCode(t, server, phone, sendCode(t, server, phone))
}

// startWithSubscriber returns a user for whom the carrier vouches, and who has one mail.
func startWithSubscriber(t *testing.T) (author, generated.Mail) {
	t.Helper()
	owner := newAuthor(t, startServer(t))
	owner.server.StandIns.Carrier.SetSubscriberID(owner.User.Phone, "first holder")
	signIn(t, owner.server, owner.User.Phone)
	return owner, owner.receiveMail("From: maya@harbour.example\r\nSubject: Private\r\n\r\nHello")
}

func (a author) loseNumber() *apiclient.Client {
	a.server.StandIns.Carrier.SetSubscriberID(a.User.Phone, "second holder")
	return signIn(a.t, a.server, a.User.Phone)
}

func TestNewSubscriberIsToldThatTheAccountIsNew(t *testing.T) {
	owner, _ := startWithSubscriber(t)
	owner.server.StandIns.Carrier.SetSubscriberID(owner.User.Phone, "second holder")

	assert.True(t, signInByCode(t, owner.server, owner.User.Phone).PreviousAccountDetached)
}

func TestNewSubscriberCannotReadTheEarlierHoldersMail(t *testing.T) {
	owner, received := startWithSubscriber(t)

	assert.Equal(t, http.StatusNotFound, apitest.RequireProblem(t, owner.loseNumber(), "GET /mails/"+received.ID.String(), nil).Status)
}

func TestDetachedAccountLosesItsSessions(t *testing.T) {
	owner, _ := startWithSubscriber(t)

	owner.loseNumber()

	assert.Equal(t, http.StatusUnauthorized, apitest.RequireProblem(t, owner.Client, "GET /me", nil).Status)
}

func TestDetachedAccountLosesItsLinks(t *testing.T) {
	owner, received := startWithSubscriber(t)
	link := apitest.RequireJSON[generated.ShareLink](t, owner.Client, "POST /mails/"+received.ID.String()+"/share", nil)

	owner.loseNumber()

	assert.Equal(t, http.StatusGone, apitest.RequireProblem(t, apiclient.New(link.URL), "GET ", nil).Status)
}

func TestNewSubscriberGetsNoneOfTheEarlierHoldersInvitations(t *testing.T) {
	owner, _ := startWithSubscriber(t)
	inviter := signInNewUser(t, owner.server)
	group := apitest.RequireJSON[generated.Group](t, inviter, "POST /groups", object{"name": "Family"})
	apitest.RequireSuccess(t, inviter, "POST /groups/"+group.ID.String()+"/invitations", object{"phone": owner.User.Phone})

	assert.Empty(t, apitest.RequireJSON[generated.GroupInvitationList](t, owner.loseNumber(), "GET /group-invitations", nil).Items)
}

func TestNewSubscriberIsInNoneOfTheEarlierHoldersGroups(t *testing.T) {
	owner, _ := startWithSubscriber(t)
	group := apitest.RequireJSON[generated.Group](t, owner.Client, "POST /groups", object{"name": "Family"})

	assert.Equal(t, http.StatusNotFound, apitest.RequireProblem(t, owner.loseNumber(), "GET /groups/"+group.ID.String(), nil).Status)
}

func TestDailyRefreshDoesNotGiveAnIdleAccountToTheNextHolder(t *testing.T) {
	server := startServer(t)
	signIn(t, server, signInPhone)
	server.StandIns.Clock.Advance(100 * oneDay)
	server.StandIns.Carrier.SetSubscriberID(signInPhone, "second holder")

	require.NoError(t, server.App.Auth.RefreshSubscribers(t.Context()))
	server.StandIns.Clock.Advance(100 * oneDay)

	assert.True(t, signInByCode(t, server, signInPhone).PreviousAccountDetached)
}

func TestFailedRefreshIsRepeatedAfterAnHour(t *testing.T) {
	owner, _ := startWithSubscriber(t)
	standIns := owner.server.StandIns
	standIns.Carrier.IsDown.Store(true)
	standIns.Clock.Advance(oneDay)
	_ = owner.server.App.Auth.RefreshSubscribers(t.Context()) // It fails, unless the periodic sweep has failed first.
	standIns.Carrier.SetSubscriberID(owner.User.Phone, "")
	standIns.Carrier.IsDown.Store(false)

	standIns.Clock.Advance(time.Hour)
	require.NoError(t, owner.server.App.Auth.RefreshSubscribers(t.Context()))

	testenv.WaitUntil(t, "the user is no customer", func() bool {
		return !apitest.RequireJSON[generated.User](t, owner.Client, "GET /me", nil).IsCarrierCustomer
	})
}

func TestDailyRefreshDetachesAReassignedNumber(t *testing.T) {
	owner, _ := startWithSubscriber(t)
	owner.server.StandIns.Carrier.SetSubscriberID(owner.User.Phone, "second holder")

	owner.server.StandIns.Clock.Advance(oneDay)
	require.NoError(t, owner.server.App.Auth.RefreshSubscribers(t.Context()))

	testenv.WaitUntil(t, "the session ends", func() bool {
		_, err := apiclient.Call[any](t.Context(), owner.Client, "GET /me", nil)
		return err != nil
	})
}

func TestIdleTimeDetachesOnlyAnAccountWithoutCarrierEvidence(t *testing.T) {
	for name, testCase := range map[string]struct {
		phone    string
		idleTime time.Duration
		expected bool
	}{
		"179 days":             {signInPhone, 179 * oneDay, false},
		"180 days":             {signInPhone, 180 * oneDay, true},
		"same subscriber, 400": {customerPhone, 400 * oneDay, false},
	} {
		t.Run(name, func(t *testing.T) {
			server := startServer(t)
			signIn(t, server, testCase.phone)

			server.StandIns.Clock.Advance(testCase.idleTime)

			assert.Equal(t, testCase.expected, signInByCode(t, server, testCase.phone).PreviousAccountDetached)
		})
	}
}

func TestLongIdleCustomerWaitsForTheCarrier(t *testing.T) {
	server := startServer(t)
	signIn(t, server, customerPhone)
	server.StandIns.Clock.Advance(100 * oneDay)
	server.StandIns.Carrier.IsDown.Store(true)

	body := object{"phone": customerPhone, "code": sendCode(t, server, customerPhone)}

	assert.Equal(t, "carrierUnavailable", apitest.RequireProblem(t, apiclient.New(server.URL), "POST /auth/code/verify", body).Code)
}

func TestRestoredAccountHasItsMail(t *testing.T) {
	owner, received := startWithSubscriber(t)
	owner.loseNumber()

	require.NoError(t, owner.server.App.Auth.RestoreUser(t.Context(), owner.User.ID, customerPhone))

	restored := signIn(t, owner.server, customerPhone)
	assert.Equal(t, "Private", apitest.RequireJSON[generated.Mail](t, restored, "GET /mails/"+received.ID.String(), nil).Subject)
}

func TestRestoredAccountWritesFromItsNewNumber(t *testing.T) {
	owner, _ := startWithSubscriber(t)
	owner.loseNumber()
	signIn(t, owner.server, customerPhone)

	require.NoError(t, owner.server.App.Auth.RestoreUser(t.Context(), owner.User.ID, customerPhone))

	accounts := apitest.RequireJSON[generated.AccountList](t, signIn(t, owner.server, customerPhone), "GET /accounts", nil)
	assert.Equal(t, owner.accountID, accounts.Items[0].ID)
	assert.Equal(t, "13800002222@dialpost.example", accounts.Items[0].Address)
}
