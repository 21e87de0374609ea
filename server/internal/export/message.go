package export

import (
	"cmp"
	"context"
	"io"
	"slices"

	"github.com/google/uuid"

	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/mimebuild"
)

// loadRawMessage returns the message as it was received or sent. Drafts and the mail of an IMAP account
// are stored only in parts, from which a message is encoded.
func (s *Service) loadRawMessage(ctx context.Context, row mail.Mail) ([]byte, error) {
	if row.RawBlobID != nil {
		return s.Blobs.ReadAll(ctx, *row.RawBlobID)
	}
	detail, err := s.Mails.GetMail(ctx, row.UserID, row.ID)
	if err != nil {
		return nil, err
	}
	raw, err := mimebuild.Encode(buildMessage(detail), func(blobID uuid.UUID) (io.ReadCloser, error) { return s.Blobs.Open(ctx, blobID) })
	headers := detail.Body.Headers
	fields := mimebuild.FormatAddressField("Reply-To", headers.ReplyTo) + mimebuild.FormatAddressField("Bcc", headers.Bcc)
	return append([]byte(fields), raw...), err
}

func buildMessage(detail mail.Detail) mimebuild.Message {
	headers := detail.Body.Headers
	message := mimebuild.Message{
		MessageID:  cmp.Or(headers.MessageID, detail.ID.String()+"@dialpost.invalid"),
		References: headers.References,
		Date:       detail.ReceivedAt,
		From:       detail.From,
		To:         detail.To,
		Cc:         headers.Cc,
		Subject:    detail.Subject,
		HTML:       detail.Body.HTML,
	}
	if !slices.Contains(headers.References, headers.InReplyTo) {
		message.References = append(message.References, headers.InReplyTo)
	}
	for _, attachment := range detail.Attachments {
		file := mimebuild.File{Name: attachment.Name, MIME: attachment.MIME, BlobID: attachment.BlobID}
		if attachment.Inline {
			file.ContentID = attachment.ContentID
		}
		message.Files = append(message.Files, file)
	}
	return message
}
