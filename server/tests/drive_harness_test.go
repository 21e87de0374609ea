package tests

import (
	"context"
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/dev/devserver"
	"dialpost.example/server/internal/blob"
	"dialpost.example/server/internal/httpapi/generated"
)

// driveUser is a signed-in user with shorthands for the drive's calls, which must succeed.
type driveUser struct {
	*apiclient.Client
	t      *testing.T
	server *devserver.Server
}

// startDrive signs a user in to a new server, whose storage must be consistent when the test ends.
func startDrive(t *testing.T) driveUser {
	server := startServer(t)
	t.Cleanup(func() { assert.NoError(t, server.App.CheckStorageConsistency(context.WithoutCancel(t.Context()))) })
	return driveUser{Client: signInNewUser(t, server), t: t, server: server}
}

func (u driveUser) signInOther() driveUser {
	return driveUser{Client: signInNewUser(u.t, u.server), t: u.t, server: u.server}
}

type uploadOption func(*generated.NewUpload)

func inFolder(folder generated.DriveFile) uploadOption {
	return func(request *generated.NewUpload) { request.ParentID = &folder.ID }
}

func inGroup(group generated.Group) uploadOption {
	return func(request *generated.NewUpload) { request.GroupID = &group.ID }
}

func inArea(area generated.FileArea) uploadOption {
	return func(request *generated.NewUpload) { request.Area = &area }
}

func fromSource(source generated.FileSource) uploadOption {
	return func(request *generated.NewUpload) { request.Source = &source }
}

func describeFile(name, content string, options ...uploadOption) generated.NewUpload {
	request := apiclient.DescribeUpload(name, []byte(content))
	for _, option := range options {
		option(&request)
	}
	return request
}

func (u driveUser) upload(name, content string, options ...uploadOption) generated.DriveFile {
	u.t.Helper()
	file, err := u.UploadFile(u.t.Context(), describeFile(name, content, options...), []byte(content))
	require.NoError(u.t, err)
	return file
}

// startUpload sends the request and the only part, and leaves the upload unfinished.
func (u driveUser) startUpload(request generated.NewUpload, part string) uuid.UUID {
	u.t.Helper()
	upload := apitest.RequireJSON[generated.Upload](u.t, u.Client, "POST /files", request)
	u.send(formatFileRoute("PUT", upload.ID, "/parts/1"), []byte(part))
	return upload.ID
}

func (u driveUser) createFolder(name string, parent ...generated.DriveFile) generated.DriveFile {
	u.t.Helper()
	request := generated.NewDriveFolder{Name: name}
	if len(parent) > 0 {
		request.ParentID = &parent[0].ID
	}
	return apitest.RequireJSON[generated.DriveFile](u.t, u.Client, "POST /drive/folders", request)
}

func (u driveUser) send(route string, body any) string {
	u.t.Helper()
	return string(apitest.RequireSuccess(u.t, u.Client, route, body))
}

// getRefusal returns the status and code of a refused request, such as "404 notFound".
func (u driveUser) getRefusal(route string, body any) string {
	u.t.Helper()
	problem := apitest.RequireProblem(u.t, u.Client, route, body)
	return fmt.Sprintf("%d %s", problem.Status, problem.Code)
}

func (u driveUser) download(fileID uuid.UUID) string {
	u.t.Helper()
	return u.send(formatFileRoute("GET", fileID, ""), nil)
}

func (u driveUser) listFiles(path string) []generated.DriveFile {
	u.t.Helper()
	return apitest.RequireJSON[generated.DriveFilePage](u.t, u.Client, "GET "+path, nil).Items
}

func (u driveUser) listNames(path string) []string {
	u.t.Helper()
	return getFileNames(u.listFiles(path))
}

func (u driveUser) listChildNames(folder generated.DriveFile) []string {
	u.t.Helper()
	return u.listNames("/files?parentId=" + folder.ID.String())
}

func (u driveUser) getUsage() generated.StorageUsage {
	u.t.Helper()
	return apitest.RequireJSON[generated.StorageUsage](u.t, u.Client, "GET /drive/usage", nil)
}

func (u driveUser) setQuota(quotaBytes int64) {
	require.NoError(u.t, u.server.App.DB.Exec("UPDATE users SET storage_quota_bytes = ? WHERE id = ?", quotaBytes, u.User.ID).Error)
}

func (u driveUser) countObjects() int {
	objectCount, err := u.server.App.Blobs.CountObjects(u.t.Context())
	require.NoError(u.t, err)
	return objectCount
}

func (u driveUser) deleteExpiredAfter(duration time.Duration) {
	u.server.StandIns.Clock.Advance(duration)
	require.NoError(u.t, u.server.App.Drive.DeleteExpired(u.t.Context()))
}

// collectBlobs lets both of the collector's grace periods pass.
func (u driveUser) collectBlobs() {
	for range 2 {
		u.server.StandIns.Clock.Advance(blob.GracePeriod)
		require.NoError(u.t, u.server.App.Blobs.Collect(u.t.Context()))
	}
}

func (u driveUser) createGroup(members ...driveUser) generated.Group {
	u.t.Helper()
	group := apitest.RequireJSON[generated.Group](u.t, u.Client, "POST /groups", object{"name": "Family"})
	for _, member := range members {
		member.send("POST /group-links/"+*group.InviteCode+"/join", nil)
	}
	return group
}

func formatFileRoute(method string, fileID uuid.UUID, suffix string) string {
	return method + " /files/" + fileID.String() + suffix
}

func formatMemberRoute(group generated.Group, member driveUser) string {
	return fmt.Sprintf("DELETE /groups/%s/members/%s", group.ID, member.User.ID)
}

func selectFiles(files ...generated.DriveFile) object {
	ids := make([]uuid.UUID, len(files))
	for index, file := range files {
		ids[index] = file.ID
	}
	return object{"ids": ids}
}

func getFileNames(files []generated.DriveFile) []string {
	names := make([]string, len(files))
	for index, file := range files {
		names[index] = file.Name
	}
	return names
}
