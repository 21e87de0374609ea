// Package mimebuild encodes a mail as an RFC 5322 message. It is the reverse of package mimeparse.
package mimebuild

import (
	"bytes"
	"encoding/base64"
	"fmt"
	"io"
	"mime"
	netmail "net/mail"
	"net/textproto"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	gomail "github.com/wneessen/go-mail"

	"dialpost.example/server/internal/mailhtml"
	"dialpost.example/server/internal/mimeparse"
	"dialpost.example/server/internal/textformat"
)

const (
	// maxReferenceCount bounds the References header, which grows with every reply.
	maxReferenceCount = 20
	// maxHeaderWordLength keeps an unfoldable word under the 998-byte line limit of RFC 5322, section 2.1.1.
	maxHeaderWordLength  = 900
	maxFileNameRuneCount = 255
	defaultMIMEType      = "application/octet-stream"
)

// Message is the content of one mail. It has no Bcc field, so a Bcc address cannot reach the wire.
type Message struct {
	// MessageID and the elements of References have no angle brackets.
	MessageID string
	// References lists the ancestors, oldest first. The last one is the parent.
	References []string
	Date       time.Time
	From       mimeparse.Address
	To, Cc     []mimeparse.Address
	Subject    string
	HTML       string
	Files      []File
}

// File is an attachment, or an inline image when ContentID is set.
type File struct {
	Name, MIME string
	ContentID  string
	BlobID     uuid.UUID
}

// BlobOpener returns the content of a File.
type BlobOpener func(blobID uuid.UUID) (io.ReadCloser, error)

// Encode returns the RFC 5322 form of content, with a plain-text alternative.
func Encode(content Message, openBlob BlobOpener) ([]byte, error) {
	encoder := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	encoder.SetMessageIDWithValue(content.MessageID)
	encoder.SetDateWithValue(content.Date)
	encoder.Subject(formatSubject(content.Subject))
	encoder.FromMailAddress(toMailAddress(content.From))
	encoder.ToMailAddress(toMailAddresses(content.To)...)
	encoder.CcMailAddress(toMailAddresses(content.Cc)...)
	if len(content.To)+len(content.Cc) == 0 {
		encoder.SetGenHeaderPreformatted("To", "undisclosed-recipients:;")
	}
	if references := formatReferences(content.References); len(references) > 0 {
		encoder.SetGenHeader(gomail.HeaderInReplyTo, references[len(references)-1])
		encoder.SetGenHeader(gomail.HeaderReferences, strings.Join(references, " "))
	}
	encoder.SetBodyString(gomail.TypeTextPlain, mailhtml.ToText(content.HTML))
	encoder.AddAlternativeString(gomail.TypeTextHTML, content.HTML)

	// go-mail's writer can overwrite a part's error with the next part's result, which would send a truncated file.
	var fileErr error
	for _, file := range content.Files {
		part := &gomail.File{Header: buildFileHeader(file), Writer: func(writer io.Writer) (int64, error) {
			if fileErr == nil {
				fileErr = copyBlob(writer, file.BlobID, openBlob)
			}
			return 0, fileErr
		}}
		if file.ContentID == "" {
			encoder.SetAttachments(append(encoder.GetAttachments(), part))
		} else {
			encoder.SetEmbeds(append(encoder.GetEmbeds(), part))
		}
	}

	var raw bytes.Buffer
	_, err := encoder.WriteTo(&raw)
	if fileErr != nil {
		return nil, fmt.Errorf("read attachment: %w", fileErr)
	}
	if err != nil {
		return nil, fmt.Errorf("encode message: %w", err)
	}
	return raw.Bytes(), nil
}

// formatSubject encodes a subject that go-mail would leave as it is although it cannot be folded,
// or although a reader would take it for an encoded word (RFC 2047).
func formatSubject(subject string) string {
	const wordRuneCount = 11
	subject = textformat.ToSingleLine(subject)
	if len(subject) <= maxHeaderWordLength && !strings.Contains(subject, "=?") {
		return subject
	}
	var words []string
	for runes := range slices.Chunk([]rune(subject), wordRuneCount) {
		words = append(words, "=?UTF-8?b?"+base64.StdEncoding.EncodeToString([]byte(string(runes)))+"?=")
	}
	return strings.Join(words, " ")
}

