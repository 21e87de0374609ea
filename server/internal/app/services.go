package app

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/auth"
	"dialpost.example/server/internal/carrier"
	"dialpost.example/server/internal/export"
	"dialpost.example/server/internal/group"
	"dialpost.example/server/internal/outgoing"
	"dialpost.example/server/internal/sharelink"
	"dialpost.example/server/internal/sms"
	"dialpost.example/server/internal/user"
)

func (a *App) buildServices(options Options) {
	smsClient := &sms.Client{Gateway: a.Config.SMS}
	carrierClient := &carrier.Client{Gateway: a.Config.Carrier}

	a.buildMailServices(smsClient, options.Push)
	a.buildIMAPService(options.Connector)
	a.buildDriveServices(smsClient)
	a.buildCustomerServices(carrierClient)
	a.buildOutgoingService()
	a.buildNoteService()

	a.Exports = &export.Service{DB: a.DB, Blobs: a.Blobs, Mails: a.Mails, Notes: a.Notes}
	a.Users = &user.Service{DB: a.DB, Events: a.Events, BeforeDelete: a.Groups.LeaveAll}
	a.Auth = &auth.Service{
		Config: a.Config.Auth, DB: a.DB, Clock: a.Clock, Events: a.Events, Limiter: a.Limiter,
		SMS: smsClient, Carrier: carrierClient,
		OnUserCreated: a.Mails.CreateHomeAccount, OnUserDetached: endPublicAccess, OnUserRestored: a.Mails.UpdateHomeAddress,
	}
}

// endPublicAccess ends what would outlast the sessions of an account that has lost its number.
func endPublicAccess(tx *gorm.DB, userID uuid.UUID) error {
	if err := outgoing.StopSends(tx, userID); err != nil {
		return err
	}
	if err := group.DeleteInvitationsOfDetachedUser(tx, userID); err != nil {
		return err
	}
	return sharelink.RevokeAll(tx, userID)
}
