package mail

import (
	"time"

	"github.com/google/uuid"

	"dialpost.example/server/internal/mimeparse"
	"dialpost.example/server/internal/search"
)

// Address is a mail address with its display name.
type Address = mimeparse.Address

// Mail is what a list row shows.
type Mail struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	AccountID uuid.UUID
	FolderID  uuid.UUID
	// Role is the role of the folder. It is read with summaryColumns and never written.
	Role             Role `gorm:"->"`
	PreviousFolderID *uuid.UUID
	From             Address   `gorm:"column:sender;serializer:encrypted"`
	To               []Address `gorm:"column:recipients;serializer:encrypted"`
	Subject          string    `gorm:"serializer:encrypted"`
	Snippet          string    `gorm:"serializer:encrypted"`
	ReceivedAt       time.Time
	Read             bool
	Starred          bool
	// Draft marks a mail that was written in the composer and is not sent.
	Draft          bool
	HasAttachments bool
	ContentHash    int64
	// RawBlobID and QuotaBytes are set for home mail only.
	RawBlobID  *uuid.UUID
	QuotaBytes int64
}

// TableName implements GORM's Tabler.
func (Mail) TableName() string { return "mails" }

// Headers are the fields that only the reader and a reply need. Message IDs have no angle brackets.
type Headers struct {
	Cc         []Address `json:"cc,omitempty"`
	Bcc        []Address `json:"bcc,omitempty"`
	ReplyTo    []Address `json:"replyTo,omitempty"`
	MessageID  string    `json:"messageId,omitempty"`
	InReplyTo  string    `json:"inReplyTo,omitempty"`
	References []string  `json:"references,omitempty"`
}

// Body is the content of a mail.
type Body struct {
	MailID  uuid.UUID `gorm:"primaryKey"`
	Headers Headers   `gorm:"serializer:encrypted"`
	// HTML is sanitised. Its inline images have cid: sources.
	HTML            string `gorm:"serializer:encrypted"`
	Text            string `gorm:"serializer:encrypted"`
	HasRemoteImages bool
	HasOwnColors    bool
}

// TableName implements GORM's Tabler.
func (Body) TableName() string { return "mail_bodies" }

// Attachment is a file or an inline image of a mail.
type Attachment struct {
	ID        uuid.UUID
	MailID    uuid.UUID
	Position  int
	Name      string `gorm:"serializer:encrypted"`
	MIME      string `gorm:"column:mime"`
	ContentID string `gorm:"serializer:encrypted"`
	// Inline marks an image that the body shows, which the attachment list leaves out.
	Inline    bool
	SizeBytes int64
	BlobID    uuid.UUID
}

// TableName implements GORM's Tabler.
func (Attachment) TableName() string { return "mail_attachments" }

// Detail is a whole mail.
type Detail struct {
	Mail
	Body Body
	// Attachments includes the inline images.
	Attachments []Attachment
}

// ListFiles returns the attachments that the body does not show.
func (d Detail) ListFiles() []Attachment {
	var files []Attachment
	for _, attachment := range d.Attachments {
		if !attachment.Inline {
			files = append(files, attachment)
		}
	}
	return files
}

type tokenRow struct {
	MailID     uuid.UUID `gorm:"primaryKey"`
	ReceivedAt time.Time
	Tokens     search.Tokens
}

func (tokenRow) TableName() string { return "mail_tokens" }
