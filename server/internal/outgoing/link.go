package outgoing

import (
	"context"
	"fmt"
	"html"
	"strings"
	"time"

	"github.com/google/uuid"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/sharelink"
	"dialpost.example/server/internal/textformat"
)

const (
	fileLinkLifetime = 30 * 24 * time.Hour
	// The recipient's language is unknown, so the text is in both of the product's languages.
	fileLinkFormat = `<div style="margin-top:12px;padding:12px;border:1px solid #ccc;border-radius:8px">` +
		`<a href="%s">%s</a> (%s)<br>Available until / 有效期至 %s</div>`
)

// shareLinkedFiles creates a drive link for each of attachments, and returns the HTML that lists them.
func (s *Service) shareLinkedFiles(ctx context.Context, userID uuid.UUID, attachments []Attachment) (string, error) {
	var linksHTML strings.Builder
	for _, attachment := range attachments {
		link, err := s.shareAttachment(ctx, userID, attachment)
		if apperror.HasKind(err, apperror.NotFound) {
			return "", errAttachmentMissing
		}
		if err != nil {
			return "", err
		}
		fmt.Fprintf(&linksHTML, fileLinkFormat, html.EscapeString(link.URL), html.EscapeString(attachment.Name),
			textformat.FormatSize(attachment.SizeBytes), link.ExpiresAt.Format(time.DateOnly))
	}
	return linksHTML.String(), nil
}

// shareAttachment links to a drive file. A forwarded attachment is saved to the drive first.
func (s *Service) shareAttachment(ctx context.Context, userID uuid.UUID, attachment Attachment) (sharelink.Link, error) {
	if attachment.Origin != OriginMail {
		return s.Links.ShareFile(ctx, userID, attachment.ID, fileLinkLifetime)
	}
	source, err := s.Mails.GetAttachment(ctx, userID, attachment.ID)
	if err != nil {
		return sharelink.Link{}, err
	}
	files, err := s.Drive.SaveAttachments(ctx, userID, source.MailID, []uuid.UUID{source.ID}, nil)
	if err != nil {
		return sharelink.Link{}, err
	}
	return s.Links.ShareFile(ctx, userID, files[0].ID, fileLinkLifetime)
}
