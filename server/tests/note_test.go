package tests

import (
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/httpapi/generated"
)

func TestNotesAreListedByLatestChange(t *testing.T) {
	user := startNotes(t)
	older := user.createNote("", "first")
	user.createNote("", "second\n\nline")

	user.saveNote(older, generated.NoteEdit{Body: "first, edited", BaseRevision: 1, EditorID: uuid.New()})

	require.Equal(t, []string{"first, edited", "second line"}, user.listSnippets(""))
}

func TestSavingANoteTellsOtherDevices(t *testing.T) {
	user := startNotes(t)
	events := openEvents(t, user.Client)

	path := user.createNote("Groceries", "")

	require.Equal(t, path, "/notes/"+waitForEvent(t, events, generated.EventTopicNotes).ID.String())
}

func TestQueuedSavesOfOneEditorDoNotConflict(t *testing.T) {
	user := startNotes(t)
	path, editorID := user.createNote("", "a"), uuid.New()

	for _, body := range []string{"ab", "abc", "abc"} {
		user.saveNote(path, generated.NoteEdit{Body: body, BaseRevision: 1, EditorID: editorID})
	}

	require.Equal(t, []string{"abc"}, user.listSnippets(""))
}

func TestConcurrentEditsKeepBothTexts(t *testing.T) {
	user := startNotes(t)
	path := user.createNote("", "base")
	original := user.saveNote(path, generated.NoteEdit{Body: "from the phone", BaseRevision: 1, EditorID: uuid.New()})

	saved := user.saveNote(path, generated.NoteEdit{Body: "from the tablet", BaseRevision: 1, EditorID: uuid.New()})

	require.Equal(t, []string{"from the tablet", "from the phone"}, user.listSnippets(""))
	require.Equal(t, &original.ID, user.getNote("/notes/"+saved.ID.String()).ConflictOfID)
}

func TestQueuedSavesAfterAConflictShareOneCopy(t *testing.T) {
	user := startNotes(t)
	path, tabletID := user.createNote("", "base"), uuid.New()
	user.saveNote(path, generated.NoteEdit{Body: "phone", BaseRevision: 1, EditorID: uuid.New()})

	for _, body := range []string{"tab", "tablet"} {
		user.saveNote(path, generated.NoteEdit{Body: body, BaseRevision: 1, EditorID: tabletID})
	}

	require.Equal(t, []string{"tablet", "phone"}, user.listSnippets(""))
}

func TestStaleSaveOfTheLatestEditorKeepsAnotherEditorsText(t *testing.T) {
	user := startNotes(t)
	path, phoneID := user.createNote("", "base"), uuid.New()
	user.saveNote(path, generated.NoteEdit{Body: "tablet", BaseRevision: 1, EditorID: uuid.New()})
	user.saveNote(path, generated.NoteEdit{Body: "tablet and phone", BaseRevision: 2, EditorID: phoneID})

	user.saveNote(path, generated.NoteEdit{Body: "stale", BaseRevision: 1, EditorID: phoneID})

	require.Equal(t, []string{"stale", "tablet and phone"}, user.listSnippets(""))
}

func TestDeletedNoteIsHidden(t *testing.T) {
	user := startNotes(t)
	path := user.createNote("", "text")

	user.send("DELETE "+path, nil)

	require.Empty(t, user.listSnippets(""))
	require.Equal(t, "404 notFound", user.getRefusal("GET "+path, nil))
}

func TestRestoreUndoesADelete(t *testing.T) {
	user := startNotes(t)
	path := user.createNote("", "text")
	user.send("DELETE "+path, nil)

	user.send("POST "+path+"/restore", nil)

	require.Equal(t, []string{"text"}, user.listSnippets(""))
}

func TestOfflineEditRestoresADeletedNote(t *testing.T) {
	user := startNotes(t)
	path := user.createNote("", "text")
	user.send("DELETE "+path, nil)

	user.saveNote(path, generated.NoteEdit{Body: "more text", BaseRevision: 1, EditorID: uuid.New()})

	require.Equal(t, []string{"more text"}, user.listSnippets(""))
}

func TestDeletedNoteIsRemovedAfterThirtyDays(t *testing.T) {
	user := startNotes(t)
	path := user.createNote("", "text")
	user.send("DELETE "+path, nil)

	user.server.StandIns.Clock.Advance(30*24*time.Hour + time.Minute)
	require.NoError(t, user.server.App.Notes.DeleteExpired(t.Context()))

	require.NoError(t, user.SignIn(t.Context(), user.User.Phone))
	require.Equal(t, "404 notFound", user.getRefusal("POST "+path+"/restore", nil))
}

func TestNoteSearch(t *testing.T) {
	user := startNotes(t)
	user.createNote("Groceries", "eggs and tofu")
	user.createNote("行程", "周六去西湖")

	for query, expected := range map[string][]string{
		"groc": {"eggs and tofu"}, "TOFU eggs": {"eggs and tofu"}, "西湖": {"周六去西湖"}, "tofu 西湖": {}, "%": {},
	} {
		require.Equal(t, expected, user.listSnippets("?q="+url.QueryEscape(query)), query)
	}
}

func TestAnotherUsersNoteIsNotFound(t *testing.T) {
	owner := startNotes(t)
	path := owner.record(nil).Path
	other := noteTaker{owner.signInOther()}

	for route, body := range map[string]any{
		"GET " + path:                               nil,
		"PUT " + path:                               generated.NoteEdit{EditorID: uuid.New()},
		"DELETE " + path:                            nil,
		"POST " + path + "/restore":                 nil,
		"PUT " + path + "/recording":                object{},
		"PUT " + path + "/recording/audio?offset=0": []byte{0, 0},
		"POST " + path + "/recording/stop":          generated.RecordingStop{},
		"POST " + path + "/recording/retry":         nil,
		"GET " + path + "/transcript":               nil,
		"PUT " + path + "/speakers/1":               object{"name": "Lan"},
		"POST " + path + "/speakers/1/merge":        object{"into": "2"},
		"PATCH " + path + "/segments/0":             object{"text": "text"},
		"POST " + path + "/minutes":                 nil,
	} {
		require.Equal(t, "404 notFound", other.getRefusal(route, body), route)
	}
}

func TestScanRefusesAnotherUsersFile(t *testing.T) {
	owner := startNotes(t)
	file := owner.upload("page.jpg", "content")

	actual := owner.signInOther().getRefusal("POST "+newNotePath()+"/scan", object{"fileId": file.ID})

	require.Equal(t, "404 notFound", actual)
}

func TestNoteCreationIsLimitedPerDay(t *testing.T) {
	user := startNotes(t)
	user.createNote("", "first")
	require.NoError(t, user.server.App.DB.Exec("UPDATE rate_limits SET request_count = 2000 WHERE key LIKE 'note:%'").Error)

	actual := user.getRefusal("PUT "+newNotePath(), generated.NoteEdit{EditorID: uuid.New()})

	require.Equal(t, "429 tooManyNotes", actual)
}
