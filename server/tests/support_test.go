package tests

import (
	"net/url"
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/internal/httpapi/generated"
)

func (b consoleBrowser) answerChat(client *apiclient.Client, text string) {
	b.submitForm("/chats/"+client.User.ID.String(), url.Values{"messageId": {uuid.NewString()}, "text": {text}})
}

func listChatTexts(t *testing.T, client *apiclient.Client) (texts []string) {
	t.Helper()
	for _, message := range apitest.RequireJSON[generated.ListSupportMessages200JSONResponse](t, client, "GET /support/messages", nil).Items {
		texts = append(texts, message.Text)
	}
	return texts
}

func getSupportUnreadCount(t *testing.T, client *apiclient.Client) int {
	t.Helper()
	return apitest.RequireJSON[generated.GetSupportUnreadCount200JSONResponse](t, client, "GET /support/unread", nil).UnreadCount
}

func TestRepeatedChatMessageIsStoredOnce(t *testing.T) {
	client := signInNewUser(t, startServer(t))
	body := object{"id": uuid.New(), "text": "你好"}

	apitest.RequireSuccess(t, client, "POST /support/messages", body)
	apitest.RequireSuccess(t, client, "POST /support/messages", body)

	assert.Equal(t, []string{"你好"}, listChatTexts(t, client))
}

func TestBlankChatMessageIsRefused(t *testing.T) {
	problem := apitest.RequireProblem(t, signInNewUser(t, startServer(t)), "POST /support/messages", object{"id": uuid.New(), "text": " \n"})

	assert.Equal(t, "emptyText", problem.Code)
}

func TestOperatorsAnswerArrivesLive(t *testing.T) {
	server := startServer(t)
	client := signInNewUser(t, server)
	connection := openEvents(t, client)

	signInOperator(t, server).answerChat(client, "Hello")

	waitForEvent(t, connection, generated.EventTopicSupport)
	assert.Equal(t, []string{"Hello"}, listChatTexts(t, client))
}

func TestOnlyAnswersSinceTheLastReadAreUnread(t *testing.T) {
	server := startServer(t)
	client, browser := signInNewUser(t, server), signInOperator(t, server)
	browser.answerChat(client, "One")
	apitest.RequireSuccess(t, client, "DELETE /support/unread", nil)

	browser.answerChat(client, "Two")
	browser.answerChat(client, "Three")

	assert.Equal(t, 2, getSupportUnreadCount(t, client))
}

func TestOperatorSeesTheScreenshotOfFeedback(t *testing.T) {
	sender := startDrive(t)
	screenshot := sender.upload("screen.png", "image bytes", inArea(generated.FileAreaTemporary))
	sender.send("POST /feedback", object{"id": uuid.New(), "text": "Clipped", "screenshotFileId": screenshot.ID})
	browser := signInOperator(t, sender.server)

	path := regexp.MustCompile(`/feedback/[^"]+/screenshot`).FindString(browser.getPage("/feedback"))

	assert.Equal(t, "image bytes", browser.getPage(path))
}

func TestFeedbackRefusesAScreenshotThatCanHoldAScript(t *testing.T) {
	sender := startDrive(t)
	screenshot := sender.upload("screen.svg", "<svg/>", inArea(generated.FileAreaTemporary))

	assert.Equal(t, "400 invalidScreenshot", sender.getRefusal("POST /feedback", object{"id": uuid.New(), "text": "Clipped", "screenshotFileId": screenshot.ID}))
}
