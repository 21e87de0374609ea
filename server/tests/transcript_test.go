package tests

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/testenv"
)

// recordTwoLines returns the path of a finished note with one segment of each speaker.
func (u noteTaker) recordTwoLines() (path string, note generated.Note) {
	u.t.Helper()
	recorder := u.record(getFirstTwoLines())
	return recorder.Path, u.finishRecording(recorder)
}

func formatSegmentRoute(path string, segment generated.Segment) string {
	return fmt.Sprintf("PATCH %s/segments/%d", path, segment.StartMs)
}

func TestSpeakerNamedDuringTheRecordingKeepsTheName(t *testing.T) {
	user := startNotes(t)
	recorder := user.record(getFirstTwoLines())

	user.send("PUT "+recorder.Path+"/speakers/2", object{"name": " Lin  Wei "})

	expected := []generated.Speaker{{ID: "1", Number: 1}, {ID: "2", Number: 2, Name: "Lin Wei"}}
	require.Equal(t, expected, user.finishRecording(recorder).Speakers)
}

func TestMergedSpeakerHasAllSegmentsAndTheName(t *testing.T) {
	user := startNotes(t)
	path, _ := user.recordTwoLines()
	user.send("PUT "+path+"/speakers/1", object{"name": "Lan"})

	user.send("POST "+path+"/speakers/1/merge", object{"into": "2"})

	actual := user.getNote(path)
	require.Equal(t, []generated.Speaker{{ID: "2", Number: 1, Name: "Lan"}}, actual.Speakers)
	require.Equal(t, []string{"2", "2"}, listSegmentSpeakers(actual.Segments))
}

func TestMergeIsRefusedDuringTheRecording(t *testing.T) {
	user := startNotes(t)
	path := user.record(nil).Path

	require.Equal(t, "409 transcriptNotReady", user.getRefusal("POST "+path+"/speakers/1/merge", object{"into": "2"}))
}

func TestSegmentCanMoveToANewSpeaker(t *testing.T) {
	user := startNotes(t)
	path, note := user.recordTwoLines()

	user.send(formatSegmentRoute(path, note.Segments[1]), object{"speaker": "3"})

	require.Equal(t, []string{"1", "3"}, listSegmentSpeakers(user.getNote(path).Segments))
}

func TestCorrectedSegmentIsFoundBySearch(t *testing.T) {
	user := startNotes(t)
	path, note := user.recordTwoLines()

	user.send(formatSegmentRoute(path, note.Segments[1]), object{"text": "The kitchen needs a check."})

	testenv.WaitUntil(t, "the correction is indexed", func() bool { return len(user.listSnippets("?q=kitchen")) == 1 })
	require.Contains(t, user.listSnippets("?q=kitchen")[0], "kitchen needs a check")
}

func TestStopGivesBetaMembersMinutesOfTheLabelledTranscript(t *testing.T) {
	user := startNotes(t)
	user.joinBeta()

	_, actual := user.recordTwoLines()

	require.NotEmpty(t, *actual.Summary)
	require.Contains(t, user.server.StandIns.LLM.ListRequests()[0].Messages[1].Content, "Speaker 2: sample text.")
}

func TestStopSendsNothingToTheAIOutsideTheBeta(t *testing.T) {
	user := startNotes(t)

	user.recordTwoLines()

	require.Empty(t, user.server.StandIns.LLM.ListRequests())
}

func TestIncompleteTranscriptGetsNoMinutes(t *testing.T) {
	user := startNotes(t)
	user.joinBeta()
	recorder := user.record(getFirstTwoLines())
	user.waitForTranscript(recorder, func(transcript generated.Transcript) bool { return countUtterances(transcript.Segments) > 0 })
	user.server.StandIns.FunASR.IsDown.Store(true)
	require.NoError(t, recorder.AppendAudio(t.Context(), getFirstTwoLines()))

	actual := user.finishRecording(recorder)

	require.EqualValues(t, "none", actual.Recording.MinutesStatus)
}

func TestMinutesAreRefusedOutsideTheBeta(t *testing.T) {
	user := startNotes(t)

	require.Equal(t, "403 aiBetaRequired", user.getRefusal("POST "+user.record(nil).Path+"/minutes", nil))
}

func TestFailedMinutesCanBeRequestedAgain(t *testing.T) {
	user := startNotes(t)
	user.joinBeta()
	user.server.StandIns.LLM.IsDown.Store(true)
	path, note := user.recordTwoLines()
	require.EqualValues(t, "failed", note.Recording.MinutesStatus)

	user.server.StandIns.LLM.IsDown.Store(false)
	user.send("POST "+path+"/minutes", nil)

	require.EqualValues(t, "ready", user.waitUntilProcessed(path).Recording.MinutesStatus)
}
