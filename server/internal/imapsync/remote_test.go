package imapsync_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/mimeparse"
)

// remoteMailbox is another mail client on the same account.
type remoteMailbox struct {
	t      *testing.T
	client *imapclient.Client
	clock  clockwork.Clock
}

func openRemoteMailbox(t *testing.T, server backend, clock clockwork.Clock) *remoteMailbox {
	t.Helper()
	connection, err := server.dial()
	require.NoError(t, err)
	client := imapclient.New(connection, nil)
	t.Cleanup(func() { _ = client.Close() })
	require.NoError(t, client.Login(accountAddress, server.password).Wait())
	return &remoteMailbox{t: t, client: client, clock: clock}
}

func buildMessage(subject string) []byte {
	return []byte("From: lin@studio.example\r\nTo: " + accountAddress + "\r\nDate: Sun, 10 Jan 2027 09:00:00 +0000\r\n" +
		"Subject: " + subject + "\r\nMessage-ID: <" + subject + "@studio.example>\r\n\r\nHello\r\n")
}

func (r *remoteMailbox) createFolders(names ...string) {
	for _, name := range names {
		require.NoError(r.t, r.client.Create(name, nil).Wait())
	}
}

func (r *remoteMailbox) addMessages(folderName string, subjects ...string) {
	for _, subject := range subjects {
		r.appendRaw(folderName, buildMessage(subject))
	}
}

func (r *remoteMailbox) appendRaw(folderName string, raw []byte, flags ...imap.Flag) {
	command := r.client.Append(folderName, int64(len(raw)), &imap.AppendOptions{Flags: flags, Time: r.clock.Now()})
	_, err := command.Write(raw)
	require.NoError(r.t, err)
	require.NoError(r.t, command.Close())
	_, err = command.Wait()
	require.NoError(r.t, err)
}

// selectMessage opens the folder and returns the UID of the message with subject.
func (r *remoteMailbox) selectMessage(folderName, subject string) imap.UIDSet {
	_, err := r.client.Select(folderName, nil).Wait()
	require.NoError(r.t, err)
	found, err := r.client.UIDSearch(&imap.SearchCriteria{Header: []imap.SearchCriteriaHeaderField{{Key: "Subject", Value: subject}}}, nil).Wait()
	require.NoError(r.t, err)
	return imap.UIDSetNum(found.AllUIDs()...)
}

func (r *remoteMailbox) addFlag(folderName, subject string, flag imap.Flag) {
	change := &imap.StoreFlags{Op: imap.StoreFlagsAdd, Flags: []imap.Flag{flag}}
	require.NoError(r.t, r.client.Store(r.selectMessage(folderName, subject), change, nil).Close())
}

func (r *remoteMailbox) deleteMessage(folderName, subject string) {
	r.addFlag(folderName, subject, imap.FlagDeleted)
	require.NoError(r.t, r.client.Expunge().Close())
}

// describeFolder returns each message as its subject followed by "read", "starred" and "deleted" as
// they apply, in sorted order. A folder that does not exist is empty.
func (r *remoteMailbox) describeFolder(folderName string) []string {
	selected, err := r.client.Select(folderName, nil).Wait()
	if err != nil || selected.NumMessages == 0 {
		return nil
	}
	items := &imap.FetchOptions{UID: true, Flags: true, BodySection: []*imap.FetchItemBodySection{{Peek: true}}}
	messages, _ := r.client.Fetch(imap.UIDSet{{Start: 1}}, items).Collect()
	var descriptions []string
	for _, message := range messages {
		if len(message.BodySection) == 0 {
			continue
		}
		hasFlag := func(flag imap.Flag) bool {
			return slices.ContainsFunc(message.Flags, func(actual imap.Flag) bool { return strings.EqualFold(string(actual), string(flag)) })
		}
		description := describeMail(mimeparse.Parse(message.BodySection[0].Bytes).Subject, hasFlag(imap.FlagSeen), hasFlag(imap.FlagFlagged))
		if hasFlag(imap.FlagDeleted) {
			description += " deleted"
		}
		descriptions = append(descriptions, description)
	}
	slices.Sort(descriptions)
	return descriptions
}

func describeMail(subject string, isRead, isStarred bool) string {
	if isRead {
		subject += " read"
	}
	if isStarred {
		subject += " starred"
	}
	return subject
}
