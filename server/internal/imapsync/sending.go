package imapsync

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"slices"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"
	"github.com/google/uuid"
	"github.com/wneessen/go-mail/smtp"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/mimeparse"
	"dialpost.example/server/internal/provider"
	"dialpost.example/server/internal/search"
)

// recentSentCount is how many of the newest sent messages are compared with one that was just sent.
const recentSentCount = 30

var errAuthFailed = apperror.New(apperror.Conflict, "authFailed", "the provider refused the account's password")

// DialSMTP returns an authenticated client for an account's SMTP server. A refused password suspends
// the account and returns the code authFailed. It does not authorise.
func (s *Service) DialSMTP(ctx context.Context, accountID uuid.UUID) (*smtp.Client, error) {
	account, row, err := s.loadAccount(ctx, accountID)
	if err != nil {
		return nil, err
	}
	if account.Status == mail.StatusAuthFailed {
		return nil, errAuthFailed
	}
	client, err := s.Connector.ConnectSMTP(ctx, row.Connection)
	if !provider.IsLoginRefused(err) {
		return client, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return suspendAccount(tx, accountID) })
	s.publishAccount(ctx, account)
	return nil, cmp.Or[error](err, errAuthFailed)
}

// StoreSent makes the provider's Sent folder hold one copy of raw, and ties that copy to mailID, the
// local one. If the provider refuses the copy, the local one remains the only one. It is idempotent,
// and does not authorise.
func (s *Service) StoreSent(ctx context.Context, accountID, mailID uuid.UUID, raw []byte) error {
	account, row, err := s.loadAccount(ctx, accountID)
	if err != nil {
		return err
	}
	searchKey, err := search.LoadKey(s.DB.WithContext(ctx), account.UserID)
	if err != nil {
		return err
	}
	keys := computeKeys(searchKey, raw)
	isWaiting, err := s.registerSentCopy(ctx, mailID, keys)
	if err != nil || !isWaiting {
		return err
	}
	if account.Status == mail.StatusAuthFailed {
		return errAuthFailed
	}
	isCopy, err := s.buildCopyPredicate(ctx, accountID, searchKey, keys)
	if err != nil {
		return err
	}
	client, err := s.Connector.ConnectIMAP(ctx, row.Connection, nil)
	if err != nil {
		return err
	}
	defer client.Close()
	defer context.AfterFunc(ctx, func() { _ = client.Close() })()
	if err := s.appendUnlessFiled(client, raw, isCopy); provider.IsRefusal(err) {
		slog.WarnContext(ctx, "provider refused the copy in Sent", "mailId", mailID)
		return nil
	} else if err != nil {
		return fmt.Errorf("store sent mail %s at the provider: %w", mailID, err)
	}
	return s.requestSync(ctx, account)
}

// registerSentCopy gives mailID a message row, and reports whether it still waits for its UID. The
// user may already have moved the mail, or deleted it.
func (s *Service) registerSentCopy(ctx context.Context, mailID uuid.UUID, keys messageKeys) (isWaiting bool, err error) {
	db := s.DB.WithContext(ctx)
	err = db.Exec(`
		INSERT INTO imap_messages (account_id, mail_id, folder_id, message_key, envelope_key, is_sent_copy, pending_starred, pending_folder_id)
		SELECT mails.account_id, mails.id, sent.id, ?, ?, true, nullif(starred, false), nullif(mails.folder_id, sent.id)
		FROM mails JOIN mail_folders sent ON sent.account_id = mails.account_id AND role = 'sent' WHERE mails.id = ?
		ON CONFLICT (mail_id) DO NOTHING`, keys.MessageKey, keys.EnvelopeKey, mailID).Error
	if err != nil {
		return false, err
	}
	err = db.Raw("SELECT EXISTS (SELECT FROM imap_messages WHERE mail_id = ? AND uid IS NULL AND is_sent_copy)", mailID).Scan(&isWaiting).Error
	return isWaiting, err
}

// copyPredicate reports whether header is that of the provider's copy of one sent message.
type copyPredicate func(header []byte) bool

// buildCopyPredicate recognises the message with keys. Another mail that was sent in the same second
// can have the same envelope, and is told apart by its Message-ID.
func (s *Service) buildCopyPredicate(ctx context.Context, accountID uuid.UUID, searchKey []byte, keys messageKeys) (copyPredicate, error) {
	var sentMessageKeys []int64
	err := s.DB.WithContext(ctx).Model(&messageRow{}).
		Where("account_id = ? AND envelope_key = ? AND is_sent_copy", accountID, keys.EnvelopeKey).Pluck("message_key", &sentMessageKeys).Error
	return func(header []byte) bool {
		other := computeKeys(searchKey, header)
		return other.MessageKey == keys.MessageKey || other.EnvelopeKey == keys.EnvelopeKey && !slices.Contains(sentMessageKeys, other.MessageKey)
	}, err
}

// appendUnlessFiled appends raw to the Sent folder, unless the provider or an earlier attempt has.
func (s *Service) appendUnlessFiled(client *imapclient.Client, raw []byte, isCopy copyPredicate) error {
	sentName, err := findOrCreateSentFolder(client)
	if err != nil {
		return err
	}
	if isFiled, err := findSentCopy(client, sentName, raw, isCopy); err != nil || isFiled {
		return err
	}
	command := client.Append(sentName, int64(len(raw)), &imap.AppendOptions{Flags: []imap.Flag{imap.FlagSeen}, Time: s.Clock.Now()})
	_, writeErr := command.Write(raw)
	closeErr := command.Close()
	_, err = command.Wait()
	return cmp.Or(err, writeErr, closeErr)
}

func findOrCreateSentFolder(client *imapclient.Client) (string, error) {
	folders, namePrefix, err := listRemoteFolders(client)
	if err != nil {
		return "", err
	}
	if index := slices.IndexFunc(folders, func(remote remoteFolder) bool { return remote.role == mail.RoleSent }); index >= 0 {
		return folders[index].name, nil
	}
	name := namePrefix + getDefaultName(mail.RoleSent)
	return name, client.Create(name, nil).Wait()
}

// findSentCopy compares raw with the newest messages and with those that a search for its Message-ID
// returns. A search alone is not enough: some providers rewrite the ID, and some ignore the criterion.
func findSentCopy(client *imapclient.Client, sentName string, raw []byte, isCopy copyPredicate) (isFound bool, err error) {
	selected, err := client.Select(sentName, &imap.SelectOptions{ReadOnly: true}).Wait()
	if err != nil || selected.NumMessages == 0 {
		return false, err
	}
	var candidates imap.SeqSet
	candidates.AddRange(selected.NumMessages-min(selected.NumMessages, recentSentCount)+1, selected.NumMessages)
	criterion := imap.SearchCriteriaHeaderField{Key: "Message-ID", Value: mimeparse.ParseHeader(raw).MessageID}
	if found, err := client.Search(&imap.SearchCriteria{Header: []imap.SearchCriteriaHeaderField{criterion}}, nil).Wait(); err == nil {
		numbers := found.AllSeqNums()
		candidates.AddNum(numbers[max(len(numbers)-recentSentCount, 0):]...)
	}
	items := &imap.FetchOptions{UID: true, BodySection: []*imap.FetchItemBodySection{{Specifier: imap.PartSpecifierHeader, Peek: true}}}
	err = readMessages(client.Fetch(candidates, items), func(message fetchedMessage) error {
		isFound = isFound || isCopy(message.content)
		return nil
	})
	if isResponse(err) {
		return isFound, nil // A damaged candidate must not prevent the APPEND.
	}
	return isFound, err
}
