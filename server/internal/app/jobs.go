package app

import "time"

func (a *App) registerJobs() {
	a.Jobs.AddSweep("rate limits", time.Hour, a.Limiter.DeleteExpired)
	a.Jobs.AddSweep("sessions and codes", time.Hour, a.Auth.DeleteExpired)
	a.Jobs.AddSweep("operator sessions", time.Hour, a.Operators.DeleteExpired)
	a.Jobs.AddSweep("subscribers", time.Minute, a.Auth.RefreshSubscribers)
	a.Jobs.AddSweep("expired files", time.Hour, a.Drive.DeleteExpired)
	a.Jobs.AddSweep("group invitations", time.Hour, a.Groups.DeleteExpiredInvitations)
	a.Jobs.AddSweep("unreferenced blobs", time.Minute, a.Blobs.Collect)
	a.Jobs.AddSweep("mail search index", 5*time.Second, a.Mails.MergeSearchIndex)
	a.Jobs.AddSweep("share links", time.Hour, a.Links.DeleteExpired)
	a.Alerts.RegisterJobs()
	a.IMAP.RegisterJobs()
	a.Outgoing.RegisterJobs()
}
