package tests

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/internal/httpapi/generated"
)

func TestVaultFileAppearsOnlyInTheVault(t *testing.T) {
	user := startDrive(t)

	file := user.upload("passport.jpg", "ciphertext", inArea(generated.FileAreaVault))

	assert.Equal(t, []string{file.Name}, user.listNames("/files?area=vault"))
	assert.Empty(t, user.listNames("/files"))
	assert.Empty(t, user.listNames("/files?q="+file.Name))
	assert.Empty(t, user.listNames("/drive/timeline?source=upload"))
}

func TestVaultFileKeepsOnlyItsEncryptedMetadata(t *testing.T) {
	user := startDrive(t)

	user.upload("passport.jpg", "ciphertext", inArea(generated.FileAreaVault), func(request *generated.NewUpload) {
		request.Mime, request.EncryptedMetadata = "image/jpeg", new("b3BhcXVl")
	})

	file := user.listFiles("/files?area=vault")[0]
	assert.Equal(t, file.ID.String(), file.Name)
	assert.Equal(t, "application/octet-stream", file.Mime)
	assert.Equal(t, new("b3BhcXVl"), file.EncryptedMetadata)
}

func TestVaultFileHasNoLinkThumbnailOrCopy(t *testing.T) {
	user := startDrive(t)
	file := user.upload("passport.jpg", "ciphertext", inArea(generated.FileAreaVault))

	assert.Equal(t, "404 notFound", user.getRefusal(formatFileRoute("POST", file.ID, "/share"), nil))
	assert.Equal(t, "404 thumbnailUnavailable", user.getRefusal(formatFileRoute("GET", file.ID, "/thumbnail"), nil))
	assert.Equal(t, "404 notFound", user.getRefusal(formatFileRoute("POST", file.ID, "/copy"), object{}))
}

func TestVaultFileCannotBeUploadedToAGroup(t *testing.T) {
	user := startDrive(t)
	request := describeFile("a", "ciphertext", inArea(generated.FileAreaVault), inGroup(user.createGroup()))

	assert.Equal(t, "400 invalidLocation", user.getRefusal("POST /files", request))
}

func TestVaultFileIsDeletedWithoutTheTrash(t *testing.T) {
	user := startDrive(t)

	user.send("POST /drive/delete", selectFiles(user.upload("a", "ciphertext", inArea(generated.FileAreaVault))))

	assert.Equal(t, int64(0), user.getUsage().UsedBytes)
}

func TestTemporaryFileStaysOutOfTheBrowser(t *testing.T) {
	user := startDrive(t)

	user.upload("a.txt", "content", inArea(generated.FileAreaTemporary))

	assert.Empty(t, user.listNames("/files"))
	assert.Empty(t, user.listNames("/files?q=a.txt"))
}

func TestUnusedTemporaryFileExpires(t *testing.T) {
	user := startDrive(t)
	user.upload("a.txt", "content", inArea(generated.FileAreaTemporary))

	user.deleteExpiredAfter(7 * 24 * time.Hour)

	assert.Equal(t, int64(0), user.getUsage().UsedBytes)
}

func TestUsageIsSplitByKind(t *testing.T) {
	user := startDrive(t)
	user.setQuota(100)
	user.upload("a.txt", "1")
	user.upload("b", "22", inArea(generated.FileAreaVault))
	user.upload("c.mp3", "4444", fromSource(generated.FileSourceRecording))

	assert.Equal(t, generated.StorageUsage{QuotaBytes: 100, UsedBytes: 7, DriveBytes: 1, VaultBytes: 2, NotesBytes: 4}, user.getUsage())
}

func TestBackupGoesToOneWellKnownFolder(t *testing.T) {
	user := startDrive(t)

	user.upload("1.jpg", "first", fromSource(generated.FileSourceBackupPhoto))
	user.upload("2.jpg", "second", fromSource(generated.FileSourceBackupPhoto))

	folders := user.listFiles("/drive/folders")
	require.Len(t, folders, 1)
	assert.Equal(t, new(generated.DriveFolderRolePhotos), folders[0].Role)
	assert.Equal(t, []string{"1.jpg", "2.jpg"}, user.listChildNames(folders[0]))
}

func TestWellKnownFolderCannotBeRenamed(t *testing.T) {
	user := startDrive(t)
	photo := user.upload("1.jpg", "content", fromSource(generated.FileSourceBackupPhoto))

	assert.Equal(t, "409 systemFolder", user.getRefusal(formatFileRoute("PATCH", *photo.ParentID, ""), object{"name": "Other"}))
}

func TestRestoredWellKnownFolderYieldsItsRoleToItsSuccessor(t *testing.T) {
	user := startDrive(t)
	user.upload("1.jpg", "first", fromSource(generated.FileSourceBackupPhoto))
	original := user.listFiles("/drive/folders")[0]
	user.send("POST /drive/delete", selectFiles(original))
	user.upload("2.jpg", "second", fromSource(generated.FileSourceBackupPhoto))

	user.send("POST /drive/restore", selectFiles(original))

	assert.Equal(t, []string{"Photos", "Photos (2)"}, user.listNames("/files"))
	assert.Equal(t, []string{"Photos"}, user.listNames("/drive/folders"))
}

func TestTimelineIsOrderedByCaptureDate(t *testing.T) {
	user := startDrive(t)
	for name, year := range map[string]int{"middle.jpg": 2020, "oldest.jpg": 2010, "latest.jpg": 2025} {
		user.upload(name, name, fromSource(generated.FileSourceBackupPhoto), func(request *generated.NewUpload) {
			request.CapturedAt = new(time.Date(year, time.May, 1, 0, 0, 0, 0, time.UTC))
		})
	}

	assert.Equal(t, []string{"latest.jpg", "middle.jpg", "oldest.jpg"}, user.listNames("/drive/timeline?source=backup_photo"))
}

// shareFile returns the route that downloads the file through a new public link.
func (u driveUser) shareFile(file generated.DriveFile) string {
	link := apitest.RequireJSON[generated.ShareLink](u.t, u.Client, formatFileRoute("POST", file.ID, "/share"), nil)
	return "GET " + strings.TrimPrefix(link.URL, u.URL) + "/files/0"
}

func TestFileLinkDownloadsWithoutASession(t *testing.T) {
	user := startDrive(t)

	route := user.shareFile(user.upload("a.txt", "content"))

	assert.Equal(t, "content", string(apitest.RequireSuccess(t, apiclient.New(user.URL), route, nil)))
}

func TestFileLinkEnds(t *testing.T) {
	owner := startDrive(t)
	member := owner.signInOther()
	group := owner.createGroup(member)

	for _, ending := range []struct {
		name  string
		apply func(generated.DriveFile)
	}{
		{"revoked", func(file generated.DriveFile) { member.send(formatFileRoute("DELETE", file.ID, "/share"), nil) }},
		{"file deleted", func(file generated.DriveFile) { member.send("POST /drive/delete", selectFiles(file)) }},
		{"expired", func(generated.DriveFile) { owner.server.StandIns.Clock.Advance(7 * 24 * time.Hour) }},
		{"member removed", func(generated.DriveFile) { owner.send(formatMemberRoute(group, member), nil) }},
	} {
		file := member.upload("a.txt", ending.name, inGroup(group))
		route := member.shareFile(file)

		ending.apply(file)

		assert.Equal(t, http.StatusGone, apitest.RequireProblem(t, apiclient.New(owner.URL), route, nil).Status, ending.name)
	}
}
