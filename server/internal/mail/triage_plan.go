package mail

import (
	"slices"

	"github.com/google/uuid"
)

// planChanges returns what request does to mails of one account. It lists only the mails that really change.
func planChanges(mails []Mail, request TriageRequest, folders map[uuid.UUID]Folder) ([]Change, error) {
	switch request.Action {
	case ActionMarkRead, ActionMarkUnread:
		read := request.Action == ActionMarkRead
		return []Change{{Read: &read, MailIDs: selectIDs(mails, func(mail Mail) bool { return mail.Read != read })}}, nil
	case ActionStar, ActionUnstar:
		starred := request.Action == ActionStar
		return []Change{{Starred: &starred, MailIDs: selectIDs(mails, func(mail Mail) bool { return mail.Starred != starred })}}, nil
	case ActionDeleteForever:
		isDeletable := func(mail Mail) bool {
			return slices.Contains([]Role{RoleTrash, RoleSpam, RoleDrafts}, folders[mail.FolderID].Role)
		}
		return []Change{{Deleted: true, MailIDs: selectIDs(mails, isDeletable)}}, nil
	default:
		return planMoves(mails, request, folders)
	}
}

func selectIDs(mails []Mail, isSelected func(Mail) bool) []uuid.UUID {
	var mailIDs []uuid.UUID
	for _, mail := range mails {
		if isSelected(mail) {
			mailIDs = append(mailIDs, mail.ID)
		}
	}
	return mailIDs
}

func planMoves(mails []Mail, request TriageRequest, folders map[uuid.UUID]Folder) ([]Change, error) {
	mailIDsByTarget := map[uuid.UUID][]uuid.UUID{}
	for _, mail := range mails {
		target, found := findTarget(mail, request, folders)
		if !found {
			return nil, errOtherAccount
		}
		// An unsent draft has no message to file, so it only goes to Trash and back.
		isAllowed := !mail.Draft || target.Role == RoleTrash || target.Role == RoleDrafts
		if isAllowed && target.ID != mail.FolderID {
			mailIDsByTarget[target.ID] = append(mailIDsByTarget[target.ID], mail.ID)
		}
	}
	var changes []Change
	for folderID, mailIDs := range mailIDsByTarget {
		changes = append(changes, Change{FolderID: &folderID, MailIDs: mailIDs})
	}
	return changes, nil
}

// findTarget returns the folder in which request leaves mail, or false if folders lacks it.
func findTarget(mail Mail, request TriageRequest, folders map[uuid.UUID]Folder) (Folder, bool) {
	current := folders[mail.FolderID]
	targetRole := RoleInbox
	switch request.Action {
	case ActionMove:
		target, found := folders[*request.FolderID]
		return target, found
	case ActionArchive, ActionTrash, ActionSpam:
		targetRole = Role(request.Action)
	case ActionNotSpam:
		if current.Role != RoleSpam {
			return current, true
		}
	default:
		if current.Role != RoleTrash {
			return current, true
		}
		if mail.PreviousFolderID != nil && folders[*mail.PreviousFolderID].ID != uuid.Nil {
			return folders[*mail.PreviousFolderID], true
		}
	}
	for _, folder := range folders {
		if folder.Role == targetRole {
			return folder, true
		}
	}
	return Folder{}, false
}
