package httpapi

import (
	"dialpost.example/server/internal/ai"
	"dialpost.example/server/internal/alert"
	"dialpost.example/server/internal/auth"
	"dialpost.example/server/internal/backup"
	"dialpost.example/server/internal/billing"
	"dialpost.example/server/internal/drive"
	"dialpost.example/server/internal/export"
	"dialpost.example/server/internal/group"
	"dialpost.example/server/internal/imapsync"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/note"
	"dialpost.example/server/internal/outgoing"
	"dialpost.example/server/internal/sharelink"
	"dialpost.example/server/internal/support"
	"dialpost.example/server/internal/user"
	"dialpost.example/server/internal/vault"
)

// Services are the domain services that the handlers call.
type Services struct {
	Auth    *auth.Service
	Exports *export.Service
	Users   *user.Service

	Mails    *mail.Service
	Links    *sharelink.Service
	Alerts   *alert.Service
	IMAP     *imapsync.Service
	Outgoing *outgoing.Service

	Drive  *drive.Service
	Groups *group.Service
	Vaults *vault.Service
	Backup *backup.Service
	Notes  *note.Service

	AI      *ai.Service
	Billing *billing.Service
	Support *support.Service
}
