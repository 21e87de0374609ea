package seed

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/user"
)

func (s *seeder) addMail(ctx context.Context) error {
	if err := s.fillHomeAccount(ctx, s.friend, "Lin Wei", friendMails); err != nil {
		return err
	}
	return s.fillHomeAccount(ctx, s.owner, "Yu Lan", ownerMails)
}

func (s *seeder) fillHomeAccount(ctx context.Context, owner user.User, name string, samples []sampleMail) error {
	account, err := s.nameHomeAccount(ctx, owner, name)
	if err != nil {
		return err
	}
	var batch []mail.Incoming
	for _, sample := range samples {
		folder, err := s.app.Mails.GetFolderByRole(ctx, account.ID, cmp.Or(sample.role, mail.RoleInbox))
		if err != nil {
			return err
		}
		receivedAt := s.app.Clock.Now().Add(-sample.age)
		raw, err := sample.encode(account.DisplayName+" <"+account.Address+">", receivedAt)
		if err != nil {
			return fmt.Errorf("encode sample mail %q: %w", sample.subject, err)
		}
		batch = append(batch, mail.Incoming{Raw: raw, FolderID: folder.ID, ReceivedAt: receivedAt, Read: !sample.isUnread, Starred: sample.isStarred})
	}
	_, err = s.app.Mails.Ingest(ctx, account.ID, batch, nil)
	return err
}

func (s *seeder) nameHomeAccount(ctx context.Context, owner user.User, name string) (mail.AccountSummary, error) {
	accounts, err := s.app.Mails.ListAccounts(ctx, owner.ID)
	if err != nil {
		return mail.AccountSummary{}, err
	}
	return s.app.Mails.UpdateIdentity(ctx, owner.ID, accounts[0].ID, name, name)
}

func (m sampleMail) encode(owner string, date time.Time) ([]byte, error) {
	from, to := m.contact, owner
	if m.role == mail.RoleSent {
		from, to = owner, m.contact
	}
	message := gomail.NewMsg()
	errs := []error{message.From(from), message.To(to), message.CcFromString(m.cc)}
	message.Subject(m.subject)
	message.SetDateWithValue(date)
	if m.messageID != "" {
		message.SetMessageIDWithValue(m.messageID + "@northlight.example")
	}
	if m.parentID != "" {
		message.SetGenHeader(gomail.HeaderInReplyTo, "<"+m.parentID+"@northlight.example>")
	}
	message.SetBodyString(gomail.TypeTextPlain, m.text)
	if m.html != "" {
		message.SetBodyString(gomail.TypeTextHTML, m.html)
	}
	for _, name := range m.files {
		content, err := generateMailFile(name)
		errs = append(errs, err, message.AttachReader(name, bytes.NewReader(content)))
	}
	for _, name := range m.inlineImages {
		content, err := generateMailFile(name)
		errs = append(errs, err, message.EmbedReader(name, bytes.NewReader(content)))
	}
	var raw bytes.Buffer
	_, err := message.WriteTo(&raw)
	return raw.Bytes(), errors.Join(append(errs, err)...)
}
