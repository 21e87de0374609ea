package mail

import (
	"context"
	"encoding/base64"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/mailhtml"
)

const inlineImageConcurrency = 8

// GetSummary returns one of the user's mails without its body.
func (s *Service) GetSummary(ctx context.Context, userID, mailID uuid.UUID) (Mail, error) {
	var summary Mail
	err := s.DB.WithContext(ctx).Select(summaryColumns).Where("id = ? AND user_id = ?", mailID, userID).Take(&summary).Error
	return summary, database.MapNotFound(err, "mail")
}

// GetMail returns one of the user's mails with its body and attachments.
func (s *Service) GetMail(ctx context.Context, userID, mailID uuid.UUID) (Detail, error) {
	summary, err := s.GetSummary(ctx, userID, mailID)
	if err != nil {
		return Detail{}, err
	}
	db := s.DB.WithContext(ctx)
	detail := Detail{Mail: summary}
	if err := db.Where("mail_id = ?", mailID).Take(&detail.Body).Error; err != nil {
		return Detail{}, database.MapNotFound(err, "mail")
	}
	return detail, db.Where("mail_id = ?", mailID).Order("position").Find(&detail.Attachments).Error
}

// GetAttachment returns an attachment of one of the user's mails.
func (s *Service) GetAttachment(ctx context.Context, userID, attachmentID uuid.UUID) (Attachment, error) {
	var attachment Attachment
	err := s.DB.WithContext(ctx).
		Where("id = ? AND EXISTS (SELECT FROM mails WHERE mails.id = mail_id AND user_id = ?)", attachmentID, userID).
		Take(&attachment).Error
	return attachment, database.MapNotFound(err, "attachment")
}

// RenderBody returns a mail's HTML with its inline images as data URLs, so that it needs no further request.
// Remote images are removed unless allowRemoteImages is set.
func (s *Service) RenderBody(ctx context.Context, detail Detail, allowRemoteImages bool) (string, error) {
	dataURLs := make([]string, len(detail.Attachments))
	indexByContentID := map[string]int{}
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(inlineImageConcurrency)
	for index, attachment := range detail.Attachments {
		if !attachment.Inline {
			continue
		}
		indexByContentID[attachment.ContentID] = index
		group.Go(func() error {
			content, err := s.Blobs.ReadAll(ctx, attachment.BlobID)
			dataURLs[index] = "data:" + attachment.MIME + ";base64," + base64.StdEncoding.EncodeToString(content)
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return "", fmt.Errorf("read inline images of mail %s: %w", detail.ID, err)
	}
	// An image counts each time that it is shown, so that repeating it cannot multiply the response.
	remainingBytes := int64(2 * maxInlineBytes)
	resolveContentID := func(contentID string) string {
		index, found := indexByContentID[contentID]
		if !found || detail.Attachments[index].SizeBytes > remainingBytes {
			return ""
		}
		remainingBytes -= detail.Attachments[index].SizeBytes
		return dataURLs[index]
	}
	options := mailhtml.ImageOptions{AllowRemote: allowRemoteImages, ResolveContentID: resolveContentID}
	return mailhtml.RewriteImages(detail.Body.HTML, options), nil
}
