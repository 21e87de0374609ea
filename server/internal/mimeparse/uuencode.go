package mimeparse

import (
	"bytes"
	"encoding/base64"
	"net/textproto"
	"regexp"
	"slices"
)

// uuencodedFilePattern captures the name and the data lines of a file that `uuencode` wrote.
var uuencodedFilePattern = regexp.MustCompile(`(?m)^begin [0-7]{3,4} ([^\r\n]+)\r?\n((?:[ -\x60]*\r?\n)+)end\r?$`)

// splitUuencodedFiles returns the text and the files of a plain-text mail that embeds uuencoded files,
// as scripts and old clients send them. It returns nil for a mail without any.
func splitUuencodedFiles(message *entity) []*entity {
	if !bytes.Contains(message.body, []byte("\nend")) {
		return nil
	}
	content := message.decodeBody()
	matches := uuencodedFilePattern.FindAllSubmatchIndex(content, maxEntityCount)
	if len(matches) == 0 {
		return nil
	}
	text := &entity{mediaType: message.mediaType, parameters: message.parameters}
	parts, offset := []*entity{text}, 0
	for _, match := range matches {
		text.body, offset = append(text.body, content[offset:match[0]]...), match[1]
		parts = append(parts, &entity{
			header:    textproto.MIMEHeader{"Content-Disposition": {`attachment; filename="` + string(content[match[2]:match[3]]) + `"`}},
			mediaType: binaryMediaType,
			body:      decodeUuencode(content[match[4]:match[5]]),
		})
	}
	text.body = append(text.body, content[offset:]...)
	return parts
}

// uuencoding is base64 over the 64 characters from space to underscore.
var uuencoding = base64.NewEncoding(" !\"#$%&'()*+,-./0123456789:;<=>?@ABCDEFGHIJKLMNOPQRSTUVWXYZ[\\]^_").WithPadding(base64.NoPadding)

// decodeUuencode decodes the lines of encoded. The "begin" and "end" lines are outside the alphabet.
func decodeUuencode(encoded []byte) []byte {
	var decoded []byte
	for line := range bytes.Lines(encoded) {
		line = bytes.ReplaceAll(bytes.TrimRight(line, "\r\n"), []byte("`"), []byte(" "))
		if len(line) == 0 || line[0] <= ' ' || line[0] > '_' {
			continue
		}
		// Transports strip trailing spaces, which stand for zero bits.
		byteCount := int(line[0] - ' ')
		padded := slices.Concat(line[1:], bytes.Repeat([]byte(" "), 2*byteCount+4))
		if content, err := uuencoding.AppendDecode(nil, padded[:(byteCount+2)/3*4]); err == nil {
			decoded = append(decoded, content[:byteCount]...)
		}
	}
	return decoded
}
