package mailhtml

import (
	"html"
	"regexp"
	"strings"
)

const (
	maxQuoteDepth   = 16
	maxLinksPerLine = 1000
	// Text past maxMarkupBytes of output gets no links or block quotes, which can multiply its size.
	maxMarkupBytes = 4 << 20
)

// linkPattern matches web and mail addresses. It is ASCII only, because Chinese text follows a URL
// without a space.
var linkPattern = regexp.MustCompile(
	`(?i)\b(?:(?:https?://|www\.)[a-z0-9][a-z0-9._~:/?#\[\]@!$&'()*+,;=%|-]*|[a-z0-9][a-z0-9._%+-]*@[a-z0-9-]+(?:\.[a-z0-9-]+)+)`)

var lineEndingNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// FromText converts plain text to safe HTML. White space is kept, addresses become links, and lines
// quoted with ">" become block quotes.
func FromText(text string) string {
	text = strings.TrimRight(strings.TrimLeft(lineEndingNormalizer.Replace(text), "\n"), " \t\n")
	if text == "" {
		return ""
	}
	var output strings.Builder
	output.WriteString(`<div dir="auto" style="white-space:pre-wrap;overflow-wrap:anywhere">`)
	openDepth, separator := 0, ""
	for line := range strings.SplitSeq(text, "\n") {
		if output.Len() > maxMarkupBytes {
			output.WriteString("\n" + html.EscapeString(line))
			continue
		}
		depth, content := cutQuotePrefix(line)
		if depth != openDepth {
			separator = strings.Repeat(`<blockquote type="cite">`, max(depth-openDepth, 0)) +
				strings.Repeat("</blockquote>", max(openDepth-depth, 0))
		}
		output.WriteString(separator)
		writeLinkedText(&output, content)
		openDepth, separator = depth, "<br>"
	}
	output.WriteString(strings.Repeat("</blockquote>", openDepth) + "</div>")
	return output.String()
}

func cutQuotePrefix(line string) (depth int, content string) {
	for depth < maxQuoteDepth && strings.HasPrefix(line, ">") {
		line = strings.TrimPrefix(line[1:], " ")
		depth++
	}
	return depth, line
}

func writeLinkedText(output *strings.Builder, line string) {
	offset := 0
	if strings.Contains(line, "://") || strings.Contains(line, "@") || strings.Contains(line, "www.") {
		for _, match := range linkPattern.FindAllStringIndex(line, maxLinksPerLine) {
			label := trimTrailingPunctuation(line[match[0]:match[1]])
			target := normalizeLink(label)
			if target == "" {
				target = "mailto:" + label
			}
			output.WriteString(html.EscapeString(line[offset:match[0]]))
			output.WriteString(`<a href="` + html.EscapeString(target) + `" target="_blank" rel="noopener noreferrer">`)
			output.WriteString(html.EscapeString(label) + "</a>")
			offset = match[0] + len(label)
		}
	}
	output.WriteString(html.EscapeString(line[offset:]))
}

// trimTrailingPunctuation removes the punctuation of the sentence around link. A closing bracket
// stays if link also holds the opening one.
func trimTrailingPunctuation(link string) string {
	punctuation := ".,;:!?'*"
	if !strings.Contains(link, "(") {
		punctuation += ")"
	}
	if !strings.Contains(link, "[") {
		punctuation += "]"
	}
	return strings.TrimRight(link, punctuation)
}
