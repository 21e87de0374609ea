package tests

import (
	"testing"

	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/speech"
)

func startNotesWithoutPrograms(t *testing.T) noteTaker {
	t.Setenv("PATH", t.TempDir())
	server := startSerialServer(t)
	return noteTaker{driveUser{Client: signInNewUser(t, server), t: t, server: server}}
}

func TestAudioIsStoredAsWAVWithoutFFmpeg(t *testing.T) {
	user := startNotesWithoutPrograms(t)
	pcm := getFirstTwoLines()[:100*speech.BytesPerMs]

	actual := user.finishRecording(user.record(pcm))

	expected := append(speech.BuildWAVHeader(3200), pcm...)
	require.Equal(t, string(expected), user.download(*actual.AudioFileID))
}

func TestImportWaitsForARetryWithoutFFmpeg(t *testing.T) {
	user := startNotesWithoutPrograms(t)

	actual := user.importAudio("memo.m4a", "content")

	require.EqualValues(t, "importUnavailable", actual.Recording.AudioStatus)
}

func TestScanIsUnavailableWithoutVips(t *testing.T) {
	user := startNotesWithoutPrograms(t)
	file := user.upload("page.jpg", "content", inArea(generated.FileAreaTemporary))

	actual := user.getRefusal("POST "+newNotePath()+"/scan", object{"fileId": file.ID})

	require.Equal(t, "503 scanUnavailable", actual)
}
