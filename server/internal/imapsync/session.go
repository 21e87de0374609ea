package imapsync

import (
	"context"
	"errors"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"
	"gorm.io/gorm"

	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/provider"
	"dialpost.example/server/internal/search"
)

const (
	// pollInterval also bounds how long a silently dropped IDLE delays new mail.
	pollInterval = time.Minute
	// fullPollInterval is for the flags outside the Inbox, on a server without CONDSTORE.
	fullPollInterval = 5 * time.Minute
)

var errConnectionClosed = errors.New("IMAP connection closed")

// worker is what an account's successive sessions share.
type worker struct {
	lease    lease
	account  mail.Account
	settings provider.Settings
	// localSignal fires when the database may hold a change to push, or a sync request.
	localSignal signal
}

// session is one IMAP connection and what it has learnt. None of that is stored: a new session scans
// each folder and finds what is missing, which is also how an import resumes.
type session struct {
	*Service
	worker
	client *imapclient.Client
	// stopClosing keeps the end of the context from closing client.
	stopClosing func() bool
	searchKey   []byte
	// remoteSignal fires when the provider announces a change in the selected folder.
	remoteSignal signal
	// folders starts with the Inbox.
	folders []*folder
	// namePrefix starts the name of a top-level folder, such as "INBOX." on some servers.
	namePrefix                 string
	nextPollAt, nextFullPollAt time.Time
	hasCompletedCycle          bool
	// isPushDeferred records a temporary refusal. Pending changes then wait for the next poll.
	isPushDeferred bool
}

// syncAccount runs sessions until one fails. Providers drop healthy connections routinely, so one that
// was working is reopened at once, though at most once per poll interval.
func (s *Service) syncAccount(ctx context.Context, current worker) error {
	var reopenedAt time.Time
	for {
		active := &session{Service: s, worker: current, remoteSignal: newSignal()}
		err := active.run(ctx)
		if ctx.Err() != nil || !active.hasCompletedCycle || s.Clock.Since(reopenedAt) < pollInterval {
			return err
		}
		reopenedAt = s.Clock.Now()
	}
}

func (s *session) run(ctx context.Context) (err error) {
	if s.searchKey, err = search.LoadKey(s.DB.WithContext(ctx), s.account.UserID); err != nil {
		return err
	}
	if err := s.connect(ctx); err != nil {
		return err
	}
	defer s.disconnect()

	for {
		if err := s.runCycle(ctx); err != nil {
			return err
		}
		if s.countQueuedMessages() > 0 {
			continue
		}
		if err := s.waitForChange(ctx); err != nil {
			return err
		}
	}
}

// connect sets client, which is closed when ctx ends or by disconnect.
func (s *session) connect(ctx context.Context) error {
	client, err := s.Connector.ConnectIMAP(ctx, s.settings, &imapclient.UnilateralDataHandler{
		Mailbox: func(*imapclient.UnilateralDataMailbox) { s.remoteSignal.notify() },
		Expunge: func(uint32) { s.remoteSignal.notify() },
		Fetch: func(message *imapclient.FetchMessageData) {
			_, _ = message.Collect() // The client waits until the data is consumed.
			s.remoteSignal.notify()
		},
	})
	if err != nil {
		return err
	}
	s.client, s.stopClosing = client, context.AfterFunc(ctx, func() { _ = client.Close() })
	return nil
}

func (s *session) disconnect() {
	s.stopClosing()
	_ = s.client.Close()
}

// runCycle does a bounded amount of work, so that a long import delays neither the user's changes nor
// new mail. The Inbox's mail is downloaded before the other folders are scanned.
func (s *session) runCycle(ctx context.Context) error {
	for _, step := range []func(context.Context) error{
		s.scheduleScans, s.pushChanges, s.scanInbox, s.downloadMessages, s.scanOtherFolders, s.resolveCopies, s.recordProgress,
	} {
		if err := step(ctx); err != nil {
			return err
		}
	}
	s.hasCompletedCycle = true
	return nil
}

