package app

import (
	"dialpost.example/server/internal/ai"
	"dialpost.example/server/internal/billing"
	"dialpost.example/server/internal/carrier"
	"dialpost.example/server/internal/console"
	"dialpost.example/server/internal/operator"
	"dialpost.example/server/internal/support"
)

// buildCustomerServices builds the services that both the app and the support console use.
func (a *App) buildCustomerServices(carrierClient *carrier.Client) {
	a.AI = &ai.Service{
		DB: a.DB, Events: a.Events, Limiter: a.Limiter, Mails: a.Mails,
		Model: &ai.Client{Config: a.Config.LLM}, MaxInputCharacters: a.Config.LLM.MaxInputCharacters,
	}
	a.Billing = &billing.Service{DB: a.DB, Clock: a.Clock, Events: a.Events, Blobs: a.Blobs, Drive: a.Drive, Carrier: carrierClient}
	a.Support = &support.Service{DB: a.DB, Events: a.Events, Limiter: a.Limiter, Drive: a.Drive}
	a.Operators = &operator.Service{DB: a.DB, Clock: a.Clock, Limiter: a.Limiter}
}

func (a *App) newConsole(stopping <-chan struct{}) *console.Console {
	return &console.Console{
		Operators: a.Operators, Users: a.Users, Support: a.Support, AI: a.AI, Billing: a.Billing,
		Blobs: a.Blobs, Events: a.Events, Stopping: stopping,
	}
}
