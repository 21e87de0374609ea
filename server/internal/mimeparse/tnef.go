package mimeparse

import (
	"bytes"
	"cmp"
	"encoding/binary"
)

// The parts of [MS-OXTNEF] that carry files. An attribute is a level byte, a 32-bit ID and length, the
// data and a 16-bit checksum.
const (
	tnefSignature            = "\x78\x9f\x3e\x22"
	tnefHeaderBytes          = 6
	tnefAttributeHeaderBytes = 9
	tnefChecksumBytes        = 2

	tnefAttachmentStart      = 0x9002
	tnefAttachmentShortName  = 0x8010
	tnefAttachmentData       = 0x800f
	tnefAttachmentProperties = 0x9005
)

// longNameTags start a single-valued PidTagAttachLongFilename property, by the charset of its value.
var longNameTags = [][2]string{{"utf-16le", "\x1f\x00\x07\x37\x01\x00\x00\x00"}, {"", "\x1e\x00\x07\x37\x01\x00\x00\x00"}}

type tnefFile struct {
	shortName, longName string
	content             []byte
}

// unpackTNEF returns the files in the winmail.dat that Outlook sends, or nil for any other content.
func unpackTNEF(content []byte, fallbackCharset string) []Attachment {
	if !bytes.HasPrefix(content, []byte(tnefSignature)) {
		return nil
	}
	var files []*tnefFile
	current := &tnefFile{}
	remainder := skipBytes(content, tnefHeaderBytes)
	for len(remainder) >= tnefAttributeHeaderBytes && len(files) < maxEntityCount {
		data := readSizedValue(remainder[tnefAttributeHeaderBytes-4:])
		switch binary.LittleEndian.Uint16(remainder[1:]) {
		case tnefAttachmentStart:
			current = &tnefFile{}
			files = append(files, current)
		case tnefAttachmentShortName:
			current.shortName = decodeText(data, "", fallbackCharset)
		case tnefAttachmentData:
			current.content = data
		case tnefAttachmentProperties:
			current.longName = findLongName(data, fallbackCharset)
		}
		remainder = skipBytes(remainder, tnefAttributeHeaderBytes+len(data)+tnefChecksumBytes)
	}
	var attachments []Attachment
	for _, file := range files {
		if len(file.content) > 0 {
			attachments = append(attachments, newAttachment(&entity{body: file.content}, cleanLine(cmp.Or(file.longName, file.shortName))))
		}
	}
	return attachments
}

func findLongName(properties []byte, fallbackCharset string) string {
	for _, tag := range longNameTags {
		if _, value, isFound := bytes.Cut(properties, []byte(tag[1])); isFound {
			return decodeText(readSizedValue(value), tag[0], fallbackCharset)
		}
	}
	return ""
}

// readSizedValue returns the bytes that follow a 32-bit length, or as many of them as there are.
func readSizedValue(data []byte) []byte {
	if len(data) < 4 {
		return nil
	}
	return data[4:min(4+int64(binary.LittleEndian.Uint32(data)), int64(len(data)))]
}

func skipBytes(data []byte, byteCount int) []byte {
	return data[min(byteCount, len(data)):]
}
