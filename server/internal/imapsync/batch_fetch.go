package imapsync

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/emersion/go-imap/v2"

	"dialpost.example/server/internal/job"
)

const (
	// deferralDuration is how long a message whose FETCH ends the connection is left out of downloads.
	deferralDuration = 10 * time.Minute
	// maxDisconnectCount consecutive disconnections pause the folder's download, which bounds the logins.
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
			d.pauseDownload(ctx, absentUIDs[:index+1])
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
		slog.WarnContext(ctx, "defer a message whose FETCH ends the connection", "folderId", d.target.FolderID)
		d.target.deferMessages(absentUIDs, d.Clock.Now().Add(deferralDuration))
	}
	return nil
}

// fetchMessages sends one FETCH, and reconnects if it ends the connection.
func (d *download) fetchMessages(ctx context.Context, uids []imap.UID) (absentUIDs []imap.UID, wasDisconnected bool, err error) {
	absentUIDs = slices.Clone(uids)
	var storeErr error
	fetchErr := readMessages(d.client.Fetch(imap.UIDSetNum(uids...), messageItems), func(message fetchedMessage) error {
		if index := slices.Index(absentUIDs, message.uid); index >= 0 && message.content != nil {
			absentUIDs = slices.Delete(absentUIDs, index, index+1)
			d.disconnectCount, d.target.pauseCount = 0, 0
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

// pauseDownload defers the queue and untriedUIDs, with a backoff. The messages that have ended the
// connection wait longer than that, so the download resumes behind them however many are adjacent.
func (d *download) pauseDownload(ctx context.Context, untriedUIDs []imap.UID) {
	target, now := d.target, d.Clock.Now()
	target.pauseCount++
	resumeAt := now.Add(job.GetRetryDelay(target.pauseCount))
	slog.WarnContext(ctx, "pause a download after repeated disconnections", "folderId", target.FolderID, "resumeAt", resumeAt)
	for uid, retryAt := range target.retryTimesByUID {
		if retryAt.After(now) {
			target.retryTimesByUID[uid] = resumeAt.Add(deferralDuration)
		}
	}
	target.deferMessages(slices.Concat(target.queuedUIDs, untriedUIDs), resumeAt)
	target.queuedUIDs = nil
}
