// Package mailtest gives tests a mail store with one user, and builds messages for it.
package mailtest

import (
	"cmp"
	"encoding/base64"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/blob/blobtest"
	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/testenv"
	"dialpost.example/server/internal/user"
)

// Fixture is a mail store in which User has the home account Home.
type Fixture struct {
	*testenv.Environment
	Mails *mail.Service
	User  user.User
	Home  mail.Account
	t     testing.TB
}

// New returns a Fixture that ends with the test.
func New(t testing.TB) *Fixture {
	t.Helper()
	environment := testenv.New(t)
	fixture := Fixture{Environment: environment, t: t, Mails: &mail.Service{
		DB: environment.DB, Clock: environment.Clock, Events: environment.Events, HomeDomain: "dialpost.example",
		Blobs: blobtest.NewStore(t, environment.DB, environment.Keyring, environment.Clock),
	}}
	return fixture.WithNewUser()
}

// WithNewUser returns a Fixture for another user of the same store.
func (f *Fixture) WithNewUser() *Fixture {
	other := *f
	other.User = f.CreateUser(f.t)
	require.NoError(f.t, f.Mails.CreateHomeAccount(f.DB, other.User))
	accounts, err := f.Mails.ListAccounts(f.t.Context(), other.User.ID)
	require.NoError(f.t, err)
	other.Home = accounts[0].Account
	return &other
}

// CreateIMAPAccount gives the user an account at another provider.
func (f *Fixture) CreateIMAPAccount(address string) mail.Account {
	account := mail.Account{UserID: f.User.ID, Kind: mail.KindIMAP, Address: address}
	require.NoError(f.t, mail.CreateAccount(f.DB, &account))
	return account
}

// GetFolderID returns the ID of account's folder of a role.
func (f *Fixture) GetFolderID(account mail.Account, role mail.Role) uuid.UUID {
	folder, err := f.Mails.GetFolderByRole(f.t.Context(), account.ID, role)
	require.NoError(f.t, err)
	return folder.ID
}

// Deliver stores message in the home Inbox, one second after the previous mail.
func (f *Fixture) Deliver(message Message) uuid.UUID {
	return f.DeliverTo(f.Home, mail.RoleInbox, message)
}

// DeliverTo stores message in account's folder of a role, one second after the previous mail.
func (f *Fixture) DeliverTo(account mail.Account, role mail.Role, message Message) uuid.UUID {
	f.Clock.Advance(time.Second)
	mailID := uuid.New()
	require.NoError(f.t, f.Mails.Deliver(f.t.Context(), account, mailID, message.Encode(), role))
	return mailID
}

// GetMail returns one of the user's mails.
func (f *Fixture) GetMail(mailID uuid.UUID) mail.Detail {
	detail, err := f.Mails.GetMail(f.t.Context(), f.User.ID, mailID)
	require.NoError(f.t, err)
	return detail
}

// ListSubjects returns the subjects in the home folder of a role, newest first.
func (f *Fixture) ListSubjects(role mail.Role) []string {
	page, err := f.Mails.ListFolderMails(f.t.Context(), f.User.ID, f.GetFolderID(f.Home, role), database.PageRequest{Limit: 200})
	require.NoError(f.t, err)
	return GetSubjects(page.Items)
}

// Triage applies an action to the user's mails.
func (f *Fixture) Triage(action mail.Action, mailIDs ...uuid.UUID) {
	require.NoError(f.t, f.Mails.Triage(f.t.Context(), f.User.ID, mail.TriageRequest{MailIDs: mailIDs, Action: action}))
}

// GetSubjects returns the subject of each mail.
func GetSubjects(mails []mail.Mail) []string {
	var subjects []string
	for _, summary := range mails {
		subjects = append(subjects, summary.Subject)
	}
	return subjects
}

// Message describes a mail. Every field is optional.
type Message struct {
	From, To, Subject, HTML string
	// Headers holds further header lines.
	Headers []string
	Files   []File
}

// File is an attachment of a Message, or an inline PNG image if it has a ContentID.
type File struct {
	Name, ContentID, Content string
}

// Encode returns the raw message.
func (m Message) Encode() []byte {
	lines := append([]string{
		"From: " + cmp.Or(m.From, "Lin Wei <lin@studio.example>"),
		"To: " + cmp.Or(m.To, "me@dialpost.example"),
		"Subject: " + m.Subject,
	}, m.Headers...)
	lines = append(lines, "Content-Type: multipart/mixed; boundary=part", "",
		"--part", "Content-Type: text/html; charset=utf-8", "", cmp.Or(m.HTML, "<p>Hello</p>"))
	for _, file := range m.Files {
		partHeader := fmt.Sprintf("Content-Type: application/pdf\r\nContent-Disposition: attachment; filename=%q", file.Name)
		if file.ContentID != "" {
			partHeader = fmt.Sprintf("Content-Type: image/png; name=%q\r\nContent-ID: <%s>", file.Name, file.ContentID)
		}
		lines = append(lines, "--part", partHeader, "Content-Transfer-Encoding: base64", "",
			base64.StdEncoding.EncodeToString([]byte(file.Content)))
	}
	return []byte(strings.Join(append(lines, "--part--", ""), "\r\n"))
}
