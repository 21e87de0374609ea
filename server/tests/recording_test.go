package tests

import (
	"bytes"
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/dev/samplemeeting"
	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/note"
	"dialpost.example/server/internal/speech"
)

func (u noteTaker) appendAudioAt(path string, offset int64, pcm []byte) generated.Recording {
	u.t.Helper()
	return apitest.RequireJSON[generated.Recording](u.t, u.Client, fmt.Sprintf("PUT %s/recording/audio?offset=%d", path, offset), pcm)
}

func TestOneMinuteMeetingHasTwoSpeakersWithoutARecognizer(t *testing.T) {
	user := startNotes(t, map[string]string{"FUNASR_URL": ""})

	actual := user.finishRecording(user.record(samplemeeting.GetPCM()))

	require.Equal(t, slices.Repeat([]string{"1", "2"}, 5), listSegmentSpeakers(actual.Segments))
	require.True(t, actual.Recording.TranscriptionFailed)
}

func TestLiveTranscriptHasSpeakers(t *testing.T) {
	user := startNotes(t)

	recorder := user.record(getFirstTwoLines())

	actual := user.waitForTranscript(recorder, func(transcript generated.Transcript) bool {
		return len(transcript.Speakers) == 2 && countUtterances(transcript.Segments) == 6
	})
	require.Equal(t, []string{"1", "2"}, listSegmentSpeakers(actual.Segments))
}

func TestLiveTranscriptHasPendingText(t *testing.T) {
	user := startNotes(t)
	recorder := user.record(nil)

	// The audio keeps arriving, because a recording that pauses loses its pending text.
	actual := user.waitForTranscript(recorder, func(transcript generated.Transcript) bool {
		require.NoError(t, recorder.AppendAudio(t.Context(), make([]byte, 100*speech.BytesPerMs)))
		return transcript.PendingText != ""
	})

	require.Equal(t, "sample", actual.PendingText)
}

func TestMeetingOfSeveralWindowsHasEachUtteranceOnce(t *testing.T) {
	user := startNotes(t)
	pcm := bytes.Repeat(samplemeeting.GetPCM(), 2)[:100_000*speech.BytesPerMs]

	actual := user.finishRecording(user.record(pcm))

	require.Equal(t, 50, countUtterances(actual.Segments))
}

func TestEngineOutageRepeatsAndLosesNoText(t *testing.T) {
	user := startNotes(t)
	pcm := samplemeeting.GetPCM()[:20_000*speech.BytesPerMs]
	recorder := user.record(pcm[:len(pcm)/2])
	user.waitForTranscript(recorder, func(transcript generated.Transcript) bool { return countUtterances(transcript.Segments) >= 4 })
	user.server.StandIns.FunASR.IsDown.Store(true)
	require.NoError(t, recorder.AppendAudio(t.Context(), pcm[len(pcm)/2:len(pcm)*3/4]))
	user.waitForTranscript(recorder, func(transcript generated.Transcript) bool { return transcript.Recording.TranscriptionFailed })

	user.server.StandIns.FunASR.IsDown.Store(false)
	require.NoError(t, recorder.AppendAudio(t.Context(), pcm[recorder.SentBytes:]))
	actual := user.finishRecording(recorder)

	require.Equal(t, 10, countUtterances(actual.Segments))
	require.False(t, actual.Recording.TranscriptionFailed)
}

func TestWorkerThatTakesOverRepeatsAndLosesNoText(t *testing.T) {
	user := startNotes(t)
	pcm := samplemeeting.GetPCM()[:20_000*speech.BytesPerMs]
	recorder := user.record(pcm[:len(pcm)/2])
	user.waitForTranscript(recorder, func(transcript generated.Transcript) bool { return countUtterances(transcript.Segments) >= 4 })

	// The first worker's lease is gone, as it is after its instance has been killed.
	require.NoError(t, user.server.App.DB.Exec("UPDATE note_recordings SET lease_id = NULL, lease_expires_at = NULL").Error)
	require.NoError(t, recorder.AppendAudio(t.Context(), pcm[len(pcm)/2:]))

	require.Equal(t, 10, countUtterances(user.finishRecording(recorder).Segments))
}