// scheduleScans marks the folders that the poll timers or a sync request make due.
func (s *session) scheduleScans(ctx context.Context) error {
	request := s.lease.selectAccount(s.DB.WithContext(ctx)).Where("is_sync_requested").Update("is_sync_requested", false)
	now := s.Clock.Now()
	isRequested, isFullPollDue := request.RowsAffected > 0, !now.Before(s.nextFullPollAt)
	if request.Error != nil || !isRequested && now.Before(s.nextPollAt) {
		return request.Error
	}
	if err := s.syncFolderList(ctx); err != nil {
		return err
	}
	for _, target := range s.folders {
		if target.hasAbsentMessages {
			target.lastScan, target.hasAbsentMessages = nil, false
		}
		target.isScanDue = true
		target.hasUnresolvedCopies = target.hasUnresolvedCopies || isRequested && target.role == mail.RoleSent
		target.mayHaveFlagChanges = target.mayHaveFlagChanges || isFullPollDue || target.role == mail.RoleInbox
	}
	s.nextPollAt, s.isPushDeferred = now.Add(pollInterval), false
	if isFullPollDue {
		s.nextFullPollAt = now.Add(fullPollInterval)
	}
	return nil
}

// waitForChange idles in the Inbox until either side has a change or the next poll is due.
func (s *session) waitForChange(ctx context.Context) error {
	// A change that precedes this SELECT is found by the scan, and a later one is announced.
	select {
	case <-s.remoteSignal:
		s.folders[0].mayHaveFlagChanges = true
	default:
	}
	if err := s.scanInbox(ctx); err != nil || s.countQueuedMessages() > 0 {
		return err
	}
	if !s.client.Caps().Has(imap.CapIdle) {
		return s.waitForSignal(ctx)
	}
	idle, err := s.client.Idle()
	if provider.IsRefusal(err) {
		return s.waitForSignal(ctx)
	} else if err != nil {
		return err
	}
	if err := errors.Join(s.waitForSignal(ctx), idle.Close()); err != nil {
		return err
	}
	return idle.Wait()
}

func (s *session) waitForSignal(ctx context.Context) error {
	pollTimer := s.Clock.NewTimer(s.Clock.Until(s.nextPollAt))
	defer pollTimer.Stop()
	for {
		var hasLocalWork bool
		err := s.DB.WithContext(ctx).Raw(`
			SELECT is_sync_requested OR NOT @isPushDeferred AND EXISTS (SELECT FROM imap_messages WHERE account_id = @id AND is_pending)
			FROM imap_accounts WHERE account_id = @id`,
			map[string]any{"id": s.account.ID, "isPushDeferred": s.isPushDeferred}).Scan(&hasLocalWork).Error
		if err != nil || hasLocalWork {
			return err
		}
		select {
		case <-s.client.Closed():
			return errConnectionClosed
		case <-pollTimer.Chan():
			return nil
		case <-s.remoteSignal:
			s.folders[0].mayHaveFlagChanges = true
			return nil
		case <-s.localSignal:
		}
	}
}

// recordProgress stores that the account works, and how far its import is.
func (s *session) recordProgress(ctx context.Context) error {
	var account mail.Account
	err := s.runTransaction(ctx, func(tx *gorm.DB) error {
		if err := tx.Take(&account, "id = ?", s.account.ID).Error; err != nil {
			return err
		}
		progress := mail.Account{ID: account.ID, Status: mail.StatusOK, LastSyncAt: new(s.Clock.Now())}
		if queuedCount := s.countQueuedMessages(); account.ImportTotal != nil && queuedCount > 0 {
			err := tx.Raw("SELECT count(*) FROM imap_messages WHERE account_id = ?", account.ID).Scan(&progress.ImportedCount).Error
			if err != nil {
				return err
			}
			progress.ImportTotal = new(progress.ImportedCount + queuedCount)
		}
		return tx.Select("status", "last_sync_at", "imported_count", "import_total").Updates(&progress).Error
	})
	if err == nil && !s.hasCompletedCycle {
		err = s.lease.selectAccount(s.DB.WithContext(ctx)).Update("failure_count", 0).Error
	}
	if account.Status != mail.StatusOK || account.ImportTotal != nil {
		s.publishAccount(ctx, s.account)
	}
	return err
}

// runTransaction runs write only while the lease is held, so a worker that was replaced writes nothing.
func (s *session) runTransaction(ctx context.Context, write func(tx *gorm.DB) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := s.lease.lock(tx); err != nil {
			return err
		}
		return write(tx)
	})
}
