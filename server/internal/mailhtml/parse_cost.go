package mailhtml

import (
	"slices"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// HTML tree construction is quadratic on some inputs. These limits are far above real mail.
const (
	maxTagCount       = 100_000
	maxAttributeCount = 200
	// maxRootTagCount bounds html and body tags, each of which is merged into the first.
	maxRootTagCount = 200
	// maxClonedBytes bounds the formatting elements that the parser may copy.
	maxClonedBytes    = 32 << 20
	nodeOverheadBytes = 100
	// maxJoinedBytes bounds the copying with which the parser may join adjacent text.
	maxJoinedBytes = 1 << 33
)

// formattingElements are reopened by the HTML parser in every following block until they are closed.
var formattingElements = []atom.Atom{
	atom.A, atom.B, atom.Big, atom.Code, atom.Em, atom.Font, atom.I, atom.Nobr, atom.S, atom.Small,
	atom.Strike, atom.Strong, atom.Tt, atom.U,
}

// parseCost estimates the work of tree construction from tokens.
type parseCost struct {
	tagCount, rootTagCount, maxAttributeCount int
	// openSizes holds the sizes of the unclosed formatting elements, whose sum is openBytes.
	openSizes              map[atom.Atom][]int
	openBytes, clonedBytes int
	textBytes, joinedBytes int
}

func isTooCostlyToParse(source string) bool {
	tokenizer := html.NewTokenizer(strings.NewReader(source))
	cost := parseCost{openSizes: map[atom.Atom][]int{}}
	for tokenType := tokenizer.Next(); tokenType != html.ErrorToken; tokenType = tokenizer.Next() {
		if tokenType == html.TextToken {
			cost.clonedBytes += cost.openBytes
			cost.joinedBytes += cost.textBytes
			cost.textBytes += len(tokenizer.Raw())
		} else {
			cost.addTag(tokenizer, tokenType == html.EndTagToken)
		}
		if cost.tagCount > maxTagCount || cost.rootTagCount > maxRootTagCount || cost.maxAttributeCount > maxAttributeCount ||
			cost.clonedBytes > maxClonedBytes || cost.joinedBytes > maxJoinedBytes {
			return true
		}
	}
	return false
}

func (c *parseCost) addTag(tokenizer *html.Tokenizer, isEndTag bool) {
	c.tagCount++
	tagSize := len(tokenizer.Raw()) + nodeOverheadBytes
	name, hasAttribute := tokenizer.TagName()
	element := atom.Lookup(name)
	for attributeCount := 1; hasAttribute; attributeCount++ {
		_, _, hasAttribute = tokenizer.TagAttr()
		c.maxAttributeCount = max(c.maxAttributeCount, attributeCount)
	}
	sizes := c.openSizes[element]
	switch {
	case element == atom.Html || element == atom.Body:
		c.rootTagCount++
	case isEndTag && len(sizes) > 0:
		c.openSizes[element] = sizes[:len(sizes)-1]
		c.openBytes -= sizes[len(sizes)-1]
	case !isEndTag && slices.Contains(formattingElements, element):
		c.openSizes[element] = append(sizes, tagSize)
		c.openBytes += tagSize
	}
}
