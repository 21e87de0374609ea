package mimeparse

import (
	"regexp"
	"strconv"
	"strings"
)

var (
	mediaTypePattern     = regexp.MustCompile(`^[a-z0-9.+-]{1,60}/[a-z0-9.+_-]{1,120}$`)
	parameterLinePattern = regexp.MustCompile(`^(?i)(boundary|charset|name|filename|format|type)[*0-9]*=`)
	parameterNamePattern = regexp.MustCompile(`([A-Za-z][A-Za-z0-9*_.-]*)\s*=\s*`)
	quotedStringPattern  = regexp.MustCompile(`^"(?:\\.|[^"\\])*"?`)
	quotedPairDecoder    = strings.NewReplacer(`\"`, `"`, `\\`, `\`)
)

// parameters maps the lower-case parameter names of a field to their undecoded values.
type parameters map[string]string

// parseParameterizedField splits a Content-Type or Content-Disposition field. mime.ParseMediaType
// refuses too many real fields, and drops extended values in charsets other than UTF-8.
func parseParameterizedField(field string) (string, parameters) {
	value := field
	if end := strings.IndexAny(field, "; \t("); end >= 0 {
		value = field[:end]
	}
	if strings.Contains(value, "=") {
		value = ""
	}
	parsed := parameters{}
	for remainder := field[len(value):]; ; {
		match := parameterNamePattern.FindStringSubmatchIndex(remainder)
		if match == nil {
			return strings.ToLower(strings.Trim(value, `"'`)), parsed
		}
		name := strings.ToLower(remainder[match[2]:match[3]])
		var parameterValue string
		parameterValue, remainder = cutParameterValue(name, remainder[match[1]:])
		if _, isRepeated := parsed[name]; !isRepeated {
			parsed[name] = parameterValue
		}
	}
}

// cutParameterValue reads the value at the start of text. It accepts an unterminated quote, a missing
// semicolon, and an unquoted file name or boundary with spaces.
func cutParameterValue(name, text string) (value, remainder string) {
	if quoted := quotedStringPattern.FindString(text); quoted != "" {
		return unquote(quoted), text[len(quoted):]
	}
	terminators := "; \t"
	if strings.Contains(name, "name") || name == "boundary" {
		terminators = ";"
	}
	if end := strings.IndexAny(text, terminators); end >= 0 {
		return strings.TrimRight(text[:end], " \t"), text[end:]
	}
	return text, ""
}

// unquote decodes a quoted string whose closing quote may be missing.
func unquote(quoted string) string {
	return quotedPairDecoder.Replace(strings.TrimSuffix(quoted[1:], `"`))
}

// getText returns the decoded parameter called name. It may be an RFC 2231 extended value or
// RFC 2047 encoded words.
func (p parameters) getText(name string) string {
	value, charset := p.joinSegments(name)
	if len(value) == 0 {
		value = []byte(p[name])
	}
	return cleanLine(decodeWords(decodeText(value, charset, "")))
}

// joinSegments joins the bytes of an RFC 2231 value. A character may span two segments, so they are
// converted only afterwards.
func (p parameters) joinSegments(name string) (value []byte, charset string) {
	if segment, isExtended := p[name+"*"]; isExtended {
		charset, segment = cutCharsetPrefix(segment)
		return decodeHexEscapes([]byte(segment), '%'), charset
	}
	// Segments count from 0, or from 1 for some senders.
	for index := range len(p) + 1 {
		key := name + "*" + strconv.Itoa(index)
		segment, isExtended := p[key+"*"]
		if !isExtended {
			value = append(value, p[key]...)
			continue
		}
		if len(value) == 0 {
			charset, segment = cutCharsetPrefix(segment)
		}
		value = append(value, decodeHexEscapes([]byte(segment), '%')...)
	}
	return value, charset
}

// cutCharsetPrefix splits "charset'language'text".
func cutCharsetPrefix(segment string) (charset, text string) {
	if fields := strings.SplitN(segment, "'", 3); len(fields) == 3 {
		return fields[0], fields[2]
	}
	return "", segment
}
