package diarization

const (
	// maxBridgedFrames is the longest pause inside a turn.
	maxBridgedFrames = 120
	// longTurnFrames is the length past which any pause ends a turn, and maxTurnFrames the length at
	// which a turn is cut, so that a monologue becomes paragraphs.
	longTurnFrames = 2000
	maxTurnFrames  = 4000
	// turnPaddingFrames covers the quiet start and end of speech, which energy detection misses.
	turnPaddingFrames = 15
)

// Turn is an interval in which one speaker talks. Speaker IDs count from 1.
type Turn struct {
	SpeakerID int
	StartMs   int
	EndMs     int
}

// buildTurns joins consecutive frames of one speaker. speakerIDs has one element per speech frame, and
// the turns stay between the frames startIndex and endIndex.
func buildTurns(speech []*frame, speakerIDs []int, startIndex, endIndex int) []Turn {
	var turns []Turn
	first := 0
	for next := 1; next <= len(speakerIDs); next++ {
		if next < len(speakerIDs) && speakerIDs[next] == speakerIDs[first] && continuesTurn(speech, first, next) {
			continue
		}
		start := max(speech[first].index-turnPaddingFrames, startIndex)
		if first > 0 {
			start = max(start, findGapCenter(speech, first))
		}
		end := min(speech[next-1].index+1+turnPaddingFrames, endIndex)
		if next < len(speakerIDs) {
			end = min(end, findGapCenter(speech, next))
		}
		turns = append(turns, Turn{speakerIDs[first], start * frameMs, end * frameMs})
		first = next
	}
	return turns
}

// continuesTurn reports whether the speech frame at next belongs to the turn that starts at first.
func continuesTurn(speech []*frame, first, next int) bool {
	length := speech[next].index - speech[first].index
	if length > longTurnFrames {
		return length < maxTurnFrames && !followsPause(speech, next)
	}
	return speech[next].index-speech[next-1].index <= maxBridgedFrames
}

// findGapCenter returns the frame index midway between the speech frame at position and the one before.
func findGapCenter(speech []*frame, position int) int {
	return (speech[position-1].index + 1 + speech[position].index) / 2
}
