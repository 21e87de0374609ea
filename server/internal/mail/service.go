// Package mail stores the accounts, folders and mail of every user, and answers lists, searches and triage.
package mail

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"dialpost.example/server/internal/blob"
	"dialpost.example/server/internal/event"
)

// Service is the mail store. A method that takes a user ID reports another user's resource as not found.
type Service struct {
	DB         *gorm.DB
	Clock      clockwork.Clock
	Events     *event.Bus
	Blobs      *blob.Store
	HomeDomain string

	// OnChange, if set, runs inside the transaction of each change by the user, before the rows change.
	OnChange func(tx *gorm.DB, change Change) error
	// OnReceive, if set, runs inside the transaction that stores mail that deserves an alert.
	OnReceive func(tx *gorm.DB, mailIDs []uuid.UUID) error
	// AfterReceive, if set, runs once that transaction is committed.
	AfterReceive func(ctx context.Context, mailIDs []uuid.UUID)
}

// PublishChange tells the user's devices that mail lists and unread counts are stale. Call it after the commit.
func (s *Service) PublishChange(ctx context.Context, userID uuid.UUID) {
	s.Events.Publish(ctx, userID, event.Event{Topic: event.TopicMails}, event.Event{Topic: event.TopicFolders})
}
