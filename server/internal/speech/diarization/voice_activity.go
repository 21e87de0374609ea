package diarization

import (
	"iter"
	"slices"
)

const (
	// The two thresholds lie at these fractions of the way from the noise level to the speech level. A frame
	// above the lower one is speech, provided that its phrase has minLoudFrames above the upper one.
	lowerThresholdRatio = 0.3
	upperThresholdRatio = 0.5
	minLoudFrames       = 10
	// minDynamicRangeDB keeps steady noise from counting as speech when nobody speaks.
	minDynamicRangeDB = 12.0
	// maxDynamicRangeDB keeps digital silence from pulling the thresholds under the room's noise.
	maxDynamicRangeDB = 45.0
	// minPauseFrames is the shortest gap that separates two phrases.
	minPauseFrames = 30
)

// phrase is the speech frames between two pauses.
type phrase []*frame

// detectPhrases finds the speech in frames by its energy, and leaves out breaths, clicks and knocks.
func detectPhrases(frames []frame) []phrase {
	if len(frames) == 0 {
		return nil
	}
	noiseDB, rangeDB := estimateLevels(frames)
	var phrases []phrase
	previousIndex := -minPauseFrames - 1
	for index := range frames {
		if frames[index].energyDB < noiseDB+lowerThresholdRatio*rangeDB {
			continue
		}
		if index-previousIndex > minPauseFrames {
			phrases = append(phrases, nil)
		}
		phrases[len(phrases)-1] = append(phrases[len(phrases)-1], &frames[index])
		previousIndex = index
	}
	return slices.DeleteFunc(phrases, func(candidate phrase) bool {
		return candidate.countFramesAbove(noiseDB+upperThresholdRatio*rangeDB) < minLoudFrames
	})
}

// estimateLevels returns the noise level, and how far above it the speech level lies.
func estimateLevels(frames []frame) (noiseDB, rangeDB float64) {
	energies := make([]float64, len(frames))
	for index := range frames {
		energies[index] = frames[index].energyDB
	}
	slices.Sort(energies)
	speechDB := energies[len(energies)*95/100]
	noiseDB = max(energies[len(energies)*5/100], speechDB-maxDynamicRangeDB)
	return noiseDB, max(speechDB-noiseDB, minDynamicRangeDB)
}

func (p phrase) countFramesAbove(thresholdDB float64) (frameCount int) {
	for _, current := range p {
		if current.energyDB >= thresholdDB {
			frameCount++
		}
	}
	return frameCount
}

// splitEvenly cuts a phrase into equal parts of about frameCount frames.
func splitEvenly(frames phrase, frameCount int) iter.Seq[phrase] {
	partCount := max(1, (len(frames)+frameCount/2)/frameCount)
	return slices.Chunk(frames, (len(frames)+partCount-1)/partCount)
}
