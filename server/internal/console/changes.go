package console

import (
	"io"
	"net/http"
	"time"

	"dialpost.example/server/internal/support"
)

const (
	heartbeatInterval = 30 * time.Second
	heartbeatMessage  = ": heartbeat\n\n"
	changeMessage     = "data: changed\n\n"
)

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
