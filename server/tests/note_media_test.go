//go:build integration

package tests

import (
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/httpapi/generated"
)

func TestPocketSphinxTranscribesEachSpeaker(t *testing.T) {
	user := startNotes(t, map[string]string{"SPEECH_ENGINE": "pocketsphinx"})

	_, actual := user.recordTwoLines()

	require.Contains(t, actual.Segments[0].Text, "the first monday in march")
	require.Contains(t, actual.Segments[1].Text, "the end of february")
}

func TestStoredAudioIsCompressed(t *testing.T) {
	user := startNotes(t)

	_, actual := user.recordTwoLines()

	require.InEpsilon(t, len(getFirstTwoLines())/8, len(user.download(*actual.AudioFileID)), 0.05)
}

func TestRetryTranscribesTheStoredAudioAndKeepsCorrections(t *testing.T) {
	user := startNotes(t)
	user.server.StandIns.FunASR.IsDown.Store(true)
	path, note := user.recordTwoLines()
	user.send(formatSegmentRoute(path, note.Segments[0]), object{"text": "Good morning."})

	user.server.StandIns.FunASR.IsDown.Store(false)
	user.send("POST "+path+"/recording/retry", nil)

	actual := user.waitUntilProcessed(path)
	require.Len(t, actual.Segments, 2)
	require.Equal(t, "Good morning.", actual.Segments[0].Text)
	require.Equal(t, "sample text. sample text. sample text.", actual.Segments[1].Text)
}

func TestRetryIsRefusedOnceTheAudioIsDeleted(t *testing.T) {
	user := startNotes(t, map[string]string{"FUNASR_URL": ""})
	path, note := user.recordTwoLines()
	require.NoError(t, user.server.App.DB.Exec("DELETE FROM files WHERE id = ?", note.AudioFileID).Error)

	require.Equal(t, "410 audioMissing", user.getRefusal("POST "+path+"/recording/retry", nil))
}

func TestImportedM4AIsTranscribed(t *testing.T) {
	user := startNotes(t)
	path := filepath.Join(t.TempDir(), "memo.m4a")
	encode := exec.CommandContext(t.Context(), "ffmpeg", "-i", "../dev/samplemeeting/meeting.wav", "-t", "13.8", "-ar", "44100", "-ac", "2", path)
	require.NoError(t, encode.Run(), "ffmpeg")
	content, err := os.ReadFile(path)
	require.NoError(t, err)

	actual := user.importAudio("memo.m4a", string(content))

	require.Equal(t, []string{"1", "2"}, listSegmentSpeakers(actual.Segments))
}

func TestImportOfAFileWithoutAudioIsUnsupported(t *testing.T) {
	user := startNotes(t)

	actual := user.importAudio("memo.m4a", "not audio")

	require.EqualValues(t, "unsupported", actual.Recording.AudioStatus)
}

func TestScanCreatesANoteFromAPhoto(t *testing.T) {
	user := startNotes(t)
	content, err := os.ReadFile("../internal/ocr/testdata/notice.jpg")
	require.NoError(t, err)
	path, file := newNotePath(), user.upload("notice.jpg", string(content), inArea(generated.FileAreaTemporary))

	user.send("POST "+path+"/scan", object{"fileId": file.ID})

	require.Equal(t, "The library closes at six on Friday\n图书馆星期五下午六点关门", user.getNote(path).Body)
}
