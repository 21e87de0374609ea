package diarization_test

import (
	"bytes"
	"encoding/json"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/samplemeeting"
	"dialpost.example/server/internal/speech"
	"dialpost.example/server/internal/speech/diarization"
)

func diarize(diarizer *diarization.Diarizer, pcm []byte) (turns []diarization.Turn) {
	for _, result := range append(diarizer.AddAudio(pcm), diarizer.Finish()) {
		turns = append(turns, result.Turns...)
	}
	return turns
}

func diarizeWhole(pcm []byte) []diarization.Turn {
	return diarize(diarization.New(diarization.State{}), pcm)
}

func listSpeakerChanges(turns []diarization.Turn) (speakerIDs []int) {
	for _, turn := range turns {
		speakerIDs = append(speakerIDs, turn.SpeakerID)
	}
	return slices.Compact(speakerIDs)
}

func TestTwoVoicesAlternate(t *testing.T) {
	turns := diarizeWhole(samplemeeting.GetPCM())

	require.Equal(t, []int{1, 2, 1, 2, 1, 2, 1, 2, 1, 2}, listSpeakerChanges(turns))
}

func TestTurnsMatchTheSpokenLines(t *testing.T) {
	const toleranceMs = 300

	turns := diarizeWhole(samplemeeting.GetPCM())

	for index, expected := range samplemeeting.ListLines() {
		require.InDelta(t, expected.StartMs, turns[index].StartMs, toleranceMs)
		require.InDelta(t, expected.EndMs, turns[index].EndMs, toleranceMs)
	}
}

func TestMonologueHasOneSpeaker(t *testing.T) {
	var pcm []byte
	for _, line := range samplemeeting.ListLines() {
		if line.Speaker == 1 {
			pcm = append(pcm, samplemeeting.GetPCM()[line.StartMs*speech.BytesPerMs:(line.EndMs+400)*speech.BytesPerMs]...)
		}
	}

	require.Equal(t, []int{1}, listSpeakerChanges(diarizeWhole(pcm)))
}

func TestSpeakersKeepTheirIDsAcrossWindows(t *testing.T) {
	turns := diarizeWhole(bytes.Repeat(samplemeeting.GetPCM(), 4))

	require.Equal(t, slices.Repeat([]int{1, 2}, 20), listSpeakerChanges(turns))
}

func TestReplayedClipAddsNoSpeaker(t *testing.T) {
	firstTwoLines := samplemeeting.GetPCM()[:samplemeeting.ListLines()[2].StartMs*speech.BytesPerMs]

	turns := diarizeWhole(bytes.Repeat(firstTwoLines, 4))

	require.Equal(t, []int{1, 2, 1, 2, 1, 2, 1, 2}, listSpeakerChanges(turns))
}

func TestResumingFromSavedStateGivesTheSameTurns(t *testing.T) {
	pcm := bytes.Repeat(samplemeeting.GetPCM(), 2)
	original := diarization.New(diarization.State{})
	original.AddAudio(pcm)
	saved, err := json.Marshal(original.GetState())
	require.NoError(t, err)
	var state diarization.State
	require.NoError(t, json.Unmarshal(saved, &state))

	actual := diarize(diarization.New(state), pcm[state.CommittedMs*speech.BytesPerMs:])

	require.Equal(t, original.Finish().Turns, actual)
}

func TestChunkSizeDoesNotChangeTheTurns(t *testing.T) {
	diarizer := diarization.New(diarization.State{})
	for chunk := range slices.Chunk(samplemeeting.GetPCM(), 333) {
		diarizer.AddAudio(chunk)
	}

	require.Equal(t, diarizeWhole(samplemeeting.GetPCM()), diarizer.Finish().Turns)
}

func TestAudioWithoutSpeechHasNoTurns(t *testing.T) {
	noise := make([]byte, 10_000*speech.BytesPerMs)
	_, _ = rand.NewChaCha8([32]byte{}).Read(noise)
	for name, pcm := range map[string][]byte{"empty": nil, "one byte": {1}, "silence": make([]byte, len(noise)), "steady noise": noise} {
		t.Run(name, func(t *testing.T) {
			require.Empty(t, diarizeWhole(pcm))
		})
	}
}
