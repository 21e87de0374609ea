package tests

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/dev/standin"
)

const (
	customerPhone     = "+8613800002222"
	carrierTokenRoute = "POST /auth/carrier-token"
)

func TestCarrierTokenSignsInTheNumberThatTheCarrierNames(t *testing.T) {
	client := signIn(t, startServer(t), customerPhone)

	assert.Equal(t, customerPhone, client.User.Phone)
}

func TestCarrierTokenWorksOnce(t *testing.T) {
	client := apiclient.New(startServer(t).URL)
	body := object{"token": standin.NewSIMToken(customerPhone)}
	apitest.RequireSuccess(t, client, carrierTokenRoute, body)

	assert.Equal(t, "carrierTokenRejected", apitest.RequireProblem(t, client, carrierTokenRoute, body).Code)
}

func TestCarrierTokenCannotSignInAnotherNumber(t *testing.T) {
	client := apiclient.New(startServer(t).URL)

	problem := apitest.RequireProblem(t, client, carrierTokenRoute, object{"token": standin.NewSIMToken(customerPhone), "phone": "13900009999"})

	assert.Equal(t, "carrierNumberMismatch", problem.Code)
}

func TestUnknownCarrierTokenIsRejected(t *testing.T) {
	client := apiclient.New(startServer(t).URL)

	assert.Equal(t, "carrierTokenRejected", apitest.RequireProblem(t, client, carrierTokenRoute, object{"token": "unknown"}).Code)
}

func TestCodeSignInWorksWhileTheCarrierIsDown(t *testing.T) {
	server := startServer(t)
	expected := signIn(t, server, customerPhone).User.ID
	server.StandIns.Carrier.IsDown.Store(true)

	result := verifyCode(t, server, customerPhone, sendCode(t, server, customerPhone))

	assert.Equal(t, expected, result.User.ID)
}
