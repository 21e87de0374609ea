// Package textjoin joins recognised words into running text.
package textjoin

import (
	"strings"
	"unicode"
	"unicode/utf8"
)

// Append returns text followed by word, with a space unless either side of the joint is Chinese.
func Append(text, word string) string {
	last, _ := utf8.DecodeLastRuneInString(text)
	next, _ := utf8.DecodeRuneInString(word)
	if text == "" || word == "" || isChinese(last) || isChinese(next) {
		return text + word
	}
	return text + " " + word
}

func isChinese(character rune) bool {
	return unicode.Is(unicode.Han, character) || strings.ContainsRune("，。？！、；：", character)
}
