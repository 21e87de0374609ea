package tests

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/internal/httpapi/generated"
)

// trashSharedFolder has the owner delete a member's folder that holds a file of the owner.
func trashSharedFolder(t *testing.T) (owner, member driveUser, folder generated.DriveFile, trashPath string) {
	owner = startDrive(t)
	member = owner.signInOther()
	group := owner.createGroup(member)
	folder = apitest.RequireJSON[generated.DriveFile](t, member.Client, "POST /drive/folders", object{"name": "Trip", "groupId": group.ID})
	owner.upload("Tickets.txt", "tickets", inFolder(folder))
	owner.send("POST /drive/delete", selectFiles(folder))
	return owner, member, folder, "/drive/trash?groupId=" + group.ID.String()
}

func TestMemberCannotPurgeOrRestoreOthersFilesThroughTheirFolder(t *testing.T) {
	_, member, folder, _ := trashSharedFolder(t)

	for _, route := range []string{"POST /drive/purge", "POST /drive/restore"} {
		assert.Equal(t, "403 notFileOwner", member.getRefusal(route, selectFiles(folder)), route)
	}
}

func TestMemberEmptyingTheTrashKeepsOthersFilesInTheirFolder(t *testing.T) {
	owner, member, folder, trashPath := trashSharedFolder(t)

	member.send("DELETE "+trashPath, nil)

	owner.send("POST /drive/restore", selectFiles(folder))
	assert.Equal(t, []string{"Tickets.txt"}, owner.listChildNames(folder))
}

func TestMembersTrashOmitsAFolderWithOthersFiles(t *testing.T) {
	_, member, _, trashPath := trashSharedFolder(t)

	assert.Empty(t, member.listNames(trashPath))
}
