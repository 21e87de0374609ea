package search

import "slices"

// maxTokenCount distinct tokens end the indexing of a document's text. A novel has about half as many words.
const maxTokenCount = 60_000

// Indexer collects the distinct tokens of one document.
type Indexer struct {
	key []byte
	// tokens may hold duplicates until removeDuplicates runs.
	tokens Tokens
	isFull bool
}

// NewIndexer returns an empty Indexer that hashes with a user's search key.
func NewIndexer(key []byte) *Indexer {
	return &Indexer{key: key, tokens: make(Tokens, 0, 64)}
}

// AddText makes text findable by its whole words, and by any substring in a script without spaces.
func (ix *Indexer) AddText(text string) {
	ix.addTerms(text, ix.addToken)
}

// AddPrefixes is AddText for names, addresses and titles, which the start of a word also finds.
func (ix *Indexer) AddPrefixes(text string) {
	ix.addTerms(text, func(word string) {
		for end := range word[:min(len(word), maxWordLength)] {
			ix.addToken(word[:end])
		}
		ix.addToken(word)
	})
}

// AddTokens adds tokens that do not stand for words.
func (ix *Indexer) AddTokens(tokens ...int64) {
	ix.tokens = append(ix.tokens, tokens...)
}

// Tokens returns the collected tokens in ascending order, which spares PostgreSQL a sort.
func (ix *Indexer) Tokens() Tokens {
	ix.removeDuplicates()
	return slices.Clip(ix.tokens)
}

func (ix *Indexer) removeDuplicates() {
	slices.Sort(ix.tokens)
	ix.tokens = slices.Compact(ix.tokens)
	ix.isFull = len(ix.tokens) >= maxTokenCount
}

func (ix *Indexer) addTerms(text string, addWord func(string)) {
	var beforePrevious, previous string
	for current := range splitTerms(foldText(text)) {
		if current.isUnspaced {
			ix.addUnspacedRun(current.text)
		} else {
			addWord(current.text)
			addAlphanumericParts(current.text, addWord)
		}
		if phoneNumber, found := joinPhoneNumber(beforePrevious, previous, current.text); found {
			addWord(phoneNumber)
		}
		beforePrevious, previous = previous, current.text
	}
}

// addAlphanumericParts adds "g" and "7315" for "g7315". A word of many parts is an opaque code, and is left whole.
func addAlphanumericParts(word string, addWord func(string)) {
	const maxPartCount = 3
	parts := make([]string, 0, maxPartCount)
	start := 0
	for index := 1; index <= len(word); index++ {
		if index < len(word) && isDigit(word[index]) == isDigit(word[start]) {
			continue
		}
		if len(parts) == maxPartCount {
			return
		}
		parts, start = append(parts, word[start:index]), index
	}
	if len(parts) > 1 {
		for _, part := range parts {
			addWord(part)
		}
	}
}

func (ix *Indexer) addUnspacedRun(run string) {
	for _, character := range run {
		ix.addToken(string(character))
	}
	for bigram := range splitBigrams(run) {
		ix.addToken(bigram)
	}
}

func (ix *Indexer) addToken(token string) {
	if token == "" || ix.isFull {
		return
	}
	if ix.tokens = append(ix.tokens, hashToken(ix.key, token)); len(ix.tokens) >= 2*maxTokenCount {
		ix.removeDuplicates()
	}
}
