package diarization

import "slices"

const (
	// repeatBlockFrames is the amount of speech that is compared at a time.
	repeatBlockFrames = 40
	// maxRepeatDistance is the mean squared distance between the frames of two copies of a sound. It allows
	// for a shift of half a frame; two utterances of one word are much further apart.
	maxRepeatDistance = 16.0
)

// dropRepeats returns phrases without the speech that is a copy of earlier audio in frames, such as a clip
// that is played twice. Copies are each other's nearest neighbours, and would pass for a voice of their own.
func dropRepeats(frames []frame, phrases []phrase) []phrase {
	var originals []phrase
	for _, candidate := range phrases {
		var original phrase
		for block := range splitEvenly(candidate, repeatBlockFrames) {
			if !isRepeat(frames, block) {
				original = append(original, block...)
			}
		}
		if len(original) > 0 {
			originals = append(originals, original)
		}
	}
	if len(originals) == 0 { // A steady tone repeats itself.
		return phrases
	}
	return originals
}

func isRepeat(frames []frame, block []*frame) bool {
	maxDistance := maxRepeatDistance * float64(len(block))
	for lag := minNeighborGapFrames; lag <= block[0].index-frames[0].index; lag++ {
		distance := 0.0
		exceedsLimit := slices.ContainsFunc(block, func(current *frame) bool {
			distance += computeSquaredDistance(current.cepstrum[:], frames[current.index-frames[0].index-lag].cepstrum[:])
			return distance > maxDistance
		})
		if !exceedsLimit {
			return true
		}
	}
	return false
}
