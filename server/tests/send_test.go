package tests

import (
	"fmt"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/internal/httpapi/generated"
)

func TestMailToPhoneNumberIsDeliveredWithoutTheRelay(t *testing.T) {
	server := startServer(t)
	sender, recipient := newAuthor(t, server), newAuthor(t, server)

	sender.sendMail(sender.composeMail(recipient.User.Phone))

	assert.Equal(t, sender.User.HomeAddress, recipient.getOnlyMail("inbox").From)
	assert.Empty(t, sender.listRelayed())
}

func TestMailToOutsideAddressGoesThroughTheRelay(t *testing.T) {
	sender := newAuthor(t, startServer(t))

	sender.sendMail(sender.composeMail(outsideAddress))

	relayed := sender.listRelayed()
	require.Len(t, relayed, 1)
	assert.Equal(t, sender.User.HomeAddress, relayed[0].Sender)
	assert.Equal(t, []string{outsideAddress}, relayed[0].Recipients)
}

func TestDeliveredMailMovesFromTheOutboxToSent(t *testing.T) {
	sender := newAuthor(t, startServer(t))

	sender.sendMail(sender.composeMail(outsideAddress))

	assert.Equal(t, "Budget", sender.getOnlyMail("sent").Subject)
	assert.Empty(t, sender.listOutbox())
}

func TestBccIsVisibleOnlyToTheSender(t *testing.T) {
	server := startServer(t)
	sender, recipient := newAuthor(t, server), newAuthor(t, server)
	composition := sender.composeMail(recipient.User.HomeAddress)
	composition.Bcc = toRecipientList(outsideAddress)

	sender.sendMail(composition)

	require.Len(t, sender.listRelayed(), 1)
	assert.NotContains(t, sender.listRelayed()[0].Raw, outsideAddress)
	assert.Empty(t, recipient.getOnlyMail("inbox").Bcc)
	assert.Equal(t, composition.Bcc, sender.getOnlyMail("sent").Bcc)
}

func TestRepeatedRequestsDeliverOnce(t *testing.T) {
	server := startServer(t)
	sender, recipient := newAuthor(t, server), newAuthor(t, server)
	composition := sender.composeMail(recipient.User.HomeAddress, outsideAddress)
	composition.Attachments = append(composition.Attachments, sender.uploadFile("temporary", "plan.pdf", []byte("plan")))
	route, request := "PUT /outbox/"+uuid.NewString(), generated.SendRequest{Composition: composition}

	var requests sync.WaitGroup
	for range 6 {
		requests.Go(func() {
			_, err := apiclient.Call[generated.Send](t.Context(), sender.Client, route, request)
			assert.NoError(t, err)
		})
	}
	requests.Wait()
	sender.waitForAttempts()
	apitest.RequireSuccess(t, sender.Client, route, request)
	sender.runAttemptsAfter(time.Hour)

	assert.Len(t, recipient.listMails("inbox"), 1)
	assert.Len(t, sender.listRelayed(), 1)
	assert.Len(t, sender.listMails("sent"), 1)
}

func TestSendAcceptsAtMostOneHundredRecipients(t *testing.T) {
	sender := newAuthor(t, startServer(t))
	var addresses []string
	for index := range 101 {
		addresses = append(addresses, fmt.Sprintf("member%d@harbour.example", index))
	}

	sender.sendMail(sender.composeMail(addresses[:100]...))

	assert.Len(t, sender.listRelayed()[0].Recipients, 100)
	assert.Equal(t, "tooManyRecipients", sender.requireRefusal(sender.composeMail(addresses...)))
}

func TestSendNeedsValidRecipients(t *testing.T) {
	sender := newAuthor(t, startServer(t))

	assert.Equal(t, "noRecipients", sender.requireRefusal(sender.composeMail()))
	assert.Equal(t, "invalidRecipient", sender.requireRefusal(sender.composeMail(outsideAddress, "maya")))
}

func TestDailyLimitCountsRecipientsAndResets(t *testing.T) {
	sender := newAuthor(t, startServer(t, map[string]string{"SEND_DAILY_RECIPIENT_LIMIT": "2"}))
	sender.sendMail(sender.composeMail("a@harbour.example", "b@harbour.example"))

	code := sender.requireRefusal(sender.composeMail(outsideAddress))
	sender.server.StandIns.Clock.Advance(24 * time.Hour)
	sender.sendMail(sender.composeMail(outsideAddress))

	assert.Equal(t, "dailySendLimit", code)
	assert.Len(t, sender.listRelayed(), 2)
}

func TestSendFromAnotherUsersAccountIsNotFound(t *testing.T) {
	server := startServer(t)
	owner, other := newAuthor(t, server), newAuthor(t, server)

	assert.Equal(t, "notFound", other.requireRefusal(owner.composeMail(outsideAddress)))
}

func TestAnotherUsersSendIsNotFound(t *testing.T) {
	server := startServer(t)
	owner, other := newAuthor(t, server), newAuthor(t, server)
	path := owner.sendMail(owner.composeMail("unknown@harbour.example"))

	assert.Equal(t, 404, apitest.RequireProblem(t, other.Client, "PUT "+path, generated.SendRequest{Composition: other.composeMail(outsideAddress)}).Status)
	for _, route := range []string{"DELETE " + path, "POST " + path + "/retry", "POST " + path + "/recall"} {
		assert.Equal(t, 404, apitest.RequireProblem(t, other.Client, route, nil).Status, route)
	}
}

func TestMessengerSendKeepsOneMailInSentAndDeliversNothing(t *testing.T) {
	sender := newAuthor(t, startServer(t))
	route, request := "PUT /messenger-sends/"+uuid.NewString(), generated.SendRequest{Composition: sender.composeMail(outsideAddress)}

	first := apitest.RequireJSON[generated.ShareLink](t, sender.Client, route, request)
	second := apitest.RequireJSON[generated.ShareLink](t, sender.Client, route, request)

	assert.Equal(t, first.URL, second.URL)
	assert.Equal(t, first.TargetID, sender.getOnlyMail("sent").ID)
	assert.Empty(t, sender.getOnlyMail("sent").To)
	assert.Empty(t, sender.listRelayed())
}
