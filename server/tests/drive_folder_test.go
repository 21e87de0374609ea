package tests

import (
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/internal/httpapi/generated"
)

func TestNameClashKeepsBothFiles(t *testing.T) {
	user := startDrive(t)

	for _, content := range []string{"first", "second", "third"} {
		user.upload("Plan.pdf", content)
	}

	assert.ElementsMatch(t, []string{"Plan.pdf", "Plan (2).pdf", "Plan (3).pdf"}, user.listNames("/files"))
}

func TestClashOfTheLongestNamesKeepsBothWithinTheLimit(t *testing.T) {
	user := startDrive(t)
	name := strings.Repeat("😀", 251) + ".txt"

	first, second := user.upload(name, "first"), user.upload(name, "second")

	assert.Equal(t, name, first.Name)
	assert.Equal(t, strings.Repeat("😀", 239)+" (2).txt", second.Name)
}

func TestListingPagesThroughEveryOrderWithFoldersFirst(t *testing.T) {
	user := startDrive(t)
	user.upload("img 10.jpg", "22")
	user.upload("照片.jpg", "1")
	user.createFolder("Work")
	user.upload("IMG 9.jpg", "4444")
	user.createFolder("archive")
	user.upload("报告.pdf", "333")

	for query, expected := range map[string][]string{
		"sort=name":            {"archive", "Work", "IMG 9.jpg", "img 10.jpg", "报告.pdf", "照片.jpg"},
		"sort=name&order=desc": {"Work", "archive", "照片.jpg", "报告.pdf", "img 10.jpg", "IMG 9.jpg"},
		"sort=date&order=desc": {"archive", "Work", "报告.pdf", "IMG 9.jpg", "照片.jpg", "img 10.jpg"},
		"sort=size&order=desc": {"archive", "Work", "IMG 9.jpg", "报告.pdf", "img 10.jpg", "照片.jpg"},
		"foldersOnly=true":     {"archive", "Work"},
	} {
		var actual []string
		for cursor := new(""); cursor != nil; {
			page := apitest.RequireJSON[generated.DriveFilePage](t, user.Client, "GET /files?limit=1&"+query+"&cursor="+*cursor, nil)
			actual, cursor = append(actual, getFileNames(page.Items)...), page.NextCursor
		}
		assert.Equal(t, expected, actual, query)
	}
}

func TestSearchMatchesWordsInEveryFolder(t *testing.T) {
	user := startDrive(t)
	user.upload("2027 预算表 Final.xlsx", "1", inFolder(user.createFolder("Work")))
	user.upload("100% done.txt", "2")

	for query, expected := range map[string][]string{
		"预算":         {"2027 预算表 Final.xlsx"},
		"ＦＩＮＡＬ 2027": {"2027 预算表 Final.xlsx"},
		"%":          {"100% done.txt"},
		"missing":    {},
	} {
		assert.Equal(t, expected, user.listNames("/files?q="+url.QueryEscape(query)), query)
	}
}

func TestDetailsListTheAncestorsFromTheRoot(t *testing.T) {
	user := startDrive(t)
	file := user.upload("a.txt", "content", inFolder(user.createFolder("2027", user.createFolder("Work"))))

	details := apitest.RequireJSON[generated.FileDetails](t, user.Client, formatFileRoute("GET", file.ID, "/details"), nil)

	assert.Equal(t, []string{"Work", "2027"}, getFileNames(details.Ancestors))
}

func TestFolderCountsItsVisibleChildren(t *testing.T) {
	user := startDrive(t)
	folder := user.createFolder("Work")
	user.upload("kept.txt", "kept", inFolder(folder))
	user.startUpload(describeFile("unfinished.txt", "unfinished", inFolder(folder)), "unfinished")
	user.send("POST /drive/delete", selectFiles(user.upload("deleted.txt", "deleted", inFolder(folder))))

	assert.Equal(t, 1, user.listFiles("/files")[0].ChildCount)
}

func TestRepeatedFolderCreationMakesOneFolder(t *testing.T) {
	user := startDrive(t)
	request := object{"id": uuid.New(), "name": "Work"}

	user.send("POST /drive/folders", request)
	user.send("POST /drive/folders", request)

	assert.Equal(t, []string{"Work"}, user.listNames("/files"))
}

func TestRenameMayChangeOnlyTheCase(t *testing.T) {
	user := startDrive(t)

	user.send(formatFileRoute("PATCH", user.upload("plan.pdf", "content").ID, ""), object{"name": "Plan.pdf"})

	assert.Equal(t, []string{"Plan.pdf"}, user.listNames("/files"))
}

func TestBlankFolderNameIsRefused(t *testing.T) {
	user := startDrive(t)

	assert.Equal(t, "400 invalidName", user.getRefusal("POST /drive/folders", object{"name": " \u3000\n"}))
}

func TestMoveKeepsBothFilesOfOneName(t *testing.T) {
	user := startDrive(t)
	folder := user.createFolder("Work")
	user.upload("a.txt", "first", inFolder(folder))

	user.send("POST /drive/move", object{"ids": []uuid.UUID{user.upload("a.txt", "second").ID}, "parentId": folder.ID})

	assert.ElementsMatch(t, []string{"a.txt", "a (2).txt"}, user.listChildNames(folder))
}

func TestFolderCannotMoveIntoItselfOrItsDescendant(t *testing.T) {
	user := startDrive(t)
	folder := user.createFolder("Work")

	for _, destination := range []generated.DriveFile{folder, user.createFolder("2027", folder)} {
		assert.Equal(t, "400 moveIntoSelf", user.getRefusal("POST /drive/move", object{"ids": []uuid.UUID{folder.ID}, "parentId": destination.ID}))
	}
}

func TestFileCannotMoveIntoAnotherUsersFolder(t *testing.T) {
	user := startDrive(t)
	request := object{"ids": []uuid.UUID{user.upload("a.txt", "content").ID}, "parentId": user.signInOther().createFolder("Work").ID}

	assert.Equal(t, "404 notFound", user.getRefusal("POST /drive/move", request))
}

func TestFoldersNestAtMostSixtyFourLevels(t *testing.T) {
	user := startDrive(t)
	deepest := user.createFolder("Level")
	for range 63 {
		deepest = user.createFolder("Level", deepest)
	}

	assert.Equal(t, "400 folderTooDeep", user.getRefusal("POST /drive/folders", object{"name": "Level", "parentId": deepest.ID}))
	assert.Equal(t, "400 folderTooDeep", user.getRefusal("POST /drive/move", object{"ids": []uuid.UUID{user.createFolder("Other").ID}, "parentId": deepest.ID}))
}
