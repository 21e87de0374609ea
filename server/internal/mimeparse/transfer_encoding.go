package mimeparse

import (
	"bytes"
	"encoding/base64"
	"encoding/hex"
	"strings"
)

// decodeBody removes the transfer encoding. The standard decoders stop at the first damaged byte,
// which would lose the rest of the part.
func (e *entity) decodeBody() []byte {
	encoding := strings.ToLower(e.header.Get("Content-Transfer-Encoding"))
	switch {
	case strings.Contains(encoding, "base64"):
		return decodeBase64(e.body)
	case strings.Contains(encoding, "printable"):
		return decodeQuotedPrintable(e.body)
	case strings.Contains(encoding, "uue"):
		return decodeUuencode(e.body)
	default:
		return e.body
	}
}

// decodeBase64 accepts missing padding, padding between chunks, and characters outside the alphabet.
// It stops at the footer that a mailing list or a virus scanner appends after the encoded text.
func decodeBase64(encoded []byte) []byte {
	if decoded, err := base64.StdEncoding.AppendDecode(nil, encoded); err == nil {
		return decoded
	}
	for _, footerStart := range []string{"\n--", "\n__"} {
		encoded, _, _ = bytes.Cut(encoded, []byte(footerStart))
	}
	var decoded []byte
	for chunk := range bytes.SplitSeq(encoded, []byte("=")) {
		firstLine, _ := cutLine(bytes.TrimLeft(chunk, "\r\n"))
		if isFooter := len(decoded) > 0 && bytes.ContainsRune(bytes.TrimRight(firstLine, " "), ' '); isFooter {
			break
		}
		chunk = bytes.Map(keepBase64Character, chunk)
		// The only possible error is a final lone character, which holds no whole byte.
		decoded, _ = base64.RawStdEncoding.AppendDecode(decoded, chunk)
	}
	return decoded
}

func keepBase64Character(character rune) rune {
	if 'A' <= character && character <= 'Z' || 'a' <= character && character <= 'z' ||
		'0' <= character && character <= '9' || character == '+' || character == '/' {
		return character
	}
	return -1
}

func decodeQuotedPrintable(encoded []byte) []byte {
	decoded := make([]byte, 0, len(encoded))
	for line := range bytes.Lines(encoded) {
		content := bytes.TrimRight(line, "\r\n")
		if joined, isSoftBreak := bytes.CutSuffix(bytes.TrimRight(content, " \t"), []byte("=")); isSoftBreak {
			line = joined
		}
		decoded = append(decoded, decodeHexEscapes(line, '=')...)
	}
	return decoded
}

// decodeHexEscapes replaces each marker that two hexadecimal digits follow, and keeps other markers.
func decodeHexEscapes(encoded []byte, marker byte) []byte {
	if bytes.IndexByte(encoded, marker) < 0 {
		return encoded
	}
	decoded := make([]byte, 0, len(encoded))
	for index := 0; index < len(encoded); index++ {
		value := [1]byte{encoded[index]}
		if value[0] == marker && index+2 < len(encoded) {
			if _, err := hex.Decode(value[:], encoded[index+1:index+3]); err == nil {
				index += 2
			}
		}
		decoded = append(decoded, value[0])
	}
	return decoded
}
