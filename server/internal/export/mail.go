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

	"dialpost.example/server/internal/mail"
)

// fromLinePattern matches the lines that the mboxrd format quotes with one more ">".
var fromLinePattern = regexp.MustCompile(`(?m)^>*From `)

// addMail adds a directory per account, with one mbox file per folder.
func (s *Service) addMail(ctx context.Context, userID uuid.UUID, archive *zip.Writer) error {
	accounts, err := s.Mails.ListAccounts(ctx, userID)
	if err != nil {
		return err
	}
	directoryNames := nameSet{}
	for _, account := range accounts {
		folders, err := s.Mails.ListFolders(ctx, userID, account.ID)
		if isNotFound(err) {
			continue // The account was removed during the export.
		} else if err != nil {
			return err
		}
		directoryName, fileNames := directoryNames.reserve(account.Address), nameSet{}
		for _, folder := range folders {
			if err := s.addMbox(ctx, archive, folder.ID, directoryName+"/"+fileNames.reserve(folder.Name)+".mbox"); err != nil {
				return err
			}
		}
	}
	return nil
}

func (s *Service) addMbox(ctx context.Context, archive *zip.Writer, folderID uuid.UUID, path string) error {
	mbox, err := createEntry(archive, path, zip.Deflate, s.DB.NowFunc())
	if err != nil {
		return err
	}
	return forEachRow(s.DB.WithContext(ctx).Where("folder_id = ?", folderID), func(row mail.Mail) error {
		raw, err := s.loadRawMessage(ctx, row)
		if err != nil {
			return err
		}
		return appendToMbox(mbox, raw, row.ReceivedAt)
	})
}

func appendToMbox(mbox io.Writer, raw []byte, receivedAt time.Time) error {
	quoted := fromLinePattern.ReplaceAll(bytes.ReplaceAll(raw, []byte("\r\n"), []byte("\n")), []byte(">$0"))
	_, err := fmt.Fprintf(mbox, "From MAILER-DAEMON %s\n%s\n\n", receivedAt.UTC().Format(time.ANSIC), bytes.TrimSuffix(quoted, []byte("\n")))
	return err
}
