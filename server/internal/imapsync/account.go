package imapsync

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/provider"
	"dialpost.example/server/internal/ratelimit"
)

const maxAccountCount = 20

var (
	errInvalidAddress   = apperror.New(apperror.Invalid, "invalidAccountAddress", "address must be a mail address")
	errHomeAddress      = apperror.New(apperror.Invalid, "homeAddressNotAddable", "address is at the home domain")
	errDuplicateAccount = apperror.New(apperror.Conflict, "duplicateAccount", "address or id is already an account")
	errHomeAccount      = apperror.New(apperror.Conflict, "homeAccount", "the home account has no provider and cannot be removed")
	errTooManyAccounts  = apperror.New(apperror.Conflict, "tooManyAccounts", fmt.Sprintf("a user has at most %d IMAP accounts", maxAccountCount))

	// connectionTestRule keeps the server from being used to guess passwords or to scan ports.
	connectionTestRule = ratelimit.Rule{Name: "connection tests", Limit: 40, Window: time.Hour, Code: "tooManyConnectionTests"}
	syncRequestRule    = ratelimit.Rule{Name: "sync requests", Limit: 30, Window: 5 * time.Minute, Code: "tooManySyncRequests"}
)

// NewAccount is an account to add. ID comes from the client, so a repeated request is harmless.
type NewAccount struct {
	ID       uuid.UUID
	Address  string
	Settings provider.Settings
}

// AddAccount tests the connection, and only then saves the account and starts its import. A failed
// test returns a *provider.ConnectError.
func (s *Service) AddAccount(ctx context.Context, userID uuid.UUID, request NewAccount) error {
	if _, err := s.Mails.GetAccount(ctx, userID, request.ID); !apperror.HasKind(err, apperror.NotFound) {
		return err
	}
	address, err := s.parseAddress(request.Address)
	if err != nil {
		return err
	}
	account := mail.Account{ID: request.ID, UserID: userID, Kind: mail.KindIMAP, Address: address, ImportTotal: new(0)}
	if err := checkAddable(s.DB.WithContext(ctx), account); err != nil {
		return err
	}
	settings, err := s.testConnection(ctx, userID, request.Settings)
	if err != nil {
		return err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := mail.CreateAccount(tx, &account); err != nil {
			return err
		}
		return tx.Create(&accountRow{AccountID: account.ID, Connection: settings, ClaimableAt: new(s.Clock.Now())}).Error
	})
	if database.IsUniqueViolation(err) {
		return errDuplicateAccount
	}
	s.publishAccount(ctx, account)
	s.claimSignal.notify()
	return err
}

func (s *Service) parseAddress(text string) (string, error) {
	parsed, err := netmail.ParseAddress(provider.NormalizeName(text))
	if err != nil {
		return "", errInvalidAddress
	}
	if strings.HasSuffix(parsed.Address, "@"+s.Mails.HomeDomain) {
		return "", errHomeAddress
	}
	return parsed.Address, nil
}

func checkAddable(db *gorm.DB, account mail.Account) error {
	var addresses []string
	err := db.Model(&mail.Account{}).Where("user_id = ? AND kind = 'imap'", account.UserID).Pluck("address", &addresses).Error
	switch {
	case slices.Contains(addresses, account.Address):
		return errDuplicateAccount
	case len(addresses) >= maxAccountCount:
		return errTooManyAccounts
	default:
		return err
	}
}

// testConnection returns the normalised settings if they work.
func (s *Service) testConnection(ctx context.Context, userID uuid.UUID, settings provider.Settings) (provider.Settings, error) {
	settings, err := settings.Normalize()
	if err != nil {
		return settings, err
	}
	if err := s.Limiter.Take(ctx, connectionTestRule, userID.String()); err != nil {
		return settings, err
	}
	if connectError := s.Connector.Test(ctx, settings); connectError != nil {
		return settings, connectError
	}
	return settings, nil
}

// GetServers returns the servers of one of the user's IMAP accounts.
func (s *Service) GetServers(ctx context.Context, userID, accountID uuid.UUID) (imapServer, smtpServer provider.Server, err error) {
	if _, err := s.getIMAPAccount(ctx, userID, accountID); err != nil {
		return imapServer, smtpServer, err
	}
	_, row, err := s.loadAccount(ctx, accountID)
	return row.Connection.IMAP, row.Connection.SMTP, err
}

