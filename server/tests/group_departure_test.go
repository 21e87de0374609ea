package tests

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/internal/httpapi/generated"
)

// departureFixture is a group whose member has uploaded the 7-byte file a.txt into a folder of the owner.
type departureFixture struct {
	owner, member driveUser
	group         generated.Group
	folder, file  generated.DriveFile
}

func newDepartureFixture(t *testing.T) departureFixture {
	owner := startDrive(t)
	member := owner.signInOther()
	group := owner.createGroup(member)
	folder := apitest.RequireJSON[generated.DriveFile](t, owner.Client, "POST /drive/folders", object{"name": "Trip", "groupId": group.ID})
	return departureFixture{owner: owner, member: member, group: group, folder: folder, file: member.upload("a.txt", "content", inFolder(folder))}
}

func (f departureFixture) leaveGroup() {
	f.member.send(formatMemberRoute(f.group, f.member), nil)
}

func (f departureFixture) getUsedBytes() map[string]int64 {
	return map[string]int64{"owner": f.owner.getUsage().UsedBytes, "member": f.member.getUsage().UsedBytes}
}

func TestRemovedMembersFilesCountAgainstTheOwner(t *testing.T) {
	f := newDepartureFixture(t)

	f.owner.send(formatMemberRoute(f.group, f.member), nil)

	assert.Equal(t, map[string]int64{"owner": 7, "member": 0}, f.getUsedBytes())
}

func TestDepartedMembersTrashedFilesCountAgainstTheOwner(t *testing.T) {
	f := newDepartureFixture(t)
	f.member.send("POST /drive/delete", selectFiles(f.file))

	f.leaveGroup()

	assert.Equal(t, map[string]int64{"owner": 7, "member": 0}, f.getUsedBytes())
}

func TestDepartedMembersUnfinishedUploadCountsAgainstNobody(t *testing.T) {
	f := newDepartureFixture(t)
	f.member.startUpload(describeFile("b.txt", "unfinished", inGroup(f.group)), "unfinished")

	f.leaveGroup()

	assert.Equal(t, map[string]int64{"owner": 7, "member": 0}, f.getUsedBytes())
}

func TestDepartedMembersFilesOutliveTheirAccount(t *testing.T) {
	f := newDepartureFixture(t)
	f.leaveGroup()

	f.member.deleteAccount()

	f.owner.collectBlobs()
	assert.Equal(t, "content", f.owner.download(f.file.ID))
}

func TestFilesThatDoNotFitTheOwnersQuotaLeaveTheGroup(t *testing.T) {
	f := newDepartureFixture(t)
	f.owner.setQuota(6)

	f.leaveGroup()

	assert.Empty(t, f.owner.listChildNames(f.folder))
	assert.Equal(t, map[string]int64{"owner": 0, "member": 7}, f.getUsedBytes())
}

func TestFilesThatDoNotFitTheOwnersQuotaMoveToTheMembersDrive(t *testing.T) {
	f := newDepartureFixture(t)
	f.member.upload("a.txt", "same name", inGroup(f.group))
	f.owner.setQuota(6)

	f.leaveGroup()

	root := f.member.listFiles("/files")
	assert.Equal(t, []string{"Family"}, getFileNames(root))
	assert.ElementsMatch(t, []string{"a.txt", "a (2).txt"}, f.member.listChildNames(root[0]))
}

func TestTrashedFileThatDoesNotFitTheOwnersQuotaMovesToTheMembersTrash(t *testing.T) {
	f := newDepartureFixture(t)
	f.owner.send("POST /drive/delete", selectFiles(f.folder))
	f.owner.setQuota(6)

	f.leaveGroup()

	assert.Equal(t, []string{"a.txt"}, f.member.listNames("/drive/trash"))
}
