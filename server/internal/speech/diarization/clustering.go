package diarization

import (
	"math"
	"slices"
)

const (
	// chunkFrames is the approximate size of the units that are clustered.
	chunkFrames = 150
	// bicPenaltyWeight is low enough to leave several clusters per speaker, each of them pure.
	bicPenaltyWeight = 1.1
)

// cluster is a set of chunks that sound alike.
type cluster struct {
	statistics *Statistics
	// cost is the negative log-likelihood of the frames under their Gaussian, up to a constant.
	cost float64
}

func newCluster(statistics *Statistics) *cluster {
	return &cluster{statistics, statistics.FrameCount * statistics.factorizeCovariance().LogDet() / 2}
}

func combineClusters(first, second *cluster) *cluster {
	return newCluster(combineStatistics(first.statistics, second.statistics))
}

// clusterPhrases cuts phrases into chunks and groups those that sound alike.
func clusterPhrases(phrases []phrase) []*Statistics {
	var chunks []*cluster
	for _, frames := range phrases {
		for chunk := range splitEvenly(frames, chunkFrames) {
			statistics := &Statistics{}
			for _, speechFrame := range chunk {
				statistics.addFrame(&speechFrame.cepstrum)
			}
			chunks = append(chunks, newCluster(statistics))
		}
	}
	var models []*Statistics
	for _, merged := range mergeClosestPairs(chunks, combineClusters, computeDeltaBIC) {
		models = append(models, merged.statistics)
	}
	return models
}

// computeDeltaBIC is negative when, by the Bayesian information criterion, one Gaussian explains two
// clusters better than two do.
func computeDeltaBIC(first, second *cluster) float64 {
	const parameterCount = featureCount + featureCount*(featureCount+1)/2
	union := combineClusters(first, second)
	penalty := parameterCount * math.Log(union.statistics.FrameCount) / 2
	return union.cost - first.cost - second.cost - bicPenaltyWeight*penalty
}

// mergeClosestPairs is agglomerative clustering: it combines the pair of items with the lowest score for
// as long as that score is negative.
func mergeClosestPairs[Item any](
	items []*Item, combine func(first, second *Item) *Item, computeScore func(first, second *Item) float64,
) []*Item {
	items = slices.Clone(items)
	scores := map[[2]*Item]float64{}
	for {
		bestScore, bestFirst, bestSecond := 0.0, -1, -1
		for second := range items {
			for first := range second {
				pair := [2]*Item{items[first], items[second]}
				score, isCached := scores[pair]
				if !isCached {
					score = computeScore(pair[0], pair[1])
					scores[pair] = score
				}
				if score < bestScore {
					bestScore, bestFirst, bestSecond = score, first, second
				}
			}
		}
		if bestFirst < 0 {
			return items
		}
		items[bestFirst] = combine(items[bestFirst], items[bestSecond])
		items = slices.Delete(items, bestSecond, bestSecond+1)
	}
}
