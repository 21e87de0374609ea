package mailhtml

import (
	"regexp"
	"slices"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

var linkSchemePattern = regexp.MustCompile(`^(?i)(https?://|mailto:|tel:)`)

// removedElements are dropped with their content, which is not text for the reader.
var removedElements = []atom.Atom{
	atom.Script, atom.Style, atom.Title, atom.Template, atom.Iframe, atom.Noembed, atom.Noframes,
	atom.Select, atom.Svg, atom.Math,
}

// normalizer rewrites a tree so that styles, images and links each have one form.
type normalizer struct {
	// styles holds the style sheet's declarations for each element, in cascade order.
	styles       map[*html.Node][]declaration
	hasOwnColors bool
}

func (n *normalizer) normalizeTree(element *html.Node) {
	n.normalizeElement(element)
	for child := element.FirstChild; child != nil; {
		nextChild := child.NextSibling
		if child.Type == html.CommentNode || slices.Contains(removedElements, child.DataAtom) {
			element.RemoveChild(child)
		} else if child.Type == html.ElementNode {
			n.normalizeTree(child)
		}
		child = nextChild
	}
}

func (n *normalizer) normalizeElement(element *html.Node) {
	declarations := slices.Concat(
		convertLegacyAttributes(element), n.styles[element], parseDeclarations(getAttribute(element, "style")))
	setAttribute(element, "style", formatDeclarations(declarations))
	if slices.ContainsFunc(declarations, declaration.setsColor) ||
		getAttribute(element, "bgcolor") != "" || getAttribute(element, "color") != "" {
		n.hasOwnColors = true
	}
	switch element.DataAtom {
	case atom.A:
		setAttribute(element, "href", normalizeLink(getAttribute(element, "href")))
		setAttribute(element, "target", "_blank")
		setAttribute(element, "rel", "noopener noreferrer")
	case atom.Img:
		setAttribute(element, "src", getImageSource(element))
	case atom.Noscript, atom.Object, atom.Xmp, atom.Plaintext:
		// No script or plug-in runs, so their content is what the reader should see.
		element.Data = "div"
	default:
	}
}

// convertLegacyAttributes gives the CSS for presentational attributes that the allow-list drops.
func convertLegacyAttributes(element *html.Node) []declaration {
	var declarations []declaration
	if source := normalizeImageURL(getAttribute(element, "background")); source != "" {
		declarations = append(declarations, declaration{property: "background-image", value: formatCSSURL(source)})
	}
	if element.DataAtom != atom.Body {
		return declarations
	}
	for _, names := range [][2]string{{"bgcolor", "background-color"}, {"text", "color"}} {
		color := strings.TrimSpace(getAttribute(element, names[0]))
		if bareHexColorPattern.MatchString(color) {
			color = "#" + color
		}
		if filtered, isAllowed := filterDeclaration(names[1], color); isAllowed {
			declarations = append(declarations, filtered)
		}
	}
	return declarations
}

var bareHexColorPattern = regexp.MustCompile(`^[0-9a-fA-F]{6}$`)

// getImageSource returns the normalised src of image, or else its first srcset candidate.
func getImageSource(image *html.Node) string {
	if source := normalizeImageURL(getAttribute(image, "src")); source != "" {
		return source
	}
	if candidates := strings.Fields(getAttribute(image, "srcset")); len(candidates) > 0 {
		return normalizeImageURL(strings.TrimSuffix(candidates[0], ","))
	}
	return ""
}

// urlWhitespaceRemover removes the characters that a URL parser ignores.
var urlWhitespaceRemover = strings.NewReplacer("\t", "", "\n", "", "\r", "")

// normalizeLink returns target as an absolute web, mail or telephone URL, or "".
func normalizeLink(target string) string {
	target = urlWhitespaceRemover.Replace(strings.TrimSpace(target))
	switch {
	case linkSchemePattern.MatchString(target):
		return target
	case strings.HasPrefix(target, "//"):
		return "https:" + target
	case hasPrefixFold(target, "www."):
		return "https://" + target
	default:
		return ""
	}
}

func hasPrefixFold(text, prefix string) bool {
	return len(text) >= len(prefix) && strings.EqualFold(text[:len(prefix)], prefix)
}
