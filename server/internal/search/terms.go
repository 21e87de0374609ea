// Package search turns text into keyed 64-bit tokens, so that PostgreSQL can index
// encrypted content without holding any of its words.
package search

import (
	"iter"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// maxWordLength bounds a token in bytes. Longer words are compared by their first bytes.
const maxWordLength = 40

// term is a maximal run of folded text: a word, or characters of a script written without spaces.
type term struct {
	text       string
	isUnspaced bool
}

// undecomposedLetters maps letters whose accent Unicode does not encode as a combining mark.
var undecomposedLetters = map[rune]rune{'ø': 'o', 'đ': 'd', 'ł': 'l', 'ı': 'i'}

// foldText removes the differences of case, width and accents, and drops invisible format characters.
func foldText(text string) string {
	if !strings.ContainsFunc(text, needsNormalization) {
		return strings.Map(foldSimpleCharacter, text)
	}
	decomposed := cases.Fold().String(norm.NFKD.String(text))
	return norm.NFC.String(strings.Map(stripAccent, decomposed))
}

// needsNormalization is false for the characters of ordinary English and Chinese text, which fold much faster
// one at a time.
func needsNormalization(character rune) bool {
	return character >= utf8.RuneSelf && !isCommonHan(character) && !isFullWidthASCII(character) &&
		!strings.ContainsRune("。、《》【】「」“”‘’—", character)
}

func foldSimpleCharacter(character rune) rune {
	if isFullWidthASCII(character) {
		character -= '！' - '!'
	}
	if character >= utf8.RuneSelf {
		return character
	}
	return unicode.ToLower(character)
}

func isFullWidthASCII(character rune) bool {
	return character >= '！' && character <= '～'
}

func stripAccent(character rune) rune {
	if character < utf8.RuneSelf || isCommonHan(character) {
		return character
	}
	isCombiningAccent := character >= 0x0300 && character <= 0x036f
	if isCombiningAccent || unicode.In(character, unicode.Cf, unicode.Variation_Selector) {
		return -1
	}
	if base, found := undecomposedLetters[character]; found {
		return base
	}
	return character
}

func isCommonHan(character rune) bool {
	return character >= 0x4e00 && character <= 0x9fff
}

type characterClass int

const (
	classSeparator characterClass = iota
	classWord
	classUnspaced
)

func classifyCharacter(character rune) characterClass {
	const prolongedSoundMark = 'ー'
	switch {
	case isCommonHan(character):
		return classUnspaced
	case !unicode.IsLetter(character) && !unicode.IsDigit(character) && !unicode.IsMark(character):
		return classSeparator
	case character < utf8.RuneSelf:
		return classWord
	case character == prolongedSoundMark,
		unicode.In(character, unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Hangul, unicode.Thai):
		return classUnspaced
	default:
		return classWord
	}
}

// splitTerms yields the terms of folded text. Punctuation only separates them.
func splitTerms(folded string) iter.Seq[term] {
	return func(yield func(term) bool) {
		start, class := 0, classSeparator
		for index, character := range folded {
			nextClass := classifyCharacter(character)
			if nextClass == class {
				continue
			}
			if class != classSeparator && !yield(term{folded[start:index], class == classUnspaced}) {
				return
			}
			start, class = index, nextClass
		}
		if class != classSeparator {
			yield(term{folded[start:], class == classUnspaced})
		}
	}
}

// splitBigrams yields each pair of adjacent characters of run.
func splitBigrams(run string) iter.Seq[string] {
	return func(yield func(string) bool) {
		previous := -1
		for index, character := range run {
			if previous >= 0 && !yield(run[previous:index+utf8.RuneLen(character)]) {
				return
			}
			previous = index
		}
	}
}

func isDigit(character byte) bool {
	return character >= '0' && character <= '9'
}

// joinPhoneNumber returns the 11 digits of a mobile number that is written as 138 0013 8000.
func joinPhoneNumber(first, second, third string) (string, bool) {
	if len(first) != 3 || len(second) != 4 || len(third) != 4 || first[0] != '1' {
		return "", false
	}
	joined := first + second + third
	return joined, strings.Trim(joined, "0123456789") == ""
}
