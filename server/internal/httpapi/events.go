package httpapi

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/auth"
	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/httpapi/generated"
)

const (
	closeSessionEnded = 4401
	pingInterval      = 30 * time.Second
	pongTimeout       = 75 * time.Second
	writeTimeout      = 10 * time.Second
	socketBufferBytes = 256
	maxSocketsPerUser = 20
)

var (
	errNotWebSocket   = apperror.New(apperror.Invalid, "invalidRequest", "request is not a WebSocket upgrade")
	errTooManySockets = apperror.New(apperror.RateLimited, "tooManyRequests", "a user may hold 20 WebSockets on one instance")

	openSocketCount = promauto.NewGauge(prometheus.GaugeOpts{Name: "dialpost_open_websockets", Help: "Open live-update WebSockets."})

	upgrader = websocket.Upgrader{
		Subprotocols:    []string{"dialpost"},
		ReadBufferSize:  socketBufferBytes,
		WriteBufferSize: socketBufferBytes,
		WriteBufferPool: &sync.Pool{},
		// The token is not a cookie, so a page of another origin cannot use the user's session.
		CheckOrigin: func(*http.Request) bool { return true },
	}
)

func (s *Server) StreamEvents(ctx context.Context, _ generated.StreamEventsRequestObject) (generated.StreamEventsResponseObject, error) {
	c := getGinContext(ctx)
	if !websocket.IsWebSocketUpgrade(c.Request) {
		return nil, errNotWebSocket
	}
	if s.Events.CountSubscribers(getUserID(ctx)) >= maxSocketsPerUser {
		return nil, errTooManySockets
	}
	c.Status(http.StatusSwitchingProtocols)
	// Upgrade answers a failure itself. The handler returns at once, which frees the request's buffers.
	if connection, err := upgrader.Upgrade(c.Writer, c.Request, nil); err == nil {
		go s.forwardEvents(connection, getSession(ctx))
	}
	return nil, nil
}

// forwardEvents writes the user's events until the client, the session or the instance ends.
func (s *Server) forwardEvents(connection *websocket.Conn, session auth.Session) {
	openSocketCount.Inc()
	defer openSocketCount.Dec()
	defer connection.Close()
	ctx, cancel := context.WithCancel(s.Stopping)
	defer cancel()
	go func() {
		defer cancel()
		waitForClose(connection)
	}()

	events, unsubscribe := s.Events.Subscribe(ctx, session.UserID)
	defer unsubscribe()
	pings := time.Tick(pingInterval)
	var err error
	for err == nil {
		select {
		case <-ctx.Done():
			err = ctx.Err()
		case <-pings:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case change := <-events:
			err = s.writeEvent(ctx, connection, session, change)
		}
	}

	closeCode := websocket.CloseGoingAway
	if errors.Is(err, auth.ErrUnauthenticated) {
		closeCode = closeSessionEnded
	}
	// The connection may already be broken, and is closed either way.
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(writeTimeout))
}

func (s *Server) writeEvent(ctx context.Context, connection *websocket.Conn, session auth.Session, change event.Event) error {
	if change.Topic == event.TopicSessions || change.Topic == event.TopicAll {
		if _, err := s.Auth.ContinueSession(ctx, session.ID); err != nil {
			return err
		}
	}
	if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return connection.WriteJSON(change)
}

// waitForClose returns when the client closes, stops answering pings, or sends a message: the
// protocol has none in that direction.
func waitForClose(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	if extendDeadline("") == nil {
		_, _, _ = connection.NextReader()
	}
}
