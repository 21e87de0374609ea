// Package mailhtml turns untrusted mail HTML into a fragment that is safe to embed in the reader,
// a screenshot, a quote or a share page, and converts between HTML and plain text.
package mailhtml

import (
	"regexp"
	"strings"

	"github.com/microcosm-cc/bluemonday"
	"golang.org/x/net/html"
)

// Document is a sanitised mail body.
type Document struct {
	// HTML is a fragment without scripts, forms or style sheets. An image is either an img src or a
	// url("...") in a style attribute, and its scheme is cid, data, http or https.
	HTML string
	// Text is the text content, with quoted lines prefixed by ">".
	Text            string
	HasRemoteImages bool
	// HasOwnColors reports that the mail sets a text or background colour, so it is only certain to
	// be readable on a light background.
	HasOwnColors bool
	// ContentIDs lists the cid images that HTML refers to, without duplicates.
	ContentIDs []string
}

var allowedElements = strings.Fields(`a abbr address article aside b bdi bdo big blockquote br caption center
	cite code col colgroup dd del details dfn div dl dt em figcaption figure font footer h1 h2 h3 h4 h5 h6
	header hr i img ins kbd li main mark nav ol p pre q rp rt ruby s samp section small span strike strong sub
	summary sup table tbody td tfoot th thead time tr tt u ul var wbr`)

var policy = newPolicy()

// newPolicy builds the allow-list. It admits style without inspecting it, because normalizeElement
// has already rebuilt every style attribute from filtered declarations.
func newPolicy() *bluemonday.Policy {
	allowList := bluemonday.NewPolicy()
	allowList.AllowNoAttrs().OnElements(allowedElements...)
	allowList.AllowAttrs("style", "align", "valign", "dir", "lang", "title", "width", "height").Globally()
	allowList.AllowAttrs("bgcolor", "border", "bordercolor", "cellpadding", "cellspacing", "colspan", "rowspan",
		"span", "nowrap").OnElements("table", "thead", "tbody", "tfoot", "tr", "td", "th", "col", "colgroup")
	allowList.AllowAttrs("color", "face", "size").OnElements("font", "hr")
	allowList.AllowAttrs("start", "type", "value").OnElements("ol", "ul", "li", "blockquote")
	allowList.AllowAttrs("alt", "border", "hspace", "vspace").OnElements("img")
	allowList.AllowAttrs("src").Matching(regexp.MustCompile(`^(https?://|cid:|data:image/)`)).OnElements("img")
	allowList.AllowAttrs("href").Matching(linkSchemePattern).OnElements("a")
	allowList.AllowAttrs("target", "rel").OnElements("a")
	return allowList
}

// Sanitize keeps the layout of untrustedHTML and removes everything active. Style sheets are
// inlined. Markup that is too deep or too large to lay out is reduced to its text.
func Sanitize(untrustedHTML string) Document {
	source := strings.ToValidUTF8(untrustedHTML, "\uFFFD")
	root, isParsed := parseBounded(source)
	if !isParsed {
		return NewTextDocument(ToText(source))
	}
	sheet := parseStyleSheet(collectStyleText(root))
	normalizer := normalizer{styles: sheet.computeStyles(root)}
	var markup strings.Builder
	if body := findBody(root); body != nil {
		normalizer.normalizeTree(body)
		if err := renderBody(&markup, body); err != nil {
			return NewTextDocument(ToText(source))
		}
	}
	document := Document{HTML: strings.TrimSpace(policy.Sanitize(markup.String())), HasOwnColors: normalizer.hasOwnColors}
	document.Text = extractText(document.HTML, false)
	document.HasRemoteImages, document.ContentIDs = findImages(document.HTML)
	return document
}

// NewTextDocument is the Document of a plain-text body.
func NewTextDocument(text string) Document {
	return Document{HTML: FromText(text), Text: strings.TrimSpace(text)}
}

// renderBody writes the content of body, inside a div if body has a style or direction to keep.
func renderBody(output *strings.Builder, body *html.Node) error {
	if getAttribute(body, "style") != "" || getAttribute(body, "dir") != "" {
		body.Data = "div"
	}
	return html.Render(output, body)
}
