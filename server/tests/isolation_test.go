package tests

import (
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/internal/httpapi/generated"
)

// privateText is in the name or content of each of the owner's resources.
const privateText = "Confidential"

// harmlessStatuses answer as if the resource did not exist. Besides 404, a call that is safe to repeat may
// succeed as a no-op, a client-chosen ID may be taken, and a mail may have a missing attachment or original.
var harmlessStatuses = []int{http.StatusNotFound, http.StatusNoContent, http.StatusConflict, http.StatusUnprocessableEntity}

// sharedOperations take the ID of something that belongs to no user.
var sharedOperations = []string{"POST /perks/{id}/claim"}

// createOwnedResources returns the ID of each resource, by the placeholder that stands for it.
func createOwnedResources(t *testing.T, owner author) map[string]string {
	files := driveUser{Client: owner.Client, t: t, server: owner.server}
	notes := noteTaker{files}
	owner.server.StandIns.Carrier.SetSubscriberID(owner.User.Phone, "owner")
	signIn(t, owner.server, owner.User.Phone)
	mail := owner.receiveMail("Subject: Confidential\r\nContent-Disposition: attachment; filename=a.txt\r\n\r\nConfidential")
	imapAccountID, _ := importProviderAccount(t, owner.Client)
	composition := owner.composeMail("unknown@harbour.example")
	composition.Subject = privateText
	trashed := files.upload("Confidential trash", "trash")
	files.send("POST /drive/delete", selectFiles(trashed))
	group := files.createGroup()
	invitation := apitest.RequireJSON[struct{ ID uuid.UUID }](t, owner.Client, "POST /groups/"+group.ID.String()+"/invitations", object{"phone": signInPhone})
	file := files.upload("Confidential.txt", privateText)
	files.shareFile(file)

	return map[string]string{
		"$user":       owner.User.ID.String(),
		"$session":    getCurrentSessionID(t, owner.Client),
		"$account":    imapAccountID.String(),
		"$mailFolder": mail.FolderID.String(),
		"$message":    mail.ID.String(),
		"$attachment": mail.Attachments[0].ID.String(),
		"$link":       apitest.RequireJSON[generated.ShareLink](t, owner.Client, "POST /mails/"+mail.ID.String()+"/share", nil).ID.String(),
		"$draft":      owner.saveDraft(composition).String(),
		"$send":       strings.TrimPrefix(owner.sendMail(composition), "/outbox/"),
		"$file":       file.ID.String(),
		"$directory":  files.createFolder(privateText).ID.String(),
		"$trashed":    trashed.ID.String(),
		"$upload":     files.startUpload(describeFile("Confidential upload", "part"), "part").String(),
		"$group":      group.ID.String(),
		"$invitation": invitation.ID.String(),
		"$note":       strings.TrimPrefix(notes.createNote(privateText, privateText), "/notes/"),
		"$recording":  notes.finishRecording(notes.record(getFirstTwoLines())).ID.String(),
		"$invoice":    listBills(t, owner.Client).Items[0].Invoice.ID.String(),
	}
}

// readOwnedResources returns what the owner sees of their resources.
func readOwnedResources(t *testing.T, owner author, fill *strings.Replacer) map[string]string {
	bodyByPath := map[string]string{}
	for _, path := range []string{
		"/accounts/$account/connection", "/folders/$mailFolder/mails", "/mails/$message", "/links", "/drafts/$draft", "/outbox",
		"/files", "/files?parentId=$directory", "/files?groupId=$group", "/files/$file", "/drive/trash", "/groups/$group", "/notes/$note", "/notes/$recording",
	} {
		bodyByPath[path] = string(apitest.RequireSuccess(t, owner.Client, "GET "+fill.Replace(path), nil))
	}
	return bodyByPath
}

func sendForeignRequest(t *testing.T, client *apiclient.Client, route string, foreign foreignRequest, fill *strings.Replacer) (status int, body string) {
	var requestBody any
	switch {
	case strings.HasPrefix(foreign.body, "{"):
		requestBody = json.RawMessage(fill.Replace(foreign.body))
	case foreign.body != "":
		requestBody = []byte(foreign.body)
	}
	method, _, _ := strings.Cut(route, " ")
	request, err := client.NewRequest(t.Context(), method+" "+fill.Replace(foreign.path), requestBody)
	require.NoError(t, err)
	response, err := client.HTTP.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return response.StatusCode, string(content)
}

func TestNoOperationReadsOrChangesAnotherUsersResource(t *testing.T) {
	owner := newAuthor(t, startServer(t, map[string]string{"SPEECH_ENGINE": "funasr"}))
	outsider := newBetaMember(t, owner.server)
	owner.server.StandIns.Carrier.SetSubscriberID(outsider.User.Phone, "outsider")
	signIn(t, owner.server, outsider.User.Phone)
	replacements := []string{"$ownAccount", outsider.accountID.String(), "$new", uuid.NewString()}
	for placeholder, id := range createOwnedResources(t, owner) {
		replacements = append(replacements, placeholder, id)
	}
	fill := strings.NewReplacer(replacements...)
	expected := readOwnedResources(t, owner, fill)

	for route, requests := range foreignRequestsByRoute {
		for _, request := range requests {
			status, body := sendForeignRequest(t, outsider.Client, route, request, fill)

			assert.Contains(t, harmlessStatuses, status, "%s %v: %s", route, request, body)
			assert.NotContains(t, body, privateText, route)
		}
	}

	assert.Equal(t, expected, readOwnedResources(t, owner, fill))
}

func TestEveryOperationWithAnIDIsTriedByAnotherUser(t *testing.T) {
	for route, operation := range listOperations(t) {
		if takesID(operation) && foreignRequestsByRoute[route] == nil {
			assert.Contains(t, sharedOperations, route, "add the route to foreignRequestsByRoute")
		}
	}
}

func takesID(operation *openapi3.Operation) bool {
	for _, parameter := range operation.Parameters {
		if containsID(parameter.Value.Schema) {
			return true
		}
	}
	if operation.RequestBody == nil || operation.RequestBody.Value.Content["application/json"] == nil {
		return false
	}
	return containsID(operation.RequestBody.Value.Content["application/json"].Schema)
}

func containsID(schema *openapi3.SchemaRef) bool {
	if schema == nil {
		return false
	}
	for _, property := range schema.Value.Properties {
		if containsID(property) {
			return true
		}
	}
	return schema.Value.Format == "uuid" || containsID(schema.Value.Items)
}
