package imapsync

import (
	"cmp"
	"strings"
	"testing"

	"github.com/emersion/go-imap/v2"
	"github.com/stretchr/testify/assert"
)

func TestAssignRoles(t *testing.T) {
	for name, testCase := range map[string]struct {
		delimiter rune
		// mailboxes holds names, each with an optional "|" and attribute.
		mailboxes, expected []string
	}{
		"attribute before name": {'/', []string{"Sent", `Gesendet|\Sent`}, []string{"sent Gesendet", "custom Sent"}},
		"NetEase":               {'/', []string{"已发送", "已删除", "草稿箱"}, []string{"sent 已发送", "drafts 草稿箱", "trash 已删除"}},
		"QQ":                    {'/', []string{"Sent Messages", "Deleted Messages"}, []string{"sent Sent Messages", "trash Deleted Messages"}},
		"Gmail": {
			'/', []string{`[Gmail]|\Noselect`, `[Gmail]/All Mail|\All`, `[Gmail]/Starred|\Flagged`, "Trips"},
			[]string{"archive [Gmail]/All Mail", "custom Trips"},
		},
		"All beside Archive": {'/', []string{`All|\All`, "Archive"}, []string{"archive Archive"}},
		"under the Inbox":    {'.', []string{"INBOX.Sent", "INBOX.Work.2026"}, []string{"sent INBOX.Sent", "custom Work/2026"}},
		"nested known name":  {'/', []string{"Old/Trash"}, []string{"custom Old/Trash"}},
	} {
		t.Run(name, func(t *testing.T) {
			mailboxes := []*imap.ListData{{Mailbox: "Inbox", Delim: testCase.delimiter}}
			for _, mailbox := range testCase.mailboxes {
				mailboxName, attribute, _ := strings.Cut(mailbox, "|")
				mailboxes = append(mailboxes, &imap.ListData{Mailbox: mailboxName, Delim: testCase.delimiter, Attrs: []imap.MailboxAttr{imap.MailboxAttr(attribute)}})
			}

			folders, _ := assignRoles(mailboxes)

			var actual []string
			for _, remote := range folders[1:] {
				actual = append(actual, string(remote.role)+" "+cmp.Or(remote.displayName, remote.name))
			}
			assert.Equal(t, testCase.expected, actual)
		})
	}
}
