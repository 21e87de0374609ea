package event

import (
	"context"
	"encoding/json"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	channelPrefix  = "events:"
	publishTimeout = time.Second
	bufferSize     = 32
)

// Bus carries events over one Redis channel per user, and one Redis connection per instance.
type Bus struct {
	client *redis.Client
	pubSub *redis.PubSub

	// membershipMutex keeps SUBSCRIBE and UNSUBSCRIBE in the order of the changes to subscribers.
	membershipMutex sync.Mutex
	mutex           sync.Mutex
	subscribers     map[string][]chan Event
}

// NewBus returns a bus that delivers events while Run is running.
func NewBus(client *redis.Client) *Bus {
	return &Bus{client: client, pubSub: client.Subscribe(context.Background()), subscribers: map[string][]chan Event{}}
}

// Publish sends events to every device of a user. Call it after the commit. A failure is only logged:
// subscribers receive TopicAll when Redis is back.
func (b *Bus) Publish(ctx context.Context, userID uuid.UUID, events ...Event) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	payload, err := json.Marshal(events)
	if err == nil {
		err = b.client.Publish(ctx, channelPrefix+userID.String(), payload).Err()
	}
	if err != nil {
		slog.WarnContext(ctx, "publish events", "error", err)
	}
}

// Subscribe returns the user's events until unsubscribe is called. The first event is TopicAll,
// and no event published after it is missed without another TopicAll.
func (b *Bus) Subscribe(ctx context.Context, userID uuid.UUID) (events <-chan Event, unsubscribe func()) {
	channel := channelPrefix + userID.String()
	subscriber := make(chan Event, bufferSize)

	b.membershipMutex.Lock()
	defer b.membershipMutex.Unlock()
	if b.addSubscriber(channel, subscriber) {
		// go-redis remembers the channel after an error, and subscribes again when it reconnects.
		if err := b.pubSub.Subscribe(ctx, channel); err != nil {
			slog.WarnContext(ctx, "subscribe to events", "error", err)
		}
	}
	return subscriber, func() {
		b.membershipMutex.Lock()
		defer b.membershipMutex.Unlock()
		if b.removeSubscriber(channel, subscriber) {
			// go-redis forgets the channel even when the command fails.
			_ = b.pubSub.Unsubscribe(context.WithoutCancel(ctx), channel)
		}
	}
}

// CountSubscribers returns the number of the user's subscriptions on this instance.
func (b *Bus) CountSubscribers(userID uuid.UUID) int {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return len(b.subscribers[channelPrefix+userID.String()])
}

func (b *Bus) addSubscriber(channel string, subscriber chan Event) (isFirst bool) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.subscribers[channel] = append(b.subscribers[channel], subscriber)
	if len(b.subscribers[channel]) == 1 {
		return true
	}
	subscriber <- Event{Topic: TopicAll}
	return false
}

func (b *Bus) removeSubscriber(channel string, subscriber chan Event) (wasLast bool) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.subscribers[channel] = slices.DeleteFunc(b.subscribers[channel], func(other chan Event) bool { return other == subscriber })
	if len(b.subscribers[channel]) > 0 {
		return false
	}
	delete(b.subscribers, channel)
	return true
}

// Run delivers events to subscribers until ctx ends.
func (b *Bus) Run(ctx context.Context) error {
	messages := b.pubSub.ChannelWithSubscriptions()
	for {
		select {
		case <-ctx.Done():
			return b.pubSub.Close()
		case message := <-messages:
			b.dispatchMessage(message)
		}
	}
}

func (b *Bus) dispatchMessage(message any) {
	switch message := message.(type) {
	case *redis.Subscription:
		// Redis confirms each channel again after a reconnection, when events may have been lost.
		if message.Kind == "subscribe" {
			b.deliverEvents(message.Channel, Event{Topic: TopicAll})
		}
	case *redis.Message:
		var events []Event
		if err := json.Unmarshal([]byte(message.Payload), &events); err != nil {
			slog.Error("decode events", "error", err)
		}
		b.deliverEvents(message.Channel, events...)
	}
}

// deliverEvents never blocks. The last slot of a subscriber's buffer is kept for TopicAll, which
// stands for the events that did not fit.
func (b *Bus) deliverEvents(channel string, events ...Event) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for _, subscriber := range b.subscribers[channel] {
		for _, event := range events {
			switch freeSlotCount := bufferSize - len(subscriber); {
			case freeSlotCount > 1:
				subscriber <- event
			case freeSlotCount == 1:
				subscriber <- Event{Topic: TopicAll}
			}
		}
	}
}
