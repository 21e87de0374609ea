package mailhtml

import (
	"maps"
	"net/url"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/net/html"
)

// ImageOptions says which images RewriteImages keeps.
type ImageOptions struct {
	AllowRemote bool
	// ResolveContentID returns the URL of a cid image, or "" to remove the image. When it is nil, cid
	// sources are kept.
	ResolveContentID func(contentID string) string
}

var (
	// dataImagePattern admits raster formats only: SVG is a document that can refer to other resources.
	dataImagePattern = regexp.MustCompile(`^(?i)data:image/(png|jpe?g|gif|webp|bmp);base64,`)
	cssURLPattern    = regexp.MustCompile(`url\("[^"]*"\)`)
	cssURLEscaper    = strings.NewReplacer(`"`, "%22", `'`, "%27", `\`, "%5C", "(", "%28", ")", "%29", "\f", "", "\n", "", "\r", "")
)

// RewriteImages blocks remote images and resolves cid images in sanitizedHTML, which must be the
// HTML of a Document. A removed img keeps its size and alternative text.
func RewriteImages(sanitizedHTML string, options ImageOptions) string {
	return mapImageURLs(sanitizedHTML, func(source string) string {
		if contentID, isInline := parseContentID(source); isInline && options.ResolveContentID != nil {
			return options.ResolveContentID(contentID)
		}
		if isRemote(source) && !options.AllowRemote {
			return ""
		}
		return source
	})
}

func findImages(sanitizedHTML string) (hasRemoteImages bool, contentIDs []string) {
	contentIDSet := map[string]bool{}
	mapImageURLs(sanitizedHTML, func(source string) string {
		if contentID, isInline := parseContentID(source); isInline {
			contentIDSet[contentID] = true
		}
		hasRemoteImages = hasRemoteImages || isRemote(source)
		return source
	})
	return hasRemoteImages, slices.Sorted(maps.Keys(contentIDSet))
}

// mapImageURLs replaces each image URL in sanitizedHTML with mapURL's result; "" removes the image.
func mapImageURLs(sanitizedHTML string, mapURL func(source string) string) string {
	if !strings.Contains(sanitizedHTML, "<img") && !strings.Contains(sanitizedHTML, "url(") {
		return sanitizedHTML
	}
	var output strings.Builder
	output.Grow(len(sanitizedHTML))
	tokenizer := html.NewTokenizer(strings.NewReader(sanitizedHTML))
	for tokenType := tokenizer.Next(); tokenType != html.ErrorToken; tokenType = tokenizer.Next() {
		raw := string(tokenizer.Raw())
		if tokenType == html.TextToken || !strings.HasPrefix(raw, "<img") && !strings.Contains(raw, "url(") {
			output.WriteString(raw)
			continue
		}
		token := tokenizer.Token()
		for index, attribute := range token.Attr {
			token.Attr[index].Val = mapAttributeURLs(attribute, mapURL)
		}
		token.Attr = slices.DeleteFunc(token.Attr, func(attribute html.Attribute) bool {
			return attribute.Key == "src" && attribute.Val == ""
		})
		output.WriteString(token.String())
	}
	return output.String()
}

func mapAttributeURLs(attribute html.Attribute, mapURL func(source string) string) string {
	switch attribute.Key {
	case "src":
		return mapURL(attribute.Val)
	case "style":
		return cssURLPattern.ReplaceAllStringFunc(attribute.Val, func(cssURL string) string {
			return formatCSSURL(mapURL(cssURL[len(`url("`) : len(cssURL)-len(`")`)]))
		})
	default:
		return attribute.Val
	}
}

// normalizeImageURL returns source with a lower-case cid, data, http or https scheme, or "".
func normalizeImageURL(source string) string {
	source = urlWhitespaceRemover.Replace(strings.TrimSpace(source))
	if strings.HasPrefix(source, "//") {
		return "https:" + source
	}
	scheme, remainder, _ := strings.Cut(source, ":")
	scheme = strings.ToLower(scheme)
	switch {
	case (scheme == "http" || scheme == "https") && strings.HasPrefix(remainder, "//"):
		return scheme + ":" + remainder
	case scheme == "cid" && remainder != "":
		contentID, _ := parseContentID("cid:" + remainder)
		return "cid:" + url.PathEscape(strings.Trim(contentID, "<>"))
	case dataImagePattern.MatchString(source):
		return "data:image/" + source[len("data:image/"):]
	default:
		return ""
	}
}

// parseContentID reads a cid URL (RFC 2392).
func parseContentID(source string) (string, bool) {
	escaped, isInline := strings.CutPrefix(source, "cid:")
	if !isInline {
		return "", false
	}
	if contentID, err := url.PathUnescape(escaped); err == nil {
		return contentID, true
	}
	return escaped, true
}

func isRemote(source string) bool {
	return strings.HasPrefix(source, "http")
}

// formatCSSURL returns the CSS image value for source, which is "none" for "".
func formatCSSURL(source string) string {
	if source == "" {
		return "none"
	}
	return `url("` + cssURLEscaper.Replace(source) + `")`
}
