package tests

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/internal/httpapi/generated"
)

func TestDeletedFolderHidesItsFiles(t *testing.T) {
	user := startDrive(t)
	folder := user.createFolder("Work")
	file := user.upload("a.txt", "content", inFolder(folder))

	user.send(formatFileRoute("DELETE", folder.ID, ""), nil)

	assert.Equal(t, []string{"Work"}, user.listNames("/drive/trash"))
	assert.Empty(t, user.listNames("/files?q=a.txt"))
	assert.Equal(t, "404 notFound", user.getRefusal(formatFileRoute("GET", file.ID, ""), nil))
}

func TestRestoredFolderLeavesEarlierDeletionsInTheTrash(t *testing.T) {
	user := startDrive(t)
	folder := user.createFolder("Work")
	user.upload("kept.txt", "kept", inFolder(folder))
	user.send("POST /drive/delete", selectFiles(user.upload("deleted.txt", "deleted", inFolder(folder))))
	user.send("POST /drive/delete", selectFiles(folder))

	user.send("POST /drive/restore", selectFiles(folder))

	assert.Equal(t, []string{"kept.txt"}, user.listChildNames(folder))
	assert.Equal(t, []string{"deleted.txt"}, user.listNames("/drive/trash"))
}

func TestFileWhoseFolderIsInTheTrashIsRestoredToTheRoot(t *testing.T) {
	user := startDrive(t)
	folder := user.createFolder("Work")
	file := user.upload("a.txt", "content", inFolder(folder))
	user.send("POST /drive/delete", selectFiles(file, folder))

	user.send("POST /drive/restore", selectFiles(file))

	assert.Equal(t, []string{"a.txt"}, user.listNames("/files"))
}

func TestFileRestoredWithItsFolderReturnsToIt(t *testing.T) {
	user := startDrive(t)
	file, folder := user.upload("a.txt", "content"), user.createFolder("Work")
	user.send("POST /drive/move", object{"ids": selectFiles(file)["ids"], "parentId": folder.ID})
	user.send("POST /drive/delete", selectFiles(file, folder))

	user.send("POST /drive/restore", selectFiles(file, folder))

	assert.Equal(t, []string{"a.txt"}, user.listChildNames(folder))
}

func TestRestoreKeepsAFileThatTookTheName(t *testing.T) {
	user := startDrive(t)
	file := user.upload("a.txt", "first")
	user.send("POST /drive/delete", selectFiles(file))
	user.upload("a.txt", "second")

	user.send("POST /drive/restore", selectFiles(file))

	assert.ElementsMatch(t, []string{"a.txt", "a (2).txt"}, user.listNames("/files"))
}

func TestPurgeRefusesAFileOutsideTheTrash(t *testing.T) {
	user := startDrive(t)

	assert.Equal(t, "404 notFound", user.getRefusal("POST /drive/purge", selectFiles(user.upload("a.txt", "content"))))
}

func TestTrashKeepsAFileForThirtyDays(t *testing.T) {
	user := startDrive(t)
	user.send("POST /drive/delete", selectFiles(user.upload("a.txt", "content")))

	user.deleteExpiredAfter(30*24*time.Hour - time.Minute)
	assert.Equal(t, []string{"a.txt"}, user.listNames("/drive/trash"))

	user.deleteExpiredAfter(time.Minute)
	assert.Empty(t, user.listNames("/drive/trash"))
}

func TestCopyOutlivesItsPurgedOriginal(t *testing.T) {
	user := startDrive(t)
	original := user.upload("a.txt", "content")
	copied := apitest.RequireJSON[generated.DriveFile](t, user.Client, formatFileRoute("POST", original.ID, "/copy"), object{"parentId": user.createFolder("Work").ID})

	user.send("POST /drive/delete", selectFiles(original))
	user.send("POST /drive/purge", selectFiles(original))
	user.collectBlobs()

	assert.Equal(t, "content", user.download(copied.ID))
}

func TestDeletingAUserRemovesTheirObjects(t *testing.T) {
	user := startDrive(t)
	user.upload("a.txt", "first", inFolder(user.createFolder("Work")))
	user.upload("b.txt", "second", inGroup(user.createGroup()))

	require.NoError(t, user.server.App.DB.Exec("DELETE FROM users").Error)
	user.collectBlobs()

	assert.Equal(t, 0, user.countObjects())
}
