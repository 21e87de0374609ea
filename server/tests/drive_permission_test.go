package tests

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/internal/httpapi/generated"
)

// getStatus returns the status of any response.
func (u driveUser) getStatus(route string, body any) int {
	response, err := u.Send(u.t.Context(), route, body)
	if problem, ok := errors.AsType[*apiclient.Problem](err); ok {
		return problem.Status
	}
	require.NoError(u.t, err)
	require.NoError(u.t, response.Body.Close())
	return response.StatusCode
}

// permissionCase is one operation on a new file of the group.
type permissionCase struct {
	operation string
	// isTrashed puts the file in the trash first.
	isTrashed bool
	getCall   func(file generated.DriveFile) (route string, body any)
	// expected holds the statuses for the group's owner, the member who uploaded the file, another
	// member, a removed member and an outsider.
	expected [5]int
}

func callFile(method, suffix string, body any) func(generated.DriveFile) (string, any) {
	return func(file generated.DriveFile) (string, any) { return formatFileRoute(method, file.ID, suffix), body }
}

func callWithSelection(route string) func(generated.DriveFile) (string, any) {
	return func(file generated.DriveFile) (string, any) { return route, selectFiles(file) }
}

func callGroup(route string) func(generated.DriveFile) (string, any) {
	return func(file generated.DriveFile) (string, any) { return route + "groupId=" + file.GroupID.String(), nil }
}

var permissionCases = []permissionCase{
	{"list the root", false, callGroup("GET /files?"), [5]int{200, 200, 200, 404, 404}},
	{"list a folder", false, func(file generated.DriveFile) (string, any) {
		return "GET /files?parentId=" + file.ParentID.String(), nil
	}, [5]int{200, 200, 200, 404, 404}},
	{"search", false, callGroup("GET /files?q=a&"), [5]int{200, 200, 200, 404, 404}},
	{"get details", false, callFile("GET", "/details", nil), [5]int{200, 200, 200, 404, 404}},
	{"download", false, callFile("GET", "", nil), [5]int{200, 200, 200, 404, 404}},
	{"copy out", false, callFile("POST", "/copy", object{}), [5]int{201, 201, 201, 404, 404}},
	{"upload to the root", false, func(file generated.DriveFile) (string, any) {
		return "POST /files", describeFile("b.txt", "new", inGroup(generated.Group{ID: *file.GroupID}))
	}, [5]int{201, 201, 201, 404, 404}},
	{"upload to a folder", false, func(file generated.DriveFile) (string, any) {
		return "POST /files", describeFile("b.txt", "new", inFolder(generated.DriveFile{ID: *file.ParentID}))
	}, [5]int{201, 201, 201, 404, 404}},
	{"create a folder", false, func(file generated.DriveFile) (string, any) {
		return "POST /drive/folders", object{"name": "New", "parentId": file.ParentID}
	}, [5]int{201, 201, 201, 404, 404}},
	{"repeat a part", false, callFile("PUT", "/parts/1", []byte(uuid.NewString())), [5]int{404, 204, 404, 404, 404}},
	{"repeat the completion", false, callFile("POST", "/complete", nil), [5]int{404, 200, 404, 404, 404}},
	{"cancel the upload", false, callFile("DELETE", "/upload", nil), [5]int{404, 204, 404, 404, 404}},
	{"rename", false, callFile("PATCH", "", object{"name": "b.txt"}), [5]int{200, 200, 403, 404, 404}},
	{"move", false, callWithSelection("POST /drive/move"), [5]int{204, 204, 403, 404, 404}},
	{"share", false, callFile("POST", "/share", nil), [5]int{200, 200, 403, 404, 404}},
	{"revoke an own link", false, callFile("DELETE", "/share", nil), [5]int{204, 204, 204, 404, 404}},
	{"delete", false, callFile("DELETE", "", nil), [5]int{204, 204, 403, 404, 404}},
	{"delete a selection", false, callWithSelection("POST /drive/delete"), [5]int{204, 204, 403, 404, 404}},
	{"list the trash", true, callGroup("GET /drive/trash?"), [5]int{200, 200, 200, 404, 404}},
	{"restore", true, callWithSelection("POST /drive/restore"), [5]int{204, 204, 403, 404, 404}},
	{"purge", true, callWithSelection("POST /drive/purge"), [5]int{204, 204, 403, 404, 404}},
	{"empty the trash", true, callGroup("DELETE /drive/trash?"), [5]int{204, 204, 204, 404, 404}},
}

