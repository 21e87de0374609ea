//go:build integration

package integration

import (
	"context"
	"fmt"
	"sync/atomic"
	"time"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/internal/httpapi/generated"
)

// liveDevice follows the inbox on one instance as the app does: it fetches only when its WebSocket
// opens or reports a change, and opens the WebSocket again only after it has closed.
type liveDevice struct {
	client *apiclient.Client
	// mailCount is one more than the highest index of the workload's mails that the device has fetched.
	mailCount atomic.Int64
}

func (d *liveDevice) run(ctx context.Context) {
	for ctx.Err() == nil {
		d.followEvents(ctx)
		<-time.After(operationInterval)
	}
}

// followEvents returns when the WebSocket fails to open, or closes.
func (d *liveDevice) followEvents(ctx context.Context) {
	connection, err := d.client.OpenEvents(ctx)
	if err != nil {
		return
	}
	defer connection.Close()
	defer context.AfterFunc(ctx, func() { connection.Close() })()
	for event := (generated.Event{Topic: generated.EventTopicAll}); err == nil; err = connection.ReadJSON(&event) {
		if event.Topic != generated.EventTopicAll && event.Topic != generated.EventTopicMails {
			continue
		}
		for d.fetchInbox(ctx) != nil && ctx.Err() == nil {
			<-time.After(operationInterval)
		}
	}
}

func (d *liveDevice) fetchInbox(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, attemptTimeout)
	defer cancel()
	page, err := apiclient.Call[generated.MailPage](ctx, d.client, "GET /inbox/mails?limit=10", nil)
	for _, mail := range page.Items {
		var index int64
		if _, err := fmt.Sscanf(mail.Subject, mailSubjectFormat, &index); err == nil {
			d.mailCount.Store(max(d.mailCount.Load(), index+1))
		}
	}
	return err
}
