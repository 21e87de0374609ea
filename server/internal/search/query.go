package search

import (
	"slices"
	"strings"
	"unicode/utf8"
)

// The number of characters that an excerpt keeps before the match, and in all.
const (
	excerptLeadLength = 16
	excerptLength     = 160
)

// Query is the terms that a document must all have. It has no operators.
type Query struct {
	terms []term
}

// ParseQuery splits what a user typed into terms.
func ParseQuery(text string) Query {
	var terms []term
	for current := range splitTerms(foldText(text)) {
		if count := len(terms); count >= 2 {
			if phoneNumber, found := joinPhoneNumber(terms[count-2].text, terms[count-1].text, current.text); found {
				terms, current = terms[:count-2], term{text: phoneNumber}
				if count > 2 && terms[count-3].text == "86" {
					terms = terms[:count-3]
				}
			}
		}
		terms = append(terms, current)
	}
	return Query{terms: terms}
}

// IsEmpty reports whether the query has no letter or digit.
func (q Query) IsEmpty() bool {
	return len(q.terms) == 0
}

// Tokens returns the tokens that a matching document contains.
func (q Query) Tokens(key []byte) Tokens {
	var tokens Tokens
	for _, current := range q.terms {
		if !current.isUnspaced || utf8.RuneCountInString(current.text) == 1 {
			tokens = append(tokens, hashToken(key, current.text))
			continue
		}
		for bigram := range splitBigrams(current.text) {
			tokens = append(tokens, hashToken(key, bigram))
		}
	}
	slices.Sort(tokens)
	return slices.Compact(tokens)
}

// Matches reports whether text shows any term of the query.
func (q Query) Matches(text string) bool {
	return q.findMatch(foldText(text)) >= 0
}

// Excerpt returns one line of text that starts shortly before a term of the query, or false if text has none.
func (q Query) Excerpt(text string) (string, bool) {
	lineOffset := 0
	for line := range strings.Lines(text) {
		folded := foldText(line)
		if index := q.findMatch(folded); index >= 0 {
			// Folding nearly always keeps the character count, so the position carries over to the original.
			return cutExcerpt(text[lineOffset:], utf8.RuneCountInString(folded[:index])), true
		}
		lineOffset += len(line)
	}
	return "", false
}

// findMatch returns the byte index of a term in folded, or -1. A word matches only at the start of a word.
func (q Query) findMatch(folded string) int {
	for _, current := range q.terms {
		for offset := 0; ; {
			index := strings.Index(folded[offset:], current.text)
			if index < 0 {
				break
			}
			index += offset
			previous, _ := utf8.DecodeLastRuneInString(folded[:index])
			if current.isUnspaced || isDigit(current.text[0]) || classifyCharacter(previous) != classWord {
				return index
			}
			offset = index + len(current.text)
		}
	}
	return -1
}

func cutExcerpt(text string, matchPosition int) string {
	characters := []rune(text[:min(len(text), (matchPosition+excerptLength)*utf8.UTFMax)])
	matchPosition = min(matchPosition, len(characters))
	start := max(0, matchPosition-excerptLeadLength)
	prefix := ""
	if start > 0 {
		prefix = "…"
		start += slices.Index(characters[start:matchPosition], ' ') + 1
	}
	end := min(len(characters), start+excerptLength)
	return prefix + strings.Join(strings.Fields(string(characters[start:end])), " ")
}