// UpdateConnection tests settings, and only then saves them and restarts the sync. A failed test
// returns a *provider.ConnectError.
func (s *Service) UpdateConnection(ctx context.Context, userID, accountID uuid.UUID, settings provider.Settings) error {
	previousServer, _, err := s.GetServers(ctx, userID, accountID)
	if err != nil {
		return err
	}
	if settings, err = s.testConnection(ctx, userID, settings); err != nil {
		return err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		row := accountRow{AccountID: accountID, Connection: settings, ClaimableAt: new(s.Clock.Now())}
		if err := tx.Select("connection", "failure_count", "lease_id", "claimable_at").Updates(&row).Error; err != nil {
			return err
		}
		if settings.IMAP.Host != previousServer.Host || !strings.EqualFold(settings.IMAP.Username, previousServer.Username) {
			// It may be another mailbox, whose UIDVALIDITY can be equal by chance. No server uses 0.
			if err := tx.Exec("UPDATE imap_folders SET uid_validity = 0 WHERE account_id = ?", accountID).Error; err != nil {
				return err
			}
		}
		return setStatus(tx, accountID, mail.StatusOK)
	})
	s.publishAccount(ctx, mail.Account{ID: accountID, UserID: userID})
	s.claimSignal.notify()
	return err
}

// RemoveAccount deletes one of the user's IMAP accounts with everything that the server holds for it.
// It does not contact the provider.
func (s *Service) RemoveAccount(ctx context.Context, userID, accountID uuid.UUID) error {
	account, err := s.getIMAPAccount(ctx, userID, accountID)
	if err != nil {
		return err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// This waits for the worker's transactions, which lock the row, and makes its later ones fail.
		if err := tx.Delete(&accountRow{AccountID: accountID}).Error; err != nil {
			return err
		}
		return tx.Delete(&account).Error
	})
	s.publishAccount(ctx, account)
	s.Mails.PublishChange(ctx, userID)
	s.Events.Publish(ctx, userID, event.Event{Topic: event.TopicLinks}, event.Event{Topic: event.TopicOutbox})
	return err
}

// RequestSync makes one of the user's IMAP accounts check for changes now, also while it waits to retry.
func (s *Service) RequestSync(ctx context.Context, userID, accountID uuid.UUID) error {
	account, err := s.getIMAPAccount(ctx, userID, accountID)
	if err != nil {
		return err
	}
	if err := s.Limiter.Take(ctx, syncRequestRule, accountID.String()); err != nil {
		return err
	}
	return s.requestSync(ctx, account)
}

func (s *Service) requestSync(ctx context.Context, account mail.Account) error {
	err := s.DB.WithContext(ctx).Exec(`
		UPDATE imap_accounts
		SET is_sync_requested = true, claimable_at = CASE WHEN lease_id IS NULL THEN ? ELSE claimable_at END
		WHERE account_id = ? AND claimable_at IS NOT NULL`, s.Clock.Now(), account.ID).Error
	s.publishAccount(ctx, account)
	s.claimSignal.notify()
	return err
}

func (s *Service) getIMAPAccount(ctx context.Context, userID, accountID uuid.UUID) (mail.Account, error) {
	account, err := s.Mails.GetAccount(ctx, userID, accountID)
	if err == nil && account.Kind != mail.KindIMAP {
		return account, errHomeAccount
	}
	return account, err
}

// loadAccount does not authorise.
func (s *Service) loadAccount(ctx context.Context, accountID uuid.UUID) (account mail.Account, row accountRow, err error) {
	db := s.DB.WithContext(ctx)
	err = errors.Join(db.Take(&account, "id = ?", accountID).Error, db.Take(&row, "account_id = ?", accountID).Error)
	return account, row, database.MapNotFound(err, "account")
}

func setStatus(db *gorm.DB, accountID uuid.UUID, status mail.AccountStatus) error {
	return db.Model(&mail.Account{ID: accountID}).Update("status", status).Error
}
