// Package imapsync keeps the mail store in step with users' accounts at other providers.
//
// One worker per account holds a lease and one IMAP connection. It alternates between pushing the
// user's changes and pulling the provider's, so the two never race. A pending change is a desired
// state on the mail's row, not a log entry: whatever the user did last is what the provider ends with.
package imapsync

import (
	"context"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/job"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/provider"
	"dialpost.example/server/internal/ratelimit"
)

// Service manages IMAP accounts. Create it with NewService. A method that takes a user ID reports
// another user's account as not found.
type Service struct {
	Dependencies
	// claimSignal asks Run to claim the accounts that are due.
	claimSignal signal
	// importSlots bounds the accounts that download in bulk at once, and with them the memory in use.
	importSlots chan struct{}
}

// Dependencies are the parts that a Service uses.
type Dependencies struct {
	DB        *gorm.DB
	Clock     clockwork.Clock
	Events    *event.Bus
	Jobs      *job.Queue
	Limiter   *ratelimit.Limiter
	Mails     *mail.Service
	Connector *provider.Connector
}

// NewService returns a Service. Accounts are synced while Run runs.
func NewService(dependencies Dependencies) *Service {
	const maxConcurrentImports = 8
	return &Service{Dependencies: dependencies, claimSignal: newSignal(), importSlots: make(chan struct{}, maxConcurrentImports)}
}

func (s *Service) publishAccount(ctx context.Context, account mail.Account) {
	s.Events.Publish(ctx, account.UserID, event.Event{Topic: event.TopicAccounts, ID: account.ID})
}

// signal is a notification that never blocks its sender. Notifications that wait together count once.
type signal chan struct{}

func newSignal() signal { return make(signal, 1) }

func (s signal) notify() {
	select {
	case s <- struct{}{}:
	default:
	}
}

// The rows. Migration 00005 describes their columns.

type accountRow struct {
	AccountID    uuid.UUID         `gorm:"primaryKey"`
	Connection   provider.Settings `gorm:"serializer:encrypted"`
	FailureCount int
	LeaseID      *uuid.UUID
	ClaimableAt  *time.Time
}

func (accountRow) TableName() string { return "imap_accounts" }

type folderRow struct {
	FolderID    uuid.UUID `gorm:"primaryKey"`
	AccountID   uuid.UUID
	RemoteName  string
	UIDValidity uint32   `gorm:"column:uid_validity"`
	FirstNewUID imap.UID `gorm:"column:first_new_uid"`
}

func (folderRow) TableName() string { return "imap_folders" }

type messageRow struct {
	ID              int64
	AccountID       uuid.UUID
	MailID          *uuid.UUID
	FolderID        uuid.UUID
	UID             *imap.UID   `gorm:"column:uid"`
	Keys            messageKeys `gorm:"embedded"`
	IsSentCopy      bool
	PendingRead     *bool
	PendingStarred  *bool
	PendingFolderID *uuid.UUID
}

func (messageRow) TableName() string { return "imap_messages" }
