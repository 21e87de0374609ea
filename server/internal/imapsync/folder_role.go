package imapsync

import (
	"slices"
	"strings"

	"github.com/emersion/go-imap/v2"

	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/provider"
)

const maxFolderCount = 1000

// roleRule recognises the folder of a role: by its SPECIAL-USE attribute, or else by its name. Earlier
// names are preferred, and the first is used to create the folder.
type roleRule struct {
	role      mail.Role
	attribute imap.MailboxAttr
	names     []string
}

var roleRules = []roleRule{
	{mail.RoleSent, imap.MailboxAttrSent, []string{
		"Sent", "Sent Messages", "Sent Items", "Sent Mail", "已发送", "已发送邮件", "已发邮件", "寄件備份", "已傳送郵件",
	}},
	{mail.RoleDrafts, imap.MailboxAttrDrafts, []string{"Drafts", "Draft", "草稿箱", "草稿夹", "草稿", "草稿匣"}},
	{mail.RoleTrash, imap.MailboxAttrTrash, []string{
		"Trash", "Deleted Messages", "Deleted Items", "Deleted", "Bin", "已删除", "已删除邮件", "废纸篓", "垃圾桶",
	}},
	{mail.RoleSpam, imap.MailboxAttrJunk, []string{
		"Junk", "Spam", "Junk E-mail", "Junk Email", "Junk Mail", "Bulk", "Bulk Mail", "垃圾邮件", "垃圾箱", "垃圾郵件",
	}},
	{mail.RoleArchive, imap.MailboxAttrArchive, []string{"Archive", "Archives", "归档", "存档", "封存"}},
	// Gmail has no archive folder: archiving moves a mail to All Mail.
	{mail.RoleArchive, imap.MailboxAttrAll, nil},
}

// viewAttributes mark a folder that only repeats the mail of others.
var viewAttributes = []imap.MailboxAttr{imap.MailboxAttrAll, imap.MailboxAttrFlagged, imap.MailboxAttrImportant}

// remoteFolder is a selectable folder at the provider.
type remoteFolder struct {
	name string
	// displayName has "/" between its levels, and no namespace prefix.
	displayName string
	role        mail.Role
}

// assignRoles returns the folders to sync, the Inbox first, and the prefix of top-level names.
func assignRoles(mailboxes []*imap.ListData) (folders []remoteFolder, namePrefix string) {
	mailboxes = slices.DeleteFunc(slices.Clone(mailboxes), func(mailbox *imap.ListData) bool {
		return strings.EqualFold(mailbox.Mailbox, provider.InboxName) ||
			hasAttribute(mailbox, imap.MailboxAttrNoSelect, imap.MailboxAttrNonExistent)
	})
	slices.SortFunc(mailboxes, func(left, right *imap.ListData) int { return strings.Compare(left.Mailbox, right.Mailbox) })
	mailboxes = slices.CompactFunc(mailboxes, func(left, right *imap.ListData) bool { return left.Mailbox == right.Mailbox })
	namePrefix = findNamePrefix(mailboxes)

	folders = []remoteFolder{{name: provider.InboxName, role: mail.RoleInbox}}
	for _, rule := range roleRules {
		isAssigned := slices.ContainsFunc(folders, func(assigned remoteFolder) bool { return assigned.role == rule.role })
		if index := rule.findMailbox(mailboxes, namePrefix); index >= 0 && !isAssigned {
			folders = append(folders, remoteFolder{name: mailboxes[index].Mailbox, role: rule.role})
			mailboxes = slices.Delete(mailboxes, index, index+1)
		}
	}
	for _, mailbox := range mailboxes {
		if len(folders) < maxFolderCount && !hasAttribute(mailbox, viewAttributes...) {
			folders = append(folders, remoteFolder{mailbox.Mailbox, getDisplayName(mailbox, namePrefix), mail.RoleCustom})
		}
	}
	return folders, namePrefix
}

func (r roleRule) findMailbox(mailboxes []*imap.ListData, namePrefix string) int {
	index := slices.IndexFunc(mailboxes, func(mailbox *imap.ListData) bool { return hasAttribute(mailbox, r.attribute) })
	for _, name := range r.names {
		if index < 0 {
			index = slices.IndexFunc(mailboxes, func(mailbox *imap.ListData) bool {
				return strings.EqualFold(getDisplayName(mailbox, namePrefix), name)
			})
		}
	}
	return index
}

// findNamePrefix returns "INBOX" and the delimiter if every folder is under the Inbox.
func findNamePrefix(mailboxes []*imap.ListData) string {
	prefix := ""
	for _, mailbox := range mailboxes {
		if prefix = provider.InboxName + string(mailbox.Delim); !strings.HasPrefix(mailbox.Mailbox, prefix) {
			return ""
		}
	}
	return prefix
}

func getDisplayName(mailbox *imap.ListData, namePrefix string) string {
	return strings.ReplaceAll(strings.TrimPrefix(mailbox.Mailbox, namePrefix), string(mailbox.Delim), "/")
}

func hasAttribute(mailbox *imap.ListData, attributes ...imap.MailboxAttr) bool {
	return slices.ContainsFunc(mailbox.Attrs, func(actual imap.MailboxAttr) bool {
		return slices.ContainsFunc(attributes, func(candidate imap.MailboxAttr) bool {
			return strings.EqualFold(string(actual), string(candidate))
		})
	})
}

// getDefaultName returns the name under which the folder of role is created, or "" for no such role.
func getDefaultName(role mail.Role) string {
	for _, rule := range roleRules {
		if rule.role == role {
			return rule.names[0]
		}
	}
	return ""
}
