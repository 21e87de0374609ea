package mailhtml

import (
	"slices"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

const (
	maxTagCount = 100_000
	// maxClonedBytes bounds the formatting elements that tree construction may copy.
	maxClonedBytes    = 32 << 20
	nodeOverheadBytes = 100
)

// formattingElements are reopened by the HTML parser in every following block until they are closed.
var formattingElements = []atom.Atom{
	atom.A, atom.B, atom.Big, atom.Code, atom.Em, atom.Font, atom.I, atom.Nobr, atom.S, atom.Small,
	atom.Strike, atom.Strong, atom.Tt, atom.U,
}

// parseBounded parses source unless its tree would be too large. html.Parse itself refuses more than
// 512 open elements.
func parseBounded(source string) (*html.Node, bool) {
	if isTreeTooLarge(source) {
		return nil, false
	}
	root, err := html.ParseWithOptions(strings.NewReader(source), html.ParseOptionEnableScripting(false))
	return root, err == nil
}

// isTreeTooLarge estimates the size of the tree from the tokens of source.
func isTreeTooLarge(source string) bool {
	tokenizer := html.NewTokenizer(strings.NewReader(source))
	openSizes := map[atom.Atom][]int{}
	tagCount, openBytes, clonedBytes := 0, 0, 0
	for tagCount <= maxTagCount && clonedBytes <= maxClonedBytes {
		tokenType := tokenizer.Next()
		if tokenType == html.ErrorToken {
			return false
		}
		if tokenType == html.TextToken {
			clonedBytes += openBytes
			continue
		}
		tagCount++
		tagSize := len(tokenizer.Raw()) + nodeOverheadBytes
		name, _ := tokenizer.TagName()
		element := atom.Lookup(name)
		if !slices.Contains(formattingElements, element) {
			continue
		}
		sizes := openSizes[element]
		if tokenType != html.EndTagToken {
			openSizes[element] = append(sizes, tagSize)
			openBytes += tagSize
		} else if len(sizes) > 0 {
			openSizes[element] = sizes[:len(sizes)-1]
			openBytes -= sizes[len(sizes)-1]
		}
	}
	return true
}

func findBody(root *html.Node) *html.Node {
	for node := range root.Descendants() {
		if node.DataAtom == atom.Body && node.Namespace == "" {
			return node
		}
	}
	return nil
}

// collectStyleText joins the style elements under root that apply to a phone screen.
func collectStyleText(root *html.Node) string {
	var text strings.Builder
	for node := range root.Descendants() {
		if node.DataAtom == atom.Style && node.FirstChild != nil && matchesMedia(getAttribute(node, "media")) {
			text.WriteString(node.FirstChild.Data)
			text.WriteByte('\n')
		}
	}
	return text.String()
}

func getAttribute(element *html.Node, name string) string {
	for _, attribute := range element.Attr {
		if attribute.Key == name {
			return attribute.Val
		}
	}
	return ""
}

// setAttribute replaces every attribute called name. An empty value only removes them.
func setAttribute(element *html.Node, name, value string) {
	element.Attr = slices.DeleteFunc(element.Attr, func(attribute html.Attribute) bool { return attribute.Key == name })
	if value != "" {
		element.Attr = append(element.Attr, html.Attribute{Key: name, Val: value})
	}
}
