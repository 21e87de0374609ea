package tests

import (
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/internal/blob"
	"dialpost.example/server/internal/httpapi/generated"
)

var twoPartContent = strings.Repeat("a", blob.PartSizeBytes) + "second part"

func TestUploadedFileDownloadsUnchanged(t *testing.T) {
	user := startDrive(t)

	file := user.upload("video.bin", twoPartContent)

	assert.True(t, twoPartContent == user.download(file.ID), "content differs")
}

func TestEmptyFilesWithDifferentNamesAreBothKept(t *testing.T) {
	user := startDrive(t)

	user.upload("a.txt", "")
	second := user.upload("b.txt", "")

	assert.Equal(t, []string{"a.txt", "b.txt"}, user.listNames("/files"))
	assert.Empty(t, user.download(second.ID))
}

func TestRepeatedCreateReportsTheConfirmedParts(t *testing.T) {
	user := startDrive(t)
	request := describeFile("video.bin", twoPartContent)
	request.ID = new(uuid.New())
	user.send("POST /files", request)
	user.send(formatFileRoute("PUT", *request.ID, "/parts/2"), []byte("second part"))

	actual := apitest.RequireJSON[generated.Upload](t, user.Client, "POST /files", request)

	assert.Equal(t, generated.Upload{ID: *request.ID, PartSizeBytes: 8 << 20, PartCount: 2, ConfirmedParts: []int{2}}, actual)
	assert.Equal(t, request.SizeBytes, user.getUsage().UsedBytes)
}

func TestRepeatingAWholeUploadChangesNothing(t *testing.T) {
	user := startDrive(t)
	request := describeFile("a.txt", "content")
	request.ID = new(uuid.New())

	for range 2 {
		_, err := user.UploadFile(t.Context(), request, []byte("content"))
		require.NoError(t, err)
	}

	assert.Equal(t, []string{"a.txt"}, user.listNames("/files"))
	assert.Equal(t, 1, user.countObjects())
}

func TestCreateRefusesAnIDThatHasOtherContent(t *testing.T) {
	user := startDrive(t)
	request := describeFile("a.txt", "other")
	request.ID = new(user.upload("a.txt", "first").ID)

	assert.Equal(t, "409 uploadMismatch", user.getRefusal("POST /files", request))
}

func TestUnfinishedUploadIsInvisible(t *testing.T) {
	user := startDrive(t)

	id := user.startUpload(describeFile("a.txt", "content"), "content")

	assert.Empty(t, user.listNames("/files"))
	assert.Equal(t, "404 notFound", user.getRefusal(formatFileRoute("GET", id, ""), nil))
}

func TestChecksumMismatchLeavesNothingBehind(t *testing.T) {
	user := startDrive(t)
	id := user.startUpload(describeFile("a.txt", "content"), "altered")

	assert.Equal(t, "400 checksumMismatch", user.getRefusal(formatFileRoute("POST", id, "/complete"), nil))

	assert.Equal(t, int64(0), user.getUsage().UsedBytes)
	assert.Equal(t, 0, user.countObjects())
}

func TestPartOfAnotherSizeIsRefused(t *testing.T) {
	user := startDrive(t)
	upload := apitest.RequireJSON[generated.Upload](t, user.Client, "POST /files", describeFile("a.txt", "content"))

	assert.Equal(t, "400 partSizeMismatch", user.getRefusal(formatFileRoute("PUT", upload.ID, "/parts/1"), []byte("short")))
}

func TestKnowingAHashGivesNoAccessToItsContent(t *testing.T) {
	user := startDrive(t)
	user.upload("secret.txt", "secret")
	other := user.signInOther()

	upload := apitest.RequireJSON[generated.Upload](t, other.Client, "POST /files", describeFile("guess.txt", "secret"))

	assert.Equal(t, "409 partsMissing", other.getRefusal(formatFileRoute("POST", upload.ID, "/complete"), nil))
}

func TestDuplicateInTheSameFolderNamesTheExistingFile(t *testing.T) {
	user := startDrive(t)
	existing := user.upload("a.txt", "content")

	problem := apitest.RequireProblem(t, user.Client, "POST /files", describeFile("b.txt", "content"))

	assert.Equal(t, http.StatusConflict, problem.Status)
	assert.Equal(t, "duplicateFile", problem.Code)
	assert.Equal(t, &existing.ID, problem.ExistingID)
}

func TestSameContentMayLieInAnotherFolder(t *testing.T) {
	user := startDrive(t)
	user.upload("a.txt", "content")
	folder := user.createFolder("Work")

	user.upload("a.txt", "content", inFolder(folder))

	assert.Equal(t, []string{"a.txt"}, user.listChildNames(folder))
}

