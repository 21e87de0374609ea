package export

import (
	"archive/zip"
	"bytes"
	"context"
	"fmt"
	"io"
	"regexp"
	"time"

	"github.com/google/uuid"
	gomail "github.com/wneessen/go-mail"

	"dialpost.example/server/internal/mail"
)

// fromLinePattern matches the lines that the mboxrd format quotes with one more ">".
var fromLinePattern = regexp.MustCompile(`(?m)^>*From `)

// addMail adds one mbox file per folder of the home account.
func (s *Service) addMail(ctx context.Context, userID uuid.UUID, archive *zip.Writer) error {
	var folders []mail.Folder
	err := s.DB.WithContext(ctx).Order("role").
		Find(&folders, "account_id = (SELECT id FROM mail_accounts WHERE user_id = ? AND kind = 'home')", userID).Error
	if err != nil {
		return err
	}
	for _, folder := range folders {
		mbox, err := createEntry(archive, string(folder.Role)+".mbox", zip.Deflate, s.DB.NowFunc())
		if err != nil {
			return err
		}
		err = forEachRow(s.DB.WithContext(ctx).Where("folder_id = ?", folder.ID), func(row mail.Mail) error {
			raw, err := s.loadRawMessage(ctx, row)
			if err != nil {
				return err
			}
			return appendToMbox(mbox, raw, row.ReceivedAt)
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// loadRawMessage returns the message as it was received or sent. A draft has none, so its text is encoded.
func (s *Service) loadRawMessage(ctx context.Context, row mail.Mail) ([]byte, error) {
	if row.RawBlobID != nil {
		return s.Blobs.ReadAll(ctx, *row.RawBlobID)
	}
	draft, err := s.Mails.GetMail(ctx, row.UserID, row.ID)
	if err != nil {
		return nil, err
	}
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.SetDateWithValue(draft.ReceivedAt)
	message.Subject(draft.Subject)
	message.SetBodyString(gomail.TypeTextHTML, draft.Body.HTML)
	for _, recipient := range draft.To {
		_ = message.AddTo(recipient.Address) // A draft may hold an unfinished address, which is left out.
	}
	var raw bytes.Buffer
	_, err = message.WriteTo(&raw)
	return raw.Bytes(), err
}

func appendToMbox(mbox io.Writer, raw []byte, receivedAt time.Time) error {
	quoted := fromLinePattern.ReplaceAll(bytes.ReplaceAll(raw, []byte("\r\n"), []byte("\n")), []byte(">$0"))
	_, err := fmt.Fprintf(mbox, "From MAILER-DAEMON %s\n%s\n\n", receivedAt.UTC().Format(time.ANSIC), bytes.TrimSuffix(quoted, []byte("\n")))
	return err
}
