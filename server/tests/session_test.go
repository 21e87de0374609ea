package tests

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/internal/httpapi/generated"
)

func getCurrentSessionID(t *testing.T, client *apiclient.Client) string {
	t.Helper()
	for _, session := range apitest.RequireJSON[generated.ListSessions200JSONResponse](t, client, "GET /sessions", nil).Items {
		if session.IsCurrent {
			return session.ID.String()
		}
	}
	t.Fatal("no session is marked as current")
	return ""
}

func TestSignOutRevokesTheToken(t *testing.T) {
	client := signInNewUser(t, startServer(t))

	apitest.RequireSuccess(t, client, "POST /auth/sign-out", nil)

	assert.Equal(t, http.StatusUnauthorized, apitest.RequireProblem(t, client, "GET /me", nil).Status)
}

func TestSessionExpiresAfterNinetyIdleDays(t *testing.T) {
	server := startServer(t)
	client := signInNewUser(t, server)

	server.StandIns.Clock.Advance(90 * 24 * time.Hour)

	assert.Equal(t, http.StatusUnauthorized, apitest.RequireProblem(t, client, "GET /me", nil).Status)
}

func TestUseExtendsASession(t *testing.T) {
	server := startServer(t)
	client := signInNewUser(t, server)
	server.StandIns.Clock.Advance(60 * 24 * time.Hour)
	apitest.RequireSuccess(t, client, "GET /me", nil)

	server.StandIns.Clock.Advance(60 * 24 * time.Hour)

	assert.Equal(t, client.User.ID, apitest.RequireJSON[generated.User](t, client, "GET /me", nil).ID)
}

func TestRemoteSignOutClosesThatDevicesWebSocket(t *testing.T) {
	server := startServer(t)
	phone, tablet := signIn(t, server, customerPhone), signIn(t, server, customerPhone)
	connection := openEvents(t, tablet)

	apitest.RequireSuccess(t, phone, "DELETE /sessions/"+getCurrentSessionID(t, tablet), nil)

	_, _, err := connection.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	assert.Equal(t, 4401, closeError.Code)
}

func TestSignInIsAnnouncedOnTheOtherDevices(t *testing.T) {
	server := startServer(t)
	connection := openEvents(t, signIn(t, server, customerPhone))

	signIn(t, server, customerPhone)

	assert.Equal(t, new(generated.EventActionSignedIn), waitForEvent(t, connection, generated.EventTopicSessions).Action)
}

func TestUpdateMeKeepsTheSettingsThatItOmits(t *testing.T) {
	client := signInNewUser(t, startServer(t))
	apitest.RequireSuccess(t, client, "PATCH /me", object{"smsAlert": true})

	me := apitest.RequireJSON[generated.User](t, client, "PATCH /me", object{"pushAlert": false})

	assert.Equal(t, []bool{true, false}, []bool{me.SmsAlert, me.PushAlert})
}
