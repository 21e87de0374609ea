package mailhtml

import (
	"strconv"
	"strings"
	"unicode"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// ToText converts markup to the plain text of a text/plain alternative. Block quotes are prefixed
// with ">", list items are marked, and a link's target follows its label.
func ToText(markup string) string {
	return extractText(markup, true)
}

// extractText works on tokens and builds no tree, so it reads markup of any depth.
func extractText(markup string, includesLinkTargets bool) string {
	writer := textWriter{includesLinkTargets: includesLinkTargets}
	tokenizer := html.NewTokenizer(strings.NewReader(markup))
	isInRawText := false
	for tokenType := tokenizer.Next(); tokenType != html.ErrorToken; tokenType = tokenizer.Next() {
		if tokenType == html.TextToken {
			if !isInRawText {
				writer.writeText(string(tokenizer.Text()))
			}
			continue
		}
		name, _ := tokenizer.TagName()
		element := atom.Lookup(name)
		isStart := tokenType != html.EndTagToken
		isInRawText = isStart && (element == atom.Script || element == atom.Style || element == atom.Title)
		writer.writeLayout(element)
		if isStart {
			writer.openElement(element, tokenizer)
		} else {
			writer.closeElement(element)
		}
	}
	return writer.output.String()
}

// textWriter defers white space until the next visible character, so that it collapses as in a browser.
type textWriter struct {
	includesLinkTargets bool
	output              strings.Builder
	pendingLineBreaks   int
	hasPendingSpace     bool
	pendingListMarker   string
	quoteDepth          int
	preformattedDepth   int
	// listCounters holds the next number of each open list, or 0 for a bulleted list.
	listCounters []int
	linkTarget   string
	linkStart    int
}

func (w *textWriter) writeLayout(element atom.Atom) {
	switch element {
	case atom.Br:
		w.pendingLineBreaks++
	case atom.P, atom.H1, atom.H2, atom.H3, atom.H4, atom.H5, atom.H6, atom.Hr, atom.Pre:
		w.pendingLineBreaks = max(w.pendingLineBreaks, 2)
	case atom.Div, atom.Li, atom.Ul, atom.Ol, atom.Tr, atom.Table, atom.Blockquote, atom.Dt, atom.Dd, atom.Center,
		atom.Section, atom.Article, atom.Header, atom.Footer, atom.Address, atom.Figure, atom.Caption:
		w.pendingLineBreaks = max(w.pendingLineBreaks, 1)
	case atom.Td, atom.Th:
		w.hasPendingSpace = true
	default:
	}
}

func (w *textWriter) openElement(element atom.Atom, tokenizer *html.Tokenizer) {
	switch element {
	case atom.Blockquote:
		w.quoteDepth++
	case atom.Pre:
		w.preformattedDepth++
	case atom.Ul:
		w.listCounters = append(w.listCounters, 0)
	case atom.Ol:
		w.listCounters = append(w.listCounters, 1)
	case atom.Li:
		w.pendingListMarker = "- "
		if last := len(w.listCounters) - 1; last >= 0 && w.listCounters[last] > 0 {
			w.pendingListMarker = strconv.Itoa(w.listCounters[last]) + ". "
			w.listCounters[last]++
		}
	case atom.A:
		if w.includesLinkTargets {
			w.linkTarget, w.linkStart = readLinkTarget(tokenizer), w.output.Len()
		}
	default:
	}
}

func (w *textWriter) closeElement(element atom.Atom) {
	switch element {
	case atom.Blockquote:
		w.quoteDepth = max(w.quoteDepth-1, 0)
	case atom.Pre:
		w.preformattedDepth = max(w.preformattedDepth-1, 0)
	case atom.Ul, atom.Ol:
		w.listCounters = w.listCounters[:max(len(w.listCounters)-1, 0)]
	case atom.A:
		label := strings.TrimSpace(w.output.String()[w.linkStart:])
		if w.linkTarget != "" && !strings.HasSuffix(w.linkTarget, label) && !strings.HasSuffix(label, w.linkTarget) {
			w.writeText(" (" + w.linkTarget + ")")
		}
		w.linkTarget = ""
	default:
	}
}

func (w *textWriter) writeText(text string) {
	for _, character := range text {
		switch {
		case w.preformattedDepth > 0 && character == '\n':
			w.pendingLineBreaks++
		case w.preformattedDepth == 0 && unicode.IsSpace(character):
			w.hasPendingSpace = true
		default:
			w.flushWhiteSpace()
			w.output.WriteRune(character)
		}
	}
}

func (w *textWriter) flushWhiteSpace() {
	isFirstLine := w.output.Len() == 0
	if isFirstLine || w.pendingLineBreaks > 0 {
		if !isFirstLine {
			w.output.WriteString(strings.Repeat("\n", min(w.pendingLineBreaks, 2)))
		}
		w.output.WriteString(strings.Repeat("> ", min(w.quoteDepth, maxQuoteDepth)) + w.pendingListMarker)
	} else if w.hasPendingSpace {
		w.output.WriteByte(' ')
	}
	w.pendingLineBreaks, w.hasPendingSpace, w.pendingListMarker = 0, false, ""
}

func readLinkTarget(tokenizer *html.Tokenizer) string {
	for {
		name, value, hasMore := tokenizer.TagAttr()
		if string(name) == "href" {
			return normalizeLink(string(value))
		}
		if !hasMore {
			return ""
		}
	}
}
