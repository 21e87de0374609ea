package imapsync

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"dialpost.example/server/internal/mail"
)

const (
	downloadBatchSize = 100
	// A batch is stored early once it holds maxBatchBytes.
	maxBatchBytes = 8 << 20
	// concurrentBatchCount batches are parsed and stored while the next one downloads.
	concurrentBatchCount = 4
	// downloadTimeSlice is how long one cycle keeps starting batches.
	downloadTimeSlice = 2 * time.Second
	// maxAlertAge keeps old mail silent when it is moved into the Inbox.
	maxAlertAge = 24 * time.Hour
)

// messageItems asks for the raw message, which is parsed locally: go-imap closes the connection on
// an ENVELOPE that it cannot parse. PEEK leaves the message unread.
var messageItems = &imap.FetchOptions{
	UID: true, Flags: true, InternalDate: true, BodySection: []*imap.FetchItemBodySection{{Peek: true}},
}

// download stores the messages that one folder's FETCH commands return.
type download struct {
	*session
	target *folder
	// unlinkedRows wait for their copy in target.
	unlinkedRows *unlinkedRows
	stores       *errgroup.Group
	batch        []mail.Incoming
	batchRows    []messageRow
	batchBytes   int
	// disconnectCount is the number of FETCH commands that have ended the connection since a message last arrived.
	disconnectCount int
}

func (s *session) countQueuedMessages() int {
	queuedCount := 0
	for _, target := range s.folders {
		queuedCount += len(target.queuedUIDs)
	}
	return queuedCount
}

// downloadMessages downloads from one folder for one time slice, newest first. The folder with the
// fewest queued messages goes first, so that new and moved mail overtakes an import; the Inbox's
// import precedes the others.
func (s *session) downloadMessages(ctx context.Context) error {
	queued := slices.DeleteFunc(slices.Clone(s.folders), func(target *folder) bool { return len(target.queuedUIDs) == 0 })
	if len(queued) == 0 {
		return nil
	}
	target := slices.MinFunc(queued, func(left, right *folder) int {
		return cmp.Compare(min(len(left.queuedUIDs), downloadBatchSize), min(len(right.queuedUIDs), downloadBatchSize))
	})
	if len(target.queuedUIDs) >= downloadBatchSize {
		select {
		case s.importSlots <- struct{}{}:
			defer func() { <-s.importSlots }()
		case <-s.Clock.After(downloadTimeSlice):
			return nil
		}
	}
	if _, err := s.selectFolder(ctx, target); isResponse(err) {
		target.queuedUIDs, target.lastScan = nil, nil
		return nil
	} else if err != nil {
		return err
	}
	return s.downloadSlice(ctx, target)
}

func (s *session) downloadSlice(ctx context.Context, target *folder) error {
	unlinked, err := loadUnlinkedRows(s.DB.WithContext(ctx), target.FolderID)
	if err != nil {
		return err
	}
	stores, storeContext := errgroup.WithContext(ctx)
	stores.SetLimit(concurrentBatchCount)
	current := download{session: s, target: target, unlinkedRows: unlinked, stores: stores}
	for end := time.Now().Add(downloadTimeSlice); err == nil && len(target.queuedUIDs) > 0 && time.Now().Before(end); {
		start := max(len(target.queuedUIDs)-downloadBatchSize, 0)
		uids := target.queuedUIDs[start:]
		target.queuedUIDs = target.queuedUIDs[:start]
		err = cmp.Or(current.fetchBatch(ctx, uids), storeContext.Err())
		current.storeBatch(ctx)
		if !s.hasCompletedCycle {
			break // The newest mail shows sooner when no later batch competes with it.
		}
	}
	return cmp.Or(stores.Wait(), err)
}

// addMessage links message to the mail that was moved or sent to its folder, or else adds it to the batch.
func (d *download) addMessage(ctx context.Context, message fetchedMessage) error {
	if message.flags.isDeleted {
		return nil
	}
	keys := computeKeys(d.searchKey, message.content)
	if rowID, isFound := d.unlinkedRows.take(keys); isFound {
		return d.runTransaction(ctx, func(tx *gorm.DB) error {
			return tx.Model(&messageRow{ID: rowID}).Updates(&messageRow{UID: &message.uid, Keys: keys}).Error
		})
	}
	mailID := uuid.Must(uuid.NewV7())
	d.batch = append(d.batch, mail.Incoming{
		ID: mailID, Raw: message.content, FolderID: d.target.FolderID, ReceivedAt: message.receivedAt,
		Read: message.flags.isRead, Starred: message.flags.isStarred,
		Alert: message.uid >= d.target.FirstNewUID && d.Clock.Since(message.receivedAt) < maxAlertAge,
	})
	d.batchRows = append(d.batchRows, messageRow{
		AccountID: d.account.ID, MailID: &mailID, FolderID: d.target.FolderID, UID: &message.uid, Keys: keys,
	})
	if d.batchBytes += len(message.content); d.batchBytes >= maxBatchBytes {
		d.storeBatch(ctx)
	}
	return nil
}

// storeBatch ingests the batch in the background. The mail and its UIDs are committed together.
func (d *download) storeBatch(ctx context.Context) {
	batch, rows := d.batch, d.batchRows
	d.batch, d.batchRows, d.batchBytes = nil, nil, 0
	if len(batch) == 0 {
		return
	}
	d.stores.Go(func() error {
		_, err := d.Mails.Ingest(ctx, d.account.ID, batch, func(tx *gorm.DB, _ []uuid.UUID) error {
			if err := d.lease.lock(tx); err != nil {
				return err
			}
			return tx.Create(rows).Error
		})
		return err
	})
}
