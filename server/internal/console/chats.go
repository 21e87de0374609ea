package console

import (
	"errors"
	"io"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/support"
)

const (
	heartbeatInterval = 30 * time.Second
	heartbeatMessage  = ": heartbeat\n\n"
	changeMessage     = "data: changed\n\n"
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

// streamChanges sends a server-sent event whenever a chat changes, until the operator's session ends.
// After any end of the stream the browser reconnects, and that request reports the cause.
func (c *Console) streamChanges(call call) error {
	ctx := call.request.Context()
	changes, unsubscribe := c.Events.Subscribe(ctx, support.OperatorChannel)
	defer unsubscribe()
	call.writer.Header().Set("Content-Type", "text/event-stream")
	call.writer.Header().Set("X-Accel-Buffering", "no") // Tells a proxy not to buffer the stream.
	heartbeats := time.Tick(heartbeatInterval)
	for message := heartbeatMessage; c.hasSession(call); {
		// A failed write ends the request's context, and with it this loop.
		_, _ = io.WriteString(call.writer, message)
		_ = http.NewResponseController(call.writer).Flush()
		select {
		case <-ctx.Done():
			return nil
		case <-c.Stopping:
			return nil
		case <-heartbeats:
			message = heartbeatMessage
		case <-changes:
			message = changeMessage
		}
	}
	return nil
}

func (c *Console) hasSession(call call) bool {
	_, err := c.Operators.Authenticate(call.request.Context(), call.getSessionToken())
	return err == nil
}
