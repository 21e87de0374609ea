package mail

import (
	"context"
	"fmt"
	"runtime"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/quota"
	"dialpost.example/server/internal/search"
)

// Incoming is a raw message and where it goes.
type Incoming struct {
	// ID is assigned when it is zero. A mail whose ID is already stored is skipped.
	ID       uuid.UUID
	Raw      []byte
	FolderID uuid.UUID
	// ReceivedAt is the current time when it is zero.
	ReceivedAt time.Time
	Read       bool
	Starred    bool
	// Alert raises the new-mail alerts, if the mail is unread and goes to the Inbox.
	Alert bool
	// Bcc completes a sent mail, whose raw message omits it.
	Bcc []Address
}

// ingestTarget is what the mails of one batch share.
type ingestTarget struct {
	account   Account
	folders   map[uuid.UUID]Folder
	searchKey []byte
	now       time.Time
}

// Deliver stores a new mail in a home account's folder of the given role, and raises its alerts.
// It returns quota.ErrStorageFull when the mailbox is full.
func (s *Service) Deliver(ctx context.Context, account Account, id uuid.UUID, raw []byte, role Role) error {
	folder, err := s.GetFolderByRole(ctx, account.ID, role)
	if err != nil {
		return err
	}
	_, err = s.Ingest(ctx, account.ID, []Incoming{{ID: id, Raw: raw, FolderID: folder.ID, Alert: true}}, nil)
	return err
}

// Ingest parses, stores and indexes a batch of one account's mail, all or nothing, and returns the IDs in the
// order of batch. inTransaction, if not nil, runs after the inserts, in their transaction. It does not authorise.
func (s *Service) Ingest(
	ctx context.Context, accountID uuid.UUID, batch []Incoming, inTransaction func(tx *gorm.DB, mailIDs []uuid.UUID) error,
) ([]uuid.UUID, error) {
	target, err := s.loadIngestTarget(ctx, accountID)
	if err != nil {
		return nil, err
	}
	mailIDs, newMails, err := s.selectNewMails(ctx, target, batch)
	if err != nil {
		return nil, err
	}
	records := buildRecords(newMails, target)
	if err := s.storeBlobs(ctx, records); err != nil {
		return nil, err
	}
	alertIDs := listAlertIDs(records)
	err = database.RunBulkTransaction(s.DB.WithContext(ctx), func(tx database.BulkTx) error {
		if err := insertRecords(tx, target, records); err != nil {
			return err
		}
		if len(alertIDs) > 0 && s.OnReceive != nil {
			if err := s.OnReceive(tx.DB, alertIDs); err != nil {
				return err
			}
		}
		if inTransaction != nil {
			if err := inTransaction(tx.DB, mailIDs); err != nil {
				return err
			}
		}
		// Concurrent batches share these rows, so their locks are taken last.
		return recordCorrespondents(tx.DB, target, records)
	})
	if err != nil {
		return nil, fmt.Errorf("store %d mails of account %s: %w", len(records), accountID, err)
	}
	s.announceIngest(ctx, target.account.UserID, alertIDs)
	return mailIDs, nil
}

func (s *Service) loadIngestTarget(ctx context.Context, accountID uuid.UUID) (ingestTarget, error) {
	db := s.DB.WithContext(ctx)
	target := ingestTarget{now: s.Clock.Now()}
	err := db.Where("id = ?", accountID).Take(&target.account).Error
	if err != nil {
		return target, database.MapNotFound(err, "account")
	}
	if target.folders, err = loadFolders(db, accountID); err != nil {
		return target, err
	}
	target.searchKey, err = search.LoadKey(db, target.account.UserID)
	return target, err
}

