package diarization

import (
	"cmp"
	"math"
	"slices"
)

const (
	maxExemplarCount = 400
	// quietFrameRatio is the share of a voice's frames, the quietest, that yields no exemplars: they are
	// mostly consonants and noise, which sound alike for everyone.
	quietFrameRatio = 0.4
	// minNeighborGapFrames keeps a frame from being matched with another frame of the same word.
	minNeighborGapFrames = 50
	// Two voices whose overlap is above sameVoiceOverlap are one speaker. The overlap of a short voice is
	// less certain, so its threshold is lower by shortVoiceAllowance divided by its frame count.
	sameVoiceOverlap    = 0.58
	shortVoiceAllowance = 70.0
)

// Exemplar is one frame that represents a voice.
type Exemplar struct {
	// FrameIndex counts from the start of the recording.
	FrameIndex int
	Vector     featureVector
}

// Voice describes the speech of one speaker in a bounded size.
type Voice struct {
	Statistics Statistics
	Exemplars  []Exemplar
	// SpeakerIDs are the speakers of committed windows whose speech the voice contains.
	SpeakerIDs []int
}

// buildVoice describes frames, which are speech in chronological order.
func buildVoice(frames []*frame) *Voice {
	voice := &Voice{}
	for _, speechFrame := range frames {
		voice.Statistics.addFrame(&speechFrame.cepstrum)
	}
	byEnergy := slices.SortedFunc(slices.Values(frames), func(first, second *frame) int {
		return cmp.Compare(first.energyDB, second.energyDB)
	})
	for _, loudFrame := range sampleEvenly(byEnergy[int(quietFrameRatio*float64(len(frames))):], maxExemplarCount) {
		voice.Exemplars = append(voice.Exemplars, Exemplar{loudFrame.index, loudFrame.cepstrum})
	}
	return voice
}

// combineVoices returns the voice of first's and second's speech together.
func combineVoices(first, second *Voice) *Voice {
	union := &Voice{
		Statistics: *combineStatistics(&first.Statistics, &second.Statistics),
		SpeakerIDs: slices.Concat(first.SpeakerIDs, second.SpeakerIDs),
	}
	firstCount := int(maxExemplarCount * first.Statistics.FrameCount / union.Statistics.FrameCount)
	union.Exemplars = slices.Concat(
		sampleEvenly(first.Exemplars, firstCount), sampleEvenly(second.Exemplars, maxExemplarCount-firstCount))
	return union
}

// mergeSameVoices merges voices until each that remains is a different speaker.
func mergeSameVoices(voices []*Voice) []*Voice {
	return mergeClosestPairs(voices, combineVoices, func(first, second *Voice) float64 {
		frameCount := min(first.Statistics.FrameCount, second.Statistics.FrameCount)
		overlap := computeOverlap(first, second)
		if overlap < sameVoiceOverlap-shortVoiceAllowance/frameCount {
			return 0
		}
		return -overlap
	})
}

// computeOverlap counts the exemplars whose nearest neighbour belongs to the other voice, relative to the
// count that chance would give: about 1 for the same speaker, and near 0 for unlike speakers. It compares
// each sound with the same sound, so unlike a distance between Gaussians it hardly depends on the words.
func computeOverlap(first, second *Voice) float64 {
	var actualCount, chanceCount float64
	for _, pair := range [][2]*Voice{{first, second}, {second, first}} {
		for index := range pair[0].Exemplars {
			exemplar := &pair[0].Exemplars[index]
			ownDistance, ownCount := findNearestNeighbor(exemplar, pair[0].Exemplars)
			otherDistance, otherCount := findNearestNeighbor(exemplar, pair[1].Exemplars)
			if otherDistance < ownDistance {
				actualCount++
			}
			chanceCount += otherCount / max(ownCount+otherCount, 1)
		}
	}
	if chanceCount == 0 {
		return 1
	}
	return actualCount / chanceCount
}

// findNearestNeighbor returns the distance from exemplar to the nearest of the candidates that are far
// enough from it in time, and the number of those.
func findNearestNeighbor(exemplar *Exemplar, candidates []Exemplar) (distance, candidateCount float64) {
	distance = math.Inf(1)
	for index := range candidates {
		if gap := candidates[index].FrameIndex - exemplar.FrameIndex; max(gap, -gap) < minNeighborGapFrames {
			continue
		}
		candidateCount++
		// The first coefficients vary most, so they alone rule out most candidates.
		const leadingCount = 6
		vector, candidate := &exemplar.Vector, &candidates[index].Vector
		if sum := computeSquaredDistance(vector[:leadingCount], candidate[:leadingCount]); sum < distance {
			distance = min(distance, sum+computeSquaredDistance(vector[leadingCount:], candidate[leadingCount:]))
		}
	}
	return distance, candidateCount
}

func computeSquaredDistance(first, second []float64) (sum float64) {
	for index, value := range first {
		difference := value - second[index]
		sum += difference * difference
	}
	return sum
}

// sampleEvenly returns at most maxCount of items, evenly spaced.
func sampleEvenly[Item any](items []Item, maxCount int) []Item {
	sample := make([]Item, min(len(items), maxCount))
	for index := range sample {
		sample[index] = items[index*len(items)/len(sample)]
	}
	return sample
}
