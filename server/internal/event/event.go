// Package event tells a user's connected devices which resources changed, across instances.
package event

import "github.com/google/uuid"

// Topic is the OpenAPI tag of the operations whose results an event makes stale.
type Topic string

// The topics. TopicAll follows a new subscription and any gap in delivery.
const (
	TopicAll      Topic = "all"
	TopicMe       Topic = "me"
	TopicSessions Topic = "sessions"
	TopicAccounts Topic = "accounts"
	TopicFolders  Topic = "folders"
	TopicMails    Topic = "mails"
	TopicOutbox   Topic = "outbox"
	TopicLinks    Topic = "links"
	TopicFiles    Topic = "files"
	TopicGroups   Topic = "groups"
	TopicVault    Topic = "vault"
	TopicBackup   Topic = "backup"
	TopicNotes    Topic = "notes"
	TopicBills    Topic = "bills"
	TopicSupport  Topic = "support"
)

// Action marks an event that deserves an alert.
type Action string

// The actions.
const (
	ActionReceived Action = "received"
	ActionSignedIn Action = "signedIn"
)

// Event names a change. It carries no content, since it passes through Redis unencrypted.
type Event struct {
	Topic  Topic     `json:"topic"`
	ID     uuid.UUID `json:"id,omitzero"`
	Action Action    `json:"action,omitempty"`
}
