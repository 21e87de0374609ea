package mimeparse

import (
	"regexp"
	"slices"
	"strings"

	"dialpost.example/server/internal/mailhtml"
)

// maxBodyBytes bounds the text and HTML that one mail displays. The part that crosses it is cut, and
// is also attached whole, as are the parts after it.
const maxBodyBytes = 8 << 20

// unusedAlternativeTypes repeat the body for other clients, and are not files for the user.
var unusedAlternativeTypes = []string{"text/enriched", "text/richtext", "text/watch-html", "text/x-amp-html"}

var metaCharsetPattern = regexp.MustCompile(`(?i)<meta[^>]+charset\s*=\s*["']?([\w-]+)`)

// contentExtractor sorts the leaves of an entity tree into body parts and attachments.
type contentExtractor struct {
	fallbackCharset string
	attachments     []Attachment
	// namedTextParts are attached, and are also displayed if the mail has no other body.
	namedTextParts []*entity
}

func extractContent(root *entity, fallbackCharset string) (mailhtml.Document, []Attachment) {
	extractor := contentExtractor{fallbackCharset: fallbackCharset}
	bodyParts := extractor.collectBodyParts(root)
	if len(bodyParts) == 0 && len(extractor.namedTextParts) > 0 {
		bodyParts = extractor.namedTextParts[:1]
	}
	body := extractor.renderBody(bodyParts)
	markInlineParts(extractor.attachments, body.ContentIDs)
	return body, extractor.attachments
}

// collectBodyParts returns the leaves of part to display, in order, and attaches the others.
func (x *contentExtractor) collectBodyParts(part *entity) []*entity {
	if len(part.children) == 0 {
		return x.classifyLeaf(part)
	}
	var bodyParts []*entity
	for _, child := range part.children {
		if part.mediaType == "multipart/alternative" && slices.Contains(unusedAlternativeTypes, child.mediaType) {
			continue
		}
		childParts := x.collectBodyParts(child)
		if part.mediaType != "multipart/alternative" {
			bodyParts = append(bodyParts, childParts...)
		} else if x.rankAlternative(childParts) > x.rankAlternative(bodyParts) {
			bodyParts = childParts
		}
	}
	return bodyParts
}

// rankAlternative prefers HTML to plain text, and either to an empty alternative.
func (x *contentExtractor) rankAlternative(parts []*entity) int {
	rank := 0
	for _, part := range parts {
		if part.mediaType != "text/html" {
			rank = max(rank, 1)
		} else if !x.isBlankHTML(part) {
			rank = 2
		}
	}
	return rank
}

// isBlankHTML recognises the empty skeleton that some senders put beside the real text.
func (x *contentExtractor) isBlankHTML(part *entity) bool {
	const maxSkeletonBytes = 1024
	if len(part.body) > maxSkeletonBytes {
		return false
	}
	markup := x.decodeTextPart(part)
	return mailhtml.ToText(markup) == "" && !strings.Contains(strings.ToLower(markup), "<img")
}

func (x *contentExtractor) classifyLeaf(part *entity) []*entity {
	disposition, fileName := getDisposition(part, x.fallbackCharset)
	isText := slices.Contains([]string{"text/plain", "text/html", "message/delivery-status"}, part.mediaType)
	isBlank := len(part.body) < 16 && strings.TrimSpace(string(part.body)) == ""
	switch {
	case isBlank && fileName == "":
		return nil
	case isText && disposition != "attachment" && fileName == "":
		return []*entity{part}
	case isText && disposition != "attachment":
		x.namedTextParts = append(x.namedTextParts, part)
	}
	attachment := newAttachment(part, fileName)
	if len(x.attachments) < maxEntityCount {
		// The container stays listed, because it can hold more than files.
		x.attachments = append(x.attachments, unpackTNEF(attachment.Content, x.fallbackCharset)...)
	}
	x.attachments = append(x.attachments, attachment)
	return nil
}

// renderBody sanitises each part on its own, so that one part's style sheet cannot affect another.
func (x *contentExtractor) renderBody(parts []*entity) mailhtml.Document {
	var body mailhtml.Document
	var fragments, texts []string
	remainingBytes := maxBodyBytes
	for _, part := range parts {
		text := x.decodeTextPart(part)
		if len(text) > remainingBytes {
			x.attachments = append(x.attachments, newAttachment(part, ""))
			text = strings.ToValidUTF8(text[:remainingBytes], "")
		}
		remainingBytes -= len(text)
		render := mailhtml.NewTextDocument
		if part.mediaType == "text/html" {
			render = mailhtml.Sanitize
		}
		document := render(text)
		fragments, texts = append(fragments, document.HTML), append(texts, document.Text)
		body.HasRemoteImages = body.HasRemoteImages || document.HasRemoteImages
		body.HasOwnColors = body.HasOwnColors || document.HasOwnColors
		body.ContentIDs = append(body.ContentIDs, document.ContentIDs...)
	}
	slices.Sort(body.ContentIDs)
	body.ContentIDs = slices.Compact(body.ContentIDs)
	body.HTML, body.Text = strings.Join(fragments, ""), strings.TrimSpace(strings.Join(texts, "\n\n"))
	return body
}

func (x *contentExtractor) decodeTextPart(part *entity) string {
	const metaSearchBytes = 2048
	content := part.decodeBody()
	charset := part.parameters["charset"]
	if part.mediaType == "text/html" && lookUpEncoding(charset) == nil {
		match := metaCharsetPattern.FindSubmatch(content[:min(len(content), metaSearchBytes)])
		// A meta element that could be read as ASCII is not in UTF-16, whatever it says.
		if match != nil && !strings.Contains(string(match[1]), "16") && !strings.EqualFold(string(match[1]), "unicode") {
			charset = string(match[1])
		}
	}
	text := strings.ReplaceAll(decodeText(content, charset, x.fallbackCharset), "\r\n", "\n")
	if part.mediaType == "text/plain" && strings.EqualFold(part.parameters["format"], "flowed") {
		return unwrapFlowed(text, strings.EqualFold(part.parameters["delsp"], "yes"))
	}
	return text
}
