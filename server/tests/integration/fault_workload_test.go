//go:build integration

package integration

import (
	"context"
	"crypto/sha256"
	"fmt"
	"math/rand/v2"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/localservice"
	"dialpost.example/server/dev/standin"
	"dialpost.example/server/internal/httpapi/generated"
)

const (
	operationInterval = 100 * time.Millisecond
	attemptTimeout    = 20 * time.Second
	mailSubjectFormat = "mail-%d"
)

// workload delivers, uploads and sends as the MTA and the app do: it repeats an operation, under the
// same ID and on either instance, until it is acknowledged. Its fields record the acknowledgements.
type workload struct {
	instances []*localservice.Instance
	token     string
	accountID uuid.UUID
	// devices stay connected, one to each instance.
	devices []*liveDevice

	mailSubjects    []string
	hashByFileID    map[uuid.UUID][sha256.Size]byte
	subjectBySendID map[uuid.UUID]string
	// progressByKind counts the acknowledged deliveries, uploads and sends.
	progressByKind [3]atomic.Int64
}

// attemptFunc tries an operation once.
type attemptFunc func(ctx context.Context, instance *localservice.Instance) error

// run returns when stop is closed and the operations under way have been acknowledged.
func (w *workload) run(ctx context.Context, stop <-chan struct{}) {
	var group sync.WaitGroup
	for kind, prepare := range []func(index int) attemptFunc{w.prepareDelivery, w.prepareUpload, w.prepareSend} {
		group.Go(func() {
			for index := 0; ; index++ {
				w.repeatUntilAcknowledged(ctx, index, prepare(index))
				w.progressByKind[kind].Add(1)
				select {
				case <-stop:
					return
				case <-time.After(operationInterval):
				}
			}
		})
	}
	group.Wait()
}

func (w *workload) repeatUntilAcknowledged(ctx context.Context, index int, attempt attemptFunc) {
	for ; ctx.Err() == nil; index++ {
		attemptContext, cancel := context.WithTimeout(ctx, attemptTimeout)
		err := attempt(attemptContext, w.instances[index%len(w.instances)])
		cancel()
		if err == nil {
			return
		}
		<-time.After(operationInterval)
	}
}

func (w *workload) getClient(instance *localservice.Instance) *apiclient.Client {
	client := apiclient.New(instance.URL)
	client.Token = w.token
	return client
}

func (w *workload) prepareDelivery(index int) attemptFunc {
	subject := fmt.Sprintf(mailSubjectFormat, index)
	return func(ctx context.Context, instance *localservice.Instance) error {
		err := standin.DeliverMail(ctx, instance.LMTPAddress, buildMail(subject), userAddress)
		if err == nil {
			w.mailSubjects = append(w.mailSubjects, subject)
		}
		return err
	}
}

// prepareUpload makes every tenth file two parts long.
func (w *workload) prepareUpload(index int) attemptFunc {
	content := make([]byte, 100_000)
	if index%10 == 0 {
		content = make([]byte, 9<<20)
	}
	_, _ = rand.NewChaCha8(sha256.Sum256(fmt.Append(nil, index))).Read(content) // It never fails.
	request := apiclient.DescribeUpload(fmt.Sprintf("file-%d", index), content)
	request.ID = new(uuid.New())
	return func(ctx context.Context, instance *localservice.Instance) error {
		file, err := w.getClient(instance).UploadFile(ctx, request, content)
		if err == nil {
			w.hashByFileID[file.ID] = sha256.Sum256(content)
		}
		return err
	}
}

func (w *workload) prepareSend(index int) attemptFunc {
	sendID, subject := uuid.New(), fmt.Sprintf("send-%d", index)
	return func(ctx context.Context, instance *localservice.Instance) error {
		_, err := apiclient.Call[generated.Send](ctx, w.getClient(instance), "PUT /outbox/"+sendID.String(), buildSendRequest(w.accountID, subject))
		if err == nil {
			w.subjectBySendID[sendID] = subject
		}
		return err
	}
}

// getSlowestProgress returns the number of acknowledged operations of the kind that has the fewest.
func (w *workload) getSlowestProgress() int64 {
	return min(w.progressByKind[0].Load(), w.progressByKind[1].Load(), w.progressByKind[2].Load())
}

func (w *workload) getDeliveryCount() int64 {
	return w.progressByKind[0].Load()
}