func copyBlob(writer io.Writer, blobID uuid.UUID, openBlob BlobOpener) error {
	reader, err := openBlob(blobID)
	if err != nil {
		return err
	}
	defer reader.Close()
	_, err = io.Copy(writer, reader)
	return err
}

// buildFileHeader names the file twice: by RFC 2231, and by the RFC 2047 name parameter that QQ Mail requires.
func buildFileHeader(file File) textproto.MIMEHeader {
	name := textformat.Truncate(textformat.ToSingleLine(file.Name), maxFileNameRuneCount)
	mediaType, _, err := mime.ParseMediaType(file.MIME)
	// RFC 2045, section 6.4, forbids base64 for composite types.
	if err != nil || !strings.Contains(mediaType, "/") ||
		strings.HasPrefix(mediaType, "multipart/") || strings.HasPrefix(mediaType, "message/") {
		mediaType = defaultMIMEType
	}
	header := textproto.MIMEHeader{}
	disposition := "attachment"
	if file.ContentID != "" {
		disposition = "inline"
		header.Set("Content-ID", "<"+textformat.ToSingleLine(file.ContentID)+">")
	}
	contentType := mime.FormatMediaType(mediaType, map[string]string{"name": mime.BEncoding.Encode("UTF-8", name)})
	header.Set("Content-Type", strings.ReplaceAll(contentType, "?= =?", "?=\r\n =?"))
	header.Set("Content-Disposition", disposition+formatFileNameParameter(name))
	return header
}

// formatFileNameParameter returns the filename parameter, split into RFC 2231 continuations when it is not ASCII.
func formatFileNameParameter(name string) string {
	const segmentRuneCount = 16
	runes := []rune(name)
	if len(runes) == len(name) {
		return strings.TrimPrefix(mime.FormatMediaType("x", map[string]string{"filename": name}), "x")
	}
	var parameter strings.Builder
	charset := "UTF-8''"
	for start := 0; start < len(runes); start += segmentRuneCount {
		fmt.Fprintf(&parameter, ";\r\n filename*%d*=%s", start/segmentRuneCount, charset)
		for _, value := range []byte(string(runes[start:min(start+segmentRuneCount, len(runes))])) {
			fmt.Fprintf(&parameter, "%%%02X", value)
		}
		charset = ""
	}
	return parameter.String()
}

// formatReferences brackets the well-formed IDs, and keeps the thread's root and the newest ancestors.
func formatReferences(messageIDs []string) []string {
	var references []string
	for _, messageID := range messageIDs {
		isMalformed := strings.ContainsFunc(messageID, func(character rune) bool {
			return character <= ' ' || character > '~' || character == '<' || character == '>'
		})
		if messageID != "" && len(messageID) <= maxHeaderWordLength && !isMalformed {
			references = append(references, "<"+messageID+">")
		}
	}
	if len(references) > maxReferenceCount {
		references = append(references[:1], references[len(references)-maxReferenceCount+1:]...)
	}
	return references
}

// FormatAddressField returns a header field that Message lacks, with its line ending, or "" without addresses.
func FormatAddressField(name string, addresses []mimeparse.Address) string {
	if len(addresses) == 0 {
		return ""
	}
	texts := make([]string, len(addresses))
	for index, address := range toMailAddresses(addresses) {
		texts[index] = address.String()
	}
	return name + ": " + strings.Join(texts, ",\r\n ") + "\r\n"
}

func toMailAddress(recipient mimeparse.Address) *netmail.Address {
	return &netmail.Address{Name: textformat.ToSingleLine(recipient.Name), Address: textformat.ToSingleLine(recipient.Address)}
}

func toMailAddresses(recipients []mimeparse.Address) []*netmail.Address {
	addresses := make([]*netmail.Address, len(recipients))
	for index, recipient := range recipients {
		addresses[index] = toMailAddress(recipient)
	}
	return addresses
}
