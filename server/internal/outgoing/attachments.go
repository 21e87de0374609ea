package outgoing

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/quota"
)

var errAttachmentMissing = apperror.New(apperror.Unprocessable, "attachmentMissing", "an attachment's content no longer exists")

// retainedAttachment is the content of an attachment, held by either a draft or a send.
type retainedAttachment struct {
	UserID       uuid.UUID
	AttachmentID uuid.UUID
	DraftID      *uuid.UUID
	SendID       *uuid.UUID
	BlobID       uuid.UUID
	SizeBytes    int64
}

// findContent returns the content of attachment with no holder set, or errAttachmentMissing.
func (s *Service) findContent(ctx context.Context, userID uuid.UUID, attachment Attachment) (retainedAttachment, error) {
	content := retainedAttachment{UserID: userID, AttachmentID: attachment.ID}
	err := s.DB.WithContext(ctx).Select("blob_id", "size_bytes").
		Where("user_id = ? AND attachment_id = ?", userID, attachment.ID).Take(&content).Error
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return content, err
	}
	content.BlobID, content.SizeBytes, err = s.findSourceBlob(ctx, userID, attachment)
	if apperror.HasKind(err, apperror.NotFound) {
		return content, errAttachmentMissing
	}
	return content, err
}

func (s *Service) findSourceBlob(ctx context.Context, userID uuid.UUID, attachment Attachment) (blobID uuid.UUID, sizeBytes int64, err error) {
	if attachment.Origin == OriginMail {
		source, err := s.Mails.GetAttachment(ctx, userID, attachment.ID)
		return source.BlobID, source.SizeBytes, err
	}
	file, err := s.Drive.GetContentFile(ctx, userID, attachment.ID)
	if err != nil {
		return uuid.Nil, 0, err
	}
	return *file.BlobID, file.SizeBytes, nil
}

// retainAttachments stores contents, once each, for the holder that is not nil, and charges the quota.
func retainAttachments(tx *gorm.DB, contents []retainedAttachment, draftID, sendID *uuid.UUID) error {
	var rows []retainedAttachment
	var totalBytes int64
	for _, content := range contents {
		if !slices.ContainsFunc(rows, func(row retainedAttachment) bool { return row.AttachmentID == content.AttachmentID }) {
			content.DraftID, content.SendID = draftID, sendID
			rows = append(rows, content)
			totalBytes += content.SizeBytes
		}
	}
	if len(rows) == 0 {
		return nil
	}
	if err := quota.Reserve(tx, rows[0].UserID, quota.Mail, totalBytes); err != nil {
		return err
	}
	return tx.Create(&rows).Error
}