func TestDuplicateThatFinishesSecondIsRefusedAndReleased(t *testing.T) {
	user := startDrive(t)
	id := user.startUpload(describeFile("a.txt", "content"), "content")
	user.upload("b.txt", "content")

	assert.Equal(t, "409 duplicateFile", user.getRefusal(formatFileRoute("POST", id, "/complete"), nil))
	assert.Equal(t, int64(7), user.getUsage().UsedBytes)
}

func TestUploadLargerThanTheRemainingQuotaIsRefused(t *testing.T) {
	user := startDrive(t)
	user.setQuota(10)
	user.upload("a.txt", "123456")

	assert.Equal(t, "413 storageFull", user.getRefusal("POST /files", describeFile("b.txt", "12345")))
}

func TestConcurrentUploadsCannotExceedTheQuota(t *testing.T) {
	user := startDrive(t)
	user.setQuota(25)

	var group sync.WaitGroup
	for _, digit := range "01234567" {
		content := strings.Repeat(string(digit), 10)
		group.Go(func() { _, _ = user.UploadFile(t.Context(), describeFile("a.txt", content), []byte(content)) })
	}
	group.Wait()

	assert.ElementsMatch(t, []string{"a.txt", "a (2).txt"}, user.listNames("/files"))
}

func TestAbandonedUploadReleasesItsQuotaAndObjects(t *testing.T) {
	user := startDrive(t)
	user.startUpload(describeFile("a.txt", "content"), "content")

	user.deleteExpiredAfter(7 * 24 * time.Hour)
	user.collectBlobs()

	assert.Equal(t, int64(0), user.getUsage().UsedBytes)
	assert.Equal(t, 0, user.countObjects())
}

func TestEachPartExtendsTheUploadsLifetime(t *testing.T) {
	user := startDrive(t)
	upload := apitest.RequireJSON[generated.Upload](t, user.Client, "POST /files", describeFile("a.txt", "content"))
	user.deleteExpiredAfter(6 * 24 * time.Hour)
	user.send(formatFileRoute("PUT", upload.ID, "/parts/1"), []byte("content"))
	user.deleteExpiredAfter(6 * 24 * time.Hour)
	user.collectBlobs()

	user.send(formatFileRoute("POST", upload.ID, "/complete"), nil)

	assert.Equal(t, "content", user.download(upload.ID))
}

func TestCancelReleasesTheReservation(t *testing.T) {
	user := startDrive(t)
	id := user.startUpload(describeFile("a.txt", "content"), "content")

	user.send(formatFileRoute("DELETE", id, "/upload"), nil)

	assert.Equal(t, int64(0), user.getUsage().UsedBytes)
}

func TestCancelKeepsACompletedFile(t *testing.T) {
	user := startDrive(t)
	file := user.upload("a.txt", "content")

	user.send(formatFileRoute("DELETE", file.ID, "/upload"), nil)

	assert.Equal(t, "content", user.download(file.ID))
}

func TestUploadIntoAFolderThatWasPurgedMeanwhileLandsAtTheRoot(t *testing.T) {
	user := startDrive(t)
	folder := user.createFolder("Work")
	id := user.startUpload(describeFile("a.txt", "content", inFolder(folder)), "content")
	user.send("POST /drive/delete", selectFiles(folder))
	user.send("DELETE /drive/trash", nil)

	user.send(formatFileRoute("POST", id, "/complete"), nil)

	assert.Equal(t, []string{"a.txt"}, user.listNames("/files"))
}

func TestDownloadServesARangeAcrossParts(t *testing.T) {
	user := startDrive(t)
	request, err := user.NewRequest(t.Context(), formatFileRoute("GET", user.upload("video.mp4", twoPartContent).ID, ""), nil)
	require.NoError(t, err)
	request.Header.Set("Range", "bytes=8388606-8388613")

	response, err := user.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	actual, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	assert.Equal(t, http.StatusPartialContent, response.StatusCode)
	assert.Equal(t, "aasecond", string(actual))
}

func TestDownloadedHTMLIsNotAnActivePage(t *testing.T) {
	user := startDrive(t)
	file := user.upload("page.html", "<script>alert(1)</script>")

	response, err := user.Send(t.Context(), formatFileRoute("GET", file.ID, ""), nil)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, "attachment; filename=page.html", response.Header.Get("Content-Disposition"))
	assert.Contains(t, response.Header.Get("Content-Security-Policy"), "sandbox")
}

func TestCompletedUploadIsAnnouncedToOtherDevices(t *testing.T) {
	user := startDrive(t)
	events := openEvents(t, signIn(t, user.server, user.User.Phone))

	user.upload("a.txt", "content")

	waitForEvent(t, events, generated.EventTopicFiles)
}
