package seed

import (
	"context"

	"github.com/google/uuid"

	"dialpost.example/server/dev/standin"
	"dialpost.example/server/internal/imapsync"
)

// addIMAPAccount gives the owner a second account. Its mail is imported when the server runs.
func (s *seeder) addIMAPAccount(ctx context.Context) error {
	const address = "yulan@" + standin.ProviderDomain
	account := imapsync.NewAccount{ID: uuid.New(), Address: address, Settings: standin.NewProviderSettings(address)}
	if err := s.app.IMAP.AddAccount(ctx, s.owner.ID, account); err != nil {
		return err
	}
	_, err := s.app.Mails.UpdateIdentity(ctx, s.owner.ID, account.ID, "Yu Lan", "")
	return err
}
