package mailhtml

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/andybalholm/cascadia"
	"golang.org/x/net/html"
)

const (
	// phoneWidth is the viewport, in CSS pixels, for which media queries are evaluated.
	phoneWidth = 390
	// maxInliningCost bounds selector tests plus inlined bytes. Elements past it keep only their own styles.
	maxInliningCost   = 4_000_000
	maxRuleCount      = 4000
	maxSelectorLength = 256
)

var (
	widthQueryPattern = regexp.MustCompile(`^\(\s*(min|max)-(?:device-)?width\s*:\s*(\d+)px\s*\)$`)
	combinatorPattern = regexp.MustCompile(`\s*([>+])\s*`)
	// staticPseudoClasses removes the supported pseudo-classes. The others, and the ~ combinator,
	// depend on interaction or take more than constant time to test.
	staticPseudoClasses = strings.NewReplacer(":link", "", ":first-child", "", ":last-child", "")
	markupComments      = strings.NewReplacer("<!--", " ", "-->", " ")
)

// rule is one selector with its declarations. The selector is split at its descendant combinators,
// because cascadia backtracks over those in time exponential in their number.
type rule struct {
	segments     []cascadia.Sel
	specificity  cascadia.Specificity
	declarations []declaration
	byteCount    int
}

// styleSheet holds rules in cascade order.
type styleSheet []rule

// parseStyleSheet reads the rules of css that apply on a phone, and skips what it cannot read.
func parseStyleSheet(css string) styleSheet {
	var sheet styleSheet
	for _, outer := range splitBlocks(markupComments.Replace(removeComments(css))) {
		blocks := []cssBlock{outer}
		if hasPrefixFold(outer.prelude, "@media") && matchesMedia(outer.prelude[len("@media"):]) {
			blocks = splitBlocks(outer.body)
		}
		for _, block := range blocks {
			sheet = sheet.appendRules(block)
		}
	}
	slices.SortStableFunc(sheet, func(left, right rule) int {
		return slices.Compare(left.specificity[:], right.specificity[:])
	})
	return sheet
}

func (sheet styleSheet) appendRules(block cssBlock) styleSheet {
	if strings.HasPrefix(block.prelude, "@") {
		return sheet
	}
	declarations := parseDeclarations(block.body)
	for _, selector := range splitTopLevel(block.prelude, ',') {
		if len(declarations) == 0 || len(sheet) >= maxRuleCount {
			break
		}
		if parsed, isSupported := parseSelector(selector); isSupported {
			parsed.declarations, parsed.byteCount = declarations, len(block.body)
			sheet = append(sheet, parsed)
		}
	}
	return sheet
}

func parseSelector(selector string) (rule, bool) {
	if len(selector) > maxSelectorLength || strings.ContainsAny(staticPseudoClasses.Replace(selector), ":~") {
		return rule{}, false
	}
	selector = combinatorPattern.ReplaceAllString(strings.Join(strings.Fields(selector), " "), "$1")
	var parsed rule
	for _, text := range splitTopLevel(selector, ' ') {
		segment, err := cascadia.Parse(text)
		if err != nil {
			return rule{}, false
		}
		parsed.segments = append(parsed.segments, segment)
		parsed.specificity = parsed.specificity.Add(segment.Specificity())
	}
	return parsed, len(parsed.segments) > 0
}

// computeStyles returns the declarations that sheet gives each element under root.
func (sheet styleSheet) computeStyles(root *html.Node) map[*html.Node][]declaration {
	styles := map[*html.Node][]declaration{}
	cost := 0
	for element := range root.Descendants() {
		if element.Type != html.ElementNode {
			continue
		}
		for index := range sheet {
			isMatch, matchCost := sheet[index].match(element)
			cost += matchCost
			if isMatch {
				cost += sheet[index].byteCount
				styles[element] = append(styles[element], sheet[index].declarations...)
			}
			if cost > maxInliningCost {
				return styles
			}
		}
	}
	return styles
}

func (r *rule) match(element *html.Node) (isMatch bool, cost int) {
	index := len(r.segments) - 1
	cost = getTestCost(element)
	if !r.segments[index].Match(element) {
		return false, cost
	}
	for ancestor := element.Parent; ancestor != nil && index > 0; ancestor = ancestor.Parent {
		cost += getTestCost(ancestor)
		if r.segments[index-1].Match(ancestor) {
			index--
		}
	}
	return index == 0, cost
}

// getTestCost grows with the attributes of element, which a selector may have to read.
func getTestCost(element *html.Node) int {
	const bytesPerUnit = 64
	cost := 1
	for _, attribute := range element.Attr {
		cost += len(attribute.Val) / bytesPerUnit
	}
	return cost
}

// matchesMedia evaluates a media query list for a phone screen with the light colour scheme.
func matchesMedia(queryList string) bool {
	for query := range strings.SplitSeq(strings.ToLower(queryList), ",") {
		conditions := strings.Split(strings.Join(strings.Fields(query), " "), " and ")
		if !slices.ContainsFunc(conditions, failsOnPhone) {
			return true
		}
	}
	return false
}

func failsOnPhone(condition string) bool {
	match := widthQueryPattern.FindStringSubmatch(condition)
	if match == nil {
		return !slices.Contains([]string{"", "all", "screen", "only screen"}, condition)
	}
	width, _ := strconv.Atoi(match[2])
	if match[1] == "min" {
		return phoneWidth < width
	}
	return phoneWidth > width
}

// cssBlock is "prelude { body }".
type cssBlock struct{ prelude, body string }

// splitBlocks returns the outermost blocks of css. Statements such as @import are skipped.
func splitBlocks(css string) []cssBlock {
	var blocks []cssBlock
	depth, preludeStart, bodyStart := 0, 0, 0
	for index := range len(css) {
		switch character := css[index]; {
		case character == '{':
			if depth == 0 {
				bodyStart = index + 1
			}
			depth++
		case depth == 0 && (character == ';' || character == '}'):
			preludeStart = index + 1
		case character == '}':
			depth--
			if depth == 0 {
				blocks = append(blocks, cssBlock{strings.TrimSpace(css[preludeStart : bodyStart-1]), css[bodyStart:index]})
				preludeStart = index + 1
			}
		}
	}
	return blocks
}
