package tests

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/dev/samplemeeting"
	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/speech"
	"dialpost.example/server/internal/testenv"
)

// noteTaker is a signed-in user with shorthands for the notes' calls, which must succeed.
type noteTaker struct {
	driveUser
}

func startNotes(t *testing.T, settings ...map[string]string) noteTaker {
	server := startServer(t, settings...)
	return noteTaker{driveUser{Client: signInNewUser(t, server), t: t, server: server}}
}

// getFirstTwoLines returns 13.8 s of the sample meeting: one turn of each speaker.
func getFirstTwoLines() []byte {
	return samplemeeting.GetPCM()[:13_800*speech.BytesPerMs]
}

func newNotePath() string {
	return "/notes/" + uuid.NewString()
}

func (u noteTaker) saveNote(path string, edit generated.NoteEdit) generated.SavedNote {
	u.t.Helper()
	return apitest.RequireJSON[generated.SavedNote](u.t, u.Client, "PUT "+path, edit)
}

func (u noteTaker) createNote(title, body string) (path string) {
	u.t.Helper()
	path = newNotePath()
	u.saveNote(path, generated.NoteEdit{Title: title, Body: body, EditorID: uuid.New()})
	return path
}

func (u noteTaker) getNote(path string) generated.Note {
	u.t.Helper()
	return apitest.RequireJSON[generated.Note](u.t, u.Client, "GET "+path, nil)
}

func (u noteTaker) listSnippets(query string) []string {
	u.t.Helper()
	snippets := []string{}
	for _, item := range apitest.RequireJSON[generated.NotePage](u.t, u.Client, "GET /notes"+query, nil).Items {
		snippets = append(snippets, item.Snippet)
	}
	return snippets
}

func (u noteTaker) record(pcm []byte) *apiclient.Recorder {
	u.t.Helper()
	recorder, err := u.StartRecording(u.t.Context(), "Planning")
	require.NoError(u.t, err)
	require.NoError(u.t, recorder.AppendAudio(u.t.Context(), pcm))
	return recorder
}

// finishRecording stops the recording and returns the note once the server has nothing left to do.
func (u noteTaker) finishRecording(recorder *apiclient.Recorder) generated.Note {
	u.t.Helper()
	require.NoError(u.t, recorder.Stop(u.t.Context(), true))
	return u.waitUntilProcessed(recorder.Path)
}

func (u noteTaker) importAudio(name, content string) generated.Note {
	u.t.Helper()
	path, file := newNotePath(), u.upload(name, content, inArea(generated.FileAreaTemporary))
	u.send("POST "+path+"/recording/import", object{"fileId": file.ID})
	return u.waitUntilProcessed(path)
}

func (u noteTaker) waitUntilProcessed(path string) (note generated.Note) {
	u.t.Helper()
	testenv.WaitUntil(u.t, "the recording is processed", func() bool {
		note = u.getNote(path)
		return note.Recording.Status == "ready" && note.Recording.AudioStatus != "pending" && note.Recording.MinutesStatus != "pending"
	})
	return note
}

func (u noteTaker) waitForTranscript(recorder *apiclient.Recorder, condition func(generated.Transcript) bool) (transcript generated.Transcript) {
	u.t.Helper()
	testenv.WaitUntil(u.t, "the live transcript meets the condition", func() bool {
		transcript = apitest.RequireJSON[generated.Transcript](u.t, u.Client, "GET "+recorder.Path+"/transcript", nil)
		return condition(transcript)
	})
	return transcript
}

func (u noteTaker) joinBeta() {
	require.NoError(u.t, u.server.App.DB.Exec("UPDATE users SET ai_beta = 'active' WHERE id = ?", u.User.ID).Error)
}

func listSegmentSpeakers(segments []generated.Segment) (speakerIDs []string) {
	for _, segment := range segments {
		speakerIDs = append(speakerIDs, segment.Speaker)
	}
	return speakerIDs
}

// countUtterances counts the FunASR stand-in's utterances, of which there is one per 2 s of audio.
func countUtterances(segments []generated.Segment) (utteranceCount int) {
	for _, segment := range segments {
		utteranceCount += strings.Count(segment.Text, "sample text.")
	}
	return utteranceCount
}