func TestFilePermissionsByGroupRole(t *testing.T) {
	owner := startDrive(t)
	uploader, member, removed, outsider := owner.signInOther(), owner.signInOther(), owner.signInOther(), owner.signInOther()
	group := owner.createGroup(uploader, member, removed)
	folder := apitest.RequireJSON[generated.DriveFile](t, owner.Client, "POST /drive/folders", object{"name": "Shared", "groupId": group.ID})
	owner.send(formatMemberRoute(group, removed), nil)

	for _, test := range permissionCases {
		var actual [5]int
		for index, caller := range []driveUser{owner, uploader, member, removed, outsider} {
			file := uploader.upload("a.txt", uuid.NewString(), inFolder(folder))
			if test.isTrashed {
				uploader.send("POST /drive/delete", selectFiles(file))
			}
			actual[index] = caller.getStatus(test.getCall(file))
		}
		assert.Equal(t, test.expected, actual, test.operation)
	}
}

func TestThumbnailIsHiddenFromAnOutsider(t *testing.T) {
	user := startDrive(t)
	photo := user.upload("photo.jpg", "content")

	assert.Equal(t, "404 notFound", user.signInOther().getRefusal(formatFileRoute("GET", photo.ID, "/thumbnail"), nil))
}

func TestRemovedMemberCannotReachTheirOwnFile(t *testing.T) {
	owner := startDrive(t)
	member := owner.signInOther()
	group := owner.createGroup(member)
	file := member.upload("a.txt", "content", inGroup(group))

	owner.send(formatMemberRoute(group, member), nil)

	assert.Equal(t, "404 notFound", member.getRefusal(formatFileRoute("GET", file.ID, ""), nil))
	assert.Equal(t, "content", owner.download(file.ID))
}

func TestRemovalEndsAnUploadInProgress(t *testing.T) {
	owner := startDrive(t)
	member := owner.signInOther()
	group := owner.createGroup(member)
	id := member.startUpload(describeFile("a.txt", "content", inGroup(group)), "content")

	owner.send(formatMemberRoute(group, member), nil)

	assert.Equal(t, "404 notFound", member.getRefusal(formatFileRoute("POST", id, "/complete"), nil))
	assert.Equal(t, int64(0), member.getUsage().UsedBytes)
}

func TestMemberCannotDeleteOthersFilesThroughTheirFolder(t *testing.T) {
	owner := startDrive(t)
	member := owner.signInOther()
	folder := apitest.RequireJSON[generated.DriveFile](t, member.Client, "POST /drive/folders", object{"name": "Mine", "groupId": owner.createGroup(member).ID})
	owner.upload("a.txt", "content", inFolder(folder))

	assert.Equal(t, "403 notFileOwner", member.getRefusal("POST /drive/delete", selectFiles(folder)))
}

func TestMemberEmptiesOnlyTheirOwnTrash(t *testing.T) {
	owner := startDrive(t)
	member := owner.signInOther()
	group := owner.createGroup(member)
	owner.send("POST /drive/delete", selectFiles(owner.upload("owner.txt", "1", inGroup(group)), member.upload("member.txt", "2", inGroup(group))))

	member.send("DELETE /drive/trash?groupId="+group.ID.String(), nil)

	assert.Equal(t, []string{"owner.txt"}, owner.listNames("/drive/trash?groupId="+group.ID.String()))
}

func TestSelectionWithAnotherUsersFileChangesNothing(t *testing.T) {
	user := startDrive(t)
	selection := selectFiles(user.upload("own.txt", "own"), user.signInOther().upload("other.txt", "other"))

	assert.Equal(t, "404 notFound", user.getRefusal("POST /drive/delete", selection))
	assert.Equal(t, []string{"own.txt"}, user.listNames("/files"))
}
