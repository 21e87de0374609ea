// Package tests drives the whole server through its public interfaces.
package tests

import (
	"fmt"
	"log/slog"
	"maps"
	"os"
	"sync/atomic"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/devserver"
	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/testenv"
)

type object = map[string]any

var userCount atomic.Int64

func TestMain(m *testing.M) {
	slog.SetLogLoggerLevel(slog.LevelError)
	os.Exit(m.Run())
}

// startServer marks the test as parallel, and runs a private server with an empty database for it.
func startServer(t *testing.T, settings ...map[string]string) *devserver.Server {
	t.Helper()
	t.Parallel()
	return startSerialServer(t, settings...)
}

// startSerialServer is startServer for a test that changes the process's environment, and so runs alone.
func startSerialServer(t *testing.T, settings ...map[string]string) *devserver.Server {
	t.Helper()
	environment := map[string]string{
		"DATABASE_URL":             testenv.CreateDatabase(t),
		"DATABASE_MAX_CONNECTIONS": "8",
		"DEV_DATA_DIR":             t.TempDir(),
	}
	for _, overrides := range settings {
		maps.Copy(environment, overrides)
	}
	server, err := devserver.New(t.Context(), environment)
	require.NoError(t, err)
	testenv.RunInBackground(t, server.Run)
	return server
}

// signInNewUser signs in a number that is not a carrier customer's.
func signInNewUser(t *testing.T, server *devserver.Server) *apiclient.Client {
	t.Helper()
	return signIn(t, server, fmt.Sprintf("+86137%08d", userCount.Add(1)))
}

func signIn(t *testing.T, server *devserver.Server, phone string) *apiclient.Client {
	t.Helper()
	client := apiclient.New(server.URL)
	require.NoError(t, client.SignIn(t.Context(), phone))
	return client
}

func openEvents(t *testing.T, client *apiclient.Client) *websocket.Conn {
	t.Helper()
	connection, err := client.OpenEvents(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close() })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(testenv.WaitTimeout)))
	return connection
}

// waitForEvent returns the next event of the topic, and skips the others.
func waitForEvent(t *testing.T, connection *websocket.Conn, topic generated.EventTopic) generated.Event {
	t.Helper()
	for {
		var event generated.Event
		require.NoError(t, connection.ReadJSON(&event))
		if event.Topic == topic {
			return event
		}
	}
}
