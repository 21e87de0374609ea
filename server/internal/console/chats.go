package console

import (
	"errors"
	"io"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/support"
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

// streamChanges sends an empty server-sent event whenever a chat changes.
func (c *Console) streamChanges(call call) error {
	ctx := call.request.Context()
	changes, unsubscribe := c.Events.Subscribe(ctx, support.OperatorChannel)
	defer unsubscribe()
	call.writer.Header().Set("Content-Type", "text/event-stream")
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-c.Stopping:
			return nil
		case <-changes:
			// A failed write ends the request's context, and with it this loop.
			_, _ = io.WriteString(call.writer, "data: changed\n\n")
			_ = http.NewResponseController(call.writer).Flush()
		}
	}
}
