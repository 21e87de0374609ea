package imapsync

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/job"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/provider"
)

const retryTask = "imap:retry"

const (
	leaseDuration   = time.Minute
	renewalInterval = 20 * time.Second
	claimInterval   = 10 * time.Second
	// claimBatchSize spreads the accounts over the instances, and their logins over time.
	claimBatchSize = 200
	releaseTimeout = 3 * time.Second
)

var errLeaseLost = errors.New("account lease is no longer held")

// isOwnedByActiveUser leaves out the accounts of a user whose number was reassigned.
const isOwnedByActiveUser = `EXISTS (SELECT FROM mail_accounts JOIN users ON users.id = user_id
	WHERE mail_accounts.id = account_id AND phone IS NOT NULL)`

// lease is the exclusive right to sync an account.
type lease struct {
	AccountID uuid.UUID
	LeaseID   uuid.UUID
}

func (l lease) selectAccount(db *gorm.DB) *gorm.DB {
	return db.Model(&accountRow{}).Where("account_id = ? AND lease_id = ?", l.AccountID, l.LeaseID)
}

// Run claims and syncs accounts until ctx ends, and then releases them. An account is claimed when it
// is new, when its retry is due, or when the instance that synced it has stopped renewing its lease.
func (s *Service) Run(ctx context.Context) error {
	var workers sync.WaitGroup
	defer workers.Wait()
	ticker := s.Clock.NewTicker(claimInterval)
	defer ticker.Stop()
	for {
		leases, err := s.claimAccounts(ctx)
		if err != nil && ctx.Err() == nil {
			slog.ErrorContext(ctx, "claim IMAP accounts", "error", err)
		}
		for _, claimed := range leases {
			workers.Go(func() { s.runWorker(ctx, claimed) })
		}
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.Chan():
		case <-s.claimSignal:
		}
	}
}

// RegisterJobs registers the task that starts a retry on time. If a task is lost, Run's next periodic
// claim starts the retry.
func (s *Service) RegisterJobs() {
	s.Jobs.Handle(retryTask, func(context.Context, uuid.UUID) error {
		s.claimSignal.notify()
		return nil
	})
}

func (s *Service) claimAccounts(ctx context.Context) ([]lease, error) {
	// The margin covers the one-second resolution of a retry task's delay.
	const margin = time.Second
	now := s.Clock.Now()
	var leases []lease
	err := s.DB.WithContext(ctx).Raw(`
		UPDATE imap_accounts SET lease_id = gen_random_uuid(), claimable_at = ?
		WHERE account_id = ANY(ARRAY(
			SELECT account_id FROM imap_accounts WHERE claimable_at <= ? AND `+isOwnedByActiveUser+`
			ORDER BY claimable_at LIMIT ? FOR NO KEY UPDATE SKIP LOCKED))
		RETURNING account_id, lease_id`, now.Add(leaseDuration), now.Add(margin), claimBatchSize).Scan(&leases).Error
	return leases, err
}

// runWorker syncs one account until it fails, loses its lease, or ctx ends.
func (s *Service) runWorker(ctx context.Context, held lease) {
	account, row, err := s.loadAccount(ctx, held.AccountID)
	if err != nil {
		slog.WarnContext(ctx, "load IMAP account", "accountId", held.AccountID, "error", err)
		return // The lease expires, and the account is claimed again if it still exists.
	}
	workerContext, cancel := context.WithCancel(ctx)
	localSignal := newSignal()
	var renewer sync.WaitGroup
	renewer.Go(func() {
		defer cancel()
		s.keepLease(workerContext, held, account.UserID, localSignal)
	})
	syncErr := s.syncAccount(workerContext, worker{lease: held, account: account, settings: row.Connection, localSignal: localSignal})
	wasStopped := workerContext.Err() != nil
	cancel()
	renewer.Wait()

	ctx, cancelRelease := context.WithTimeout(context.WithoutCancel(ctx), releaseTimeout)
	defer cancelRelease()
	if wasStopped {
		err = held.selectAccount(s.DB.WithContext(ctx)).Updates(map[string]any{"lease_id": nil, "claimable_at": s.Clock.Now()}).Error
	} else {
		slog.InfoContext(ctx, "sync IMAP account", "accountId", account.ID, "error", syncErr)
		err = s.recordFailure(ctx, held, account, syncErr)
	}
	if err != nil {
		slog.WarnContext(ctx, "release IMAP account", "accountId", account.ID, "error", err)
	}
}

// keepLease renews held until ctx ends or the lease is lost. The user's events tell it, from any
// instance, that the account may have been removed or that a change may be waiting to be pushed.
func (s *Service) keepLease(ctx context.Context, held lease, userID uuid.UUID, localSignal signal) {
	events, unsubscribe := s.Events.Subscribe(ctx, userID)
	defer unsubscribe()
	ticker := s.Clock.NewTicker(renewalInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.Chan():
		case received := <-events:
			if received.Topic == event.TopicFolders {
				localSignal.notify()
			}
			if received.Topic != event.TopicAll && received != (event.Event{Topic: event.TopicAccounts, ID: held.AccountID}) {
				continue
			}
		}
		localSignal.notify()
		result := held.selectAccount(s.DB.WithContext(ctx)).Where(isOwnedByActiveUser).
			Update("claimable_at", s.Clock.Now().Add(leaseDuration))
		if result.Error == nil && result.RowsAffected == 0 {
			return
		}
	}
}

// recordFailure releases held and schedules a retry, unless the provider refused the password.
func (s *Service) recordFailure(ctx context.Context, held lease, account mail.Account, syncErr error) error {
	var retryDelay time.Duration
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var failureCounts []int
		err := tx.Raw("UPDATE imap_accounts SET failure_count = failure_count + 1 WHERE account_id = ? AND lease_id = ? RETURNING failure_count",
			held.AccountID, held.LeaseID).Scan(&failureCounts).Error
		if err != nil || len(failureCounts) == 0 {
			return err
		}
		if provider.IsLoginRefused(syncErr) {
			return suspendAccount(tx, account.ID)
		}
		retryDelay = job.GetRetryDelay(failureCounts[0])
		err = held.selectAccount(tx).Updates(map[string]any{"lease_id": nil, "claimable_at": s.Clock.Now().Add(retryDelay)}).Error
		if _, isConnectError := errors.AsType[*provider.ConnectError](syncErr); err != nil || !isConnectError {
			return err
		}
		return setStatus(tx, account.ID, mail.StatusUnreachable)
	})
	if err == nil && retryDelay > 0 {
		s.Jobs.Enqueue(ctx, retryTask, account.ID, retryDelay)
	}
	s.publishAccount(ctx, account)
	return err
}

// suspendAccount stops the sync until the user enters a password that works. Providers lock an
// account that keeps trying a wrong one.
func suspendAccount(tx *gorm.DB, accountID uuid.UUID) error {
	err := tx.Exec("UPDATE imap_accounts SET lease_id = NULL, claimable_at = NULL WHERE account_id = ?", accountID).Error
	if err != nil {
		return err
	}
	return setStatus(tx, accountID, mail.StatusAuthFailed)
}

// lock fails unless the lease is still held, and keeps it from being taken until tx ends.
func (l lease) lock(tx *gorm.DB) error {
	result := tx.Exec("SELECT FROM imap_accounts WHERE account_id = ? AND lease_id = ? FOR SHARE", l.AccountID, l.LeaseID)
	if result.Error == nil && result.RowsAffected == 0 {
		return errLeaseLost
	}
	return result.Error
}