func TestAppendAudioStoresOnlyWhatContinuesTheRecording(t *testing.T) {
	user := startNotes(t)
	path := user.record(make([]byte, 100)).Path

	actual := []int64{
		user.appendAudioAt(path, 0, make([]byte, 100)).ReceivedBytes,
		user.appendAudioAt(path, 60, make([]byte, 100)).ReceivedBytes,
		user.appendAudioAt(path, 200, make([]byte, 100)).ReceivedBytes,
	}

	require.Equal(t, []int64{100, 160, 160}, actual)
}

func TestRepeatedStartReportsWhereToResume(t *testing.T) {
	user := startNotes(t)
	recorder := user.record(make([]byte, 100))

	actual := apitest.RequireJSON[generated.Recording](t, user.Client, "PUT "+recorder.Path+"/recording", object{})

	require.EqualValues(t, 100, actual.ReceivedBytes)
}

func TestStopIsRefusedUntilAllAudioHasArrived(t *testing.T) {
	user := startNotes(t)
	recorder := user.record(make([]byte, 100))

	actual := user.getRefusal("POST "+recorder.Path+"/recording/stop", generated.RecordingStop{TotalBytes: 200})

	require.Equal(t, "409 audioIncomplete", actual)
}

func TestRecordingStopsAtFourHours(t *testing.T) {
	user := startNotes(t)
	path := user.record(nil).Path
	// The lease keeps workers from reading the audio that this test does not send.
	require.NoError(t, user.server.App.DB.Exec(
		"UPDATE note_recordings SET received_bytes = ?, lease_expires_at = '2999-01-01'", note.MaxRecordingBytes-100).Error)

	actual := user.appendAudioAt(path, note.MaxRecordingBytes-100, make([]byte, 300))

	require.Equal(t, generated.Recording{
		Status: "processing", ReceivedBytes: 460_800_000, DurationMs: 14_400_000, LimitReached: true, AudioStatus: "pending", MinutesStatus: "none",
	}, actual)
}

func TestDeletedNoteAcceptsNoMoreAudio(t *testing.T) {
	user := startNotes(t)
	path := user.record(make([]byte, 100)).Path

	user.send("DELETE "+path, nil)

	require.EqualValues(t, 100, user.appendAudioAt(path, 100, make([]byte, 100)).ReceivedBytes)
}

func TestStoppedRecordingIsInTheDrive(t *testing.T) {
	user := startNotes(t)

	actual := user.finishRecording(user.record(getFirstTwoLines()))

	require.NotEmpty(t, user.download(*actual.AudioFileID))
}

func TestEmptyRecordingMakesNoFile(t *testing.T) {
	user := startNotes(t)

	actual := user.finishRecording(user.record(nil))

	require.EqualValues(t, "empty", actual.Recording.AudioStatus)
}

func TestAudioWaitsForStorageAndIsStoredOnRetry(t *testing.T) {
	user := startNotes(t)
	user.setQuota(10)
	recorder := user.record(getFirstTwoLines())
	require.EqualValues(t, "storageFull", user.finishRecording(recorder).Recording.AudioStatus)

	user.setQuota(1 << 30)
	user.send("POST "+recorder.Path+"/recording/retry", nil)

	require.NotNil(t, user.waitUntilProcessed(recorder.Path).AudioFileID)
}

func TestRecordingIsRefusedWhenStorageIsFull(t *testing.T) {
	user := startNotes(t)
	user.setQuota(0)

	require.Equal(t, "413 storageFull", user.getRefusal("PUT "+newNotePath()+"/recording", object{}))
}

func TestEleventhUnfinishedRecordingIsRefused(t *testing.T) {
	user := startNotes(t)
	for range 10 {
		user.record(nil)
	}

	require.Equal(t, "409 tooManyRecordings", user.getRefusal("PUT "+newNotePath()+"/recording", object{}))
}

func TestAbandonedRecordingIsSaved(t *testing.T) {
	user := startNotes(t)
	recorder := user.record(getFirstTwoLines())

	user.server.StandIns.Clock.Advance(31 * 24 * time.Hour)
	require.NoError(t, user.server.App.Notes.StopAbandoned(t.Context()))

	require.NoError(t, user.SignIn(t.Context(), user.User.Phone))
	require.NotNil(t, user.waitUntilProcessed(recorder.Path).AudioFileID)
}
