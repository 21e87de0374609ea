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
)

// shareNewMail returns the owner of a new mail, the mail's link, and a visitor who is not signed in.
func shareNewMail(t *testing.T, server *devserver.Server) (owner *apiclient.Client, link generated.ShareLink, visitor *apiclient.Client) {
	t.Helper()
	owner = signInNewUser(t, server)
	received := receiveHomeMail(t, server, owner, messageWithAttachment)
	link = apitest.RequireJSON[generated.ShareLink](t, owner, "POST /mails/"+received.ID.String()+"/share", nil)
	return owner, link, apiclient.New(link.URL)
}

func TestSharePageIsNotCachedIndexedOrScripted(t *testing.T) {
	_, _, visitor := shareNewMail(t, startServer(t))

	response, err := visitor.Send(t.Context(), "GET ", nil)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
	assert.Contains(t, response.Header.Get("X-Robots-Tag"), "noindex")
	assert.Contains(t, response.Header.Get("Content-Security-Policy"), "default-src 'none'")
	assert.Equal(t, "no-referrer", response.Header.Get("Referrer-Policy"))
}

func TestSharedAttachmentExpiresWithItsLink(t *testing.T) {
	server := startServer(t)
	_, _, visitor := shareNewMail(t, server)
	require.Equal(t, "0123456789", string(apitest.RequireSuccess(t, visitor, "GET /files/0", nil)))

	server.StandIns.Clock.Advance(7 * 24 * time.Hour)

	assert.Equal(t, http.StatusGone, apitest.RequireProblem(t, visitor, "GET /files/0", nil).Status)
}

func TestRevokedMailLinkIsGone(t *testing.T) {
	owner, link, visitor := shareNewMail(t, startServer(t))

	apitest.RequireSuccess(t, owner, "DELETE /mails/"+link.TargetID.String()+"/share", nil)

	assert.Equal(t, http.StatusGone, apitest.RequireProblem(t, visitor, "GET ", nil).Status)
}
