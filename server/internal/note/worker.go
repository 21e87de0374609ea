package note

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
)

const (
	leaseDuration      = 30 * time.Second
	leaseRenewInterval = 10 * time.Second
	releaseTimeout     = 2 * time.Second
)

var errLeaseLost = errors.New("the recording's lease expired or the recording was deleted")

// worker processes one recording for as long as it holds the lease.
type worker struct {
	*Service
	userID  uuid.UUID
	noteID  uuid.UUID
	leaseID uuid.UUID
}

// run keeps the lease after a failure, so that its expiry delays the next attempt.
func (w *worker) run(ctx context.Context) {
	workCtx, cancelWork := context.WithCancel(ctx)
	var renewal sync.WaitGroup
	renewal.Go(func() {
		defer cancelWork()
		w.renewLease(workCtx)
	})
	err := w.processRecording(workCtx)
	cancelWork()
	renewal.Wait()

	if err == nil || ctx.Err() != nil {
		releaseCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), releaseTimeout)
		defer cancel()
		err = w.selectLeased(releaseCtx).Updates(map[string]any{"lease_id": nil, "lease_expires_at": nil}).Error
	}
	if err != nil {
		slog.ErrorContext(ctx, "process recording", "noteId", w.noteID, "error", err)
	}
}

// renewLease returns when ctx ends or the lease cannot be renewed.
func (w *worker) renewLease(ctx context.Context) {
	for waitForInterval(ctx, leaseRenewInterval) == nil {
		if w.selectLeased(ctx).Update("lease_expires_at", w.Clock.Now().Add(leaseDuration)).RowsAffected == 0 {
			return
		}
	}
}

func (w *worker) selectLeased(ctx context.Context) *gorm.DB {
	return w.DB.WithContext(ctx).Model(&Recording{}).Where("note_id = ? AND lease_id = ?", w.noteID, w.leaseID)
}

// saveProgress is changeRecording that writes nothing once the lease belongs to another worker.
func (w *worker) saveProgress(ctx context.Context, change func(tx *gorm.DB, recording *Recording) error) (Recording, error) {
	recording, err := w.changeRecording(ctx, w.userID, w.noteID, func(tx *gorm.DB, recording *Recording) error {
		if recording.LeaseID == nil || *recording.LeaseID != w.leaseID {
			return errLeaseLost
		}
		return change(tx, recording)
	})
	if apperror.HasKind(err, apperror.NotFound) {
		err = errLeaseLost
	}
	return recording, err
}

// processRecording does the next stage of the recording's work. The dispatcher claims it again for the rest.
func (w *worker) processRecording(ctx context.Context) error {
	var recording Recording
	if err := w.selectLeased(ctx).Take(&recording).Error; err != nil {
		return err
	}
	defer w.publishChange(ctx, w.userID, w.noteID)
	switch {
	case recording.Status != StatusReady && recording.SourceBlobID != nil:
		return w.decodeSource(ctx, *recording.SourceBlobID)
	case recording.Status != StatusReady:
		return w.transcribe(ctx, recording)
	case !recording.IsIndexed:
		return w.updateNote(ctx, func(*Note, *Recording) {})
	}

	var group errgroup.Group
	if recording.AudioStatus == AudioPending {
		group.Go(func() error { return w.storeAudio(ctx, &recording) })
	}
	if recording.MinutesStatus == MinutesPending {
		group.Go(func() error { return w.generateMinutes(ctx, recording) })
	}
	return group.Wait()
}

// updateNote applies change to the note and its recording, and indexes the result.
func (w *worker) updateNote(ctx context.Context, change func(*Note, *Recording)) error {
	return w.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var parent Note
		if err := lockRows(tx).Where("id = ?", w.noteID).Take(&parent).Error; err != nil {
			return err
		}
		recording, err := findRecording(lockRows(tx), w.userID, w.noteID)
		if err != nil {
			return err
		}
		change(&parent, &recording)
		recording.IsIndexed = true
		if err := tx.Save(&recording).Error; err != nil {
			return err
		}
		return w.storeNote(tx, &parent)
	})
}

// waitForInterval waits in real time: these intervals pace polling, and no rule depends on them.
func waitForInterval(ctx context.Context, interval time.Duration) error {
	select {
	case <-ctx.Done():
		return ctx.Err()
	case <-time.After(interval):
		return nil
	}
}
