// Package outgoing stores drafts and sends mail. A send is durable once accepted, and reaches each
// recipient at most once unless the sender asks for a retry. Every method authorises by user ID and
// reports another user's resource as not found.
package outgoing

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/wneessen/go-mail/smtp"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"dialpost.example/server/internal/blob"
	"dialpost.example/server/internal/drive"
	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/job"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/sharelink"
)

// MemoryBudgetBytes is the capacity to give Service.MemoryBudget: room for a few mails of the largest size.
const MemoryBudgetBytes = 4 * maxMailBytes

// Config holds the settings of sending.
type Config struct {
	Relay Relay
	// DailyRecipientLimit caps the recipients of one user's sends, over all accounts, in 24 hours.
	DailyRecipientLimit int `env:"SEND_DAILY_RECIPIENT_LIMIT" envDefault:"1000"`
}

// Provider reaches the servers of an external account.
type Provider interface {
	// DialSMTP returns an authenticated session. A refused login is an apperror with the code authFailed.
	DialSMTP(ctx context.Context, accountID uuid.UUID) (*smtp.Client, error)
	// StoreSent makes the provider's Sent folder hold raw once, as the remote copy of mailID. It is idempotent.
	// It returns an error only if another attempt may succeed.
	StoreSent(ctx context.Context, accountID, mailID uuid.UUID, raw []byte) error
}

// Service manages drafts and the outbox.
type Service struct {
	Config   Config
	DB       *gorm.DB
	Clock    clockwork.Clock
	Events   *event.Bus
	Jobs     *job.Queue
	Blobs    *blob.Store
	Mails    *mail.Service
	Drive    *drive.Service
	Links    *sharelink.Service
	Provider Provider
	// MemoryBudget bounds the total size of the mails that this instance encodes or transmits at once.
	MemoryBudget *semaphore.Weighted
	HomeDomain   string
}

// RegisterJobs adds the delivery task and its sweep to the queue.
func (s *Service) RegisterJobs() {
	s.Jobs.Handle(attemptTaskKind, s.attemptSend)
	s.Jobs.AddSweep("due sends", sweepInterval, s.enqueueDueSends)
}

// acquireMemory waits for sizeBytes of the memory budget, and returns the function that releases them.
func (s *Service) acquireMemory(ctx context.Context, sizeBytes int64) (release func(), err error) {
	weight := min(sizeBytes, MemoryBudgetBytes)
	return func() { s.MemoryBudget.Release(weight) }, s.MemoryBudget.Acquire(ctx, weight)
}

func (s *Service) publishOutboxChange(ctx context.Context, send *Send) {
	s.Events.Publish(ctx, send.UserID, event.Event{Topic: event.TopicOutbox, ID: send.ID})
}
