package search

import (
	"slices"
	"strings"
	"unicode/utf8"

	"dialpost.example/server/internal/textformat"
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
	// Folding takes most of the time, and most text already has the term in its folded form.
	if index := q.findMatch(text); index >= 0 {
		return cutExcerpt(text, index), true
	}
	lineOffset := 0
	for line := range strings.Lines(text) {
		folded := foldText(line)
		if index := q.findMatch(folded); index >= 0 {
			// Folding nearly always keeps the character count, so the position carries over to the original.
			return cutExcerpt(text, lineOffset+len(textformat.Truncate(line, utf8.RuneCountInString(folded[:index])))), true
		}
		lineOffset += len(line)
	}
	return "", false
}

// findMatch returns the byte index of a term in text, or -1. A word matches only at the start of a word.
func (q Query) findMatch(text string) int {
	for _, current := range q.terms {
		for offset := 0; ; {
			index := strings.Index(text[offset:], current.text)
			if index < 0 {
				break
			}
			index += offset
			previous, _ := utf8.DecodeLastRuneInString(text[:index])
			if current.isUnspaced || isDigit(current.text[0]) || classifyCharacter(previous) != classWord {
				return index
			}
			offset = index + len(current.text)
		}
	}
	return -1
}

// cutExcerpt starts on the line of the byte at matchIndex, and at the start of a word where there is one.
func cutExcerpt(text string, matchIndex int) string {
	lineStart := strings.LastIndexByte(text[:matchIndex], '\n') + 1
	start := matchIndex
	for range excerptLeadLength {
		_, byteCount := utf8.DecodeLastRuneInString(text[lineStart:start])
		start -= byteCount
	}
	prefix := ""
	if start > lineStart {
		prefix = "…"
		start += strings.IndexByte(text[start:matchIndex], ' ') + 1
	}
	return prefix + strings.Join(strings.Fields(textformat.Truncate(text[start:], excerptLength)), " ")
}
