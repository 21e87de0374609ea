package mimeparse

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"dialpost.example/server/internal/textformat"
)

const maxSnippetLength = 160

// cleanLine returns text as one NFC line with single spaces. It removes control characters, and the
// bidirectional overrides that can disguise a file's extension.
func cleanLine(text string) string {
	visible := strings.Map(func(character rune) rune {
		if unicode.IsControl(character) && !unicode.IsSpace(character) || character == '\u202D' || character == '\u202E' {
			return -1
		}
		return character
	}, text)
	return norm.NFC.String(strings.Join(strings.Fields(visible), " "))
}

// fillerRemover removes the invisible characters with which newsletters pad their preview text.
var fillerRemover = strings.NewReplacer("\u200B", "", "\u200C", "", "\u034F", "", "\u00AD", "", "\uFEFF", "", " \u200D", "")

// BuildSnippet returns the start of text without quoted lines and rules, unless there is nothing else.
func BuildSnippet(text string) string {
	const maxLineLength = 4000
	var snippet strings.Builder
	for line := range strings.Lines(text) {
		line = cleanLine(fillerRemover.Replace(textformat.Truncate(line, maxLineLength)))
		if !strings.HasPrefix(line, ">") && strings.Trim(line, "-=_*~ ") != "" {
			snippet.WriteString(line + " ")
		}
		if utf8.RuneCountInString(snippet.String()) > maxSnippetLength {
			break
		}
	}
	if snippet.Len() == 0 {
		snippet.WriteString(cleanLine(textformat.Truncate(text, maxLineLength)))
	}
	return strings.TrimSpace(textformat.Truncate(snippet.String(), maxSnippetLength))
}

// unwrapFlowed joins the soft line breaks of format=flowed text (RFC 3676). deletesSpace is the
// DelSp parameter.
func unwrapFlowed(text string, deletesSpace bool) string {
	var output strings.Builder
	isParagraphOpen, openQuotePrefix := false, ""
	for line := range strings.Lines(text) {
		line = strings.TrimRight(line, "\r\n")
		content := strings.TrimLeft(line, ">")
		quotePrefix := line[:len(line)-len(content)]
		content = strings.TrimPrefix(content, " ")
		if isParagraphOpen && (quotePrefix != openQuotePrefix || content == "-- ") {
			output.WriteByte('\n')
			isParagraphOpen = false
		}
		if !isParagraphOpen && quotePrefix != "" {
			output.WriteString(quotePrefix + " ")
		}
		isParagraphOpen, openQuotePrefix = strings.HasSuffix(content, " ") && content != "-- ", quotePrefix
		if isParagraphOpen && deletesSpace {
			content = strings.TrimSuffix(content, " ")
		}
		output.WriteString(content)
		if !isParagraphOpen {
			output.WriteByte('\n')
		}
	}
	return output.String()
}
