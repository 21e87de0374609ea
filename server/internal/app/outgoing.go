package app

import (
	"golang.org/x/sync/semaphore"

	"dialpost.example/server/internal/outgoing"
)

func (a *App) buildOutgoingService() {
	a.Outgoing = &outgoing.Service{
		Config: a.Config.Outgoing, DB: a.DB, Clock: a.Clock, Events: a.Events, Jobs: a.Jobs, Blobs: a.Blobs,
		Mails: a.Mails, Drive: a.Drive, Links: a.Links, Provider: a.IMAP,
		MemoryBudget: semaphore.NewWeighted(outgoing.MemoryBudgetBytes), HomeDomain: a.Config.HomeDomain,
	}
}
