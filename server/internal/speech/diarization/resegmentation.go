package diarization

import (
	"gonum.org/v1/gonum/floats"
)

const (
	// The penalties are the log-likelihood that a change of speaker must gain. Most changes are at a pause.
	switchPenaltyInPhrase = 150.0
	switchPenaltyAtPause  = 40.0
	// minVoiceFrames is the least speech that establishes a voice.
	minVoiceFrames = 200
)

// followsPause reports whether speech[position] starts a phrase.
func followsPause(speech []*frame, position int) bool {
	return position == 0 || speech[position].index-speech[position-1].index > minPauseFrames
}

// assignFrames returns, for each speech frame, the index of its model on the most likely path
// (Viterbi). It places speaker changes to the frame, which chunks cannot.
func assignFrames(speech []*frame, models []*Statistics) []int {
	logLikelihoods := make([][]float64, len(models))
	for label, model := range models {
		logLikelihoods[label] = model.computeLogLikelihoods(speech)
	}

	pathScores := make([]float64, len(models))
	predecessors := make([]int, len(speech)*len(models))
	for position := range speech {
		bestLabel := floats.MaxIdx(pathScores)
		switchScore := pathScores[bestLabel] - switchPenaltyInPhrase
		if followsPause(speech, position) {
			switchScore = pathScores[bestLabel] - switchPenaltyAtPause
		}
		for label := range pathScores {
			predecessor := label
			if switchScore > pathScores[label] {
				predecessor, pathScores[label] = bestLabel, switchScore
			}
			predecessors[position*len(models)+label] = predecessor
			pathScores[label] += logLikelihoods[label][position]
		}
	}

	labels := make([]int, len(speech))
	label := floats.MaxIdx(pathScores)
	for position := len(labels) - 1; position >= 0; position-- {
		labels[position] = label
		label = predecessors[position*len(models)+label]
	}
	return labels
}

// reestimateVoices builds a voice from the frames assigned to each model, and drops those with too little
// speech. The largest always remains.
func reestimateVoices(speech []*frame, models []*Statistics) []*Voice {
	framesByLabel := make([][]*frame, len(models))
	largestCount := 0
	for position, label := range assignFrames(speech, models) {
		framesByLabel[label] = append(framesByLabel[label], speech[position])
		largestCount = max(largestCount, len(framesByLabel[label]))
	}
	var voices []*Voice
	for _, frames := range framesByLabel {
		if len(frames) >= min(minVoiceFrames, largestCount) {
			voices = append(voices, buildVoice(frames))
		}
	}
	return voices
}

func listModels(voices []*Voice) []*Statistics {
	models := make([]*Statistics, len(voices))
	for index, voice := range voices {
		models[index] = &voice.Statistics
	}
	return models
}
