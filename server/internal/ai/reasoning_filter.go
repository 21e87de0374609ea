package ai

import (
	"strings"
	"unicode"
)

const (
	reasoningStart = "<think>"
	reasoningEnd   = "</think>"
)

// reasoningFilter removes the <think> block and the white space that some models put before their
// answer. A tag may be split across pieces.
type reasoningFilter struct {
	pending          string
	hasAnswerStarted bool
}

// extractAnswer returns the text of the answer that piece adds.
func (f *reasoningFilter) extractAnswer(piece string) string {
	if f.hasAnswerStarted {
		return piece
	}
	f.pending = strings.TrimLeftFunc(f.pending+piece, unicode.IsSpace)
	if strings.HasPrefix(reasoningStart, f.pending) {
		return ""
	}
	answer := f.pending
	if strings.HasPrefix(answer, reasoningStart) {
		_, answer, _ = strings.Cut(answer, reasoningEnd)
		answer = strings.TrimLeftFunc(answer, unicode.IsSpace)
	}
	f.hasAnswerStarted = answer != ""
	return answer
}