// selectNewMails assigns the missing IDs and leaves out the mail that is already stored. If two calls race with
// one ID, the primary key fails the second, whose retry then skips the mail.
func (s *Service) selectNewMails(ctx context.Context, target ingestTarget, batch []Incoming) ([]uuid.UUID, []Incoming, error) {
	batch = slices.Clone(batch)
	mailIDs := make([]uuid.UUID, len(batch))
	for index := range batch {
		if _, found := target.folders[batch[index].FolderID]; !found {
			return nil, nil, apperror.NewNotFound("folder")
		}
		if batch[index].ID == uuid.Nil {
			batch[index].ID = uuid.New()
		}
		mailIDs[index] = batch[index].ID
	}
	var stored []Mail
	err := s.DB.WithContext(ctx).Select("id", "user_id").Find(&stored, "id IN ?", mailIDs).Error
	if slices.ContainsFunc(stored, func(row Mail) bool { return row.UserID != target.account.UserID }) {
		return nil, nil, apperror.NewNotFound("mail")
	}
	isStored := func(incoming Incoming) bool {
		return slices.ContainsFunc(stored, func(row Mail) bool { return row.ID == incoming.ID })
	}
	return mailIDs, slices.DeleteFunc(batch, isStored), err
}

func buildRecords(batch []Incoming, target ingestTarget) []record {
	records := make([]record, len(batch))
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index, incoming := range batch {
		group.Go(func() error {
			records[index] = buildRecord(incoming, target)
			return nil
		})
	}
	_ = group.Wait() // buildRecord cannot fail.
	return records
}

// storeBlobs writes the raw messages and attachments, and sets their blob IDs in records.
func (s *Service) storeBlobs(ctx context.Context, records []record) error {
	var contents [][]byte
	var blobIDs []*uuid.UUID
	for index := range records {
		current := &records[index]
		if current.raw != nil {
			current.RawBlobID = new(uuid.UUID)
			contents, blobIDs = append(contents, current.raw), append(blobIDs, current.RawBlobID)
		}
		for position, content := range current.contents {
			contents, blobIDs = append(contents, content), append(blobIDs, &current.Attachments[position].BlobID)
		}
	}
	if len(contents) == 0 {
		return nil
	}
	blobs, err := s.Blobs.PutAll(ctx, contents)
	if err != nil {
		return fmt.Errorf("store %d blobs: %w", len(contents), err)
	}
	for index, stored := range blobs {
		*blobIDs[index] = stored.ID
	}
	return nil
}

func insertRecords(tx database.BulkTx, target ingestTarget, records []record) error {
	var mails []Mail
	var bodies []Body
	var attachments []Attachment
	var tokenRows []tokenRow
	var quotaBytes int64
	for _, current := range records {
		mails, bodies = append(mails, current.Mail), append(bodies, current.Body)
		attachments = append(attachments, current.Attachments...)
		tokenRows = append(tokenRows, tokenRow{MailID: current.ID, ReceivedAt: current.ReceivedAt, Tokens: current.tokens})
		quotaBytes += current.QuotaBytes
	}
	if quotaBytes > 0 {
		if err := quota.Reserve(tx.DB, target.account.UserID, quota.Mail, quotaBytes); err != nil {
			return err
		}
	}
	if err := database.CopyRows(tx, mails); err != nil {
		return err
	}
	if err := database.CopyRows(tx, bodies); err != nil {
		return err
	}
	if err := database.CopyRows(tx, attachments); err != nil {
		return err
	}
	return database.CopyRows(tx, tokenRows)
}

func listAlertIDs(records []record) []uuid.UUID {
	var mailIDs []uuid.UUID
	for _, current := range records {
		if current.shouldAlert {
			mailIDs = append(mailIDs, current.ID)
		}
	}
	return mailIDs
}

func (s *Service) announceIngest(ctx context.Context, userID uuid.UUID, alertIDs []uuid.UUID) {
	if len(alertIDs) == 0 {
		s.PublishChange(ctx, userID)
		return
	}
	var events []event.Event
	for _, mailID := range alertIDs {
		events = append(events, event.Event{Topic: event.TopicMails, ID: mailID, Action: event.ActionReceived})
	}
	s.Events.Publish(ctx, userID, append(events, event.Event{Topic: event.TopicFolders})...)
	if s.AfterReceive != nil {
		s.AfterReceive(ctx, alertIDs)
	}
}
