package drive

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/mail"
)

// SaveAttachments adds files that share the blobs of a mail's attachments, and so outlive the mail.
// A nil attachmentIDs selects all of them, and a nil parentID the well-known folder. For content
// that the folder already holds it returns the existing file, so a repeat is harmless.
func (s *Service) SaveAttachments(ctx context.Context, userID, mailID uuid.UUID, attachmentIDs []uuid.UUID, parentID *uuid.UUID) ([]File, error) {
	detail, err := s.Mails.GetMail(ctx, userID, mailID)
	if err != nil {
		return nil, err
	}
	attachments, err := selectAttachments(detail, attachmentIDs)
	if err != nil {
		return nil, err
	}
	files := make([]File, len(attachments))
	for index, attachment := range attachments {
		if files[index], err = s.saveAttachment(ctx, userID, attachment, parentID); err != nil {
			return nil, err
		}
	}
	return files, nil
}

// FindSavedAttachments returns, by attachment ID, a file in the drive of the mail's user that has the
// attachment's content. The caller must have loaded detail for that user.
func (s *Service) FindSavedAttachments(ctx context.Context, detail mail.Detail) (map[uuid.UUID]uuid.UUID, error) {
	fileIDs := map[uuid.UUID]uuid.UUID{}
	if !detail.HasAttachments {
		return fileIDs, nil
	}
	var matches []struct{ AttachmentID, FileID uuid.UUID }
	err := s.DB.WithContext(ctx).Raw(`
		SELECT DISTINCT ON (attachment_id) mail_attachments.id AS attachment_id, files.id AS file_id
		FROM mail_attachments JOIN blobs ON blobs.id = mail_attachments.blob_id JOIN files USING (sha256)
		WHERE mail_id = ? AND space_id = ? AND area = 'drive' AND state = 'active'
		ORDER BY attachment_id, files.created_at DESC`, detail.ID, detail.UserID).Scan(&matches).Error
	for _, match := range matches {
		fileIDs[match.AttachmentID] = match.FileID
	}
	return fileIDs, err
}

func selectAttachments(detail mail.Detail, attachmentIDs []uuid.UUID) ([]mail.Attachment, error) {
	if attachmentIDs == nil {
		return detail.ListFiles(), nil
	}
	attachments := make([]mail.Attachment, len(attachmentIDs))
	for index, attachmentID := range attachmentIDs {
		foundIndex := slices.IndexFunc(detail.Attachments, func(attachment mail.Attachment) bool { return attachment.ID == attachmentID })
		if foundIndex < 0 {
			return nil, apperror.NewNotFound("attachment")
		}
		attachments[index] = detail.Attachments[foundIndex]
	}
	return attachments, nil
}

func (s *Service) saveAttachment(ctx context.Context, userID uuid.UUID, attachment mail.Attachment, parentID *uuid.UUID) (File, error) {
	content, err := s.Blobs.Get(ctx, attachment.BlobID)
	if err != nil {
		return File{}, err
	}
	request := NewFile{Name: attachment.Name, Mime: attachment.MIME, Source: SourceAttachment, ParentID: parentID}
	return s.EnsureFromBlob(ctx, userID, request, content)
}
