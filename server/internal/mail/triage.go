package mail

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/event"
)

// Action is a triage action. Each one names a resulting state, so repeating it changes nothing more.
type Action string

// The actions.
const (
	ActionMarkRead      Action = "markRead"
	ActionMarkUnread    Action = "markUnread"
	ActionStar          Action = "star"
	ActionUnstar        Action = "unstar"
	ActionArchive       Action = "archive"
	ActionTrash         Action = "trash"
	ActionSpam          Action = "spam"
	ActionNotSpam       Action = "notSpam"
	ActionRestore       Action = "restore"
	ActionMove          Action = "move"
	ActionDeleteForever Action = "deleteForever"
)

const emptyFolderBatchSize = 1000

var (
	errFolderRequired     = apperror.New(apperror.Invalid, "folderRequired", "action move needs folderId")
	errFolderNotEmptiable = apperror.New(apperror.Conflict, "folderNotEmptiable", "only Trash and Spam can be emptied")
	errOtherAccount       = apperror.New(apperror.Unprocessable, "folderInOtherAccount", "mail cannot move between accounts")
)

// TriageRequest applies Action to MailIDs. FolderID is the target of ActionMove.
type TriageRequest struct {
	MailIDs  []uuid.UUID
	Action   Action
	FolderID *uuid.UUID
}

// Change is one modification of mails of one account. Exactly one of its last four fields is set.
type Change struct {
	AccountID uuid.UUID
	MailIDs   []uuid.UUID
	Read      *bool
	Starred   *bool
	FolderID  *uuid.UUID
	Deleted   bool
}

// Triage applies an action to the user's mails, all or nothing. It skips IDs that do not exist, and reports
// not-found when none does, unless the action is ActionDeleteForever.
func (s *Service) Triage(ctx context.Context, userID uuid.UUID, request TriageRequest) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := checkMoveTarget(tx, userID, request); err != nil {
			return err
		}
		mailsByAccount, err := lockMails(tx.Where("id IN ? AND user_id = ?", request.MailIDs, userID))
		if err != nil {
			return err
		}
		if len(mailsByAccount) == 0 && request.Action != ActionDeleteForever {
			return apperror.NewNotFound("mail")
		}
		for accountID, mails := range mailsByAccount {
			if err := s.triageAccountMails(tx, accountID, mails, request); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return err
	}
	s.PublishChange(ctx, userID)
	if request.Action == ActionDeleteForever {
		s.publishDeletion(ctx, userID)
	}
	return nil
}

// EmptyFolder permanently deletes the mail in the user's Trash or Spam folder.
func (s *Service) EmptyFolder(ctx context.Context, userID, folderID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	folder, err := getFolder(db, userID, folderID)
	if err != nil {
		return err
	}
	if folder.Role != RoleTrash && folder.Role != RoleSpam {
		return errFolderNotEmptiable
	}
	defer s.publishDeletion(ctx, userID)
	defer s.PublishChange(ctx, userID)
	for isEmpty := false; !isEmpty && err == nil; {
		err = db.Transaction(func(tx *gorm.DB) error {
			mailsByAccount, err := lockMails(tx.Where("folder_id = ?", folderID).Limit(emptyFolderBatchSize))
			if isEmpty = len(mailsByAccount) == 0; isEmpty || err != nil {
				return err
			}
			return s.triageAccountMails(tx, folder.AccountID, mailsByAccount[folder.AccountID], TriageRequest{Action: ActionDeleteForever})
		})
	}
	return err
}

// publishDeletion covers what a deletion changes beside the lists: storage use and share links.
func (s *Service) publishDeletion(ctx context.Context, userID uuid.UUID) {
	s.Events.Publish(ctx, userID, event.Event{Topic: event.TopicMe}, event.Event{Topic: event.TopicLinks})
}

func checkMoveTarget(tx *gorm.DB, userID uuid.UUID, request TriageRequest) error {
	if request.Action != ActionMove {
		return nil
	}
	if request.FolderID == nil {
		return errFolderRequired
	}
	_, err := getFolder(tx, userID, *request.FolderID)
	return err
}

// lockMails locks in the order of IDs, which keeps concurrent requests from deadlocking.
func lockMails(query *gorm.DB) (map[uuid.UUID][]Mail, error) {
	var mails []Mail
	err := query.Select("id", "account_id", "folder_id", "previous_folder_id", "read", "starred", "draft").
		Order("id").Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Find(&mails).Error
	mailsByAccount := map[uuid.UUID][]Mail{}
	for _, locked := range mails {
		mailsByAccount[locked.AccountID] = append(mailsByAccount[locked.AccountID], locked)
	}
	return mailsByAccount, err
}

func (s *Service) triageAccountMails(tx *gorm.DB, accountID uuid.UUID, mails []Mail, request TriageRequest) error {
	folders, err := loadFolders(tx, accountID)
	if err != nil {
		return err
	}
	changes, err := planChanges(mails, request, folders)
	if err != nil {
		return err
	}
	for _, change := range changes {
		change.AccountID = accountID
		if len(change.MailIDs) == 0 {
			continue
		}
		if err := s.applyChange(tx, change); err != nil {
			return fmt.Errorf("apply %s to %d mails: %w", request.Action, len(change.MailIDs), err)
		}
	}
	return nil
}

func (s *Service) applyChange(tx *gorm.DB, change Change) error {
	if s.OnChange != nil {
		if err := s.OnChange(tx, change); err != nil {
			return err
		}
	}
	mails := tx.Model(&Mail{}).Where("id IN ?", change.MailIDs)
	switch {
	case change.Read != nil:
		return mails.Update("read", *change.Read).Error
	case change.Starred != nil:
		return mails.Update("starred", *change.Starred).Error
	case change.FolderID != nil:
		return mails.Updates(map[string]any{"previous_folder_id": gorm.Expr("folder_id"), "folder_id": *change.FolderID}).Error
	default:
		return mails.Delete(&Mail{}).Error
	}
}
