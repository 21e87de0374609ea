package app

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/auth"
	"dialpost.example/server/internal/carrier"
	"dialpost.example/server/internal/outgoing"
	"dialpost.example/server/internal/sharelink"
	"dialpost.example/server/internal/sms"
	"dialpost.example/server/internal/user"
)

func (a *App) buildServices(options Options) {
	smsClient := &sms.Client{Gateway: a.Config.SMS}
	carrierClient := &carrier.Client{Gateway: a.Config.Carrier}

	a.Users = &user.Service{DB: a.DB, Events: a.Events}
	a.Auth = &auth.Service{
		Config: a.Config.Auth, DB: a.DB, Clock: a.Clock, Events: a.Events, Limiter: a.Limiter,
		SMS: smsClient, Carrier: carrierClient,
		OnUserCreated: a.setUpUser, OnUserDetached: a.endPublicAccess,
	}
	a.buildMailServices(smsClient, options.Push)
	a.buildIMAPService(options.Connector)
	a.buildDriveServices(smsClient)
	a.buildCustomerServices(carrierClient)
	a.buildOutgoingService()
	a.buildNoteService()
}

// setUpUser creates what every user has, in the transaction of their first sign-in.
func (a *App) setUpUser(tx *gorm.DB, created user.User) error {
	return a.Mails.CreateHomeAccount(tx, created)
}

// endPublicAccess ends what would outlast the sessions of an account that has lost its number.
func (a *App) endPublicAccess(tx *gorm.DB, userID uuid.UUID) error {
	if err := outgoing.StopSends(tx, userID); err != nil {
		return err
	}
	return sharelink.RevokeAll(tx, userID)
}
