package outgoing

import (
	"context"
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/standin"
)

func startRelay(t *testing.T, mode TLSMode) (*standin.Relay, Relay) {
	t.Helper()
	server, err := standin.StartRelay()
	require.NoError(t, err)
	t.Cleanup(server.Close)
	return server, Relay{Host: "127.0.0.1", Port: server.Port, TLSMode: mode}
}

func runTransaction(ctx context.Context, t *testing.T, relay Relay, delivery *Delivery, beforeCommit func() error) error {
	t.Helper()
	client, err := relay.dial(ctx, "dialpost.example")
	require.NoError(t, err)
	return transaction{
		Sender: "13800138000@dialpost.example", Deliveries: []*Delivery{delivery},
		Raw: []byte("Subject: Budget\r\n\r\nHello\r\n"), BeforeCommit: beforeCommit,
	}.run(ctx, client)
}

func TestDeliveryIsRecordedAsUncertainBeforeTheRelayHasIt(t *testing.T) {
	server, relay := startRelay(t, tlsNone)
	delivery := &Delivery{Address: "maya@harbour.example"}

	err := runTransaction(t.Context(), t, relay, delivery, func() error {
		assert.Equal(t, deliveryUncertain, delivery.State)
		assert.Empty(t, server.ListMails())
		return nil
	})

	require.NoError(t, err)
	assert.Equal(t, deliveryDelivered, delivery.State)
}

func TestMessageIsAbandonedWhenItsStateCannotBeRecorded(t *testing.T) {
	server, relay := startRelay(t, tlsNone)
	delivery := &Delivery{Address: "maya@harbour.example"}
	expected := errors.New("database is down")

	actual := runTransaction(t.Context(), t, relay, delivery, func() error { return expected })

	require.ErrorIs(t, actual, expected)
	assert.Equal(t, deliveryPending, delivery.State)
	assert.Empty(t, server.ListMails())
}

func TestShutdownDuringCommitStillGetsTheAnswer(t *testing.T) {
	_, relay := startRelay(t, tlsNone)
	delivery := &Delivery{Address: "maya@harbour.example"}
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()

	err := runTransaction(ctx, t, relay, delivery, func() error {
		cancel()
		return nil
	})

	require.NoError(t, err)
	assert.Equal(t, deliveryDelivered, delivery.State)
}

func TestRelayWithoutTLSIsRefusedUnlessTheModeIsNone(t *testing.T) {
	for _, mode := range []TLSMode{tlsStartTLS, tlsImplicit} {
		_, relay := startRelay(t, mode)

		_, err := relay.dial(t.Context(), "dialpost.example")

		assert.Error(t, err, mode)
	}
}
