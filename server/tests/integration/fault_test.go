//go:build integration

package integration

import (
	"crypto/sha256"
	"math/rand/v2"
	"slices"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/localservice"
	"dialpost.example/server/internal/app"
	"dialpost.example/server/internal/config"
	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/testenv"
)

const (
	faultSeed       = 20270110
	faultRoundCount = 3
	outageDuration  = 500 * time.Millisecond
)

// fault stops a process abruptly. Redis keeps nothing on disk, so its restart is also a flush.
type fault struct {
	process *localservice.Process
	stop    func()
}

// injectFaults applies each fault faultRoundCount times in a seeded order. After each, it waits until
// every kind of operation succeeds again, and each connected device has caught up.
func injectFaults(t *testing.T, faults []fault, load *workload) {
	schedule := slices.Repeat(faults, faultRoundCount)
	rand.New(rand.NewPCG(faultSeed, 0)).Shuffle(len(schedule), func(a, b int) { schedule[a], schedule[b] = schedule[b], schedule[a] })
	for _, next := range schedule {
		next.stop()
		<-time.After(outageDuration)
		require.NoError(t, next.process.Start(t.Context()))
		progress := load.getSlowestProgress()
		testenv.WaitUntil(t, "the workload recovers from the restart of "+next.process.Program, func() bool { return load.getSlowestProgress() >= progress+3 })
		waitForDevices(t, load)
	}
}

func waitForDevices(t *testing.T, load *workload) {
	expectedCount := load.getDeliveryCount()
	for _, device := range load.devices {
		testenv.WaitUntil(t, "the device on "+device.client.URL+" has the newest mail", func() bool { return device.mailCount.Load() >= expectedCount })
	}
}

// runUnderFaults returns the deployment and its workload, after the last fault.
func runUnderFaults(t *testing.T) (*localservice.Deployment, *workload) {
	postgres, err := localservice.StartPostgreSQL(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, postgres.Close()) })
	deployment := startDeployment(t)
	deployment.Settings["DATABASE_URL"] = postgres.URL
	deployment.Settings["SEND_DAILY_RECIPIENT_LIMIT"] = "100000"
	first, second := startInstance(t, deployment), startInstance(t, deployment)
	client := signIn(t, first)
	load := &workload{
		instances: []*localservice.Instance{first, second}, token: client.Token, accountID: getHomeAccountID(t, client),
		hashByFileID: map[uuid.UUID][sha256.Size]byte{}, subjectBySendID: map[uuid.UUID]string{},
	}
	for _, instance := range load.instances {
		device := &liveDevice{client: load.getClient(instance)}
		load.devices = append(load.devices, device)
		go device.run(t.Context())
	}

	stop, stopped := make(chan struct{}), make(chan struct{})
	go func() {
		defer close(stopped)
		load.run(t.Context(), stop)
	}()
	func() {
		defer close(stop)
		injectFaults(t, []fault{
			{first.Process, first.Kill},
			{second.Process, second.Kill},
			{postgres.Process, postgres.Crash},
			{deployment.Redis.Process, deployment.Redis.Kill},
			{deployment.SeaweedFS.Process, deployment.SeaweedFS.Kill},
		}, load)
	}()
	<-stopped
	// A send may be waiting for a killed worker's lease, or for a retry that is up to 10 minutes away.
	require.NoError(t, deployment.ExecuteSQL(t.Context(), "UPDATE sends SET next_attempt_at = now() WHERE next_attempt_at IS NOT NULL"))
	t.Logf("acknowledged %d mails, %d uploads and %d sends", len(load.mailSubjects), len(load.hashByFileID), len(load.subjectBySendID))
	return deployment, load
}

func TestFaults(t *testing.T) {
	deployment, load := runUnderFaults(t)
	client := load.getClient(load.instances[0])

	t.Run("every mail that got a 250 is present", func(t *testing.T) {
		contentBySubject := readInbox(t, client)
		for _, subject := range load.mailSubjects {
			assert.Equal(t, subject, contentBySubject[subject])
		}
	})
	t.Run("a device that stayed connected has the last mail", func(t *testing.T) {
		waitForDevices(t, load)
	})
	t.Run("every completed upload matches its hash", func(t *testing.T) {
		for fileID, expected := range load.hashByFileID {
			assert.Equal(t, expected, sha256.Sum256(download(t, client, "/files/"+fileID.String())))
		}
	})
	t.Run("every accepted send went out once, or is marked as uncertain", func(t *testing.T) {
		uncertainSends := waitForSendsToSettle(t, client)
		for sendID, subject := range load.subjectBySendID {
			expectedCounts := []int{1}
			if slices.ContainsFunc(uncertainSends, func(send generated.Send) bool { return send.ID == sendID }) {
				expectedCounts = []int{0, 1}
			}
			assert.Contains(t, expectedCounts, countRelayedCopies(deployment, subject), subject)
		}
	})
	t.Run("a device on either instance hears of mail that the other one takes", func(t *testing.T) {
		for index, instance := range load.instances {
			connection, err := load.getClient(instance).OpenEvents(t.Context())
			require.NoError(t, err)
			defer connection.Close()
			require.NoError(t, connection.SetReadDeadline(time.Now().Add(testenv.WaitTimeout)))

			deliverMail(t, load.instances[1-index], buildMail("after the faults, for "+instance.URL))

			for event := (generated.Event{}); event.Topic != generated.EventTopicMails; {
				require.NoError(t, connection.ReadJSON(&event))
			}
		}
	})
	t.Run("quota, rows and objects agree", func(t *testing.T) {
		// The check expects that no write is under way, so it comes last and stops the instances.
		for _, instance := range load.instances {
			instance.Stop(syscall.SIGTERM)
		}
		settings, err := config.Load(deployment.Settings)
		require.NoError(t, err)
		inspector, err := app.New(t.Context(), settings, app.Options{Clock: clockwork.NewRealClock()})
		require.NoError(t, err)
		defer inspector.Close()

		assert.NoError(t, inspector.CheckStorageConsistency(t.Context()))
	})
}

// waitForSendsToSettle returns the outbox once it holds only uncertain sends.
func waitForSendsToSettle(t *testing.T, client *apiclient.Client) (outbox []generated.Send) {
	testenv.WaitUntil(t, "only uncertain sends are left", func() bool {
		outbox = listAll[generated.Send](t, client, "/outbox")
		return !slices.ContainsFunc(outbox, func(send generated.Send) bool { return send.State != generated.SendStateUncertain })
	})
	return outbox
}
