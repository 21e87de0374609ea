package mimeparse

import (
	"regexp"
	"strings"
)

// encodedWordPattern matches an RFC 2047 encoded word, with an optional RFC 2231 language. It also
// accepts spaces in the text, and a last word whose terminator was cut off.
var encodedWordPattern = regexp.MustCompile(`=\?([^?*\s]*)(?:\*[^?\s]*)?\?([bBqQ])\?(.*?)(?:\?=|\??$)`)

// decodeWords decodes the encoded words in field. Senders split a multi-byte character across
// words, so adjacent words in one charset are joined as bytes before they are converted.
func decodeWords(field string) string {
	if !strings.Contains(field, "=?") {
		return field
	}
	var output strings.Builder
	var pending []byte
	pendingCharset, offset := "", 0
	for _, match := range encodedWordPattern.FindAllStringSubmatchIndex(field, -1) {
		gap, charset := field[offset:match[0]], field[match[2]:match[3]]
		isAdjacent := offset > 0 && strings.TrimSpace(gap) == ""
		if !isAdjacent || !strings.EqualFold(charset, pendingCharset) {
			output.WriteString(decodeText(pending, pendingCharset, ""))
			pending = nil
		}
		if !isAdjacent {
			output.WriteString(gap)
		}
		pending = append(pending, decodeWordText(field[match[4]], field[match[6]:match[7]])...)
		pendingCharset, offset = charset, match[1]
	}
	return output.String() + decodeText(pending, pendingCharset, "") + field[offset:]
}

func decodeWordText(encoding byte, text string) []byte {
	if encoding == 'b' || encoding == 'B' {
		return decodeBase64([]byte(text))
	}
	return decodeHexEscapes([]byte(strings.ReplaceAll(text, "_", " ")), '=')
}
