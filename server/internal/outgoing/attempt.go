package outgoing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/job"
)

const (
	attemptTaskKind = "outgoing:attempt"
	sweepInterval   = 15 * time.Second
	sweepBatchSize  = 1000
	// leaseDuration is how long a crashed worker's send waits for another worker.
	leaseDuration = time.Minute
	retryPeriod   = 24 * time.Hour
)

var errStaleVersion = errors.New("another worker or the user changed the send")

// attemptSend delivers a due send to its pending recipients. It does nothing for a send that is not due.
func (s *Service) attemptSend(ctx context.Context, sendID uuid.UUID) error {
	send, err := s.claimSend(ctx, sendID)
	if err != nil || send == nil {
		return err
	}
	s.publishOutboxChange(ctx, send)
	stopRenewal := s.renewLease(ctx, sendID)
	attemptErr := s.deliverSend(ctx, send)
	stopRenewal()

	now := s.Clock.Now()
	if send.isExpired(now) {
		for _, delivery := range send.filterDeliveries(deliveryPending) {
			delivery.State, delivery.Reason = deliveryFailed, ReasonUnreachable
		}
	}
	send.RetryCount++
	send.settle(now.Add(job.GetRetryDelay(send.RetryCount)))
	// The outcome is recorded during a shutdown too, or a delivered mail would be left uncertain.
	ctx = context.WithoutCancel(ctx)
	if err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return saveSend(tx, send) }); err != nil {
		return errors.Join(attemptErr, err)
	}
	s.announceSettledSend(ctx, send)
	return attemptErr
}

// claimSend takes the lease of a due send. It returns nil if the send is not due.
func (s *Service) claimSend(ctx context.Context, sendID uuid.UUID) (*Send, error) {
	now := s.Clock.Now()
	var claimed []*Send
	err := s.DB.WithContext(ctx).Raw(`
		UPDATE sends
		SET version = version + 1, next_attempt_at = ?, state = CASE state WHEN 'waiting' THEN 'sending' ELSE state END
		WHERE id = ? AND next_attempt_at <= ?
		RETURNING *`, now.Add(leaseDuration), sendID, now).Find(&claimed).Error
	if err != nil || len(claimed) == 0 {
		return nil, err
	}
	return claimed[0], nil
}

// renewLease extends the lease until stop is called. A missed renewal is harmless: if another
// worker claims the send, this worker's next saveSend fails before it can commit a message.
func (s *Service) renewLease(ctx context.Context, sendID uuid.UUID) (stop func()) {
	ctx, cancel := context.WithCancel(ctx)
	ticker := s.Clock.NewTicker(leaseDuration / 3)
	stopped := make(chan struct{})
	go func() {
		defer close(stopped)
		for {
			select {
			case <-ctx.Done():
				return
			case <-ticker.Chan():
				s.DB.WithContext(ctx).Exec("UPDATE sends SET next_attempt_at = ? WHERE id = ? AND state = 'sending'",
					s.Clock.Now().Add(leaseDuration), sendID)
			}
		}
	}()
	return func() {
		ticker.Stop()
		cancel()
		<-stopped
	}
}

// saveSend writes send and increments its version, or returns errStaleVersion.
func saveSend(tx *gorm.DB, send *Send) error {
	updated := *send
	updated.Version++
	result := tx.Select("*").Omit("id", "user_id", "account_id").Where("version = ?", send.Version).Updates(&updated)
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("save version %d: %w", send.Version, errStaleVersion)
	}
	send.Version = updated.Version
	if send.State != StateSent {
		return nil
	}
	return tx.Where("send_id = ?", send.ID).Delete(&retainedAttachment{}).Error
}

// announceSettledSend queues the next attempt, if there is one, and tells the sender's devices.
func (s *Service) announceSettledSend(ctx context.Context, send *Send) {
	if send.NextAttemptAt != nil {
		delay := s.Clock.Until(*send.NextAttemptAt)
		if delay > 0 {
			// The queue rounds down to whole seconds, and a task that runs early finds the send not due.
			delay += time.Second
		}
		s.Jobs.Enqueue(ctx, attemptTaskKind, send.ID, delay)
	}
	s.publishOutboxChange(ctx, send)
}

func (s *Service) enqueueDueSends(ctx context.Context) error {
	var sendIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&Send{}).Where("next_attempt_at <= ?", s.Clock.Now()).
		Order("next_attempt_at").Limit(sweepBatchSize).Pluck("id", &sendIDs).Error
	for _, sendID := range sendIDs {
		s.Jobs.Enqueue(ctx, attemptTaskKind, sendID, 0)
	}
	return err
}
