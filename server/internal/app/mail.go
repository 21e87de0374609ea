package app

import (
	"dialpost.example/server/internal/alert"
	"dialpost.example/server/internal/imapsync"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/provider"
	"dialpost.example/server/internal/sharelink"
	"dialpost.example/server/internal/sms"
)

func (a *App) buildMailServices(smsClient *sms.Client, push alert.PushGateway) {
	a.Alerts = &alert.Service{DB: a.DB, Clock: a.Clock, Jobs: a.Jobs, SMS: smsClient, Push: push}
	a.Mails = &mail.Service{
		DB: a.DB, Clock: a.Clock, Events: a.Events, Blobs: a.Blobs, HomeDomain: a.Config.HomeDomain,
		OnReceive: a.Alerts.RecordMails, AfterReceive: a.Alerts.EnqueueMails,
	}
	a.Links = &sharelink.Service{DB: a.DB, Clock: a.Clock, Events: a.Events, Mails: a.Mails, PublicURL: a.Config.PublicURL}
}

func (a *App) buildIMAPService(connector *provider.Connector) {
	if connector == nil {
		connector = &provider.Connector{Dial: a.Config.Provider.Dial}
	}
	a.IMAP = imapsync.NewService(imapsync.Dependencies{
		DB: a.DB, Clock: a.Clock, Events: a.Events, Jobs: a.Jobs, Limiter: a.Limiter, Mails: a.Mails, Connector: connector,
	})
	a.Mails.OnChange = a.IMAP.RecordChange
}
