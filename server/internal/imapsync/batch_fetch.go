package imapsync

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/emersion/go-imap/v2"
)

const (
	// deferralDuration is how long a message whose FETCH ends the connection is left out of downloads.
	deferralDuration = 10 * time.Minute
	// maxDisconnectCount consecutive disconnections defer the folder's whole queue, which bounds the logins.
	maxDisconnectCount = 10
)

// fetchBatch downloads uids. One damaged message can end the whole command, or the connection, so each
// message that did not arrive is requested once more on its own.
func (d *download) fetchBatch(ctx context.Context, uids []imap.UID) error {
	absentUIDs, _, err := d.fetchMessages(ctx, uids)
	if err != nil {
		return err
	}
	for index, uid := range slices.Backward(absentUIDs) {
		if d.disconnectCount >= maxDisconnectCount {
			d.deferMessages(ctx, slices.Concat(d.target.queuedUIDs, absentUIDs[:index+1]))
			d.target.queuedUIDs = nil
			return nil
		}
		if err := d.fetchSingleMessage(ctx, uid); err != nil {
			return err
		}
	}
	return nil
}

// fetchSingleMessage leaves a message without a body for the next poll, and defers one that ends the connection.
func (d *download) fetchSingleMessage(ctx context.Context, uid imap.UID) error {
	absentUIDs, wasDisconnected, err := d.fetchMessages(ctx, []imap.UID{uid})
	if err != nil || len(absentUIDs) == 0 {
		return err
	}
	d.target.hasAbsentMessages = true
	if wasDisconnected {
		d.deferMessages(ctx, absentUIDs)
	}
	return nil
}

// fetchMessages sends one FETCH, and reconnects if it ends the connection.
func (d *download) fetchMessages(ctx context.Context, uids []imap.UID) (absentUIDs []imap.UID, wasDisconnected bool, err error) {
	absentUIDs = slices.Clone(uids)
	var storeErr error
	fetchErr := readMessages(d.client.Fetch(imap.UIDSetNum(uids...), messageItems), func(message fetchedMessage) error {
		if index := slices.Index(absentUIDs, message.uid); index >= 0 && message.content != nil {
			absentUIDs, d.disconnectCount = slices.Delete(absentUIDs, index, index+1), 0
			storeErr = d.addMessage(ctx, message)
		}
		return storeErr
	})
	if err := cmp.Or(storeErr, ctx.Err()); err != nil || fetchErr == nil || isResponse(fetchErr) {
		return absentUIDs, false, err
	}
	d.disconnectCount++
	return absentUIDs, true, d.reconnect(ctx)
}

func (d *download) reconnect(ctx context.Context) error {
	d.disconnect()
	if err := d.connect(ctx); err != nil {
		return err
	}
	selected, err := d.client.Select(d.target.RemoteName, nil).Wait()
	if err != nil {
		return fmt.Errorf("select folder %s after reconnecting: %w", d.target.FolderID, err)
	}
	if selected.UIDValidity != d.target.UIDValidity {
		return fmt.Errorf("UIDVALIDITY of folder %s changed during a download", d.target.FolderID)
	}
	return nil
}

func (d *download) deferMessages(ctx context.Context, uids []imap.UID) {
	slog.WarnContext(ctx, "defer messages whose FETCH ends the connection", "folderId", d.target.FolderID, "messageCount", len(uids))
	if d.target.retryTimesByUID == nil {
		d.target.retryTimesByUID = map[imap.UID]time.Time{}
	}
	for _, uid := range uids {
		d.target.retryTimesByUID[uid] = d.Clock.Now().Add(deferralDuration)
	}
	d.target.hasAbsentMessages = true
}
