//go:build integration

// Package integration runs the server's parts, and the production binary, against real programs.
package integration

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/localservice"
	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/job"
	"dialpost.example/server/internal/testenv"
)

func startRedis(t *testing.T) (*localservice.Redis, *redis.Client) {
	t.Helper()
	server, err := localservice.StartRedis(t.Context(), t.TempDir())
	require.NoError(t, err)
	t.Cleanup(server.Kill)
	client := redis.NewClient(&redis.Options{Addr: server.Address})
	t.Cleanup(func() { client.Close() })
	return server, client
}

func receiveValue[Value any](t *testing.T, values <-chan Value) (value Value) {
	t.Helper()
	select {
	case value = <-values:
	case <-time.After(testenv.WaitTimeout):
		t.Fatal("timed out waiting for a value")
	}
	return value
}

func subscribeOnNewBus(t *testing.T, client *redis.Client, userID uuid.UUID) <-chan event.Event {
	t.Helper()
	bus := event.NewBus(client)
	testenv.RunInBackground(t, bus.Run)
	events, unsubscribe := bus.Subscribe(t.Context(), userID)
	t.Cleanup(unsubscribe)
	require.Equal(t, event.TopicAll, receiveValue(t, events).Topic)
	return events
}

func TestEventReachesASubscriberOnAnotherInstance(t *testing.T) {
	_, client := startRedis(t)
	userID := uuid.New()
	events := subscribeOnNewBus(t, client, userID)
	expected := event.Event{Topic: event.TopicMails, ID: uuid.New(), Action: event.ActionReceived}

	event.NewBus(client).Publish(t.Context(), userID, expected)

	assert.Equal(t, expected, receiveValue(t, events))
}

func TestSubscriberIsToldToRefetchAfterRedisRestarts(t *testing.T) {
	server, client := startRedis(t)
	events := subscribeOnNewBus(t, client, uuid.New())

	server.Kill()
	require.NoError(t, server.Start(t.Context()))

	assert.Equal(t, event.TopicAll, receiveValue(t, events).Topic)
}

func TestDelayedTaskRunsOnRealRedis(t *testing.T) {
	_, client := startRedis(t)
	queue := job.NewQueue(client)
	handledIDs := make(chan uuid.UUID, 1)
	queue.Handle("probe", func(_ context.Context, id uuid.UUID) error {
		handledIDs <- id
		return nil
	})
	testenv.RunInBackground(t, queue.Run)
	expected := uuid.New()

	queue.Enqueue(t.Context(), "probe", expected, time.Second)

	assert.Equal(t, expected, receiveValue(t, handledIDs))
}
