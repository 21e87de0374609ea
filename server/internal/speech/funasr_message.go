package speech

import (
	"encoding/json"
	"slices"
	"strings"

	"dialpost.example/server/internal/textjoin"
)

// funASRMessage is a result from the server. The types of its two time fields depend on the models loaded.
type funASRMessage struct {
	Mode    string `json:"mode"`
	Text    string `json:"text"`
	IsFinal bool   `json:"is_final"`
	// Timestamp is a string that contains JSON pairs of milliseconds, or a number, or absent.
	Timestamp json.RawMessage `json:"timestamp"`
	// Clauses is an array of funASRClause, or an empty string, or absent.
	Clauses json.RawMessage `json:"stamp_sents"`
}

type funASRClause struct {
	// Tokens is words and Han characters, separated by spaces.
	Tokens      string `json:"text_seg"`
	Punctuation string `json:"punc"`
	StartMs     int    `json:"start"`
	EndMs       int    `json:"end"`
}

// listFragments returns a finished utterance with the finest times that the message has. Without any, the
// utterance spans defaultStartMs to defaultEndMs.
func (m funASRMessage) listFragments(defaultStartMs, defaultEndMs int) []Fragment {
	if fragments := m.listClauses(); len(fragments) > 0 {
		return fragments
	}
	utterance := Fragment{defaultStartMs, defaultEndMs, strings.TrimSpace(m.Text)}
	if utterance.Text == "" {
		return nil
	}
	var encoded string
	var intervals [][2]int
	if json.Unmarshal(m.Timestamp, &encoded) == nil && json.Unmarshal([]byte(encoded), &intervals) == nil && len(intervals) > 0 {
		utterance.StartMs, utterance.EndMs = intervals[0][0], intervals[len(intervals)-1][1]
	}
	return []Fragment{utterance}
}

// listClauses returns nil unless every clause has valid times.
func (m funASRMessage) listClauses() []Fragment {
	var clauses []funASRClause
	lacksTimes := func(clause funASRClause) bool { return clause.StartMs < 0 || clause.EndMs <= clause.StartMs }
	if json.Unmarshal(m.Clauses, &clauses) != nil || slices.ContainsFunc(clauses, lacksTimes) {
		return nil
	}
	fragments := make([]Fragment, len(clauses))
	for index, clause := range clauses {
		text := ""
		for token := range strings.FieldsSeq(clause.Tokens) {
			text = textjoin.Append(text, token)
		}
		fragments[index] = Fragment{clause.StartMs, clause.EndMs, text + clause.Punctuation}
	}
	return fragments
}
