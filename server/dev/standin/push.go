package standin

import (
	"context"
	"slices"
	"sync"

	"dialpost.example/server/internal/alert"
)

// Push is a push provider that keeps its messages in memory.
type Push struct {
	mutex           sync.Mutex
	messagesByToken map[string][]alert.PushMessage
}

// NewPush returns a provider that accepts every token.
func NewPush() *Push {
	return &Push{messagesByToken: map[string][]alert.PushMessage{}}
}

// Send implements alert.PushGateway.
func (p *Push) Send(_ context.Context, token string, message alert.PushMessage) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.messagesByToken[token] = append(p.messagesByToken[token], message)
	return nil
}

// ListMessages returns the messages to a token, oldest first.
func (p *Push) ListMessages(token string) []alert.PushMessage {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return slices.Clone(p.messagesByToken[token])
}
