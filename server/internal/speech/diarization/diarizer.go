// Package diarization finds who speaks when in a recording, without a trained model and without being
// told the number of speakers.
//
// Audio is analysed one window at a time, so time per second of audio and memory do not grow with the
// recording. The steps for a window:
//
//  1. features.go turns PCM into cepstral frames.
//  2. voice_activity.go keeps the frames with speech, and repeats.go sets replayed audio aside.
//  3. clustering.go groups chunks of speech into more clusters than there are speakers.
//  4. resegmentation.go assigns each frame to a cluster.
//  5. voice.go merges the clusters of one speaker, and matches them with earlier windows' speakers.
//  6. turns.go joins the frames into turns.
package diarization

import (
	"cmp"
	"maps"
	"slices"
)

const (
	// windowFrames is the amount of audio that is analysed together.
	windowFrames = 9000
	// maxSpeakerCount bounds the time per window, which is quadratic in the number of speakers.
	maxSpeakerCount = 12
)

// State is all that a Diarizer needs to resume: pass it to New, then write the audio from CommittedMs.
type State struct {
	// CommittedMs is the end of the audio whose turns are final.
	CommittedMs   int
	LastSpeakerID int
	Speakers      map[int]*Voice
}

// Result is the analysis of one window.
type Result struct {
	Turns []Turn
	// MergedSpeakers maps each earlier speaker that proved to be another one to that speaker's ID.
	MergedSpeakers map[int]int
}

// Diarizer labels a stream of 16 kHz, signed 16-bit little-endian mono PCM. It is not safe for
// concurrent use.
type Diarizer struct {
	state     State
	extractor *featureExtractor
	frames    []frame
}

// New returns a Diarizer that continues from state. The zero State starts a recording.
func New(state State) *Diarizer {
	return &Diarizer{state: state, extractor: newFeatureExtractor(state.CommittedMs / frameMs)}
}

// GetState returns the state after the last committed window.
func (d *Diarizer) GetState() State {
	return d.state
}

// AddAudio appends pcm, and returns the final result of each window that it completes.
func (d *Diarizer) AddAudio(pcm []byte) []Result {
	d.frames = d.extractor.appendFrames(d.frames, pcm)
	var results []Result
	for len(d.frames) >= windowFrames {
		analysis := d.analyzeWindow(d.frames[:windowFrames])
		frameCount := windowFrames
		// The last turn may go on, so it is left to the next window.
		if last := len(analysis.Turns) - 1; last >= 0 {
			if start := (analysis.Turns[last].StartMs - d.state.CommittedMs) / frameMs; start >= windowFrames/2 {
				frameCount, analysis.Turns = start, analysis.Turns[:last]
			}
		}
		results = append(results, d.commitFrames(analysis, frameCount))
	}
	return results
}

// PreviewTurns returns provisional turns for the audio after State.CommittedMs.
func (d *Diarizer) PreviewTurns() []Turn {
	return d.analyzeWindow(d.frames).Turns
}

// Finish returns the final result for the audio after State.CommittedMs.
func (d *Diarizer) Finish() Result {
	return d.commitFrames(d.analyzeWindow(d.frames), len(d.frames))
}

// windowAnalysis is a Result with the frame assignments behind it.
type windowAnalysis struct {
	Result
	// framesBySpeaker leaves out repeated audio.
	framesBySpeaker map[int][]*frame
}

func (d *Diarizer) analyzeWindow(frames []frame) windowAnalysis {
	phrases := detectPhrases(frames)
	if len(phrases) == 0 {
		return windowAnalysis{}
	}
	originals := dropRepeats(frames, phrases)
	voices := d.matchSpeakers(findVoices(originals))
	speech := slices.Concat(phrases...)
	labels := assignFrames(speech, listModels(voices))
	speakerIDs, mergedSpeakers := identifySpeakers(voices, labels, d.state.LastSpeakerID)
	turns := buildTurns(speech, speakerIDs, frames[0].index, frames[0].index+len(frames))

	framesBySpeaker := map[int][]*frame{}
	position := 0
	for _, original := range slices.Concat(originals...) {
		position += slices.Index(speech[position:], original)
		framesBySpeaker[speakerIDs[position]] = append(framesBySpeaker[speakerIDs[position]], original)
	}
	return windowAnalysis{Result{turns, mergedSpeakers}, framesBySpeaker}
}

// findVoices returns one voice per speaker in phrases.
func findVoices(phrases []phrase) []*Voice {
	speech := slices.Concat(phrases...)
	voices := reestimateVoices(speech, clusterPhrases(phrases))
	voices = reestimateVoices(speech, listModels(voices))
	return reestimateVoices(speech, listModels(mergeSameVoices(voices)))
}

// matchSpeakers merges a window's voices with those of the earlier speakers, and returns them all.
func (d *Diarizer) matchSpeakers(windowVoices []*Voice) []*Voice {
	var voices []*Voice
	for _, speakerID := range slices.Sorted(maps.Keys(d.state.Speakers)) {
		voices = append(voices, d.state.Speakers[speakerID])
	}
	// Merging keeps the order, so the limit only drops new voices, whose speech goes to the closest speaker.
	voices = mergeSameVoices(append(voices, windowVoices...))
	return voices[:min(len(voices), maxSpeakerCount)]
}

// identifySpeakers converts labels, which are indexes of voices, to speaker IDs. A voice keeps the lowest
// ID among its earlier speakers, and new voices are numbered after lastSpeakerID in order of appearance.
func identifySpeakers(voices []*Voice, labels []int, lastSpeakerID int) (speakerIDs []int, mergedSpeakers map[int]int) {
	mergedSpeakers = map[int]int{}
	idByLabel := make([]int, len(voices))
	for label, voice := range voices {
		for _, speakerID := range slices.Sorted(slices.Values(voice.SpeakerIDs)) {
			if idByLabel[label] == 0 {
				idByLabel[label] = speakerID
			} else {
				mergedSpeakers[speakerID] = idByLabel[label]
			}
		}
	}
	speakerIDs = make([]int, len(labels))
	for position, label := range labels {
		if idByLabel[label] == 0 {
			lastSpeakerID++
			idByLabel[label] = lastSpeakerID
		}
		speakerIDs[position] = idByLabel[label]
	}
	return speakerIDs, mergedSpeakers
}

// commitFrames adds the first frameCount frames to their speakers' voices and discards them.
func (d *Diarizer) commitFrames(analysis windowAnalysis, frameCount int) Result {
	d.state.CommittedMs += frameCount * frameMs
	for _, turn := range analysis.Turns {
		d.state.LastSpeakerID = max(d.state.LastSpeakerID, turn.SpeakerID)
	}

	speakers := map[int]*Voice{}
	addVoice := func(speakerID int, voice Voice) {
		if existing, exists := speakers[speakerID]; exists {
			voice = *combineVoices(existing, &voice)
		}
		voice.SpeakerIDs = []int{speakerID}
		speakers[speakerID] = &voice
	}
	for _, speakerID := range slices.Sorted(maps.Keys(d.state.Speakers)) {
		addVoice(cmp.Or(analysis.MergedSpeakers[speakerID], speakerID), *d.state.Speakers[speakerID])
	}
	isUncommitted := func(candidate *frame) bool { return candidate.index*frameMs >= d.state.CommittedMs }
	for speakerID, frames := range analysis.framesBySpeaker {
		if frames = slices.DeleteFunc(frames, isUncommitted); len(frames) > 0 {
			addVoice(speakerID, *buildVoice(frames))
		}
	}
	d.state.Speakers = speakers
	d.frames = slices.Delete(d.frames, 0, frameCount)
	return analysis.Result
}
