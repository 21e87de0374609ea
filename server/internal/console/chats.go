package console

import (
	"errors"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"dialpost.example/server/internal/apperror"
)

func (c *Console) showChats(call call) error {
	waiting, waitingErr := c.Support.ListChats(call.request.Context(), true)
	answered, answeredErr := c.Support.ListChats(call.request.Context(), false)
	if err := errors.Join(waitingErr, answeredErr); err != nil {
		return err
	}
	return call.renderPage(http.StatusOK, "chats.html", "Chats", map[string]any{"Waiting": waiting, "Answered": answered})
}

func (c *Console) showChat(call call) error {
	userID, err := call.getID()
	if err != nil {
		return err
	}
	account, err := c.Users.Get(call.request.Context(), userID)
	if err != nil {
		return err
	}
	page, err := c.Support.ListMessages(call.request.Context(), userID, call.getPageRequest())
	if err != nil {
		return err
	}
	slices.Reverse(page.Items)
	return call.renderPage(http.StatusOK, "chat.html", "Chats", map[string]any{"User": account, "Page": page})
}

func (c *Console) answerChat(call call) error {
	messageID, err := uuid.Parse(call.request.PostFormValue("messageId"))
	if err != nil {
		return apperror.New(apperror.Invalid, "invalidRequest", "messageId must be a UUID")
	}
	return c.runAudited(call, "Answered a chat", call.request.URL.Path, func(userID uuid.UUID) error {
		return c.Support.AnswerChat(call.request.Context(), userID, messageID, call.request.PostFormValue("text"))
	})
}
