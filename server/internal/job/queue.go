// Package job runs background work. A task carries only the ID of a row and may run twice or never,
// so its handler is idempotent and a sweep enqueues unfinished rows again.
package job

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	workerCount    = 16
	pollInterval   = 100 * time.Millisecond
	enqueueTimeout = time.Second
	taskTimeout    = 6 * time.Hour
)

type sweep struct {
	name     string
	interval time.Duration
	run      func(context.Context) error
}

// Queue runs tasks on asynq and sweeps on timers. Register both before calling Run.
type Queue struct {
	redis    *redis.Client
	client   *asynq.Client
	handlers *asynq.ServeMux
	sweeps   []sweep
}

// NewQueue returns a queue that keeps its tasks in Redis.
func NewQueue(client *redis.Client) *Queue {
	return &Queue{redis: client, client: asynq.NewClientFromRedisClient(client), handlers: asynq.NewServeMux()}
}

// Handle registers the handler of a kind of task. An error is logged and the task is dropped:
// retry state belongs in the row, where it survives the loss of Redis.
func (q *Queue) Handle(kind string, handler func(ctx context.Context, id uuid.UUID) error) {
	q.handlers.HandleFunc(kind, func(ctx context.Context, task *asynq.Task) error {
		id, err := uuid.FromBytes(task.Payload())
		if err == nil {
			err = handler(ctx, id)
		}
		if err != nil && ctx.Err() == nil {
			slog.ErrorContext(ctx, "run task", "kind", kind, "id", id, "error", err)
		}
		return nil
	})
}

// Enqueue schedules a task after delay, which has a resolution of one second. Call it after the
// commit. A failure is only logged, because the row's sweep enqueues the task again.
func (q *Queue) Enqueue(ctx context.Context, kind string, id uuid.UUID, delay time.Duration) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()
	task := asynq.NewTask(kind, id[:], asynq.MaxRetry(0), asynq.Timeout(taskTimeout))
	if _, err := q.client.EnqueueContext(ctx, task, asynq.ProcessIn(delay)); err != nil {
		slog.WarnContext(ctx, "enqueue task", "kind", kind, "id", id, "error", err)
	}
}

// AddSweep registers work that every instance runs at start-up and then once per interval.
func (q *Queue) AddSweep(name string, interval time.Duration, run func(ctx context.Context) error) {
	q.sweeps = append(q.sweeps, sweep{name: name, interval: interval, run: run})
}

// RunSweeps runs every sweep once, in the order of registration.
func (q *Queue) RunSweeps(ctx context.Context) error {
	var errs []error
	for _, sweep := range q.sweeps {
		if err := sweep.run(ctx); err != nil {
			errs = append(errs, fmt.Errorf("sweep %s: %w", sweep.name, err))
		}
	}
	return errors.Join(errs...)
}

// Run processes tasks and sweeps until ctx ends, then waits briefly for the running tasks.
func (q *Queue) Run(ctx context.Context) error {
	server := asynq.NewServerFromRedisClient(q.redis, asynq.Config{
		Concurrency:              workerCount,
		TaskCheckInterval:        pollInterval,
		DelayedTaskCheckInterval: time.Second,
		LogLevel:                 asynq.ErrorLevel,
	})
	if err := server.Start(q.handlers); err != nil {
		return fmt.Errorf("start task server: %w", err)
	}
	var sweepGroup sync.WaitGroup
	for _, sweep := range q.sweeps {
		sweepGroup.Go(func() { repeatSweep(ctx, sweep) })
	}
	<-ctx.Done()
	server.Shutdown()
	sweepGroup.Wait()
	return nil
}

func repeatSweep(ctx context.Context, sweep sweep) {
	for {
		if err := sweep.run(ctx); err != nil && ctx.Err() == nil {
			slog.ErrorContext(ctx, "run sweep", "name", sweep.name, "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(sweep.interval):
		}
	}
}
