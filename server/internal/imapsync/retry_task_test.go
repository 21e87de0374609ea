package imapsync_test

import (
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/job"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/testenv"
)

const taskQueueName = "default"

// newOutageFixture returns an account whose provider has just become unreachable, and an inspector of its tasks.
func newOutageFixture(t *testing.T) (*fixture, *asynq.Inspector) {
	t.Helper()
	f := newFixture(t)
	client := redis.NewClient(&redis.Options{Addr: miniredis.RunT(t).Addr()})
	t.Cleanup(func() { assert.NoError(t, client.Close()) })
	f.service.Jobs = job.NewQueue(client)
	f.service.RegisterJobs()
	f.importAccount()
	f.waitForIdle()
	f.proxy.setScript(script{isDown: true})
	f.proxy.cutConnections()
	return f, asynq.NewInspectorFromRedisClient(client)
}

func (f *fixture) waitForScheduledTask(inspector *asynq.Inspector) *asynq.TaskInfo {
	var tasks []*asynq.TaskInfo
	f.waitUntil("a task is scheduled", func() bool {
		tasks, _ = inspector.ListScheduledTasks(taskQueueName) // The queue does not exist until its first task.
		return len(tasks) == 1
	})
	return tasks[0]
}

func TestRetryTasksAreScheduledWithBackoff(t *testing.T) {
	f, inspector := newOutageFixture(t)

	for _, expected := range []time.Duration{30 * time.Second, 2 * time.Minute, 10 * time.Minute, 10 * time.Minute} {
		task := f.waitForScheduledTask(inspector)
		// asynq keeps real time.
		assert.WithinDuration(t, time.Now().Add(expected), task.NextProcessAt, 15*time.Second)
		require.NoError(t, inspector.DeleteTask(taskQueueName, task.ID))
		f.Clock.Advance(expected)
	}
}

func TestRetryTaskStartsTheSync(t *testing.T) {
	f, inspector := newOutageFixture(t)
	task := f.waitForScheduledTask(inspector)
	f.proxy.setScript(script{})
	// Advancing the clock instead would also start the periodic claim.
	require.NoError(t, f.DB.Exec("UPDATE imap_accounts SET claimable_at = ?", f.Clock.Now()).Error)
	testenv.RunInBackground(t, f.service.Jobs.Run)

	require.NoError(t, inspector.RunTask(taskQueueName, task.ID))

	f.waitForStatus(mail.StatusOK)
}
