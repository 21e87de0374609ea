package mailhtml

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
)

// declaration is a CSS declaration that has passed filterDeclaration.
type declaration struct {
	property    string
	value       string
	isImportant bool
}

// allowedProperties names each allowed property, or the part of its name before the first hyphen.
// Nothing here takes an element out of the mail's box (position, transform) or loads a resource,
// apart from the backgrounds and border-image, whose URLs filterDeclaration handles.
var allowedProperties = strings.Fields(`align background border box caption clear color column direction
	display empty flex float font gap grid height justify letter line list margin max min object opacity
	order overflow padding row table text vertical visibility white width word`)

var allowedFunctions = strings.Fields(`rgb rgba hsl hsla calc min max clamp minmax repeat linear-gradient
	radial-gradient`)

var (
	propertyPattern    = regexp.MustCompile(`^[a-z]+(-[a-z]+)*$`)
	importantPattern   = regexp.MustCompile(`(?i)!\s*important\s*$`)
	cssCommentPattern  = regexp.MustCompile(`(?s)/\*.*?(\*/|$)`)
	cssEscapePattern   = regexp.MustCompile(`\\[0-9a-fA-F]{1,6} ?`)
	sourceURLPattern   = regexp.MustCompile(`(?i)\burl\(\s*("[^"]*"|'[^']*'|[^)"']*)\s*\)`)
	functionPattern    = regexp.MustCompile(`[^\s(,]*\(`)
	quotedNamePattern  = regexp.MustCompile(`"[^"'()]*"|'[^"'()]*'`)
	viewportPattern    = regexp.MustCompile(`(?i)\d[dsl]?v(h|b|min|max)\b`)
	inheritedColorList = []string{"inherit", "initial", "unset", "transparent", "none", "currentcolor"}
)

// parseDeclarations returns the allowed declarations of a style attribute or rule body.
func parseDeclarations(text string) []declaration {
	var declarations []declaration
	for _, item := range splitTopLevel(removeComments(text), ';') {
		property, value, _ := strings.Cut(item, ":")
		if filtered, isAllowed := filterDeclaration(strings.ToLower(strings.TrimSpace(property)), value); isAllowed {
			declarations = append(declarations, filtered)
		}
	}
	return declarations
}

// filterDeclaration checks one declaration against the allow-lists and normalises its image URLs.
func filterDeclaration(property, value string) (declaration, bool) {
	family, _, _ := strings.Cut(property, "-")
	if !slices.Contains(allowedProperties, family) || !propertyPattern.MatchString(property) {
		return declaration{}, false
	}
	result := declaration{property: property, value: value}
	if strings.Contains(value, "!") && importantPattern.MatchString(value) {
		result.isImportant = true
		result.value = importantPattern.ReplaceAllString(value, "")
	}
	result.value = strings.TrimSpace(decodeEscapes(result.value))
	valueWithoutURLs := result.value
	if property == "background" || property == "background-image" {
		valueWithoutURLs = sourceURLPattern.ReplaceAllString(result.value, "none")
		result.value = sourceURLPattern.ReplaceAllStringFunc(result.value, normalizeCSSURL)
		if hasQuote := strings.ContainsAny(valueWithoutURLs, `"'`); hasQuote {
			return declaration{}, false
		}
	}
	return result, isPlainValue(valueWithoutURLs)
}

func normalizeCSSURL(cssURL string) string {
	return formatCSSURL(normalizeImageURL(strings.Trim(cssURL[len("url("):len(cssURL)-1], "\"' \t\r\n")))
}

// isPlainValue reports that value holds only keywords, numbers, quoted names and allowed functions.
// Viewport heights are refused because the reader sizes its viewport to the content.
func isPlainValue(value string) bool {
	if value == "" || strings.ContainsAny(value, "\\;{}[]<>@!\f") || strings.Contains(value, "/*") {
		return false
	}
	if strings.ContainsAny(value, `"'`) {
		value = quotedNamePattern.ReplaceAllString(value, " ")
	}
	if strings.ContainsAny(value, `"'`) || strings.ContainsAny(value, "vV") && viewportPattern.MatchString(value) {
		return false
	}
	if !strings.ContainsAny(value, "()") {
		return true
	}
	for _, call := range functionPattern.FindAllString(value, -1) {
		if !slices.Contains(allowedFunctions, strings.ToLower(strings.TrimSuffix(call, "("))) {
			return false
		}
	}
	return strings.Count(value, "(") == strings.Count(value, ")")
}

// decodeEscapes resolves hexadecimal escapes, in which Chinese font names are often written, and
// collapses white space.
func decodeEscapes(value string) string {
	if strings.Contains(value, `\`) {
		value = cssEscapePattern.ReplaceAllStringFunc(value, func(escape string) string {
			codePoint, _ := strconv.ParseInt(strings.TrimSpace(escape[1:]), 16, 32)
			return string(max(rune(codePoint), ' '))
		})
	}
	if strings.ContainsAny(value, "\r\n\t") {
		return strings.Join(strings.Fields(value), " ")
	}
	return value
}

// formatDeclarations writes a style attribute in which important declarations come last, and so win.
func formatDeclarations(declarations []declaration) string {
	var style strings.Builder
	for _, isImportant := range []bool{false, true} {
		for _, item := range declarations {
			if item.isImportant == isImportant {
				style.WriteString(item.property + ":" + item.value + ";")
			}
		}
	}
	return strings.TrimSuffix(style.String(), ";")
}

func (d declaration) setsColor() bool {
	switch d.property {
	case "color", "background", "background-color", "background-image":
		return !slices.Contains(inheritedColorList, strings.ToLower(d.value))
	default:
		return false
	}
}

func removeComments(css string) string {
	if !strings.Contains(css, "/*") {
		return css
	}
	return cssCommentPattern.ReplaceAllString(css, " ")
}

// splitTopLevel splits css at each separator that is outside quotes and parentheses.
func splitTopLevel(css string, separator byte) []string {
	var items []string
	var quote byte
	depth, start := 0, 0
	for index := range len(css) {
		switch character := css[index]; {
		case quote != 0:
			if character == quote {
				quote = 0
			}
		case character == '"' || character == '\'':
			quote = character
		case character == '(':
			depth++
		case character == ')':
			depth = max(depth-1, 0)
		case character == separator && depth == 0:
			items = append(items, css[start:index])
			start = index + 1
		}
	}
	if start < len(css) {
		items = append(items, css[start:])
	}
	return items
}
