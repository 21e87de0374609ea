package outgoing

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/mail"
)

type draft struct {
	ID          uuid.UUID
	Composition Composition `gorm:"serializer:encrypted"`
}

// GetDraft returns the editable content of a draft.
func (s *Service) GetDraft(ctx context.Context, userID, draftID uuid.UUID) (Composition, error) {
	var row draft
	err := s.DB.WithContext(ctx).Joins("JOIN mails ON mails.id = drafts.id").
		Where("drafts.id = ? AND mails.user_id = ?", draftID, userID).Take(&row).Error
	return row.Composition, database.MapNotFound(err, "draft")
}

// SaveDraft creates or replaces a draft. It applies none of the checks of a send, so that no text is lost.
func (s *Service) SaveDraft(ctx context.Context, userID, draftID uuid.UUID, composition Composition) error {
	var contents []retainedAttachment
	for _, attachment := range composition.Attachments {
		if attachment.IsLink {
			continue
		}
		content, err := s.findContent(ctx, userID, attachment)
		if err == nil {
			contents = append(contents, content)
		} else if !errors.Is(err, errAttachmentMissing) {
			return err
		}
	}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := s.upsertDraft(tx, userID, draftID, composition); err != nil {
			return err
		}
		if err := tx.Where("draft_id = ?", draftID).Delete(&retainedAttachment{}).Error; err != nil {
			return err
		}
		return retainAttachments(tx, contents, &draftID, nil)
	})
	if err == nil {
		s.Mails.PublishChange(ctx, userID)
	}
	return err
}

// DeleteDraft deletes a draft permanently.
func (s *Service) DeleteDraft(ctx context.Context, userID, draftID uuid.UUID) error {
	if _, err := s.GetDraft(ctx, userID, draftID); err != nil {
		return err
	}
	err := s.Mails.DeleteDraft(s.DB.WithContext(ctx), userID, draftID)
	if err == nil {
		s.Mails.PublishChange(ctx, userID)
	}
	return err
}

func (s *Service) upsertDraft(tx *gorm.DB, userID, draftID uuid.UUID, composition Composition) error {
	err := s.Mails.SaveDraft(tx, userID, mail.Draft{
		ID:             draftID,
		AccountID:      composition.AccountID,
		To:             composition.To,
		Cc:             composition.Cc,
		Bcc:            composition.Bcc,
		Subject:        composition.Subject,
		HTML:           composition.BodyHTML,
		HasAttachments: len(composition.Attachments) > 0,
	})
	if err != nil {
		return err
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&draft{ID: draftID, Composition: composition}).Error
}

// deleteSentDraft deletes the draft that a send replaces.
func (s *Service) deleteSentDraft(tx *gorm.DB, userID uuid.UUID, draftID *uuid.UUID) error {
	if draftID == nil {
		return nil
	}
	return s.Mails.DeleteDraft(tx, userID, *draftID)
}
