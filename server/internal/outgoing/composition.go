package outgoing

import (
	"slices"

	"github.com/google/uuid"

	"dialpost.example/server/internal/mail"
)

// Composition is what the sender wrote. Its addresses are as typed until a send validates them.
type Composition struct {
	AccountID   uuid.UUID
	To, Cc, Bcc []mail.Address
	Subject     string
	BodyHTML    string
	Attachments []Attachment
	Original    *Original
}

// Mode is the relation of a mail to its original.
type Mode string

// ModeForward leaves the original unindented. The two reply modes differ only in the client.
const ModeForward Mode = "forward"

// Original refers to the mail that a composition answers or forwards.
type Original struct {
	MailID uuid.UUID
	Mode   Mode
	// QuoteHeader is the plain text above the quote.
	QuoteHeader string
	IsQuoted    bool
}

// Origin is the kind of resource that an attachment's ID names.
type Origin string

// The origins.
const (
	OriginUpload Origin = "upload"
	OriginDrive  Origin = "drive"
	OriginMail   Origin = "mail"
)

// Attachment refers to content that the sender can read. SizeBytes is for display, and is not trusted.
type Attachment struct {
	ID         uuid.UUID
	Origin     Origin
	Name, MIME string
	SizeBytes  int64
	// IsLink sends a link to the file in the drive in place of its content.
	IsLink bool
}

// ListRecipients returns To, Cc and Bcc in that order.
func (c Composition) ListRecipients() []mail.Address {
	return slices.Concat(c.To, c.Cc, c.Bcc)
}
