package note

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
)

const (
	// maxWorkerCount is the number of recordings that one instance processes at a time.
	maxWorkerCount = 32
	// claimInterval is how often an instance looks for work that it was not woken for.
	claimInterval = 2 * time.Second
)

// Run processes recordings until ctx ends. A live recording needs a worker for hours, so workers are
// goroutines that hold a lease, and not queued tasks. Another instance resumes after a lease expires.
func (s *Service) Run(ctx context.Context) error {
	var workers sync.WaitGroup
	defer workers.Wait()
	semaphore := make(chan struct{}, maxWorkerCount)
	for {
		claimed, err := s.claimRecordings(ctx, cap(semaphore)-len(semaphore))
		if err != nil && ctx.Err() == nil {
			slog.ErrorContext(ctx, "claim recordings", "error", err)
		}
		for _, recording := range claimed {
			semaphore <- struct{}{}
			workers.Go(func() {
				(&worker{s, recording.UserID, recording.NoteID, *recording.LeaseID}).run(ctx)
				<-semaphore
				s.wakeDispatcher()
			})
		}
		select {
		case <-ctx.Done():
			return nil
		case <-s.getWakeChannel():
		case <-time.After(claimInterval):
		}
	}
}

func (s *Service) getWakeChannel() chan struct{} {
	s.wakeOnce.Do(func() { s.wake = make(chan struct{}, 1) })
	return s.wake
}

func (s *Service) wakeDispatcher() {
	select {
	case s.getWakeChannel() <- struct{}{}:
	default:
	}
}

func (s *Service) claimRecordings(ctx context.Context, maxCount int) ([]Recording, error) {
	now := s.Clock.Now()
	var claimed []Recording
	err := s.DB.WithContext(ctx).Raw(`
		WITH available AS MATERIALIZED (
			SELECT note_id FROM note_recordings WHERE has_work AND (lease_expires_at IS NULL OR lease_expires_at <= ?)
			ORDER BY received_at LIMIT ? FOR NO KEY UPDATE SKIP LOCKED)
		UPDATE note_recordings SET lease_id = ?, lease_expires_at = ? WHERE note_id IN (SELECT note_id FROM available)
		RETURNING note_id, user_id, lease_id`, now, maxCount, uuid.New(), now.Add(leaseDuration)).Scan(&claimed).Error
	return claimed, err
}
