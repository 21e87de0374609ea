package tests

import (
	"io"
	"net/http"
	"net/http/cookiejar"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/dev/devserver"
	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/testenv"
)

const operatorPassword = "correct horse"

// consoleBrowser keeps cookies and follows redirects.
type consoleBrowser struct {
	t      *testing.T
	url    string
	client *http.Client
}

func openConsole(t *testing.T, server *devserver.Server) consoleBrowser {
	t.Helper()
	require.NoError(t, server.App.Operators.AddOperator(t.Context(), "mei", operatorPassword))
	jar, err := cookiejar.New(nil)
	require.NoError(t, err)
	return consoleBrowser{t: t, url: server.ConsoleURL, client: &http.Client{Jar: jar}}
}

func signInOperator(t *testing.T, server *devserver.Server) consoleBrowser {
	t.Helper()
	browser := openConsole(t, server)
	require.Contains(t, browser.signIn(operatorPassword), "Sign out")
	return browser
}

func (b consoleBrowser) signIn(password string) string {
	return b.submitForm("/sign-in", url.Values{"name": {" Mei"}, "password": {password}})
}

func (b consoleBrowser) getPage(path string) string {
	response, err := b.client.Get(b.url + path)
	require.NoError(b.t, err)
	defer response.Body.Close()
	return b.readPage(response.Body)
}

func (b consoleBrowser) submitForm(path string, fields url.Values) string {
	response, err := b.client.PostForm(b.url+path, fields)
	require.NoError(b.t, err)
	defer response.Body.Close()
	return b.readPage(response.Body)
}

func (b consoleBrowser) readPage(body io.Reader) string {
	page, err := io.ReadAll(body)
	require.NoError(b.t, err)
	return string(page)
}

func TestConsolePagesNeedASession(t *testing.T) {
	browser := openConsole(t, startServer(t))

	for _, path := range []string{"/", "/feedback", "/beta", "/perks", "/audit", "/changes", "/chats/" + uuid.NewString()} {
		assert.Contains(t, browser.getPage(path), "<h1>Sign in</h1>", path)
	}
}

func TestConsoleRefusesAWrongPassword(t *testing.T) {
	assert.Contains(t, openConsole(t, startServer(t)).signIn("wrong"), "That name or password is wrong.")
}

func TestConsoleSignInIsRateLimited(t *testing.T) {
	browser := openConsole(t, startServer(t))

	for range 10 {
		browser.signIn("wrong")
	}

	assert.Contains(t, browser.signIn(operatorPassword), "Too many attempts.")
}

func TestRemovingAnOperatorEndsTheirSession(t *testing.T) {
	server := startServer(t)
	browser := signInOperator(t, server)

	require.NoError(t, server.App.Operators.RemoveOperator(t.Context(), "mei"))

	assert.Contains(t, browser.getPage("/"), "<h1>Sign in</h1>")
}

func TestConsoleStreamEndsWithTheSession(t *testing.T) {
	server := startServer(t)
	client, browser := signInNewUser(t, server), signInOperator(t, server)
	browser.client.Timeout = testenv.WaitTimeout
	stream, err := browser.client.Get(browser.url + "/changes")
	require.NoError(t, err)
	defer stream.Body.Close()

	browser.submitForm("/sign-out", nil)
	apitest.RequireSuccess(t, client, "POST /support/messages", object{"id": uuid.New(), "text": "Hello"})

	_, err = io.ReadAll(stream.Body)
	assert.NoError(t, err, "the server ends the stream before the client's timeout")
}

func TestConsoleRefusesAFormFromAnotherSite(t *testing.T) {
	browser := signInOperator(t, startServer(t))
	request, err := http.NewRequest(http.MethodPost, browser.url+"/beta/"+uuid.NewString(), nil)
	require.NoError(t, err)
	request.Header.Set("Sec-Fetch-Site", "cross-site")

	response, err := browser.client.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusForbidden, response.StatusCode)
}

func TestApprovalInTheConsoleActivatesTheBeta(t *testing.T) {
	server := startServer(t)
	client, browser := signInNewUser(t, server), signInOperator(t, server)
	apitest.RequireSuccess(t, client, "POST /ai/beta", nil)
	path := "/beta/" + client.User.ID.String()
	require.Contains(t, browser.getPage("/beta"), path)

	browser.submitForm(path, nil)

	assert.Equal(t, generated.AiBetaStatusActive, apitest.RequireJSON[generated.User](t, client, "GET /me", nil).AiBeta)
}

func TestConsoleActionIsLogged(t *testing.T) {
	browser := signInOperator(t, startServer(t))
	userID := uuid.NewString()

	browser.submitForm("/beta/"+userID, nil)

	assert.Contains(t, browser.getPage("/audit"), "mei · "+userID)
}

func TestPerkFromTheConsoleLastsThroughItsLastDay(t *testing.T) {
	server := startServer(t)

	signInOperator(t, server).submitForm("/perks/"+uuid.NewString(), url.Values{"title": {"5 GB"}, "carrierCode": {"DATA"}, "lastDay": {"2099-03-01"}})

	assert.Equal(t, "2099-03-01 15:59:59 +0000 UTC", listPerks(t, signIn(t, server, customerPhone))[0].ExpiresAt.UTC().String())
}

func TestUsersTextStaysTextInTheConsole(t *testing.T) {
	server := startServer(t)
	client, browser := signInNewUser(t, server), signInOperator(t, server)
	apitest.RequireSuccess(t, client, "POST /support/messages", object{"id": uuid.New(), "text": "<b>hi</b>"})
	apitest.RequireSuccess(t, client, "POST /feedback", object{"id": uuid.New(), "text": "<b>hi</b>"})

	for _, path := range []string{"/", "/chats/" + client.User.ID.String(), "/feedback"} {
		assert.Contains(t, browser.getPage(path), "&lt;b&gt;hi&lt;/b&gt;", path)
	}
}
