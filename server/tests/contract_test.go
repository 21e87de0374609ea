package tests

import (
	"bytes"
	"fmt"
	"io"
	"net"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/api"
	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/internal/testenv"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

// listOperations returns the contract's operations by route, such as "GET /mails/{id}".
func listOperations(t *testing.T) map[string]*openapi3.Operation {
	t.Helper()
	spec, err := openapi3.NewLoader().LoadFromData(api.Spec)
	require.NoError(t, err)
	require.NoError(t, spec.Validate(t.Context()))
	operations := map[string]*openapi3.Operation{}
	for path, item := range spec.Paths.Map() {
		for method, operation := range item.Operations() {
			operations[method+" "+path] = operation
		}
	}
	return operations
}

func isPublic(operation *openapi3.Operation) bool {
	return operation.Security != nil && len(*operation.Security) == 0
}

func TestEveryOperationNeedsATokenUnlessItIsPublic(t *testing.T) {
	client := apiclient.New(startServer(t).URL)

	for route, operation := range listOperations(t) {
		request, err := client.NewRequest(t.Context(), pathParameterPattern.ReplaceAllString(route, uuid.NewString()), nil)
		require.NoError(t, err)
		response, err := client.HTTP.Do(request)
		require.NoError(t, err)
		require.NoError(t, response.Body.Close())

		assert.Equal(t, !isPublic(operation), response.StatusCode == http.StatusUnauthorized, route)
	}
}

func TestTokenWithAnotherSignatureIsRefused(t *testing.T) {
	client := signInNewUser(t, startServer(t))

	client.Token = client.Token[:strings.LastIndex(client.Token, ".")+1] + strings.Repeat("A", 43)

	assert.Equal(t, http.StatusUnauthorized, apitest.RequireProblem(t, client, "GET /me", nil).Status)
}

func TestSchemaViolationNamesTheFieldAndNotItsValue(t *testing.T) {
	client := apiclient.New(startServer(t).URL)

	problem := apitest.RequireProblem(t, client, "POST /auth/code/send", object{"phone": strings.Repeat("1", 65)})

	assert.Equal(t, `body.phone violates the schema rule "maxLength"`, problem.Detail)
}

func TestBodyOfUnknownLengthIsRefusedAtTheLimit(t *testing.T) {
	client := apiclient.New(startServer(t).URL)
	request, err := client.NewRequest(t.Context(), "POST /auth/code/send", object{})
	require.NoError(t, err)
	request.Body, request.ContentLength = io.NopCloser(bytes.NewReader(bytes.Repeat([]byte(" "), 1<<20+1))), -1

	response, err := client.HTTP.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusRequestEntityTooLarge, response.StatusCode)
}

// assertStalledPostIsDisconnected sends the first byte of a body, and then nothing.
func assertStalledPostIsDisconnected(t *testing.T, origin, path, contentType string) {
	t.Helper()
	connection, err := net.Dial("tcp", strings.TrimPrefix(origin, "http://"))
	require.NoError(t, err)
	defer connection.Close()
	require.NoError(t, connection.SetDeadline(time.Now().Add(testenv.WaitTimeout)))

	_, err = fmt.Fprintf(connection, "POST %s HTTP/1.1\r\nHost: test\r\nContent-Type: %s\r\nContent-Length: 50\r\n\r\n{", path, contentType)
	require.NoError(t, err)

	_, err = io.ReadAll(connection)
	assert.NoError(t, err, "the server closes the connection before the test's deadline")
}

func TestStalledClientIsDisconnected(t *testing.T) {
	server := startServer(t, map[string]string{"STALL_TIMEOUT": "200ms"})

	assertStalledPostIsDisconnected(t, server.URL, "/auth/code/send", "application/json")
}

func TestStalledConsoleClientIsDisconnected(t *testing.T) {
	server := startServer(t, map[string]string{"STALL_TIMEOUT": "200ms"})

	assertStalledPostIsDisconnected(t, server.ConsoleURL, "/sign-in", "application/x-www-form-urlencoded")
}

func TestKeyCheckNamesTheVariableWhenStoredDataDoesNotDecrypt(t *testing.T) {
	server := startServer(t)
	signInNewUser(t, server)
	require.NoError(t, server.App.CheckEncryptionKeys(t.Context()))

	// The second byte of a ciphertext is its key version.
	require.NoError(t, server.App.DB.Exec("UPDATE users SET search_key = set_byte(search_key, 1, 99)").Error)

	assert.ErrorContains(t, server.App.CheckEncryptionKeys(t.Context()), "ENCRYPTION_KEYS")
}

func TestReadinessFailsWithoutRedis(t *testing.T) {
	server := startServer(t)
	client := apiclient.New(server.URL)
	apitest.RequireSuccess(t, client, "GET /readyz", nil)

	server.StandIns.Redis.SetError("LOADING")

	assert.Equal(t, http.StatusServiceUnavailable, apitest.RequireProblem(t, client, "GET /readyz", nil).Status)
}

func TestRequestsAreCappedPerUser(t *testing.T) {
	client := signInNewUser(t, startServer(t, map[string]string{"REQUESTS_PER_MINUTE": "3"}))

	for range 3 {
		apitest.RequireSuccess(t, client, "GET /me", nil)
	}

	assert.Equal(t, "tooManyRequests", apitest.RequireProblem(t, client, "GET /me", nil).Code)
}

func TestWebSocketsAreCappedPerUser(t *testing.T) {
	client := signInNewUser(t, startServer(t))

	for range 20 {
		openEvents(t, client)
	}

	_, err := client.OpenEvents(t.Context())
	assert.ErrorContains(t, err, "bad handshake")
}
