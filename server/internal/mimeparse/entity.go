package mimeparse

import (
	"bytes"
	"net/textproto"
	"strings"
)

const (
	// A multipart past maxDepth or maxEntityCount is not split: it is kept whole, as an attachment.
	maxDepth       = 32
	maxEntityCount = 1000
	// Header lines past maxHeaderBytes are ignored.
	maxHeaderBytes = 256 << 10
)

// entity is a message or one of its parts (RFC 2045 section 2.4).
type entity struct {
	header     textproto.MIMEHeader
	mediaType  string
	parameters parameters
	// body is still in its transfer encoding.
	body     []byte
	children []*entity
}

type treeParser struct{ entityCount int }

func parseEntityTree(raw []byte) *entity {
	parser := treeParser{}
	root := parser.parseEntity(raw, "text/plain", 0)
	if root.mediaType == "text/plain" && root.header.Get("Content-Disposition") == "" {
		root.children = splitUuencodedFiles(root)
	}
	return root
}

func (p *treeParser) parseEntity(raw []byte, defaultType string, depth int) *entity {
	part := &entity{}
	part.header, part.body = parseHeader(raw)
	part.mediaType, part.parameters = parseParameterizedField(part.header.Get("Content-Type"))
	if !mediaTypePattern.MatchString(part.mediaType) {
		part.mediaType = defaultType
	}
	if !strings.HasPrefix(part.mediaType, "multipart/") || depth >= maxDepth {
		return part
	}
	sections := splitMultipart(part.body, part.parameters["boundary"])
	if len(sections) == 0 {
		sections = splitMultipart(part.body, guessBoundary(part.body))
	}
	if len(sections) == 0 {
		part.mediaType = "text/plain"
	}
	if p.entityCount+len(sections) > maxEntityCount {
		return part
	}
	p.entityCount += len(sections)
	childType := "text/plain"
	if part.mediaType == "multipart/digest" {
		childType = "message/rfc822"
	}
	for _, section := range sections {
		part.children = append(part.children, p.parseEntity(section, childType, depth+1))
	}
	return part
}

// findCharset returns the first charset declared in the tree, which is the best guess for header
// fields and parts that declare none.
func (e *entity) findCharset() string {
	if charset := e.parameters["charset"]; lookUpEncoding(charset) != nil {
		return charset
	}
	for _, child := range e.children {
		if charset := child.findCharset(); charset != "" {
			return charset
		}
	}
	return ""
}

// parseHeader splits raw into its fields and its body.
func parseHeader(raw []byte) (textproto.MIMEHeader, []byte) {
	header := textproto.MIMEHeader{}
	remainder := raw
	for len(remainder) > 0 {
		line, afterLine := cutLine(remainder)
		if len(line) == 0 {
			return header, afterLine
		}
		name, value, isField := cutField(line)
		if !isField {
			return header, remainder
		}
		var continuation []byte
		continuation, remainder = cutContinuation(afterLine)
		if len(raw)-len(remainder) <= maxHeaderBytes {
			header.Add(name, strings.Trim(string(value)+string(continuation), " \t"))
		}
	}
	return header, nil
}

// cutContinuation unfolds the lines at the start of raw that continue a field. Some senders do not
// indent them: such a line counts if it is a parameter, or if another field follows it.
func cutContinuation(raw []byte) (continuation, remainder []byte) {
	for len(raw) > 0 {
		line, afterLine := cutLine(raw)
		if _, _, isField := cutField(line); isField || len(line) == 0 {
			break
		}
		if line[0] != ' ' && line[0] != '\t' {
			if !parameterLinePattern.Match(line) && !startsWithField(afterLine) {
				break
			}
			continuation = append(continuation, ' ')
		}
		continuation = append(continuation, line...)
		raw = afterLine
	}
	return continuation, raw
}

// startsWithField reports that a field starts within the first few lines of raw, before a blank line.
func startsWithField(raw []byte) bool {
	const lookaheadLineCount = 8
	for range lookaheadLineCount {
		var line []byte
		if line, raw = cutLine(raw); len(line) == 0 {
			return false
		}
		if _, _, isField := cutField(line); isField {
			return true
		}
	}
	return false
}

// cutField splits a "Name: value" line.
func cutField(line []byte) (name string, value []byte, isField bool) {
	nameBytes, value, hasColon := bytes.Cut(line, []byte(":"))
	nameBytes = bytes.TrimRight(nameBytes, " \t")
	isInvalid := func(character rune) bool {
		return character <= ' ' || character > '~' || character == '<' || character == '"' || character == '='
	}
	if !hasColon || len(nameBytes) == 0 || bytes.ContainsFunc(nameBytes, isInvalid) {
		return "", nil, false
	}
	return string(nameBytes), value, true
}

// cutLine returns the first line of raw without its line ending.
func cutLine(raw []byte) (line, remainder []byte) {
	line, remainder, _ = bytes.Cut(raw, []byte("\n"))
	return bytes.TrimRight(line, "\r"), remainder
}

// splitMultipart returns the sections between the delimiters of body, and stops after
// maxEntityCount+1 of them. The closing delimiter may be missing.
func splitMultipart(body []byte, boundary string) [][]byte {
	if boundary = strings.TrimSpace(boundary); boundary == "" {
		return nil
	}
	delimiter := []byte("--" + boundary)
	var sections [][]byte
	sectionStart := -1
	for remainder := body; len(sections) <= maxEntityCount; {
		_, afterDelimiter, hasDelimiter := bytes.Cut(remainder, delimiter)
		if !hasDelimiter {
			break
		}
		lineStart := len(body) - len(afterDelimiter) - len(delimiter)
		var suffix []byte
		suffix, remainder = cutLine(afterDelimiter)
		suffix = bytes.TrimRight(suffix, " \t")
		isClosing := string(suffix) == "--"
		if lineStart > 0 && body[lineStart-1] != '\n' || len(suffix) > 0 && !isClosing {
			continue
		}
		if sectionStart >= 0 {
			// The line ending before a delimiter belongs to the delimiter (RFC 2046 section 5.1.1).
			section := bytes.TrimSuffix(body[sectionStart:lineStart], []byte("\n"))
			sections = append(sections, bytes.TrimSuffix(section, []byte("\r")))
		}
		if isClosing {
			return sections
		}
		sectionStart = len(body) - len(remainder)
	}
	if sectionStart >= 0 {
		sections = append(sections, body[sectionStart:])
	}
	return sections
}

// guessBoundary finds the boundary of a multipart that declares none, or a wrong one: the first
// "--" line that a Content field follows.
func guessBoundary(body []byte) string {
	for len(body) > 0 {
		var line []byte
		line, body = cutLine(body)
		const fieldPrefix = "content-"
		if bytes.HasPrefix(line, []byte("--")) && bytes.EqualFold(body[:min(len(body), len(fieldPrefix))], []byte(fieldPrefix)) {
			return string(line[len("--"):])
		}
	}
	return ""
}
