package localservice

import (
	"bytes"
	"context"
	"crypto/tls"
	_ "embed"
	"errors"
	"fmt"
	"os"
	"os/user"
	"path/filepath"
	"syscall"
	"text/template"

	"github.com/emersion/go-imap/v2/imapclient"

	"dialpost.example/server/dev/mailbox"
	"dialpost.example/server/dev/standin"
)

// DovecotPassword logs in any user name. A name's mailbox is created on first use.
const DovecotPassword = "secret"

//go:embed dovecot.conf
var dovecotConfig string

// Dovecot is a real IMAP server on Maildir, with implicit TLS and an LMTP listener.
type Dovecot struct {
	*Process
	IMAPAddress string
	LMTPAddress string
	Certificate standin.Certificate
	// CertificatePath is the PEM file of Certificate.
	CertificatePath string

	directory string
	owner     *user.User
}

// StartDovecot runs Dovecot with extraConfig appended to its configuration. Call Close afterwards.
func StartDovecot(ctx context.Context, extraConfig string) (*Dovecot, error) {
	// The directory is Dovecot's own, because its unprivileged processes must be able to enter it.
	directory, err := os.MkdirTemp("", "dovecot-")
	if err != nil {
		return nil, err
	}
	d := &Dovecot{directory: directory, CertificatePath: filepath.Join(directory, "certificate.pem")}
	if err := d.writeFiles(ctx, extraConfig); err != nil {
		return nil, errors.Join(err, os.RemoveAll(directory))
	}
	d.Process = &Process{
		Program:    "/usr/sbin/dovecot",
		Arguments:  []string{"-F", "-c", filepath.Join(directory, "dovecot.conf")},
		LogPath:    filepath.Join(directory, "dovecot.log"),
		CheckReady: NewPortCheck(d.IMAPAddress),
	}
	if err := d.Start(ctx); err != nil {
		return nil, errors.Join(err, os.RemoveAll(directory))
	}
	return d, nil
}

// Close stops Dovecot and deletes its mail.
func (d *Dovecot) Close() error {
	d.Stop(syscall.SIGTERM)
	return os.RemoveAll(d.directory)
}

// LogIn returns an authenticated IMAP client. handler, if not nil, receives unilateral data.
func (d *Dovecot) LogIn(userName string, handler *imapclient.UnilateralDataHandler) (*imapclient.Client, error) {
	options := &imapclient.Options{TLSConfig: &tls.Config{RootCAs: d.Certificate.GetRoots()}, UnilateralDataHandler: handler}
	client, err := imapclient.DialTLS(d.IMAPAddress, options)
	if err != nil {
		return nil, fmt.Errorf("connect to Dovecot: %w", err)
	}
	if err := client.Login(userName, DovecotPassword).Wait(); err != nil {
		return nil, errors.Join(fmt.Errorf("log in to Dovecot as %s: %w", userName, err), client.Close())
	}
	return client, nil
}

// FillInbox writes the first mailCount generated mails to a user's Inbox, before that user's first login.
func (d *Dovecot) FillInbox(userName string, mailCount int) error {
	home := filepath.Join(d.directory, "home", userName)
	if err := mailbox.WriteMaildir(filepath.Join(home, "Maildir"), mailCount); err != nil {
		return err
	}
	return changeOwner(home, d.owner)
}

func (d *Dovecot) writeFiles(ctx context.Context, extraConfig string) (err error) {
	if d.owner, err = findServiceUser(); err != nil {
		return err
	}
	group, groupErr := user.LookupGroupId(d.owner.Gid)
	ports, portsErr := FindFreePorts(ctx, 2)
	d.Certificate, err = standin.NewCertificate()
	if err := errors.Join(err, groupErr, portsErr); err != nil {
		return err
	}
	d.IMAPAddress, d.LMTPAddress = "127.0.0.1:"+ports[0], "127.0.0.1:"+ports[1]

	var config bytes.Buffer
	home := filepath.Join(d.directory, "home")
	return errors.Join(
		template.Must(template.New("dovecot.conf").Parse(dovecotConfig)).Execute(&config, map[string]any{
			"Directory": d.directory, "IsRoot": os.Geteuid() == 0, "Owner": d.owner, "Group": group, "Password": DovecotPassword,
			"IMAPPort": ports[0], "LMTPPort": ports[1], "ExtraConfig": extraConfig,
		}),
		os.WriteFile(filepath.Join(d.directory, "dovecot.conf"), config.Bytes(), 0o600),
		os.WriteFile(d.CertificatePath, d.Certificate.PEM, 0o600),
		os.WriteFile(filepath.Join(d.directory, "key.pem"), d.Certificate.KeyPEM, 0o600),
		os.Chmod(d.directory, 0o711),
		os.Mkdir(home, 0o700),
		changeOwner(home, d.owner),
	)
}
