package outgoing

import (
	"context"
	"fmt"
	"html"
	"io"
	"slices"
	"strings"

	"github.com/google/uuid"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/mailhtml"
	"dialpost.example/server/internal/mimebuild"
)

// maxMailBytes limits the body, inline images and attachments together, before transfer encoding.
const maxMailBytes = 50 << 20

const (
	replyQuoteFormat   = `<br><div>%s</div><blockquote type="cite" style="margin:0;padding-left:12px;border-left:2px solid #ccc">%s</blockquote>`
	forwardQuoteFormat = `<br><div>%s</div><br><div>%s</div>`
)

var errOriginalMissing = apperror.New(apperror.Unprocessable, "originalMissing", "the mail that original.mailId names no longer exists")

// assembly is a composition whose references are resolved and whose size is within the limit.
type assembly struct {
	message   mimebuild.Message
	contents  []retainedAttachment
	sizeBytes int64
}

// assembleMessage resolves the attachments, links and quote of composition.
// It returns attachmentMissing, originalMissing or mailTooLarge.
func (s *Service) assembleMessage(ctx context.Context, account mail.Account, composition Composition) (*assembly, error) {
	_, senderDomain, _ := strings.Cut(account.Address, "@")
	result := &assembly{message: mimebuild.Message{
		MessageID: uuid.NewString() + "@" + senderDomain,
		Date:      s.Clock.Now(),
		From:      mail.Address{Name: account.DisplayName, Address: account.Address},
		To:        composition.To,
		Cc:        composition.Cc,
		Subject:   composition.Subject,
	}}
	var linked []Attachment
	for _, attachment := range composition.Attachments {
		if attachment.IsLink {
			linked = append(linked, attachment)
			continue
		}
		content, err := s.findContent(ctx, account.UserID, attachment)
		if err != nil {
			return nil, err
		}
		result.contents = append(result.contents, content)
		result.addFile(mimebuild.File{Name: attachment.Name, MIME: attachment.MIME, BlobID: content.BlobID}, content.SizeBytes)
	}
	quoteHTML, err := s.addOriginal(ctx, result, account.UserID, composition.Original)
	if err != nil {
		return nil, err
	}
	result.sizeBytes += int64(len(composition.BodyHTML) + len(quoteHTML))
	if result.sizeBytes > maxMailBytes {
		detail := fmt.Sprintf("the mail has %d bytes; the limit is %d", result.sizeBytes, maxMailBytes)
		return nil, apperror.New(apperror.TooLarge, "mailTooLarge", detail)
	}
	linksHTML, err := s.shareLinkedFiles(ctx, account.UserID, linked)
	result.message.HTML = mailhtml.Sanitize(composition.BodyHTML).HTML + linksHTML + quoteHTML
	return result, err
}

func (a *assembly) addFile(file mimebuild.File, sizeBytes int64) {
	a.message.Files = append(a.message.Files, file)
	a.sizeBytes += sizeBytes
}

// addOriginal adds the thread headers and inline images of original to result, and returns its quote.
func (s *Service) addOriginal(ctx context.Context, result *assembly, userID uuid.UUID, original *Original) (string, error) {
	if original == nil {
		return "", nil
	}
	parent, err := s.Mails.GetMail(ctx, userID, original.MailID)
	if apperror.HasKind(err, apperror.NotFound) {
		if original.IsQuoted {
			return "", errOriginalMissing
		}
		return "", nil
	}
	if err != nil {
		return "", err
	}
	result.message.References = listReferences(parent.Body.Headers)
	if !original.IsQuoted {
		return "", nil
	}
	for _, image := range parent.Attachments {
		if image.Inline {
			result.addFile(mimebuild.File{Name: image.Name, MIME: image.MIME, ContentID: image.ContentID, BlobID: image.BlobID}, image.SizeBytes)
		}
	}
	format := replyQuoteFormat
	if original.Mode == ModeForward {
		format = forwardQuoteFormat
	}
	return fmt.Sprintf(format, strings.ReplaceAll(html.EscapeString(original.QuoteHeader), "\n", "<br>"), parent.Body.HTML), nil
}

// listReferences returns the References of a reply to parent (RFC 5322, section 3.6.4).
func listReferences(parent mail.Headers) []string {
	ancestors := parent.References
	if len(ancestors) == 0 {
		ancestors = []string{parent.InReplyTo}
	}
	return append(slices.Clone(ancestors), parent.MessageID)
}

// encodeAssembly passes the encoded message to store, within the memory budget.
func (s *Service) encodeAssembly(ctx context.Context, assembled *assembly, store func(raw []byte) error) error {
	release, err := s.acquireMemory(ctx, assembled.sizeBytes)
	if err != nil {
		return err
	}
	defer release()
	raw, err := mimebuild.Encode(assembled.message, func(blobID uuid.UUID) (io.ReadCloser, error) {
		return s.Blobs.Open(ctx, blobID)
	})
	if err != nil {
		return err
	}
	return store(raw)
}
