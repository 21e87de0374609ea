package mailhtml

import (
	"slices"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// parseBounded parses source unless its tree would be too large. html.Parse itself refuses more than
// 512 open elements.
func parseBounded(source string) (*html.Node, bool) {
	if isTooCostlyToParse(source) {
		return nil, false
	}
	root, err := html.ParseWithOptions(strings.NewReader(source), html.ParseOptionEnableScripting(false))
	return root, err == nil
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
